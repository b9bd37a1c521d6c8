import { linesPath } from "./paths.js";
import { traceCurve } from "./traceCurve.js";

const viewOf = (shift = 0) => {
  const window = { xMin: shift - 10, xMax: shift + 10, yMin: -10, yMax: 10 };
  return {
    window,
    toX: (x) => (x - window.xMin) * 18,
    toY: (y) => 180 - y * 18,
    top: 0,
    bottom: 360,
  };
};

const SHIFTS = Array.from({ length: 40 }, (_, i) => i * 0.0731 - 1.462);

const visibleSegments = (curve, view) =>
  traceCurve(curve, view)
    .flatMap((line) => line.slice(1).map((end, i) => [line[i], end]))
    .filter(([a, b]) => Math.max(a.py, b.py) > 0 && Math.min(a.py, b.py) < 360);

test.each([
  ["1/(x-2)", (x) => 1 / (x - 2), 2],
  ["a faint pole", (x) => 0.001 / (x - 1.03), 1.03],
  ["tan", Math.tan, Math.PI / 2],
  ["floor", Math.floor, 3],
  ["a small jump on a slope", (x) => x + Math.sign(x - 1) / 10, 1],
  ["floor plus ceil", (x) => Math.floor(x) + Math.ceil(x), 0],
])("%s is never bridged, wherever the window is dragged", (_, at, place) => {
  for (const shift of SHIFTS) {
    const bridges = visibleSegments({ at }, viewOf(shift)).filter(
      ([a, b]) => a.x < place - 1e-13 && b.x > place + 1e-13,
    );
    expect(bridges).toEqual([]);
  }
});

test.each([
  ["a steep line", (x) => 1000 * x],
  ["a cube root", Math.cbrt],
  ["a corner", (x) => 5 * Math.abs(x - 2)],
  ["a fast wave", (x) => 5 * Math.sin(10 * x)],
])("%s stays one line", (_, at) => {
  for (const shift of SHIFTS)
    expect(traceCurve({ at }, viewOf(shift))).toHaveLength(1);
});

test("a semicircle comes down to the axis at both ends", () => {
  for (const shift of SHIFTS) {
    const at = (x) => Math.sqrt(25 - x * x);
    const [line] = traceCurve({ at }, viewOf(shift));
    expect(line[0].py).toBeGreaterThan(179.5);
    expect(line.at(-1).py).toBeGreaterThan(179.5);
  }
});

test.each([
  ["log", Math.log10],
  ["ln|x|", (x) => Math.log(Math.abs(x))],
])("%s leaves through the bottom", (_, at) => {
  for (const shift of SHIFTS) {
    const points = traceCurve({ at }, viewOf(shift)).flat();
    expect(Math.max(...points.map(({ py }) => py))).toBeGreaterThan(360);
  }
});

const highest = (curve, shift) =>
  Math.min(
    ...traceCurve(curve, viewOf(shift))
      .flat()
      .map(({ py }) => py),
  );

test("a peak narrower than a pixel keeps its height", () => {
  const at = (x) => 8 / (1 + 1e6 * (x - 1.37) ** 2);
  for (const shift of SHIFTS) expect(highest({ at }, shift)).toBeCloseTo(36, 0);
});

test("a peak that no sample feels is drawn once it is proven", () => {
  const at = (x) => 8 * Math.exp(-1e9 * (x - 1.37) ** 2);
  expect(highest({ at, through: [1.37] }, 0)).toBe(36);
});

test("a proven asymptote breaks a line that looks straight", () => {
  const at = (x) => x + 1e-9 / (x - 1);
  expect(traceCurve({ at, breaks: [1] }, viewOf())).toHaveLength(2);
});

test("rounding errors beside a hole draw no spike", () => {
  const at = (x) => (10 * (1 - Math.cos(x))) / x ** 2;
  const nearHole = traceCurve({ at }, viewOf())
    .flat()
    .filter(({ x }) => Math.abs(x) < 0.3);
  for (const { py } of nearHole) expect(Math.abs(py - 90)).toBeLessThan(1);
});

test.each([
  ["sin(1000x)", (x) => Math.sin(1000 * x)],
  ["tan(1000x)", (x) => Math.tan(1000 * x)],
  ["sin(1/x)", (x) => Math.sin(1 / x)],
  ["x^1000", (x) => x ** 1000],
  ["a dotted domain", (x) => Math.sqrt(Math.sin(500 * x))],
])("%s takes a bounded number of samples", (_, formula) => {
  const at = jest.fn(formula);
  const view = viewOf();
  expect(linesPath(traceCurve({ at }, view), view)).not.toMatch(/NaN|Inf/);
  expect(at.mock.calls.length).toBeLessThan(20_000);
});

test("a path is cut off at the frame", () => {
  const line = [
    { px: 0, py: -100 },
    { px: 30, py: 200 },
    { px: 40, py: 300 },
  ];
  expect(linesPath([line], { top: 0, bottom: 100 })).toBe("M10 0L20 100");
});
