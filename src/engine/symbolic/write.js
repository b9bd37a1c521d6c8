// From polynomials back to trees, as a textbook writes them.
import * as Expr from "../expr.js";
import { roundRational, writeDecimal } from "../numbers/decimal.js";
import * as Value from "../numbers/value.js";
import { spend } from "../outcome.js";
import { compareValues } from "../polynomials/values.js";
import { isConstant } from "../trees/shapes.js";
import * as Fraction from "./fraction.js";
import * as Sparse from "./sparse.js";

const DECIMAL_DIGITS = 15;

export const raised = (base, times) =>
  times === 1 ? base : Expr.power(base, Expr.integer(times));

const factorsOf = (expr) => {
  if (expr.type === "product") return expr.args;
  return expr.text === "1" ? [] : [expr];
};

/** The number `coefficient` times the trees `above`, over the trees `below`. */
export const withCoefficient = (coefficient, above, below = []) => {
  if (coefficient.type === "negate")
    return Expr.negate(withCoefficient(coefficient.args[0], above, below));
  const isFraction = coefficient.type === "quotient";
  const top = isFraction ? coefficient.args[0] : coefficient;
  const numerator = Expr.product(factorsOf(top).concat(above));
  const divisors = isFraction
    ? factorsOf(coefficient.args[1]).concat(below)
    : below;
  return divisors.length
    ? Expr.quotient(numerator, Expr.product(divisors))
    : numerator;
};

const summandsOf = (expr) => {
  if (expr.type === "sum") return expr.args;
  if (expr.type !== "quotient" || expr.args[0].type !== "sum") return [expr];
  const [top, bottom] = expr.args;
  return top.args.map((term) => withCoefficient(term, [], [bottom]));
};

/** With `ring.prefersDecimal`, 6/5 is written 1.2. */
const writeCoefficient = (ring, value) => {
  const ratio = ring.prefersDecimal && Value.asRational(value);
  const rounded =
    ratio && ratio.denominator > 1 && roundRational(ratio, DECIMAL_DIGITS);
  if (!rounded?.isExact) return Value.toExpr(value, ring);
  const size = Expr.number(writeDecimal({ ...rounded, isNegative: false }));
  return rounded.isNegative ? Expr.negate(size) : size;
};

/**
 * The kernels whose power has this `sign`, raised to its size. Irrational
 * numbers that are kernels go before the letters, as in πr².
 */
const writePowers = ({ kernels }, powers, sign) => {
  const numbers = [];
  const letters = [];
  powers.forEach((power, i) => {
    if (sign * power <= 0) return;
    const { expr } = kernels[i];
    (isConstant(expr) ? numbers : letters).push(raised(expr, sign * power));
  });
  return numbers.concat(letters);
};

const byDescendingDegree = (a, b) =>
  Sparse.totalDegree(b) - Sparse.totalDegree(a) ||
  Sparse.byDescendingPowers(a, b);

/** The terms of `p`, highest degree first. A negative power goes below a bar. */
export const writeTerms = (ring, p) => {
  spend(10 * p.length);
  const trees = [];
  [...p].sort(byDescendingDegree).forEach(({ powers, coefficient }) => {
    const above = writePowers(ring, powers, 1);
    const below = writePowers(ring, powers, -1);
    summandsOf(writeCoefficient(ring, coefficient)).forEach((part) =>
      trees.push(withCoefficient(part, above, below)),
    );
  });
  return trees;
};

export const writePolynomial = (ring, p) => Expr.sum(writeTerms(ring, p));

export const writeFraction = (ring, f) =>
  Fraction.isPolynomial(f)
    ? writePolynomial(ring, f.top)
    : Expr.quotient(
        writePolynomial(ring, f.top),
        writePolynomial(ring, f.bottom),
      );

const degreeOf = (p) => Math.max(...p.map(Sparse.totalDegree));

/** By the first term in which they differ. */
const byTerms = ([a, ...p], [b, ...q]) =>
  a && b
    ? Sparse.byDescendingPowers(a, b) ||
      compareValues(a.coefficient, b.coefficient) ||
      byTerms(p, q)
    : Number(Boolean(a)) - Number(Boolean(b));

/** Letters first, then by degree, letter and size: x(x − 3)(x + 3)(x² + 1). */
const inReadingOrder = ({ polynomial: p }, { polynomial: q }) =>
  Math.min(p.length, 2) - Math.min(q.length, 2) ||
  degreeOf(p) - degreeOf(q) ||
  byTerms(p, q);

/** `factors` are { polynomial, multiplicity }; a negative multiplicity goes below the bar. */
export const writeFactors = (ring, constant, factors) => {
  const sorted = [...factors].sort(inReadingOrder);
  const [above, below] = [1, -1].map((side) => {
    const trees = sorted
      .filter(({ multiplicity }) => multiplicity * side > 0)
      .map(({ polynomial, multiplicity }) =>
        raised(writePolynomial(ring, polynomial), multiplicity * side),
      );
    return [
      ...trees.filter(isConstant),
      ...trees.filter((it) => !isConstant(it)),
    ];
  });
  return withCoefficient(Value.toExpr(constant), above, below);
};

/** 3 − 2y reads better than −2y + 3. */
export const positiveFirst = (expr) => {
  const isNegative = ({ type }) => type === "negate";
  if (expr.type !== "sum" || !isNegative(expr.args[0])) return expr;
  const { args } = expr;
  return Expr.sum([
    ...args.filter((it) => !isNegative(it)),
    ...args.filter(isNegative),
  ]);
};
