// The whole curve as an exam asks for it, one finding at a time.
import { group } from "d3-array";
import { asymptotesOf, sayAsymptotes } from "./asymptotes.js";
import { findType, isAllowed, isNear, mergeByX } from "./points.js";
import {
  directionOf,
  listed,
  saySet,
  sentenceOf,
  sentences,
} from "./sentences.js";

const MOST_POINTS_SPOKEN = 12;
const MOST_FEATURES_IN_FULL = 10;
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

/** Where an unfinished search stopped, the curve does not stop rising. */
const isWholeStretch = ({ from, to }, { isComplete, features }) =>
  isComplete ||
  [from, to].every((end) => !end || features.some(({ x }) => isNear(x, end)));

/** "Increasing: x < −1, and where x > 1", one sentence for each title. */
const sayStretches = (stretches, titleOf, voice) =>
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
  const points = mergeByX(
    (outlook.features ?? []).filter((it) => isAllowed(it, situation)),
  );
  const [trends, bends] = [
    outlook.trends,
    allowDerivatives && !isStraight(outlook) ? outlook.concavity : [],
  ].map((stretches = []) =>
    stretches.filter((it) => isWholeStretch(it, outlook)),
  );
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
      ...sayStretches(trends, (it) => directionOf(it, voice), voice),
      ...sayStretches(bends, ({ bend }) => voice.t(`bends.${bend}`), voice),
      sayUnproven(situation, voice),
    ]),
  ];
};

/** Each finding is `{ text }`, with its `point` if it is about one. */
export const findingsOf = (situation, voice) =>
  sectionsOf(situation, voice).flat();

/** The findings as one report. Of many points it names the first, and briefly. */
export const sayFindings = (situation, fullVoice) => {
  const isLong = situation.outlook.features?.length > MOST_FEATURES_IN_FULL;
  const voice = isLong ? fullVoice.brief() : fullVoice;
  const [before, points, after] = sectionsOf(situation, voice).map((section) =>
    section.map(({ text }) => text),
  );
  const count = points.length - MOST_POINTS_SPOKEN;
  return sentences([
    ...before,
    ...points.slice(0, MOST_POINTS_SPOKEN),
    count > 0 && voice.t("morePoints", { count }),
    ...after,
  ]);
};
