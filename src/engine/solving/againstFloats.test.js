// Random inputs, judged by floating-point sampling that shares no algebra.
import * as fc from "fast-check";
import {
  compare,
  compile,
  expand,
  factor,
  parse,
  signOf,
  solve,
  toFloat,
} from "../index.js";
import { RADIANS } from "../testing/answers.js";
import { formulaPairs } from "../testing/formulas.js";

const RUNS = { seed: 5, numRuns: 400 };
const GRID = Array.from({ length: 400 }, (_, i) => -6.0137 + i * 0.03001);
// A zero without a crossing is likeliest here, where exact arithmetic judges.
const SIMPLE = [-2, -1, -0.5, 0, 0.5, 1, 2, 3, 4];
const COUNTS = Array.from({ length: 121 }, (_, i) => i - 60);

const floatOf = (text) => compile(parse(text, RADIANS).exact);
const isTame = (y) => Math.abs(y) < 1e6;
const isNear = (a, b) => Math.abs(a - b) <= 1e-6 * (1 + Math.abs(a));

const bisect = (f, from, to) => {
  let [low, high] = [from, to];
  for (let step = 0; step < 60; step++) {
    const middle = (low + high) / 2;
    if (f(middle) * f(low) > 0) low = middle;
    else high = middle;
  }
  return low;
};

/** Clear crossings only: a pole or a jump does not come near zero. */
const crossingsOf = (f) =>
  GRID.slice(1)
    .map((to, i) => [GRID[i], to])
    .filter(([from, to]) => f(from) * f(to) < -1e-12)
    .map(([from, to]) => bisect(f, from, to))
    .filter((x) => Math.abs(f(x)) < 1e-9);

const isInside = (x, { from, to }) =>
  (!from || toFloat(from) <= x + 1e-6) && (!to || x - 1e-6 <= toFloat(to));

// Floats cannot tell a hole from a crossing, so one is excused near the holes
// that these formulas have: at simple numbers and at simple parts of π.
const mayBeHole = (x) =>
  [x, x * x, x / Math.PI].some((it) => isNear(it * 12, Math.round(it * 12)));

test("a list of solutions holds every crossing and nothing else", () => {
  let answered = 0;
  const check = ([left, right]) => {
    const { exact } = solve([`${left}=${right}`], RADIANS);
    const { solutions, families, intervals, isInfinite } = exact ?? {};
    if (!exact || (isInfinite && families.length + intervals.length === 0))
      return;
    answered++;
    const [f, g] = [left, right].map(floatOf);
    const points = [
      ...solutions.map(({ x }) => toFloat(x)),
      ...families.flatMap(({ values }) => COUNTS.map(compile(values.x, ["k"]))),
    ];
    const isListed = (x) =>
      points.some((point) => isNear(point, x)) ||
      intervals.some((interval) => isInside(x, interval));
    const gap = (x) => f(x) - g(x);
    const isApart = (x) =>
      isTame(f(x)) && Math.abs(gap(x)) > 1e-3 * (1 + Math.abs(f(x)));
    const missed = crossingsOf(gap).filter(
      (x) => !isListed(x) && !mayBeHole(x),
    );
    expect(missed).toEqual([]);
    expect(
      [...points, ...GRID.filter(isListed)].filter(
        (x) => Math.abs(x) < 50 && isApart(x),
      ),
    ).toEqual([]);
    const solves = (x) =>
      signOf(`${left}-(${right})`, { ...RADIANS, scope: { x: `${x}` } })
        .exact === 0;
    expect(SIMPLE.filter((x) => solves(x) && !isListed(x))).toEqual([]);
  };
  fc.assert(fc.property(formulaPairs, check), RUNS);
  expect(answered).toBeGreaterThan(RUNS.numRuns / 3);
});

const expectSameValues = (f, g) =>
  expect(
    GRID.filter((x) => isTame(f(x)) && isTame(g(x)) && !isNear(f(x), g(x))),
  ).toEqual([]);

test("a verdict of Compare holds at every sample", () => {
  const check = ([left, right]) => {
    const { exact, example } = compare(left, right, RADIANS);
    const [f, g] = [left, right].map(floatOf);
    if (exact === "different") expect(example.left).not.toEqual(example.right);
    else if (exact) expectSameValues(f, g);
    if (exact === "equal")
      expect(GRID.filter((x) => isTame(f(x)) !== isTame(g(x)))).toEqual([]);
  };
  fc.assert(fc.property(formulaPairs, check), RUNS);
});

test.each([expand, factor])(
  "%p keeps the value, and Compare agrees",
  (rewrite) => {
    const check = ([left, right]) => {
      const input = `(${left})*(${right})-(${right})`;
      const { exact, mayBeWider } = rewrite(input, RADIANS);
      if (!exact) return;
      expectSameValues(floatOf(input), compile(exact));
      const allowed = mayBeWider
        ? ["equal", "equalWhereDefined", undefined]
        : ["equal", undefined];
      const verdict = compare(input, exact, RADIANS);
      if (verdict.example?.left) expect(allowed).toContain(verdict.exact);
    };
    fc.assert(fc.property(formulaPairs, check), { ...RUNS, numRuns: 200 });
  },
);
