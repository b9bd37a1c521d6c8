// Operations on any values: they check the domain and tidy the result.
import { fail, giveUp } from "../../outcome.js";
import { divideExactly } from "../canonical/cancel.js";
import { encloseAt, FIRST_BITS } from "../canonical/enclose.js";
import { exponential, logarithm } from "../canonical/logarithms.js";
import * as Product from "../canonical/product.js";
import * as Quotient from "../canonical/quotient.js";
import { rationalPower } from "../canonical/roots.js";
import * as Terms from "../canonical/terms.js";
import * as Integer from "../integer.js";
import { SMALL_PRIME_LIMIT } from "../primes.js";
import { isIrrational } from "../proofs/irrational.js";
import { tidy } from "../proofs/tidy.js";
import { decideSign } from "../proofs/zero.js";
import * as Rational from "../rational.js";

const { ONE, ZERO, asRational, fromRational, negate } = Terms;

const isPrimeRadical = ({ atom }) =>
  atom.type === "radical" && atom.base < SMALL_PRIME_LIMIT ** 2;

export const outsideDomain = (reason) => fail("domain", { reason });

export const signOrGiveUp = (value) => decideSign(value) ?? giveUp();

/** Radicals of different primes are independent, so a sum of them is never zero. */
const isNonZero = (value) =>
  (value.length > 0 && Terms.hasOnly(value, isPrimeRadical)) ||
  signOrGiveUp(value) !== 0;

export const add = (a, b) => tidy(Terms.add(a, b));

export const subtract = (a, b) => add(a, negate(b));

export const abs = (value) =>
  Terms.scale(value, Rational.of(signOrGiveUp(value)));

const extreme =
  (side) =>
  (...values) =>
    values.reduce((a, b) => (signOrGiveUp(subtract(b, a)) === side ? b : a));

export const min = extreme(-1);
export const max = extreme(1);

/** A long sum as one factor, so that products of sums cannot grow without end. */
const shorten = (value) => {
  if (value.length <= Product.MAX_TERMS) return value;
  return signOrGiveUp(value) === 0 ? ZERO : Quotient.wholePower(value, 1);
};

export const multiply = (a, b) => {
  const ratio = asRational(a);
  if (ratio) return Terms.scale(b, ratio);
  const areSums = a.length > 1 && b.length > 1;
  return tidy(
    areSums ? Product.multiply(shorten(a), shorten(b)) : Product.multiply(a, b),
  );
};

const divideByNonZero = (a, b) => {
  const ratio = Terms.proportion(a, b);
  if (ratio) return fromRational(ratio);
  const isSum = a.length > 1 && b.length > 1 && !Product.isSmallSurd(b);
  const inverse = isSum && divideExactly(b, a);
  return inverse
    ? tidy(Quotient.invert(inverse))
    : multiply(a, Quotient.invert(b));
};

export const divide = (a, b) => {
  const ratio = asRational(b);
  if (ratio) return Terms.scale(a, Rational.invert(ratio));
  return isNonZero(b) ? divideByNonZero(a, b) : fail("divisionByZero");
};

/** Refuses a power so far out of range that it has no decimal. */
const withinRange = (value) => {
  if (
    Terms.findFactor(
      value,
      ({ atom }) => atom.type === "exp" && atom.mayCancelUnseen,
    )
  )
    encloseAt(value, FIRST_BITS);
  return value;
};

const powerOfPositive = (base, exponent) => {
  const ratio = asRational(exponent);
  if (ratio) return tidy(rationalPower(base, ratio));
  return tidy(withinRange(exponential(multiply(exponent, logarithm(base)))));
};

const powerOfZero = (exponent) => {
  const sign = signOrGiveUp(exponent);
  if (sign === 0) outsideDomain("zeroToZero");
  return sign > 0 ? ZERO : fail("divisionByZero");
};

/** Whether a value may be a fraction without being written as one. */
export const mayEqualFraction = (value) =>
  !asRational(value) && !isIrrational(value);

const powerOfNegative = (base, exponent) => {
  if (mayEqualFraction(exponent)) giveUp();
  const ratio = asRational(exponent) ?? outsideDomain("negativeBase");
  if (!Integer.isOdd(ratio.denominator)) outsideDomain("negativeRoot");
  const size = powerOfPositive(negate(base), exponent);
  return Integer.isOdd(ratio.numerator) ? negate(size) : size;
};

export const power = (base, exponent) => {
  if (base.length === 0) return powerOfZero(exponent);
  const times = asRational(exponent);
  if (times && Rational.isInteger(times)) {
    const ratio = asRational(base);
    if (ratio) return fromRational(Rational.power(ratio, times.numerator));
    if (times.numerator <= 0 && !isNonZero(base)) return powerOfZero(exponent);
    if (times.numerator === 0) return ONE;
    return tidy(Quotient.wholePower(base, times.numerator));
  }
  const sign = signOrGiveUp(base);
  if (sign === 0) return powerOfZero(exponent);
  return (sign > 0 ? powerOfPositive : powerOfNegative)(base, exponent);
};

export const root = (radicand, index) => {
  const ratio = asRational(index);
  if (ratio?.numerator > 0)
    return power(radicand, fromRational(Rational.invert(ratio)));
  if (!isNonZero(index)) outsideDomain("zeroIndex");
  return power(radicand, divide(ONE, index));
};

export const ln = (value) =>
  signOrGiveUp(value) > 0
    ? tidy(logarithm(value))
    : outsideDomain("logArgument");

export const log = (value, base) => {
  const above = ln(value);
  if (signOrGiveUp(base) <= 0 || !isNonZero(Terms.subtract(base, ONE)))
    outsideDomain("logBase");
  return divideByNonZero(above, logarithm(base));
};
