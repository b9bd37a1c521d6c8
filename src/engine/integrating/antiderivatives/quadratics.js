// xⁿ·Qᵉ for a quadratic Q = ax² + bx + c, where e is negative or ends in a half.
import { node } from "../../expr.js";
import { signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import * as Value from "../../numbers/value.js";
import { ratioValue } from "../../polynomials/values.js";
import { asPolynomial } from "../../symbolic/ring.js";
import { X, minus, over, plus, raised, times } from "../../trees/build.js";
import { lnOfSize, scaled, splitPowerOfX } from "./lines.js";

const { add, multiply, negate, subtract, toExpr } = Value;
const MAX_POWER = 6;

/** Every multiplier and exponent below is a whole number of halves. */
const of = (number) => ratioValue(2 * number, 2);
const by = (number, value) => multiply(of(number), value);
const rootOf = (value) => toExpr(Value.power(value, of(0.5)));

const asQuadratic = (expr) => {
  const coefficients = asPolynomial(expr, X.name, 2);
  if (!coefficients) return undefined;
  const [c, b, a] = coefficients;
  const gap = subtract(by(4, multiply(a, c)), multiply(b, b));
  const slope = plus(scaled(add(a, a), X), toExpr(b));
  const power = (e) => raised(expr, toExpr(of(e)));
  return signOrGiveUp(gap) ? { a, b, c, gap, slope, power } : undefined;
};

const ofReciprocal = ({ gap, slope }) => {
  if (signOrGiveUp(gap) > 0)
    return over(
      scaled(of(2), node("atan", over(slope, rootOf(gap)))),
      rootOf(gap),
    );
  const root = rootOf(negate(gap));
  return over(lnOfSize(over(minus(slope, root), plus(slope, root))), root);
};

const ofReciprocalRoot = ({ a, gap, slope, power }) =>
  signOrGiveUp(a) > 0
    ? over(
        lnOfSize(plus(scaled(of(2), rootOf(a), power(0.5)), slope)),
        rootOf(a),
      )
    : over(
        node("asin", over(scaled(of(-1), slope), rootOf(negate(gap)))),
        rootOf(negate(a)),
      );

/** From (Q′Qᵉ)′ = 2a(1 + 2e)Qᵉ − e(4ac − b²)Qᵉ⁻¹. */
const ofPower = (quadratic, e) => {
  const { a, gap, slope, power } = quadratic;
  if (e === -1) return ofReciprocal(quadratic);
  if (e === -0.5) return ofReciprocalRoot(quadratic);
  if (e > 0)
    return over(
      plus(
        times(slope, power(e)),
        scaled(by(e, gap), ofPower(quadratic, e - 1)),
      ),
      toExpr(by(2 + 4 * e, a)),
    );
  return over(
    minus(
      scaled(by(6 + 4 * e, a), ofPower(quadratic, e + 1)),
      times(slope, power(e + 1)),
    ),
    toExpr(by(e + 1, gap)),
  );
};

/** From the derivative of xⁿ⁻¹Qᵉ⁺¹, which has xⁿ, xⁿ⁻¹ and xⁿ⁻² times Qᵉ. */
const ofMultiple = (quadratic, n, e) => {
  if (n === 0) return ofPower(quadratic, e);
  const { a, b, c, power } = quadratic;
  const lower = (weight, drop) =>
    Value.isWrittenZero(weight)
      ? []
      : [scaled(negate(weight), ofMultiple(quadratic, n - drop, e))];
  if (e === -1)
    return over(plus(lnOfSize(power(1)), ...lower(b, 1)), toExpr(add(a, a)));
  return over(
    plus(
      times(raised(X, toExpr(of(n - 1))), power(e + 1)),
      ...lower(by(n + e, b), 1),
      ...lower(by(n - 1, c), 2),
    ),
    toExpr(by(n + 1 + 2 * e, a)),
  );
};

export const ofPowerOfQuadratic = (product) => {
  const { count, others } = splitPowerOfX(product);
  if (others.length !== 1) return undefined;
  const [{ base, exponent }] = others;
  const e = Number(exponent.numerator) / Number(exponent.denominator);
  const isCovered =
    e <= -1
      ? exponent.denominator <= 2 && count <= 1
      : exponent.denominator === 2 && count <= MAX_POWER;
  const quadratic =
    isCovered && Math.abs(e) <= MAX_POWER && asQuadratic(base.expr);
  return quadratic ? ofMultiple(quadratic, count, e) : undefined;
};
