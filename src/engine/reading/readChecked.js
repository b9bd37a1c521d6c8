import { sum, variablesOf } from "../expr.js";
import * as Value from "../numbers/value.js";
import { attempt, fail, giveUp } from "../outcome.js";
import { isProvenZero } from "../polynomials/values.js";
import { isConstant } from "../trees/shapes.js";
import { readInput } from "./readInput.js";

/** Stops at a part that is undefined whatever the letters are, such as x/0. */
export const checkConstants = (expr) => {
  if (isConstant(expr)) return Value.fromExpr(expr);
  const values = expr.args?.map(checkConstants);
  if (expr.type === "quotient" && values[1] && isProvenZero(values[1]))
    fail("divisionByZero");
  return undefined;
};

export const readChecked = (input, options) => {
  const expr = readInput(input, options);
  checkConstants(expr);
  return expr;
};

/** `read(input)` of each input; an error tells by `index` which one it is about. */
export const readEach = (inputs, read) =>
  inputs.map((input, index) => {
    const { expr, error, ...details } = attempt(() => ({ expr: read(input) }));
    return expr ?? (error ? fail(error, { ...details, index }) : giveUp());
  });

/** The letters of all these trees, in order of first appearance. */
export const lettersOf = (exprs) => variablesOf(sum(exprs));
