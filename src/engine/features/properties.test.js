import * as fc from "fast-check";
import { compile, parse } from "../index.js";
import { RADIANS, search } from "../testing/features.js";

const SEED = 20270106;

const knownRoot = fc.oneof(
  fc
    .tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: 7, max: 12 }))
    .map(([top, bottom]) => ({
      factor: `${bottom}x-(${top})`,
      roots: [top / bottom],
    })),
  fc
    .constantFrom(2, 3, 5, 7, 11)
    .map((n) => ({ factor: `x^2-${n}`, roots: [-Math.sqrt(n), Math.sqrt(n)] })),
  fc
    .integer({ min: 2, max: 9 })
    .map((n) => ({ factor: `e^x-${n}`, roots: [Math.log(n)] })),
  fc
    .integer({ min: -2, max: 2 })
    .map((n) => ({ factor: `atan(x-(${n})π)`, roots: [n * Math.PI] })),
);

const rootless = fc.constantFrom(
  "1",
  "-3",
  "e^(-x)",
  "1/(x^2+1)",
  "2+sin(x)",
  "√(x+11)",
);

test("a function built from known roots has exactly those zeros", () => {
  const powers = fc.uniqueArray(
    fc.tuple(knownRoot, fc.integer({ min: 1, max: 3 })),
    {
      minLength: 1,
      maxLength: 4,
      selector: ([{ roots }]) => roots[0] + 0,
    },
  );
  const hasThoseZeros = (factors, rest) => {
    const input = `(${rest})*${factors.map(([{ factor }, n]) => `(${factor})^${n}`).join("*")}`;
    const expected = factors
      .flatMap(([{ roots }, n]) =>
        roots.map((x) => ({ x, isTouching: n % 2 === 0 })),
      )
      .sort((a, b) => a.x - b.x);
    const zeros = search(input).features.filter(({ type }) => type === "zero");
    expect(
      zeros.map(({ x, isTouching }) => ({ x: x.value, isTouching })),
    ).toEqual(
      expected.map(({ x, isTouching }) => ({
        x: expect.closeTo(x, 12),
        isTouching,
      })),
    );
    expect(zeros.every(({ x }) => x.exact)).toBe(true);
  };
  fc.assert(fc.property(powers, rootless, hasThoseZeros), {
    seed: SEED,
    numRuns: 100,
  });
});

const SAMPLES = Array.from({ length: 1000 }, (_, i) => (i + 0.377) / 100 - 5);
const BREAKS = ["asymptote", "hole", "jump", "endpoint"];
const NOISE = 1e-9;

const inner = fc.constantFrom(
  "x",
  "2x-1",
  "3-x",
  "x/2+1",
  "x^2-2",
  "4-x^2",
  "x^2+x+1",
);
const outer = fc.constantFrom(
  "",
  "sin",
  "cos",
  "exp",
  "ln",
  "sqrt",
  "cbrt",
  "abs",
  "atan",
  "1/",
);
const part = fc
  .tuple(outer, inner)
  .map(([name, argument]) => `(${name}(${argument}))`);
const curve = fc
  .tuple(part, fc.constantFrom("+", "-", "*", "/"), part)
  .map((it) => it.join(""));

/** What dense samples show that the features do not, and the reverse. */
const disagreements = (input, { features, curves }) => {
  const f = compile(parse(input, RADIANS).exact);
  const isListed = (from, to, types) =>
    features.some(
      ({ type, x, to: end = x }) =>
        [...types, ...BREAKS].includes(type) &&
        x.value <= to &&
        end.value >= from,
    );
  const missed = SAMPLES.slice(2).filter((after, i) => {
    const [before, x] = SAMPLES.slice(i, i + 2);
    const [a, b, c] = [before, x, after].map((at) => f(at));
    const turn =
      (b - a) * (b - c) > NOISE * (1 + b * b) &&
      (b > a ? "maximum" : "minimum");
    return (
      (a * b < -(NOISE ** 2) && !isListed(before, x, ["zero"])) ||
      (turn && !isListed(before, after, [turn])) ||
      (Number.isNaN(a) !== Number.isNaN(b) && !isListed(before, x, []))
    );
  });
  const invented = features.filter(({ type, x, y }) => {
    const side = { minimum: 1, maximum: -1 }[type];
    const beside = [-1e-5, 1e-5].map((offset) => f(x.value + offset));
    if (side)
      return !beside.every(
        (it) => side * (it - y.value) > -NOISE * (1 + Math.abs(it)),
      );
    return (
      type === "zero" &&
      Math.abs(f(x.value)) > Math.min(...beside.map(Math.abs)) + NOISE
    );
  });
  const againstTrend = curves[0].trends.filter(({ from, to, trend }) => {
    const heights = SAMPLES.filter((x) => x > from.value && x < to.value).map(
      (x) => f(x),
    );
    const direction = { rising: 1, falling: -1, constant: 0 }[trend];
    return heights.some(
      (y, i) => direction * (y - heights[i - 1]) < -NOISE * (1 + Math.abs(y)),
    );
  });
  return [...missed, ...invented, ...againstTrend];
};

test("nearly all school curves are proven complete, and dense samples agree", () => {
  const results = fc
    .sample(curve, { seed: SEED, numRuns: 200 })
    .map((input) => ({ input, result: search(input, { from: -5, to: 5 }) }));
  const complete = results.filter(({ result }) => result.isComplete);
  expect(complete.length).toBeGreaterThanOrEqual(196);
  for (const { input, result } of complete)
    expect([input, disagreements(input, result)]).toEqual([input, []]);
});
