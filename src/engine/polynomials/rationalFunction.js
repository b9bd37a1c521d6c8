import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import { spend } from "../outcome.js";
import * as Polynomial from "./polynomial.js";

const { degree, divideExactly, multiply } = Polynomial;
const MAX_DEGREE = 2000;
const MAX_POWER_OF_SUM = 200;
const STEPS_PER_NODE = 4;
const ONE = [1];

const constant = ({ numerator, denominator }) => [
  numerator === 0 ? [] : [numerator],
  [denominator],
];

const isSum = (p) => p.filter((c) => c !== 0).length > 1;

const addFractions = ([a, b], [c, d]) =>
  Polynomial.equals(b, d)
    ? [Polynomial.add(a, c), b]
    : [Polynomial.add(multiply(a, d), multiply(c, b)), multiply(b, d)];

const multiplyFractions = ([a, b], [c, d]) => [multiply(a, c), multiply(b, d)];

const lowestTerms = (fraction) => {
  const [top, bottom] = fraction;
  if (bottom.length === 1 && bottom[0] === 1) return fraction;
  const common = Polynomial.gcd(top, bottom);
  const parts = [top, bottom].map((p) =>
    degree(common) ? divideExactly(p, common) : p,
  );
  const size = Integer.gcd(...parts.map(Polynomial.content));
  const unit = Polynomial.lead(parts[1]) < 0 ? Integer.negate(size) : size;
  return unit === 1 ? parts : parts.map((p) => divideExactly(p, [unit]));
};

const wholeNumberOf = (fraction) => {
  const [top, bottom] = lowestTerms(fraction);
  const isWhole = degree(top) < 1 && Polynomial.equals(bottom, ONE);
  return isWhole ? (top[0] ?? 0) : undefined;
};

/**
 * `expr` as a quotient of integer polynomials in lowest terms, or undefined if
 * it is none. As typed it is undefined exactly at the roots of `excluded`.
 */
export const toRationalFunction = (expr, name) => {
  const excluded = [];

  const exclude = (p) => {
    if (degree(p) !== 0) excluded.push(p);
  };

  const invert = ([top, bottom]) => {
    exclude(top);
    // After a division by zero the value no longer matters.
    return [bottom, top.length ? top : ONE];
  };

  const raise = (base, exponent) => {
    const times = wholeNumberOf(exponent);
    if (times === undefined) return undefined;
    const size = Integer.abs(times);
    if (size > MAX_DEGREE / Math.max(...base.map(degree), 0.1))
      return undefined;
    if (size > MAX_POWER_OF_SUM && base.some(isSum)) return undefined;
    if (times === 0) exclude(base[0]);
    return (times < 0 ? invert(base) : base).map((p) =>
      Polynomial.power(p, size),
    );
  };

  const COMBINE = {
    sum: (terms) => terms.reduce(addFractions),
    product: (factors) => factors.reduce(multiplyFractions),
    negate: ([[top, bottom]]) => [Polynomial.scale(top, -1), bottom],
    quotient: ([top, bottom]) => multiplyFractions(top, invert(bottom)),
    power: ([base, exponent]) => raise(base, exponent),
  };

  const convert = (part) => {
    spend(STEPS_PER_NODE);
    if (part.type === "number")
      return constant(Rational.fromDecimal(part.text));
    if (part.type === "variable")
      return part.name === name ? [[0, 1], ONE] : undefined;
    const combine = COMBINE[part.type];
    if (!combine) return undefined;
    const args = [];
    for (const arg of part.args) {
      const fraction = convert(arg);
      if (!fraction) return undefined;
      args.push(fraction);
    }
    return combine(args);
  };

  const fraction = convert(expr);
  if (!fraction) return undefined;
  const [numerator, denominator] = lowestTerms(fraction);
  return { numerator, denominator, excluded };
};
