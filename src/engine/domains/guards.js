import { ONE, PI, difference, node, product } from "../expr.js";
import * as Integer from "../numbers/integer.js";
import {
  mayEqualFraction,
  signOrGiveUp,
} from "../numbers/operations/arithmetic.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import {
  anySign,
  nonNegative,
  nonZero,
  positive,
} from "../trees/conditions.js";
import { argumentAmong, functionOf } from "../trees/functions.js";
import { isConstant, isCount } from "../trees/shapes.js";

const partial = (base) => ({ ...positive(base), isPartial: true });

const ofConstantPower = (base, exponent) => {
  if (mayEqualFraction(exponent)) return [partial(base)];
  const rational = Value.asRational(exponent);
  const isRaising = signOrGiveUp(exponent) > 0;
  if (!rational || !Integer.isOdd(rational.denominator))
    return [isRaising ? nonNegative(base) : positive(base)];
  if (!isRaising) return [nonZero(base)];
  return Rational.isInteger(rational) ? [] : [anySign(base)];
};

const isAlwaysPositive = (expr) =>
  isConstant(expr)
    ? Value.decideSign(Value.fromExpr(expr)) > 0
    : expr.type === "power" && isAlwaysPositive(expr.args[0]);

const ofPower = (base, exponent) => {
  if (isCount(exponent)) return [];
  if (isConstant(exponent))
    return ofConstantPower(base, Value.fromExpr(exponent));
  return isAlwaysPositive(base) ? [] : [partial(base)];
};

const none = () => [];

const GUARDS = {
  sum: none,
  product: none,
  negate: none,
  degrees: none,
  inDegrees: none,
  percent: none,
  quotient: (top, bottom) => [nonZero(bottom)],
  power: ofPower,
  root: (radicand, index) => [
    nonZero(index),
    ...ofPower(radicand, node("quotient", ONE, index)),
  ],
  log: (u, base) => [
    positive(u),
    positive(base),
    nonZero(difference(base, ONE)),
  ],
  abs: (u) => [anySign(u)],
  floor: (u) => [anySign(node("sin", product([PI, u])))],
};

/**
 * The expressions whose signs decide whether this one node is defined, and
 * whose zeros are the only places where it can fail to be smooth.
 * A guard that `isPartial` is enough but not needed, as x > 0 is for x^x.
 */
export const guardsOf = (expr) =>
  GUARDS[expr.type]?.(...expr.args) ??
  (functionOf(expr) ?? giveUp()).guards?.(argumentAmong(expr.args)) ??
  [];
