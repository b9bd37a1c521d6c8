// What a curve does far out, from its series at the ends of the line.
import { isZeroThroughout } from "../algebra/comparing/zeroThroughout.js";
import { difference, product, quotient } from "../expr.js";
import { giveUp } from "../outcome.js";
import { limitAt } from "../points/atPoint.js";
import * as Real from "../points/real.js";
import { WHOLE_LINE } from "../signs/search.js";
import { X } from "../trees/build.js";

const STEPS_PER_END = 100_000;

const limitFarOut = (formula, end) => limitAt(formula, end, -end.infinity);

/** `{ slope, intercept, isOwnLine }`, or null if no line is approached. */
const asymptoteOf = (formula, end, limit) => {
  if (!limit) return null;
  const slope = limit.infinity
    ? (limitFarOut(quotient(formula, X), end) ?? giveUp())
    : Real.ZERO;
  if (slope.infinity) return null;
  const rest = difference(formula, product([Real.toExpr(slope), X]));
  const intercept = limit.infinity
    ? (limitFarOut(rest, end) ?? giveUp())
    : limit;
  if (intercept.infinity) return null;
  const isOwnLine = isZeroThroughout(difference(rest, Real.toExpr(intercept)));
  return { slope, intercept, isOwnLine };
};

function* examineEnd(curve, end) {
  const { expr, search } = curve;
  const { pieces, search: widest } = curve.whole ?? curve;
  const isLeft = end.infinity < 0;
  if (widest.window[isLeft ? "from" : "to"] !== end && !curve.period)
    return { limit: null, line: null };
  const { formula = expr } = curve.period
    ? {}
    : pieces[isLeft ? 0 : pieces.length - 1];
  search.allow(STEPS_PER_END);
  const limit =
    formula && (yield* search.step(() => limitFarOut(formula, end)));
  if (limit === undefined) return {};
  return {
    limit,
    line: yield* search.step(() => asymptoteOf(formula, end, limit)),
  };
}

/**
 * The `left` and `right` of an explored curve, each with its `limit` and the
 * `line` that it approaches: null if there is none, and missing if unproven.
 */
export function* examineEnds(curve) {
  if (curve.period && curve.trends.some(({ sign }) => sign)) {
    const none = { limit: null, line: null };
    return { left: none, right: none };
  }
  return {
    left: yield* examineEnd(curve, WHOLE_LINE.from),
    right: yield* examineEnd(curve, WHOLE_LINE.to),
  };
}
