// For a value that is not written as a fraction. False means "not proven", as for π + e.
import { isRadical } from "../canonical/atoms.js";
import { commonFactors, divideByFactors } from "../canonical/quotient.js";
import * as Terms from "../canonical/terms.js";
import * as Rational from "../rational.js";

/** π, or a function of an algebraic number (Lindemann). */
const isTranscendental = ({ type, argument }) =>
  type === "pi" ||
  (type !== "group" && type !== "held" && Terms.hasOnly(argument, isRadical));

const isOneLogarithm = ([{ atom, exponent }, ...others]) =>
  others.length === 0 &&
  Rational.isOne(exponent) &&
  (atom.type === "pi" || (atom.type === "ln" && !atom.mayCancelUnseen));

/**
 * Whether no sum of unlike terms among these is zero. That is known for powers
 * of one transcendental number, for powers of e (Lindemann and Weierstrass),
 * and for logarithms and π (Baker), each times radicals.
 */
const areIndependent = (terms) => {
  const products = terms
    .map(({ factors }) => factors.filter((factor) => !isRadical(factor)))
    .filter((factors) => factors.length > 0);
  const atoms = products.flat().map(({ atom }) => atom);
  return (
    atoms.every(isTranscendental) &&
    (atoms.every(({ key }) => key === atoms[0].key) ||
      atoms.every(({ type }) => type === "exp") ||
      products.every(isOneLogarithm))
  );
};

/** A fraction plus a multiple of a value such as sin 20° (Niven). */
const isOneAcuteValue = (value) => {
  const others = value.filter(({ key }) => key !== "");
  return others.length === 1 && Boolean(Terms.loneAtom(others[0])?.multiple);
};

/** A quotient of such sums is a fraction only if they are proportional. */
const isUnevenQuotient = (value) => {
  const divisors = commonFactors(value).filter(
    ({ exponent }) => exponent.numerator < 0,
  );
  const above = divideByFactors(value, divisors);
  const below = divideByFactors(Terms.ONE, divisors);
  return areIndependent(above.concat(below)) && !Terms.proportion(above, below);
};

export const isIrrational = (value) =>
  isOneAcuteValue(value) || isUnevenQuotient(value);
