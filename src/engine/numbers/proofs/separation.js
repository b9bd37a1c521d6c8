// A non-zero algebraic number α/β, where α and β are algebraic integers of degree
// at most D whose conjugates are at most u and l in size, is at least
// 1 / (u^(D−1) · l) in size (Burnikel, Funke, Mehlhorn, Schirra and Schmitt).
// So an interval inside that gap proves a zero. Sizes here are base 2 logarithms.
import { encloseAt } from "../canonical/enclose.js";
import { rationalContent } from "../canonical/quotient.js";
import { scale } from "../canonical/terms.js";
import * as Integer from "../integer.js";
import * as Interval from "../intervals/interval.js";
import { SMALL_PRIME_LIMIT, splitInteger } from "../primes.js";
import * as Rational from "../rational.js";

const MAX_GAP_BITS = 6000;

const sizesOfAtom = ({ type, base, argument }) => {
  if (type === "radical") return { above: Integer.log2(base), below: 0 };
  // Twice the sine or cosine of a rational multiple of π is an algebraic integer.
  return type === "group" ? sizesOf(argument) : { above: 1, below: 1 };
};

const sizesOfFactor = ({ atom, exponent }) => {
  const { above, below } = sizesOfAtom(atom);
  const index = Number(exponent.denominator);
  const times = Math.abs(Number(exponent.numerator));
  const top = (times * (above + (index - 1) * below)) / index;
  return exponent.numerator > 0
    ? { above: top, below: times * below }
    : { above: times * below, below: top };
};

/** For a sum with whole coefficients. */
const sizesOf = (value) => {
  let below = 0;
  let largest = -Infinity;
  for (const { coefficient, factors } of value) {
    let excess = Integer.log2(Integer.abs(coefficient.numerator));
    for (const sizes of factors.map(sizesOfFactor)) {
      excess += sizes.above - sizes.below;
      below += sizes.below;
    }
    largest = Math.max(largest, excess);
  }
  return { above: below + largest + Math.log2(value.length), below };
};

const totient = (n) =>
  splitInteger(n).reduce((count, { base }) => (count / base) * (base - 1), n);

const degreeOf = (value) => {
  const indexes = new Map();
  // All the sines lie in the real part of the field of this root of unity.
  let order = 4;
  const visit = (sum) => {
    for (const { atom, exponent } of sum.flatMap((term) => term.factors)) {
      if (atom.type === "group" && !indexes.has(atom.key)) visit(atom.argument);
      const index = indexes.get(atom.key) ?? 1;
      indexes.set(atom.key, Integer.lcm(index, exponent.denominator));
      if (atom.multiple)
        order = Integer.lcm(
          order,
          Integer.multiply(2, atom.multiple.denominator),
        );
    }
  };
  visit(value);
  if (order > SMALL_PRIME_LIMIT ** 2) return Infinity;
  return [...indexes.values()].reduce(
    (degree, index) => degree * Number(index),
    totient(order) / 2,
  );
};

/** Whether a value of algebraic atoms is proven to be zero. */
export const isAlgebraicZero = (value) => {
  const whole = scale(value, Rational.invert(rationalContent(value)));
  const { above, below } = sizesOf(whole);
  const gap = Math.ceil(1.01 * ((degreeOf(whole) - 1) * above + below)) + 2;
  if (!(gap + above <= MAX_GAP_BITS)) return false;
  const interval = encloseAt(whole, gap + Math.ceil(above) + 48);
  return interval !== undefined && Interval.magnitude(interval) <= -gap;
};
