import { Expr } from "../../engine/index.js";
import { approximationIn, decimalOf } from "../../language/decimals.js";
import { AUTOMATIC, roundingOf } from "../../language/numberFormat.js";

const LONGEST_PLAIN_NUMBER = 15;
// After decimals were typed, 3/14 still helps a pupil and 26337/80 does not.
const MOST_DIGITS_BESIDE_DECIMAL = 3;
/** These stand for their own value: written out, they only repeat the question. */
const ONLY_A_DECIMAL = [
  "integral",
  "summation",
  "binompdf",
  "binomcdf",
  "normalcdf",
  "invNorm",
];

export const isPlainNumber = (expr) =>
  expr.type === "negate"
    ? isPlainNumber(expr.args[0])
    : expr.type === "number" && expr.text.length <= LONGEST_PLAIN_NUMBER;

const isLongNumber = ({ type, text }) =>
  type === "number" && text.length > MOST_DIGITS_BESIDE_DECIMAL;

const tellsNothing = (exact, prefersDecimal) =>
  Expr.contains(
    exact,
    (part) =>
      ONLY_A_DECIMAL.includes(part.type) ||
      (prefersDecimal && isLongNumber(part)),
  );

// A form is `{ expr, prefix }`, where the prefix is "=", "≈" or a word.

export const exactForm = (exact) => ({ expr: exact, prefix: "=" });

/** Undefined if the digits cannot be certified. `rounding` is as for decimalOf. */
export const decimalForm = (exact, rounding = AUTOMATIC.count) => {
  const decimal = decimalOf(exact, rounding);
  if (!decimal) return undefined;
  return { expr: decimal.expr, prefix: decimal.isExact ? "=" : "≈" };
};

/** What a result shows, the main form first. `exactly` is that word. */
export const formsOf = (outcome, exactly, format = AUTOMATIC) => {
  const { exact, prefersDecimal, decimalOnly, approximately, rounded } =
    outcome;
  if (rounded?.type) return [{ expr: rounded, prefix: "≈" }];
  if (approximately !== undefined)
    return [{ expr: approximationIn(approximately, format), prefix: "≈" }];
  if (!exact) return [];
  if (exact.type === "equation") return [{ expr: exact }];
  const isPlain = isPlainNumber(exact);
  const needsNoDecimal =
    (isPlain && format.kind === "automatic") ||
    Expr.variablesOf(exact).length > 0;
  const decimal = !needsNoDecimal && decimalForm(exact, roundingOf(format));
  if (!decimal) return [exactForm(exact)];
  // 7 cubes are not "7 = 7.00", but a price is.
  if (isPlain && decimal.prefix === "=" && format.kind !== "scientific")
    return [prefersDecimal ? decimal : exactForm(exact)];
  if (decimalOnly || tellsNothing(exact, prefersDecimal)) return [decimal];
  if (!prefersDecimal) return [exactForm(exact), decimal];
  // An equals sign after a rounded value would be false.
  return [
    decimal,
    { expr: exact, prefix: decimal.prefix === "=" ? "=" : exactly },
  ];
};
