import { Expr, parse, toDecimal } from "../engine/index.js";
import { roundingOf } from "./numberFormat.js";

/**
 * `{ expr, isExact }`, where `expr` is the rounded decimal; null if uncertain.
 * `rounding` is the most significant digits to give, or options of toDecimal.
 */
export const decimalOf = (expr, rounding) => {
  const options =
    typeof rounding === "number" ? { digits: rounding } : rounding;
  const decimal = toDecimal(expr, { ...options, language: "en" });
  return (
    decimal && { expr: parse(decimal.text).exact, isExact: decimal.isExact }
  );
};

const treeOf = (text) => parse(text.replace(/e\+?/, "E")).exact;

/** A round float, such as a window's edge, as a decimal tree. */
export const roundedFloat = (value, digits) =>
  treeOf(`${Number(value.toPrecision(digits))}`);

// How good the float of a proven feature is.
const FLOAT_ERROR = 1e-10;

/** Such a float as a decimal tree to show after "≈", with every digit right. */
export const approximation = (value, digits) => {
  const [low, high] = [-FLOAT_ERROR, FLOAT_ERROR].map((error) =>
    (value * (1 + error)).toPrecision(digits),
  );
  // Next to a half, as 0.125 is in two digits, it could round either way.
  const sure = low === high ? digits : digits + 1;
  const text = value.toPrecision(sure);
  // Written out, 2.71442e+6 would end in a zero that is no digit of the value.
  return text.includes("e+") ? treeOf(text) : roundedFloat(value, sure);
};

const FLOAT_DIGITS = 6;

/** Such a float in a number format, or in six digits if it is not good enough for that. */
export const approximationIn = (value, format) => {
  const [low, high] = [-FLOAT_ERROR, FLOAT_ERROR].map(
    (error) =>
      format.kind !== "automatic" &&
      decimalOf(treeOf(`${value * (1 + error)}`), roundingOf(format))?.expr,
  );
  return low && high && Expr.isSameTree(low, high)
    ? low
    : approximation(value, FLOAT_DIGITS);
};

/** 6.02E23 as the tree of 6.02 × 10²³. Any other tree stays as it is. */
export const inStandardForm = (expr) => {
  if (!expr.text?.includes("E")) return expr;
  const [mantissa, exponent] = expr.text.split("E");
  const size = Expr.number(exponent.replace(/^[+-]?0*(?=\d)/, ""));
  return Expr.product([
    Expr.number(mantissa),
    Expr.power(
      Expr.number("10"),
      exponent[0] === "-" ? Expr.negate(size) : size,
    ),
  ]);
};
