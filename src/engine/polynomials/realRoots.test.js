import * as fc from "fast-check";
import * as Rational from "../numbers/rational.js";
import { multiply } from "./polynomial.js";
import { realRoots } from "./realRoots.js";
import {
  compareRoots,
  compareRootTo,
  rootToNumber,
  signAtRoot,
} from "./root.js";

const SILVER = [-2, 0, 1];

test("finds exactly the roots (a ± √b) / c that a polynomial was built from", () => {
  const pair = fc.tuple(
    fc.integer({ min: -30, max: 30 }),
    fc.integer({ min: -20, max: 200 }),
    fc.integer({ min: 1, max: 1000 }),
  );
  fc.assert(
    fc.property(fc.array(pair, { minLength: 1, maxLength: 4 }), (pairs) => {
      const p = pairs
        .map(([a, b, c]) => [a * a - b, 0 - 2 * a * c, c * c])
        .reduce(multiply);
      const wanted = pairs
        .filter(([, b]) => b >= 0)
        .flatMap(([a, b, c]) => [-1, 1].map((s) => (a + s * b ** 0.5) / c))
        .sort((x, y) => x - y);
      const found = realRoots(p).flatMap((root) =>
        Array(root.multiplicity).fill(rootToNumber(root)),
      );
      expect(found).toEqual(wanted.map((x) => expect.closeTo(x, 12)));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test("parts two roots that differ in the 12th decimal", () => {
  // x¹⁰ − 2(100x − 1)²
  const roots = realRoots([-2, 400, -20000, 0, 0, 0, 0, 0, 0, 0, 1]);
  expect(roots.map((root) => compareRootTo(root, Rational.of(1, 100)))).toEqual(
    [-1, -1, 1, 1],
  );
  const gap = rootToNumber(roots[2]) - rootToNumber(roots[1]);
  expect(gap / 1e-12).toBeCloseTo(Math.SQRT2, 4);
});

test("gives the three roots of x³−3x+1 to full precision", () => {
  const wanted = [8, 4, 2].map((k) => 2 * Math.cos((k * Math.PI) / 9));
  expect(realRoots([1, -3, 0, 1]).map(rootToNumber)).toEqual(
    wanted.map((x) => expect.closeTo(x, 14)),
  );
});

test("knows a root that two polynomials share", () => {
  const [, root] = realRoots(SILVER);
  const others = realRoots(multiply(SILVER, [-3, 0, 0, 1]));
  expect(others.map((other) => compareRoots(root, other))).toEqual([1, 0, -1]);
  expect(signAtRoot([-4, 0, 0, 0, 1], root)).toBe(0);
});

test("finds the sign of a value that nearly cancels", () => {
  const [negative, positive] = realRoots(SILVER);
  expect(signAtRoot([-665857, 470832], positive)).toBe(-1);
  expect(signAtRoot([-1607521, 1136689], positive)).toBe(1);
  expect(signAtRoot([665857, 470832], negative)).toBe(1);
});
