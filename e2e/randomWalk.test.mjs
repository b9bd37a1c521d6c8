import assert from "node:assert/strict";
import * as fc from "fast-check";
import { TOOL_IDS } from "../src/catalogue.js";
import { SHORTCUTS } from "../src/components/shortcuts/table.js";
import { LANGUAGES } from "../src/language/i18n.js";
import { settle } from "./support/audit.mjs";
import { button } from "./support/find.mjs";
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

const step = fc.record({
  kind: fc.constantFrom("tap", "tap", "tap", "fill", "fill", "key", "key"),
  pick: fc.noBias(fc.nat(9999)),
  text: fc.constantFrom(...TEXTS),
  key: fc.noBias(fc.constantFrom(...KEYS, ...SHORTCUT_KEYS)),
});

// Runs in the page: one of the elements that a finger could reach.
const pickElement = ({ selector, pick }) => {
  const layer = [...document.querySelectorAll("[role=dialog], main")].at(-1);
  const usable = [...layer.querySelectorAll(selector)].filter(
    (element) => element.checkVisibility() && element.ariaDisabled !== "true",
  );
  return usable[pick % usable.length];
};

const take = async (page, { kind, pick, text, key }) => {
  if (kind === "key") return page.keyboard.press(key);
  const selector =
    kind === "tap"
      ? "button, [role=radio], [role=switch], [role=checkbox]"
      : "input, textarea";
  const element = await page.evaluateHandle(pickElement, { selector, pick });
  if (kind === "tap") return element.evaluate((found) => found?.click());
  if (!element.asElement()) return;
  await element.evaluate((found) => (found.focus(), found.select()));
  await page.keyboard.press("Delete");
  await page.keyboard.insertText(text);
};

const storedWork = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith("draft:") || key === "roll")
      .map(([key, text]) => [key, JSON.parse(text).content ?? JSON.parse(text)])
      .sort(),
  );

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
      for (const [at, next] of walk.entries()) {
        await take(page, next);
        await settle(page);
        const hasFailed = await page.getByText(t("frame.toolFailed")).count();
        assert.equal(hasFailed, 0, `failed at step ${at}`);
        if (!page.url().endsWith(path)) await page.goto(path);
        await page
          .getByRole("heading", { level: 1, includeHidden: true })
          .waitFor();
      }

      // Saving writes the reopened work over the draft, so any loss would show.
      await page.reload();
      const before = await storedWork(page);
      await button(page, t("frame.save")).click();
      await page.getByRole("dialog").getByRole("textbox").fill("Walk");
      await page.keyboard.press("Enter");
      await page.getByRole("dialog").waitFor({ state: "detached" });
      assert.deepEqual(await storedWork(page), before);
    },
    LANGUAGES[(index + SEED) % LANGUAGES.length],
  );
