import assert from "node:assert/strict";
import { PACKAGES } from "../src/catalogue.js";
import { translator } from "../src/language/i18n.js";
import { button, radio, see, tab, toggle } from "./support/find.mjs";
import { goBack } from "./support/screens.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const tiles = (page) =>
  page
    .getByRole("main")
    .getByRole("button")
    .evaluateAll((all) => all.map((tile) => tile.ariaLabel));

inBothLanguages(
  "acceptance 1: the first launch asks for a package, and Home shows its tools",
  async ({ open, t }) => {
    const page = await open({ isFirstRun: true });
    await radio(page, t("packages.economics")).click();
    await button(page, t("welcome.continue")).click();
    const wanted = [
      "calculator",
      "graph",
      "equations",
      "statistics",
      "economics",
    ].map((id) => t(`tools.${id}`));
    await button(page, wanted[0]).waitFor();
    assert.deepEqual(await tiles(page), wanted);

    await page.reload();
    await button(page, wanted[0]).waitFor();
    assert.deepEqual(await tiles(page), wanted);
  },
);

appTest("a link to a tool opens it after the welcome", async ({ open, t }) => {
  const page = await open({ isFirstRun: true, path: "/calculator" });
  await button(page, "Continue").click();
  await page.getByRole("heading", { name: "Calculator" }).waitFor();
  await goBack(page, t);
  await tab(page, "Home").waitFor();
});

appTest("language, package and theme change and stay", async ({ open }) => {
  const nl = translator("nl");
  const page = await open({ path: "/settings" });
  await radio(page, "Physics & Chemistry").click();
  await radio(page, "High contrast").click();
  await radio(page, "Nederlands").click();
  await page.reload();
  await tab(page, nl("tabs.home")).click();
  const { toolIds } = PACKAGES.find(({ id }) => id === "science");
  await button(page, nl("tools.formulas")).waitFor();
  assert.equal((await tiles(page)).length, toolIds.length);
  assert.deepEqual(
    await page.evaluate(() => [
      document.documentElement.lang,
      getComputedStyle(document.querySelector("main")).backgroundColor,
    ]),
    ["nl", "rgb(0, 0, 0)"],
  );
});

inBothLanguages(
  "sync says that there is no cloud, and stays off",
  async ({ open, t }) => {
    const page = await open({ path: "/settings" });
    await see(page, t("settings.cloudNotAvailable"));
    await toggle(page, t("settings.sync")).click();
    assert.equal(await toggle(page, t("settings.sync")).isChecked(), false);
  },
);

appTest("an unknown address leads Home", async ({ open }) => {
  const page = await open({ path: "/nowhere" });
  await button(page, "Calculator").waitFor();
  assert.equal(new URL(page.url()).pathname, "/");
});
