// Floating-point versions of the engine's functions: NaN where undefined.

const LARGEST_ODD_DENOMINATOR = 999;
const LARGEST_FACTORIAL = 170;

/** The sign of (−1)^exponent, or NaN unless its denominator is odd. */
export const signOfNegativePower = (exponent) => {
  for (let odd = 1; odd <= LARGEST_ODD_DENOMINATOR; odd += 2) {
    const scaled = exponent * odd;
    const numerator = Math.round(scaled);
    if (Math.abs(scaled - numerator) <= 1e-14 * Math.abs(scaled))
      return numerator % 2 ? -1 : 1;
  }
  return NaN;
};

export const power = (base, exponent) => {
  if (base === 0) return exponent > 0 ? 0 : NaN;
  return Number.isNaN(base) ? NaN : base ** exponent;
};

export const ln = (x) => (x > 0 ? Math.log(x) : NaN);

export const log = (x, base) => {
  if (!(x > 0) || base === 1) return NaN;
  if (base === 10) return Math.log10(x);
  return base === 2 ? Math.log2(x) : Math.log(x) / ln(base);
};

export const isCount = (n) => Number.isInteger(n) && n >= 0;

export const nPr = (n, r) => {
  if (!isCount(n) || !isCount(r)) return NaN;
  if (r > n) return 0;
  if (r > LARGEST_FACTORIAL) return Infinity;
  let result = 1;
  for (let i = 0; i < r; i++) result *= n - i;
  return result;
};

export const nCr = (n, r) => {
  if (!isCount(n) || !isCount(r)) return NaN;
  if (r > n) return 0;
  let result = 1;
  for (let i = 0; i < Math.min(r, n - r) && result < Infinity; i++)
    result = (result * (n - i)) / (i + 1);
  return Math.round(result);
};

export const gcd = (a, b) => {
  if (!Number.isInteger(a) || !Number.isInteger(b)) return NaN;
  return b === 0 ? Math.abs(a) : gcd(b, a % b);
};

export const round = (x, places = 0) => {
  const scale = Number.isInteger(places) ? 10 ** places : NaN;
  return (Math.sign(x) * Math.round(Math.abs(x) * scale)) / scale;
};

export const lcm = (a, b) =>
  gcd(a, b) === 0 ? 0 : Math.abs(a * b) / gcd(a, b);

export const quotient = (a, b) => (b === 0 ? NaN : a / b);

export const mod = (a, b) => a - b * Math.floor(quotient(a, b));
