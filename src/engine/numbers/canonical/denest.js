// Roots of sums of square roots that are such sums again: √(3 + 2√2) is 1 + √2.
import * as Integer from "../integer.js";
import { divideOut, splitInteger } from "../primes.js";
import * as Rational from "../rational.js";
import { isSquareRoot } from "./atoms.js";
import { estimateTerm } from "./estimate.js";
import { assemble, expandPower, isSmallSurd, multiply } from "./product.js";
import { rationalContent } from "./quotient.js";
import { powerOfRational } from "./radicals.js";
import { nonZeroSign } from "./signs.js";
import * as Terms from "./terms.js";

const { add, asRational, exponentIn, hasOnly, scale, subtract } = Terms;

const MAX_INDEX = 15;

/** The square root of a positive Rational, if it needs no radicals but `atoms`. That takes no factoring. */
const rootWithin = ({ numerator, denominator }, atoms) => {
  let rest = Integer.multiply(numerator, denominator);
  const factors = atoms.map((atom) => {
    const divided = divideOut(rest, atom.base);
    rest = divided.rest;
    return { atom, exponent: Rational.of(divided.count, 2) };
  });
  const root = Integer.exactRoot(rest, 2);
  return root && assemble(Rational.of(root, denominator), factors);
};

/**
 * √(a + b) = √((a + s)/2) ± √((a − s)/2) with s = √(a² − b²), if s needs no new
 * root. With `allowed`, the result may have only those radicals.
 */
const denestSquareRoot = (value, allowed) => {
  const ratio = asRational(value);
  if (ratio) {
    if (ratio.numerator <= 0) return undefined;
    return allowed
      ? rootWithin(ratio, allowed)
      : powerOfRational(ratio, Rational.HALF);
  }
  const { atom } = value[value.length - 1].factors[0];
  const a = value.filter((term) => Rational.isZero(exponentIn(term, atom)));
  const b = subtract(value, a);
  const s = denestSquareRoot(
    subtract(multiply(a, a), multiply(b, b)),
    Terms.atomsOf(value).filter(({ key }) => key !== atom.key),
  );
  const rootOfHalf = (sum) =>
    denestSquareRoot(scale(sum, Rational.HALF), allowed);
  const larger = s && rootOfHalf(add(a, s));
  const smaller = larger && rootOfHalf(subtract(a, s));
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

/** `{ root, index }` for a prime `index` in `wholeIndex` whose root of the positive sum is a sum again. */
export const denest = (value, wholeIndex) => {
  if (wholeIndex > MAX_INDEX) return undefined;
  if (!hasOnly(value, isSquareRoot) || !isSmallSurd(value)) return undefined;
  for (const { base: index } of splitInteger(wholeIndex)) {
    const root =
      index === 2 ? denestSquareRoot(value) : denestOddRoot(value, index);
    if (root) return { root, index };
  }
  return undefined;
};
