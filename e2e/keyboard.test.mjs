import assert from "node:assert/strict";
import { button, field, radio, see, toggle } from "./support/find.mjs";
import { awaitBack } from "./support/screens.mjs";
import { appTest } from "./support/tests.mjs";

const focusedName = (page) =>
  page.evaluate(() => document.activeElement.ariaLabel);

const tabTo = async (page, name) => {
  for (let presses = 0; (await focusedName(page)) !== name; presses++) {
    assert.ok(presses < 60, `Tab never reaches ${name}`);
    await page.keyboard.press("Tab");
  }
};

appTest(
  "a newcomer gets from the welcome to saved work by keyboard alone",
  async ({ open }) => {
    const page = await open({ isFirstRun: true });
    await tabTo(page, "All tools");
    await page.keyboard.press("Space");
    assert.ok(await radio(page, "All tools").isChecked());
    await tabTo(page, "Continue");
    const outline = await button(page, "Continue").evaluate(
      (focused) => getComputedStyle(focused).outlineWidth,
    );
    assert.equal(outline, "3px");
    await page.keyboard.press("Enter");
    await button(page, "Calculator").waitFor();
    await page.keyboard.press("c");
    await field(page, "Expression").waitFor();
    await page.keyboard.type("sqrt(8)");
    await see(page, "2 times the square root of 2");
    await page.keyboard.press("Control+s");
    await field(page, "Title").waitFor();
    await page.keyboard.type("Roots\n");
    await see(page, "Saved as");
    await page.keyboard.press("Alt+b");
    await awaitBack(page);
    await page.keyboard.press("2");
    await page.getByRole("button", { name: /^Roots, / }).waitFor();
  },
);

appTest(
  "the help sheet lists keys and presses any button by name",
  async ({ open }) => {
    const page = await open({ path: "/assessment" });
    await toggle(page, "Matrices").waitFor();
    await page.keyboard.press("?");
    await button(page, "Settings 4").waitFor();
    await page.keyboard.type("matr\n");
    assert.equal(await toggle(page, "Matrices").isChecked(), false);
  },
);

appTest("a screen's keys work as soon as it is there", async ({ open, t }) => {
  const page = await open({ path: "/settings" });
  await page.evaluate((name) => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector(`button[aria-label="${name}"]`)) return;
      observer.disconnect();
      document.body.dispatchEvent(new KeyboardEvent("keydown", { key: "F1" }));
    }).observe(document.body, { childList: true, subtree: true });
  }, t("tools.calculator"));
  await page.evaluate(() => {
    history.pushState(null, "", "/");
    dispatchEvent(new PopStateEvent("popstate"));
  });
  await field(page, t("frame.findButton")).waitFor();
});

appTest(
  "a dialog keeps the focus and the keys, and gives them back",
  async ({ open }) => {
    const page = await open({ path: "/matrices" });
    await tabTo(page, "More");
    await page.keyboard.press("Enter");
    const dialog = page.getByRole("dialog");
    await dialog.waitFor();
    await page.keyboard.press("b");
    for (let presses = 0; presses < 8; presses++) {
      await page.keyboard.press("Tab");
      assert.equal(await dialog.locator("button:focus").count(), 1);
    }
    await page.keyboard.press("Escape");
    await dialog.waitFor({ state: "detached" });
    assert.equal(await focusedName(page), "More");
  },
);

appTest(
  "a shortcut follows the character, not the key's place",
  async ({ open }) => {
    const page = await open();
    await button(page, "Algebra").waitFor();
    const press = (init) =>
      page.evaluate(
        (event) =>
          document.body.dispatchEvent(new KeyboardEvent("keydown", event)),
        init,
      );
    await press({ key: "m", code: "KeyM", ctrlKey: true, altKey: true });
    assert.equal(new URL(page.url()).pathname, "/");
    // On AZERTY, A is where a US keyboard has Q.
    await press({ key: "a", code: "KeyQ" });
    await page.waitForURL("/algebra");
  },
);

const addFunctions = async (page, ...formulas) => {
  await field(page, "f(x)").click();
  for (const [index, formula] of formulas.entries()) {
    if (index > 0) await page.keyboard.press("Alt+a");
    await page.keyboard.type(formula);
  }
};

appTest(
  "a row's key acts on the row last used, and the focus survives the row",
  async ({ open }) => {
    const page = await open({ path: "/graph" });
    await addFunctions(page, "x^2", "x+1", "2x");
    await field(page, "g(x)").focus();
    await page.keyboard.press("F1");
    await button(page, "Options for g O").waitFor();
    await page.keyboard.press("Escape");
    await page.keyboard.press("Alt+Shift+D");
    await field(page, "g(x)").waitFor({ state: "detached" });
    assert.equal(await field(page, "h(x)").inputValue(), "2x");
    assert.equal(await focusedName(page), "Options for f");

    await tabTo(page, "Options for h");
    await page.keyboard.press("Enter");
    await button(page, "Delete").press("Enter");
    await field(page, "h(x)").waitFor({ state: "detached" });
    assert.equal(await focusedName(page), "Options for f");
    await button(page, "Undo").press("Enter");
    await field(page, "h(x)").waitFor();
    assert.equal(await focusedName(page), "h(x)");
  },
);

appTest("the focus comes back from Go to", async ({ open }) => {
  const page = await open({ path: "/graph" });
  await addFunctions(page, "x^2");
  await button(page, "Play audio graph").focus();
  await page.keyboard.press("g");
  await field(page, "x").waitFor();
  await page.keyboard.type("3\n");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  assert.equal(await focusedName(page), "Play audio graph");
});

appTest("a slider moves by its keys and by the arrows", async ({ open }) => {
  const page = await open({ path: "/graph" });
  await addFunctions(page, "ax");
  const slider = page.getByRole("slider");
  const valueAfter = async (key) => {
    await page.keyboard.press(key);
    return slider.getAttribute("aria-valuenow");
  };
  assert.equal(await valueAfter("Alt+m"), "1.1");
  await tabTo(page, "a");
  assert.equal(await valueAfter("ArrowRight"), "1.2");
  assert.equal(await valueAfter("PageDown"), "0.2");
  assert.equal(
    await valueAfter("End"),
    await slider.getAttribute("aria-valuemax"),
  );
});

appTest(
  "keys step through a choice, resize a matrix and copy a result",
  async ({ open }) => {
    const page = await open({ path: "/settings" });
    await radio(page, "Light").waitFor();
    await page.keyboard.press("t");
    assert.ok(await radio(page, "Dark").isChecked());

    await page.goto("/matrices");
    await field(page, "A, row 1, column 1").waitFor();
    for (const key of ["R", "R", "R", "L", "L", "L", "2"])
      await page.keyboard.press(key);
    assert.equal(await page.getByRole("textbox").count(), 1);
    await field(page, "A, row 1, column 1").fill("6/8");
    await see(page, "Determinant of A");
    await page.locator("[aria-busy=false]").waitFor();
    await page.keyboard.press("Alt+Shift+K");
    await see(page, "Copied");
    assert.equal(
      await page.evaluate(() => navigator.clipboard.readText()),
      "3/4",
    );
  },
);

appTest("under reduced motion nothing animates", async ({ open }) => {
  const page = await open({ path: "/calculator", reducedMotion: "reduce" });
  await page.evaluate(() => {
    window.moved = [];
    for (const type of ["transitionrun", "animationstart"])
      document.addEventListener(type, ({ target }) => {
        const { transitionDuration, animationDuration } =
          getComputedStyle(target);
        if (parseFloat(transitionDuration) + parseFloat(animationDuration) > 0)
          window.moved.push(type);
      });
  });
  for (const name of ["7", "More", "Start afresh", "Undo", "Back", "Graph"])
    await button(page, name).click();
  assert.deepEqual(await page.evaluate(() => window.moved), []);
});
