// Factoring in several letters. All letters but one are replaced by powers of a
// number so large that the digits of a factor's image spell out that factor.
import * as Integer from "../numbers/integer.js";
import * as Value from "../numbers/value.js";
import { giveUp, spend, unlessStopped } from "../outcome.js";
import { factorPolynomial } from "../polynomials/factor.js";
import { balancedResidue } from "../polynomials/modular.js";
import * as Polynomial from "../polynomials/polynomial.js";
import { recombine } from "../polynomials/recombine.js";
import {
  rationalRatio,
  ratioValue,
  wholeProportion,
} from "../polynomials/values.js";
import { factorBound } from "../polynomials/zassenhaus.js";
import * as Sparse from "./sparse.js";

const wholeOf = ({ coefficient }) => Value.asRational(coefficient).numerator;

/** The multiple of `p` with the smallest whole coefficients and a positive lead, if any. */
const wholeMultiple = (p) => {
  const ratios = p.map((it) => rationalRatio(it.coefficient, p[0].coefficient));
  return wholeProportion(ratios.reverse())
    ?.reverse()
    .map((whole, i) => ({
      powers: p[i].powers,
      coefficient: ratioValue(whole),
    }));
};

/** Divides by each of `divisors` that goes: [those, the rest]. */
const divideOut = (p, divisors) => {
  let rest = p;
  const taken = divisors.filter((divisor) => {
    const quotient = Sparse.divideExactly(rest, divisor);
    rest = quotient ?? rest;
    return quotient;
  });
  return [taken, rest];
};

/** Maps divisors of `p` to integer polynomials in the kernel `main`, and back. */
const packing = (p, main, others) => {
  const sizes = others.map((index) => Sparse.degreeIn(p, index) + 1);
  const degrees = sizes.reduce((a, b) => a + b, Sparse.degreeIn(p, main));
  const base = others.length ? factorBound(p.map(wholeOf), degrees) : 1;

  const pack = (q) => {
    const image = Sparse.coefficientsIn(q, main).fill(0);
    for (const term of q) {
      const place = others.reduceRight(
        (total, index, i) => total * sizes[i] + Sparse.powerIn(term, index),
        0,
      );
      const power = Sparse.powerIn(term, main);
      const digit = Integer.multiply(wholeOf(term), Integer.power(base, place));
      image[power] = Integer.add(image[power], digit);
    }
    return image;
  };

  const unpackCoefficient = (whole, power) => {
    const terms = [];
    for (let place = 0, rest = whole; rest !== 0; place++) {
      spend(5);
      const digit = others.length ? balancedResidue(rest, base) : rest;
      rest = Integer.quotient(Integer.subtract(rest, digit), base);
      let powers = Sparse.withPower([], main, power);
      let left = place;
      others.forEach((index, i) => {
        powers = Sparse.withPower(powers, index, left % sizes[i]);
        left = Math.floor(left / sizes[i]);
      });
      terms.push(...Sparse.monomial(powers, ratioValue(digit)));
    }
    return terms;
  };

  const unpack = (image) => Sparse.collect(image.flatMap(unpackCoefficient));
  return { pack, unpack };
};

const repeated = ({ polynomial, multiplicity }) =>
  new Array(multiplicity).fill(polynomial);

const kernelFactors = (powers) =>
  powers.flatMap((multiplicity, index) =>
    multiplicity
      ? [{ polynomial: Sparse.fromKernel(index), multiplicity }]
      : [],
  );

const leadFactorsOf = (p, main) => {
  const lead = wholeMultiple(Sparse.termsIn(p, main)[0].coefficient);
  const common = Sparse.commonPowers(lead);
  spend(Sparse.totalDegree({ powers: common }));
  return [
    ...kernelFactors(common).flatMap(repeated),
    ...irreducibleFactors(Sparse.withoutPowers(lead, common)),
  ];
};

/** With repeats. `p` has whole coefficients, and no number or kernel divides it. */
const irreducibleFactors = (p) => {
  const [main, ...others] = Sparse.kernelsIn(p).sort(
    (a, b) => Sparse.degreeIn(p, a) - Sparse.degreeIn(p, b),
  );
  if (main === undefined) return [];
  // A factor without the main kernel divides its leading coefficient.
  const leadFactors = leadFactorsOf(p, main);
  const [content, rest] = divideOut(p, leadFactors);
  if (Sparse.degreeIn(rest, main) === 1) return [...content, rest];

  const { pack, unpack } = packing(rest, main, others);
  const pieces = factorPolynomial(pack(rest)).flatMap(repeated);
  if (others.length === 0) return pieces.map(unpack);
  const factors = recombine(rest, pieces, (whole, chosen) => {
    const image = chosen.reduce(Polynomial.multiply);
    const [wholeLead, lead] = [pack(whole), image].map(Polynomial.lead);
    const scaled = Polynomial.scale(image, Integer.quotient(wholeLead, lead));
    const factor = wholeMultiple(divideOut(unpack(scaled), leadFactors)[1]);
    const cofactor = Sparse.divideExactly(whole, factor);
    return cofactor && [factor, cofactor];
  });
  return [...content, ...factors];
};

/** Adds up the multiplicities of equal factors, and drops those that cancel. */
export const mergeFactors = (factors) => {
  const merged = [];
  for (const { polynomial, multiplicity = 1 } of factors) {
    spend(merged.length);
    const known = merged.find((it) => Sparse.equals(it.polynomial, polynomial));
    if (known) known.multiplicity += multiplicity;
    else merged.push({ polynomial, multiplicity });
  }
  return merged.filter(({ multiplicity }) => multiplicity !== 0);
};

/**
 * A nonzero `p` as { constant, factors: [{ polynomial, multiplicity }] }.
 * `isComplete` tells that each factor is proven irreducible over the rationals;
 * that takes rational coefficients and at most `steps`.
 */
export const factorSparse = (p, steps) => {
  if (p.length === 0) giveUp();
  const common = Sparse.commonPowers(p);
  const rest = Sparse.withoutPowers(p, common);
  const whole = wholeMultiple(rest);
  const normal =
    whole ?? Sparse.scale(rest, Value.divide(Value.ONE, rest[0].coefficient));
  const found = whole && unlessStopped(() => irreducibleFactors(whole), steps);
  const unsplit = normal.length > 1 ? [normal] : [];
  return {
    constant: Value.divide(rest[0].coefficient, normal[0].coefficient),
    factors: [
      ...kernelFactors(common),
      ...mergeFactors((found ?? unsplit).map((polynomial) => ({ polynomial }))),
    ],
    isComplete: Boolean(found),
  };
};
