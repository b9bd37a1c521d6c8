// The heights that a curve takes. A bound is { height, isIncluded }, with the
// `point` where it is reached if that is inside a piece.
import { giveUp, unlessStopped } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import * as Interval from "../points/interval.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { WHOLE_LINE } from "../signs/search.js";
import { mayBeRough } from "../trees/shapes.js";

const compareHeights = (a, b) => Real.compare(a.height, b.height);

/** The bound that lies further down (−1) or up (1). */
const further = (a, b, direction) => {
  const order = unlessStopped(() => compareHeights(a, b));
  if (order === 0) return a.isIncluded ? a : b;
  if (order) return order === direction ? a : b;
  // Twin extrema without a closed form: either way the same rounding is reached.
  if (!a.isIncluded || !b.isIncluded) giveUp();
  const hull = Interval.between(
    Math.min(a.height.low, b.height.low),
    Math.max(a.height.high, b.height.high),
  );
  return { height: Real.fromInterval(hull), isIncluded: true };
};

const unite = (parts) => {
  const united = [];
  const lowestOf = ({ from }) => Math.max(from.height.low, -Number.MAX_VALUE);
  for (const part of parts.sort((a, b) => lowestOf(a) - lowestOf(b))) {
    const last = united[united.length - 1];
    const gap = last ? compareHeights(part.from, last.to) : 1;
    if (gap > 0 || (gap === 0 && !part.from.isIncluded && !last.to.isIncluded))
      united.push(part);
    // Floats may have sorted two heights wrongly that they cannot tell apart.
    else if (compareHeights(part.to, last.from) < 0) giveUp();
    else
      united[united.length - 1] = {
        from: further(last.from, part.from, -1),
        to: further(last.to, part.to, 1),
      };
  }
  return united;
};

const lone = (height) => {
  const bound = { height, isIncluded: true };
  return { from: bound, to: bound };
};

/** Along a trend the curve takes every height between those at its two ends. */
const fromTrends = ({ expr, trends, joints }, ends) => {
  const reached = new Map();
  const boundAt = (point, side) => {
    if (point.infinity) {
      const { limit } = point.infinity < 0 ? ends.left : ends.right;
      return { height: limit ?? giveUp(), isIncluded: false };
    }
    const joint = joints.get(point);
    if (joint) {
      const height = joint[side] ?? giveUp();
      return { height, isIncluded: height === joint.value };
    }
    if (!reached.has(point)) reached.set(point, valueAt(expr, point));
    return { height: reached.get(point) ?? giveUp(), isIncluded: true, point };
  };
  const stretches = trends.map(({ from, to, sign, piece }) => {
    if (sign === 0)
      return lone(valueAt(piece.formula, Point.inside(piece)) ?? giveUp());
    const [start, end] = [boundAt(from, "right"), boundAt(to, "left")];
    return sign > 0 ? { from: start, to: end } : { from: end, to: start };
  });
  const loose = [...joints.values()]
    .filter(({ value, breakType }) => value && breakType)
    .map(({ value }) => lone(value));
  // Twice, since a height that comes late may fill a gap that was already left.
  return unite(unite([...loose, ...stretches]));
};

/** Ascending intervals { from, to } of bounds, or undefined if they are not proven. */
export const rangeOf = (curve, ends) => {
  if (curve.domain && curve.hasAllTrends && !curve.isPartial)
    return fromTrends(curve, ends);
  const runsThrough =
    ends.left.limit?.infinity * ends.right.limit?.infinity < 0 &&
    !mayBeRough(curve.expr);
  const [from, to] = [WHOLE_LINE.from, WHOLE_LINE.to].map((height) => ({
    height,
    isIncluded: false,
  }));
  return runsThrough ? [{ from, to }] : undefined;
};
