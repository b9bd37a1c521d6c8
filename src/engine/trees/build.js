// Constructors that drop zeros and ones, so that derivatives stay small.
import {
  ONE,
  TWO,
  ZERO,
  flatten,
  negate,
  power,
  product,
  quotient,
  sum,
  variable,
} from "../expr.js";

/** The variable of every prepared tree. */
export const X = variable("x");

export const isWrittenZero = (expr) => expr.text === "0";
const isOne = (expr) => expr.text === "1";

export const plus = (...terms) =>
  sum(flatten("sum", terms).filter((term) => !isWrittenZero(term)));

export const opposite = (expr) => {
  if (isWrittenZero(expr)) return expr;
  return expr.type === "negate" ? expr.args[0] : negate(expr);
};

export const minus = (left, right) => plus(left, opposite(right));

export const times = (...factors) =>
  factors.some(isWrittenZero)
    ? ZERO
    : product(flatten("product", factors).filter((factor) => !isOne(factor)));

export const over = (top, bottom) =>
  isWrittenZero(top) || isOne(bottom) ? top : quotient(top, bottom);

export const raised = (base, exponent) => {
  if (isWrittenZero(exponent)) return ONE;
  return isOne(exponent) ? base : power(base, exponent);
};

export const squareRoot = (radicand) => power(radicand, quotient(ONE, TWO));
