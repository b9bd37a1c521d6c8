// What lies beyond the window. An `outlook` is the engine's investigation of a
// curve on the whole line. Each of the `crossings` tells where the curve with
// `key` meets an `other`: its `places`, their `period`, and whether that `isComplete`.
import { evaluate, Expr, isSameNumber } from "../engine/index.js";
import { numberOf } from "./numberForms.js";
import {
  findType,
  heightAt,
  inflectionsOf,
  interleaved,
  isAllowed,
  isNear,
  mainPointsOf,
  mergeByX,
  uprightCrossingsOf,
  withoutInflections,
} from "./points.js";
import { partsOf } from "./sentences.js";

const MOST_NAMED_A_SIDE = 3;

const crossingsOf = ({ crossings = [], curve }) =>
  crossings.filter(({ key }) => key === curve.key);

/** Whether features outside the window may have been missed. */
export const mayHaveMoreBeyond = (situation) =>
  Boolean(situation.outlook) &&
  [situation.outlook, ...crossingsOf(situation)].some((it) => !it.isComplete);

const shifted = (x, period, turns) => {
  const { exact } =
    x.exact && period.exact
      ? evaluate(
          Expr.sum([
            x.exact,
            Expr.product([Expr.integer(turns), period.exact]),
          ]),
        )
      : {};
  return exact ? numberOf(exact) : { value: x.value + turns * period.value };
};

/** `features`, or with a `period` their repeats around both edges of the window. */
const repeated = (features, period, { xMin, xMax }) => {
  if (!period) return features;
  const turns = [xMin, xMax].flatMap((edge) =>
    [-1, 0, 1].map((by) => Math.floor(edge / period.value) + by),
  );
  return [...new Set(turns)]
    .filter(Number.isSafeInteger)
    .flatMap((turn) =>
      features
        .filter(({ type }) => type !== "zeroStretch")
        .map((it) => ({ ...it, period, x: shifted(it.x, period, turn) })),
    );
};

/** The points that the window's list lacks, from left to right. */
const unlistedOf = (situation) => {
  const { outlook, survey, window } = situation;
  const { features = [], period } = outlook;
  const own = features.filter((feature) =>
    feature.type === "inflection"
      ? inflectionsOf(outlook).includes(feature)
      : isAllowed(feature, situation),
  );
  const shared = crossingsOf(situation).flatMap(({ other, places, period }) =>
    repeated(
      places.map((x) => ({ type: "intersection", x, other })),
      period,
      window,
    ),
  );
  return mergeByX(
    interleaved(
      repeated(own, period, window),
      [...shared, ...uprightCrossingsOf(situation)],
      isSameNumber,
    ),
  ).filter(({ x }) => !survey.points.some((each) => isNear(each.x, x)));
};

/** Those of `points` that lie `left` and `right` of the window, nearest first. */
const bySide = (points, { xMin, xMax }) => {
  // An extremum on the very edge is no feature of the window.
  const isPast = (x, edge, by) =>
    by * (x.value - edge) >= 0 || isNear({ value: edge }, x);
  return {
    left: points
      .filter(({ x, stretch }) => isPast(stretch?.to ?? x, xMin, -1))
      .reverse(),
    right: points.filter(({ x }) => isPast(x, xMax, 1)),
  };
};

/** The first point on that `side` of the window, with its height where that is known. */
export const nextBeyond = (situation, side) => {
  const { outlook, window, curve, angle } = situation;
  const [point] = outlook ? bySide(unlistedOf(situation), window)[side] : [];
  return point?.x.exact && !point.y && findType(point, "intersection")
    ? { ...point, y: heightAt(curve, point.x, angle).y }
    : point;
};

const repeatsWith = ({ features }, period) =>
  Boolean(period) &&
  features.every((it) => it.period && isNear(it.period, period));

const saySide = (side, points, { curve, outlook }, voice) => {
  const goesOn = points.some(({ features }) =>
    features.some((it) => it.period),
  );
  const hasMore = goesOn || points.length > MOST_NAMED_A_SIDE;
  const say = (point) => {
    const { title, x } = partsOf(point, curve, voice);
    return x
      ? voice.t(`${side}.beyond`, { title, place: voice.coordinate("x", x) })
      : title;
  };
  const isToldByPeriod = points.every((it) => repeatsWith(it, outlook.period));
  return [
    ...(hasMore ? points.slice(0, 1) : points).map(say),
    hasMore && !isToldByPeriod && voice.t(`${side}.more`),
  ];
};

/** "Maximum to the right, at x equals 60". */
export const sayBeyond = (situation, voice) => {
  const { outlook, survey, window } = situation;
  if (!outlook) return [];
  const { period } = outlook;
  const showsPeriod = window.xMax - window.xMin >= period?.value;
  const news = unlistedOf(situation).filter(
    (point) => !(showsPeriod && repeatsWith(point, period)),
  );
  const named =
    survey.points.length > 0 ? withoutInflections(news) : mainPointsOf(news);
  return [
    ...Object.entries(bySide(named, window)).flatMap(([side, points]) =>
      saySide(side, points, situation, voice),
    ),
    period && voice.t("repeats", { period: voice.number("x", period) }),
    survey.isComplete &&
      mayHaveMoreBeyond(situation) &&
      voice.t("mayBeMoreOutside"),
  ];
};
