// The ring that knows the laws of roots, logarithms, powers and angles.
import { isConstant } from "../../calculus/guards.js";
import * as Expr from "../../expr.js";
import { ln, signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import * as Value from "../../numbers/value.js";
import * as Fraction from "./fraction.js";
import {
  absOf,
  exponentialOf,
  lnOfSize,
  rationalPowerOf,
} from "./functions.js";
import { simplify } from "./relations.js";
import { createRing, opaque, toFraction } from "./ring.js";
import { waveOf } from "./waves.js";
import { writeFraction } from "./write.js";

const powerOf = (ring, base, exponent) => {
  const times = Fraction.asConstant(exponent);
  const ratio = times && Value.asRational(times);
  if (ratio) return rationalPowerOf(ring, base, ratio);
  const fixed = Fraction.asConstant(base);
  return fixed && signOrGiveUp(fixed) > 0
    ? exponentialOf(ring, Fraction.scale(exponent, ln(fixed)))
    : undefined;
};

const RULES = {
  abs: absOf,
  ln: lnOfSize,
  log: (ring, argument, base) =>
    Fraction.divide(lnOfSize(ring, argument), lnOfSize(ring, base)),
  power: powerOf,
  root: (ring, radicand, index) =>
    powerOf(ring, radicand, Fraction.divide(Fraction.ONE, index)),
  sin: (ring, angle) => waveOf(ring, "sin", angle),
  cos: (ring, angle) => waveOf(ring, "cos", angle),
  tan: (ring, angle) =>
    Fraction.divide(waveOf(ring, "sin", angle), waveOf(ring, "cos", angle)),
};

const convert = (ring, expr) => {
  if (expr.type === "derivative") return opaque(ring, expr);
  if (expr.type === "ln") ring.logBase ??= Expr.E;
  if (expr.type === "log")
    ring.logBase ??= isConstant(expr.args[1]) ? expr.args[1] : Expr.E;
  const args = expr.args.map((arg) => simplify(ring, toFraction(ring, arg)));
  const rewritten = () => ({
    ...expr,
    args: args.map((arg) => writeFraction(ring, arg)),
  });
  if (args.every(Fraction.asConstant))
    return Fraction.constant(Value.fromExpr(rewritten()));
  return RULES[expr.type]?.(ring, ...args) ?? opaque(ring, rewritten());
};

export const canonicalRing = (names, settings) =>
  createRing(names, convert, { signs: [], ...settings });
