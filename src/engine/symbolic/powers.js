// Powers whose exponent is no fraction. Their base may be negative or zero, so
// the laws are only ever used to join powers, never to split one.
import * as Expr from "../expr.js";
import { ln, signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import * as Fraction from "./fraction.js";
import { exponentialOf, rationalPowerOf } from "./functions.js";
import { powersByBase } from "./powersByBase.js";
import { indexesOfType } from "./relations.js";
import { fromKernel, kernelIndex, loneKernel, toFraction } from "./ring.js";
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

const mergeInTerm = (ring, term) => {
  const powers = [];
  for (const group of powersByBase(ring, term).groups) {
    const base = toFraction(ring, group.base);
    const exponent = toFraction(ring, Expr.sum(group.exponents));
    const like = powers.find((it) => Fraction.equals(it.exponent, exponent));
    if (like) like.base = Fraction.multiply(like.base, base);
    else powers.push({ base, exponent });
  }
  const joined = powers.map((it) => powerOf(ring, it.base, it.exponent));
  return Fraction.scale(Fraction.product(joined), term.coefficient);
};

/** aᵐ·aⁿ becomes aᵐ⁺ⁿ, and aⁿ·bⁿ becomes (ab)ⁿ. */
export const mergePowers = (ring, p) =>
  indexesOfType(ring, p, "power").length > 0
    ? Fraction.sum(p.map((term) => mergeInTerm(ring, term)))
    : Fraction.fromPolynomial(p);
