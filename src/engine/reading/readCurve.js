import { isUndefined } from "../domains/domain.js";
import { ONE, ZERO, product, quotient, substitute } from "../expr.js";
import { lower } from "../numbers/lower.js";
import * as Rational from "../numbers/rational.js";
import { attempt, fail, stopWith } from "../outcome.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { X } from "../trees/build.js";
import { readInput, readTree } from "./readInput.js";

export const NOWHERE_DEFINED = quotient(ONE, product([ZERO, X]));

/** The tree of a place on the x-axis, given as a float, text or a tree. */
export const readPlace = (place, options) =>
  typeof place === "number"
    ? Rational.toExpr(Rational.fromDecimal(place))
    : readInput(place, { ...options, variables: [] });

// A copy, because a search adds what it learns to its points.
const readEdge = (edge, options) =>
  Number.isSafeInteger(edge)
    ? Real.of(edge)
    : { ...Real.fromConstant(readPlace(edge, options)) };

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

/** With a slider at 0, x/a is a curve that is defined nowhere. */
export const prepareCurve = (tree) => {
  const outcome = attempt(() => ({ expr: prepare(tree) }));
  if (isUndefined(outcome)) return NOWHERE_DEFINED;
  return outcome.expr ?? stopWith(outcome);
};

/** The tree of a formula in `options.variable`, with that letter written as x. */
export const readFormula = (input, { variable = X.name, ...options }) => {
  const reading = { ...options, variables: [variable], allowRestriction: true };
  const tree = readTree(input, reading);
  return variable === X.name ? tree : substitute(tree, { [variable]: X });
};

/** `{ expr }`, prepared, or a failure. */
export const readCurve = (input, options) =>
  attempt(() => ({ expr: prepareCurve(lower(readFormula(input, options))) }));
