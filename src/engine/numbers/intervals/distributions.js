// Enclosures of probabilities. Their series have only shrinking or positive terms,
// summed in fixed point once rounded down and once rounded up.
import { zOfTail } from "../../notation/distributions.js";
import { spend } from "../../outcome.js";
import { bitLength } from "../bits.js";
import * as Integer from "../integer.js";
import { factorial } from "./factorial.js";
import { exp } from "./functions.js";
import * as Interval from "./interval.js";
import { pi } from "./pi.js";

const { ONE, add, divide, exactly, magnitude, multiply, subtract } = Interval;
const { timesPowerOfTwo } = Interval;

const GUARD = 24;
const HALF = exactly(1, -1);
// Beyond 2^19 deviations lies less than 2^(−2^37), which `exp` cannot reach.
const FAR = exactly(1, 19);
const BEYOND_FAR = { low: 0n, high: 1n, exponent: -(2 ** 37) };
// e^(−z²/2) is 2^(−BITS_PER_SQUARE · z²).
const BITS_PER_SQUARE = Math.LOG2E / 2;
const MAX_NEWTON_STEPS = 12;

/**
 * 1 + r(1) + r(1)r(2) + …, where r(k) = y·above(k)/below(k) and y ≥ 0. Once a
 * term is negligible, all that follow must add up to at most `tail` times it.
 */
const sumRatios = (y, { above, below, tail }, bits) => {
  const { low: least, high: most } = Interval.rescale(y, -bits);
  const places = BigInt(bits);
  const cost = 8 + (bits * bits) / 20_000;
  let low = 1n << places;
  let high = low;
  const total = { low, high, exponent: -bits };
  for (let k = 1; low > 0n; k++) {
    spend(cost);
    const top = BigInt(above(k));
    const bottom = BigInt(below(k));
    low = least > 0n ? ((low * least * top) >> places) / bottom : 0n;
    high = ((high * most * top) >> places) / bottom + 1n;
    total.low += low;
    total.high += high;
  }
  total.high += high * BigInt(tail);
  return total;
};

/** P(X = k), for the chances p of a hit and q of a miss. */
export const binomialPoint = (n, p, q, k, bits) => {
  const orders = multiply(factorial(k, bits), factorial(n - k, bits), bits);
  const ways = divide(factorial(n, bits), orders, bits);
  const hits = Interval.power(p, k, bits);
  return multiply(
    multiply(ways, hits, bits),
    Interval.power(q, n - k, bits),
    bits,
  );
};

/** P(X ≤ k) for k ≤ (n + 1)p, from where the terms only shrink. */
export const binomialTail = (n, p, q, k, bits) => {
  const ratios = { above: (i) => k + 1 - i, below: (i) => n - k + i, tail: k };
  const series = k === 0 ? ONE : sumRatios(divide(q, p, bits), ratios, bits);
  return multiply(binomialPoint(n, p, q, k, bits), series, bits);
};

const density = (z, bits) => {
  const exponent = Interval.negate(timesPowerOfTwo(multiply(z, z, bits), -1));
  const scale = Interval.root(timesPowerOfTwo(pi(bits), 1), 2, bits);
  return divide(exp(exponent, bits), scale, bits);
};

// A term is negligible only after its ratio has fallen below a half.
const AREA_SERIES = { above: () => 1, below: (k) => 2 * k + 1, tail: 1 };

/** 1 − 1/z² + 3/z⁴ − …, whose error is below the first omitted term. */
const asymptoticSeries = (z, bits) => {
  const step = Interval.negate(divide(ONE, multiply(z, z, bits), bits));
  const last = Interval.toNumber(z) ** 2 / 2;
  let total = Interval.ZERO;
  let term = ONE;
  for (let k = 1; k < last && magnitude(term) > -bits; k++) {
    total = add(total, term, bits);
    term = multiply(multiply(term, step, bits), exactly(2 * k - 1), bits);
  }
  return add(total, Interval.around(magnitude(term)), bits);
};

/** The standard normal area beyond a z ≥ 0, of which `zAt(bits)` gives an interval. */
export const normalTail = (zAt, bits) => {
  const rough = zAt(bits + GUARD);
  if (subtract(rough, FAR, bits).low > 0n) return BEYOND_FAR;
  if (magnitude(rough) > 0 && !Interval.isNarrow(rough, GUARD))
    throw Interval.TOO_WIDE;
  const lostBits = Math.ceil(BITS_PER_SQUARE * Interval.toNumber(rough) ** 2);
  const isFarOut = lostBits > bits + GUARD;
  const work = bits + GUARD + (isFarOut ? bitLength(lostBits) : lostBits);
  const z = zAt(work);
  if (isFarOut)
    return multiply(
      divide(density(z, work), z, work),
      asymptoticSeries(z, work),
      work,
    );
  const series = sumRatios(multiply(z, z, work), AREA_SERIES, work);
  const area = multiply(multiply(density(z, work), z, work), series, work);
  return subtract(HALF, area, work);
};

/**
 * The z that has this area, below a half, beyond it. If a step d of Newton's method
 * has |d|(z + 1) < ε ≤ 1/16, the density changes so little that z is off by d(1 ± 4ε).
 */
export const normalQuantile = (area, bits) => {
  if (area.low <= 0n) throw Interval.TOO_WIDE;
  const lnArea = (Integer.log2(area.low) + area.exponent) * Math.LN2;
  let z = Interval.fromFloat(zOfTail(lnArea));
  for (let count = 0; count < MAX_NEWTON_STEPS; count++) {
    const start = z;
    const excess = subtract(
      normalTail(() => start, bits),
      area,
      bits,
    );
    const step = divide(excess, density(z, bits), bits);
    const log2Epsilon = magnitude(step) + magnitude(add(z, ONE, bits));
    const next = add(z, step, bits + GUARD);
    const log2Error = magnitude(step) + log2Epsilon + 2;
    if (log2Epsilon <= -4 && log2Error < GUARD / 2 - bits)
      return add(next, Interval.around(log2Error), bits + GUARD);
    z = exactly(next.low > 0n ? next.low : 0n, next.exponent);
  }
  throw Interval.TOO_WIDE;
};
