import * as fc from "fast-check";
import { expand, factor, toText } from "../index.js";
import { RADIANS } from "../testing/answers.js";

const factored = (input) => toText(factor(input, RADIANS).exact, RADIANS);

test.each([
  ["6x²+x−2", "(2x-1)(3x+2)"],
  ["2x³−18x", "2x(x-3)(x+3)"],
  ["x⁴+4", "(x^2-2x+2)(x^2+2x+2)"],
  ["9-x^2", "-(x-3)(x+3)"],
  ["x^2-1/4", "(2x-1)(2x+1)/4"],
  ["(x^2+x)(x+1)", "x(x+1)^2"],
  ["(x+1)^500", "(x+1)^500"],
  ["(x^2-1)/(x^2+2x+1)", "(x-1)/(x+1)"],
  ["a*x+a*y+b*x+b*y", "(a+b)(x+y)"],
  ["(x+y+z)^3-x^3-y^3-z^3", "3(x+y)(x+z)(y+z)"],
  ["a^2-b^2+c^2-d^2+2a*c-2b*d", "(a-b+c-d)(a+b+c+d)"],
  ["x-x", "0"],
  ["504", "2^3*3^2*7"],
  ["-12", "-2^2*3"],
  ["3/4", "3/4"],
])("%s factors into %s", (input, wanted) => {
  expect(factored(input)).toBe(wanted);
  expect(factor(input, RADIANS).isComplete).toBe(true);
  expect(factor(input, RADIANS).isIrreducible).toBeFalsy();
});

test.each(["x²+1", "x^4+1", "x^5-x-1", "x^2+y^2+2x", "6x+9", "(x+√2)(x-√2)"])(
  "%s is proven irreducible",
  (input) => {
    expect(factor(input, RADIANS).isIrreducible).toBe(true);
  },
);

test.each([
  ["π*r^2+π*r*l", "πr(l+r)"],
  ["(2^61-1)*(2^89-1)", "1427247692705959880439315947500961989719490561"],
  ["sin(x)^2-1", "(sin(x)-1)(sin(x)+1)"],
  ["e^(2x)-1", "(e^x-1)(e^x+1)"],
  ["e^(3x)-1", "(e^x-1)(e^(2x)+e^x+1)"],
  ["9^x-4*3^x+3", "(3^x-3)(3^x-1)"],
  ["x*e^(-x)+e^(-x)", "e^(-x)*(x+1)"],
])("%s gives %s without claiming to be done", (input, wanted) => {
  expect(factored(input)).toBe(wanted);
  expect(factor(input, RADIANS).isComplete).toBe(false);
});

test.each(["x^2-2√2*x+2", "e^x+1", "x^1000000-1", "x^200-x-1"])(
  "%s is never called irreducible without a proof",
  (input) => {
    expect(factor(input, RADIANS)).toEqual({ noExactAnswer: true });
  },
);

test("a product in three letters factors as its parts do", () => {
  const term = fc
    .tuple(
      fc.integer({ min: 1, max: 5 }),
      fc.constantFrom("1", "x", "y", "z", "x^2", "x*y", "y^2", "y*z"),
    )
    .map((parts) => parts.join("*"));
  const part = fc
    .tuple(
      term,
      fc.constantFrom("+", "-"),
      term,
      fc.constantFrom("+", "-"),
      term,
    )
    .map((parts) => `(${parts.join("")})`);
  fc.assert(
    fc.property(fc.array(part, { minLength: 2, maxLength: 3 }), (parts) => {
      const product = parts.join("*");
      expect(factored(expand(product, RADIANS).exact)).toBe(factored(product));
    }),
    { seed: 6, numRuns: 200 },
  );
});
