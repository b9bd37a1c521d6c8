import { isInverseTrig, isRadical } from "../canonical/atoms.js";
import { multiply } from "../canonical/product.js";
import * as Terms from "../canonical/terms.js";
import * as Integer from "../integer.js";
import { inDegrees } from "../operations/angles.js";
import * as Rational from "../rational.js";

export const MAX_ROOT_INDEX = 12;
const SHORT_RADICAND = 1000;
const MAX_SHARED_INDEX = 1000;
const MAX_RADICAND_BITS = 26;

/** The radicals under one root sign, unless that makes the radicand long. */
const underOneRoot = (radicals) => {
  let index = 1;
  for (let i = 0; i < radicals.length; i++)
    index = Integer.lcm(index, radicals[i].exponent.denominator);
  const isUnit = ({ exponent }) => exponent.numerator === 1;
  if (
    index > MAX_ROOT_INDEX &&
    (index > MAX_SHARED_INDEX || !radicals.some(isUnit))
  )
    return undefined;
  let bitsLeft = index > 3 ? MAX_RADICAND_BITS : Rational.MAX_BITS - 1;
  let radicand = Rational.ONE;
  for (let i = 0; i < radicals.length; i++) {
    const { atom, exponent } = radicals[i];
    const times = (exponent.numerator * index) / exponent.denominator;
    bitsLeft -= Math.abs(times) * Integer.log2(atom.base);
    if (bitsLeft < 0) return undefined;
    const base = Rational.of(atom.base);
    radicand = Rational.multiply(
      radicand,
      times === 1 ? base : Rational.power(base, times),
    );
  }
  return {
    base: Terms.fromRational(radicand),
    exponent: Rational.of(1, index),
  };
};

/** The common case, quickly: n, if the radicals make √n for a safe n. */
export const squareRadicand = (radicals) => {
  let radicand = 1;
  for (let i = 0; i < radicals.length; i++) {
    const { atom, exponent } = radicals[i];
    if (exponent.denominator !== 2 || typeof atom.base !== "number")
      return undefined;
    radicand *= atom.base;
  }
  return radicand <= Number.MAX_SAFE_INTEGER ? radicand : undefined;
};

const isHighRoot = (factor) =>
  isRadical(factor) && factor.exponent.denominator > 3;

/** The same term, with a fraction under the root where a whole radicand is long: ¹²√(21/20). */
export const withShortRadicand = (term) => {
  if (!term.factors.some(isHighRoot)) return term;
  const whole = underOneRoot(term.factors.filter(isRadical));
  if (whole && Terms.asRational(whole.base).numerator < SHORT_RADICAND)
    return term;
  let { coefficient } = term;
  const factors = term.factors.map((factor) => {
    const { atom, exponent } = factor;
    if (!isRadical(factor) || Rational.compare(exponent, Rational.HALF) <= 0)
      return factor;
    coefficient = Rational.multiply(coefficient, Rational.of(atom.base));
    return { atom, exponent: Rational.subtract(exponent, Rational.ONE) };
  });
  if (whole && coefficient.denominator === term.coefficient.denominator)
    return term;
  return underOneRoot(factors.filter(isRadical))
    ? { coefficient, factors }
    : term;
};

/** √2·∛3 as ⁶√72, or else one root for each index, or else each by itself. */
export const radicalPowers = (radicals) => {
  if (radicals.length === 0) return radicals;
  if (radicals.length === 1 && radicals[0].exponent.numerator === 1)
    return radicals;
  const root = underOneRoot(radicals);
  if (root) return [root];
  const indexOf = ({ exponent }) => exponent.denominator;
  return [...new Set(radicals.map(indexOf))].flatMap((index) => {
    const alike = radicals.filter((it) => indexOf(it) === index);
    return underOneRoot(alike) ?? alike;
  });
};

/** The value of an atom as it is written, which in degrees differs for an inverse function. */
const writtenValue = (atom, angle) => {
  if (atom.type === "radical") return Terms.fromInteger(atom.base);
  if (atom.type === "group") return atom.argument;
  const value = Terms.fromAtom(atom);
  return angle === "deg" && isInverseTrig(atom) ? inDegrees(value) : value;
};

const isConstant = ({ atom, exponent }) =>
  !atom.mayCancelUnseen && atom.type !== "ln" && Rational.isInteger(exponent);

/**
 * The factors of a term in the order they are written, each { atom, exponent }
 * or { base, exponent }. Equal roots share one sign: √(2π).
 */
export const powersOf = (factors, angle) => {
  if (factors.length === 1 && !isRadical(factors[0])) return factors;
  const others = factors.filter((factor) => !isRadical(factor));
  const powers = [
    ...others.filter(isConstant),
    ...radicalPowers(factors.filter(isRadical)),
  ];
  const baseOf = ({ atom, base }) => base ?? writtenValue(atom, angle);
  for (const factor of others.filter((it) => !isConstant(it))) {
    const { exponent } = factor;
    const at = Rational.isInteger(exponent)
      ? -1
      : powers.findIndex((it) => Rational.equals(it.exponent, exponent));
    if (at < 0) powers.push(factor);
    else
      powers[at] = {
        base: multiply(baseOf(powers[at]), baseOf(factor)),
        exponent,
      };
  }
  return powers;
};
