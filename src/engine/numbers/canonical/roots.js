import * as Integer from "../integer.js";
import { EVERY_SQUARE, splitInteger } from "../primes.js";
import * as Rational from "../rational.js";
import { isRadical, radicalAtom } from "./atoms.js";
import { nonZeroSign } from "./enclose.js";
import { estimateTerm } from "./estimate.js";
import { assemble, expandPower, isSmallSurd, multiply } from "./product.js";
import { factorOutPositive, rationalContent, wholePower } from "./quotient.js";
import * as Terms from "./terms.js";

const { add, asRational, exponentIn, hasOnly, scale, subtract } = Terms;

const MAX_DENESTED_INDEX = 15;

/** A positive Rational as [{ base, count }], with negative counts for its denominator. */
export const splitRational = ({ numerator, denominator }, reach) => {
  const powers = numerator === 1 ? [] : splitInteger(numerator, reach);
  if (denominator === 1) return powers;
  const below = splitInteger(denominator, reach);
  for (let i = 0; i < below.length; i++)
    powers.push({ base: below[i].base, count: -below[i].count });
  return powers;
};

const byAtom = (a, b) => (a.atom.key < b.atom.key ? -1 : 1);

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
      factors.push({
        atom: radicalAtom(base),
        exponent:
          left === numerator ? exponent : Rational.of(left, denominator),
      });
  }
  if (factors.length > 1) factors.sort(byAtom);
  return [Terms.termOf(coefficient, factors)];
};

const powerOfProduct = ({ coefficient, factors }, exponent) =>
  multiply(
    powerOfRational(coefficient, exponent),
    assemble(Rational.ONE, Terms.raiseFactors(factors, exponent)),
  );

export const isSquareRoot = (factor) =>
  isRadical(factor) && factor.exponent.denominator === 2;

/** √(a + b) = √((a + s)/2) ± √((a − s)/2) with s = √(a² − b²), if s needs no new root. */
const denestSquareRoot = (value) => {
  const ratio = asRational(value);
  if (ratio)
    return ratio.numerator > 0
      ? rationalPower(value, Rational.HALF)
      : undefined;
  const { atom } = value[value.length - 1].factors[0];
  const a = value.filter((term) => Rational.isZero(exponentIn(term, atom)));
  const b = subtract(value, a);
  const s = denestSquareRoot(subtract(multiply(a, a), multiply(b, b)));
  const isKnown = (factor) =>
    factor.atom.key !== atom.key &&
    Terms.findFactor(value, (it) => it.atom.key === factor.atom.key);
  if (!s || !hasOnly(s, isKnown)) return undefined;
  const larger = denestSquareRoot(scale(add(a, s), Rational.HALF));
  const smaller =
    larger && denestSquareRoot(scale(subtract(a, s), Rational.HALF));
  if (!smaller) return undefined;
  return nonZeroSign(b) > 0 ? add(larger, smaller) : subtract(larger, smaller);
};

/** An odd root of a√c + b√d as u√c + v√d: floats suggest u and v, the power proves them. */
const denestOddRoot = (value, index) => {
  if (value.length !== 2) return undefined;
  const [a, b] = value.map(estimateTerm);
  const realRoot = (x) => Math.sign(x) * Math.abs(x) ** (1 / index);
  const [root, conjugate] = [realRoot(a + b), realRoot(a - b)];
  const parts = Integer.multiply(2, rationalContent(value).denominator);
  let guess = Terms.ZERO;
  for (const [i, twice] of [root + conjugate, root - conjugate].entries()) {
    const unit = Terms.withCoefficient(value[i], Rational.ONE);
    const times = Math.round((twice * Number(parts)) / 2 / estimateTerm(unit));
    if (!Number.isSafeInteger(times)) return undefined;
    guess = add(guess, scale([unit], Rational.of(times, parts)));
  }
  return subtract(expandPower(guess, index), value).length === 0
    ? guess
    : undefined;
};

const denest = (value, exponent) => {
  if (exponent.denominator > MAX_DENESTED_INDEX) return undefined;
  if (!hasOnly(value, isSquareRoot) || !isSmallSurd(value)) return undefined;
  for (const { base: index } of splitInteger(exponent.denominator)) {
    const root =
      index === 2 ? denestSquareRoot(value) : denestOddRoot(value, index);
    if (root)
      return rationalPower(
        root,
        Rational.multiply(exponent, Rational.of(index)),
      );
  }
  return undefined;
};

/** A positive value to a Rational power other than 0. */
export const rationalPower = (value, exponent) => {
  if (Rational.isInteger(exponent))
    return wholePower(value, exponent.numerator);
  const ratio = asRational(value);
  if (ratio) return powerOfRational(ratio, exponent);
  return (
    (value.length > 1 && denest(value, exponent)) ||
    powerOfProduct(factorOutPositive(value), exponent)
  );
};

export const squareRoot = (value) => rationalPower(value, Rational.HALF);
