import { fail, giveUp } from "../../outcome.js";
import { bitLength } from "../bits.js";
import { FIRST_BITS, refineUntil } from "../canonical/enclose.js";
import * as Terms from "../canonical/terms.js";
import { combinations, permutations } from "../counting.js";
import * as Integer from "../integer.js";
import * as Interval from "../intervals/interval.js";
import * as Rational from "../rational.js";
import {
  divide,
  multiply,
  outsideDomain,
  signOrGiveUp,
  subtract,
} from "./arithmetic.js";

const { asRational, fromInteger, negate, scale } = Terms;

const TEN = Rational.of(10);

/** A whole number less than 1 away from all of a narrow interval. */
const wholeNear = (interval) => {
  const size = Interval.magnitude(interval);
  if (size > Rational.MAX_BITS + 2) {
    if (Interval.isNarrow(interval, 1)) fail("tooLarge");
    return undefined;
  }
  const { low, high } = Interval.rescale(interval, -4);
  return bitLength(high - low) <= 2 ? (low + 8n) >> 4n : undefined;
};

export const floor = (value) => {
  const ratio = asRational(value);
  if (ratio) return Terms.fromRational(Rational.floor(ratio));
  const near = refineUntil(value, wholeNear, FIRST_BITS) ?? giveUp();
  const isBelow = signOrGiveUp(Terms.subtract(value, fromInteger(near))) < 0;
  return fromInteger(isBelow ? near - 1n : near);
};

export const ceil = (value) => negate(floor(negate(value)));

export const mod = (a, b) => subtract(a, multiply(b, floor(divide(a, b))));

export const asInteger = (value, reason) => {
  const ratio = asRational(value);
  if (ratio)
    return ratio.denominator === 1 ? ratio.numerator : outsideDomain(reason);
  const whole = floor(value);
  if (signOrGiveUp(Terms.subtract(value, whole)) !== 0) outsideDomain(reason);
  return asRational(whole).numerator;
};

export const asCount = (value, reason) => {
  const count = asInteger(value, reason);
  return count < 0 ? outsideDomain(reason) : count;
};

/** Halves go away from zero. */
export const round = (value, places = Terms.ZERO) => {
  const unit = Rational.power(TEN, asInteger(places, "roundPlaces"));
  const scaled = scale(value, unit);
  const upwards = floor(Terms.add(scaled, Terms.HALF));
  const rounded =
    asRational(upwards).numerator > 0
      ? upwards
      : ceil(Terms.subtract(scaled, Terms.HALF));
  return scale(rounded, Rational.invert(unit));
};

export const factorial = (value) => {
  const n = asCount(value, "factorialArgument");
  return fromInteger(permutations(n, n));
};

const counting = (count) => (n, k) =>
  fromInteger(count(asCount(n, "countArgument"), asCount(k, "countArgument")));

export const nCr = counting(combinations);
export const nPr = counting(permutations);

const combining =
  (combine) =>
  (...values) =>
    fromInteger(
      values
        .map((value) => Integer.abs(asInteger(value, "wholeArgument")))
        .reduce((a, b) => combine(a, b)),
    );

export const gcd = combining(Integer.gcd);
export const lcm = combining(Integer.lcm);
