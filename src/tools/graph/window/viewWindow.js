import {
  readFields,
  readNumber,
} from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import { toFloat } from "../../../engine/index.js";
import { asTyped } from "../asTyped.js";

export const STANDARD_EDGES = {
  xMin: "-10",
  xMax: "10",
  yMin: "-10",
  yMax: "10",
};

/** The window is fitted once no key has come for this long. */
export const TYPING_PAUSE_MS = 300;

const AXES = [
  ["xMin", "xMax"],
  ["yMin", "yMax"],
];

const LARGEST = 1e100;
const NARROWEST = 1e-100;
// A float tells about 16 digits apart, and the pixels need three of them.
const NARROWEST_SHARE = 2e-13;
const PAN_SHARE = 0.1;

const problemOf = (min, max) => {
  const size = Math.max(Math.abs(min), Math.abs(max));
  if (!(size <= LARGEST)) return "tooFar";
  if (max <= min) return "reversed";
  const isTooNarrow = max - min < Math.max(NARROWEST, size * NARROWEST_SHARE);
  return isTooNarrow ? "tooNarrow" : undefined;
};

/**
 * Edges are kept as text, so that a zero at a typed edge such as 2π counts.
 * Gives the `outcomes` by edge, and if none fails `{ window, from, to }`.
 */
export const readWindow = (edges) => {
  const { outcomes, values } = readFields(edges, (text) =>
    readNumber(text, { isReal: true, angle: "rad" }),
  );
  if (!values) return { outcomes };
  const window = Object.fromEntries(
    AXES.flat().map((edge) => [edge, toFloat(values[edge])]),
  );
  for (const [min, max] of AXES) {
    const problem = problemOf(window[min], window[max]);
    if (problem)
      return {
        outcomes: { ...outcomes, [max]: refuse(`graph.errors.${problem}`) },
      };
  }
  return { outcomes, window, from: values.xMin, to: values.xMax };
};

/** Short decimals around the same centre, so that zooming does not drift. */
const roundedEdges = (min, max) => {
  const unit = 10 ** (Math.floor(Math.log10(max - min)) - 3);
  const [centre, half] = [max + min, max - min].map((twice) =>
    Math.round(twice / 2 / unit),
  );
  return [centre - half, centre + half].map((units) =>
    asTyped(Number((units * unit).toPrecision(15))),
  );
};

/** The edges for `window`. An axis that has not moved keeps its text. */
export const edgesFor = (window, edges) => {
  const before = readWindow(edges).window;
  const moved = { ...edges };
  for (const [min, max] of AXES) {
    if (window[min] === before[min] && window[max] === before[max]) continue;
    [moved[min], moved[max]] = roundedEdges(window[min], window[max]);
  }
  return readWindow(moved).window ? moved : edges;
};

const moveAxis = (min, max, { zoom = 1, from = 0.5, to = 0.5 }) => {
  if (zoom === 1 && from === to) return [min, max];
  const span = (max - min) / zoom;
  const start = min + (max - min) * from - span * to;
  return problemOf(start, start + span) ? [min, max] : [start, start + span];
};

/**
 * Magnifies each axis by `zoom`, and brings what was at share `from` of the
 * window to share `to`. An axis stays put rather than pass its limits.
 */
export const moveWindow = (window, { x = {}, y = {} }) => {
  const [xMin, xMax] = moveAxis(window.xMin, window.xMax, x);
  const [yMin, yMax] = moveAxis(window.yMin, window.yMax, y);
  return { xMin, xMax, yMin, yMax };
};

const IN = { zoom: 2 };
const OUT = { zoom: 1 / 2 };
const FORWARD = { from: 0.5 + PAN_SHARE };
const BACK = { from: 0.5 - PAN_SHARE };

export const MOVES = {
  zoomIn: { x: IN, y: IN },
  zoomOut: { x: OUT, y: OUT },
  zoomInX: { x: IN },
  zoomOutX: { x: OUT },
  zoomInY: { y: IN },
  zoomOutY: { y: OUT },
  panLeft: { x: BACK },
  panRight: { x: FORWARD },
  panUp: { y: FORWARD },
  panDown: { y: BACK },
};

/** The move that makes a unit equally long on both axes, and loses nothing from view. */
export const equalScaled = ({ xMin, xMax, yMin, yMax }, { width, height }) => {
  const ratio = (width / (xMax - xMin)) * ((yMax - yMin) / height);
  return ratio > 1 ? { x: { zoom: 1 / ratio } } : { y: { zoom: ratio } };
};

// Fingers within 20° of an axis zoom that axis only.
const ALONG_AXIS = Math.cos((20 * Math.PI) / 180);

const centreOf = (fingers, side) =>
  fingers.reduce((total, finger) => total + finger[side], 0) / fingers.length;

const distance = ([a, b]) => Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));

/** The move that keeps the graph under one or two fingers, given in pixels. */
export const moveOfFingers = (before, after, { width, height }) => {
  const zoomUnlessAlong = (side) => {
    if (before.length < 2) return 1;
    const along = Math.abs(before[0][side] - before[1][side]);
    if (along > distance(before) * ALONG_AXIS) return 1;
    return distance(after) / distance(before);
  };
  return {
    x: {
      zoom: zoomUnlessAlong("y"),
      from: centreOf(before, "x") / width,
      to: centreOf(after, "x") / width,
    },
    y: {
      zoom: zoomUnlessAlong("x"),
      from: 1 - centreOf(before, "y") / height,
      to: 1 - centreOf(after, "y") / height,
    },
  };
};
