// The ring that knows the laws of roots, logarithms, powers and angles.
import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { QUARTER_TURN } from "../polynomials/values.js";
import { isConstant } from "../trees/shapes.js";
import * as Fraction from "./fraction.js";
import { absOf, lnOfSize } from "./functions.js";
import { powerOf } from "./powers.js";
import { simplify } from "./relations.js";
import { createRing, opaque, toFraction } from "./ring.js";
import { inverseWaveOf, waveOf } from "./waves.js";
import { writeFraction } from "./write.js";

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
  asin: (ring, u) => inverseWaveOf(ring, "asin", u),
  acos: (ring, u) =>
    Fraction.subtract(
      Fraction.constant(QUARTER_TURN),
      inverseWaveOf(ring, "asin", u),
    ),
  atan: (ring, u) => inverseWaveOf(ring, "atan", u),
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
