import assert from "node:assert/strict";
import { PACKAGES } from "../src/catalogue.js";
import { translator } from "../src/language/i18n.js";
import {
  allowLargeText,
  layoutFaults,
  withLargeText,
} from "./support/audit.mjs";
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

appTest("the name and the icon show before any script", async ({ open }) => {
  const page = await open();
  await page.route("**/*.js", (route) =>
    route.fulfill({ contentType: "text/javascript", body: "" }),
  );
  await page.reload();
  assert.ok(await page.getByText("Maths Toolkit").isVisible());
  assert.ok(await page.locator("img").evaluate((icon) => icon.naturalWidth));
});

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

appTest(
  "sync says that there is no cloud, and stays off",
  async ({ open, t }) => {
    const page = await open({ path: "/settings" });
    await see(page, t("settings.cloudNotAvailable"));
    await toggle(page, t("settings.sync")).click();
    assert.equal(await toggle(page, t("settings.sync")).isChecked(), false);
  },
);

appTest(
  "320 wide, Home's tiles stay alike and the longest name whole",
  async ({ open, t }) => {
    const page = await open({
      viewport: { width: 320, height: 568 },
      prepare: allowLargeText,
    });
    const checkTiles = async () => {
      const sizes = await page
        .getByRole("main")
        .getByRole("button")
        .evaluateAll((all) => all.map((tile) => tile.offsetWidth));
      assert.equal(new Set(sizes).size, 1);
      const name = await page.getByText(t("tools.solids")).boundingBox();
      assert.ok(name.width > 5 * name.height, "the name is on one line");
    };
    await checkTiles();
    await withLargeText(page, checkTiles);
    assert.deepEqual(await layoutFaults(page), []);
    await button(page, t("tools.solids")).click();
    await button(page, t("frame.save")).waitFor();
    assert.deepEqual(await layoutFaults(page), []);
  },
  "nl",
);

appTest("an unknown address leads Home", async ({ open }) => {
  const page = await open({ path: "/nowhere" });
  await button(page, "Calculator").waitFor();
  assert.equal(new URL(page.url()).pathname, "/");
});
