// Two kinds of interval with one set of operations: quick floats, and long
// numbers for the few places where rounding matters.
import { encloseAt } from "../../numbers/canonical/enclose.js";
import * as LongFunctions from "../../numbers/intervals/functions.js";
import * as Long from "../../numbers/intervals/interval.js";
import * as Rational from "../../numbers/rational.js";
import { giveUp, spend } from "../../outcome.js";
import * as Interval from "../../points/interval.js";
import * as Real from "../../points/real.js";

const LONG_BITS = 96;
const ROUNDING = 2 ** -52;
const UNDERFLOW = 1e-300;

/** This loop is most of the work, so it rounds once instead of at each term. */
const convolveFloats = (a, b, n) => {
  const first = n < b.length ? 0 : n - b.length + 1;
  const last = n < a.length ? n : a.length - 1;
  spend(3 + last - first);
  let [low, high, size] = [0, 0, 0];
  for (let i = first; i <= last; i++) {
    const p = a[i];
    const q = b[n - i];
    // An infinite bound is never reached, so 0 × ∞ counts as 0.
    const w = p.low * q.low || 0;
    const x = p.low * q.high || 0;
    const y = p.high * q.low || 0;
    const z = p.high * q.high || 0;
    const least = Math.min(w, x, y, z);
    const most = Math.max(w, x, y, z);
    low += least;
    high += most;
    size += most > -least ? most : -least;
  }
  const error = (last - first + 2) * ROUNDING * size + UNDERFLOW;
  return Interval.between(low - error, high + error);
};

export const FLOATS = {
  ofReal: (real) => real,
  add: Interval.add,
  negate: Interval.negate,
  multiply: Interval.multiply,
  divide: (a, b) => Interval.multiply(a, Interval.invert(b)),
  power: Interval.power,
  apply: (type, a) =>
    (type === "exp" ? Interval.exp : (Interval.FUNCTIONS[type] ?? giveUp()))(a),
  convolve: convolveFloats,
};

/** The long interval that is this bounded float interval. */
export const lengthen = ({ low, high }) =>
  Long.between(Long.fromFloat(low), Long.fromFloat(high));

/** A float interval around a long one. */
export const shorten = ({ low, high, exponent }) =>
  Interval.around(
    ...[low, high].map((end) => Long.toNumber(Long.exactly(end, exponent))),
  );

const longOfReal = (real) => {
  const exact = Real.exactOf(real);
  return exact ? (encloseAt(exact, LONG_BITS) ?? giveUp()) : lengthen(real);
};

const longPower = (base, exponent) => {
  const { rational } = exponent;
  if (!rational || typeof rational.numerator !== "number") {
    const logarithm = LONGS.apply("ln", base);
    return LONGS.apply("exp", LONGS.multiply(longOfReal(exponent), logarithm));
  }
  if (Rational.isInteger(rational) || Long.sign(base) > 0)
    return LongFunctions.power(base, rational, LONG_BITS);
  if (!Long.sign(base)) giveUp();
  const size = longPower(Long.negate(base), exponent);
  return rational.numerator % 2 ? Long.negate(size) : size;
};

const LONG_FUNCTIONS = { ...LongFunctions };

export const LONGS = {
  ofReal: longOfReal,
  add: (a, b) => Long.add(a, b, LONG_BITS),
  negate: Long.negate,
  multiply: (a, b) => Long.multiply(a, b, LONG_BITS),
  divide: (a, b) => Long.divide(a, b, LONG_BITS),
  power: longPower,
  apply: (type, a) => (LONG_FUNCTIONS[type] ?? giveUp())(a, LONG_BITS),
  convolve: (a, b, n) => {
    let total = Long.ZERO;
    for (let i = 0; i < a.length && i <= n; i++)
      if (b[n - i]) total = LONGS.add(total, LONGS.multiply(a[i], b[n - i]));
    return total;
  },
};
