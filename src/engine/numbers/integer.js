// An Integer is a number while it is safe and a bigint beyond that, because
// BigInt is slow on Hermes. Equal Integers are ===, and < and > work on any two.
import { number } from "../expr.js";
import { spend } from "../outcome.js";
import {
  SAFE_BITS,
  SHORT_BITS,
  bitLength,
  checkBits,
  roughBits,
} from "./bits.js";

const LIMIT = Number.MAX_SAFE_INTEGER;
const BIG_LIMIT = BigInt(LIMIT);
const NEGATIVE_BIG_LIMIT = -BIG_LIMIT;
const LEADING_BITS = 48;
const SAFE_DIGITS = 15;
// A float holds a root of this many bits to well within a half.
const FLOAT_ROOT_BITS = 40;

export { bitLength };

const { floor } = Math;

/** The Integer for a bigint or a whole float. */
export const of = (value) => {
  if (typeof value === "number")
    return value <= LIMIT && value >= -LIMIT ? value + 0 : BigInt(value);
  return value <= BIG_LIMIT && value >= NEGATIVE_BIG_LIMIT
    ? Number(value)
    : value;
};

/** Reads unsigned digits. */
export const fromText = (digits) =>
  digits.length <= SAFE_DIGITS ? Number(digits) : of(BigInt(digits));

export const sign = (a) => (a > 0 ? 1 : a < 0 ? -1 : 0);
export const negate = (a) => (typeof a === "number" ? 0 - a : -a);
export const abs = (a) => (a < 0 ? -a : a);
export const isOdd = (a) =>
  typeof a === "number" ? a % 2 !== 0 : (a & 1n) === 1n;

export const add = (a, b) => {
  if (typeof a === "number" && typeof b === "number") {
    const sum = a + b;
    if (sum <= LIMIT && sum >= -LIMIT) return sum;
  }
  return of(BigInt(a) + BigInt(b));
};

export const subtract = (a, b) => add(a, negate(b));

export const multiply = (a, b) => {
  if (typeof a === "number" && typeof b === "number") {
    const product = a * b;
    if (product <= LIMIT && product >= -LIMIT) return product + 0;
  }
  if (a === 1) return b;
  if (b === 1) return a;
  const aBits = roughBits(a);
  const bBits = roughBits(b);
  checkBits(aBits + bBits);
  spend(2 + (aBits * bBits) / 1e6);
  return of(BigInt(a) * BigInt(b));
};

const spendOnDivision = (bits, quotientBits) =>
  spend(3 + (quotientBits > 0 ? (quotientBits * bits) / 40_000 : 0));

const isShort = (a) => roughBits(a) === SHORT_BITS;

/**
 * [quotient, remainder] of positive bigints. Hermes divides one bit of the quotient
 * at a time over the whole dividend, so a long one is divided half by half.
 */
const divideLong = (a, b) => {
  const bits = roughBits(a);
  const quotientBits = bits - roughBits(b);
  if (quotientBits <= 2 * SHORT_BITS || 2 * quotientBits < bits) {
    spendOnDivision(bits, quotientBits);
    const whole = a / b;
    return [whole, a - whole * b];
  }
  const half = BigInt(quotientBits >> 1);
  const top = a >> half;
  const [high, carried] = divideLong(top, b);
  const [low, rest] = divideLong(a + ((carried - top) << half), b);
  return [(high << half) + low, rest];
};

/** Rounded towards zero. */
export const quotient = (a, b) => {
  if (typeof a === "number" && typeof b === "number")
    return (a - (a % b)) / b + 0;
  if (b === 1) return a;
  if (isShort(a)) {
    spend(3);
    return of(BigInt(a) / BigInt(b));
  }
  const size = divideLong(BigInt(abs(a)), BigInt(abs(b)))[0];
  return of(a < 0 === b < 0 ? size : -size);
};

/** With the sign of `a`. */
export const remainder = (a, b) => {
  if (typeof a === "number" && typeof b === "number") return (a % b) + 0;
  if (isShort(a)) {
    spend(3);
    return of(BigInt(a) % BigInt(b));
  }
  const size = divideLong(BigInt(abs(a)), BigInt(abs(b)))[1];
  return of(a < 0 ? -size : size);
};

/** From 0 up to a positive `b`. */
export const modulo = (a, b) => {
  if (typeof a === "number" && typeof b === "number" && a >= 0) return a % b;
  const rest = remainder(a, b);
  return rest < 0 ? add(rest, b) : rest;
};

/** `a / b` rounded down, for a positive `b`. */
export const floorQuotient = (a, b) => {
  if (typeof a === "number" && typeof b === "number") return floor(a / b) + 0;
  return a < 0 ? add(quotient(add(a, 1), b), -1) : quotient(a, b);
};

/** Not `**`: on floats that need not be exact, and on bigints Hermes is slow to start it. */
const raise = (base, exponent) => {
  let result = base;
  for (let bit = 30 - Math.clz32(exponent); bit >= 0; bit--)
    result *= (exponent >> bit) & 1 ? result * base : result;
  return result;
};

/** `exponent` is at least 0, and a number unless `base` is −1, 0 or 1. */
export const power = (base, exponent) => {
  if (exponent <= 1) return exponent === 1 ? base : 1;
  if (typeof base === "number" && exponent < SAFE_BITS) {
    const result = raise(base, exponent);
    if (result <= LIMIT && result >= -LIMIT) return result;
  }
  if (base === 0 || base === 1) return base;
  if (base === -1) return isOdd(exponent) ? -1 : 1;
  const bits = exponent * log2(abs(base));
  checkBits(bits);
  spend(5 + (bits * bits) / 3e6);
  return of(raise(BigInt(base), exponent));
};

/** `base` to a positive `exponent`, modulo a positive `modulus`. */
export const powerModulo = (base, exponent, modulus) => {
  if (exponent === 1) return modulo(base, modulus);
  const half = powerModulo(base, quotient(exponent, 2), modulus);
  const square = multiply(half, half);
  return modulo(isOdd(exponent) ? multiply(square, base) : square, modulus);
};

/** Lehmer's step: a run of Euclid's steps, worked out on the leading bits alone. */
const shrinkPair = (large, small) => {
  const bits = bitLength(large);
  spend(20 + bits / 2000);
  const dropped = BigInt(bits - LEADING_BITS);
  let x = Number(large >> dropped);
  let y = Number(small >> dropped);
  let a = 1;
  let b = 0;
  let c = 0;
  let d = 1;
  while (y + c !== 0 && y + d !== 0) {
    const times = floor((x + a) / (y + c));
    if (times !== floor((x + b) / (y + d))) break;
    const nextC = a - times * c;
    const nextD = b - times * d;
    const nextY = x - times * y;
    a = c;
    b = d;
    x = y;
    c = nextC;
    d = nextD;
    y = nextY;
  }
  if (b === 0) return [small, BigInt(remainder(large, small))];
  return [
    BigInt(a) * large + BigInt(b) * small,
    BigInt(c) * large + BigInt(d) * small,
  ];
};

const bigGcd = (a, b) => {
  let pair = a > b ? [a, b] : [b, a];
  while (pair[1] > BIG_LIMIT) pair = shrinkPair(pair[0], pair[1]);
  return gcd(Number(pair[1]), of(pair[0]));
};

export const safeGcd = (a, b) => {
  let x = a;
  let y = b;
  while (y !== 0) {
    const rest = x % y;
    x = y;
    y = rest;
  }
  return x < 0 ? -x : x;
};

/** Never negative. */
export const gcd = (a, b) => {
  if (typeof a !== "number")
    return typeof b === "number" ? gcd(b, a) : bigGcd(abs(a), abs(b));
  if (typeof b === "number") return safeGcd(a, b);
  if (a === 0) return abs(b);
  return a === 1 ? 1 : safeGcd(a, remainder(b, a));
};

export const lcm = (a, b) =>
  a === 0 || b === 0 ? 0 : abs(multiply(quotient(a, gcd(a, b)), b));

/** The base 2 logarithm of a positive Integer, as a float. */
export const log2 = (a) => {
  if (typeof a === "number") return Math.log2(a);
  const dropped = Math.max(bitLength(a) - SAFE_BITS, 0);
  return dropped + Math.log2(Number(a >> BigInt(dropped)));
};

/** A start for Newton's method that is never below the root. */
const rootFromAbove = (a, index) => {
  const rootBits = log2(a) / index;
  if (rootBits < 2 * FLOAT_ROOT_BITS) {
    const dropped = Math.max(floor(rootBits) - FLOAT_ROOT_BITS, 0);
    const top = floor(2 ** (rootBits - dropped) * (1 + 1e-12)) + 1;
    return BigInt(top) << BigInt(dropped);
  }
  const half = rootBits >> 1;
  const top = floorRoot(of(a >> BigInt(half * index)), index);
  return (BigInt(top) + 1n) << BigInt(half);
};

/** The largest Integer whose `index`th power is at most `a` ≥ 0. */
export const floorRoot = (a, index) => {
  if (a < 2 || index === 1) return a;
  const bits = bitLength(a);
  if (index >= bits) return 1;
  if (bits <= 50) {
    const near = Math.round(a ** (1 / index));
    return power(near, index) > a ? near - 1 : near;
  }
  const big = BigInt(a);
  const lower = BigInt(index - 1);
  let guess = rootFromAbove(big, index);
  for (;;) {
    spend(5 + (bits * bits) / Math.min(40_000 * index, 1e6));
    const part = raise(guess, index - 1);
    if (part * guess <= big) return of(guess);
    guess = (lower * guess + big / part) / BigInt(index);
  }
};

/** The `index`th root of `a` ≥ 0 if that is whole, else undefined. */
export const exactRoot = (a, index) => {
  const rootBits = log2(a) / index;
  const root =
    rootBits < FLOAT_ROOT_BITS
      ? Math.round(2 ** rootBits)
      : floorRoot(a, index);
  return power(root, index) === a ? root : undefined;
};

export const toText = (a) => {
  if (typeof a !== "number") spendOnDivision(roughBits(a), roughBits(a));
  return `${a}`;
};

/** The leaf for `a` ≥ 0. */
export const toExpr = (a) => number(typeof a === "number" ? `${a}` : toText(a));
