// The relations between kernels that polynomial arithmetic does not know.
// Each rule takes a polynomial and gives an equal fraction.
import * as Integer from "../numbers/integer.js";
import { ratioValue } from "../polynomials/values.js";
import * as Fraction from "./fraction.js";
import { exponentialOf, rootKernel } from "./functions.js";
import { fromKernel } from "./ring.js";
import * as Sparse from "./sparse.js";

export const indexesOfType = ({ kernels }, p, ...types) => {
  const isWanted = ({ type }) => types.includes(type);
  return kernels.some(isWanted)
    ? Sparse.kernelsIn(p).filter((i) => isWanted(kernels[i]))
    : [];
};

/** A term without some of its kernels, as a fraction. */
export const termWithout = ({ powers, coefficient }, indexes) =>
  Fraction.fromPolynomial(
    Sparse.monomial(
      indexes.reduce((kept, i) => Sparse.withPower(kept, i, 0), powers),
      coefficient,
    ),
  );

/** The sum of the arguments of these kernels, each times its power in `term`. */
export const exponentOf = (ring, term, indexes) =>
  Fraction.sum(
    indexes.map((i) =>
      Fraction.scale(
        ring.kernels[i].argument,
        ratioValue(Sparse.powerIn(term, i)),
      ),
    ),
  );

/** Leaves each term at most one exponential. */
export const mergeExponentials = (ring, p) => {
  const indexes = indexesOfType(ring, p, "exponential");
  if (indexes.length === 0) return Fraction.fromPolynomial(p);
  return Fraction.sum(
    p.map((term) =>
      Fraction.multiply(
        termWithout(term, indexes),
        exponentialOf(ring, exponentOf(ring, term, indexes)),
      ),
    ),
  );
};

/** √x and ∛x become powers of one sixth root. */
export const unifyRoots = (ring, p) => {
  const roots = indexesOfType(ring, p, "root");
  return roots.reduce((f, i) => {
    const { argument, index } = ring.kernels[i];
    const common = roots
      .map((j) => ring.kernels[j])
      .filter((other) => Fraction.equals(other.argument, argument))
      .reduce((multiple, other) => Integer.lcm(multiple, other.index), 1);
    if (common === index) return f;
    const finer = rootKernel(ring, argument, common);
    return Fraction.substitute(f.top, i, (power) =>
      Fraction.power(fromKernel(finer), power * (common / index)),
    );
  }, Fraction.fromPolynomial(p));
};

/** The power of a kernel that has a value without it: { period, value }. */
const relationOf = ({ type, argument, index }) => {
  if (type === "abs") return { period: 2, value: Fraction.power(argument, 2) };
  return type === "root" ? { period: index, value: argument } : undefined;
};

/** Lowers the powers of kernel `i`, whose `period`th power is `value`. */
export const reduceBy = (p, i, { period, value }) =>
  Fraction.substitute(p, i, (power) =>
    Fraction.multiply(
      fromKernel(i, power % period),
      Fraction.power(value, Math.floor(power / period)),
    ),
  );

/** (√u)³ becomes u√u, and |u|² becomes u². */
export const reducePowers = (ring, p) => {
  for (const i of indexesOfType(ring, p, "root", "abs").reverse()) {
    const kernel = ring.kernels[i];
    if (Sparse.degreeIn(p, i) >= (kernel.index ?? 2))
      return Fraction.mapParts(reduceBy(p, i, relationOf(kernel)), (part) =>
        reducePowers(ring, part),
      );
  }
  return Fraction.fromPolynomial(p);
};

export const applyRules = (ring, f, rules) =>
  rules.reduce(
    (before, rule) => Fraction.mapParts(before, (p) => rule(ring, p)),
    f,
  );

export const simplify = (ring, f) =>
  applyRules(ring, f, [unifyRoots, reducePowers, mergeExponentials]);
