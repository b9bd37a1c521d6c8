import { spend } from "../outcome.js";
import * as Interval from "./interval.js";

const MAX_ROUNDS = 60;
const REACHES = [2 ** -47, 2 ** -44];

/** Newton's method, which halves the bracket whenever a step would leave it. */
const approach = (coefficients, low, high, startSign) => {
  let x = low / 2 + high / 2;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    spend(coefficients.length / 2);
    let height = 0;
    let slope = 0;
    for (let i = coefficients.length - 1; i >= 0; i--) {
      slope = slope * x + height;
      height = height * x + coefficients[i];
    }
    if (height * startSign > 0) low = x;
    else high = x;
    const next = x - height / slope;
    if (Math.abs(next - x) < Math.abs(x) * REACHES[0]) return next;
    x = next > low && next < high ? next : low / 2 + high / 2;
  }
  return x;
};

/**
 * A narrow interval around the only root of a polynomial between `low` and
 * `high`, or undefined if rounding hides its change of sign.
 */
export const floatRoot = (coefficients, low, high) => {
  const signAt = (x) =>
    Interval.polynomial(coefficients, Interval.exactly(x)).sign;
  const x = approach(coefficients, low, high, signAt(low));
  for (const reach of REACHES) {
    const left = x - Math.abs(x) * reach;
    const right = x + Math.abs(x) * reach;
    if (left > low && right < high && signAt(left) * signAt(right) < 0)
      return Interval.between(left, right);
  }
  return undefined;
};
