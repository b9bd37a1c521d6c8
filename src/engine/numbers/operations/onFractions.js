// Most input is fractions, and these short cuts skip building values for it.
// They leave the edges of their domain to the general operations.
import { logOfRational } from "../canonical/logarithms.js";
import { powerOfRational } from "../canonical/radicals.js";
import * as Terms from "../canonical/terms.js";
import * as Rational from "../rational.js";
import { DEGREE } from "./angles.js";

const folding = (combine) => (ratios) => {
  let result = ratios[0];
  for (let i = 1; i < ratios.length; i++) result = combine(result, ratios[i]);
  return result;
};

const powerOf = (base, exponent) => {
  if (base.numerator === 0) return undefined;
  if (exponent.denominator === 1)
    return Rational.power(base, exponent.numerator);
  return base.numerator > 0 ? powerOfRational(base, exponent) : undefined;
};

const logOf = (ratio, base) =>
  ratio.numerator > 0 && base.numerator > 0 && !Rational.isOne(base)
    ? Terms.proportion(logOfRational(ratio), logOfRational(base))
    : undefined;

/** By type of node. Each takes Rationals, and gives a Rational, a value or nothing. */
export const ON_FRACTIONS = {
  sum: folding(Rational.add),
  product: folding(Rational.multiply),
  quotient: (ratios) => Rational.divide(ratios[0], ratios[1]),
  negate: (ratios) => Rational.negate(ratios[0]),
  abs: (ratios) => Rational.abs(ratios[0]),
  power: (ratios) => powerOf(ratios[0], ratios[1]),
  root: (ratios) =>
    ratios[1].numerator > 0
      ? powerOf(ratios[0], Rational.invert(ratios[1]))
      : undefined,
  log: (ratios) => logOf(ratios[0], ratios[1]),
  degrees: (ratios) => Terms.scale(DEGREE, ratios[0]),
  mixed: (ratios) =>
    Rational.add(ratios[0], Rational.divide(ratios[1], ratios[2])),
};
