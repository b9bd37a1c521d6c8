// Most input is fractions, and these short cuts skip building values for it.
// They leave the edges of their domain to the general operations.
import { logOfRational } from "../canonical/logarithms.js";
import { powerOfRational } from "../canonical/radicals.js";
import * as Terms from "../canonical/terms.js";
import { combinations, permutations } from "../counting.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";
import { DEGREE } from "./angles.js";

const HUNDRED = Rational.of(100);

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

const isCount = ({ numerator, denominator }) =>
  denominator === 1 && numerator >= 0;

/** Of two whole numbers from 0 up, or of one taken twice. */
const ofCounts = (combine) => (ratios) => {
  const first = ratios[0];
  const last = ratios[ratios.length - 1];
  return ratios.length <= 2 && isCount(first) && isCount(last)
    ? Rational.of(combine(first.numerator, last.numerator))
    : undefined;
};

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
  factorial: ofCounts(permutations),
  nPr: ofCounts(permutations),
  nCr: ofCounts(combinations),
  gcd: ofCounts(Integer.gcd),
  lcm: ofCounts(Integer.lcm),
  floor: (ratios) => Rational.floor(ratios[0]),
  ceil: (ratios) => Rational.negate(Rational.floor(Rational.negate(ratios[0]))),
  percent: (ratios) => Rational.divide(ratios[0], HUNDRED),
  degrees: (ratios) => Terms.scale(DEGREE, ratios[0]),
  mixed: (ratios) =>
    Rational.add(ratios[0], Rational.divide(ratios[1], ratios[2])),
};
