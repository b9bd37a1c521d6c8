import { spend } from "../../outcome.js";
import * as Integer from "../integer.js";
import { isLong } from "./atoms.js";

const STEPS_PER_FACTOR = 10;

const isWholeFactor = (factor) =>
  isLong(factor) &&
  factor.exponent.denominator === 1 &&
  factor.exponent.numerator > 0;

/** Whether the value is a sum of whole multiples of long powers and factorials. */
export const isPlainlyWhole = (value) =>
  value.every(
    ({ coefficient, factors }) =>
      coefficient.denominator === 1 && factors.every(isWholeFactor),
  );

/** The remainder of a plainly whole value, for a positive Integer `modulus`. */
export const remainderOf = (value, modulus) => {
  const times = (a, b) => Integer.modulo(Integer.multiply(a, b), modulus);
  const ofAtom = ({ whole, factorialOf }) => {
    if (whole !== undefined) return whole;
    let product = factorialOf < modulus ? 1 : 0;
    for (let k = 2; k <= factorialOf && product !== 0; k++) {
      spend(STEPS_PER_FACTOR);
      product = times(product, k);
    }
    return product;
  };
  let total = 0;
  for (const { coefficient, factors } of value) {
    const parts = factors.map(({ atom, exponent }) =>
      Integer.powerModulo(ofAtom(atom.held), exponent.numerator, modulus),
    );
    total = Integer.add(total, parts.reduce(times, coefficient.numerator));
  }
  return Integer.modulo(total, modulus);
};
