// Roots of fractions.
import * as Integer from "../integer.js";
import { EVERY_SQUARE, splitInteger } from "../primes.js";
import * as Rational from "../rational.js";
import { radicalAtom } from "./atoms.js";
import * as Terms from "./terms.js";

/** A positive Rational as [{ base, count }], with negative counts for its denominator. */
export const splitRational = ({ numerator, denominator }, reach) => {
  const powers = numerator === 1 ? [] : splitInteger(numerator, reach);
  if (denominator === 1) return powers;
  const below = splitInteger(denominator, reach);
  for (let i = 0; i < below.length; i++)
    powers.push({ base: below[i].base, count: -below[i].count });
  return powers;
};

/** Starting a sort is slow without a JIT, and these are few and mostly in order. */
const insertInOrder = (factors, factor) => {
  let at = factors.length;
  for (; at > 0 && factors[at - 1].atom.key > factor.atom.key; at--)
    factors[at] = factors[at - 1];
  factors[at] = factor;
};

/** A positive Rational to a power. Only primes that stay under the root become atoms. */
export const powerOfRational = (ratio, exponent) => {
  const powers = splitRational(ratio, EVERY_SQUARE);
  const { numerator, denominator } = exponent;
  const factors = [];
  let coefficient = Rational.ONE;
  for (let i = 0; i < powers.length; i++) {
    const { base, count } = powers[i];
    const total = Integer.multiply(count, numerator);
    const left = Integer.modulo(total, denominator);
    if (left !== total) {
      const whole = Integer.floorQuotient(total, denominator);
      const outside = Rational.power(
        { numerator: base, denominator: 1 },
        whole,
      );
      coefficient = i === 0 ? outside : Rational.multiply(coefficient, outside);
    }
    if (left !== 0)
      insertInOrder(factors, {
        atom: radicalAtom(base),
        exponent:
          left === numerator ? exponent : Rational.of(left, denominator),
      });
  }
  return [Terms.termOf(coefficient, factors)];
};
