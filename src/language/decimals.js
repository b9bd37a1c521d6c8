import { Expr, parse, toDecimal } from "../engine/index.js";

/** `{ expr, isExact }`, where `expr` is the rounded decimal; null if uncertain. */
export const decimalOf = (expr, digits) => {
  const decimal = toDecimal(expr, { digits, language: "en" });
  return (
    decimal && { expr: parse(decimal.text).exact, isExact: decimal.isExact }
  );
};

/** A float as a decimal tree. It is shown only with "approximately". */
export const roundedFloat = (value, digits) => {
  const text = `${Number(Math.abs(value).toPrecision(digits))}`;
  const size = Expr.number(text.replace(/e\+?/, "E"));
  return value < 0 ? Expr.negate(size) : size;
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
