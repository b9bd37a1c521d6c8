// Floats that suggest a result. Nothing is decided on them.
import * as Rational from "../rational.js";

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
