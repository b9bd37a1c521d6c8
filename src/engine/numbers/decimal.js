// A rounded number is { isNegative, digits, exponent, isExact }: digits "125"
// with exponent −1 stand for 0.125. Halves round away from zero.
import { FIRST_BITS, encloseAt, refineUntil } from "./canonical/enclose.js";
import { asRational, fromInteger } from "./canonical/terms.js";
import * as Integer from "./integer.js";
import * as Interval from "./intervals/interval.js";
import { round } from "./operations/wholeNumbers.js";
import { isProvenZero } from "./proofs/zero.js";
import * as Rational from "./rational.js";

const LOG10_2 = Math.log10(2);
const SMALLEST_PLAIN_EXPONENT = -6;
const LARGEST_PADDED_EXPONENT = 14;
const LARGEST_FIXED_BITS = 100;
const SPARE_DIGITS = 3;
const ROUNDED_ZERO = {
  isNegative: false,
  digits: "0",
  exponent: 0,
  isExact: true,
};

/** Rounds a size given as more than `count` digits, of which the last counts 10^place. */
const roundDigits = (text, place, count) => {
  const exponent = place + text.length - 1;
  const kept = text.slice(0, count);
  if (text[count] < "5") return { digits: kept, exponent };
  const raised = `${BigInt(kept) + 1n}`;
  return {
    digits: raised.slice(0, count),
    exponent: exponent + raised.length - count,
  };
};

const placeFor = (log2Size, count) =>
  Math.floor(log2Size * LOG10_2) - count - SPARE_DIGITS;

export const roundRational = ({ numerator, denominator }, count) => {
  if (numerator === 0) return ROUNDED_ZERO;
  const size = Integer.abs(numerator);
  const place = placeFor(Integer.log2(size) - Integer.log2(denominator), count);
  const tens = Integer.power(10, Math.abs(place));
  const above = place < 0 ? Integer.multiply(size, tens) : size;
  const below = place < 0 ? denominator : Integer.multiply(denominator, tens);
  const whole = Integer.quotient(above, below);
  const text = Integer.toText(whole);
  const isExact =
    !/[1-9]/.test(text.slice(count)) &&
    Integer.multiply(whole, below) === above;
  const { digits, exponent } = roundDigits(text, place, count);
  return {
    isNegative: numerator < 0,
    digits: isExact ? digits.replace(/0+$/, "") : digits,
    exponent,
    isExact,
  };
};

/** The digits that every member of the interval rounds to, if they agree. */
const roundInterval = (interval, count, bits) => {
  if (!Interval.sign(interval) || !Interval.isNarrow(interval, 3 * count + 2))
    return undefined;
  const isNegative = interval.high < 0n;
  const size = isNegative ? Interval.negate(interval) : interval;
  const place = placeFor(Interval.magnitude(size), count);
  const work = bits + 48;
  const tens = Interval.power(Interval.exactly(10), -place, work);
  const { low, high, exponent } = Interval.multiply(size, tens, work);
  const [lowest, highest] = [low, high].map((end) => {
    const whole = Interval.rescale(Interval.exactly(end, exponent), 0).low;
    return roundDigits(Integer.toText(whole), place, count);
  });
  return lowest.digits === highest.digits &&
    lowest.exponent === highest.exponent
    ? { isNegative, ...lowest, isExact: false }
    : undefined;
};

/** The value to `count` significant digits, or undefined if they cannot be certified. */
export const roundValue = (value, count) => {
  const ratio = asRational(value);
  if (ratio) return roundRational(ratio, count);
  const firstBits = Math.ceil(count / LOG10_2) + 32;
  const settle = (interval, bits) => {
    const mayBeZero = bits === firstBits && !Interval.sign(interval);
    if (mayBeZero && isProvenZero(value)) return ROUNDED_ZERO;
    return roundInterval(interval, count, bits);
  };
  return refineUntil(value, settle, firstBits);
};

/** `{ text, isExact }` with this many decimals; undefined for a value too large to write so. */
export const roundToPlaces = (value, places) => {
  const size = encloseAt(value, FIRST_BITS);
  if (size && Interval.magnitude(size) > LARGEST_FIXED_BITS) return undefined;
  const rounded = asRational(round(value, fromInteger(places)));
  const { numerator } = Rational.multiply(
    rounded,
    Rational.of(Integer.power(10, places)),
  );
  const digits = Integer.toText(Integer.abs(numerator)).padStart(
    places + 1,
    "0",
  );
  const point = digits.length - places;
  const ratio = asRational(value);
  return {
    text: `${numerator < 0 ? "-" : ""}${digits.slice(0, point)}${places ? "." : ""}${digits.slice(point)}`,
    isExact: Boolean(ratio) && Rational.equals(ratio, rounded),
  };
};

/** With a point: "0.5", "-1200", "6.022E23". Only exact numbers are padded with zeros. */
export const writeDecimal = (
  rounded,
  fewestDigits = 0,
  isScientific = false,
) => {
  const { isNegative, exponent, isExact } = rounded;
  if (rounded.digits === "0") return "0";
  const digits = rounded.digits.padEnd(fewestDigits, "0");
  const sign = isNegative ? "-" : "";
  const withPoint = (at) =>
    at < digits.length
      ? `${digits.slice(0, at)}.${digits.slice(at)}`
      : digits.padEnd(at, "0");
  const isPlain =
    exponent < digits.length ||
    (isExact && exponent <= LARGEST_PADDED_EXPONENT);
  if (isScientific || !isPlain || exponent < SMALLEST_PLAIN_EXPONENT)
    return `${sign}${withPoint(1)}E${exponent}`;
  return exponent < 0
    ? `${sign}0.${"0".repeat(-exponent - 1)}${digits}`
    : sign + withPoint(exponent + 1);
};
