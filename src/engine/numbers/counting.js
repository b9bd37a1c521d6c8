import { fail, spend } from "../outcome.js";
import * as Integer from "./integer.js";
import { primesUpTo } from "./primes.js";
import { MAX_BITS } from "./rational.js";

/** Refuses `count` factors of at least `log2Each` bits; the rest cannot overflow a BigInt. */
const checkSize = (count, log2Each) => {
  if (count > MAX_BITS || count * log2Each() > MAX_BITS) fail("tooLarge");
};

const productOf = (factors) => {
  let product = 1n;
  let run = 1;
  for (let i = 0; i < factors.length; i++) {
    // Runs of factors stay safe integers, which saves most BigInt steps.
    const factor = factors[i];
    if (typeof factor !== "number") product *= factor;
    else if (run * factor <= Number.MAX_SAFE_INTEGER) run *= factor;
    else {
      product *= BigInt(run);
      run = factor;
    }
  }
  return product === 1n ? run : Integer.of(product * BigInt(run));
};

/** n, n − 1, …: `count` of them. */
const countDown = (n, count) => {
  spend(2 * count);
  const factors = [];
  for (let i = 0; i < count; i++)
    factors[i] = typeof n === "number" ? n - i : Integer.subtract(n, i);
  return factors;
};

export const permutations = (n, k) => {
  if (k > n) return 0;
  // There are at least (n/e)^k.
  checkSize(k, () => Integer.log2(n) - Math.LOG2E);
  return productOf(countDown(n, k));
};

export const combinations = (n, k) => {
  if (k > n) return 0;
  const others = Integer.subtract(n, k);
  const count = others < k ? others : k;
  // There are at least (n/count)^count.
  checkSize(count, () => Integer.log2(n) - Math.log2(count));
  const factors = countDown(n, count);
  // Cancelling count! prime by prime keeps every product below the result.
  for (const prime of primesUpTo(count))
    for (let step = prime; step <= count; step *= prime) {
      const first = Integer.remainder(n, step);
      for (let i = 0; i < Math.floor(count / step); i++) {
        const at = first + i * step;
        factors[at] = Integer.quotient(factors[at], prime);
      }
    }
  return productOf(factors);
};
