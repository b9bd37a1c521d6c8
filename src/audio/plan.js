// A plan is a sound as data, with times in seconds:
//   strokes  unbroken tones, each a list of { time, height, sign }; height is 0
//            at the bottom of the window and 1 at the top
//   cues     short signals, { kind, time }
//   track    { time, share }: how far across the window the sound has come
//   duration, timbre
import { bisector } from "d3-array";
import { clamp } from "../clamp.js";

/** Time for a screen reader's own answer to a press. */
export const LEAD_IN_MS = 500;
export const DURATIONS = [2.5, 5, 10, 20];

export const LOWEST_HZ = 220;
const BAND = 8;

// Just past the edge, so that a glide towards infinity does not arrive early.
const OVERSHOOT = 0.02;

/** Room after the last tone for a cue that starts there. */
export const TAIL_SECONDS = 0.1;
export const NOTE_SECONDS = 0.15;

/** The band is the same for every curve, or a slider could not be heard. */
export const frequencyOf = (height) => LOWEST_HZ * BAND ** clamp(height, 0, 1);

export const tonePoint = (time, y, { yMin, yMax }) => ({
  time,
  height: clamp((y - yMin) / (yMax - yMin), -OVERSHOOT, 1 + OVERSHOOT),
  sign: Math.sign(y),
});

export const steadyTone = (start, seconds, y, window) =>
  [start, start + seconds].map((time) => tonePoint(time, y, window));

export const timbreOf = ({ order }) => (order > 0 ? "hollow" : "plain");

export const shareOf = (x, { xMin, xMax }) => (x - xMin) / (xMax - xMin);

const knotAfter = bisector(({ time }) => time).right;

export const shareAt = ({ track }, time) => {
  const index = knotAfter(track, time, 1);
  const [from, to] = [track[index - 1], track[index]];
  if (!to) return from.share;
  const along = (time - from.time) / (to.time - from.time);
  return from.share + (to.share - from.share) * along;
};

/** One short tone for the height `y` at `x`; a tick where there is none. */
export const planNote = ({ curve, x, y, window, cue }) => {
  const isDefined = !Number.isNaN(y);
  const kind = isDefined ? cue : "tick";
  return {
    duration: NOTE_SECONDS,
    timbre: timbreOf(curve),
    strokes: isDefined ? [steadyTone(0, NOTE_SECONDS, y, window)] : [],
    cues: kind ? [{ kind, time: 0.02 }] : [],
    track: [{ time: 0, share: clamp(shareOf(x, window), 0, 1) }],
  };
};
