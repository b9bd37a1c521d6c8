import { fail } from "../outcome.js";

// Hermes throws near 65,536 bits, and shifts past that size are silently wrong.
const MAX_BITS = 60_000;
const WORD = 32;
const WORD_SIZE = 2 ** WORD;
const SAFE = BigInt(Number.MAX_SAFE_INTEGER);
export const SAFE_BITS = 53;
const BIG_SAFE_BITS = BigInt(SAFE_BITS);
export const SHORT_BITS = 256;
const SHORT = 1n << BigInt(SHORT_BITS);
const NEGATIVE_SHORT = -SHORT;

export const checkBits = (bits) => {
  if (bits > MAX_BITS) fail("tooLarge");
};

const wordLimits = [];
const wordLimit = (words) => (wordLimits[words] ??= 1n << BigInt(words * WORD));

const smallBitLength = (size) =>
  size < WORD_SIZE
    ? WORD - Math.clz32(size)
    : 2 * WORD - Math.clz32(size / WORD_SIZE);

// Comparing costs next to nothing on Hermes; toString divides over and over.
const longBitLength = (size) => {
  let low = SHORT_BITS / WORD;
  let high = 2 * low;
  while (size >= wordLimit(high)) {
    checkBits(high * WORD);
    low = high;
    high = Math.min(2 * high, MAX_BITS / WORD + 1);
  }
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (size >= wordLimit(middle)) low = middle;
    else high = middle;
  }
  return low * WORD + smallBitLength(Number(size >> BigInt(low * WORD)));
};

/** The number of binary digits of a safe integer or bigint, without its sign. */
export const bitLength = (value) => {
  if (typeof value === "number") return smallBitLength(Math.abs(value));
  let size = value < 0n ? -value : value;
  if (size >= SHORT) return longBitLength(size);
  let dropped = 0;
  for (; size > SAFE; size >>= BIG_SAFE_BITS) dropped += SAFE_BITS;
  return dropped + smallBitLength(Number(size));
};

/** Counting bits costs more than arithmetic on short numbers, which count as one size. */
export const roughBits = (value) =>
  typeof value === "number" || (value < SHORT && value > NEGATIVE_SHORT)
    ? SHORT_BITS
    : bitLength(value);

/** A bigint times 2^bits, rounded down. */
export const shift = (value, bits) => {
  if (bits <= 0) return value >> BigInt(bits > -MAX_BITS ? -bits : MAX_BITS);
  checkBits(roughBits(value) + bits);
  return value << BigInt(bits);
};

/** A float times 2^exponent, also where that power alone is out of range. */
export const scaleFloat = (value, exponent) => {
  if (value === 0) return 0;
  const half = Math.trunc(exponent / 2);
  return value * 2 ** half * 2 ** (exponent - half);
};
