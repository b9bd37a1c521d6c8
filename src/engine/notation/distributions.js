// Floating-point versions of the distributions: NaN where undefined.
import { isCount } from "./floats.js";

const { abs, exp, log, log1p, sqrt, PI } = Math;

const LN_ROOT_2PI = log(2 * PI) / 2;
const NEGLIGIBLE = 1e-17;
const MAX_TERMS = 5000;
const FRACTION_DEPTH = 60;
const NEWTON_STEPS = 12;

/** By Stirling's series. */
const lnFactorial = (n) =>
  n < 20
    ? lnFactorial(n + 1) - log(n + 1)
    : (n + 0.5) * log(n) - n + LN_ROOT_2PI + (1 - 1 / (30 * n * n)) / (12 * n);

const isBinomial = (n, p, k) =>
  isCount(n) && p >= 0 && p <= 1 && Number.isInteger(k);

export const binompdf = (n, p, k) => {
  if (!isBinomial(n, p, k)) return NaN;
  if (k < 0 || k > n) return 0;
  if (p === 0 || p === 1) return k === n * p ? 1 : 0;
  const ways = lnFactorial(n) - lnFactorial(k) - lnFactorial(n - k);
  return exp(ways + k * log(p) + (n - k) * log1p(-p));
};

/** For k up to the mean, from where the terms only shrink. */
const lowerTail = (n, p, k) => {
  let term = binompdf(n, p, k);
  let total = 0;
  for (let i = k; term > total * NEGLIGIBLE; i--) {
    if (k - i > MAX_TERMS) return NaN;
    total += term;
    term *= (i * (1 - p)) / ((n - i + 1) * p);
  }
  return total;
};

export const binomcdf = (n, p, k) => {
  if (!isBinomial(n, p, k)) return NaN;
  return k <= n * p && k < n
    ? lowerTail(n, p, k)
    : 1 - lowerTail(n, 1 - p, n - k - 1);
};

const lnDensity = (z) => (-z * z) / 2 - LN_ROOT_2PI;

/** The standard normal area beyond z ≥ 0, divided by the density at z. */
const millsRatio = (z) => {
  if (z > 3) {
    let below = z;
    for (let k = FRACTION_DEPTH; k > 0; k--) below = z + k / below;
    return 1 / below;
  }
  let total = 0;
  for (let term = z, k = 3; term > total * NEGLIGIBLE; k += 2) {
    total += term;
    term *= (z * z) / k;
  }
  return exp(-lnDensity(z)) / 2 - total;
};

const areaBelow = (z) => {
  const tail = exp(lnDensity(z)) * millsRatio(abs(z));
  return z < 0 ? tail : 1 - tail;
};

export const normalcdf = (from, to, mean = 0, spread = 1) => {
  if (!(spread > 0)) return NaN;
  const low = (from - mean) / spread;
  const high = (to - mean) / spread;
  return low > 0
    ? areaBelow(-low) - areaBelow(-high)
    : areaBelow(high) - areaBelow(low);
};

/** The z ≥ 0 that has the area e^lnArea beyond it, by Newton's method. */
export const zOfTail = (lnArea) => {
  let z = sqrt(-2 * lnArea);
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const ratio = millsRatio(z);
    const move = (lnDensity(z) + log(ratio) - lnArea) * ratio;
    z = Math.max(z + move, 0);
    if (abs(move) < 1e-9) break;
  }
  return z;
};

export const invNorm = (p, mean = 0, spread = 1) => {
  if (!(p > 0 && p < 1 && spread > 0)) return NaN;
  return mean + spread * (p < 0.5 ? -zOfTail(log(p)) : zOfTail(log1p(-p)));
};
