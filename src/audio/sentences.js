import { Expr } from "../engine/index.js";
import { breakOf, findType } from "./points.js";

const MOST_NAMED = 8;
const NEEDS_NO_HEIGHT = ["asymptote", "jump", "verticalTangent"];

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Ends each of `parts` with a full stop, leaving out those that are absent. */
export const sentences = (parts) =>
  parts
    .filter(Boolean)
    .map((part) => (part.endsWith(".") ? part : `${part}.`))
    .join(" ");

export const directionOf = ({ trend, y }, voice) =>
  voice.t(`trends.${trend}`, { y: y && voice.number("y", y) });

export const listed = (items, voice, joint = "and") =>
  items.length > 1
    ? `${items.slice(0, -1).join(", ")} ${voice.t(joint)} ${items.at(-1)}`
    : items[0];

/** The first few of `texts`, and then `andSoOn` if there are more. */
export const firstFew = (texts, andSoOn) =>
  texts.length > MOST_NAMED ? [...texts.slice(0, MOST_NAMED), andSoOn] : texts;

const isPoint = ({ from, to }) => from && from.value === to?.value;

/** The single numbers that `intervals` leave out, if they hold all others. */
const gapsOf = (intervals) => {
  const gaps = intervals.slice(1).map(({ from }) => from);
  const holdsTheRest =
    !intervals[0].from &&
    !intervals.at(-1).to &&
    gaps.every((gap, i) => gap.value === intervals[i].to.value);
  return holdsTheRest ? gaps : undefined;
};

/** Intervals on the whole line as an exam writes them: "x ≤ 3", "all x except 3". */
export const saySet = (axis, intervals, voice, joint = "or") => {
  const letter = voice.axes[axis];
  const gaps = gapsOf(intervals);
  if (gaps?.length === 0) return voice.t("sets.all", { letter });
  // A curve that falls either side of a gap does not fall across it.
  if (gaps && joint === "or") {
    const numbers = gaps.map((gap) => voice.number(axis, gap));
    return voice.t("sets.allExcept", { letter, gaps: listed(numbers, voice) });
  }
  const parts = intervals.map((part) =>
    isPoint(part)
      ? voice.coordinate(axis, part.from)
      : voice.interval(axis, part),
  );
  return firstFew(parts, voice.t("sets.more")).join(
    `, ${voice.t(`sets.${joint}`)} `,
  );
};

const kindOf = ({ type, other, isTouching }, isAlone, voice) => {
  const contact = isAlone ? "touches" : "contact";
  const key = type === "intersection" && isTouching ? contact : type;
  return voice.t(`kinds.${key}`, { name: other && voice.name(other) });
};

const sideNote = (limit, side, voice) => {
  if (Number.isFinite(limit.value))
    return voice.t(`${side}.towards`, { y: voice.number("y", limit) });
  return voice.t(`${side}.${limit.value > 0 ? "up" : "down"}`);
};

/** What is said in the same sentence, after the coordinates. */
const clausesOf = (point, voice) => {
  const gap = breakOf(point);
  if (gap?.type === "asymptote")
    return ["left", "right"]
      .filter((side) => gap[side])
      .map((side) => sideNote(gap[side], side, voice));
  if (gap?.type === "jump") {
    const [from, to] = [gap.left, gap.right].map((y) => voice.number("y", y));
    return [voice.t("fromTo", { from, to })];
  }
  if (gap?.type === "endpoint" && !gap.isDefined) return [voice.t("excluded")];
  const isSmoothTouch =
    findType(point, "zero")?.isTouching && !findType(point, "corner", "cusp");
  return isSmoothTouch && !gap ? [voice.t("touchesAxis")] : [];
};

const remarksOf = (point, curve, voice) => {
  const gap = breakOf(point);
  if (!gap) return [];
  return [
    curve.order > 0 && !gap.isDefined && voice.t("noDerivative"),
    ...["left", "right"].map((side) => {
      if (gap[side]) return undefined;
      return gap.neighbour
        ? voice.t(`${side}.continues`, { name: voice.name(gap.neighbour) })
        : voice.t(`${side}.undefined`);
    }),
  ].filter(Boolean);
};

const isConstant = ({ expr }) => Expr.variablesOf(expr).length === 0;

const stretchTitle = ({ type, other, x, to, isWholeWindow }, curve, voice) => {
  const name = other && voice.name(other);
  const [from, end] = [x, to].map(
    (edge) => Number.isFinite(edge.value) && voice.coordinate("x", edge),
  );
  if (!from && !end) return voice.t(`${type}.always`);
  if (!from) return voice.t(`${type}.before`, { to: end });
  if (!end) return voice.t(`${type}.after`, { from });
  if (!isWholeWindow) return voice.t(`${type}.part`, { name, from, to: end });
  // The search proves nothing outside the window.
  return voice.t(
    `${type}.${isConstant(curve) && !other ? "always" : "whole"}`,
    {
      name,
    },
  );
};

/** The parts that a point is both spoken and shown from. */
export const partsOf = (point, curve, voice) => {
  const { features, stretch } = point;
  if (stretch)
    return {
      title: stretchTitle(stretch, curve, voice),
      clauses: [],
      remarks: [],
    };
  const kinds = features.map((each) =>
    kindOf(each, features.length === 1, voice),
  );
  const hasHeight =
    !findType(point, "zero") &&
    features.some(({ type }) => !NEEDS_NO_HEIGHT.includes(type));
  return {
    title: capitalised(listed(kinds, voice)),
    x: point.x,
    y: hasHeight ? point.y : undefined,
    clauses: clausesOf(point, voice),
    remarks: remarksOf(point, curve, voice),
  };
};

/** "Minimum at x equals 0, y equals negative 4." */
export const sentenceOf = (point, curve, voice, hasRemarks = true) => {
  const { title, x, y, clauses, remarks } = partsOf(point, curve, voice);
  const opening = x
    ? voice.t("at", { title, place: voice.coordinate("x", x) })
    : title;
  const height = y ? [voice.coordinate("y", y)] : [];
  return sentences([
    [opening, ...height, ...clauses].join(", "),
    ...(hasRemarks ? remarks : []),
  ]);
};
