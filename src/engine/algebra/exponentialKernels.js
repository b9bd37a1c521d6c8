// For factoring: 4ˣ and 2^(2x+1) are read as powers of one kernel, 2ˣ.
import * as Expr from "../expr.js";
import * as Integer from "../numbers/integer.js";
import * as Value from "../numbers/value.js";
import * as Fraction from "../symbolic/fraction.js";
import { opaque, toFraction } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writePolynomial } from "../symbolic/write.js";
import { ratioValue } from "../polynomials/values.js";
import { isConstant, isCount } from "../trees/shapes.js";
import { expandTree } from "./expand.js";

const MAX_BASE_DIGITS = 6;

export const isExponential = ({ type, args }) =>
  type === "power" &&
  !isConstant(args[1]) &&
  isConstant(args[0]) &&
  Value.decideSign(Value.fromExpr(args[0])) > 0;

/** [b, n] with the largest n for which the base is bⁿ. */
const asHighestPower = (base) => {
  if (!isCount(base) || base.text.length > MAX_BASE_DIGITS) return [base, 1];
  for (let times = Integer.bitLength(+base.text); times > 1; times--) {
    const root = Integer.exactRoot(+base.text, times);
    if (root) return [Expr.integer(root), times];
  }
  return [base, 1];
};

/** A ring's `convert`. */
export const splitExponential = (ring, expr) => {
  const exponent = isExponential(expr) && toFraction(ring, expr.args[1]);
  if (!exponent || !Fraction.isPolynomial(exponent)) return opaque(ring, expr);
  const [base, times] = asHighestPower(expr.args[0]);
  const ofTerm = ({ powers, coefficient }) => {
    const { numerator, denominator } = Value.asRational(coefficient) ?? {};
    const unit = Sparse.monomial(
      powers,
      numerator ? ratioValue(1, denominator) : coefficient,
    );
    const tree = Expr.power(base, writePolynomial(ring, unit));
    const plain = isConstant(tree) && Value.toExpr(Value.fromExpr(tree));
    const kernel = plain ? toFraction(ring, plain) : opaque(ring, tree);
    return Fraction.power(kernel, Number(numerator ?? 1));
  };
  return Fraction.product(
    Sparse.scale(exponent.top, ratioValue(times)).map(ofTerm),
  );
};

/** (eˣ)² is written e^(2x). */
export const joinExponentials = (expr, options) =>
  expr.type === "power" && isExponential(expr.args[0])
    ? expandTree(expr, options)
    : Expr.mapArgs(expr, (arg) => joinExponentials(arg, options));
