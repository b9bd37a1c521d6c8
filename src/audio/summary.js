import { rollup } from "d3-array";
import { sayAsymptotes } from "./asymptotes.js";
import { sayBeyond } from "./beyond.js";
import { sayDots } from "./dots.js";
import { mainPointsOf } from "./points.js";
import { directionOf, sentenceOf, sentences } from "./sentences.js";

const MOST_WITHOUT_COUNTS = 8;
const MOST_IN_FULL = 20;
const FIRST_FEW = 5;
const MOST_PLAYABLE = 200;

const COUNTED = [
  "zero",
  "maximum",
  "minimum",
  "intersection",
  "asymptote",
  "hole",
  "jump",
  "corner",
  "cusp",
  "endpoint",
  "verticalTangent",
  "isolatedPoint",
  "zeroStretch",
  "coincidence",
];

/** How many features of each type there are. */
export const countsOf = (points) =>
  rollup(
    points.flatMap(({ features }) => features),
    (features) => features.length,
    ({ type }) => type,
  );

const counted = (type, count, voice) => voice.t(`counts.${type}`, { count });

const sayCounts = (points, voice) => {
  const counts = countsOf(points);
  return COUNTED.filter((type) => counts.has(type))
    .map((type) => counted(type, counts.get(type), voice))
    .join(", ");
};

/** "Now 1 zero, was 2", for each type whose count differs from `earlier`. */
const sayChanges = (points, earlier, voice) => {
  const counts = countsOf(points);
  return COUNTED.filter((type) => counts.get(type) !== earlier.get(type)).map(
    (type) =>
      voice.t("change", {
        now: counted(type, counts.get(type) ?? 0, voice),
        was: earlier.get(type) ?? 0,
      }),
  );
};

export const isUndefinedThroughout = ({ domain }) => domain?.length === 0;

/** The ends of a monotonic curve say where it lies. A flat valley has no feature either. */
const hintOf = ({ curve, survey, window }, voice) => {
  const { trends } = survey;
  if (trends.length !== 1) return [];
  const ends = [window.xMin, window.xMax].map((x) => curve.valueAt(x));
  const isAbove = ends.every((end) => end > window.yMax);
  const isBelow = ends.every((end) => end < window.yMin);
  return [
    directionOf(trends[0], voice),
    isAbove && voice.t("entirelyAbove"),
    isBelow && voice.t("entirelyBelow"),
  ];
};

const isTooDetailed = (survey) =>
  survey.isTooDetailed || survey.points.length > MOST_PLAYABLE;

/** The lines that have no tone, so that nobody waits for their intersections. */
export const sayLeftOut = ({ leftOut = [] }, voice) =>
  leftOut.map(({ name, reason }) => voice.t(`leftOut.${reason}`, { name }));

const sayLimits = (situation, voice) => {
  const { survey } = situation;
  if (isUndefinedThroughout(survey)) return voice.t("undefinedThroughout");
  const isEmpty = survey.points.length === 0;
  if (isEmpty && survey.isComplete)
    return sentences([voice.t("noFeatures"), ...hintOf(situation, voice)]);
  return sentences([
    isTooDetailed(survey) && voice.t("tooDetailed"),
    isEmpty && !isTooDetailed(survey) && voice.t("noneFound"),
    !survey.isComplete && voice.t("mayBeMore"),
  ]);
};

/** What the list of features leaves unsaid: why it is empty or short, and what lies beyond it. */
export const notesOf = (situation, voice) =>
  [
    ...(situation.curve.isDiscrete
      ? sayDots(situation, voice)
      : [
          sayLimits(situation, voice),
          ...sayBeyond(situation, voice),
          ...sayAsymptotes(situation, voice),
        ]),
    ...sayLeftOut(situation, voice),
  ]
    .filter(Boolean)
    .map((note) => sentences([note]));

const sayPoints = ({ curve, survey }, voice) => {
  if (isTooDetailed(survey)) return [];
  const points = mainPointsOf(survey.points);
  const isLong = points.length > MOST_IN_FULL;
  const counts =
    points.length > MOST_WITHOUT_COUNTS && sayCounts(points, voice);
  return [
    counts && (survey.isComplete ? counts : voice.t("atLeast", { counts })),
    ...(isLong ? points.slice(0, FIRST_FEW) : points).map((point) =>
      sentenceOf(point, curve, voice),
    ),
    isLong && voice.t("useNext"),
  ];
};

/** All that follows a sweep. `earlier` holds the counts that were heard last. */
export const summaryOf = (situation, voice, earlier) => {
  const { curve, survey } = situation;
  const isComparable = earlier && survey.isComplete;
  return sentences([
    voice.name(curve),
    ...(isComparable ? sayChanges(survey.points, earlier, voice) : []),
    ...sayPoints(situation, voice),
    ...notesOf(situation, voice),
  ]);
};
