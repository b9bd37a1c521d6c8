import { fail } from "../../outcome.js";
import * as Interval from "./interval.js";

const BITS_PER_TERM = 47;
const MAX_BITS = 18_000;
const known = new Map();

// Kept apart from the step budget, so that an answer never depends on what ran before.
const squareRoot = (square, start) => {
  let root = start;
  for (;;) {
    const next = (root + square / root) >> 1n;
    if (next >= root) return root;
    root = next;
  }
};

/** √10005 · 2^bits, rounded down. */
const chudnovskyRoot = (bits) => {
  const half = bits >> 1;
  const start =
    bits < 16
      ? 101n << BigInt(bits)
      : (chudnovskyRoot(half) + 1n) << BigInt(bits - half);
  return squareRoot(10005n << BigInt(2 * bits), start);
};

/** The Chudnovsky series, summed as one exact fraction. */
const computePi = (bits) => {
  let [above, below, total] = [1n, 1n, 13591409n];
  for (let k = 1n; k < BigInt(Math.ceil(bits / BITS_PER_TERM) + 2); k++) {
    const step = k * k * k * 10939058860032000n;
    above *= -(6n * k - 5n) * (2n * k - 1n) * (6n * k - 1n);
    below *= step;
    total = total * step + above * (13591409n + 545140134n * k);
  }
  const near = (426880n * chudnovskyRoot(bits) * below) / total;
  return { low: near - 2n, high: near + 2n, exponent: -bits };
};

export const pi = (bits) => {
  if (bits > MAX_BITS) fail("tooLarge");
  const size = Math.min(2 ** Math.ceil(Math.log2(bits)), MAX_BITS);
  if (!known.has(size)) known.set(size, computePi(size));
  return Interval.rescale(known.get(size), -bits);
};
