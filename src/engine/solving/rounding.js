// Solutions without a closed form, as floats that round as the solutions do.
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import { coordinateOf } from "../points/coordinates.js";
import * as Interval from "../points/interval.js";
import { asValue, narrow } from "../points/narrow.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { isConstant } from "../trees/shapes.js";

const SAFE_DIGITS = 12;
const CLOSE_BITS = 40;
const NARROWED_BITS = 52;
const NUDGE = 2 ** -50;
// The most that is listed of solutions that may go on for ever.
const FEW_SOLUTIONS = 20;

const DIGIT_COUNTS = Array.from({ length: SAFE_DIGITS }, (_, i) => i + 1);

const isSettled = ({ low, high }) =>
  DIGIT_COUNTS.every(
    (count) => low.toPrecision(count) === high.toPrecision(count),
  );

const roundedCoordinate = (point, options) => {
  if (Real.exactOf(point)) return coordinateOf(point, options);
  const floats = Interval.around(point.low, point.high);
  if (Interval.isNarrow(floats, 2 ** -CLOSE_BITS) && isSettled(floats))
    return { value: Interval.middle(floats) };
  const closer = Interval.around(
    ...narrow(point, NARROWED_BITS).map(Rational.toNumber),
  );
  if (!Interval.isNarrow(closer, 2 ** -CLOSE_BITS)) giveUp();
  const value = Interval.middle(closer);
  if (isSettled(closer)) return { value };
  // Halfway between two roundings is a decimal of one more digit.
  const tie = Number(value.toPrecision(SAFE_DIGITS + 1));
  const exactTie = Real.fromRational(Rational.fromDecimal(tie));
  const side =
    unlessStopped(() => Point.compare(point, exactTie)) ??
    Point.separate(point, exactTie).order;
  return side
    ? { value: tie + side * Math.abs(tie) * NUDGE }
    : coordinateOf(exactTie, options);
};

/** As `roundedCoordinate`, for the value of a prepared tree at a point. */
export const roundedHeight = (expr, point, options) => {
  if (!expr.args && !isConstant(expr)) return roundedCoordinate(point, options);
  const height = valueAt(expr, point) ?? giveUp();
  const closer = () =>
    Interval.around(
      Value.toNumber(Value.fromExpr(expr, { x: asValue(point) })),
    );
  return (
    unlessStopped(() => roundedCoordinate(height, options)) ??
    roundedCoordinate(Real.fromInterval(closer()), options)
  );
};

export const listedPoints = ({ points, isComplete }) => {
  if (isComplete) return points;
  const sizeOf = (point) => Math.abs(Interval.middle(point));
  const kept = [...points]
    .sort((a, b) => sizeOf(a) - sizeOf(b))
    .slice(0, FEW_SOLUTIONS);
  return points.filter((point) => kept.includes(point));
};

/** { rounded, isComplete } for points; { roundedSet } for a complete set of an inequality, or with stretches. */
export function* roundSet(set, isInequality, search, options) {
  const points = listedPoints(set);
  const ends = set.stretches
    .flatMap(({ from, to }) => [from, to])
    .filter(Boolean);
  const coordinates = new Map();
  for (const point of [...points, ...ends])
    coordinates.set(
      point,
      yield* search.step(() => roundedCoordinate(point, options)),
    );
  const isComplete = set.isComplete && [...coordinates.values()].every(Boolean);

  if (!isInequality && set.stretches.length === 0) {
    const rounded = [...coordinates.values()].filter(Boolean);
    return rounded.length > 0 ? { rounded, isComplete } : {};
  }
  if (!isComplete) return {};
  const lone = points.map((it) => ({
    from: it,
    to: it,
    hasFrom: true,
    hasTo: true,
  }));
  const startOf = ({ from }) => from?.value ?? -Infinity;
  const roundedSet = [...set.stretches, ...lone].map(
    ({ from, to, hasFrom, hasTo }) => ({
      from: coordinates.get(from),
      to: coordinates.get(to),
      includesFrom: hasFrom,
      includesTo: hasTo,
    }),
  );
  return { roundedSet: roundedSet.sort((a, b) => startOf(a) - startOf(b)) };
}
