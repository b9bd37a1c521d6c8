import * as fc from "fast-check";
import { layOutPlot } from "./layOutPlot.js";
import { formatTick } from "./ticks.js";

const BASE = {
  width: 320,
  height: 240,
  fontSize: 13,
  decimalSign: ",",
  axisNames: { x: "x", y: "y" },
};

test.each([
  [0.1 + 0.2, "0,3"],
  [-2500, "−2500"],
  [2.5e9, "2,5E9"],
  [-1e-9, "−1E−9"],
])("%d is written as %s", (value, text) => {
  expect(formatTick(value, ",")).toBe(text);
});

const xLabels = (xMin, xMax, xTicks) =>
  layOutPlot({ ...BASE, window: { xMin, xMax, yMin: 0, yMax: 1 }, xTicks })
    .xTicks.map(({ text }) => text)
    .join(" ");

test("an axis has one notation", () => {
  expect(xLabels(0, 1.1e7)).toBe("0 2E6 4E6 6E6 8E6 1E7");
  expect(xLabels(-10, 10, "pi")).toBe("−3π −2π −π 0 π 2π 3π");
  expect(xLabels(-2, 7, "pi")).toBe("−π/2 0 π/2 π 3π/2 2π");
  expect(xLabels(0, 0.1, "pi")).toBe("0 0,02 0,04 0,06 0,08 0,1");
});

test("a count is never ticked at a half", () => {
  const window = { xMin: 0, xMax: 1, yMin: 0, yMax: 2.2 };
  const plot = layOutPlot({ ...BASE, window, axes: "edges", yTicks: "whole" });
  expect(plot.yTicks.map(({ text }) => text)).toEqual(["0", "1", "2"]);
});

test("labels never overlap or leave the frame", () => {
  const range = fc
    .tuple(
      fc.integer({ min: -3000, max: 3000 }),
      fc.integer({ min: -9, max: 9 }),
    )
    .map(([start, size]) =>
      [start / 1000, start / 1000 + 1.7].map((end) => end * 10 ** size),
    );
  const axes = fc.constantFrom("origin", "edges");
  const fontSize = fc.constantFrom(13, 19.5);
  fc.assert(
    fc.property(
      range,
      range,
      axes,
      fontSize,
      ([xMin, xMax], [yMin, yMax], axes, fontSize) => {
        const window = { xMin, xMax, yMin, yMax };
        const { labels } = layOutPlot({ ...BASE, window, axes, fontSize });
        expect(labels.length).toBeGreaterThan(3);
        labels.forEach((a, i) => {
          expect(a.left >= 0 && a.right <= 320).toBe(true);
          expect(a.top >= 0 && a.bottom <= 240).toBe(true);
          const clashes = labels
            .slice(0, i)
            .filter(
              (b) =>
                a.left < b.right &&
                b.left < a.right &&
                a.top < b.bottom &&
                b.top < a.bottom,
            );
          expect(clashes).toEqual([]);
        });
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
