import * as fc from "fast-check";
import {
  evaluate,
  primeFactorsOf,
  recurringDecimalOf,
  toDecimal,
  toText,
} from "../index.js";

const textOf = (tree) => tree && toText(tree);

test.each([
  ["5/2", { places: 2 }, "2.50", true],
  ["-5/2", { places: 0 }, "-3", false],
  ["-1/3000", { places: 2 }, "0.00", false],
  ["0.995", { places: 2, language: "neutral" }, "1.00", false],
  ["1000π", { places: 3, language: "nl" }, "3141,593", false],
  ["2^200", { places: 2 }, "1.61E60", false],
  ["1/8", { digits: 5, keepsZeros: true }, "0.12500", true],
  ["1200", { digits: 5, keepsZeros: true }, "1200.0", true],
  ["1200", { isScientific: true }, "1.2E3", true],
  ["√2/100", { places: 2, isScientific: true }, "1.41E-2", false],
  ["0", { isScientific: true, keepsZeros: true }, "0", true],
])("%s with %j is %s", (input, options, text, isExact) =>
  expect(toDecimal(input, options)).toEqual({ text, isExact }),
);

test.each([
  ["22/7", "3.(142857)"],
  ["-1/6", "-0.16̅"],
  ["1/99", "0.(01)"],
  ["3/8", undefined],
  ["1/1019", undefined],
  ["√2", undefined],
])("%s recurs as %s", (input, wanted) =>
  expect(textOf(recurringDecimalOf(input))).toBe(wanted),
);

test("a recurring decimal reads back as its fraction", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: -500, max: 500 }),
      fc.integer({ min: 1, max: 100 }),
      (top, bottom) => {
        const tree = recurringDecimalOf(`${top}/${bottom}`);
        fc.pre(tree !== undefined);
        const dutch = { language: "nl" };
        expect(evaluate(toText(tree, dutch), dutch).exact).toEqual(
          evaluate(`${top}/${bottom}`).exact,
        );
      },
    ),
    { seed: 3 },
  ));

test.each([
  ["360", "2^3*3^2*5"],
  ["-97", "-97"],
  ["1000003*1000033*1009^2", "1009^2*1000003*1000033"],
  ["2^67-1", "193707721*761838257287"],
  // A strong pseudoprime to the bases up to 23.
  ["3825123056546413051", "149491*747451*34233211"],
  ["2^127-1", undefined],
  ["1", undefined],
  ["5/2", undefined],
])("%s has the prime factors %s", (input, wanted) =>
  expect(textOf(primeFactorsOf(input))).toBe(wanted),
);
