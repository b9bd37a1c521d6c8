import { problemOf } from "./viewWindow.js";

const PAN_SHARE = 0.1;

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
