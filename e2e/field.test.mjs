import assert from "node:assert/strict";
import { PHONE, PHONE_SIDEWAYS } from "./support/app.mjs";
import { openCalculator, pressKeys } from "./support/calculator.mjs";
import { button, field, radio, see } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const SHIFT = 8;
// Windows reports AltGr as Control with Alt.
const ALT_GR = 3;

/** Sends what a browser gets from a keyboard with another layout. */
const keyboardOf = async (page) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, event) =>
    session.send("Input.dispatchKeyEvent", { type, ...event });
  const key = async (text, code, modifiers = 0) => {
    await send("rawKeyDown", { key: text, code, modifiers });
    await send("char", { key: text, code, text });
    await send("keyUp", { key: text, code, modifiers });
  };
  const dead = async (code, shown, typed) => {
    await send("rawKeyDown", { key: "Dead", code });
    await session.send("Input.imeSetComposition", {
      text: shown,
      selectionStart: 1,
      selectionEnd: 1,
    });
    await send("keyUp", { key: "Dead", code });
    await session.send("Input.insertText", { text: typed });
  };
  return { key, dead };
};

appTest("US-International: a dead ^ makes a power", async (test) => {
  const { page, type, shows, input } = await openCalculator(test);
  const { dead, key } = await keyboardOf(page);
  await type("2");
  await dead("Digit6", "^", "^3");
  await shows("8");
  await type("\nln(2");
  await dead("Digit6", "ˆ", "ê");
  await type(")");
  assert.equal(await input.inputValue(), "ln(2^e)");
  await input.fill("6");
  await key("×", "Equal", ALT_GR);
  await type("7");
  await shows("42");
});

appTest("Belgian AZERTY: shifted digits, ², and | with AltGr", async (test) => {
  const { page, shows, type } = await openCalculator(test);
  const { key } = await keyboardOf(page);
  await key("|", "Digit1", ALT_GR);
  await key("-", "Equal");
  await key("5", "Digit5", SHIFT);
  await key("|", "Digit1", ALT_GR);
  await key("²", "Backquote");
  await shows("25");
  await type("\n");
  await key("²", "Backquote");
  await type("log");
  await key("(", "Digit5");
  await key("8", "Digit8", SHIFT);
  await shows("3");
});

appTest(
  "German: a dead ^ that raises one digit, and ³ with AltGr",
  async (test) => {
    const { page, shows, type } = await openCalculator(test);
    const { dead, key } = await keyboardOf(page);
    await type("2");
    await dead("Backquote", "^", "¹");
    await type("0+2");
    await key("³", "Digit3", ALT_GR);
    await shows("1032");
  },
);

inBothLanguages(
  "the number pad's decimal key is a decimal sign in every layout",
  async (test) => {
    const { page, shows, type } = await openCalculator(test);
    const session = await page.context().newCDPSession(page);
    for (const sign of [",", "."]) {
      await type("1");
      await session.send("Input.dispatchKeyEvent", {
        type: "keyDown",
        key: sign,
        text: sign,
        code: "NumpadDecimal",
      });
      await type("250");
      await shows("1.25");
      await type("\n");
    }
  },
);

appTest("a flat line is not drawn, and scrolls to its caret", async (test) => {
  const settings = { firstRunDone: true, preferences: { flatInput: true } };
  const { input, press } = await openCalculator(test, { stored: { settings } });
  await input.fill("1+".repeat(40));
  await press("7");
  assert.equal(await input.locator("../..").locator("svg").count(), 0);
  const hidden = await input.evaluate(
    (node) => node.scrollWidth - node.clientWidth - node.scrollLeft,
  );
  assert.ok(hidden < 12);
});

for (const viewport of [PHONE, PHONE_SIDEWAYS])
  appTest(
    `the dock keeps the field in view, ${viewport.width} wide`,
    async ({ open, t }) => {
      const page = await open({ path: "/matrices", viewport, hasTouch: true });
      const pad = page.getByRole("group", { name: "Key pad" });
      const factor = field(page, "Multiplied by");
      await radio(page, "Add multiple").tap();
      await factor.tap();
      await pressKeys(page, t, "1 fraction");
      assert.equal(await factor.getAttribute("aria-invalid"), "false");
      await pressKeys(page, t, "3");
      assert.equal(await factor.inputValue(), "1/3");
      const [box, padBox] = [
        await factor.boundingBox(),
        await pad.boundingBox(),
      ];
      assert.ok(box.y >= 52 && box.y + box.height <= viewport.height + 1);
      assert.ok(
        box.y + box.height <= padBox.y || box.x + box.width <= padBox.x,
      );

      await button(page, "Apply step").tap();
      await see(page, "R₁ → R₁ + 1/3 · R₂");
      await pad.waitFor({ state: "detached" });
      await factor.tap();
      await pressKeys(page, t, "hide");
      await pad.waitFor({ state: "detached" });
      await factor.tap();
      await pad.waitFor();
    },
  );
