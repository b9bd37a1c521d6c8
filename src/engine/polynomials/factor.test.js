import * as fc from "fast-check";
import { attempt } from "../outcome.js";
import { factorPolynomial } from "./factor.js";
import { multiply, power, primitive } from "./polynomial.js";

const listed = (factors) =>
  factors
    .flatMap(({ polynomial, multiplicity }) =>
      Array(multiplicity).fill(`${polynomial}`),
    )
    .sort();

const powerMinusOne = (n) => [-1, ...Array(n - 1).fill(0), 1];

// By Eisenstein's criterion at 3, each of these is irreducible.
const irreducible = (size) =>
  fc
    .tuple(
      fc.integer({ min: -size, max: size }),
      fc.array(fc.integer({ min: -size, max: size }), { maxLength: 4 }),
      fc.integer({ min: 0, max: size }),
    )
    .map(([constant, middle, top]) =>
      primitive([9 * constant + 3, ...middle.map((c) => 3 * c), 3 * top + 1]),
    );

test.each([2, 40, 1e9])(
  "recovers irreducible factors with coefficients near %d",
  (size) => {
    const factors = fc.array(
      fc.record({
        polynomial: irreducible(size),
        multiplicity: fc.constantFrom(1, 1, 1, 2, 3),
      }),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(factors, (built) => {
        const product = built
          .map(({ polynomial, multiplicity }) =>
            power(polynomial, multiplicity),
          )
          .reduce(multiply, [-6]);
        expect(listed(factorPolynomial(product))).toEqual(listed(built));
      }),
      { seed: 1, numRuns: 150 },
    );
  },
);

test.each([
  ["x⁴+4", [4, 0, 0, 0, 1], 2],
  ["x⁴+1, which splits modulo every prime", [1, 0, 0, 0, 1], 1],
  ["the polynomial of √2+√3+√5", [576, 0, -960, 0, 352, 0, -40, 0, 1], 1],
  ["x⁵−x³", [0, 0, 0, -1, 0, 1], 5],
  ["x³⁰−1", powerMinusOne(30), 8],
  ["x⁶⁰−1", powerMinusOne(60), 12],
  ["x¹⁰⁰−1", powerMinusOne(100), 9],
  ["a constant", [7], 0],
])("counts the factors of %s within the budget", (_, p, count) => {
  expect(attempt(() => listed(factorPolynomial(p)))).toHaveLength(count);
});
