// Closed forms that a float suggests. They count only once they are proven.
import { E, PI } from "../expr.js";
import { nearbyFraction } from "../numbers/canonical/estimate.js";
import { spend } from "../outcome.js";
import * as Interval from "../points/interval.js";
import * as Real from "../points/real.js";

const TOLERANCE = 1e-12;

const pi = () => Real.fromConstant(PI);
const signedRoot = (square, x) =>
  Real.multiply(Real.of(Math.sign(x)), Real.power(square, Real.of(1, 2)));

/** Each shape is [the fraction that x would come from, x from that fraction]. */
const SHAPES = [
  [(x) => x, (q) => q],
  [(x) => x / Math.PI, (q) => Real.multiply(q, pi())],
  [(x) => x * x, signedRoot],
  [Math.log, (q) => Real.power(Real.fromConstant(E), q)],
  [Math.exp, (q) => Real.apply("ln", q)],
  [(x) => x * Math.PI, (q) => Real.divide(q, pi())],
  [(x) => (x * x) / Math.PI, (q, x) => signedRoot(Real.multiply(q, pi()), x)],
];

export const guessesIn = (bracket) => {
  if (bracket.low <= 0 && bracket.high >= 0) return [Real.of(0)];
  spend(10 * SHAPES.length);
  const x = Interval.middle(bracket);
  return SHAPES.flatMap(([toFraction, fromFraction]) => {
    const float = toFraction(x);
    const fraction = nearbyFraction(float, TOLERANCE * Math.abs(float));
    return fraction?.numerator
      ? [fromFraction(Real.fromRational(fraction), x)]
      : [];
  });
};
