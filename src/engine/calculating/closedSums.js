// Sums of polynomial and geometric terms, as formulas whose length does not grow with the count.
import * as Expr from "../expr.js";
import * as Integer from "../numbers/integer.js";
import { isCount } from "../trees/shapes.js";

const { ONE, dependsOn, difference, integer, node, product, quotient } = Expr;

const MAX_DEGREE = 10;

/** At least the degree of `expr` in `name`; Infinity unless it is written as a polynomial. */
const degreeOf = (expr, name) => {
  if (!dependsOn(expr, name)) return 0;
  if (!expr.args) return 1;
  const { type, args } = expr;
  const degrees = [];
  for (const arg of args) degrees.push(degreeOf(arg, name));
  if (type === "sum" || type === "negate") return Math.max(...degrees);
  if (type === "product") return degrees.reduce((a, b) => a + b);
  if (type === "quotient" && degrees[1] === 0) return degrees[0];
  return type === "power" && isCount(args[1])
    ? degrees[0] * args[1].text
    : Infinity;
};

const isGeometric = (expr, name) => {
  if (!dependsOn(expr, name)) return true;
  const { type, args } = expr;
  if (type === "power")
    return !dependsOn(args[0], name) && degreeOf(args[1], name) === 1;
  return (
    ["product", "quotient", "negate"].includes(type) &&
    args.every((arg) => isGeometric(arg, name))
  );
};

/** The weight of term i in Newton's formula, Σ C(count, j + 1)·Δʲ, for j up to `degree`. */
const weightOf = (i, degree, count) => {
  const parts = [];
  for (let j = i; j <= degree; j++) {
    const part = product([
      node("nCr", integer(count), integer(j + 1)),
      node("nCr", integer(j), integer(i)),
    ]);
    parts.push((j - i) % 2 ? Expr.negate(part) : part);
  }
  return Expr.sum(parts);
};

/**
 * A tree for the sum of `count` terms from `first`, more than `MAX_DEGREE` of them, if
 * there is one. It equals the sum wherever it is defined, which a ratio of 1 is not.
 */
export const closedSumOf = (body, name, { first, count }) => {
  const term = (i) =>
    Expr.substitute(body, { [name]: integer(Integer.add(first, i)) });
  const degree = degreeOf(body, name);
  if (degree <= MAX_DEGREE)
    return Expr.sum(
      Array.from({ length: degree + 1 }, (_, i) =>
        product([weightOf(i, degree, count), term(i)]),
      ),
    );
  if (!isGeometric(body, name)) return undefined;
  const ratio = quotient(term(1), term(0));
  const growth = difference(Expr.power(ratio, integer(count)), ONE);
  return product([term(0), quotient(growth, difference(ratio, ONE))]);
};
