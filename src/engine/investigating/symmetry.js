import { difference, product, substitute, sum, TWO } from "../expr.js";
import { valueAt } from "../points/atPoint.js";
import * as Interval from "../points/interval.js";
import * as Real from "../points/real.js";
import { X } from "../trees/build.js";
import { isSameCurve } from "./period.js";

const STEPS_FOR_SYMMETRY = 100_000;
const OFFSETS = [Real.of(7, 19), Real.of(31, 13), Real.of(1000, 7)];
// The zeros of a curve that turns about a point off the axis do not mirror.
const NOT_MIRRORED = ["zero", "zeroStretch"];

const halfway = (a, b) => Real.multiply(Real.add(a, b), Real.of(1, 2));
const mayBeEqual = (a, b) => a.low <= b.high && b.low <= a.high;

/** A few mirrored pairs of heights rule most centres out before any proof is tried. */
const symmetryAbout = (expr, x) => {
  const pairs = OFFSETS.map((offset) =>
    [Real.add, Real.subtract].map((move) => valueAt(expr, move(x, offset))),
  ).filter(([right, left]) => right || left);
  if (pairs.length === 0 || pairs.flat().includes(null)) return null;
  const mirrored = substitute(expr, {
    x: difference(product([TWO, Real.toExpr(x)]), X),
  });
  if (pairs.every((pair) => mayBeEqual(...pair)))
    return isSameCurve(expr, mirrored) ? { type: "line", x } : null;

  const middles = pairs.map((pair) => halfway(...pair));
  const y = valueAt(expr, x) ?? middles[0];
  const isTurned =
    middles.every((middle) => mayBeEqual(middle, y)) &&
    isSameCurve(
      expr,
      sum([difference(Real.toExpr(y), mirrored), Real.toExpr(y)]),
    );
  return isTurned ? { type: "point", x, y } : null;
};

/** Where the features say that a centre could be. */
const centresOf = ({ findings, period }) => {
  const points = findings
    .filter(({ type }) => !NOT_MIRRORED.includes(type))
    .map(({ point }) => point)
    .sort((a, b) => Interval.middle(a) - Interval.middle(b));
  if (points.length === 0) return [];
  if (period) return [points[0]];
  const isOdd = points.length % 2 === 1;
  return [
    ...(isOdd ? [points[(points.length - 1) / 2]] : []),
    halfway(points[0], points[points.length - 1]),
  ];
};

/** A proven `{ type, x, y }` of an explored curve, the y-axis and the origin first. */
export function* examineSymmetry(curve) {
  const { expr, search } = curve;
  search.allow(STEPS_FOR_SYMMETRY);
  const centres = (yield* search.step(() => centresOf(curve))) ?? [];
  for (const centre of [Real.of(0), ...centres]) {
    const found = yield* search.step(() => {
      const it = symmetryAbout(expr, centre);
      // A straight line turns about each of its points, which tells nothing.
      const isTrivial = it?.y && !centres.length && Real.signOf(it.y) !== 0;
      return isTrivial ? null : it;
    });
    if (found) return found;
  }
  return undefined;
}
