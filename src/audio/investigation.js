// The whole curve as an exam asks for it, one finding at a time.
import { group } from "d3-array";
import { findType } from "./points.js";
import {
  directionOf,
  firstFew,
  listed,
  saySet,
  sentenceOf,
  sentences,
} from "./sentences.js";
import { asymptotesOf, pointsOf, sayAsymptotes } from "./wholeLine.js";

const ON_A_LINE = ["zero", "zeroStretch", "endpoint"];

const titled = (title, text) => `${title}: ${text}`;

const saySymmetry = ({ type, x, y }, voice) => {
  const isAtOrigin = x.value === 0 && !y?.value;
  return voice.t(`symmetry.${type}${isAtOrigin ? "AtOrigin" : ""}`, {
    x: voice.coordinate("x", x),
    y: y && voice.coordinate("y", y),
  });
};

const isStraight = ({ concavity }) =>
  concavity?.length > 0 && concavity.every(({ bend }) => bend === "straight");

/** One line or one part of a line, of which there is less to say. */
const isOneLine = (outlook) =>
  outlook.isComplete &&
  isStraight(outlook) &&
  outlook.concavity.length === 1 &&
  outlook.trends.length === 1 &&
  outlook.features.every(({ type }) => ON_A_LINE.includes(type));

const sayOutline = (outlook, voice) => {
  const { domain, domainInPeriod, range, yIntercept, symmetry, period } =
    outlook;
  const set = (key, axis, intervals) =>
    intervals &&
    titled(voice.t(`parts.${key}`), saySet(axis, intervals, voice));
  const length = period && voice.number("x", period);
  return [
    isOneLine(outlook) && voice.t("straightLine"),
    set("domain", "x", domain),
    set("range", "y", range),
    yIntercept &&
      voice.t("yIntercept", { place: voice.coordinate("y", yIntercept) }),
    symmetry && !isOneLine(outlook) && saySymmetry(symmetry, voice),
    period && voice.t("period", { period: length }),
    set("domain", "x", domainInPeriod),
  ];
};

/** What the proof shows the curve not to have. */
const sayAbsent = (situation, points, voice) => {
  const { outlook, allowDerivatives } = situation;
  if (!outlook.isComplete) return undefined;
  const lacks = (...types) => !points.some((each) => findType(each, ...types));
  const hasKnownEnds = !["left", "right"].some((side) =>
    outlook.unproven.includes(side),
  );
  const ofCurves = [
    lacks("maximum", "minimum") && "extrema",
    allowDerivatives &&
      !outlook.unproven.includes("concavity") &&
      lacks("inflection") &&
      "inflections",
    hasKnownEnds &&
      lacks("asymptote") &&
      asymptotesOf(outlook).length === 0 &&
      "asymptotes",
  ];
  const kinds = [
    lacks("zero", "zeroStretch") && "zeros",
    ...(isOneLine(outlook) ? [] : ofCurves),
  ].flatMap((kind) => (kind ? voice.t(`absent.${kind}`) : []));
  return (
    kinds.length > 0 &&
    voice.t("absent.none", { kinds: listed(kinds, voice, "sets.or") })
  );
};

/** "Increasing: x < −1, or x > 1", one sentence for each title. */
const sayStretches = (stretches = [], titleOf, voice) =>
  [...group(stretches, titleOf)].map(([title, intervals]) =>
    titled(title, saySet("x", intervals, voice, "and")),
  );

const sayUnproven = ({ outlook, allowDerivatives }, voice) => {
  const parts = (outlook.unproven ?? ["features", "domain", "range"])
    .filter((part) => allowDerivatives || part !== "concavity")
    .map((part) => voice.t(`unproven.${part}`));
  return (
    parts.length > 0 && voice.t("notProven", { parts: listed(parts, voice) })
  );
};

const asFindings = (texts) =>
  texts.filter(Boolean).map((text) => ({ text: sentences([text]) }));

const sectionsOf = (situation, voice) => {
  const { outlook, curve, allowDerivatives } = situation;
  if (outlook.domain?.length === 0)
    return [asFindings([voice.t("undefinedEverywhere")]), [], []];
  const points = pointsOf(outlook, situation);
  const bends =
    allowDerivatives && !isStraight(outlook) ? outlook.concavity : [];
  return [
    asFindings(sayOutline(outlook, voice)),
    // The domain already says on which side of a point there is no curve.
    points.map((point) => ({
      text: sentenceOf(point, curve, voice, !outlook.domain),
      point,
    })),
    asFindings([
      ...sayAsymptotes(situation, voice),
      sayAbsent(situation, points, voice),
      ...sayStretches(outlook.trends, (it) => directionOf(it, voice), voice),
      ...sayStretches(bends, ({ bend }) => voice.t(`bends.${bend}`), voice),
      sayUnproven(situation, voice),
    ]),
  ];
};

/** Each finding is `{ text }`, with its `point` if it is about one. */
export const findingsOf = (situation, voice) =>
  sectionsOf(situation, voice).flat();

/** The findings as one report, which names only the first few points. */
export const sayFindings = (situation, voice) => {
  const [before, points, after] = sectionsOf(situation, voice).map((section) =>
    section.map(({ text }) => text),
  );
  return sentences([
    ...before,
    ...firstFew(points, voice.t("morePoints")),
    ...after,
  ]);
};
