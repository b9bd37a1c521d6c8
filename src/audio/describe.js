import { extent, nice, quantile } from "d3-array";
import { samplesOf } from "./planSweep.js";
import { areComparable, findType } from "./points.js";
import { directionOf, sentences } from "./sentences.js";
import { isUndefinedThroughout, sayLeftOut } from "./summary.js";
import { edgeNumber, resolutionOf } from "./voice.js";

const MOST_STRETCHES = 8;
const SMALL_SHARE = 1 / 6;

const span = (key, axis, [from, to], voice, values) =>
  voice.t(key, {
    from: voice.number(axis, from),
    to: voice.number(axis, to),
    ...values,
  });

const edgesOf = (window, axis) =>
  [window[`${axis}Min`], window[`${axis}Max`]].map((edge) =>
    edgeNumber(edge, resolutionOf(window)[axis]),
  );

const sayWidths = (window, voice) =>
  span("windowX", "x", edgesOf(window, "x"), voice);

export const sayHeights = (window, voice) =>
  span("windowY", "y", edgesOf(window, "y"), voice);

/** The ends of a stretch, which may be the edges of the window. */
const endsOf = ({ from, to }, window) => {
  const edges = edgesOf(window, "x");
  return [
    from.value > window.xMin ? from : edges[0],
    to.value < window.xMax ? to : edges[1],
  ];
};

/** The curve, its formula and the window. */
export const labelOf = ({ curve, window }, voice) =>
  sentences([
    curve
      ? voice.t("graphOf", { name: voice.name(curve) })
      : voice.t("emptyGraph"),
    curve?.formula && !curve.order && voice.formula(curve),
    `${sayWidths(window, voice)}, ${sayHeights(window, voice)}`,
  ]);

const firstFew = (stretches, say, voice) => {
  const said = stretches.slice(0, MOST_STRETCHES).map(say);
  return stretches.length > MOST_STRETCHES
    ? [...said, voice.t("andSoOn")]
    : said;
};

const sayInterval = (interval, window, voice) => {
  const { from, to, includesFrom, includesTo } = interval;
  if (from.value === to.value) return voice.coordinate("x", from);
  const keys = [
    ["open", "openLeft"],
    ["openRight", "closed"],
  ];
  const key = keys[Number(includesFrom)][Number(includesTo)];
  return span(`intervals.${key}`, "x", endsOf(interval, window), voice);
};

const sayDomain = ({ survey: { domain }, window }, voice) => {
  if (!domain) return undefined;
  const [{ from, to, includesFrom, includesTo }] = domain;
  const isWhole =
    includesFrom &&
    includesTo &&
    from.value <= window.xMin &&
    to.value >= window.xMax;
  if (isWhole) return voice.t("definedThroughout");
  const intervals = firstFew(
    domain,
    (part) => sayInterval(part, window, voice),
    voice,
  );
  return voice.t("domain", {
    intervals: intervals.join(`, ${voice.t("or")} `),
  });
};

const sayTrend = (stretch, window, voice) =>
  span("over", "x", endsOf(stretch, window), voice, {
    what: directionOf(stretch, voice),
  });

const sayComparisons = ({ analysis, curves, curve, window }, voice) =>
  (analysis.comparisons ?? []).flatMap(({ functions, stretches }) => {
    const pair = functions.map((i) => curves[i]);
    if (!pair.includes(curve) || !areComparable(...pair)) return [];
    const name = voice.name(pair.find((each) => each !== curve));
    const say = ({ higher, ...stretch }) =>
      span("over", "x", endsOf(stretch, window), voice, {
        what: voice.t(curves[higher] === curve ? "above" : "below", { name }),
      });
    return firstFew(stretches, say, voice);
  });

const hasAsymptote = ({ points }) =>
  points.some((point) => findType(point, "asymptote"));

/** The lowest and highest y in view, without the tails near an asymptote. */
const heightsOf = ({ curve, survey, window }) => {
  const { points } = survey;
  const edges = { from: window.xMin, to: window.xMax };
  const ys = samplesOf({ curve, points, window, ...edges })
    .map(({ y }) => y)
    .filter(Number.isFinite);
  if (ys.length === 0) return undefined;
  if (!hasAsymptote(survey)) return extent(ys);
  const turns = points.map(({ y }) => y?.value).filter(Number.isFinite);
  return extent([quantile(ys, 0.1), quantile(ys, 0.9), ...turns]);
};

/** The window whose height the curve fills, or nothing if it has no values. */
export const fittedWindow = (situation) => {
  const heights = heightsOf(situation);
  if (!heights) return undefined;
  const [low, high] = heights;
  const isFlat = high - low <= 1e-9 * Math.abs(high);
  const margin = isFlat ? Math.abs(high) / 2 || 1 : (high - low) / 20;
  const [yMin, yMax] = nice(low - margin, high + margin, 10);
  return Number.isFinite(yMax - yMin)
    ? { ...situation.window, yMin, yMax }
    : undefined;
};

const needsFitting = (situation) => {
  if (hasAsymptote(situation.survey)) return false;
  const { yMin, yMax } = situation.window;
  const [low, high] = heightsOf(situation) ?? [];
  const visible = Math.min(high, yMax) - Math.max(low, yMin);
  return (high > low || visible < 0) && visible < (yMax - yMin) * SMALL_SHARE;
};

/** The curve in words, as far as it is proven in this window. */
export const describe = (situation, voice) => {
  const { survey, window } = situation;
  const label = labelOf(situation, voice);
  if (isUndefinedThroughout(survey))
    return sentences([label, voice.t("undefinedThroughout")]);
  return sentences([
    label,
    sayDomain(situation, voice),
    survey.yIntercept &&
      voice.t("yIntercept", {
        place: voice.coordinate("y", survey.yIntercept),
      }),
    ...firstFew(
      survey.trends,
      (trend) => sayTrend(trend, window, voice),
      voice,
    ),
    ...sayComparisons(situation, voice),
    !survey.isComplete && voice.t("mayBeMore"),
    ...sayLeftOut(situation, voice),
    needsFitting(situation) && voice.t("tryFit"),
  ]);
};
