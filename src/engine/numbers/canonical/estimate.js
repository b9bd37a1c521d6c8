// Floats that suggest a result. Nothing is decided on them.
import * as Rational from "../rational.js";

const MAX_DENOMINATOR = 10_000;

const computeAtom = ({ type, base, argument }) => {
  if (type === "pi") return Math.PI;
  if (type === "radical") return Rational.toNumber(Rational.of(base));
  const inner = estimate(argument);
  return type === "group" ? inner : Math[type === "ln" ? "log" : type](inner);
};

export const estimateTerm = ({ coefficient, factors }) => {
  let product = Rational.toNumber(coefficient);
  for (let i = 0; i < factors.length; i++) {
    const { atom, exponent } = factors[i];
    atom.estimate ??= computeAtom(atom);
    product *= atom.estimate ** Rational.toNumber(exponent);
  }
  return product;
};

export const estimate = (value) => {
  let total = 0;
  for (let i = 0; i < value.length; i++) total += estimateTerm(value[i]);
  return total;
};

/** A simple fraction within `tolerance` of a float, by continued fractions. */
export const nearbyFraction = (float, tolerance) => {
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
