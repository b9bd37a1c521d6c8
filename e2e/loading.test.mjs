import assert from "node:assert/strict";
import { button, field, see, tab } from "./support/find.mjs";
import { appTest } from "./support/tests.mjs";
import { tap } from "./support/touch.mjs";

const TOOLS_BUNDLE = "**/screenOf-*.js";

/** Opens Home on a network that holds the tools back until `release()`. */
const openWithoutTools = async (open) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const page = await open({
    prepare: (blank) =>
      blank.route(TOOLS_BUNDLE, (route) =>
        released.then(() => route.continue()),
      ),
  });
  return { page, release };
};

appTest("the tabs need none of the tools", async ({ open, t }) => {
  const { page } = await openWithoutTools(open);
  for (const [name, text] of [
    ["tabs.saved", "saved.empty"],
    ["tabs.assessment", "assessment.start"],
    ["tabs.settings", "settings.flatInput"],
  ]) {
    await tap(tab(page, t(name)));
    await see(page, t(text));
  }
});

appTest(
  "keys typed before a tool has arrived are kept",
  async ({ open, t }) => {
    const { page, release } = await openWithoutTools(open);
    await tap(button(page, t("tools.calculator")));
    await see(page, t("frame.loading"));
    for (const key of [
      ..."1/3+1/7",
      "Backspace",
      "6",
      "Enter",
      ..."13",
      "ArrowLeft",
      "2",
    ])
      await page.keyboard.press(key);
    release();
    await see(page, "one half");
    assert.equal(
      await field(page, t("calculator.expression")).inputValue(),
      "123",
    );
  },
);

appTest(
  "a tool that did not arrive says so, and can be tried again",
  async ({ open, t }) => {
    const page = await open({
      path: "/calculator",
      prepare: (blank) =>
        blank.route(TOOLS_BUNDLE, (route) => route.fulfill({ body: "" })),
    });
    await see(page, t("frame.notLoaded"));
    await page.unroute(TOOLS_BUNDLE);
    await tap(button(page, t("frame.retry")));
    await field(page, "Expression").waitFor();
  },
);
