// What comes out of a root: √(50x³) is 5x·√(2x).
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { ratioValue } from "../polynomials/values.js";
import * as Fraction from "./fraction.js";
import { absKernel, splitFraction } from "./functions.js";
import { termwiseSign } from "./signs.js";

/** A denominator comes out only as a whole, so that √(x/2) stays. */
const numberOutOfRoot = (constant, index) => {
  const ratio = Value.asRational(constant);
  if (!ratio) return Value.ONE;
  const { numerator, denominator } = Rational.abs(ratio);
  const [above, below] = [numerator, denominator].map((whole) =>
    Value.power(ratioValue(whole), ratioValue(1, index)),
  );
  return Value.asRational(below)
    ? Value.divide(Value.fromRational(above[0].coefficient), below)
    : Value.ONE;
};

/** The root of a nonzero fraction is `outside` times the root of `inside`, wherever it is defined. */
export const outOfRoot = (ring, radicand, index) => {
  const { constant, factors } = splitFraction(radicand);
  const isEven = index % 2 === 0;
  const signed = factors.filter(({ multiplicity }) => multiplicity % 2);
  const isPositive = Value.decideSign(constant) > 0;
  const number = numberOutOfRoot(constant, index);
  const outside = [
    Fraction.constant(isEven || isPositive ? number : Value.negate(number)),
  ];
  const inside = [
    Fraction.constant(constant),
    Fraction.power(outside[0], -index),
  ];

  for (const factor of factors) {
    const { polynomial, multiplicity } = factor;
    const base = Fraction.fromPolynomial(polynomial);
    // √(x²y) is defined at x = 0 for any y, and |x|·√y is not.
    const losesDomain =
      isEven &&
      multiplicity > 0 &&
      multiplicity % index === 0 &&
      (signed.length > 0 || !isPositive);
    const times = losesDomain ? 0 : Math.trunc(multiplicity / index);
    const needsBars =
      isEven &&
      times % 2 !== 0 &&
      !(isPositive && signed.length === 1 && signed[0] === factor) &&
      termwiseSign(ring, polynomial) !== 1;
    outside.push(
      Fraction.power(needsBars ? absKernel(ring, base) : base, times),
    );
    inside.push(Fraction.power(base, multiplicity - times * index));
  }
  const taken = Fraction.product(outside);
  return {
    outside: taken,
    inside: Fraction.equals(taken, Fraction.ONE)
      ? radicand
      : Fraction.product(inside),
  };
};
