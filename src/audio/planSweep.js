import { range } from "d3-array";
import {
  NOTE_SECONDS,
  TAIL_SECONDS,
  shareOf,
  steadyTone,
  timbreOf,
  tonePoint,
} from "./plan.js";
import { breakOf, cueOf } from "./points.js";

const STEPS = 100;
const NEAR_BREAK = [1 / 2, 1 / 4, 1 / 16];
// Shares of a step that no round period divides.
const PROBES = [Math.SQRT2 / 8, Math.LN2 * 0.6, Math.E / 4.3, Math.PI / 3.7];
const AUDIBLE_SHARE = 1 / 50;
const HOLD_SECONDS = 0.04;
const GAP_SECONDS = 0.08;
const TICK_SECONDS = 0.25;
const CROWDED_SECONDS = 0.15;

/** A formula can fail at a single x where the curve itself is whole. */
const sampleAt = (valueAt, x, step) => {
  const y = valueAt(x);
  if (!Number.isNaN(y)) return { x, y };
  const [left, right] = [-1, 1].map((side) => valueAt(x + side * step * 1e-6));
  return { x, y: (left + right) / 2 };
};

/**
 * Even samples can all fall on the zeros of a fast wave, or either side of a
 * spike. These are the probes between them that their glide would not reach.
 */
const surprisesOf = ({ valueAt }, { xMin, yMin, yMax }, step) =>
  range(STEPS).flatMap((i) => {
    const start = xMin + i * step;
    const [left, right] = [start, start + step].map((x) => valueAt(x));
    const isSurprise = (share) => {
      const y = valueAt(start + share * step);
      const glide = left + (right - left) * share;
      return Number.isNaN(glide)
        ? Number.isNaN(left) && Number.isNaN(right) && !Number.isNaN(y)
        : Math.abs(y - glide) > (yMax - yMin) * AUDIBLE_SHARE;
    };
    return PROBES.filter(isSurprise).map((share) => start + share * step);
  });

/** Even samples and their surprises, each feature, and more beside each break. */
export const samplesOf = ({ curve, points, window, from, to }) => {
  const step = (window.xMax - window.xMin) / STEPS;
  const placed = points.filter((point) => !point.stretch);
  const nearBreaks = placed
    .filter(breakOf)
    .flatMap(({ x }) =>
      NEAR_BREAK.flatMap((part) =>
        [-part, part].map((by) => x.value + by * step),
      ),
    );
  const grid = range(1, STEPS).map((i) => window.xMin + i * step);
  const isFree = (x) =>
    placed.every((point) => Math.abs(point.x.value - x) > step * 1e-9);
  const surprises = surprisesOf(curve, window, step);
  return [...new Set([from, to, ...grid, ...surprises, ...nearBreaks])]
    .filter(isFree)
    .map((x) => sampleAt(curve.valueAt, x, step))
    .concat(
      placed.map((point) => ({
        x: point.x.value,
        y: point.y?.value ?? NaN,
        point,
      })),
    )
    .filter(({ x }) => x >= from && x <= to)
    .sort((a, b) => a.x - b.x);
};

/** Collects tones, and ticks in the silences where the curve is undefined. */
const createScore = (window) => {
  const strokes = [];
  const cues = [];
  let stroke = [];
  let nextTick;

  const lift = () => {
    const [first, last] = [stroke[0], stroke[stroke.length - 1]];
    if (first && last.time > first.time) strokes.push(stroke);
    stroke = [];
  };

  const reach = (time, y) => {
    for (; nextTick < time; nextTick += TICK_SECONDS)
      cues.push({ kind: "tick", time: nextTick });
    if (Number.isNaN(y)) {
      lift();
      nextTick ??= time + TICK_SECONDS / 2;
    } else {
      stroke.push(tonePoint(time, y, window));
      nextTick = undefined;
    }
  };

  return { strokes, cues, lift, reach };
};

const limitOf = (side) => side?.value ?? NaN;

/** Ends the tone at a break and starts the next. Returns the time put in. */
const crossBreak = (score, time, { type, left, right }, isRoomy) => {
  const isHeld = isRoomy && type !== "endpoint";
  const [hold, gap] = isHeld ? [HOLD_SECONDS, GAP_SECONDS] : [0, 0];
  score.reach(time, limitOf(left));
  score.reach(time + hold, limitOf(left));
  score.lift();
  score.reach(time + hold + gap, limitOf(right));
  score.reach(time + 2 * hold + gap, limitOf(right));
  return 2 * hold + gap;
};

/**
 * The curve from `from` to `to`, at a pace of `seconds` for the whole window.
 * `points` are its proven features: the samples never decide where it breaks.
 */
export const planSweep = ({
  curve,
  points,
  window,
  seconds,
  from = window.xMin,
  to = window.xMax,
}) => {
  const length = (shareOf(to, window) - shareOf(from, window)) * seconds;
  const pace = length > 0 ? Math.max(length, NOTE_SECONDS) / (to - from) : 0;
  const hasRoomFor = (test) =>
    points.filter(test).length * CROWDED_SECONDS <= seconds;
  const [isRoomy, hasCues] = [hasRoomFor(breakOf), hasRoomFor(cueOf)];

  const score = createScore(window);
  const track = [];
  let inserted = 0;
  let isPastAxis = from > 0 || to < 0;
  const timeOf = (x) => (x - from) * pace + inserted;
  const mark = (x) =>
    track.push({ time: timeOf(x), share: shareOf(x, window) });

  mark(from);
  for (const { x, y, point } of samplesOf({
    curve,
    points,
    window,
    from,
    to,
  })) {
    if (!isPastAxis && x >= 0) {
      score.cues.push({ kind: "yAxis", time: timeOf(0) });
      isPastAxis = true;
    }
    const time = timeOf(x);
    const cue = point && hasCues && cueOf(point);
    if (cue) score.cues.push({ kind: cue, time });
    const gap = point && breakOf(point);
    if (gap) {
      mark(x);
      inserted += crossBreak(score, time, gap, isRoomy);
      mark(x);
    } else if (point?.features[0].type === "isolatedPoint")
      score.strokes.push(steadyTone(time, HOLD_SECONDS, y, window));
    else score.reach(time, y);
  }
  score.lift();
  mark(to);

  const { strokes, cues } = score;
  const duration = timeOf(to) + TAIL_SECONDS;
  return { duration, timbre: timbreOf(curve), strokes, cues, track };
};
