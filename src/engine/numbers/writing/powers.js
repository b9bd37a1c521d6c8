import { isRadical } from "../canonical/atoms.js";
import { multiply } from "../canonical/product.js";
import * as Terms from "../canonical/terms.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";

export const MAX_ROOT_INDEX = 12;
const MAX_RADICAND_BITS = 24;

/** √2·∛3 as the one root ⁶√72, unless that makes the radicand long. */
const radicalPowers = (radicals) => {
  const apart = () =>
    radicals.map(({ atom, exponent }) => ({
      base: Terms.fromInteger(atom.base),
      exponent,
    }));
  const index = radicals.reduce(
    (all, { exponent }) => Integer.lcm(all, exponent.denominator),
    1,
  );
  if (index === 1 || index > MAX_ROOT_INDEX) return apart();
  let radicand = 1;
  for (const { atom, exponent } of radicals) {
    const times = (exponent.numerator * index) / exponent.denominator;
    radicand = Integer.multiply(radicand, Integer.power(atom.base, times));
    if (index > 3 && Integer.bitLength(radicand) > MAX_RADICAND_BITS)
      return apart();
  }
  if (Integer.bitLength(radicand) >= Rational.MAX_BITS) return apart();
  return [
    { base: Terms.fromInteger(radicand), exponent: Rational.of(1, index) },
  ];
};

const isConstant = ({ atom, exponent }) =>
  !atom.mayHide && atom.type !== "ln" && Rational.isInteger(exponent);

/**
 * The factors of a term in the order they are written, each { atom, exponent }
 * or { base, exponent }. Equal roots share one sign: √(2π).
 */
export const powersOf = (factors) => {
  const others = factors.filter((factor) => !isRadical(factor));
  const powers = [
    ...others.filter(isConstant),
    ...radicalPowers(factors.filter(isRadical)),
  ];
  const baseOf = ({ atom, base }) =>
    base ?? (atom.type === "group" ? atom.argument : Terms.fromAtom(atom));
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
