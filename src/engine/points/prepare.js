// Rewrites a tree with fewer kinds of node, keeping its value and its domain,
// so that each later stage has fewer cases.
import {
  ONE,
  PI,
  TWO,
  ZERO,
  difference,
  negate,
  node,
  number,
  power,
  product,
  quotient,
  sum,
} from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { X } from "../trees/build.js";
import { isConstant, isCount } from "../trees/shapes.js";
import { constantAt } from "./atPoint.js";
import * as Real from "./real.js";

const HALF_TURN = number("180");

export const DEGREE = quotient(PI, HALF_TURN);
export const DEGREES_PER_RADIAN = quotient(HALF_TURN, PI);

const isSquare = ({ type, args }) => type === "power" && args[1].text === "2";

const raise = (base, exponent) => {
  if (isCount(exponent)) return power(base, exponent);
  if (!isConstant(exponent))
    // 0^u is 0 wherever u is positive.
    return isConstant(base) && Real.signOf(Real.fromConstant(base)) === 0
      ? product([ZERO, node("ln", exponent)])
      : power(base, exponent);
  const value = Value.fromExpr(exponent);
  // √(u²) is |u|, which falls apart into two plain formulas.
  if (isSquare(base) && Value.asRational(value)?.denominator === 2)
    return raise(node("abs", base.args[0]), product([TWO, exponent]));
  return power(base, Value.toExpr(value));
};

// Halves go away from zero, so each side of zero is rounded by itself.
const round = (u) => {
  const roundAbove = (part) =>
    node("floor", quotient(sum([node("abs", u), part, ONE]), TWO));
  return difference(roundAbove(u), roundAbove(negate(u)));
};

const roundTo = (u, places) => {
  if (!isConstant(places)) giveUp();
  Value.fromExpr(node("round", ZERO, places));
  const scale = power(number("10"), places);
  return quotient(round(product([u, scale])), scale);
};

const logarithm = (u, base) => {
  if (isConstant(base)) Value.fromExpr(node("log", ONE, base));
  return quotient(node("ln", u), node("ln", base));
};

const REWRITES = {
  degrees: (u) => product([DEGREE, u]),
  inDegrees: (u) => product([DEGREES_PER_RADIAN, u]),
  percent: (u) => quotient(u, number("100")),
  log: logarithm,
  power: raise,
  root: (u, index) => raise(u, quotient(ONE, index)),
  ceil: (u) => negate(node("floor", negate(u))),
  round: (u, places) => (places ? roundTo(u, places) : round(u)),
};

/** Also renames the one variable to x. It fails if a constant part is undefined. */
export const prepare = (expr) => {
  if (expr.type === "variable") return X;
  if (!expr.args) return expr;
  if (isConstant(expr)) {
    Real.fromConstant(expr);
    return expr;
  }
  const args = expr.args.map(prepare);
  if (expr.type === "derivative" && isConstant(args[1]))
    return constantAt({ type: expr.type, args }, Real.ZERO);
  return REWRITES[expr.type]?.(...args) ?? { ...expr, args };
};
