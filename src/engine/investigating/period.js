import { compare } from "../algebra/comparing/compare.js";
import { substitute, sum } from "../expr.js";
import * as Integer from "../numbers/integer.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { ratioValue } from "../polynomials/values.js";
import { X } from "../trees/build.js";

const STEPS_TO_COMPARE = 40_000;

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
