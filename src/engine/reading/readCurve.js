import { isUndefined } from "../domains/domain.js";
import { ONE, ZERO, product, quotient } from "../expr.js";
import * as Rational from "../numbers/rational.js";
import { attempt, fail } from "../outcome.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { X } from "../trees/build.js";
import { readInput } from "./readInput.js";

const NOWHERE_DEFINED = quotient(ONE, product([ZERO, X]));

const readEdge = (edge, options) => {
  if (typeof edge === "number")
    return Real.fromRational(Rational.fromDecimal(edge));
  // A copy, because a search adds what it learns to its points.
  return {
    ...Real.fromConstant(readInput(edge, { ...options, variables: [] })),
  };
};

/** `{ from, to }` as exact points, or a failure. */
export const readWindow = (options) =>
  attempt(() => {
    const [from, to] = [options.from, options.to].map((edge) =>
      readEdge(edge, options),
    );
    if (!Number.isFinite(to.high - from.low)) fail("tooLarge");
    if (Real.compare(from, to) >= 0) fail("domain", { reason: "emptyWindow" });
    return { from, to };
  });

/** `{ expr }`, prepared, or a failure. With a slider at 0, x/a is a curve that is defined nowhere. */
export const readCurve = (input, { variable = X.name, ...options }) =>
  attempt(() => {
    const tree = readInput(input, { ...options, variables: [variable] });
    const outcome = attempt(() => ({ expr: prepare(tree) }));
    return isUndefined(outcome) ? { expr: NOWHERE_DEFINED } : outcome;
  });
