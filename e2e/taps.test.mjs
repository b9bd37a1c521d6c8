import assert from "node:assert/strict";
import { TOOL_IDS } from "../src/catalogue.js";
import { PHONE, PHONE_SIDEWAYS, safeAreaOf } from "./support/app.mjs";
import { awaitResults, settle } from "./support/audit.mjs";
import { storedDocuments } from "./support/documents.mjs";
import {
  button,
  field,
  hear,
  radio,
  see,
  tab,
  toggle,
} from "./support/find.mjs";
import { missedTaps } from "./support/hits.mjs";
import { awaitBack } from "./support/screens.mjs";
import { playedSound, recordSounds } from "./support/sound.mjs";
import { appTest } from "./support/tests.mjs";
import { doubleTap, middleOf, tap, tapKeys } from "./support/touch.mjs";

const DIGITS = "1234567890";

const tapDigits = async (page) => {
  for (const digit of DIGITS) await tap(button(page, digit));
};

for (const viewport of [PHONE, PHONE_SIDEWAYS])
  appTest(
    `every digit lands, under a message too, ${viewport.width} wide`,
    async ({ open, t }) => {
      const page = await open({ path: "/calculator", viewport });
      const typed = () => field(page, t("calculator.expression")).inputValue();
      const back = await button(page, t("frame.back")).boundingBox();
      const { top, left } = safeAreaOf(viewport);
      assert.ok(back.y >= top && back.x >= left, "there are safe areas");

      await tapDigits(page);
      assert.equal(await typed(), DIGITS);
      await page.keyboard.press("Alt+K");
      await see(page, t("controls.copied"));
      await tapDigits(page);
      assert.equal(await typed(), DIGITS + DIGITS);

      const seven = await middleOf(button(page, "7"));
      await tap(button(page, t("frame.more")));
      await tap(button(page, t("frame.startAfresh")));
      await button(page, t("frame.undo")).waitFor();
      assert.deepEqual(await middleOf(button(page, "7")), seven);
      await tapDigits(page);
      assert.equal(await typed(), DIGITS);
    },
  );

appTest("a double tap on a menu's item is one tap", async ({ open, t }) => {
  const page = await open({ path: "/saved", stored: storedDocuments(14) });
  await tap(button(page, t("saved.options", { title: "Document 13" })));
  const spot = await middleOf(button(page, t("saved.delete")));
  await doubleTap(page, spot);
  await button(page, t("frame.undo")).waitFor();
  await settle(page);
  assert.equal(new URL(page.url()).pathname, "/saved");
  await tap(button(page, t("frame.undo")));
  await hear(page, t("controls.undone"));
});

// Runs in the page: a passing message, which shows for 2.5 s, stays.
const holdMessages = () => {
  const { setTimeout: later } = window;
  window.setTimeout = (run, ms) => later(run, ms === 2500 ? 1e7 : ms);
};

for (const viewport of [PHONE, PHONE_SIDEWAYS])
  for (const hasMessage of [false, true])
    appTest(
      `each control takes its tap, ${viewport.width} wide, ${hasMessage ? "with" : "without"} messages`,
      async ({ open, t }) => {
        const page = await open({
          path: "/settings",
          viewport,
          stored: storedDocuments(3),
          prepare: (fresh) => fresh.addInitScript(holdMessages),
        });
        const misses = [];
        const check = async (state) => {
          await awaitResults(page);
          for (const miss of await missedTaps(page))
            misses.push(`${state}: ${miss}`);
        };
        const showTab = (name) => tap(tab(page, t(`tabs.${name}`)));
        const showToast = async () => {
          await showTab("settings");
          await tap(toggle(page, t("settings.sync")));
          await page
            .locator("[inert]")
            .getByText(t("settings.cloudNotAvailable"))
            .waitFor();
        };

        if (hasMessage) await showToast();
        for (const name of ["settings", "saved", "assessment"]) {
          await showTab(name);
          await check(name);
        }
        for (const toolId of TOOL_IDS) {
          if (hasMessage) await showToast();
          await showTab("home");
          await check("home");
          await tap(button(page, t(`tools.${toolId}`)));
          await button(page, t("frame.save")).waitFor();
          await check(toolId);
          if (hasMessage) {
            await page.keyboard.press("Alt+q");
            await page
              .getByRole("region", { name: t("controls.message") })
              .waitFor();
            await check(`${toolId} with Undo`);
          }
          const first = page.getByRole("textbox").first();
          if (await first.count()) await tap(first);
          await check(`${toolId} with the key pad`);
          await tap(button(page, t("frame.back")));
          await awaitBack(page);
        }
        assert.deepEqual(misses, []);
      },
    );

appTest(
  "acceptance 2, 3, 4 and 12, by taps from a fresh install",
  async ({ open, t }) => {
    const page = await open({ isFirstRun: true, prepare: recordSounds });
    const keys = (ids) => tapKeys(page, t, ids);
    await tap(radio(page, t("packages.mathematics")));
    await tap(button(page, t("welcome.continue")));
    await tap(button(page, t("tools.calculator")));
    const result = (words) => page.getByRole("button", { name: words }).last();

    await keys("1 fraction 3 right plus 1 fraction 6");
    await result("equals one half").waitFor();
    await tap(toggle(page, t("calculator.decimal")));
    await result(/equals 0(\.| point )5/).waitFor();
    await tap(toggle(page, t("calculator.decimal")));
    await keys("enter sqrt 8");
    await result("equals 2 times the square root of 2").waitFor();
    await keys("enter 2 fraction 3 enter");
    await tap(result(/^equals two thirds/));
    await keys("times 3");
    await result(/^Result.* equals 2$/).waitFor();

    await tap(button(page, t("frame.back")));
    await awaitBack(page);
    await tap(button(page, t("tools.graph")));
    await tap(field(page, "f(x)"));
    await keys("x square minus 4");
    await tap(button(page, t("audio.play")));
    await playedSound(page);
    await hear(page, /x equals negative 2.*x equals 2/);
  },
);
