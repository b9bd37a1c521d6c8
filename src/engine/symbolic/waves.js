// Polynomials in sines and cosines.
import * as Expr from "../expr.js";
import { cos, sin } from "../numbers/operations/angles.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { ratioValue } from "../polynomials/values.js";
import * as Fraction from "./fraction.js";
import { functionKernel, rationalPowerOf } from "./functions.js";
import { indexesOfType, termWithout } from "./relations.js";
import { fromKernel, loneKernel } from "./ring.js";
import * as Sparse from "./sparse.js";

const HALF = ratioValue(1, 2);

export const wavesIn = (ring, p) => indexesOfType(ring, p, "sin", "cos");

export const waveKernel = (ring, type, argument) =>
  functionKernel(ring, { type, argument }, (u) => Expr.node(type, u));

/** `type` is "asin" or "atan", and `u` is not constant. */
export const inverseWaveOf = (ring, type, u) =>
  Fraction.leadSign(u) > 0
    ? fromKernel(waveKernel(ring, type, u))
    : Fraction.negate(inverseWaveOf(ring, type, Fraction.negate(u)));

/** From the sides of the right-angled triangle that has this angle. */
const waveOfInverse = (ring, type, { type: inverse, argument }) => {
  const rootOf = (combine) =>
    rationalPowerOf(
      ring,
      combine(Fraction.ONE, Fraction.power(argument, 2)),
      Rational.HALF,
    );
  if (inverse === "asin")
    return type === "sin" ? argument : rootOf(Fraction.subtract);
  const side = type === "sin" ? argument : Fraction.ONE;
  return Fraction.divide(side, rootOf(Fraction.add));
};

/** The sine or cosine of a fraction, by its `type`. */
export const waveOf = (ring, type, angle) => {
  const fixed = Fraction.asConstant(angle);
  if (fixed) return Fraction.constant((type === "sin" ? sin : cos)(fixed));
  const isForward = Fraction.leadSign(angle) > 0;
  const forward = isForward ? angle : Fraction.negate(angle);
  const inner = Fraction.isPolynomial(forward) && loneKernel(ring, forward.top);
  const wave = ["asin", "atan"].includes(inner?.type)
    ? waveOfInverse(ring, type, inner)
    : fromKernel(waveKernel(ring, type, forward));
  return isForward || type === "cos" ? wave : Fraction.negate(wave);
};

/** The product-to-sum formulas. */
const productOfWaves = (ring, a, b) => {
  if (a.type === "cos" && b.type === "sin") return productOfWaves(ring, b, a);
  const type = a.type === b.type ? "cos" : "sin";
  const [apart, together] = [Fraction.subtract, Fraction.add].map((combine) =>
    waveOf(ring, type, combine(a.argument, b.argument)),
  );
  const combine = b.type === "sin" ? Fraction.subtract : Fraction.add;
  return Fraction.scale(combine(apart, together), HALF);
};

const termTimesWave = (ring, term, index) => {
  const [other] = wavesIn(ring, [term]);
  if (other === undefined)
    return Fraction.multiply(termWithout(term, []), fromKernel(index));
  const powers = Sparse.withPower(term.powers, other, term.powers[other] - 1);
  return Fraction.multiply(
    Fraction.fromPolynomial([{ ...term, powers }]),
    productOfWaves(ring, ring.kernels[other], ring.kernels[index]),
  );
};

const timesWave = (ring, { top, bottom }, index) =>
  Fraction.divide(
    Fraction.sum(top.map((term) => termTimesWave(ring, term, index))),
    Fraction.fromPolynomial(bottom),
  );

/** Whether no term has more than one sine or cosine. */
export const isLinearInWaves = (ring, p) =>
  p.every((term) => {
    const [first, second] = wavesIn(ring, [term]);
    return (
      first === undefined || (second === undefined && term.powers[first] === 1)
    );
  });

/**
 * Turns products of sines and cosines into sums. The wave of an inverse function
 * brings its argument back, so sin(asin u) can leave a product or a denominator.
 */
export const linearise = (ring, p) =>
  Fraction.sum(
    p.map((term) => {
      const waves = wavesIn(ring, [term]);
      let linear = termWithout(term, waves);
      for (const index of waves)
        for (let left = term.powers[index]; left > 0; left--)
          linear = timesWave(ring, linear, index);
      return linear;
    }),
  );

/** Takes the constants out of the angles, by the addition formulas. */
export const splitPhases = (ring, p) =>
  wavesIn(ring, p).reduce((f, index) => {
    const { type, argument } = ring.kernels[index];
    const [phase, moving] = Sparse.splitConstant(argument.top);
    if (!Fraction.isPolynomial(argument) || moving === argument.top) return f;
    const weights =
      type === "sin"
        ? { sin: cos(phase), cos: sin(phase) }
        : { sin: Value.negate(sin(phase)), cos: cos(phase) };
    const split = Fraction.sum(
      ["sin", "cos"].map((part) =>
        Fraction.scale(
          waveOf(ring, part, Fraction.fromPolynomial(moving)),
          weights[part],
        ),
      ),
    );
    return Fraction.mapParts(f, (part) =>
      Fraction.substitute(part, index, (power) => Fraction.power(split, power)),
    );
  }, Fraction.fromPolynomial(p));
