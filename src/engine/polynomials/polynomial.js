// A polynomial is an array of Integers, lowest degree first and without
// trailing zeros, so the zero polynomial is [].
import * as Integer from "../numbers/integer.js";
import { spend } from "../outcome.js";

export const degree = (p) => p.length - 1;
export const lead = (p) => p[p.length - 1];

/** Changes `coefficients`, so it is for arrays that were just built. */
export const trim = (coefficients) => {
  while (lead(coefficients) === 0) coefficients.pop();
  return coefficients;
};

export const isInFloats = (p) => p.every((c) => typeof c === "number");

export const equals = (p, q) =>
  p.length === q.length && p.every((c, i) => c === q[i]);

export const add = (p, q) => {
  const [long, short] = p.length < q.length ? [q, p] : [p, q];
  spend(long.length / 2);
  return trim(
    long.map((c, i) => (i < short.length ? Integer.add(c, short[i]) : c)),
  );
};

export const scale = (p, factor) =>
  factor === 0 ? [] : p.map((c) => Integer.multiply(c, factor));

export const subtract = (p, q) => add(p, scale(q, -1));

/** Adds `factor`·x^`offset`·`p` to `target`, in place. */
export const accumulate = (target, p, factor, offset) => {
  if (factor === 0) return;
  spend(p.length / 2);
  for (let i = 0; i < p.length; i++)
    if (p[i] !== 0)
      target[offset + i] = Integer.add(
        target[offset + i],
        Integer.multiply(p[i], factor),
      );
};

export const multiply = (p, q) => {
  if (!p.length || !q.length) return [];
  if (q.length === 1) return q[0] === 1 ? p : scale(p, q[0]);
  const product = new Array(p.length + q.length - 1).fill(0);
  for (let i = 0; i < p.length; i++) accumulate(product, q, p[i], i);
  return product;
};

export const power = (p, exponent) => {
  if (exponent <= 1) return exponent ? p : [1];
  if (p.length === 1 && p[0] === 1) return p;
  const half = power(p, exponent >> 1);
  const square = multiply(half, half);
  return exponent % 2 ? multiply(square, p) : square;
};

export const derivative = (p) =>
  p.slice(1).map((c, i) => Integer.multiply(c, i + 1));

/** The largest k for which `p` is a polynomial in x^k. */
export const strideOf = (p) =>
  p.reduce((stride, c, i) => (c === 0 ? stride : Integer.gcd(stride, i)), 0);

export const content = (p) => p.reduce((a, b) => Integer.gcd(a, b), 0);

/** Without a common factor, and with a positive leading coefficient. */
export const primitive = (p) => {
  const common = lead(p) < 0 ? Integer.negate(content(p)) : content(p);
  return common === 1 ? p : p.map((c) => Integer.quotient(c, common));
};

/** `p / q` if that has whole coefficients, else undefined. */
export const divideExactly = (p, q) => {
  const rest = [...p];
  const top = degree(q);
  const quotient = new Array(Math.max(p.length - top, 0));
  for (let i = quotient.length - 1; i >= 0; i--) {
    if (Integer.remainder(rest[i + top], q[top]) !== 0) return undefined;
    quotient[i] = Integer.quotient(rest[i + top], q[top]);
    accumulate(rest, q, Integer.negate(quotient[i]), i);
  }
  return rest.every((c) => c === 0) ? quotient : undefined;
};

/** A multiple of the remainder of `p / q`. */
const pseudoRemainder = (p, q) => {
  let rest = p;
  while (rest.length >= q.length) {
    const common = Integer.gcd(lead(rest), lead(q));
    const times = Integer.negate(Integer.quotient(lead(rest), common));
    rest = scale(rest, Integer.quotient(lead(q), common));
    accumulate(rest, q, times, rest.length - q.length);
    trim(rest);
  }
  return rest;
};

/** The primitive greatest common divisor. */
export const gcd = (p, q) => {
  if (!q.length) return primitive(p);
  return q.length === 1 ? [1] : gcd(q, primitive(pseudoRemainder(p, q)));
};

/** p(top / bottom) times bottom^degree, which is whole. */
export const scaledValueAt = (p, top, bottom) => {
  spend(p.length);
  let value = lead(p) ?? 0;
  let weight = 1;
  for (let i = p.length - 2; i >= 0; i--) {
    weight = Integer.multiply(weight, bottom);
    value = Integer.add(
      Integer.multiply(value, top),
      Integer.multiply(p[i], weight),
    );
  }
  return value;
};

/** p(x) for a `p` that `isInFloats`, or 0 where rounding could change its sign. */
export const floatValueAt = (p, x) => {
  spend(p.length / 4);
  let value = 0;
  let size = 0;
  const distance = x < 0 ? -x : x;
  for (let i = p.length - 1; i >= 0; i--) {
    value = value * x + p[i];
    size = size * distance + (p[i] < 0 ? -p[i] : p[i]);
  }
  return Math.abs(value) > p.length * Number.EPSILON * size ? value : 0;
};

export const signAt = (p, { numerator, denominator }) =>
  Integer.sign(scaledValueAt(p, numerator, denominator));

/** The whole multiple of a list of Rationals by their common denominator. */
export const fromRationals = (rationals) => {
  const common = rationals.reduce((a, b) => Integer.lcm(a, b.denominator), 1);
  return rationals.map(({ numerator, denominator }) =>
    Integer.multiply(numerator, Integer.quotient(common, denominator)),
  );
};
