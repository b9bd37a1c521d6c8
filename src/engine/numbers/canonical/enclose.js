import { giveUp, spend, withoutCharge } from "../../outcome.js";
import { bitLength } from "../bits.js";
import * as Functions from "../intervals/functions.js";
import * as Interval from "../intervals/interval.js";
import { pi } from "../intervals/pi.js";
import { SMALL_PRIME_LIMIT } from "../primes.js";
import * as Rational from "../rational.js";
import { findFactor } from "./terms.js";

export const FIRST_BITS = 64;
export const MAX_BITS = 28_000;

const MAX_LOOSE_BITS = 150;

const isLoose = ({ atom }) =>
  atom.held?.isLoose || (atom.argument && findFactor(atom.argument, isLoose));

const { exp, ln, sin, cos, tan, asin, acos, atan } = Functions;
const FUNCTIONS = { exp, ln, sin, cos, tan, asin, acos, atan };
const PERIODIC = ["sin", "cos", "tan"];

const computeAtom = ({ type, base, argument, held }, bits) => {
  if (held) return held.enclose(bits);
  if (type === "pi") return pi(bits);
  if (type === "radical") return Interval.fromRational(Rational.of(base), bits);
  let inner = encloseSum(argument, bits);
  if (type === "group") return inner;
  // Whole turns cancel the leading bits of a large angle.
  const size = Interval.magnitude(inner);
  if (size > 8 && PERIODIC.includes(type)) {
    if (bits + size > MAX_BITS) throw Interval.TOO_WIDE;
    inner = encloseSum(argument, bits + size);
  }
  return FUNCTIONS[type](inner, bits);
};

const KEPT_BITS = 96;

/** ln 2, ln 3 and their like are made once, and asked for all the time. */
const encloseSmallLog = (atom) => {
  spend(5);
  return (atom.enclosure ??= withoutCharge(() => computeAtom(atom, KEPT_BITS)));
};

const encloseAtom = (atom, bits) => {
  if (atom.type === "ln" && atom.base < SMALL_PRIME_LIMIT && bits <= KEPT_BITS)
    return encloseSmallLog(atom);
  // π and e outlive a call, and what one call costs must not depend on another.
  if (!atom.mayCancelUnseen) return computeAtom(atom, bits);
  if (!(atom.enclosure?.bits >= bits))
    atom.enclosure = { bits, interval: computeAtom(atom, bits) };
  return atom.enclosure.interval;
};

const encloseFactor = ({ atom, exponent }, bits) => {
  if (atom.type === "exp" && atom.argument[0].key === "")
    return exp(Interval.fromRational(exponent, bits + 40), bits);
  const base = encloseAtom(atom, bits);
  if (Rational.isOne(exponent)) return base;
  if (bitLength(exponent.numerator) > 50) {
    const times = Interval.fromRational(exponent, bits);
    return exp(Interval.multiply(ln(base, bits), times, bits), bits);
  }
  return Functions.power(base, exponent, bits);
};

/** As `encloseAt`, for use inside another enclosure: it may throw `TOO_WIDE`. */
export const encloseSum = (value, bits) => {
  let total = Interval.ZERO;
  for (const { coefficient, factors } of value) {
    let term = Interval.fromRational(coefficient, bits);
    for (const factor of factors)
      term = Interval.multiply(term, encloseFactor(factor, bits), bits);
    total = Interval.add(total, term, bits);
  }
  return total;
};

/** An interval around the value, worked out with `bits` bits; undefined if those are too few. */
export const encloseAt = (value, bits) => {
  try {
    return encloseSum(value, bits);
  } catch (thrown) {
    if (thrown === Interval.TOO_WIDE) return undefined;
    throw thrown;
  }
};

/** Raises the precision until `settle(interval, bits)` returns something. */
export const refineUntil = (value, settle, firstBits, maxBits = MAX_BITS) => {
  for (let bits = firstBits; ; bits = Math.min(3 * bits, maxBits)) {
    const interval = encloseAt(value, bits);
    const answer = interval && settle(interval, bits);
    if (answer !== undefined || bits >= maxBits) return answer;
    if (bits > MAX_LOOSE_BITS && findFactor(value, isLoose)) return undefined;
  }
};

/** An interval whose ends agree in `bits` bits, for a value that is not zero. */
export const encloseTightly = (value, bits) =>
  refineUntil(
    value,
    (interval) => (Interval.isNarrow(interval, bits) ? interval : undefined),
    bits + 16,
  ) ?? giveUp();
