// Other ways to write a value.
import * as Expr from "../expr.js";
import { marksOf } from "../notation/marks.js";
import { roundToPlaces, roundValue, writeDecimal } from "../numbers/decimal.js";
import { writePrimeFactors } from "../numbers/factoring.js";
import * as Integer from "../numbers/integer.js";
import { asRational } from "../numbers/value.js";
import { withValue } from "./withValue.js";

const DEFAULT_DIGITS = 10;
const MAX_DIGITS = 1000;
const MAX_RECURRING_PLACES = 100;

const isWithin = (count, fewest) =>
  Number.isInteger(count) && count >= fewest && count <= MAX_DIGITS;

const decimalOf = (value, { options }) => {
  const { places, isScientific, keepsZeros } = options;
  const isFixed = places !== undefined;
  const fixed = isFixed && !isScientific && roundToPlaces(value, places);
  if (fixed) return fixed;
  const digits = isFixed ? places + 1 : (options.digits ?? DEFAULT_DIGITS);
  const rounded = roundValue(value, digits);
  if (!rounded) return {};
  const fewestDigits = isFixed || keepsZeros ? digits : 0;
  return {
    text: writeDecimal(rounded, fewestDigits, isFixed || isScientific),
    isExact: rounded.isExact,
  };
};

/**
 * `{ text, isExact }` to `digits` significant digits or to `places` decimals, or
 * null if they cannot be certified.
 */
export const toDecimal = (input, options = {}) => {
  const { digits = DEFAULT_DIGITS, places = 0, language } = options;
  if (!isWithin(digits, 1) || !isWithin(places, 0)) return null;
  const { text, isExact } = withValue(input, options, decimalOf);
  return text
    ? { text: text.replace(".", marksOf(language).decimal), isExact }
    : null;
};

/** What `write(numerator, denominator)` makes of the size of a fraction, with its sign. */
const formOfFraction = (write) => (input, options) =>
  withValue(input, options, (value) => {
    const ratio = asRational(value);
    const size =
      ratio && write(Integer.abs(ratio.numerator), ratio.denominator);
    return { exact: size && ratio.numerator < 0 ? Expr.negate(size) : size };
  }).exact;

/** By long division, until a remainder comes back. */
const writeRecurring = (numerator, denominator) => {
  const places = new Map();
  let digits = "";
  let rest = Integer.remainder(numerator, denominator);
  while (!places.has(rest)) {
    if (rest === 0 || digits.length >= MAX_RECURRING_PLACES) return undefined;
    places.set(rest, digits.length);
    const next = Integer.multiply(rest, 10);
    digits += Integer.quotient(next, denominator);
    rest = Integer.remainder(next, denominator);
  }
  const whole = Integer.toText(Integer.quotient(numerator, denominator));
  const start = places.get(rest);
  const fixed = start ? `${whole}.${digits.slice(0, start)}` : whole;
  return Expr.node(
    "recurring",
    Expr.number(fixed),
    Expr.number(digits.slice(start)),
  );
};

const writeFactors = (numerator, denominator) =>
  denominator === 1 && numerator > 1 ? writePrimeFactors(numerator) : undefined;

/** The tree of a fraction whose decimals repeat within 100 places; else undefined. */
export const recurringDecimalOf = formOfFraction(writeRecurring);

/** The tree of a whole number as a product of powers of primes; else undefined. */
export const primeFactorsOf = formOfFraction(writeFactors);
