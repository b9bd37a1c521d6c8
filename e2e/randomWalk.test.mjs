import assert from "node:assert/strict";
import * as fc from "fast-check";
import { TOOL_IDS } from "../src/catalogue.js";
import { SHORTCUTS } from "../src/components/shortcuts/table.js";
import { LANGUAGES } from "../src/language/i18n.js";
import { settle } from "./support/audit.mjs";
import { goToSaved, row, startAfresh } from "./support/documents.mjs";
import { button, radio, see } from "./support/find.mjs";
import { readStored } from "./support/stored.mjs";
import { appTest } from "./support/tests.mjs";

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEPS = Number(process.env.WALK_STEPS ?? 120);

const TEXTS = [
  ...["", "0", "-1", "2", "7", "0.5", "1,5", "1.000", "1/3", "1/0", "√2", "π"],
  ...["1E300", "1E-300", "9^9^9", "10^3999", "x", "x^2-2", "1/x", "√x", "|x|"],
  ...[
    "sin(1/x)",
    "f'(x)",
    "a*x",
    "x+y=3",
    "((",
    "=",
    "<b>",
    "😀",
    "constructor",
  ],
];
const KEYS = [
  ..."0123456789+-*/^(),.xyhnplj",
  ...["Enter", "Escape", "Tab", "Backspace", "ArrowLeft", "ArrowUp", "F1"],
];
// With Alt, a shortcut works inside a field too.
const SHORTCUT_KEYS = [...new Set(Object.values(SHORTCUTS).flat())]
  .filter((key) => key.length === 1)
  .map((key) => `Alt+${key}`);

const KINDS = [
  "tap",
  "tap",
  "tap",
  "fill",
  "fill",
  "trace",
  "remove",
  "key",
  "key",
];

// A "trace" types a number that no other step gives, so that it can be followed.
const TRACES = /7391\d{3,}/g;
const traceOf = (index) => `7391${`${index}`.padStart(3, "0")}`;

const REMOVES =
  "delete|remove|clear|afresh|verwijder|wis|opnieuw|options|opties";

const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.noBias(fc.nat(9999)),
  text: fc.constantFrom(...TEXTS),
  key: fc.noBias(fc.constantFrom(...KEYS, ...SHORTCUT_KEYS)),
});

// Runs in the page: one of the elements that a finger could reach.
const pickElement = ({ selector, named, pick }) => {
  const layer = [...document.querySelectorAll("[role=dialog], main")].at(-1);
  const usable = [...layer.querySelectorAll(selector)].filter(
    (element) =>
      element.checkVisibility() &&
      element.ariaDisabled !== "true" &&
      new RegExp(named, "i").test(element.ariaLabel),
  );
  return usable[pick % usable.length];
};

// Runs in the page. Returns whether the control is a command, and not a key that edits.
const tapElement = (found, padName) => {
  const isCommand = !found?.closest(`[aria-label="${padName}"]`);
  found?.click();
  return isCommand;
};

/** Resolves to whether the step was a command, and not typing. */
const take = async (page, t, { kind, pick, text, key }) => {
  if (kind === "key") {
    await page.keyboard.press(key);
    return key.startsWith("Alt+");
  }
  const isTap = kind === "tap" || kind === "remove";
  const element = await page.evaluateHandle(pickElement, {
    selector: isTap
      ? "button, [role=radio], [role=switch], [role=checkbox]"
      : "input, textarea",
    named: kind === "remove" ? REMOVES : "",
    pick,
  });
  if (isTap) return element.evaluate(tapElement, t("field.pad"));
  if (!element.asElement()) return false;
  await element.evaluate((found) => (found.focus(), found.select()));
  await page.keyboard.press("Delete");
  await page.keyboard.insertText(text);
  return false;
};

const workIn = (stored, toolId) => ({
  ...stored[`draft:${toolId}`]?.content,
  ...(stored.roll && { roll: stored.roll }),
});

const tracesIn = (value) => JSON.stringify(value).match(TRACES) ?? [];

/** The traces in the tool's work `before` that are now in no draft or document. */
const lostTraces = (before, stored, toolId) => {
  const contents = Object.values(stored).map((it) => stored[it.contentKey]);
  const kept = tracesIn([workIn(stored, toolId), contents]);
  return tracesIn(workIn(before, toolId)).filter((it) => !kept.includes(it));
};

for (const [index, toolId] of TOOL_IDS.entries())
  appTest(
    `a random walk through ${toolId} breaks nothing and loses no work`,
    async ({ open, t }) => {
      const path = `/${toolId}`;
      const page = await open({ path });
      page.on("filechooser", () => {});
      const walk = fc.sample(step, {
        seed: SEED * 100 + index,
        numRuns: STEPS,
      });
      let stored = {};
      for (const [at, next] of walk.entries()) {
        const text = next.kind === "trace" ? traceOf(at) : next.text;
        const isCommand = await take(page, t, { ...next, text });
        await settle(page);
        const before = stored;
        stored = await readStored(page);
        if (isCommand)
          assert.deepEqual(
            lostTraces(before, stored, toolId),
            [],
            `lost at step ${at}`,
          );
        const hasFailed = await page.getByText(t("frame.toolFailed")).count();
        assert.equal(hasFailed, 0, `failed at step ${at}`);
        if (!page.url().endsWith(path)) await page.goto(path);
        await page
          .getByRole("heading", { level: 1, includeHidden: true })
          .waitFor();
      }

      // Saving writes the reopened work over the draft, so any loss would show.
      await page.reload();
      const work = workIn(await readStored(page), toolId);
      await button(page, t("frame.save")).click();
      await page.getByRole("dialog").getByRole("textbox").fill("Walk");
      await page.keyboard.press("Enter");
      await page.getByRole("dialog").waitFor({ state: "detached" });
      assert.deepEqual(workIn(await readStored(page), toolId), work);

      await startAfresh(page, t);
      await goToSaved(page, t);
      await button(page, t("saved.options", { title: "Walk" })).click();
      await button(page, t("saved.delete")).click();
      await radio(page, t("saved.recentlyDeleted")).click();
      await row(page, "Walk").click();
      await see(page, t("saved.restored", { title: "Walk" }));
      await row(page, "Walk").click();
      await see(page, t("saved.opened", { title: "Walk" }));
      assert.deepEqual(workIn(await readStored(page), toolId), work);

      // A short walk may remove nothing that it typed.
      await take(page, t, { kind: "trace", pick: 0, text: traceOf(STEPS) });
      const typed = await readStored(page);
      await startAfresh(page, t);
      assert.deepEqual(lostTraces(typed, await readStored(page), toolId), []);
    },
    LANGUAGES[(index + SEED) % LANGUAGES.length],
  );
