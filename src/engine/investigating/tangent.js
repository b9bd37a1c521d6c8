import { evaluate } from "../calculating/evaluate.js";
import { derivativeAt, readFunction } from "../derivatives/derivatives.js";
import { difference, product, variable } from "../expr.js";
import { attempt, stopWith } from "../outcome.js";
import { constantAt } from "../points/atPoint.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { readPlace } from "../reading/readCurve.js";
import { withCoefficient } from "../symbolic/write.js";
import { X, isWrittenZero, plus } from "../trees/build.js";

const exactIn = (outcome) => outcome.exact ?? stopWith(outcome);

/** The right-hand side of the tangent's equation, with its `slope`, `intercept` and the `y` where it touches. */
export const tangentAt = (input, at, options = {}) =>
  attempt(() => {
    const simplest = (tree) => exactIn(evaluate(tree, options));
    const x = readPlace(at, options);
    const slope = exactIn(derivativeAt(input, x, options));
    const curve = prepare(readFunction(input, options));
    const y = simplest(constantAt(curve, { ...Real.fromConstant(x) }));
    const intercept = simplest(difference(y, product([slope, x])));
    const letter = variable(options.variable ?? X.name);
    const rise = isWrittenZero(slope)
      ? slope
      : withCoefficient(slope, [letter]);
    return { exact: plus(rise, intercept), slope, intercept, y };
  });
