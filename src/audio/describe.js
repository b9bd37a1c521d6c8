import { extent, group } from "d3-array";
import { sayFindings } from "./investigation.js";
import { sayMarked } from "./marked.js";
import { edgeNumber, resolutionOf } from "./numberForms.js";
import { samplesOf } from "./planSweep.js";
import { areComparable, findType } from "./points.js";
import { directionOf, firstFew, saySet, sentences } from "./sentences.js";
import { isUndefinedThroughout, notesOf, sayLeftOut } from "./summary.js";
import { seenFromPieces } from "./survey.js";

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

/** The string `key`, with the window's edges as its `edges`. */
export const sayWindow = (key, window, voice) => {
  const edges = ["x", "y"].map((axis) =>
    span("axisSpan", axis, edgesOf(window, axis), voice, {
      letter: voice.axes[axis],
    }),
  );
  return voice.t(key, { edges: edges.join(", ") });
};

/** The ends of a stretch, which may be the edges of the window. */
const endsOf = ({ from, to }, window) => {
  const edges = edgesOf(window, "x");
  return [
    from.value > window.xMin ? from : edges[0],
    to.value < window.xMax ? to : edges[1],
  ];
};

/** The curve, its formula, the window and what else is marked in it. */
export const labelOf = (situation, voice) => {
  const { curve, window } = situation;
  const marked = sayMarked(situation, voice);
  return sentences([
    curve && voice.t("graphOf", { name: voice.name(curve) }),
    !curve && marked.length === 0 && voice.t("emptyGraph"),
    curve?.formula && voice.tree(curve.formula),
    sayWindow("window", window, voice),
    ...marked,
  ]);
};

const sayEach = (stretches, say, voice) =>
  firstFew(stretches.map(say), voice.t("andSoOn"));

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
  const intervals = sayEach(
    domain,
    (part) => sayInterval(part, window, voice),
    voice,
  );
  return voice.t("domain", {
    intervals: intervals.join(`, ${voice.t("sets.or")} `),
  });
};

const sayTrend = (stretch, window, voice) =>
  span("over", "x", endsOf(stretch, window), voice, {
    what: directionOf(stretch, voice),
  });

/** The window's edges are no ends that are worth naming. */
const withoutEdges = ({ from, to }, { xMin, xMax }) => ({
  from: from.value > xMin ? from : undefined,
  to: to.value < xMax ? to : undefined,
});

const sayComparisons = ({ analysis, curves, curve, window }, voice) =>
  (analysis.comparisons ?? []).flatMap(({ functions, stretches }) => {
    const pair = functions.map((i) => curves[i]);
    if (!pair.includes(curve) || !areComparable(...pair)) return [];
    const name = voice.name(pair.find((each) => each !== curve));
    const isAbove = ({ higher }) => curves[higher] === curve;
    return [...group(stretches, isAbove)].map(([isHigher, parts]) =>
      voice.t(isHigher ? "above" : "below", {
        name,
        set: saySet(
          "x",
          parts.map((it) => withoutEdges(it, window)),
          voice,
          "and",
        ),
      }),
    );
  });

const needsFitting = ({ curve, survey: { points }, window }) => {
  if (points.some((point) => findType(point, "asymptote"))) return false;
  const { xMin: from, xMax: to, yMin, yMax } = window;
  const [low, high] = extent(
    samplesOf({ curve, points, window, from, to }),
    ({ y }) => y,
  );
  const visible = Math.min(high, yMax) - Math.max(low, yMin);
  return (high > low || visible < 0) && visible < (yMax - yMin) * SMALL_SHARE;
};

const hasOneTrend = (outlook) =>
  outlook?.trends?.some(({ from, to }) => !from && !to);

const sayInView = (situation, voice) => {
  const { survey, window, outlook } = situation;
  if (isUndefinedThroughout(survey)) return [voice.t("undefinedThroughout")];
  return [
    !outlook?.domain && sayDomain(situation, voice),
    survey.yIntercept &&
      !outlook?.yIntercept &&
      voice.t("yIntercept", {
        place: voice.coordinate("y", survey.yIntercept),
      }),
    ...sayEach(
      hasOneTrend(outlook) ? [] : survey.trends,
      (trend) => sayTrend(trend, window, voice.brief()),
      voice,
    ),
    !survey.isComplete && voice.t("mayBeMore"),
  ];
};

/** On the whole line, and else as far as it is proven in view. */
const sayCurve = (situation, voice) => {
  const { outlook } = situation;
  if (!outlook) return sayInView(situation, voice);
  if (outlook.isComplete) return [sayFindings(situation, voice)];
  const trends = hasOneTrend(outlook) ? outlook.trends : [];
  return [
    sayFindings({ ...situation, outlook: { ...outlook, trends } }, voice),
    ...sayInView(situation, voice),
  ];
};

const sayPiece = (part, voice) => [
  voice.t("piece", { formula: voice.tree(part.curve.formula) }),
  ...sayCurve(part, voice.about(part.curve)),
];

/** The graph in words. */
export const describe = (situation, voice) => {
  const { curve, outlook } = situation;
  const label = labelOf(situation, voice);
  if (curve.isDiscrete) return sentences([label, ...notesOf(situation, voice)]);
  const parts = seenFromPieces(situation);
  return sentences([
    label,
    ...(parts.length > 1
      ? [
          voice.t("inPieces", { count: parts.length }),
          ...parts.flatMap((part) => sayPiece(part, voice)),
        ]
      : sayCurve(situation, voice)),
    ...sayComparisons(situation, voice),
    ...sayLeftOut(situation, voice),
    // Only a graph that has a whole line has a window to fit.
    outlook && needsFitting(situation) && voice.t("tryFit"),
  ]);
};
