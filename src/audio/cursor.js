// The commands that move the cursor, which is `{ x, y, index }`: `index` is that
// of its point in the survey, or −1 if it is known to be on none.
import { tickStep } from "d3-array";
import { isSameNumber } from "../engine/index.js";
import { mayHaveMoreBeyond, nextBeyond } from "./beyond.js";
import { sayWindow } from "./describe.js";
import { roundNumber } from "./numberForms.js";
import { planNote } from "./plan.js";
import { planSweep } from "./planSweep.js";
import { cueOf, findType, heightAt, isInView, isNear } from "./points.js";
import { partsOf, sentenceOf, sentences } from "./sentences.js";
import { notesOf } from "./summary.js";
import { seenAt, seenFromPieces } from "./survey.js";

const STEPS_ACROSS = 20;
const FINE_STEPS_ACROSS = 200;
const MOST_WINDOWS_AWAY = 1e10;

export const saying = (key) => ({ report: (voice) => voice.t(key) });

export const sweep = (situation, from, to) =>
  planSweep({ ...situation, points: situation.survey.points, from, to });

const sideOf = (by) => (by > 0 ? "right" : "left");

const stepSize = ({ curve, window }, count) => {
  const size = tickStep(window.xMin, window.xMax, count);
  return curve.isDiscrete ? Math.max(1, size) : size;
};

/** The round x nearest to where a finger or the sound stopped. */
export const snapped = (situation, value) => {
  const size = stepSize(situation, FINE_STEPS_ACROSS);
  return roundNumber(Math.round(value / size) * size);
};

/** The cursor's point in the survey, also after that was made anew. */
export const indexAt = ({ cursor, survey }) =>
  cursor?.index ??
  (cursor && survey
    ? survey.points.findIndex(({ x }) => isNear(x, cursor.x))
    : -1);

const noteAt = ({ curve, window }, point) =>
  planNote({
    curve,
    x: point.x.value,
    y: point.y?.value ?? curve.valueAt(point.x.value),
    window,
    cue: cueOf(point),
  });

/** The same length of axis around a round number, unless `value` is inside or too far to draw. */
const centredOn = (value, min, max) => {
  const isInReach = Math.abs(value) < (max - min) * MOST_WINDOWS_AWAY;
  if (!isInReach || (value > min && value < max)) return [min, max];
  const size = tickStep(min, max, STEPS_ACROSS);
  const centre = Math.round(value / size) * size;
  return [-1, 1].map(
    (side) => roundNumber(centre + (side * (max - min)) / 2).value,
  );
};

/** The window moved up or down to a height outside it. Only a graph with an outlook can move. */
const windowAtHeight = (y, { window, outlook }) => {
  const isOutside = y?.value > window.yMax || y?.value < window.yMin;
  if (!outlook || !isOutside) return undefined;
  const [yMin, yMax] = centredOn(y.value, window.yMin, window.yMax);
  return yMin === window.yMin ? undefined : { ...window, yMin, yMax };
};

/** Plays the stretch that leads up to a feature, then names it. */
export const goToFeature = (situation, index) => {
  const { curve, survey, window, cursor } = situation;
  const point = survey.points[index];
  const to = point.x.value;
  const before = survey.points[index - 1]?.x.value ?? window.xMin;
  const from = cursor?.x.value < to ? Math.max(cursor.x.value, before) : before;
  const count = survey.points.length;
  const moved = windowAtHeight(point.y, situation);
  return {
    plan:
      from < to && !curve.isDiscrete
        ? sweep(situation, from, to)
        : noteAt(situation, point),
    report: (voice) =>
      sentences([
        sentenceOf(point, curve, voice),
        voice.t("position", { number: index + 1, count }),
        moved && sayWindow("windowNow", moved, voice),
      ]),
    cursor: { x: point.x, y: point.y, index },
    window: moved,
  };
};

/** Goes to a point of the whole line, and takes the window along if need be. */
export const visit = (situation, point) => {
  const { curve, window: before } = situation;
  const x = Number.isFinite(point.x.value) ? point.x : point.stretch.to;
  const [xMin, xMax] = centredOn(x.value, before.xMin, before.xMax);
  const height = findType(point, "intersection")
    ? curve.valueAt(x.value)
    : point.y?.value;
  const [yMin, yMax] = centredOn(height, before.yMin, before.yMax);
  const window = { xMin, xMax, yMin, yMax };
  const hasMoved = xMin !== before.xMin || yMin !== before.yMin;
  return {
    report: (voice) =>
      sentences([
        sentenceOf(point, curve, voice),
        hasMoved && sayWindow("windowNow", window, voice),
      ]),
    cursor: Number.isFinite(x.value) ? { x, y: point.y } : null,
    ...(hasMoved && { window }),
  };
};

export const moveToFeature = (situation, by) => {
  const { survey, cursor } = situation;
  const { points } = survey;
  const x = cursor?.x.value ?? -by * Infinity;
  const nearest =
    by > 0
      ? points.findIndex((point) => point.x.value > x)
      : points.findLastIndex((point) => point.x.value < x);
  const current = indexAt(situation);
  const index = current >= 0 ? current + by : nearest;
  if (points[index]) return goToFeature(situation, index);
  const pieces = seenFromPieces(situation);
  const next = pieces[pieces.indexOf(situation) + by];
  if (next)
    return {
      ...moveToFeature({ ...next, cursor: undefined }, by),
      selected: next.curve.key,
    };
  const beyond = nextBeyond(situation, sideOf(by));
  if (beyond) {
    const response = visit(situation, beyond);
    return { ...response, plan: noteAt({ ...situation, ...response }, beyond) };
  }
  if (points.length === 0)
    return { report: (voice) => sentences(notesOf(situation, voice)) };
  const isComplete = survey.isComplete && !mayHaveMoreBeyond(situation);
  return saying(`${sideOf(by)}.${isComplete ? "noMore" : "noMoreFound"}`);
};

const sayHeight = ({ y, error }, { window, curve }, voice) => {
  if (y?.value > window.yMax)
    return [voice.coordinate("y", y), voice.t("aboveView")];
  if (y?.value < window.yMin)
    return [voice.coordinate("y", y), voice.t("belowView")];
  if (y) return [voice.coordinate("y", y)];
  if (!error || error === "tooLarge") return [voice.t("noExactHeight")];
  return [voice.t(curve.order > 0 ? "noDerivativeHere" : "undefinedHere")];
};

/** One short tone, then x and y. `x` is exact. */
export const goTo = (situation, x) => {
  const { curve, window, survey, angle } = seenAt(x, situation);
  const height = heightAt(curve, x, angle);
  const y = height.y?.value ?? (height.error ? NaN : curve.valueAt(x.value));
  const index = survey.points.findIndex(
    (each) => !each.stretch && isSameNumber(each.x, x),
  );
  const point = survey.points[index];
  return {
    plan: planNote({
      curve,
      x: x.value,
      y,
      window,
      cue: point && cueOf(point),
    }),
    report: (voice) =>
      sentences([
        [voice.coordinate("x", x), ...sayHeight(height, situation, voice)].join(
          ", ",
        ),
        point && partsOf(point, curve, voice).title,
        !isInView(x, window) && voice.t("outsideView"),
      ]),
    cursor: { x, y: height.y, index },
    selected: curve.key,
  };
};

export const step = (situation, by) => {
  const { cursor, window } = situation;
  const size = stepSize(situation, STEPS_ACROSS);
  const slack = 1e-6;
  const start = cursor?.x.value ?? (by > 0 ? window.xMin : window.xMax);
  // Without a cursor the first step lands on the edge itself, if that is round.
  const ahead = (by * start) / size + (cursor ? slack : -slack);
  const x = roundNumber(by * Math.ceil(ahead) * size);
  return isInView(x, window)
    ? goTo(situation, x)
    : saying(`${sideOf(by)}.edge`);
};
