import { extent } from "d3-array";

const MARGIN = 0.08;

/** The ends of an axis that holds the values with some room to spare. */
export const axisAround = (values) => {
  const [low, high] = extent(values);
  const size = Math.max(Math.abs(low), Math.abs(high));
  const margin =
    high > low ? Math.max((high - low) * MARGIN, size * 1e-13) : size / 10 || 1;
  return [low - margin, high + margin];
};

/**
 * One path of round dots, to stroke with a round cap. `eachDot` reports their
 * pixels; a dot that would hide behind another is left out.
 */
export const dotsPath = (eachDot, diameter) => {
  const cell = Math.max(1, diameter / 2);
  const taken = new Set();
  const dots = [];
  eachDot((px, py) => {
    const key = Math.round(px / cell) * 4096 + Math.round(py / cell);
    if (taken.has(key)) return;
    taken.add(key);
    dots.push(`M${Math.round(px * 2) / 2} ${Math.round(py * 2) / 2}h.01`);
  });
  return dots.join("");
};
