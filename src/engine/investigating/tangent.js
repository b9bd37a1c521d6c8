import { evaluate } from "../calculating/evaluate.js";
import { derivativeAt, readFunction } from "../derivatives/derivatives.js";
import { difference, product, substitute, variable } from "../expr.js";
import { attempt, exactOrStop } from "../outcome.js";
import { readPlace } from "../reading/readCurve.js";
import { withCoefficient } from "../symbolic/write.js";
import { X, isWrittenZero, plus } from "../trees/build.js";

/** The right-hand side of the tangent's equation, with its `slope`, `intercept` and the `y` where it touches. */
export const tangentAt = (input, at, options = {}) =>
  attempt(() => {
    const simplest = (tree) => exactOrStop(evaluate(tree, options));
    const x = readPlace(at, options);
    const slope = exactOrStop(derivativeAt(input, x, options));
    const y = simplest(substitute(readFunction(input, options), { x }));
    const intercept = simplest(difference(y, product([slope, x])));
    const letter = variable(options.variable ?? X.name);
    const rise = isWrittenZero(slope)
      ? slope
      : withCoefficient(slope, [letter]);
    return { exact: plus(rise, intercept), slope, intercept, y };
  });
