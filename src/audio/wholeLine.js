// What lies beyond the window. An `outlook` is the engine's investigation of the
// whole line, with `crossings`: the intersections with the other curves.
import { evaluate, Expr, isSameNumber } from "../engine/index.js";
import { numberOf } from "./numberForms.js";
import { isNear, mergeByX } from "./points.js";
import { partsOf } from "./sentences.js";

const MOST_NAMED_A_SIDE = 3;

/** The curve's own points on the whole line, or in one period. */
export const pointsOf = ({ features = [] }, { allowDerivatives }) =>
  mergeByX(
    features.filter(
      ({ type }) =>
        allowDerivatives || !["inflection", "verticalTangent"].includes(type),
    ),
  );

// Of a wave only one period's are listed, and marking those alone would mislead.
export const inflectionsOf = ({ features = [], period } = {}) =>
  period ? [] : features.filter(({ type, y }) => type === "inflection" && y);

/** The points of the survey and the inflection points between them: all that have a dot. */
export const withInflections = ({ survey: { points }, outlook, window }) => {
  const others = inflectionsOf(outlook).filter(
    ({ x }) =>
      x.value >= window.xMin &&
      x.value <= window.xMax &&
      !points.some((point) => isNear(point.x, x)),
  );
  return [...points, ...mergeByX(others)].sort((a, b) => a.x.value - b.x.value);
};

const shifted = (point, period, turns) => {
  const { exact } =
    point.x.exact && period.exact
      ? evaluate(
          Expr.sum([
            point.x.exact,
            Expr.product([Expr.integer(turns), period.exact]),
          ]),
        )
      : {};
  const value = point.x.value + turns * period.value;
  return { ...point, x: exact ? numberOf(exact) : { value } };
};

/** The repeats of one period's `points` around both edges of the window. */
const repeatsOf = (points, period, { xMin, xMax }) => {
  const turns = [xMin, xMax].flatMap((edge) =>
    [-1, 0, 1].map((by) => Math.floor(edge / period.value) + by),
  );
  return [...new Set(turns)]
    .filter(Number.isSafeInteger)
    .flatMap((turn) => points.map((point) => shifted(point, period, turn)));
};

/** The points that the window's list lacks, `left` and `right` of it, nearest first. */
export const beyondOf = ({ outlook, survey, window }) => {
  if (!outlook) return { left: [], right: [] };
  const { period, crossings = [] } = outlook;
  const own = pointsOf(outlook, { allowDerivatives: false });
  const points = [
    ...(period
      ? repeatsOf(
          own.filter(({ stretch }) => !stretch),
          period,
          window,
        )
      : own),
    ...mergeByX(crossings),
  ]
    .filter(({ x }) => !survey.points.some((each) => isNear(each.x, x)))
    .sort((a, b) => a.x.value - b.x.value);
  // An extremum on the very edge is no feature of the window.
  const isPast = (x, edge, by) =>
    by * (x.value - edge) >= 0 || isNear({ value: edge }, x);
  return {
    left: points
      .filter(({ x, stretch }) => isPast(stretch?.to ?? x, window.xMin, -1))
      .reverse(),
    right: points.filter(({ x }) => isPast(x, window.xMax, 1)),
  };
};

const saySide = (side, points, { curve, outlook }, voice) => {
  const count =
    points.length > MOST_NAMED_A_SIDE || outlook.period ? 1 : points.length;
  const say = (point) => {
    const { title, x } = partsOf(point, curve, voice);
    return x
      ? voice.t(`${side}.beyond`, { title, place: voice.coordinate("x", x) })
      : title;
  };
  const hasMore = points.length > count && !outlook.period;
  return [
    ...points.slice(0, count).map(say),
    hasMore && voice.t(`${side}.more`),
  ];
};

/** "Maximum to the right, at x equals 60". */
export const sayBeyond = (situation, voice) => {
  const { outlook, survey } = situation;
  if (!outlook) return [];
  const { period, isComplete } = outlook;
  const repeats =
    period && voice.t("repeats", { period: voice.number("x", period) });
  if (period && survey.points.length > 0) return [repeats];
  return [
    ...Object.entries(beyondOf(situation)).flatMap(([side, points]) =>
      saySide(side, points, situation, voice),
    ),
    repeats,
    survey.isComplete && !isComplete && voice.t("mayBeMoreOutside"),
  ];
};

const isSameLine = (a, b) =>
  ["slope", "intercept"].every((part) => isSameNumber(a[part], b[part]));

/** The lines that the curve's ends approach, each with its `side`: left, right or both. */
export const asymptotesOf = ({ ends = {} }) => {
  const lines = ["left", "right"]
    .map((side) => ({ ...ends[side], side }))
    .filter(({ slope, isOwnLine }) => slope && !isOwnLine);
  return lines.length === 2 && isSameLine(...lines)
    ? [{ ...lines[0], side: "both" }]
    : lines;
};

/** "Horizontal asymptote y equals 2, on both sides". */
export const sayAsymptotes = ({ outlook = {} }, voice) =>
  asymptotesOf(outlook).map((line) =>
    voice.t(`asymptotes.${line.slope.value ? "oblique" : "horizontal"}`, {
      line: voice.line(line),
      side: voice.t(`asymptotes.${line.side}`),
    }),
  );
