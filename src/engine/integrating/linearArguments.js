import { attemptBriefly } from "../budget.js";
import * as Expr from "../expr.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { readInput } from "../reading/readInput.js";
import { canonicalRing } from "../symbolic/canonical.js";
import { factorSparse } from "../symbolic/factorSparse.js";
import * as Fraction from "../symbolic/fraction.js";
import { applyRules, simplify } from "../symbolic/relations.js";
import { asLinear, toFraction } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { linearise } from "../symbolic/waves.js";
import { writeFraction, writePolynomial } from "../symbolic/write.js";
import { X } from "../trees/build.js";

const WAVES = {
  sin: (u) => Expr.negate(Expr.node("cos", u)),
  cos: (u) => Expr.node("sin", u),
};

/** A kernel to a whole power, as `base` to a Rational `exponent`. */
const asPower = (ring, { type, expr, argument, index }, power) => {
  if (type === "root")
    return { base: expr.args[0], exponent: Rational.of(power, index) };
  if (type !== "exponential")
    return { base: expr, exponent: Rational.of(power) };
  const rate = Fraction.scale(argument, Value.fromRational(Rational.of(power)));
  return { rate };
};

/** ∫ f(u) dx is `primitive` over the slope, for a linear u. */
const overSlope = (primitive, u) =>
  Expr.quotient(
    primitive,
    Value.toExpr((asLinear(u, X.name) ?? giveUp()).slope),
  );

const primitiveOfPower = (base, exponent) => {
  if (WAVES[base.type] && Rational.isOne(exponent))
    return overSlope(WAVES[base.type](base.args[0]), base.args[0]);
  const next = Rational.add(exponent, Rational.ONE);
  const raised = Rational.toExpr(next);
  return overSlope(
    Rational.isZero(next)
      ? Expr.node("ln", Expr.node("abs", base))
      : Expr.quotient(Expr.power(base, raised), raised),
    base,
  );
};

/** Of one term's kernels over those of `divisor`, without their coefficients. */
const primitiveOfTerm = (ring, term, divisor) => {
  const powers = Sparse.kernelsIn([term, divisor]).map((i) =>
    asPower(
      ring,
      ring.kernels[i],
      Sparse.powerIn(term, i) - Sparse.powerIn(divisor, i),
    ),
  );
  if (powers.every(({ rate }) => rate)) {
    const rate = Fraction.sum(powers.map((it) => it.rate));
    const u = writeFraction(ring, rate);
    return rate.top.length ? overSlope(Expr.power(Expr.E, u), u) : X;
  }
  const [{ base }] = powers;
  if (powers.some((it) => !it.base || !Expr.isSameTree(it.base, base)))
    giveUp();
  return primitiveOfPower(
    base,
    powers.map((it) => it.exponent).reduce(Rational.add),
  );
};

const primitiveOf = (expr) => {
  const ring = canonicalRing([X.name]);
  const f = simplify(ring, toFraction(ring, expr));
  const { top, bottom } = applyRules(ring, f, [linearise]);
  if (bottom.length > 1) return primitiveAroundPole(expr, ring, bottom);
  const [divisor] = bottom;
  return Expr.sum(
    top.map((term) =>
      Expr.product([
        Value.toExpr(Value.divide(term.coefficient, divisor.coefficient)),
        primitiveOfTerm(ring, term, divisor),
      ]),
    ),
  );
};

/** Over a power of ax + b, moving the pole to 0 leaves a sum of powers. */
const primitiveAroundPole = (expr, ring, bottom) => {
  const [{ polynomial }, ...others] = factorSparse(bottom).factors;
  const line =
    !others.length && asLinear(writePolynomial(ring, polynomial), X.name);
  if (!line) giveUp();
  const distance = Value.toExpr(Value.divide(line.offset, line.slope));
  const moved = Expr.substitute(expr, { x: Expr.difference(X, distance) });
  return Expr.substitute(primitiveOf(moved), { x: Expr.sum([X, distance]) });
};

/**
 * The definite integral over x of a sum of powers, exponentials and waves of
 * linear arguments. The caller has proven `input` defined between the bounds.
 */
export const integratePolynomial = (input, from, to, options) =>
  attemptBriefly(() => {
    const expr = readInput(input, { ...options, variables: [X.name] });
    const primitive = primitiveOf(expr);
    const [start, end] = [from, to].map((bound) =>
      Value.fromExpr(primitive, {
        x: Value.fromExpr(readInput(bound, options)),
      }),
    );
    return { exact: Value.toExpr(Value.subtract(end, start), options) };
  });
