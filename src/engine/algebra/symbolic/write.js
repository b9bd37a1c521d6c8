// From polynomials back to trees, as a textbook writes them.
import * as Expr from "../../expr.js";
import { roundRational, writeDecimal } from "../../numbers/decimal.js";
import * as Value from "../../numbers/value.js";
import { spend } from "../../outcome.js";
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
  const [top, bottom] =
    coefficient.type === "quotient"
      ? coefficient.args
      : [coefficient, Expr.ONE];
  const numerator = Expr.product([...factorsOf(top), ...above]);
  const divisors = [...factorsOf(bottom), ...below];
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

/** Irrational numbers that are kernels go before the letters, as in πr². */
const writePowers = ({ kernels }, powers) => {
  const trees = powers.flatMap((power, i) =>
    power > 0 ? [raised(kernels[i].expr, power)] : [],
  );
  const isNumber = (tree) => Expr.variablesOf(tree).length === 0;
  return [...trees.filter(isNumber), ...trees.filter((it) => !isNumber(it))];
};

/** The terms of `p`, highest degree first. A negative power goes below a bar. */
export const writeTerms = (ring, p) => {
  spend(10 * p.length);
  return [...p]
    .sort(
      (a, b) =>
        Sparse.totalDegree(b) - Sparse.totalDegree(a) ||
        Sparse.byDescendingPowers(a, b),
    )
    .flatMap(({ powers, coefficient }) => {
      const inverses = powers.map((power) => -power);
      const [above, below] = [powers, inverses].map((it) =>
        writePowers(ring, it),
      );
      return summandsOf(writeCoefficient(ring, coefficient)).map((part) =>
        withCoefficient(part, above, below),
      );
    });
};

export const writePolynomial = (ring, p) => Expr.sum(writeTerms(ring, p));

export const writeFraction = (ring, f) =>
  Fraction.isPolynomial(f)
    ? writePolynomial(ring, f.top)
    : Expr.quotient(
        writePolynomial(ring, f.top),
        writePolynomial(ring, f.bottom),
      );
