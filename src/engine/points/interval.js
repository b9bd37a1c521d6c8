// An interval is { low, high, sign }: floats rounded outwards, and a sign that
// is 1 or −1 when proven, else 0. The sign outlives underflow, as in e^−1000.
// Each function encloses its values on the part of the interval where it is defined.
import { invNorm, normalcdf } from "../notation/distributions.js";

const ROUNDING = 2 ** -52;
// Math.sin, Math.exp and the like are trusted to four units in the last place.
const LIBRARY = 2 ** -50;
const UNDERFLOW = 1e-300;
const LARGEST = Number.MAX_VALUE;

// These run most often of all, and a comparison costs less than Math.min. NaN fails each.
const make = (low, high, sign = 0) => ({
  low: low < LARGEST ? low : low > 0 ? LARGEST : -Infinity,
  high: high > -LARGEST ? high : high < 0 ? -LARGEST : Infinity,
  sign: low > 0 ? 1 : high < 0 ? -1 : sign,
});

const below = (value, slack) => value * (value > 0 ? 1 - slack : 1 + slack);
const above = (value, slack) => value * (value > 0 ? 1 + slack : 1 - slack);

/** `side` is 1 if the result cannot be negative, −1 if it cannot be positive. */
const widened = (low, high, slack, side = 0, sign = 0) => {
  const bottom = below(low > LARGEST ? LARGEST : low, slack) - UNDERFLOW;
  const top = above(high < -LARGEST ? -LARGEST : high, slack) + UNDERFLOW;
  return make(
    side > 0 && !(bottom > 0) ? 0 : bottom,
    side < 0 && !(top < 0) ? 0 : top,
    sign,
  );
};

const sideOf = ({ low, high }) => (low >= 0 ? 1 : high <= 0 ? -1 : 0);

export const EVERYTHING = make(-Infinity, Infinity);

export const exactly = (value) => make(value, value);

/** Encloses the numbers that round to anything from `low` to `high`. */
export const around = (low, high = low, sign = 0) =>
  widened(low, high, 2 * ROUNDING, sign, sign);

/** The open interval, so it has a sign even when it ends at 0. */
export const between = (low, high) => make(low, high, sideOf({ low, high }));

export const middle = ({ low, high }) => low / 2 + high / 2;

export const isNarrow = ({ low, high }, tolerance) =>
  high - low < Infinity &&
  high - low <= tolerance * Math.min(Math.abs(low), Math.abs(high));

export const negate = (a) => make(-a.high, -a.low, -a.sign || 0);

export const add = (a, b) =>
  make(
    below(a.low + b.low, ROUNDING),
    above(a.high + b.high, ROUNDING),
    sideOf(a) === sideOf(b) ? a.sign || b.sign : 0,
  );

export const multiply = (a, b) => {
  // An infinite bound is never reached, so 0 × ∞ counts as 0.
  const first = a.low * b.low || 0;
  const second = a.low * b.high || 0;
  const third = a.high * b.low || 0;
  const fourth = a.high * b.high || 0;
  return widened(
    Math.min(first, second, third, fourth),
    Math.max(first, second, third, fourth),
    ROUNDING,
    sideOf(a) * sideOf(b),
    a.sign * b.sign || 0,
  );
};

export const invert = (a) => {
  const side = sideOf(a);
  if (side === 0) return EVERYTHING;
  if (side < 0) return negate(invert(negate(a)));
  return widened(1 / Math.abs(a.high), 1 / Math.abs(a.low), ROUNDING, 1, 1);
};

const abs = (a) => {
  const side = sideOf(a);
  if (side === 0) return make(0, Math.max(-a.low, a.high));
  return side > 0 ? a : negate(a);
};

export const exp = (a) =>
  widened(Math.exp(a.low), Math.exp(a.high), LIBRARY, 1, 1);

const increasing = (apply, least, most) => (a) =>
  widened(
    apply(Math.min(Math.max(a.low, least), most)),
    apply(Math.min(Math.max(a.high, least), most)),
    LIBRARY,
  );

const ln = increasing(Math.log, 0, Infinity);
const atan = increasing(Math.atan, -Infinity, Infinity);
const asin = increasing(Math.asin, -1, 1);

const negatedAcos = increasing((u) => -Math.acos(u), -1, 1);
const acos = (a) => negate(negatedAcos(a));

/** Whether `a` may hold a number of the form (`turn` + k) × `period`. */
const mayHold = ({ low, high }, turn, period) => {
  const doubt = (Math.max(-low, high) + 1) * LIBRARY;
  const first = Math.ceil(low / period - turn - doubt);
  return !(first > high / period - turn + doubt);
};

const wave = (apply, crest) => (a) => {
  const hasCrest = mayHold(a, crest, 2 * Math.PI);
  const hasTrough = mayHold(a, crest + 0.5, 2 * Math.PI);
  const start = apply(a.low);
  const end = apply(a.high);
  const ends = widened(Math.min(start, end), Math.max(start, end), LIBRARY);
  return make(hasTrough ? -1 : ends.low, hasCrest ? 1 : ends.high);
};

const sin = wave(Math.sin, 0.25);
const cos = wave(Math.cos, 0);

const tan = (a) =>
  mayHold(a, 0.5, Math.PI)
    ? EVERYTHING
    : widened(Math.tan(a.low), Math.tan(a.high), LIBRARY);

/** For a rising function whose floats are good to `error`, times its size if that is above 1. */
const risingWithin = (apply, error) => (a) => {
  const [low, high] = [apply(a.low), apply(a.high)];
  return make(below(low, error) - error, above(high, error) + error);
};

export const FUNCTIONS = {
  ...{ ln, sin, cos, tan, asin, acos, atan },
  normalcdf: risingWithin((z) => normalcdf(0, z), 1e-14),
  invNorm: risingWithin(invNorm, 1e-12),
};

const positivePower = (a, top, bottom) => {
  const exponent = top / bottom;
  // A rounded exponent costs accuracy in proportion to the result's logarithm.
  const isExact = 1024 % bottom === 0;
  const raise = (value, direction) => {
    const result = Math.max(value, 0) ** exponent;
    if (isExact || result === 0 || result === Infinity) return result;
    return result * (1 + direction * ROUNDING * Math.abs(Math.log(result)));
  };
  const sign = Math.max(a.sign, 0);
  return widened(raise(a.low, -1), raise(a.high, 1), LIBRARY, 1, sign);
};

const rationalPower = (a, top, bottom) => {
  if (top === 0) return exactly(1);
  if (top === bottom) return a;
  if (top < 0) return invert(rationalPower(a, -top, bottom));
  if (top % 2 === 0) return positivePower(abs(a), top, bottom);
  if (bottom % 2 === 0 || a.low >= 0) return positivePower(a, top, bottom);
  const left = negate(positivePower(negate(a), top, bottom));
  if (a.high <= 0) return left;
  return make(left.low, positivePower(a, top, bottom).high);
};

/** A negative base needs an exponent that carries its `rational`. */
export const power = (base, exponent) => {
  if (!exponent.rational) return exp(multiply(exponent, ln(base)));
  const { numerator, denominator } = exponent.rational;
  return typeof numerator === "number" && typeof denominator === "number"
    ? rationalPower(base, numerator, denominator)
    : base.low > 0
      ? exp(multiply(exponent, ln(base)))
      : EVERYTHING;
};

/** A polynomial whose `coefficients`, lowest first, are good to a few units in the last place. */
export const polynomial = (coefficients, x) => {
  const centre = middle(x);
  const radius = above(Math.max(x.high - centre, centre - x.low), ROUNDING);
  const degree = coefficients.length - 1;
  const shifted = [...coefficients];
  for (let start = 0; start < (radius > 0 ? degree : 1); start++)
    for (let i = degree - 1; i >= start; i--)
      shifted[i] += centre * shifted[i + 1];

  let rise = 0;
  let fall = 0;
  let size = 0;
  for (let k = degree; k >= 0; k--) {
    size = size * (Math.abs(centre) + radius) + Math.abs(coefficients[k]);
    if (k === 0) break;
    rise = (rise + Math.max(shifted[k], k % 2 ? -shifted[k] : 0)) * radius;
    fall = (fall + Math.max(-shifted[k], k % 2 ? shifted[k] : 0)) * radius;
  }
  const error = (3 * degree + 6) * ROUNDING * size + UNDERFLOW;
  if (!(error < Infinity)) return EVERYTHING;
  return make(shifted[0] - fall - error, shifted[0] + rise + error);
};
