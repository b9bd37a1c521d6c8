import { Expr } from "../../engine/index.js";
import { decimalOf, roundedFloat } from "../../language/decimals.js";

export const USUAL_DIGITS = 10;
const FLOAT_DIGITS = 6;

const isPlainNumber = (expr) =>
  expr.type === "negate"
    ? isPlainNumber(expr.args[0])
    : expr.type === "number" && expr.text.length <= 15;

/** What a result shows, the main form first: `[{ expr, prefix }]`. `exactly` is that word. */
export const formsOf = (outcome, exactly) => {
  const { exact, prefersDecimal, decimalOnly, approximately } = outcome;
  if (approximately !== undefined)
    return [{ expr: roundedFloat(approximately, FLOAT_DIGITS), prefix: "≈" }];
  if (!exact) return [];
  if (exact.type === "equation") return [{ expr: exact }];
  const exactForm = { expr: exact, prefix: "=" };
  const needsNoDecimal =
    isPlainNumber(exact) || Expr.variablesOf(exact).length > 0;
  const decimal = !needsNoDecimal && decimalOf(exact, USUAL_DIGITS);
  if (!decimal) return [exactForm];
  const decimalForm = {
    expr: decimal.expr,
    prefix: decimal.isExact ? "=" : "≈",
  };
  if (decimalOnly) return [decimalForm];
  if (!prefersDecimal) return [exactForm, decimalForm];
  // An equals sign after a rounded value would be false.
  return [
    decimalForm,
    decimal.isExact ? exactForm : { expr: exact, prefix: exactly },
  ];
};
