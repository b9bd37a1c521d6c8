import { attemptBriefly } from "../budget.js";
import * as Expr from "../expr.js";
import { writePrimeFactors } from "../numbers/factoring.js";
import { isDecimal } from "../numbers/fromExpr.js";
import * as Integer from "../numbers/integer.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { ratioValue } from "../polynomials/values.js";
import { lettersOf, readChecked } from "../reading/readChecked.js";
import { factorSparse, mergeFactors } from "../symbolic/factorSparse.js";
import { createRing, kernelsOf, opaque, toFraction } from "../symbolic/ring.js";
import { writeFactors } from "../symbolic/write.js";
import { isConstant } from "../trees/shapes.js";
import { mayBeWider } from "./comparing/domains.js";
import {
  isExponential,
  joinExponentials,
  splitExponential,
} from "./exponentialKernels.js";

const PRIME_STEPS = 200_000;
const MAX_MULTIPLICITY = 1e9;

/** The factors as typed, so that (x + 1)⁵⁰⁰ need not be multiplied out. */
const typedFactors = (expr, times = 1) => {
  const { type, args } = expr;
  if (type === "product") return args.flatMap((it) => typedFactors(it, times));
  if (type === "negate")
    return [{ expr: Expr.integer(-1), times }, ...typedFactors(args[0], times)];
  const exponent = type === "power" && Number(args[1].text);
  const isRepeated =
    Number.isInteger(exponent) &&
    exponent > 0 &&
    !isDecimal(args[1]) &&
    exponent * times < MAX_MULTIPLICITY;
  return isRepeated
    ? typedFactors(args[0], times * exponent)
    : [{ expr, times }];
};

const isRational = ({ coefficient }) => Value.asRational(coefficient);

/** The first reading in which all coefficients are rational: { ring, parts }. */
const readParts = (expr, convert, options) => {
  const typed = typedFactors(expr);
  const readings = [
    [typed, false],
    [[{ expr, times: 1 }], false],
    [typed, true],
  ];
  for (const [trees, keepsIrrationals] of readings) {
    const settings = { angle: options?.angle, keepsIrrationals };
    const ring = createRing(lettersOf([expr]).sort(), convert, settings);
    const parts = trees.flatMap(({ expr: tree, times }) => {
      const { top, bottom } = toFraction(ring, tree);
      return [
        { polynomial: top, times },
        { polynomial: bottom, times: -times },
      ];
    });
    if (parts.every(({ polynomial }) => polynomial.every(isRational)))
      return { ring, parts };
  }
  return giveUp();
};

const factorTree = (expr, convert, options) => {
  const { ring, parts } = readParts(expr, convert, options);
  if (parts.some(({ polynomial }) => polynomial.length === 0))
    return { exact: Expr.ZERO, isComplete: true };
  const split = parts.map(({ polynomial, times }) => {
    const { constant, factors, isComplete } = factorSparse(polynomial);
    if (!isComplete) giveUp();
    return {
      constant: Value.power(constant, ratioValue(times)),
      factors: factors.map((it) => ({
        ...it,
        multiplicity: it.multiplicity * times,
      })),
    };
  });
  const constant = split.map((it) => it.constant).reduce(Value.multiply);
  const factors = mergeFactors(split.flatMap((it) => it.factors));
  // Functions and irrational numbers were taken for letters, which hides their laws.
  const isComplete = factors.every(({ polynomial }) =>
    kernelsOf(ring, polynomial).every(({ type }) => type === "variable"),
  );
  const isWhole = factors.length === 1 && factors[0].multiplicity === 1;
  const size = Value.asRational(constant);
  if (!isComplete && isWhole && Math.abs(Number(size.numerator)) === 1)
    return undefined;
  return {
    exact: writeFactors(ring, constant, factors),
    isComplete,
    isIrreducible: isComplete && isWhole,
    sumCount: factors.reduce(
      (count, it) =>
        count + (it.polynomial.length > 1) * Math.abs(it.multiplicity),
      0,
    ),
  };
};

/** Exponentials stay as typed, unless taking them apart gives more factors. */
const bestFactors = (expr, options) => {
  const plain = factorTree(expr, opaque, options);
  const split =
    Expr.contains(expr, isExponential) &&
    unlessStopped(() => factorTree(expr, splitExponential, options));
  const isBetter = split && (!plain || split.sumCount > plain.sumCount);
  return isBetter
    ? { ...split, exact: joinExponentials(split.exact, options) }
    : (plain ?? giveUp());
};

/** A whole number falls apart into primes. Any other number stays as it is. */
const factorNumber = (value, options) => {
  const { numerator, denominator } = Value.asRational(value) ?? {};
  const size = denominator === 1 && Integer.abs(numerator);
  const primes =
    size > 1 && unlessStopped(() => writePrimeFactors(size), PRIME_STEPS);
  if (!primes)
    return { exact: Value.toExpr(value, options), isComplete: !(size > 1) };
  return {
    exact: numerator < 0 ? Expr.negate(primes) : primes,
    isComplete: true,
    isPrime: numerator > 0 && !primes.args,
  };
};

/**
 * Factors over the rationals. `isComplete` tells that every factor is proven
 * irreducible, and `isIrreducible` that there is just one, a number aside.
 */
export const factor = (input, options) =>
  attemptBriefly(() => {
    const expr = readChecked(input, options);
    if (isConstant(expr)) return factorNumber(Value.fromExpr(expr), options);
    const { sumCount, ...found } = bestFactors(expr, options);
    return { ...found, mayBeWider: mayBeWider(expr, found.exact) };
  });
