import { fail, spend } from "../outcome.js";
import * as Integer from "./integer.js";
import { primesUpTo } from "./primes.js";
import { MAX_BITS } from "./rational.js";

const productOf = (factors) => {
  let product = 1;
  let run = 1;
  for (let i = 0; i < factors.length; i++) {
    // Runs of factors stay safe integers, which saves most BigInt steps.
    const factor = factors[i];
    if (typeof factor !== "number") product = Integer.multiply(product, factor);
    else if (run * factor <= Number.MAX_SAFE_INTEGER) run *= factor;
    else {
      product = Integer.multiply(product, run);
      run = factor;
    }
  }
  return Integer.multiply(product, run);
};

/** n, n − 1, …: `count` of them. Stops as soon as `log2Share` adds up past the limit. */
const countDown = (n, count, log2Share) => {
  const factors = [];
  let bits = 0;
  for (let i = 0; i < count; i++) {
    factors.push(Integer.subtract(n, i));
    bits += log2Share(factors[i], i);
    if (bits > MAX_BITS + 1) fail("tooLarge");
  }
  spend(2 * factors.length);
  return factors;
};

export const permutations = (n, k) =>
  k > n ? 0 : productOf(countDown(n, k, Integer.log2));

export const combinations = (n, k) => {
  if (k > n) return 0;
  const others = Integer.subtract(n, k);
  const count = others < k ? others : k;
  // There are at least 2^count combinations.
  if (count > MAX_BITS) fail("tooLarge");
  const factors = countDown(
    n,
    count,
    (factor, i) => Integer.log2(factor) - Math.log2(i + 1),
  );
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
