import { least, pairs, sum } from "d3-array";
import { textWidth } from "./ticks.js";

export const PAD = 4;

// From a dot to its label: how far in pixels, and which way, in order of liking.
const DISTANCES = [8, 15];
const DIRECTIONS = [
  [0, -1],
  [1, -0.7],
  [-1, -0.7],
  [1, 0],
  [-1, 0],
  [1, 0.7],
  [-1, 0.7],
  [0, 1],
];
const THIN_LINE_COST = 0.3;

const overlaps = (a, b) =>
  a.left < b.right + PAD &&
  b.left < a.right + PAD &&
  a.top < b.bottom &&
  b.top < a.bottom;

const boxAt = ([left, top], width, height) => ({
  left,
  top,
  right: left + width,
  bottom: top + height,
});

const isFree = (box, taken, { width, height }) =>
  box.left >= 0 &&
  box.right <= width &&
  box.top >= 0 &&
  box.bottom <= height &&
  !taken.some((other) => overlaps(box, other));

/** Puts each label at its `corner(width)`, or drops it if it does not fit. */
export const placeLabels = (wanted, plot) => {
  const placed = [];
  for (const { corner, ...label } of wanted) {
    const width = textWidth(label.text, plot.fontSize);
    const box = boxAt(corner(width), width, plot.fontSize);
    if (isFree(box, placed, plot)) placed.push({ ...label, ...box });
  }
  return placed;
};

const crosses = ([a, b], { left, right, top, bottom }) => {
  const isClear =
    Math.max(a.px, b.px) < left ||
    Math.min(a.px, b.px) > right ||
    Math.max(a.py, b.py) < top ||
    Math.min(a.py, b.py) > bottom;
  if (isClear) return false;
  const sides = [left, right].flatMap((px) =>
    [top, bottom].map(
      (py) => (b.px - a.px) * (py - a.py) > (b.py - a.py) * (px - a.px),
    ),
  );
  return sides.includes(true) && sides.includes(false);
};

const boxesAround = ({ px, py, isRinged }, width, height) =>
  DISTANCES.slice(isRinged ? 1 : 0).flatMap((distance) =>
    DIRECTIONS.map(([across, down]) => {
      const left = px + across * (distance + width / 2) - width / 2;
      const top = py + down * (distance + height / 2) - height / 2;
      return boxAt([left, top], width, height);
    }),
  );

/** Puts each dot's label beside it, where the fewest of `traces` run through it. */
export const labelDots = (dots, traces, plot) => {
  const named = dots.filter(({ label }) => label);
  if (named.length === 0) return named;
  const obstacles = traces.map(({ lines, isThin }) => ({
    segments: lines.flatMap((line) => pairs(line)),
    cost: isThin ? THIN_LINE_COST : 1,
  }));
  const costOf = (box) =>
    sum(obstacles, ({ segments, cost }) =>
      segments.some((segment) => crosses(segment, box)) ? cost : 0,
    );
  const taken = [
    ...plot.labels,
    ...dots.map(({ px, py }) => boxAt([px, py - PAD], 0, 2 * PAD)),
  ];

  return named.flatMap((dot, key) => {
    const width = textWidth(dot.label, plot.fontSize);
    const free = boxesAround(dot, width, plot.fontSize).filter((box) =>
      isFree(box, taken, plot),
    );
    const box = free.find((each) => costOf(each) === 0) ?? least(free, costOf);
    if (!box) return [];
    taken.push(box);
    return { key, text: dot.label, isName: true, anchor: "middle", ...box };
  });
};
