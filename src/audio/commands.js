// Each command turns the situation into a response, and does nothing itself:
//   plan, leadIn   the sound, and the wait before it in ms
//   report(voice)  what is said after it; `isSweep` marks that of a whole sweep,
//                  `isListed` one that the screen already shows as a list, and
//                  `isToRead` one that the picture does not tell, so it is scrolled to
//   cursor, drawn, window, seconds, selected   what changes
import {
  goTo,
  goToFeature,
  moveToFeature,
  saying,
  snapped,
  step,
  sweep,
  visit,
} from "./cursor.js";
import { describe } from "./describe.js";
import { planDots } from "./dots.js";
import { sayFindings } from "./investigation.js";
import { sayMarked } from "./marked.js";
import { area, tangent } from "./measuring.js";
import { numberOf, roundNumber } from "./numberForms.js";
import { DURATIONS, LEAD_IN_MS } from "./plan.js";
import { planPieces, sayPieces } from "./playPieces.js";
import { heightAt, isNear, mergeByX } from "./points.js";
import { sentences } from "./sentences.js";
import { isUndefinedThroughout, sayLeftOut, summaryOf } from "./summary.js";
import { seenFrom, seenFromPieces } from "./survey.js";

const sayFeatures = (situation) => ({
  report: (voice) => {
    const parts = seenFromPieces(situation);
    return parts.length > 1
      ? sayPieces(parts, voice)
      : summaryOf(situation, voice, situation.heardCounts);
  },
  isSweep: true,
  isListed: true,
});

const planOf = (situation, from) => {
  if (situation.curve.isDiscrete) return planDots(situation);
  const parts = seenFromPieces(situation);
  if (parts.length > 1) return planPieces(parts, from);
  return isUndefinedThroughout(situation.survey)
    ? undefined
    : sweep(situation, from);
};

const play = (situation, from) => ({
  ...sayFeatures(situation),
  plan: planOf(situation, from),
  leadIn: from === undefined ? LEAD_IN_MS : 0,
  cursor: null,
});

const nextCurve = ({ curves, curve, cursor, angle }) => {
  const next = curves[(curves.indexOf(curve) + 1) % curves.length];
  return {
    selected: next.key,
    cursor: cursor && {
      x: cursor.x,
      y: cursor.x.exact && heightAt(next, cursor.x, angle).y,
    },
    report: (voice) =>
      sentences([
        voice.t("graphOf", { name: voice.name(next) }),
        next.formula && voice.tree(next.formula),
      ]),
  };
};

/** A tap on the curve with `key`: on its `feature`, or else near the float `x`. */
const trace = (situation, { key, x, feature }) => {
  const curve = situation.curves.find((each) => each.key === key);
  const there = seenFrom(curve, situation);
  if (!feature) return goTo(there, snapped(there, x));
  const index = there.survey.points.findIndex(
    (point) => !point.stretch && isNear(point.x, feature.x),
  );
  const response =
    index >= 0
      ? goToFeature(there, index)
      : visit(there, mergeByX([feature])[0]);
  return { ...response, selected: key };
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

// Sighted pupils tap the graph and its rows too, in class.
const silent =
  (command) =>
  (...args) => ({ ...command(...args), plan: undefined });

// A field gets the focus back half a second after a dialog, and is then read out.
const AFTER_DIALOG_MS = 1000;

const afterDialog =
  (command) =>
  (...args) => ({ ...command(...args), leadIn: AFTER_DIALOG_MS });

const toRead =
  (command) =>
  (...args) => ({ ...command(...args), isToRead: true });

const COMMANDS = {
  play: (situation) => play(situation),
  nextFeature: (situation) => moveToFeature(situation, 1),
  previousFeature: (situation) => moveToFeature(situation, -1),
  pickFeature: silent(goToFeature),
  visit,
  trace: silent(trace),
  stepRight: (situation) => step(situation, 1),
  stepLeft: (situation) => step(situation, -1),
  goTo: afterDialog((situation, exact) => goTo(situation, numberOf(exact))),
  tangent: toRead(afterDialog(tangent)),
  area: toRead(afterDialog(area)),
  clear: () => ({ ...saying("cleared"), cursor: null, drawn: null }),
  nextCurve,
  describe: toRead((situation) => ({
    report: (voice) => describe(situation, voice),
  })),
  investigate: toRead((situation) => ({
    report: (voice) =>
      sentences([voice.name(situation.curve), sayFindings(situation, voice)]),
    isListed: true,
  })),
  repeat: (situation) => situation.lastResponse ?? sayFeatures(situation),
  slower: (situation) => changePace(situation, 1),
  faster: (situation) => changePace(situation, -1),
};

export const respond = (command, situation, argument) => {
  if (situation.curve) return COMMANDS[command](situation, argument);
  return {
    report: (voice) =>
      sentences([
        ...sayMarked(situation, voice),
        ...sayLeftOut(situation, voice),
      ]) || voice.t("noFunction"),
  };
};
