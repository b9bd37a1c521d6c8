import * as fc from "fast-check";
import { Expr, evaluate, signOf, toDecimal, toText } from "../index.js";
import { DEGREES, RADIANS } from "./testing/answer.js";
import { anyTree, surdTree } from "./testing/arbitraries.js";
import {
  UNDEFINED,
  UNSURE,
  normalise,
  referenceOf,
} from "./testing/reference.js";

const { difference, product, quotient, sum } = Expr;

const check = (numRuns, ...parts) =>
  fc.assert(fc.property(...parts), { seed: 20_262, numRuns });

const defined = (trees) => trees.filter((tree) => evaluate(tree).exact);

const OPTIONS = fc.constantFrom(DEGREES, RADIANS, {
  ...DEGREES,
  language: "nl",
});

describe.each([
  ["roots", defined(surdTree(1))],
  ["any values", defined(anyTree(1))],
])("the field laws hold exactly for %s", (_, value) => {
  const expectEqual = (left, right) =>
    expect(signOf(difference(left, right))).toEqual({ exact: 0 });

  it("in sums and products", () =>
    check(150, value, value, value, (a, b, c) => {
      expectEqual(sum([sum([a, b]), c]), sum([c, sum([b, a])]));
      expectEqual(product([product([a, b]), c]), product([product([c, b]), a]));
      expectEqual(
        product([a, sum([b, c])]),
        sum([product([a, b]), product([a, c])]),
      );
    }));

  it("in quotients", () =>
    check(150, value, value, (a, b) => {
      fc.pre(signOf(b).exact !== 0);
      expectEqual(product([quotient(a, b), b]), a);
    }));
});

it("a printed result reads back as the same number", () =>
  check(500, defined(anyTree(2)), OPTIONS, (tree, options) => {
    const text = toText(evaluate(tree, options).exact, options);
    const digits = { ...options, digits: 40 };
    expect(toDecimal(text, digits)).toEqual(toDecimal(tree, digits));
  }));

it("an inverse function keeps its unit where it shares a root", () => {
  const inverse = fc.constantFrom("atan(2)", "asin(2/7)", "acos(-0.6)");
  const other = fc.constantFrom("3", "0.7", "π", "e", "ln(6)", "atan(3)");
  const exponent = fc.constantFrom("1/2", "1/3", "-1/2", "-5/6");
  check(200, inverse, other, exponent, OPTIONS, (a, b, times, { angle }) => {
    const input = `${a}^(${times})*${b}^(${times})`;
    expect(toDecimal(evaluate(input, { angle }).exact)).toEqual(
      toDecimal(input, { angle }),
    );
  });
});

it.each([
  [10, 3],
  [50, 2],
])("%i digits and the domain agree with decimal.js", (digits, depth) =>
  check(200, anyTree(depth), (tree) => {
    const expected = referenceOf(tree, digits);
    const { exact, error } = evaluate(tree, RADIANS);
    fc.pre(
      expected !== UNSURE && (expected !== UNDEFINED || !!(exact || error)),
    );
    const got = exact
      ? normalise(toDecimal(exact, { digits }).text)
      : UNDEFINED;
    expect(got).toBe(expected);
  }),
);

it.each(["sin", "cos", "tan", "asin", "acos", "atan", "ln"])(
  "100 digits of %s agree with decimal.js",
  (type) =>
    check(10, fc.integer({ min: 1, max: 996 }), (above) => {
      const tree = Expr.node(
        type,
        quotient(Expr.integer(above), Expr.number("997")),
      );
      expect(normalise(toDecimal(tree, { digits: 100 }).text)).toBe(
        referenceOf(tree, 100),
      );
    }),
);

it("random text ends in an outcome", () => {
  const pieces =
    "0 1 2 9 . , ; E + - * / ^ ! % ° ( ) | √ ∛ π e ² x sin( tan( acos( ln( log( nCr( round( root(";
  const keys = fc.array(fc.constantFrom(" ", ...pieces.split(" ")), {
    maxLength: 9,
  });
  const text = fc.oneof(fc.string({ unit: "binary" }), {
    arbitrary: keys.map((typed) => typed.join("")),
    weight: 9,
  });
  check(5000, text, OPTIONS, (input, options) => {
    const { exact, error, noExactAnswer } = evaluate(input, options);
    expect([exact, error, noExactAnswer].filter(Boolean)).toHaveLength(1);
  });
});
