import { areComparable } from "../../audio/points.js";

const BREAKS = ["asymptote", "jump"];
const DOTTED = [
  "zero",
  "maximum",
  "minimum",
  "intersection",
  "corner",
  "cusp",
  "inflection",
];
const FILLED = ["jump", "endpoint", "isolatedPoint"];

const featuresOf = (features, index) =>
  features.filter(({ functions }) => functions.includes(index));

/** Where the line of curve `index` must stop, and what it must not miss. */
export const tracingHints = (features, index) => {
  const own = featuresOf(features, index);
  const places = (isWanted) => own.filter(isWanted).map(({ x }) => x.value);
  return {
    breaks: places(({ type }) => BREAKS.includes(type)),
    through: places(({ type, y }) => y && type !== "hole"),
  };
};

/** Open circles where curve `index` has no value, dots where a piece ends. */
export const endMarks = (features, index) =>
  featuresOf(features, index).flatMap(
    ({ type, x, y, isDefined = true, openCircles = [] }) => [
      ...openCircles.map(({ value }) => ({
        x: x.value,
        y: value,
        isOpen: true,
      })),
      ...(FILLED.includes(type) && isDefined && y
        ? [{ x: x.value, y: y.value }]
        : []),
    ],
  );

/** The features of curve `index` that are listed and have a place to be marked. */
export const placedFeatures = (features, curves, index) =>
  featuresOf(features, index).filter(
    ({ y, functions: [one, other] }) =>
      y && (other === undefined || areComparable(curves[one], curves[other])),
  );

/** Those of `features` that get a plain dot; `endMarks` has the others. */
export const dotsFor = (features) =>
  features
    .filter(({ type }) => DOTTED.includes(type))
    .map(({ x, y }) => ({ x: x.value, y: y.value }));
