// A feature is one fact of the engine about one x. A point holds all those at its x.
import { evaluate, Expr } from "../engine/index.js";
import { inStyleOf, numberOf } from "./numberForms.js";

const BREAKS = ["asymptote", "hole", "jump", "endpoint"];
const STRETCHES = ["zeroStretch", "coincidence"];
const OF_DERIVATIVES = ["inflection", "verticalTangent"];
const CUES_BY_RANK = ["intersection", "maximum", "minimum", "zero"];
// Two searches give one point floats that differ by less than this.
const FLOAT_ERROR = 1e-9;

export const findType = ({ features }, ...types) =>
  features.find(({ type }) => types.includes(type));

/** The feature at which the curve is interrupted, if `point` has one. */
export const breakOf = (point) => findType(point, ...BREAKS);

export const cueOf = (point) =>
  CUES_BY_RANK.find((type) => findType(point, type));

export const isAllowed = ({ type }, { allowDerivatives = true }) =>
  allowDerivatives || !OF_DERIVATIVES.includes(type);

export const isNear = (a, b) =>
  Math.abs(a.value - b.value) <= FLOAT_ERROR * Math.abs(a.value);

/** A curve and the derivatives drawn from its menu share a `line`; where they meet is no feature. */
export const areComparable = (curve, other) =>
  (curve.line ?? curve.key) !== (other.line ?? other.key);

/** The engine's outcome for the curve at the exact `x`, with the number `y` if it has one. */
export const heightAt = ({ expr }, x, angle) => {
  const [name = "x"] = Expr.variablesOf(expr);
  const outcome = evaluate(expr, { angle, scope: { [name]: x.exact } });
  return {
    ...outcome,
    y: inStyleOf(x, outcome.exact && numberOf(outcome.exact)),
  };
};

/** Points `{ x, y, features }`, one for each x; `stretch` marks one that has a length. */
export const mergeByX = (features) => {
  const points = [];
  let open;
  for (const feature of features) {
    const { x, y, type } = feature;
    if (STRETCHES.includes(type)) {
      points.push({ x, features: [feature], stretch: feature });
      continue;
    }
    if (open?.x.value !== x.value) points.push((open = { x, features: [] }));
    open.features.push(feature);
    if (!open.y?.exact && y) open.y = y;
    if (!open.x.exact) open.x = x;
  }
  return points;
};

export const isInView = (x, { xMin, xMax }) =>
  x.value >= xMin && x.value <= xMax;

/** The features where `curve` meets an upright line. */
export const uprightCrossingsOf = ({ curve, marked, angle }) =>
  (marked?.uprights ?? [])
    .map((other) => ({
      type: "intersection",
      other,
      x: other.x,
      y: heightAt(curve, other.x, angle).y,
    }))
    .filter(({ y }) => y);

// Marking only one period's, or only those that were found, would mislead.
export const inflectionsOf = ({ features = [], period, unproven } = {}) =>
  period || unproven?.includes("concavity")
    ? []
    : features.filter(({ type, y }) => type === "inflection" && y);

/** `features` and `more` from left to right. Those that are `alike` get one x. */
export const interleaved = (features, more, alike) =>
  [
    ...features,
    ...more.map((added) => ({
      ...added,
      x: features.find(({ x }) => alike(x, added.x))?.x ?? added.x,
    })),
  ].sort((a, b) => a.x.value - b.x.value);

export const withoutInflections = (points) =>
  points
    .map((point) => ({
      ...point,
      features: point.features.filter(({ type }) => type !== "inflection"),
    }))
    .filter(({ features }) => features.length > 0);

/** A sweep's speech stays short: it names inflection points only for want of others. */
export const mainPointsOf = (points) => {
  const main = withoutInflections(points);
  return main.length > 0 ? main : points;
};
