import { extent, range as indexes } from "d3-array";
import { TAIL_SECONDS, steadyTone } from "./plan.js";

const LONGEST_NOTE_SECONDS = 0.3;
const SHORTEST_NOTE_SECONDS = 0.05;
const SOUNDING_SHARE = 0.8;

/** At most `count` notes. Each stands for a run, by its most extreme value. */
const thin = (notes, count, middle) => {
  if (notes.length <= count) return notes;
  const distance = ({ value }) =>
    value === null ? -1 : Math.abs(value - middle);
  const edge = (run) => Math.floor((run * notes.length) / count);
  return indexes(count).map((run) =>
    notes
      .slice(edge(run), edge(run + 1))
      .reduce((best, note) => (distance(note) > distance(best) ? note : best)),
  );
};

/** One note for each value, at its place in `positions` if given. Null is a rest. */
export const planValues = ({ values, positions, range, seconds }) => {
  const [low, high] = range ? [range.min, range.max] : extent(values);
  const window =
    high > low
      ? { yMin: low, yMax: high }
      : { yMin: low - Math.abs(low) - 1, yMax: low + Math.abs(low) + 1 };
  const notes = thin(
    values.map((value, i) => ({ value, position: positions?.[i] ?? i })),
    Math.floor(seconds / SHORTEST_NOTE_SECONDS),
    values.reduce((total, value) => total + value / values.length, 0),
  );
  const slot = Math.min(LONGEST_NOTE_SECONDS, seconds / notes.length);
  const length = slot * (notes.length - 1);
  const [first, last] = extent(notes, ({ position }) => position);
  const timeOf = ({ position }, i) =>
    positions && last > first
      ? (length * (position - first)) / (last - first)
      : slot * i;

  const timed = notes.map((note, i) => ({ ...note, time: timeOf(note, i) }));
  const [rests, sounding] = [true, false].map((isRest) =>
    timed.filter(({ value }) => (value === null) === isRest),
  );
  return {
    duration: length + slot + TAIL_SECONDS,
    timbre: "plain",
    strokes: sounding.map(({ time, value }) =>
      steadyTone(time, slot * SOUNDING_SHARE, value, window),
    ),
    cues: rests.map(({ time }) => ({ kind: "tick", time })),
    track: [
      { time: 0, share: 0 },
      { time: length + slot, share: 1 },
    ],
  };
};
