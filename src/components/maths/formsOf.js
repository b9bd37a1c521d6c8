import { Expr } from "../../engine/index.js";
import { approximation, decimalOf } from "../../language/decimals.js";

export const USUAL_DIGITS = 10;
const FLOAT_DIGITS = 6;

const isPlainNumber = (expr) =>
  expr.type === "negate"
    ? isPlainNumber(expr.args[0])
    : expr.type === "number" && expr.text.length <= 15;

// A form is `{ expr, prefix }`, where the prefix is "=" or "≈".

export const exactForm = (exact) => ({ expr: exact, prefix: "=" });

/** Undefined if the digits cannot be certified. */
export const decimalForm = (exact, digits = USUAL_DIGITS) => {
  const decimal = decimalOf(exact, digits);
  if (!decimal) return undefined;
  return { expr: decimal.expr, prefix: decimal.isExact ? "=" : "≈" };
};

/** What a result shows, the main form first. `exactly` is that word. */
export const formsOf = (outcome, exactly) => {
  const { exact, prefersDecimal, decimalOnly, approximately } = outcome;
  if (approximately !== undefined)
    return [{ expr: approximation(approximately, FLOAT_DIGITS), prefix: "≈" }];
  if (!exact) return [];
  if (exact.type === "equation") return [{ expr: exact }];
  const needsNoDecimal =
    isPlainNumber(exact) || Expr.variablesOf(exact).length > 0;
  const decimal = !needsNoDecimal && decimalForm(exact);
  if (!decimal) return [exactForm(exact)];
  if (decimalOnly) return [decimal];
  if (!prefersDecimal) return [exactForm(exact), decimal];
  // An equals sign after a rounded value would be false.
  return [
    decimal,
    { expr: exact, prefix: decimal.prefix === "=" ? "=" : exactly },
  ];
};
