import { runToEnd } from "../budget.js";
import { node } from "../expr.js";
import { holdsAny } from "../numbers/canonical/held.js";
import * as Value from "../numbers/value.js";
import { attempt, giveUp, stopWith } from "../outcome.js";
import { readFormula, readPlace } from "../reading/readCurve.js";
import { X } from "../trees/build.js";
import { searchIntegral } from "./searchIntegral.js";

/** The closed form of the definite integral over x. */
export const integratePolynomial = (input, from, to, options = {}) =>
  attempt(() => {
    const bounds = [from, to].map((bound) => readPlace(bound, options));
    const tree = node("integral", readFormula(input, options), X, ...bounds);
    const { value, ...failure } = runToEnd(searchIntegral(tree));
    if (!value) stopWith(failure);
    return holdsAny(value) ? giveUp() : { exact: Value.toExpr(value, options) };
  });
