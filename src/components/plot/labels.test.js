import * as fc from "fast-check";
import { labelDots } from "./labels.js";

const PLOT = { width: 320, height: 240, fontSize: 13, labels: [] };

const along = (dot, slope, distance) => ({
  px: dot.px + distance,
  py: dot.py + slope * distance,
});

test("the name of a crossing lies on neither line", () => {
  const dot = { px: 160, py: 120, label: "E" };
  const slope = fc.integer({ min: -50, max: 50 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.tuple(slope, slope), (slopes) => {
      const traces = slopes.map((each) => ({
        lines: [[along(dot, each, -100), along(dot, each, 100)]],
      }));
      const [{ left, right, top, bottom }] = labelDots([dot], traces, PLOT);
      for (const each of slopes) {
        const ends = [left, right].map((px) => along(dot, each, px - 160).py);
        expect(Math.max(...ends) <= top || Math.min(...ends) >= bottom).toBe(
          true,
        );
      }
    }),
    { seed: 5 },
  );
});

test("two dots close together both keep their name", () => {
  const dots = [
    { px: 160, py: 120, label: "E" },
    { px: 163, py: 119, label: "E′" },
  ];
  const [a, b] = labelDots(dots, [], PLOT);
  expect(
    a.right < b.left ||
      b.right < a.left ||
      a.bottom <= b.top ||
      b.bottom <= a.top,
  ).toBe(true);
});
