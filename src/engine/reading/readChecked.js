import { sum, variablesOf } from "../expr.js";
import * as Value from "../numbers/value.js";
import { attempt, fail, giveUp } from "../outcome.js";
import { isZeroOrGiveUp } from "../polynomials/values.js";
import { readInput } from "./readInput.js";

/** Whether a tree is constant. If not, its constant parts have been worked out. */
const isConstantAfterCheck = ({ type, args }) => {
  if (!args) return type !== "variable" && type !== "parameter";
  const constants = args.filter(isConstantAfterCheck);
  if (constants.length === args.length && type !== "derivative") return true;
  for (let i = 0; i < constants.length; i++) {
    const part = constants[i];
    const isDivisor = type === "quotient" && part === args[1];
    const value = (part.args || isDivisor) && Value.fromExpr(part);
    if (isDivisor && isZeroOrGiveUp(value)) fail("divisionByZero");
  }
  return false;
};

/** Stops at a part that is undefined whatever the letters are, such as x/0. */
export const checkConstants = (expr) => {
  if (isConstantAfterCheck(expr)) Value.fromExpr(expr);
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
