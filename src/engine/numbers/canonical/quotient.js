// Reciprocals and whole powers. Callers have shown that a divisor is not zero.
import { giveUp, spend } from "../../outcome.js";
import * as Integer from "../integer.js";
import { splitInteger } from "../primes.js";
import * as Rational from "../rational.js";
import { groupAtom } from "./atoms.js";
import {
  assemble,
  expandPower,
  isExpandable,
  isSmallSurd,
  multiply,
} from "./product.js";
import { nonZeroSign } from "./signs.js";
import * as Terms from "./terms.js";

const { ONE, exponentIn, invertFactors, mergeFactors, scale } = Terms;

/**
 * What to multiply a sum of radicals by to lower the index of `atom` in it: the
 * product of its conjugates, found from traces (Faddeev and LeVerrier).
 */
const conjugatesOf = (value, atom) => {
  const indexOf = (term) => exponentIn(term, atom).denominator;
  const index = value.map(indexOf).reduce(Integer.lcm);
  const prime = splitInteger(index)[0].base;
  const isFixed = (term) => (index / prime) % indexOf(term) === 0;
  let conjugates = ONE;
  for (let k = 1; k < prime; k++) {
    const product = multiply(conjugates, value);
    const trace = scale(product.filter(isFixed), Rational.of(prime, k));
    conjugates = Terms.subtract(product, trace);
  }
  return conjugates;
};

const rationalise = (surd) => {
  let above = ONE;
  let below = surd;
  while (below.length > 1) {
    const conjugates = conjugatesOf(below, below[1].factors[0].atom);
    above = multiply(above, conjugates);
    below = multiply(below, conjugates);
  }
  return below.length === 0 ? giveUp() : multiply(above, invert(below));
};

/** A positive value as one factor. */
const asGroup = (value) => ({
  atom: groupAtom(
    value,
    isSmallSurd(value) ? () => rationalise(value) : undefined,
  ),
  exponent: Rational.ONE,
});

/** The positive Rational that divides `ratios` into coprime whole numbers. */
export const commonMeasure = (ratios) =>
  Rational.of(
    ratios.reduce((all, it) => Integer.gcd(all, it.numerator), 0) || 1,
    ratios.reduce((all, it) => Integer.lcm(all, it.denominator), 1),
  );

export const rationalContent = (value) =>
  commonMeasure(value.map(({ coefficient }) => coefficient));

/** Each atom to the lowest power that it has in any term. */
export const commonFactors = (value) => {
  const atoms = Terms.atomsOf(value);
  spend(2 * atoms.length * value.length);
  const lowest = (atom) =>
    value
      .map((term) => exponentIn(term, atom))
      .reduce((a, b) => (Rational.compare(a, b) <= 0 ? a : b));
  return atoms
    .map((atom) => ({ atom, exponent: lowest(atom) }))
    .filter(({ exponent }) => !Rational.isZero(exponent));
};

export const divideByFactors = (value, factors) => {
  const inverse = invertFactors(factors);
  return Terms.addAll(
    value.map((term) =>
      assemble(term.coefficient, mergeFactors(term.factors, inverse)),
    ),
  );
};

/** Writes a value that is not zero as one product, { coefficient, factors }. */
const factorOut = (value) => {
  if (value.length <= 1) return value[0] ?? giveUp();
  const common = commonFactors(value);
  if (common.length > 0) {
    const { coefficient, factors } = factorOut(divideByFactors(value, common));
    return { coefficient, factors: mergeFactors(common, factors) };
  }
  const content = rationalContent(value);
  const coefficient =
    nonZeroSign(value) < 0 ? Rational.negate(content) : content;
  const primitive = scale(value, Rational.invert(coefficient));
  return { coefficient, factors: [asGroup(primitive)] };
};

/** The same for its absolute value, with positive atoms only. */
export const factorOutPositive = (value) => {
  const { coefficient, factors } = factorOut(value);
  const positive = factors.map(({ atom, exponent }) => {
    const alone = Terms.fromAtom(atom);
    if (nonZeroSign(alone) > 0) return [{ atom, exponent }];
    return [{ atom: asGroup(Terms.negate(alone)).atom, exponent }];
  });
  return {
    coefficient: Rational.abs(coefficient),
    factors: positive.reduce(mergeFactors, []),
  };
};

/** `times` is an Integer other than 0. */
export const wholePower = (value, times) => {
  if (value.length > 1) {
    if (times > 0 && isExpandable(value, times))
      return expandPower(value, times);
    if (isSmallSurd(value)) return expandPower(rationalise(value), -times);
  }
  const { coefficient, factors } = factorOut(value);
  return assemble(
    Rational.power(coefficient, times),
    Terms.raiseFactors(factors, Rational.of(times)),
  );
};

export const invert = (value) => wholePower(value, -1);

export const divide = (a, b) => multiply(a, invert(b));
