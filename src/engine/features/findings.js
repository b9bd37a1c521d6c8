// Turns single findings and spans into plain data.
import { giveUp } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import { coordinateOf, heightOf } from "../points/coordinates.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { holdsDerivative } from "../trees/shapes.js";

const ORDER_AT_ONE_POINT = [
  ...["endpoint", "isolatedPoint", "asymptote", "hole", "jump"],
  ...["zero", "zeroStretch", "minimum", "maximum", "inflection"],
  ...["corner", "cusp", "verticalTangent", "intersection", "coincidence"],
];

const TRENDS = { 1: "rising", 0: "constant", [-1]: "falling" };

/** Makes each coordinate once, so that features at one point share it. */
export const coordinateMaker = (options) => {
  const made = new Map();
  return (real) => {
    if (!made.has(real)) made.set(real, coordinateOf(real, options));
    return made.get(real);
  };
};

/** Sorts by x, and gives findings at the same x the same point. */
export function* inOrder(findings, search) {
  const sorted = [...findings].sort((a, b) => a.point.low - b.point.low);
  for (let i = 1; i < sorted.length; i++) {
    // Only points that floats cannot tell apart need an exact comparison.
    for (
      let j = i;
      j > 0 && sorted[j].point.low <= sorted[j - 1].point.high;
      j--
    ) {
      const [earlier, later] = [sorted[j - 1], sorted[j]];
      const order = yield* search.step(() =>
        Point.compare(earlier.point, later.point),
      );
      if (order === 0) later.point = earlier.point;
      const rankOf = ({ type }) => ORDER_AT_ONE_POINT.indexOf(type);
      if (!(order > 0 || (order === 0 && rankOf(earlier) > rankOf(later))))
        break;
      [sorted[j - 1], sorted[j]] = [later, earlier];
    }
  }
  return sorted;
}

const describeBreak = (type, { value, left, right }, coordinate) => {
  if (type === "isolatedPoint") return { y: coordinate(value) };
  const isOpen = (limit) => limit && !limit.infinity && limit !== value;
  const height =
    value ?? (type === "hole" || type === "endpoint" ? (left ?? right) : null);
  return {
    ...(height && { y: coordinate(height) }),
    left: left && coordinate(left),
    right: right && coordinate(right),
    isDefined: value !== null,
    openCircles: [...new Set([left, right])]
      .filter(isOpen)
      .map((it) => coordinate(it)),
  };
};

export const featureOf = (finding, { from, to }, coordinate, options) => {
  const { type, functions, point, joint, height, formulas, isTouching } =
    finding;
  const feature = { type, functions, x: coordinate(point) };
  if (joint) return { ...feature, ...describeBreak(type, joint, coordinate) };
  if (finding.to) {
    const isWholeWindow =
      finding.includesEnds &&
      Point.compare(point, from) === 0 &&
      Point.compare(finding.to, to) === 0;
    return { ...feature, to: coordinate(finding.to), isWholeWindow };
  }
  feature.y = height ? coordinate(height) : heightOf(formulas, point, options);
  return isTouching === undefined ? feature : { ...feature, isTouching };
};

export const endsOf = ({ from, to }, coordinate) => ({
  from: coordinate(from),
  to: coordinate(to),
});

export const trendOf = (span, coordinate) => {
  const trend = { ...endsOf(span, coordinate), trend: TRENDS[span.sign] };
  if (span.sign !== 0) return trend;
  const height = valueAt(span.piece.formula, Point.inside(span.piece));
  return { ...trend, y: coordinate(height ?? giveUp()) };
};

/** The proven formula on each open stretch, for a tree that `compile` cannot draw whole. */
export const formulasOf = (expr, pieces) =>
  holdsDerivative(expr)
    ? pieces
        .filter(({ formula }) => formula !== undefined)
        .map(({ from, to, formula }) => ({
          from: from.high,
          to: to.low,
          formula,
        }))
    : undefined;

export const yInterceptOf = (expr, { from, to }, coordinate) => {
  const origin = Real.of(0);
  const isInView =
    Point.compare(from, origin) <= 0 && Point.compare(to, origin) >= 0;
  const height = isInView && valueAt(expr, origin);
  return height ? coordinate(height) : undefined;
};

/** Makes the floats of different points rise strictly, so that equal floats mean one point. */
export const keepApart = (features) =>
  features.forEach(({ x }, i) => {
    const before = features[i - 1]?.x;
    if (before && before !== x && x.value <= before.value)
      x.value =
        before.value +
        (Math.abs(before.value) * Number.EPSILON || Number.MIN_VALUE);
  });
