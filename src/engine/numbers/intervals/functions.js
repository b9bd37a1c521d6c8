import { fail } from "../../outcome.js";
import * as Integer from "../integer.js";
import * as Interval from "./interval.js";
import { pi } from "./pi.js";
import { ATAN, COS, EXP, SIN, sumSeries } from "./series.js";

const { ONE, add, divide, magnitude, multiply, negate, subtract } = Interval;
const { timesPowerOfTwo } = Interval;

const GUARD = 12;
const MAX_EXP_MAGNITUDE = 40;
const MAX_ROOT_BITS = 4000;

const square = (x, bits) => multiply(x, x, bits);

/** A short exact number near a float that only suggests where to start. */
const startNear = (float) => {
  const exponent = Math.max(Math.ceil(Math.log2(Math.abs(float))), 0) - 48;
  return Interval.exactly(Math.round(float / 2 ** exponent), exponent);
};

export const exp = (x, bits) => {
  const size = magnitude(x);
  if (size > MAX_EXP_MAGNITUDE) {
    if (Interval.isNarrow(x, 1)) fail("tooLarge");
    throw Interval.TOO_WIDE;
  }
  const halvings = Math.max(size + Math.floor(Math.sqrt(bits) / 4), 0);
  const work = bits + halvings + GUARD;
  let result = sumSeries(EXP, timesPowerOfTwo(x, -halvings), work);
  for (let i = 0; i < halvings; i++) result = square(result, work);
  return result;
};

/** ln x = y + 2·atanh((x − eʸ) / (x + eʸ)) for any y; a near one needs few terms. */
export const ln = (x, bits) => {
  if (x.low <= 0n) throw Interval.TOO_WIDE;
  const work = bits + GUARD;
  const start = startNear((Integer.log2(x.low) + x.exponent) * Math.LN2);
  const near = start.low === 0n ? ONE : exp(start, work);
  const rest = divide(subtract(x, near, work), add(x, near, work), work);
  const atanh = multiply(rest, sumSeries(ATAN, square(rest, work), work), work);
  return add(start, timesPowerOfTwo(atanh, 1), work);
};

/** A power of a positive number, or a whole power of any. */
export const power = (x, exponent, bits) => {
  const { numerator, denominator } = exponent;
  if (denominator === 1) return Interval.power(x, numerator, bits);
  if (denominator <= 3 || denominator < Math.min(MAX_ROOT_BITS / bits, 8))
    return Interval.power(Interval.root(x, denominator, bits), numerator, bits);
  const times = Interval.fromRational(exponent, bits);
  return exp(multiply(ln(x, bits), times, bits), bits);
};

/** sin(x + quarters·π/2) */
const shiftedSine = (x, quarters, bits) => {
  const work = bits + GUARD;
  let rest = x;
  let turned = quarters;
  const size = magnitude(x);
  if (size > -1) {
    if (!Interval.isNarrow(x, size)) throw Interval.TOO_WIDE;
    const wide = work + size;
    const quarter = timesPowerOfTwo(pi(wide), -1);
    const ratio = Interval.rescale(divide(x, quarter, size + GUARD), -1);
    const count = (ratio.low + 1n) >> 1n;
    const whole = multiply(Interval.exactly(count), quarter, wide);
    rest = subtract(x, whole, wide);
    turned += Number(count & 3n);
  }
  const y = negate(square(rest, work));
  const value =
    turned % 2
      ? sumSeries(COS, y, work)
      : multiply(rest, sumSeries(SIN, y, work), work);
  return turned % 4 < 2 ? value : negate(value);
};

export const sin = (x, bits) => shiftedSine(x, 0, bits);
export const cos = (x, bits) => shiftedSine(x, 1, bits);
export const tan = (x, bits) => divide(sin(x, bits), cos(x, bits), bits);

/** Turns the point (1, x) back by a near angle, and sums the series for what is left. */
export const atan = (x, bits) => {
  const work = bits + GUARD;
  const start = startNear(Math.atan(Interval.toNumber(x)));
  let rest = x;
  if (start.low !== 0n) {
    const [sine, cosine] = [sin(start, work), cos(start, work)];
    const across = add(cosine, multiply(x, sine, work), work);
    if (across.low <= 0n) throw Interval.TOO_WIDE;
    const up = subtract(multiply(x, cosine, work), sine, work);
    rest = divide(up, across, work);
  }
  const series = sumSeries(ATAN, negate(square(rest, work)), work);
  return add(start, multiply(rest, series, work), work);
};

export const asin = (x, bits) => {
  const cosine = Interval.root(subtract(ONE, square(x, bits), bits), 2, bits);
  const halfTangent = divide(x, add(ONE, cosine, bits), bits);
  return timesPowerOfTwo(atan(halfTangent, bits), 1);
};

export const acos = (x, bits) =>
  subtract(timesPowerOfTwo(pi(bits), -1), asin(x, bits), bits);
