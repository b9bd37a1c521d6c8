const BREAKS = ["asymptote", "hole", "jump", "endpoint"];
const STRETCHES = ["zeroStretch", "coincidence"];
const CUES_BY_RANK = ["intersection", "maximum", "minimum", "zero"];

export const findType = ({ features }, ...types) =>
  features.find(({ type }) => types.includes(type));

/** The feature at which the curve is interrupted, if `point` has one. */
export const breakOf = (point) => findType(point, ...BREAKS);

export const cueOf = (point) =>
  CUES_BY_RANK.find((type) => findType(point, type));

/** A function and its own derivative have different units, so their meeting means nothing. */
export const areComparable = (curve, other) => curve.name !== other.name;

const featuresOf = (analysis, curves, index) =>
  (analysis.features ?? [])
    .filter(({ functions }) => functions.includes(index))
    .map((feature) => ({
      ...feature,
      other: curves[feature.functions.find((i) => i !== index)],
    }))
    .filter(({ other }) => !other || areComparable(curves[index], other));

const mergeByX = (features) => {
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

/**
 * What the search proved of one curve. Its `points` are `{ x, y, features }`,
 * one for each x from left to right; `stretch` marks one that has a length.
 */
export const surveyOf = (analysis, curves, index) => {
  const shape = analysis.curves?.[index] ?? { trends: [] };
  const hasRivals = curves.some((other) => areComparable(curves[index], other));
  return {
    points: mergeByX(featuresOf(analysis, curves, index)),
    isComplete: Boolean(
      analysis.isComplete || (shape.isComplete && !hasRivals),
    ),
    isTooDetailed: Boolean(analysis.isTooDetailed && !shape.isComplete),
    domain: shape.domain,
    trends: shape.trends,
    yIntercept: shape.yIntercept,
  };
};
