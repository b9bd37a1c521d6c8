// A second opinion from decimal.js, which shares no code with the engine.
import { Decimal } from "decimal.js";

const Wide = Decimal.clone({ precision: 130, rounding: Decimal.ROUND_HALF_UP });
const PI = Wide.acos(-1);
// Between these two a result may be rounding noise or may be real.
const NOISE = new Wide("1e-85");
const SURE = new Wide("1e-30");
const LARGEST = new Wide("1e25");

export const UNDEFINED = "undefined";
export const UNSURE = "unsure";

const stop = (verdict) => {
  throw verdict;
};

/** A result that differs from a whole number by noise alone is that number. */
const snap = (x) => {
  const gap = x.minus(x.round()).abs();
  if (gap.lt(NOISE)) return x.round();
  return gap.lt(SURE) ? stop(UNSURE) : x;
};

const divide = (a, b) => (b.isZero() ? stop(UNDEFINED) : a.div(b));
const ln = (x) => (x.gt(0) ? x.ln() : stop(UNDEFINED));
const inRange = (x) => (x.abs().gt(1) ? stop(UNDEFINED) : x);

const power = (base, exponent) => {
  if (base.isZero()) return exponent.gt(0) ? base : stop(UNDEFINED);
  if (base.abs().ln().times(exponent).abs().gt(50)) stop(UNSURE);
  if (base.gt(0) || exponent.isInteger()) return base.pow(exponent);
  const [above, below] = exponent.toFraction(1e15);
  const isFraction = above.div(below).minus(exponent).abs().lt(NOISE);
  if (!isFraction || below.mod(2).isZero()) stop(UNDEFINED);
  const size = base.neg().pow(exponent);
  return above.mod(2).isZero() ? size : size.neg();
};

const OPERATIONS = {
  pi: () => PI,
  e: () => Wide.exp(1),
  sum: (...terms) => terms.reduce((a, b) => a.plus(b)),
  product: (...factors) => factors.reduce((a, b) => a.times(b)),
  negate: (x) => x.neg(),
  quotient: divide,
  power,
  root: (x, index) => power(x, snap(divide(new Wide(1), index))),
  abs: (x) => x.abs(),
  floor: (x) => x.floor(),
  ceil: (x) => x.ceil(),
  degrees: (x) => x.times(PI).div(180),
  inDegrees: (x) => x.times(180).div(PI),
  sin: (x) => x.sin(),
  cos: (x) => x.cos(),
  tan: (x) => divide(x.sin(), snap(x.cos())),
  asin: (x) => inRange(x).asin(),
  acos: (x) => inRange(x).acos(),
  atan: (x) => x.div(x.times(x).plus(1).sqrt()).asin(),
  ln,
  log: (x, base) => divide(ln(x), ln(base)),
};

const compute = ({ type, text, args = [] }) => {
  const x = text ? new Wide(text) : OPERATIONS[type](...args.map(compute));
  return x.abs().gt(LARGEST) ? stop(UNSURE) : snap(x);
};

/** The value of a tree to `digits` significant digits, UNDEFINED or UNSURE. */
export const referenceOf = (expr, digits) => {
  try {
    // Rounding twice drops the noise that would decide an exact half.
    const x = compute(expr).toSignificantDigits(digits + 20);
    return normalise(x.toSignificantDigits(digits));
  } catch (thrown) {
    if (thrown === UNDEFINED || thrown === UNSURE) return thrown;
    throw thrown;
  }
};

/** One spelling for every way to write a decimal. */
export const normalise = (decimal) => new Wide(decimal).plus(0).toExponential();
