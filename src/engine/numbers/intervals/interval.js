// An interval is { low, high, exponent }: the reals from low·2^exponent to
// high·2^exponent. Every operation rounds outwards to about `bits` bits.
import { fail, spend } from "../../outcome.js";
import { SAFE_BITS, bitLength, checkBits, scaleFloat, shift } from "../bits.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";

const MAX_EXPONENT = 2 ** 42;

/** Thrown when an interval is too wide to go on with; more bits may help. */
export const TOO_WIDE = Symbol("too wide");

export const exactly = (whole, exponent = 0) => {
  const big = BigInt(whole);
  return { low: big, high: big, exponent };
};

export const ZERO = exactly(0);
export const ONE = exactly(1);

/** From −2^exponent to 2^exponent. */
export const around = (exponent) => ({ low: -1n, high: 1n, exponent });

export const fromFloat = (float) => {
  if (float === 0) return ZERO;
  const exponent = Math.floor(Math.log2(Math.abs(float))) - SAFE_BITS;
  return exactly(scaleFloat(float, -exponent), exponent);
};

const shiftUp = (value, bits) => -shift(-value, bits);
const width = ({ low, high }) => bitLength(-low > high ? low : high);

/** Every member is smaller in size than 2^magnitude. */
export const magnitude = (a) => width(a) + a.exponent;

/** The same interval counted in units of 2^exponent. */
export const rescale = (a, exponent) =>
  a.exponent === exponent
    ? a
    : {
        low: shift(a.low, a.exponent - exponent),
        high: shiftUp(a.high, a.exponent - exponent),
        exponent,
      };

/** From the low end of `a` to the high end of `b`. */
export const between = (a, b) => {
  const exponent = Math.min(a.exponent, b.exponent);
  return {
    low: rescale(a, exponent).low,
    high: rescale(b, exponent).high,
    exponent,
  };
};

const trim = (a, bits) => {
  if (Math.abs(a.exponent) > MAX_EXPONENT) fail("tooLarge");
  const excess = width(a) - bits;
  return excess > 0 ? rescale(a, a.exponent + excess) : a;
};

/** −1 or 1, or undefined if zero is a member. */
export const sign = ({ low, high }) =>
  low > 0n ? 1 : high < 0n ? -1 : undefined;

const isZero = ({ low, high }) => low === 0n && high === 0n;

/** Whether the two ends agree in their first `bits` bits. */
export const isNarrow = (a, bits) =>
  a.low === a.high || bitLength(a.high - a.low) + bits < width(a);

export const negate = ({ low, high, exponent }) => ({
  low: -high,
  high: -low,
  exponent,
});

export const timesPowerOfTwo = ({ low, high, exponent }, power) => ({
  low,
  high,
  exponent: exponent + power,
});

export const add = (a, b, bits) => {
  if (isZero(a)) return b;
  if (isZero(b)) return a;
  spend(10);
  const exponent = Math.max(
    Math.min(a.exponent, b.exponent),
    Math.max(magnitude(a), magnitude(b)) - bits,
  );
  const left = rescale(a, exponent);
  const right = rescale(b, exponent);
  return { low: left.low + right.low, high: left.high + right.high, exponent };
};

export const subtract = (a, b, bits) => add(a, negate(b), bits);

export const multiply = (a, b, bits) => {
  if (a === ONE) return b;
  if (b === ONE) return a;
  spend(8 + (bits * bits) / 8e5);
  const exponent = a.exponent + b.exponent;
  if (a.low >= 0n && b.low >= 0n)
    return trim({ low: a.low * b.low, high: a.high * b.high, exponent }, bits);
  const corners = [a.low * b.high, a.high * b.low, a.high * b.high];
  let low = a.low * b.low;
  let high = low;
  for (const corner of corners) {
    if (corner < low) low = corner;
    if (corner > high) high = corner;
  }
  return trim({ low, high, exponent }, bits);
};

const invert = (a, bits) => {
  if (a.high < 0n) return negate(invert(negate(a), bits));
  if (a.low <= 0n) throw TOO_WIDE;
  spend(10 + (bits * bits) / 11_000);
  const places = bits + width(a);
  const unit = shift(1n, places);
  return {
    low: unit / a.high,
    high: unit / a.low + 1n,
    exponent: -places - a.exponent,
  };
};

export const divide = (a, b, bits) => multiply(a, invert(b, bits), bits);

export const fromRational = ({ numerator, denominator }, bits) => {
  if (denominator === 1)
    return numerator === 1 ? ONE : trim(exactly(numerator), bits);
  spend(6 + (bits * (bits + bitLength(denominator))) / 40_000);
  const places = bits + bitLength(denominator) - bitLength(numerator);
  const near = shift(BigInt(numerator), places) / BigInt(denominator);
  return { low: near - 2n, high: near + 2n, exponent: -places };
};

/** `exponent` is a safe integer. */
export const power = (a, exponent, bits) => {
  if (exponent < 0) return invert(power(a, -exponent, bits), bits);
  if (exponent <= 1) return exponent === 1 ? a : ONE;
  const half = power(a, Math.floor(exponent / 2), bits + 1);
  const square = multiply(half, half, bits);
  return exponent % 2 ? multiply(square, a, bits) : square;
};

/** The root of a number that is known not to be negative. */
export const root = (a, index, bits) => {
  checkBits(bits * index);
  const exponent = Math.floor(magnitude(a) / index) - bits;
  const { low, high } = rescale(a, exponent * index);
  const floorRoot = (end) => BigInt(Integer.floorRoot(Integer.of(end), index));
  const lowRoot = low > 0n ? floorRoot(low) : 0n;
  const highRoot = low === high ? lowRoot : floorRoot(high);
  return { low: lowRoot, high: highRoot + 1n, exponent };
};

export const toRationals = ({ low, high, exponent }) => {
  const unit = Rational.power(Rational.of(2), exponent);
  return {
    low: Rational.multiply(Rational.of(low), unit),
    high: Rational.multiply(Rational.of(high), unit),
  };
};

/** The float nearest to the middle. */
export const toNumber = (a) => {
  const { low, high, exponent } = trim(a, 61);
  return scaleFloat(Number(low + high), exponent - 1);
};
