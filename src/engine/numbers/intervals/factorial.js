import { spend } from "../../outcome.js";
import { exp, ln } from "./functions.js";
import * as Interval from "./interval.js";
import { pi } from "./pi.js";

const { add, divide, exactly, multiply, subtract, timesPowerOfTwo } = Interval;

// B₂ₖ / (2k(2k − 1)). The error of Stirling's series is below its first omitted term.
const STIRLING = [
  [1, 12],
  [-1, 360],
  [1, 1260],
  [-1, 1680],
  [1, 1188],
  [-691, 360360],
  [1, 156],
  [-3617, 122400],
];
const SHORT = 100;
const MAX_FACTORS = 30_000;

const byProduct = (n, bits) => {
  spend(n);
  let product = Interval.ONE;
  let run = 1;
  for (let factor = 2; factor <= n; factor++) {
    if (run * factor > Number.MAX_SAFE_INTEGER) {
      product = multiply(product, exactly(run), bits);
      run = 1;
    }
    run *= factor;
  }
  return multiply(product, exactly(run), bits);
};

const byStirling = (n, bits) => {
  const size = exactly(n);
  const inverse = divide(Interval.ONE, size, bits);
  const square = multiply(inverse, inverse, bits);
  // The next coefficient is below 1.
  let series = { low: 0n, high: 1n, exponent: 0 };
  for (let k = STIRLING.length - 1; k >= 0; k--) {
    const [numerator, denominator] = STIRLING[k];
    const coefficient = Interval.fromRational({ numerator, denominator }, bits);
    series = add(coefficient, multiply(series, square, bits), bits);
  }
  const main = multiply(
    size,
    subtract(ln(size, bits), Interval.ONE, bits),
    bits,
  );
  const growth = exp(add(main, multiply(series, inverse, bits), bits), bits);
  const circle = timesPowerOfTwo(multiply(size, pi(bits), bits), 1);
  return multiply(growth, Interval.root(circle, 2, bits), bits);
};

/** n! for a safe integer. Past `MAX_FACTORS` it has about 250 good bits at most. */
export const factorial = (n, bits) => {
  const work = bits + Math.ceil(Math.log2(n + 1)) + 8;
  const stirlingBits = (2 * STIRLING.length + 1) * Math.log2(n);
  return n <= SHORT || (n <= MAX_FACTORS && stirlingBits < bits)
    ? byProduct(n, work)
    : byStirling(n, work);
};
