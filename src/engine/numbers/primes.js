import { spend } from "../outcome.js";
import * as Integer from "./integer.js";

/** Every prime below this is always found. */
export const SMALL_PRIME_LIMIT = 1000;
const TRIAL_LIMIT = 30_000;

export const primesUpTo = (limit) => {
  const isComposite = new Uint8Array(limit + 1);
  const primes = [];
  for (let n = 2; n <= limit; n++) {
    if (isComposite[n]) continue;
    primes.push(n);
    for (let multiple = n * n; multiple <= limit; multiple += n)
      isComposite[multiple] = 1;
  }
  return primes;
};

const SMALL_PRIMES = primesUpTo(SMALL_PRIME_LIMIT);
const PRIMORIAL = SMALL_PRIMES.reduce((all, prime) => all * BigInt(prime), 1n);

/** Divides out `factor` as often as possible, in few divisions. */
const divideOut = (n, factor) => {
  if (factor > n || Integer.remainder(n, factor) !== 0)
    return { rest: n, count: 0 };
  const square = Integer.multiply(factor, factor);
  const { rest, count } = divideOut(Integer.quotient(n, factor), square);
  return Integer.remainder(rest, factor) === 0
    ? { rest: Integer.quotient(rest, factor), count: 2 * count + 2 }
    : { rest, count: 2 * count + 1 };
};

/** `n` has no small prime factor, so a root of it is not small either. */
const asPerfectPower = (n) => {
  const highest = Integer.log2(n) / Math.log2(SMALL_PRIME_LIMIT);
  for (const index of SMALL_PRIMES) {
    if (index > highest) break;
    const root = Integer.exactRoot(n, index);
    if (root === undefined) continue;
    const { base, count } = asPerfectPower(root);
    return { base, count: count * index };
  }
  return { base: n, count: 1 };
};

/**
 * Writes a positive Integer as [{ base, count }]. The bases are coprime and no
 * perfect powers; only the last may be composite.
 */
export const splitInteger = (n) => {
  const powers = [];
  let rest = n;
  const take = (base) => {
    const divided = divideOut(rest, base);
    powers.push({ base, count: divided.count });
    rest = divided.rest;
  };

  let smallPart = typeof n === "number" ? n : Integer.gcd(n, PRIMORIAL);
  for (const prime of SMALL_PRIMES) {
    if (prime * prime > smallPart) break;
    if (Integer.remainder(smallPart, prime) !== 0) continue;
    take(prime);
    smallPart =
      typeof n === "number" ? rest : Integer.quotient(smallPart, prime);
  }
  if (smallPart > 1 && smallPart < SMALL_PRIME_LIMIT) take(smallPart);

  // Past the cube root, what is left is a square or has no square factor.
  let trial = SMALL_PRIME_LIMIT + 1;
  if (typeof rest === "number")
    for (; trial < TRIAL_LIMIT && trial * trial * trial <= rest; trial += 2)
      if (rest % trial === 0) take(trial);
  spend(10 + (trial - SMALL_PRIME_LIMIT) / 20);

  if (rest !== 1) powers.push(asPerfectPower(rest));
  return powers;
};
