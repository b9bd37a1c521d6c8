import * as fc from "fast-check";
import { fitWindow } from "../../index.js";
import { RADIANS } from "../../testing/features.js";

const SEED = 20270115;
const STANDARD = { xMin: -10, xMax: 10, yMin: -10, yMax: 10 };

const fit = (inputs, options) =>
  fitWindow(inputs.split(" & "), { ...RADIANS, current: STANDARD, ...options });

/** The window holds the points, and is at most `slack` times the size of their box. */
const expectSnug = ({ xMin, xMax, yMin, yMax }, points, slack) =>
  [
    [xMin, xMax],
    [yMin, yMax],
  ].forEach(([least, most], axis) => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    expect(least).toBeLessThan(low);
    expect(most).toBeGreaterThan(high);
    expect(most - least).toBeLessThan(slack * (high - low));
  });

test.each([
  ["20x-5x^2", "0 0, 2 20, 4 0"],
  ["(x-1000)(x-1002)", "1000 0, 1001 -1, 1002 0"],
  ["50*1.02^x", "0 50, 35 100, -35 25"],
  ["90-70*0.95^x", "0 20, 50 85"],
  ["e^(-(x-178)^2/128)", "160 0.08, 178 1, 196 0.08"],
  ["230sin(120πx)", "0.00417 230, 0.0125 -230"],
  ["e^(-x)*sin(x)", "0.8 0.32, 3.9 -0.014"],
  ["log(2x-4)+1", "2.05 0, 4 1.6"],
  ["3x+120 & 5x", "0 0, 60 300, -40 0"],
  ["12.5+0.15x", "-83.3 0, 80 24.5"],
  ["60x", "0 0, 10 600"],
  ["tan(x)", "0.7 0.84, 2.4 -0.92"],
  ["tan(x+π)", "0.7 0.84, 2.4 -0.92"],
  ["e^x-8e^(-x)", "0 -7, 1.5 2.7"],
  ["x^(1/x)", "0 0, 2.72 1.44, 20 1.16"],
  ["binomcdf(200,0.3,x)", "50 0.07, 70 0.95"],
])("the window for %s is snug around %s", (inputs, points) => {
  const pairs = points.split(", ").map((it) => it.split(" ").map(Number));
  expectSnug(fit(inputs), pairs, 6);
});

test("a parabola of any size and place is found, in round numbers", () => {
  const size = fc.integer({ min: -4, max: 6 }).map((n) => 10 ** n);
  const whole = fc.integer({ min: -9, max: 9 });
  const isFound = (across, up, start, gap) => {
    fc.pre(gap !== 0);
    const [a, b] = [start, start + gap].map((it) => it * across);
    const input = `${up.toFixed(4)}(x/${across.toFixed(4)}-(${start}))(x/${across.toFixed(4)}-(${start + gap}))`;
    const window = fit(input);
    const top = [(a + b) / 2, (-up * gap * gap) / 4];
    expectSnug(window, [[a, 0], [b, 0], top], 150);
    for (const edge of Object.keys(STANDARD))
      expect(Number(window[edge].toPrecision(3))).toBe(window[edge]);
  };
  fc.assert(fc.property(size, size, whole, whole, isFound), {
    seed: SEED,
    numRuns: 60,
  });
});

test.each([
  "x^2-4",
  "sin(x)",
  "|x-2|",
  "1/x",
  "tan(x)",
  "3",
  "x^5",
  "2x+0.01",
  "e^x",
  "x*sin(x)",
])("the standard window is good for %s", (inputs) =>
  expect(fit(inputs).isCurrentGood).toBe(true),
);

test.each([
  "20x-5x^2",
  "sin(100πx)",
  "20+60*0.9^x",
  "(12x+1)/(x-3)",
  "x & 0.9x+2",
  "(x^2-3x+2)/(x-4)",
  "ln(x)/x",
  "3x+25",
  "60x",
  "10log(x/10^-12)",
  "e^(-x^2/2)/√(2π)",
  "binompdf(10,0.5,x)",
])("the standard window is not good for %s", (inputs) =>
  expect(fit(inputs).isCurrentGood).toBe(false),
);

test("a sine in degrees needs a wider window", () => {
  expect(fit("sin(x)", { angle: "deg" }).isCurrentGood).toBe(false);
});

test("without derivatives no inflection point is given away", () => {
  const { points } = fit("x^3+1", { allowDerivatives: false });
  expect(points).toEqual([{ type: "zero", x: -1, y: 0 }]);
});

test("a curve that is nowhere has no window, and a fault names its input", () => {
  expect(fit("√(-1-x^2)")).toEqual({ noExactAnswer: true });
  expect(fit("x & x+")).toMatchObject({ error: "syntax", index: 1 });
});

test("an average cost is shown for positive amounts too", () => {
  const { xMin, xMax } = fit("4+1500/x");
  expect(xMax).toBeGreaterThanOrEqual(-xMin);
});
