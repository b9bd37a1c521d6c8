// The one type for a point on the line: a Real, with or without a closed form.
// One found as a zero lists in `sources` bases that are known to vanish there.
// A zero of a polynomial has its `root`; one found numerically is the only zero
// of its `source` between the points `within`.
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { attempt, giveUp, spend, unlessStopped } from "../outcome.js";
import { closedForm } from "../polynomials/closedForm.js";
import { floatValueAt, isInFloats } from "../polynomials/polynomial.js";
import { realRoots } from "../polynomials/realRoots.js";
import {
  compareRoots,
  floatBracket,
  rootToNumber,
} from "../polynomials/root.js";
import { valueAt } from "./atPoint.js";
import { bracketZero } from "./bracketZero.js";
import * as Interval from "./interval.js";
import { narrow } from "./narrow.js";
import * as Real from "./real.js";

const STRIDE = 6;
const CLOSE_ENOUGH = 2 ** -43;
const PRECISIONS = [16, 64, 256, 1024];

/** Enclosing costs more than most equations do, so this point answers from its exact value alone. */
export const exactly = (value) =>
  Value.asRational(value)
    ? Real.fromValue(value)
    : Real.fromInterval(Interval.EVERYTHING, () => value);

/** The same point with a narrow interval. */
export const enclosed = (point) =>
  point.low === -Infinity && !point.root
    ? Real.fromValue(Real.exactOf(point))
    : point;

const intervalOf = (root) => {
  const ends = isInFloats(root.polynomial) && floatBracket(root);
  const heightAt = (x) => floatValueAt(root.polynomial, x);
  const startSign = ends && Math.sign(heightAt(ends[0]));
  const interval =
    startSign &&
    bracketZero(
      heightAt,
      { from: Interval.exactly(ends[0]), to: Interval.exactly(ends[1]) },
      startSign,
    );
  return interval && Interval.isNarrow(interval, CLOSE_ENOUGH)
    ? interval
    : Interval.around(rootToNumber(root));
};

const fromRoot = (root) => {
  const point = root.rational
    ? Real.fromRational(root.rational)
    : Real.fromInterval(intervalOf(root), () => closedForm(root) ?? giveUp());
  return Object.assign(point, { root, sources: [] });
};

export const rootsOf = (polynomial) => realRoots(polynomial).map(fromRoot);

export const fromZero = (real, source, within) => ({
  ...real,
  source,
  sources: [source],
  within,
});

/** The point that a float prints as. */
const fromFloat = (float) =>
  Real.fromInterval(Interval.around(float), () =>
    Value.fromRational(Rational.fromDecimal(float)),
  );

/** The sign of `expr`, which is defined at `point`. */
export const signAt = (expr, point) =>
  Real.signOf(valueAt(expr, point) ?? giveUp()) ?? giveUp();

/** Whether `point` is a zero of `expr` strictly between two other points. */
export const isZeroWithin = (point, expr, [from, to]) =>
  compare(point, from) > 0 &&
  compare(point, to) < 0 &&
  signAt(expr, point) === 0;

const isZeroOfSource = (point, { source, within }) =>
  source !== undefined &&
  attempt(() => isZeroWithin(point, source.expr, within)) === true;

/** { order, gap }: how two unequal points lie, and Rationals [low, high] between them. */
export const separate = (a, b) => {
  for (const bits of PRECISIONS) {
    const [[aLow, aHigh], [bLow, bHigh]] = [a, b].map((it) => narrow(it, bits));
    if (Rational.compare(aHigh, bLow) < 0)
      return { order: -1, gap: [aHigh, bLow] };
    if (Rational.compare(bHigh, aLow) < 0)
      return { order: 1, gap: [bHigh, aLow] };
  }
  return giveUp();
};

const compareOverlapping = (a, b) => {
  if (a.root && b.root) return compareRoots(a.root, b.root);
  if (a.within?.[0] === b || b.within?.[1] === a) return 1;
  if (a.within?.[1] === b || b.within?.[0] === a) return -1;
  const order = unlessStopped(() => Real.compare(a, b));
  if (order !== undefined) return order;
  if (isZeroOfSource(a, b) || isZeroOfSource(b, a)) return 0;
  // Zeros found numerically are likely to be equal, and slow to narrow.
  return a.source || b.source ? giveUp() : separate(a, b).order;
};

const shareKnowledge = (a, b) => {
  const sources = [...new Set([a, b].flatMap((it) => it.sources ?? []))];
  const root = a.root ?? b.root;
  const { compute } = Real.exactOf(a) ? a : b;
  // Each keeps its own root, whose multiplicity belongs to its own polynomial.
  for (const point of [a, b])
    Object.assign(point, { sources, root: point.root ?? root, compute });
};

/** −1, 0 or 1. Points found to be equal learn what is known of the other. */
export const compare = (a, b) => {
  if (a === b) return 0;
  if (a.high < b.low) return -1;
  if (a.low > b.high) return 1;
  if (a.infinity || b.infinity) return a.infinity ?? -b.infinity;
  spend(5);
  const order = compareOverlapping(a, b);
  if (order === 0) shareKnowledge(a, b);
  return order;
};

/** Ascending and without repeats. */
export const inOrder = (points) =>
  [...points]
    .sort(compare)
    .filter((point, i, all) => i === 0 || compare(all[i - 1], point));

/** Each cut of an unbounded span goes several times as far out as the last. */
const farInside = ({ from, to }, share) => {
  if (from.infinity && to.infinity) return share - 0.5;
  const start = from.infinity ? to.low : from.high;
  const reach = STRIDE * share * (1 + Math.abs(start));
  const float = from.infinity ? start - reach : start + reach;
  return Number.isFinite(float) ? float : giveUp();
};

/** A point strictly inside a span, about `share` of the way along. */
export const inside = ({ from, to }, share = 0.5) => {
  spend(5);
  if (from.infinity || to.infinity)
    return fromFloat(farInside({ from, to }, share));
  const point = fromFloat(from.high + share * (to.low - from.high));
  if (point.low > from.high && point.high < to.low) return point;
  const way = Real.fromRational(Rational.fromDecimal(share));
  const exact = Real.add(from, Real.multiply(Real.subtract(to, from), way));
  return Real.fromValue(Real.exactOf(exact) ?? giveUp());
};
