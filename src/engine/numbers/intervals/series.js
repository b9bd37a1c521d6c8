import { spend } from "../../outcome.js";
import { checkBits } from "../bits.js";
import * as Integer from "../integer.js";
import * as Interval from "./interval.js";

// Each series is 1 + r(1)·y + r(1)r(2)·y² + …, with r(k) = above(k) / below(k).
const one = () => 1;
export const EXP = { above: one, below: (k) => k };
/** cos x, for y = −x². */
export const COS = { above: one, below: (k) => (2 * k - 1) * 2 * k };
/** sin x / x, for y = −x². */
export const SIN = { above: one, below: (k) => 2 * k * (2 * k + 1) };
/** atan x / x for y = −x², and atanh x / x for y = x². */
export const ATAN = { above: (k) => 2 * k - 1, below: (k) => 2 * k + 1 };

// In units of the last place: rounding in Horner's rule, the tail, the division.
const ROUNDING = 16n;
// No series above is steeper than this where it may be used.
const SLOPE = 3n;

const countTerms = ({ above, below }, log2Y, bits) => {
  let count = 0;
  for (let log2Term = 0; log2Term > -bits - 2;) {
    count++;
    log2Term += log2Y + Math.log2(above(count) / below(count));
  }
  return count;
};

/** Sums a series for |y| < 1, or |y| < 1/4 for ATAN, to `bits` binary places. */
export const sumSeries = (series, y, bits) => {
  if (Interval.magnitude(y) > (series === ATAN ? -2 : 0))
    throw Interval.TOO_WIDE;
  const { low, high } = Interval.rescale(y, -bits);
  const log2Y = Integer.log2((low < 0n ? -low : low) + 1n) - bits;
  const count = countTerms(series, log2Y, bits);
  checkBits(2 * bits + count * Math.log2(series.below(count)));
  spend(10 + count * (3 + (bits * bits) / 8e5) + (bits * bits) / 20_000);

  // Dividing is very slow on Hermes, so all terms share one division at the end.
  const places = BigInt(bits);
  let weight = 1n;
  let total = 1n << places;
  for (let k = count; k > 0; k--) {
    weight *= BigInt(series.below(k));
    if (series.above !== one) total *= BigInt(series.above(k));
    total = ((total * low) >> places) + (weight << places);
  }
  const middle = total / weight;
  const error = ROUNDING + SLOPE * (high - low);
  return { low: middle - error, high: middle + error, exponent: -bits };
};
