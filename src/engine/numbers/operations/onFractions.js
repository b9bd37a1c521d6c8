// Most input is fractions, and these short cuts skip building values for it.
// They leave the edges of their domain to the general operations.
import { logOfRational } from "../canonical/logarithms.js";
import { powerOfRational } from "../canonical/radicals.js";
import * as Terms from "../canonical/terms.js";
import { combinations, permutations } from "../counting.js";
import * as Integer from "../integer.js";
import { joinInHalves } from "../joinInHalves.js";
import * as Rational from "../rational.js";
import { DEGREE } from "./angles.js";

const HUNDRED = Rational.of(100);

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

const isCount = ({ numerator, denominator }) =>
  denominator === 1 && numerator >= 0;

/** Of two whole numbers from 0 up, or of one taken twice. */
const ofCounts =
  (combine) =>
  (first, second = first) =>
    isCount(first) && isCount(second)
      ? Rational.of(combine(first.numerator, second.numerator))
      : undefined;

/** By type of node. Each takes one or two Rationals, and gives a Rational, a value or nothing. */
export const ON_FRACTIONS = {
  sum: Rational.add,
  product: Rational.multiply,
  quotient: Rational.divide,
  negate: Rational.negate,
  abs: Rational.abs,
  power: powerOf,
  root: (radicand, index) =>
    index.numerator > 0 ? powerOf(radicand, Rational.invert(index)) : undefined,
  log: logOf,
  factorial: ofCounts(permutations),
  nPr: ofCounts(permutations),
  nCr: ofCounts(combinations),
  gcd: ofCounts(Integer.gcd),
  lcm: ofCounts(Integer.lcm),
  floor: Rational.floor,
  ceil: (ratio) => Rational.negate(Rational.floor(Rational.negate(ratio))),
  percent: (ratio) => Rational.divide(ratio, HUNDRED),
  degrees: (ratio) => Terms.scale(DEGREE, ratio),
};

/** The same for a list of three or more. */
export const ON_MANY_FRACTIONS = {
  sum: (terms) => joinInHalves(Rational.add, terms),
  product: (factors) => factors.reduce(Rational.multiply),
  mixed: (parts) => Rational.add(parts[0], Rational.divide(parts[1], parts[2])),
};
