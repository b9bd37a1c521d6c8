// Full factoring, only for showing it. Values never depend on it.
import { integer, power, product } from "../expr.js";
import { giveUp, spend, unlessStopped } from "../outcome.js";
import * as Integer from "./integer.js";
import { SMALL_PRIME_LIMIT, splitInteger } from "./primes.js";

// With these witnesses the test of Miller and Rabin is a proof below the limit (Sorenson and Webster).
const WITNESSES = [2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41];
const PROVEN_LIMIT = 33n * 10n ** 23n;
const STEPS_PER_GCD = 4;
const SEARCH_STEPS = 500_000;

const squareModulo = (x, n) => Integer.modulo(Integer.multiply(x, x), n);

const provesComposite = (witness, n) => {
  const last = Integer.subtract(n, 1);
  let odd = last;
  let halvings = 0;
  for (; !Integer.isOdd(odd); halvings++) odd = Integer.quotient(odd, 2);
  let x = Integer.powerModulo(witness, odd, n);
  if (x === 1) return false;
  for (; halvings > 0; halvings--, x = squareModulo(x, n))
    if (x === last) return false;
  return true;
};

/** For `n` without a small prime factor. */
const isPrime = (n) => {
  if (n < SMALL_PRIME_LIMIT ** 2) return true;
  if (WITNESSES.some((witness) => provesComposite(witness, n))) return false;
  return n < PROVEN_LIMIT || giveUp();
};

/** A proper divisor of a composite `n`, by Pollard's rho method. */
const divisorOf = (n, shift = 1) => {
  const next = (x) => Integer.add(squareModulo(x, n), shift);
  let slow = 2;
  let fast = 2;
  let divisor = 1;
  while (divisor === 1) {
    spend(STEPS_PER_GCD);
    slow = next(slow);
    fast = next(next(fast));
    divisor = Integer.gcd(Integer.subtract(slow, fast), n);
  }
  return divisor === n ? divisorOf(n, shift + 1) : divisor;
};

const primesOf = (n) => {
  if (isPrime(n)) return [n];
  const divisor = divisorOf(n);
  return [divisor, Integer.quotient(n, divisor)].flatMap(primesOf);
};

/** A whole number above 1 as [{ base, count }] with rising primes. It gives up on a hard one. */
const primeFactors = (n) => {
  const counts = new Map();
  for (const { base, count } of splitInteger(n)) {
    const primes =
      unlessStopped(() => primesOf(base), SEARCH_STEPS) ?? giveUp();
    for (const prime of primes)
      counts.set(prime, (counts.get(prime) ?? 0) + count);
  }
  return [...counts]
    .map(([base, count]) => ({ base, count }))
    .sort((a, b) => (a.base < b.base ? -1 : 1));
};

export const writePrimeFactors = (whole) =>
  product(
    primeFactors(whole).map(({ base, count }) =>
      count === 1 ? integer(base) : power(integer(base), integer(count)),
    ),
  );
