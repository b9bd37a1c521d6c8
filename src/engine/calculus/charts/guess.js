// Closed forms that a float suggests. They count only once they are proven.
import { E, PI } from "../../expr.js";
import { spend } from "../../outcome.js";
import * as Interval from "../reals/interval.js";
import * as Real from "../reals/real.js";

const MAX_HEIGHT = 1e9;
const TOLERANCE = 1e-12;

/** The first convergent of the continued fraction that is as good as equal. */
const nearbyFraction = (float) => {
  const size = Math.abs(float);
  let [top, bottom, lastTop, lastBottom] = [1, 0, 0, 1];
  for (let rest = size; Number.isFinite(rest); rest = 1 / (rest % 1)) {
    const whole = Math.floor(rest);
    [top, lastTop] = [whole * top + lastTop, top];
    [bottom, lastBottom] = [whole * bottom + lastBottom, bottom];
    if (top * bottom > MAX_HEIGHT) return undefined;
    if (Math.abs(top / bottom - size) < TOLERANCE * size)
      return Real.of(float < 0 ? -top : top, bottom);
  }
  return undefined;
};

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
    const fraction = nearbyFraction(toFraction(x));
    return fraction ? [fromFraction(fraction, x)] : [];
  });
};
