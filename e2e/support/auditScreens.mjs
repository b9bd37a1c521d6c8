import assert from "node:assert/strict";
import { TOOL_IDS } from "../../src/catalogue.js";
import { LANGUAGES } from "../../src/language/i18n.js";
import { PALETTES } from "../../src/theme.js";
import {
  allowLargeText,
  awaitResults,
  axeFaults,
  layoutFaults,
} from "./audit.mjs";
import { explore } from "./explore.mjs";
import { button, see, tab } from "./find.mjs";
import { goBack, putWorkIn, saveAs } from "./screens.mjs";
import { appTest } from "./tests.mjs";

const walkTool =
  (toolId) =>
  async ({ open, t, audit }) => {
    const page = await open({ path: `/${toolId}` });
    page.on("filechooser", () => {});
    await button(page, t("frame.save")).waitFor();
    await audit(page, "opening");
    await page.keyboard.press("Alt+Shift+J");
    await see(page, t(`${toolId}.help.0`));
    await audit(page, "Help");
    await page.keyboard.press("Escape");
    await putWorkIn(page, t, toolId);
    await explore(page, {
      t,
      avoid: ["frame.back", "frame.save", "frame.more", "controls.close"],
      visit: (state) => audit(page, state),
    });
  };

const walkFrame = async ({ open, t, theme, audit }) => {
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
};

const WALKS = [
  ...TOOL_IDS.map((toolId) => [toolId, walkTool(toolId)]),
  ["the frame", walkFrame],
];

const auditWalk = (name, walk, { language, theme, viewport }) =>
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
          if (!faults.has(fault)) faults.set(fault, `${fault}, after ${state}`);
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

/**
 * Audits every screen in one look. A theme changes only colours, and Dutch needs
 * the most room, so a few looks do; AUDIT=full takes each language and theme.
 */
export const auditScreens = (look) => {
  const looks =
    process.env.AUDIT === "full"
      ? LANGUAGES.flatMap((language) =>
          Object.keys(PALETTES).map((theme) => ({ ...look, language, theme })),
        )
      : [look];
  for (const each of looks)
    for (const [name, walk] of WALKS) auditWalk(name, walk, each);
};
