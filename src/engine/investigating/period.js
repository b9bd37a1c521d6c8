import { compare } from "../algebra/comparing/compare.js";
import { contains, substitute, sum } from "../expr.js";
import * as Integer from "../numbers/integer.js";
import { abs } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import {
  FULL_TURN,
  PI,
  ratioValue,
  rationalRatio,
} from "../polynomials/values.js";
import { asLinear } from "../symbolic/ring.js";
import { X } from "../trees/build.js";
import { expandDerivatives } from "../trees/differentiate.js";
import { isConstant } from "../trees/shapes.js";

const STEPS_TO_COMPARE = 40_000;

/** After how much of its argument each of these does the same again. */
const CYCLES = { sin: FULL_TURN, cos: FULL_TURN, tan: PI, floor: Value.ONE };

const isCycling = (part) => part.type in CYCLES && !isConstant(part);

/** Whether a tree has a wave or a staircase, which may give it endless features. */
export const mayCycle = (expr) => contains(expr, isCycling);

const cycleOf = (part) => {
  const line = isCycling(part) && asLinear(part.args[0], X.name);
  return line ? Value.divide(CYCLES[part.type], abs(line.slope)) : undefined;
};

/** The Values after which the waves and staircases of ax + b in a tree come round. */
export const cyclesIn = (expr) => {
  const cycles = [];
  contains(expandDerivatives(expr), (part) => {
    cycles.push(cycleOf(part));
    return false;
  });
  return cycles.filter(Boolean);
};

const isMadeOfWaves = (part) =>
  isConstant(part) ||
  (part.type !== "floor" && Boolean(cycleOf(part))) ||
  Boolean(part.args?.every(isMadeOfWaves));

const commonMultiple = (a, b) =>
  Value.multiply(a, ratioValue((rationalRatio(a, b) ?? giveUp()).denominator));

/** A period that shows in the form of a tree that `mayCycle`; maybe not the smallest. */
export const evidentPeriod = (expr) =>
  isMadeOfWaves(expandDerivatives(expr))
    ? cyclesIn(expr).reduce(commonMultiple)
    : undefined;

/** Whether two trees in x have the same domain and values; undefined if unproven. */
export const isSameCurve = (left, right) => {
  const verdict = unlessStopped(() => compare(left, right), STEPS_TO_COMPARE);
  return verdict?.exact && verdict.exact === "equal";
};

/**
 * The smallest period, from one that holds these `counts` of each kind of
 * feature. It goes a whole number of times into that one, and into each count.
 */
export function* smallestPeriod(expr, period, counts, search) {
  let smallest = period;
  let left = counts.reduce((a, b) => Integer.gcd(a, b), 0);
  if (left === 0) return undefined;
  for (let parts = 2; left > 1; parts++)
    for (; left % parts === 0; left /= parts) {
      const found = yield* search.step(() => {
        const part = Value.divide(smallest, ratioValue(parts));
        const moved = substitute(expr, { x: sum([X, Value.toExpr(part)]) });
        return (isSameCurve(expr, moved) ?? giveUp()) ? part : smallest;
      });
      if (!found) return undefined;
      smallest = found;
    }
  return smallest;
}
