import assert from "node:assert/strict";
import { KEYS, nameOfKey } from "../src/components/field/keys.js";
import { openCalculator } from "./support/calculator.mjs";
import { hear } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";
import { middleOf, tap, tapKeys } from "./support/touch.mjs";

/** Waits for a result whose spoken decimal starts with `digits`. */
const showsDecimal = (page, t, digits) => {
  const [whole, decimals] = digits.split(".");
  const spoken = [whole, t("speech.point"), ...decimals].join(" ");
  return page.getByRole("button", { name: spoken }).first().waitFor();
};

/** A sign in the drawing over `input`. */
const drawn = (input, text) =>
  input.locator("../..").locator("svg text").getByText(text, { exact: true });

inBothLanguages("homework is typed by taps, as in the book", async (test) => {
  const { t } = test;
  const { page, input } = await openCalculator(test);
  const keys = (ids) => tapKeys(page, t, ids);

  await keys(
    "fraction sign 5 plus sqrt 5 square minus 4 times 2 times 1 down 2 times 2",
  );
  assert.equal(await input.inputValue(), "(-5+√(5²−4×2×1))/(2×2)");
  await showsDecimal(page, t, "0.21922");

  await keys(
    "clear 2 0 0 times fraction 1 minus 1 point 0 4 power sign 1 0 down down 0 point 0 4",
  );
  await showsDecimal(page, t, "1622.179");

  await keys(
    "clear 1 0 0 0 enter answer times 1 point 0 4 plus 1 0 0 enter enter enter",
  );
  await showsDecimal(page, t, "1437.024");

  await keys("list");
  await tap(page.getByRole("button", { name: nameOfKey(KEYS.normalcdf, t) }));
  await drawn(input, "σ").waitFor();
  await keys("1 7 0 right 1 8 6 right 1 7 8 right 8");
  await showsDecimal(page, t, "0.682689");
});

inBothLanguages(
  "the same by keyboard, with each place spoken",
  async (test) => {
    const { t, language } = test;
    const { page, type } = await openCalculator(test);
    const say = (text) =>
      language === "nl" ? text.replaceAll(",", ";").replaceAll(".", ",") : text;
    const place = (name) => t(`field.places.${name}`);
    const move = async (key, spoken) => {
      await page.keyboard.press(key);
      await hear(page, spoken);
    };
    const clear = async () => {
      await page.keyboard.press("Control+a");
      await page.keyboard.press("Backspace");
    };

    await move("/", place("numerator"));
    await type("-5+sqrt(");
    await hear(page, place("radicand"));
    await type("5^2-4*2*1");
    await move("ArrowRight", t("speech.endRoot"));
    await move("ArrowRight", `${place("denominator")}, ${t("field.empty")}`);
    await type("4");
    await move("ArrowUp", place("numerator"));
    await move("ArrowDown", `${place("denominator")}, 4`);
    await move("ArrowRight", t("speech.endFraction"));
    await showsDecimal(page, t, "0.21922");

    await clear();
    await type(say("200*/1-1.04^"));
    await move("ArrowRight", `${place("exponent")}, ${t("field.empty")}`);
    await type("-5-5");
    await move("ArrowDown", t("speech.endPower"));
    await move("ArrowDown", place("denominator"));
    await type(say("0.04"));
    await showsDecimal(page, t, "1622.179");

    await clear();
    await type(say("1000\nAns*1.04+100\n\n\n"));
    await showsDecimal(page, t, "1437.024");

    await type(say("normalcdf(170,186,"));
    await hear(page, place("mean"));
    await type(say("178,8"));
    await move("ArrowLeft", "8");
    await move("ArrowLeft", `${place("mean")}, 178`);
    await showsDecimal(page, t, "0.682689");
  },
);

appTest(
  "a tap puts the caret in a place, also in Graph",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    const input = page.getByRole("textbox").first();
    await tap(input);
    await input.fill("x^2/3");
    const tapAfter = async (sign) => {
      const [x, y] = await middleOf(drawn(input, sign));
      await page.touchscreen.tap(x + 2, y);
    };
    await tapAfter("2");
    await tapKeys(page, t, "plus 1");
    await tapAfter("3");
    await tapKeys(page, t, "x right plus 5");
    assert.equal(await input.inputValue(), "x^(2+1)/(3x)+5");
  },
);

appTest("a long line keeps the caret's end in sight", async (test) => {
  const { input, press } = await openCalculator(test);
  await input.fill("1/2+".repeat(40));
  await press("7");
  const [box, digit] = [
    await input.boundingBox(),
    await drawn(input, "7").boundingBox(),
  ];
  assert.ok(digit.x > box.x && digit.x + digit.width < box.x + box.width);
});

appTest("pasted lines are never joined", async (test) => {
  const { page, input } = await openCalculator(test);
  await page.evaluate(() => navigator.clipboard.writeText("125\n250\n"));
  await page.keyboard.press("Control+v");
  assert.equal(await input.inputValue(), "125⏎250");
  await page.locator("input[aria-invalid=true]").waitFor();
});

appTest(
  "after choosing a reading, typing goes on at its end",
  async ({ open, t }) => {
    const page = await open({ path: "/algebra" });
    const input = page.getByRole("textbox").first();
    await input.fill("1/2x");
    await page
      .getByRole("button", { name: t("field.readAs", { reading: "" }) })
      .last()
      .press("Enter");
    await page.keyboard.type("+1");
    assert.equal(await input.inputValue(), "1/(2x)+1");
  },
);
