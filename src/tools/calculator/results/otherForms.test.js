import { toText } from "../../../engine/index.js";
import { translator } from "../../../language/i18n.js";
import { otherFormsOf } from "./otherForms.js";
import { lineOf } from "../testing/lines.js";
import "../tool.js";

const t = translator("en");

const formsOf = (text) =>
  Object.fromEntries(
    otherFormsOf(lineOf(text), 10).map(
      ({ name, prefix, expr, words, parts }) => [
        name,
        [prefix, expr ? toText(expr) : t(`calculator.${words}.shown`, parts)]
          .filter(Boolean)
          .join(" "),
      ],
    ),
  );

test.each([
  ["137÷12", "remainder", "11 remainder 5"],
  ["138÷12", "remainder", "11 remainder 6"],
  ["1/3", "recurring", "= 0.(3)"],
  ["504", "primes", "= 2^3*3^2*7"],
  ["-0.00125", "standard", "= -1.25*10^(-3)"],
  ["3/8", "percentage", "= 37.5%"],
  ["-2/3", "percentage", "≈ -66.66666667%"],
  ["30.25", "degrees", "= 30°15′0″"],
  ["asin(0.3)", "degrees", "≈ 17°27′27″"],
  ["1.99999", "hours", "≈ 2 h 0 min 0 s"],
  ["-137/60", "hours", "= −2 h 17 min 0 s"],
])("%s has the %s form %s", (text, name, expected) =>
  expect(formsOf(text)[name]).toBe(expected),
);

test.each([
  ["0", []],
  ["1", []],
  ["504", ["standard", "primes"]],
  ["√2", ["percentage", "degrees", "hours"]],
])("%s has only the forms that apply", (text, names) =>
  expect(Object.keys(formsOf(text))).toEqual(names),
);
