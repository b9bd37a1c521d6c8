import { isRadical } from "../canonical/atoms.js";
import { multiply } from "../canonical/product.js";
import * as Terms from "../canonical/terms.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";

export const MAX_ROOT_INDEX = 12;
const MAX_RADICAND_BITS = 24;

/** The radicals under one root sign, unless that makes the radicand long. */
const underOneRoot = (radicals) => {
  let index = 1;
  for (let i = 0; i < radicals.length; i++)
    index = Integer.lcm(index, radicals[i].exponent.denominator);
  if (index > MAX_ROOT_INDEX) return undefined;
  const maxBits = index > 3 ? MAX_RADICAND_BITS : Rational.MAX_BITS - 1;
  let radicand = 1;
  for (let i = 0; i < radicals.length; i++) {
    const { atom, exponent } = radicals[i];
    const times = (exponent.numerator * index) / exponent.denominator;
    if (Integer.log2(radicand) + times * Integer.log2(atom.base) > maxBits)
      return undefined;
    radicand = Integer.multiply(radicand, Integer.power(atom.base, times));
  }
  return { base: Terms.fromInteger(radicand), exponent: Rational.of(1, index) };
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

const valueOfAtom = (atom) => {
  if (atom.type === "radical") return Terms.fromInteger(atom.base);
  return atom.type === "group" ? atom.argument : Terms.fromAtom(atom);
};

const isConstant = ({ atom, exponent }) =>
  !atom.mayHide && atom.type !== "ln" && Rational.isInteger(exponent);

/**
 * The factors of a term in the order they are written, each { atom, exponent }
 * or { base, exponent }. Equal roots share one sign: √(2π).
 */
export const powersOf = (factors) => {
  if (factors.length === 1 && !isRadical(factors[0])) return factors;
  const others = factors.filter((factor) => !isRadical(factor));
  const powers = [
    ...others.filter(isConstant),
    ...radicalPowers(factors.filter(isRadical)),
  ];
  const baseOf = ({ atom, base }) => base ?? valueOfAtom(atom);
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
