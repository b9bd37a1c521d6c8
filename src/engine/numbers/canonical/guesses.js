// Closed forms that a float suggests. They count only once they are proven.
import * as Rational from "../rational.js";
import { PI } from "./atoms.js";
import { exponential, logarithm } from "./logarithms.js";
import { multiply } from "./product.js";
import { divide } from "./quotient.js";
import { squareRoot } from "./roots.js";
import { fromRational, negate, ZERO } from "./terms.js";

const MAX_DENOMINATOR = 10_000;

/** A simple fraction within `tolerance` of a float, by continued fractions. */
const nearbyFraction = (float, tolerance) => {
  if (!(tolerance < 1e-4)) return undefined;
  let denominator = 1;
  let previous = 0;
  let rest = float - Math.floor(float);
  while (
    denominator <= MAX_DENOMINATOR &&
    denominator ** 2 * tolerance < 1e-3
  ) {
    const numerator = Math.round(float * denominator);
    if (Math.abs(numerator / denominator - float) <= tolerance)
      return Rational.of(numerator, denominator);
    const whole = Math.floor(1 / rest);
    rest = 1 / rest - whole;
    const next = whole * denominator + previous;
    previous = denominator;
    denominator = next;
  }
  return undefined;
};

const signedRoot = (square, x) =>
  x < 0 ? negate(squareRoot(square)) : squareRoot(square);

/** Each shape is [the fraction that x would come from, x from that fraction]. */
export const PLAIN_SHAPES = [
  [(x) => x, (q) => q],
  [(x) => x / Math.PI, (q) => multiply(q, PI)],
  [(x) => x * x, signedRoot],
];

const ALL_SHAPES = [
  ...PLAIN_SHAPES,
  [Math.log, exponential],
  [Math.exp, logarithm],
  [(x) => x * Math.PI, (q) => divide(q, PI)],
  [(x) => (x * x) / Math.PI, (q, x) => signedRoot(multiply(q, PI), x)],
];

/** The simple values within `error` of the float `x`. */
export const guessesAt = (x, error, shapes = ALL_SHAPES) => {
  if (Math.abs(x) <= error && error < 1e-4) return [ZERO];
  return shapes.flatMap(([toFraction, fromFraction]) => {
    const float = toFraction(x);
    const fraction = nearbyFraction(
      float,
      Math.abs(toFraction(x + error) - float),
    );
    return fraction?.numerator ? [fromFraction(fromRational(fraction), x)] : [];
  });
};
