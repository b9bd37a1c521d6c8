// Powers whose exponent is no fraction. Their base may be negative or zero, so
// the laws are only ever used to join powers, never to split one.
import * as Expr from "../expr.js";
import { ln, signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { ratioValue } from "../polynomials/values.js";
import * as Fraction from "./fraction.js";
import { exponentialOf, rationalPowerOf } from "./functions.js";
import { indexesOfType, termWithout } from "./relations.js";
import { fromKernel, kernelIndex, loneKernel } from "./ring.js";
import * as Sparse from "./sparse.js";
import { writeFraction } from "./write.js";

const powerKernel = (ring, base, exponent) =>
  kernelIndex(
    ring,
    (kernel) =>
      kernel.type === "power" &&
      Fraction.equals(kernel.base, base) &&
      Fraction.equals(kernel.exponent, exponent),
    () => ({
      type: "power",
      base,
      exponent,
      expr: Expr.power(
        writeFraction(ring, base),
        writeFraction(ring, exponent),
      ),
    }),
  );

export const powerOf = (ring, base, exponent) => {
  const times = Fraction.asConstant(exponent);
  const ratio = times && Value.asRational(times);
  if (ratio) return rationalPowerOf(ring, base, ratio);
  const fixed = Fraction.asConstant(base);
  if (fixed && signOrGiveUp(fixed) > 0)
    return exponentialOf(ring, Fraction.scale(exponent, ln(fixed)));
  const inner = Fraction.isPolynomial(base) && loneKernel(ring, base.top);
  return inner?.type === "exponential"
    ? exponentialOf(ring, Fraction.multiply(inner.argument, exponent))
    : fromKernel(powerKernel(ring, base, exponent));
};

/** Joins the powers whose part `same` is equal, by `combine` of their `other` parts. */
const joinBy = (powers, same, other, combine) => {
  const joined = [];
  for (const power of powers) {
    const like = joined.find((it) => Fraction.equals(it[same], power[same]));
    if (like) like[other] = combine(like[other], power[other]);
    else joined.push({ ...power });
  }
  return joined;
};

const mergeInTerm = (ring, term) => {
  const indexes = indexesOfType(ring, [term], "power");
  const isBase = (index) =>
    indexes.some((i) =>
      Fraction.equals(ring.kernels[i].base, fromKernel(index)),
    );
  const bases = indexesOfType(ring, [term], "variable").filter(isBase);
  const powers = [...indexes, ...bases].map((i) => {
    const { base = fromKernel(i), exponent = Fraction.ONE } = ring.kernels[i];
    const times = ratioValue(Sparse.powerIn(term, i));
    return { base, exponent: Fraction.scale(exponent, times) };
  });
  const byBase = joinBy(powers, "base", "exponent", Fraction.add);
  return Fraction.product([
    termWithout(term, [...indexes, ...bases]),
    ...joinBy(byBase, "exponent", "base", Fraction.multiply).map(
      ({ base, exponent }) => powerOf(ring, base, exponent),
    ),
  ]);
};

/** aᵐ·aⁿ becomes aᵐ⁺ⁿ, and aⁿ·bⁿ becomes (ab)ⁿ. */
export const mergePowers = (ring, p) =>
  indexesOfType(ring, p, "power").length > 0
    ? Fraction.sum(p.map((term) => mergeInTerm(ring, term)))
    : Fraction.fromPolynomial(p);
