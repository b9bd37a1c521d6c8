import { attemptBriefly } from "../budget.js";
import { evaluate } from "../calculating/evaluate.js";
import { substitute, variable } from "../expr.js";
import { lowerAround } from "../numbers/lower.js";
import { attempt, fail } from "../outcome.js";
import { readableDerivative } from "../reading/readableDerivative.js";
import { readFormula } from "../reading/readCurve.js";
import { readInput } from "../reading/readInput.js";
import { settleDerivative } from "../reading/settleDerivative.js";
import { X } from "../trees/build.js";
import { derivativeNode } from "../trees/differentiate.js";

export const readFunction = (input, options) => {
  if (options.allowDerivatives === false) fail("notAllowed");
  return lowerAround(readFormula(input, options));
};

export const derivativeAt = (input, atInput, { order = 1, ...options } = {}) =>
  attempt(() => {
    const body = readFunction(input, options);
    const at = readInput(atInput, { ...options, variables: [] });
    const slope = settleDerivative(derivativeNode(body, X.name, order, at));
    return evaluate(slope, options);
  });

/** A formula for the derivative. It is for reading: it says nothing of corners, jumps or the domain. */
export const derivativeOf = (input, { order = 1, ...options } = {}) =>
  attemptBriefly(() => {
    const formula = readableDerivative(readFunction(input, options), order);
    const letter = variable(options.variable ?? X.name);
    return { exact: substitute(formula, { x: letter }) };
  });
