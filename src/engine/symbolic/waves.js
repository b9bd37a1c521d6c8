// Polynomials in sines and cosines.
import * as Expr from "../expr.js";
import { cos, sin } from "../numbers/operations/angles.js";
import { productToSum } from "../numbers/proofs/productToSum.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { ratioValue } from "../polynomials/values.js";
import * as Fraction from "./fraction.js";
import { functionKernel, rationalPowerOf } from "./functions.js";
import { indexesOfType, termWithout } from "./relations.js";
import { fromKernel } from "./ring.js";
import * as Sparse from "./sparse.js";

const MAX_MULTIPLE = 4;

export const wavesIn = (ring, p) => indexesOfType(ring, p, "sin", "cos");

export const waveKernel = (ring, type, argument) =>
  functionKernel(ring, { type, argument }, (u) => Expr.node(type, u));

/** `type` is "asin" or "atan", and `u` is not constant. */
export const inverseWaveOf = (ring, type, u) =>
  Fraction.leadSign(u) > 0
    ? fromKernel(waveKernel(ring, type, u))
    : Fraction.negate(inverseWaveOf(ring, type, Fraction.negate(u)));

/** The wave of a + b, from functions that give each angle's "sin" or "cos". */
const waveOfSum = (type, a, b) => {
  const term = (first, second) => Fraction.multiply(a(first), b(second));
  return type === "sin"
    ? Fraction.add(term("sin", "cos"), term("cos", "sin"))
    : Fraction.subtract(term("cos", "cos"), term("sin", "sin"));
};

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

/** The addition formulas take one inverse function at a time out of a multiple of it. */
const waveOfMultiple = (ring, type, angle) => {
  const [{ powers, coefficient }, second] = angle.top;
  const index = powers.length - 1;
  const inner = ring.kernels[index];
  if (second || !["asin", "atan"].includes(inner?.type)) return undefined;
  const times = Value.toNumber(coefficient);
  const isMultiple =
    Fraction.isPolynomial(angle) && Sparse.totalDegree({ powers }) === 1;
  if (!isMultiple || times < 1 || times > MAX_MULTIPLE) return undefined;
  const rest = Fraction.subtract(angle, fromKernel(index));
  return waveOfSum(
    type,
    (part) => waveOfInverse(ring, part, inner),
    (part) => waveOf(ring, part, rest),
  );
};

/** The sine or cosine of a fraction, by its `type`. */
export const waveOf = (ring, type, angle) => {
  const fixed = Fraction.asConstant(angle);
  if (fixed) return Fraction.constant((type === "sin" ? sin : cos)(fixed));
  const isForward = Fraction.leadSign(angle) > 0;
  const forward = isForward ? angle : Fraction.negate(angle);
  const wave =
    waveOfMultiple(ring, type, forward) ??
    fromKernel(waveKernel(ring, type, forward));
  return isForward || type === "cos" ? wave : Fraction.negate(wave);
};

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
      if (waves.length === 0) return Fraction.fromPolynomial([term]);
      const { type, terms } = productToSum(
        waves.map((i) => ({
          type: ring.kernels[i].type,
          count: term.powers[i],
        })),
      );
      const angleOf = (times, i) =>
        Fraction.scale(ring.kernels[waves[i]].argument, ratioValue(times));
      const parts = terms.map(({ multiples, weight }) =>
        Fraction.scale(
          waveOf(ring, type, Fraction.sum(multiples.map(angleOf))),
          Value.fromRational(weight),
        ),
      );
      return Fraction.multiply(termWithout(term, waves), Fraction.sum(parts));
    }),
  );

/** Takes the constants out of the angles, by the addition formulas. */
export const splitPhases = (ring, p) =>
  wavesIn(ring, p).reduce((f, index) => {
    const { type, argument } = ring.kernels[index];
    const [phase, moving] = Sparse.splitConstant(argument.top);
    if (!Fraction.isPolynomial(argument) || moving === argument.top) return f;
    const waves = (angle) => (part) =>
      waveOf(ring, part, Fraction.fromPolynomial(angle));
    const split = waveOfSum(type, waves(moving), waves(Sparse.constant(phase)));
    return Fraction.mapParts(f, (part) =>
      Fraction.substitute(part, index, (power) => Fraction.power(split, power)),
    );
  }, Fraction.fromPolynomial(p));
