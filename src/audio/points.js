import { evaluate, Expr, isSameNumber } from "../engine/index.js";
import { inStyleOf, numberOf } from "./numberForms.js";
import { piecesOf } from "./pieces.js";

const BREAKS = ["asymptote", "hole", "jump", "endpoint"];
const STRETCHES = ["zeroStretch", "coincidence"];
const CUES_BY_RANK = ["intersection", "maximum", "minimum", "zero"];
// Two searches give one point floats that differ by less than this.
const FLOAT_ERROR = 1e-9;

export const findType = ({ features }, ...types) =>
  features.find(({ type }) => types.includes(type));

/** The feature at which the curve is interrupted, if `point` has one. */
export const breakOf = (point) => findType(point, ...BREAKS);

export const cueOf = (point) =>
  CUES_BY_RANK.find((type) => findType(point, type));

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

const featuresOf = (analysis, curves, index) =>
  (analysis.features ?? [])
    .filter(({ functions }) => functions.includes(index))
    .map((feature) => ({
      ...feature,
      other: curves[feature.functions.find((i) => i !== index)],
    }))
    .filter(({ other }) => !other || areComparable(curves[index], other));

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

/** `features` with the places where `curve` meets an upright line in view. */
const withUprights = (features, { curve, marked, window, angle }) => {
  const crossings = (marked?.uprights ?? [])
    .filter(({ x }) => x.value >= window.xMin && x.value <= window.xMax)
    .map((other) => ({
      type: "intersection",
      other,
      x: features.find(({ x }) => isSameNumber(x, other.x))?.x ?? other.x,
      y: heightAt(curve, other.x, angle).y,
    }))
    .filter(({ y }) => y);
  return [...features, ...crossings].sort((a, b) => a.x.value - b.x.value);
};

/** `features`, with the `neighbour` of each endpoint where another piece takes over. */
const withNeighbours = (features, graph) => {
  const { analysis, curves, curve } = graph;
  const others = piecesOf(graph).filter((piece) => piece !== curve);
  const endsAt = (piece, place) =>
    featuresOf(analysis, curves, curves.indexOf(piece)).some(
      ({ type, x }) => type === "endpoint" && isSameNumber(x, place),
    );
  return features.map((feature) =>
    feature.type === "endpoint"
      ? { ...feature, neighbour: others.find((it) => endsAt(it, feature.x)) }
      : feature,
  );
};

/** What `analysis` proved of `curve` in the window, with its `points` from left to right. */
export const surveyOf = (graph) => {
  const { analysis, curves, curve, allowDerivatives = true } = graph;
  const index = curves.indexOf(curve);
  const shape = analysis.curves?.[index] ?? { trends: [] };
  const hasRivals = curves.some((other) => areComparable(curve, other));
  const features = featuresOf(analysis, curves, index).filter(
    ({ type }) => allowDerivatives || type !== "verticalTangent",
  );
  return {
    points: mergeByX(withUprights(withNeighbours(features, graph), graph)),
    isComplete: Boolean(
      analysis.isComplete || (shape.isComplete && !hasRivals),
    ),
    isTooDetailed: Boolean(analysis.isTooDetailed && !shape.isComplete),
    domain: shape.domain,
    trends: shape.trends,
    yIntercept: shape.yIntercept,
  };
};

/** `situation` with another curve in the place of the selected one. */
export const seenFrom = (curve, situation) =>
  curve === situation.curve
    ? situation
    : {
        ...situation,
        curve,
        survey: surveyOf({ ...situation, curve }),
        outlook: undefined,
      };
