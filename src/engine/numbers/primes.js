import { spend } from "../outcome.js";
import * as Integer from "./integer.js";

/** Every prime below this is always found. */
export const SMALL_PRIME_LIMIT = 1000;
/** Trial division this far leaves no square factor in a safe integer. */
export const EVERY_SQUARE = Math.cbrt(Number.MAX_SAFE_INTEGER);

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
// Every larger prime is this, or 2 more, plus a multiple of 6.
const FIRST_LARGE_CANDIDATE = 1001;
const PRIMORIAL = SMALL_PRIMES.reduce((all, prime) => all * BigInt(prime), 1n);

/** Divides out `factor` as often as possible, in few divisions. */
export const divideOut = (n, factor) => {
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
  if (n < SMALL_PRIME_LIMIT * SMALL_PRIME_LIMIT) return { base: n, count: 1 };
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

/** Moves the whole power of `base` in a safe `n` to `powers`, and returns the rest. */
const takeOut = (n, base, powers) => {
  let rest = n / base;
  let count = 1;
  for (; rest % base === 0; rest /= base) count++;
  powers[powers.length] = { base, count };
  return rest;
};

const splitSafe = (n, reach) => {
  const powers = [];
  let rest = n;
  let base = 2;
  for (let i = 0; i < SMALL_PRIMES.length; i++) {
    base = SMALL_PRIMES[i];
    if (base * base > rest) break;
    if (rest % base === 0) rest = takeOut(rest, base, powers);
  }
  // Past the cube root, what is left is a square or has no square factor.
  for (let next = FIRST_LARGE_CANDIDATE; next <= reach; next += 6) {
    if (next * next * next > rest) break;
    base = next;
    if (rest % base === 0) rest = takeOut(rest, base, powers);
    if (rest % (base + 2) === 0) rest = takeOut(rest, base + 2, powers);
  }
  spend(2 + (base >> 4));
  if (rest > 1) powers[powers.length] = asPerfectPower(rest);
  return powers;
};

/**
 * Writes a positive Integer as [{ base, count }]. The bases are coprime and no
 * perfect powers; only the last may be composite. Trial division of a safe
 * integer goes on past the small primes, up to `reach`.
 */
export const splitInteger = (n, reach = 0) => {
  if (typeof n === "number") return splitSafe(n, reach);
  const powers = [];
  let rest = n;
  let smallPart = Integer.gcd(n, PRIMORIAL);
  for (let i = 0; smallPart > 1; i++) {
    const base = SMALL_PRIMES[i];
    if (Integer.remainder(smallPart, base) !== 0) continue;
    smallPart = Integer.quotient(smallPart, base);
    const divided = divideOut(rest, base);
    powers.push({ base, count: divided.count });
    rest = divided.rest;
  }
  return powers.concat(
    typeof rest === "number" ? splitSafe(rest, reach) : asPerfectPower(rest),
  );
};
