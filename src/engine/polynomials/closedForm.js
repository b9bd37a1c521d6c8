import { root, signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { spend } from "../outcome.js";
import { strideOf } from "./polynomial.js";
import { compareValues, isZeroOrGiveUp, ratioValue } from "./values.js";

const { ONE, add, divide, multiply, negate, subtract } = Value;

/** The coefficients of p(x + offset). */
const shift = (coefficients, offset) => {
  spend(coefficients.length ** 2);
  const shifted = [...coefficients];
  for (let start = 0; start < shifted.length - 1; start++)
    for (let i = shifted.length - 2; i >= start; i--)
      shifted[i] = add(shifted[i], multiply(shifted[i + 1], offset));
  return shifted;
};

/** Every real x whose `index`th power is one of the ascending `powers`. */
const rootsOfPowers = (powers, index) => {
  const rootOf = (value) => root(value, ratioValue(index));
  if (index % 2) return powers.map(rootOf);
  const positive = powers.filter((it) => signOrGiveUp(it) > 0).map(rootOf);
  const zero = powers.filter(isZeroOrGiveUp);
  return [...positive.map(negate).reverse(), ...zero, ...positive];
};

const rootsInPowers = (coefficients) => {
  const stride = strideOf(coefficients.map(signOrGiveUp));
  if (stride === 1) return undefined;
  const powers = closedRoots(coefficients.filter((_, i) => i % stride === 0));
  return powers && rootsOfPowers(powers, stride);
};

/** Over x², ax⁴ + bx³ + cx² + bx + a is a quadratic in x + 1/x. */
const rootsOfPalindrome = (coefficients) => {
  const [a, b, c] = coefficients;
  const isMirrored = (it, i) => compareValues(it, coefficients[4 - i]) === 0;
  if (coefficients.length !== 5 || !coefficients.every(isMirrored))
    return undefined;
  return closedRoots([subtract(c, add(a, a)), b, a])
    .flatMap((sum) => closedRoots([ONE, negate(sum), ONE]))
    .sort(compareValues);
};

/**
 * The real roots in ascending order, if they follow from shifting x to the
 * roots' mean and taking powers of it, or x + 1/x, as the unknown. For a quadratic
 * that is completing the square. The coefficients are Values, lowest degree first.
 */
export const closedRoots = (coefficients) => {
  const degree = coefficients.length - 1;
  const [next, lead] = coefficients.slice(-2);
  const mean = divide(next, multiply(lead, ratioValue(-degree)));
  if (degree === 1) return [mean];
  if (isZeroOrGiveUp(mean)) return rootsInPowers(coefficients);
  return (
    rootsInPowers(shift(coefficients, mean))?.map((it) => add(it, mean)) ??
    rootsOfPalindrome(coefficients)
  );
};

const knownForms = new WeakMap();

/** The Value of a root from `realRoots`, or undefined if a pupil has none. */
export const closedForm = ({ polynomial, index, rational }) => {
  if (rational) return Value.fromRational(rational);
  if (!knownForms.has(polynomial))
    knownForms.set(
      polynomial,
      closedRoots(polynomial.map((c) => ratioValue(c))),
    );
  return knownForms.get(polynomial)?.[index];
};
