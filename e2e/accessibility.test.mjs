import assert from "node:assert/strict";
import { TOOL_IDS } from "../src/catalogue.js";
import { LANGUAGES } from "../src/language/i18n.js";
import { PALETTES } from "../src/theme.js";
import { PHONE, PHONE_SIDEWAYS, SMALL_PHONE } from "./support/app.mjs";
import {
  allowLargeText,
  awaitResults,
  axeFaults,
  layoutFaults,
} from "./support/audit.mjs";
import { explore } from "./support/explore.mjs";
import { button, see, tab } from "./support/find.mjs";
import { goBack, putWorkIn, saveAs } from "./support/screens.mjs";
import { appTest } from "./support/tests.mjs";

const VIEWPORTS = [PHONE, PHONE_SIDEWAYS, SMALL_PHONE];

// A theme changes colours and a size changes layout, so each language meets
// each of both once. AUDIT=full takes every combination.
const LOOKS = LANGUAGES.flatMap((language, turn) =>
  Object.keys(PALETTES).flatMap((theme, index) =>
    (process.env.AUDIT === "full"
      ? VIEWPORTS
      : [VIEWPORTS[(index + turn) % VIEWPORTS.length]]
    ).map((viewport) => ({ language, theme, viewport })),
  ),
);

const inEveryLook = (name, walk) => {
  for (const { language, theme, viewport } of LOOKS)
    appTest(
      `${name} is accessible (${language}, ${theme}, ${viewport.width}×${viewport.height})`,
      async ({ open, t }) => {
        const faults = new Map();
        const audit = async (page, state) => {
          await awaitResults(page);
          const isEnhanced = theme === "highContrast";
          for (const fault of [
            ...(await axeFaults(page, { isEnhanced })),
            ...(await layoutFaults(page)),
          ])
            if (!faults.has(fault))
              faults.set(fault, `${fault}, after ${state}`);
        };
        await walk({
          t,
          theme,
          audit,
          open: (options) =>
            open({ theme, viewport, prepare: allowLargeText, ...options }),
        });
        assert.ok(!faults.size, [...faults.values()].join("\n"));
      },
      language,
    );
};

for (const toolId of TOOL_IDS)
  inEveryLook(toolId, async ({ open, t, audit }) => {
    const page = await open({ path: `/${toolId}` });
    page.on("filechooser", () => {});
    await button(page, t("frame.save")).waitFor();
    await audit(page, "opening");
    await putWorkIn(page, t, toolId);
    await explore(page, {
      t,
      avoid: ["frame.back", "frame.save", "frame.more", "controls.close"],
      visit: (state) => audit(page, state),
    });
  });

inEveryLook("the frame", async ({ open, t, theme, audit }) => {
  await audit(
    await open({ stored: { settings: { theme } } }),
    "the first launch",
  );
  const page = await open();
  const press = async (...keys) => {
    for (const key of keys) await button(page, t(key)).click();
    await audit(page, keys.at(-1));
  };
  const show = async (name) => {
    await tab(page, t(`tabs.${name}`)).click();
    await audit(page, name);
  };
  const close = () => page.keyboard.press("Escape");

  for (const name of ["saved", "settings", "home"]) await show(name);
  await press("tools.calculator", "frame.more");
  await press("frame.shortcuts");
  await close();
  await press("frame.save");
  await close();
  const title = "W".repeat(60);
  await saveAs(page, t, title);
  await see(page, t("saved.savedAs", { title }));
  await audit(page, "saving");
  await putWorkIn(page, t, "calculator");
  await goBack(page, t);
  await show("saved");
  await page.getByRole("button", { name: `${title},` }).click();
  await audit(page, "opening over unsaved work");
  await close();
  await button(page, t("saved.options", { title })).click();
  await press("saved.delete");

  await show("assessment");
  await press("assessment.newProfile", "assessment.start");
  await press("assessment.guide.title");
  await close();
  await press("assessment.practise", "tools.calculator");
  await goBack(page, t);
  for (const name of ["saved", "assessment"]) await show(name);
  await press("assessment.endPractice");
  for (const key of ["assessment.code", "assessment.repeatCode"])
    await page.getByLabel(t(key), { exact: true }).fill("1234");
  await press("assessment.start");
  await show("assessment");
  await page.getByLabel(t("assessment.code")).fill("1234");
  await press("assessment.end", "assessment.log.earlier");
});
