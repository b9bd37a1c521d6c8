import { planSweep } from "./planSweep.js";

const WINDOW = { xMin: 1, xMax: 3, yMin: -1, yMax: 1 };
const MIDDLE = { value: 2 };
const SECONDS = 1.6;

const pointWith = (type, y, more) => ({
  x: MIDDLE,
  y: { value: y },
  features: [{ type, ...more }],
});

const sides = (left, right) => ({
  left: { value: left },
  right: { value: right },
});

/** A curve around x = 2 for each sound, with the feature that it has there. */
const LESSONS = {
  rising: { valueAt: (x) => 0.1 + 0.4 * (x - 1) },
  negative: { valueAt: () => -0.4 },
  zero: { valueAt: (x) => (x - 2) / 2, point: pointWith("zero", 0) },
  maximum: {
    valueAt: (x) => 0.7 - 0.6 * (x - 2) ** 2,
    point: pointWith("maximum", 0.7),
  },
  minimum: {
    valueAt: (x) => 0.1 + 0.6 * (x - 2) ** 2,
    point: pointWith("minimum", 0.1),
  },
  intersection: { valueAt: () => 0.2, point: pointWith("intersection", 0.2) },
  yAxis: { valueAt: () => 0.2, window: { ...WINDOW, xMin: -3 } },
  gap: {
    valueAt: (x) => (x < 2 ? 0.1 : 0.6),
    point: pointWith("jump", 0.6, sides(0.1, 0.6)),
  },
  outside: { valueAt: (x) => x - 1 },
  undefinedStretch: { valueAt: (x) => (x < 2.2 ? NaN : 0.2) },
  derivative: { valueAt: (x) => 0.1 + 0.4 * (x - 1), order: 1 },
};

export const LESSON_NAMES = Object.keys(LESSONS);

export const planLesson = (name) => {
  const { point, window = WINDOW, ...curve } = LESSONS[name];
  return planSweep({
    curve,
    points: point ? [point] : [],
    window,
    seconds: SECONDS,
  });
};
