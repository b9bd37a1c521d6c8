// Each command turns the situation into a response, and does nothing itself:
//   plan, leadIn   the sound, and the wait before it in ms
//   report(voice)  what is said after it; `isSweep` marks that of a whole sweep
//   cursor, window, seconds, selected   what changes
import { tickStep } from "d3-array";
import { Expr, evaluate, isSameNumber, toFloat } from "../engine/index.js";
import { describe, fittedWindow, sayHeights } from "./describe.js";
import { DURATIONS, LEAD_IN_MS, planNote } from "./plan.js";
import { planSweep } from "./planSweep.js";
import { cueOf } from "./points.js";
import { partsOf, sentenceOf, sentences } from "./sentences.js";
import {
  isUndefinedThroughout,
  notesOf,
  sayLeftOut,
  summaryOf,
} from "./summary.js";
import { roundNumber } from "./voice.js";

const STEPS_ACROSS = 20;

const saying = (key, values) => ({ report: (voice) => voice.t(key, values) });

const sweep = (situation, from, to) =>
  planSweep({ ...situation, points: situation.survey.points, from, to });

const play = (situation, from) => ({
  plan: isUndefinedThroughout(situation.survey)
    ? undefined
    : sweep(situation, from),
  leadIn: from === undefined ? LEAD_IN_MS : 0,
  report: (voice) => summaryOf(situation, voice, situation.heardCounts),
  isSweep: true,
  cursor: null,
});

const sayFeatures = (situation) => ({ ...play(situation), plan: undefined });

/** Plays the stretch that leads up to a feature, then names it. */
const goToFeature = (situation, index) => {
  const { curve, survey, window, cursor } = situation;
  const point = survey.points[index];
  const to = point.x.value;
  const before = survey.points[index - 1]?.x.value ?? window.xMin;
  const from = cursor?.x.value < to ? Math.max(cursor.x.value, before) : before;
  const y = point.y?.value ?? curve.valueAt(to);
  const count = survey.points.length;
  return {
    plan:
      from < to
        ? sweep(situation, from, to)
        : planNote({ curve, x: to, y, window, cue: cueOf(point) }),
    report: (voice) =>
      sentences([
        sentenceOf(point, curve, voice),
        voice.t("position", { number: index + 1, count }),
      ]),
    cursor: { x: point.x, index },
  };
};

const moveToFeature = (situation, by) => {
  const { survey, cursor } = situation;
  const { points } = survey;
  if (points.length === 0)
    return { report: (voice) => notesOf(situation, voice) };
  const x = cursor?.x.value ?? -by * Infinity;
  const nearest =
    by > 0
      ? points.findIndex((point) => point.x.value > x)
      : points.findLastIndex((point) => point.x.value < x);
  const index = cursor?.index >= 0 ? cursor.index + by : nearest;
  if (points[index]) return goToFeature(situation, index);
  const end = survey.isComplete ? "noMore" : "noMoreFound";
  return saying(`${by > 0 ? "right" : "left"}.${end}`);
};

const heightAt = ({ curve: { expr }, angle }, x) => {
  const [name = "x"] = Expr.variablesOf(expr);
  const outcome = evaluate(expr, { angle, scope: { [name]: x.exact } });
  const { exact } = outcome;
  return { ...outcome, y: exact && { exact, value: toFloat(exact) } };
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
const goTo = (situation, x) => {
  const { curve, window, survey } = situation;
  const height = heightAt(situation, x);
  const y = height.y?.value ?? (height.error ? NaN : curve.valueAt(x.value));
  const index = survey.points.findIndex(
    (each) => !each.stretch && isSameNumber(each.x, x),
  );
  const point = survey.points[index];
  const isInView = x.value >= window.xMin && x.value <= window.xMax;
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
        !isInView && voice.t("outsideView"),
      ]),
    cursor: isInView ? { x, index } : null,
  };
};

const step = (situation, by) => {
  const { cursor, window } = situation;
  const size = tickStep(window.xMin, window.xMax, STEPS_ACROSS);
  const slack = 1e-6;
  const start = cursor?.x.value ?? (by > 0 ? window.xMin : window.xMax);
  // Without a cursor the first step lands on the edge itself, if that is round.
  const ahead = (by * start) / size + (cursor ? slack : -slack);
  const x = roundNumber(by * Math.ceil(ahead) * size);
  const isInView =
    x.value >= window.xMin - size * slack &&
    x.value <= window.xMax + size * slack;
  return isInView
    ? goTo(situation, x)
    : saying(`${by > 0 ? "right" : "left"}.edge`);
};

const nextCurve = ({ curves, curve, cursor }) => {
  const next = curves[(curves.indexOf(curve) + 1) % curves.length];
  return {
    selected: next.key,
    cursor: cursor && { x: cursor.x },
    report: (voice) =>
      sentences([
        voice.t("graphOf", { name: voice.name(next) }),
        next.formula && !next.order && voice.formula(next),
      ]),
  };
};

const fitY = (situation) => {
  const window = fittedWindow(situation);
  if (!window) return saying("nothingToFit");
  const report = (voice) =>
    voice.t("fitted", { heights: sayHeights(window, voice) });
  return { window, report };
};

/** During a sweep it carries on from the same x at the new pace. */
const setSeconds = (situation, seconds) =>
  situation.sweepingAt === undefined
    ? {
        seconds,
        report: (voice) =>
          voice.t("duration", {
            seconds: voice.number("x", roundNumber(seconds)),
          }),
      }
    : { ...play({ ...situation, seconds }, situation.sweepingAt), seconds };

const changePace = (situation, by) =>
  setSeconds(
    situation,
    DURATIONS[DURATIONS.indexOf(situation.seconds) + by] ?? situation.seconds,
  );

const COMMANDS = {
  play: (situation) => play(situation),
  nextFeature: (situation) => moveToFeature(situation, 1),
  previousFeature: (situation) => moveToFeature(situation, -1),
  // Silent, since sighted pupils press the rows too, in class.
  pickFeature: (situation, index) => ({
    ...goToFeature(situation, index),
    plan: undefined,
  }),
  stepRight: (situation) => step(situation, 1),
  stepLeft: (situation) => step(situation, -1),
  goTo: (situation, exact) => ({
    ...goTo(situation, { exact, value: toFloat(exact) }),
    leadIn: LEAD_IN_MS,
  }),
  nextCurve,
  describe: (situation) => ({ report: (voice) => describe(situation, voice) }),
  sayFeatures,
  repeat: (situation) => situation.lastResponse ?? sayFeatures(situation),
  fitY,
  slower: (situation) => changePace(situation, 1),
  faster: (situation) => changePace(situation, -1),
};

export const respond = (command, situation, argument) => {
  if (situation.curve) return COMMANDS[command](situation, argument);
  return {
    report: (voice) =>
      sentences(sayLeftOut(situation, voice)) || voice.t("noFunction"),
  };
};
