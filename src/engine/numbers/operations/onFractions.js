// Most input is fractions, and these short cuts skip building values for it.
// They leave the edges of their domain to the general operations.
import { logOfRational } from "../canonical/logarithms.js";
import { powerOfRational } from "../canonical/radicals.js";
import * as Terms from "../canonical/terms.js";
import * as Rational from "../rational.js";
import { DEGREE } from "./angles.js";

const fold = (combine, ratios) => {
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

/** A Rational or a value, if there is a short cut for this type of node. */
export const applyToFractions = (type, ratios) => {
  const first = ratios[0];
  switch (type) {
    case "quotient":
      return Rational.divide(first, ratios[1]);
    case "negate":
      return Rational.negate(first);
    case "sum":
      return fold(Rational.add, ratios);
    case "product":
      return fold(Rational.multiply, ratios);
    case "power":
      return powerOf(first, ratios[1]);
    case "root":
      return ratios[1].numerator > 0
        ? powerOf(first, Rational.invert(ratios[1]))
        : undefined;
    case "degrees":
      return Terms.scale(DEGREE, first);
    case "log":
      return logOf(first, ratios[1]);
    case "abs":
      return Rational.abs(first);
    case "mixed":
      return Rational.add(first, Rational.divide(ratios[1], ratios[2]));
    default:
      return undefined;
  }
};
