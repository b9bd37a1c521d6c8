import { keyOf } from "../../numbers/canonical/terms.js";
import * as Integer from "../../numbers/integer.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { giveUp, spend } from "../../outcome.js";
import { argumentAmong, FUNCTIONS } from "../../trees/functions.js";
import { isConstant } from "../../trees/shapes.js";
import * as Real from "../real.js";
import { addProducts } from "./addProducts.js";
import * as Product from "./product.js";
import { writeProduct } from "./write.js";

const MINUS_ONE = Rational.of(-1);

const valueOf = (constant) => {
  const real = Real.fromConstant(constant);
  return Real.signOf(real) === 0
    ? Value.ZERO
    : (Real.exactOf(real) ?? giveUp());
};

export const isEvenRoot = (exponent) => !Integer.isOdd(exponent.denominator);

/** How much of a power can be written in terms of what the base holds. */
const freedShare = ({ base, exponent }) => {
  if (base.inner) return isEvenRoot(exponent) ? Rational.ZERO : exponent;
  if (base.expr.type !== "abs" || !Rational.isInteger(exponent))
    return Rational.ZERO;
  const pairs = Rational.floor(Rational.multiply(exponent, Rational.HALF));
  return Rational.add(pairs, pairs);
};

/** (√u)² is u and |u|² is u², whose factors then count one by one. */
const unwrap = (product) => {
  const power = product.powers.find((it) => !Rational.isZero(freedShare(it)));
  if (!power) return product;
  const { base } = power;
  const share = freedShare(power);
  return unwrap(
    [
      product,
      Product.fromBase(base, Rational.negate(share)),
      Product.raise(base.inner ?? factorise(base.expr.args[0]), share),
    ].reduce(Product.multiply),
  );
};

const evenRoot = (inner, exponent) => {
  const [first, second] = inner.powers;
  const isLonePositiveBase =
    !second &&
    (!first || Integer.isOdd(first.exponent.numerator)) &&
    keyOf(inner.coefficient) === keyOf(Value.ONE);
  if (isLonePositiveBase || Product.isWrittenZero(inner))
    return Product.raise(inner, exponent);
  const key = `[${Product.keyOfProduct(inner)}]`;
  const base = { key, expr: writeProduct(inner), inner, terms: [inner] };
  return Product.fromBase(base, exponent);
};

/** a^(3u) is (a^u)³, so that such powers are seen to be related. */
const exponential = (radix, { coefficient, powers }) => {
  const rational = Value.asRational(coefficient);
  if (!rational || powers.length === 0) return undefined;
  const argument = Product.fromPowers(powers);
  const base = {
    key: `exp(${keyOf(valueOf(radix))}; ${Product.keyOfPowers(powers)})`,
    expr: { type: "power", args: [radix, writeProduct(argument)] },
    exponential: [radix, argument],
  };
  return Product.fromBase(base, rational);
};

const opaque = (expr) => {
  const { type, name = type, args } = expr;
  const keys = args.map((arg) => Product.keyOfProduct(factorise(arg)));
  const key = `${name}(${keys.join("; ")})`;
  spend(key.length / 8);
  const settled = args.map((arg) =>
    isConstant(arg) ? Value.toExpr(valueOf(arg)) : arg,
  );
  return Product.fromBase({ key, expr: { ...expr, args: settled } });
};

const ofPower = (expr) => {
  const [base, exponent] = expr.args;
  if (isConstant(base))
    return exponential(base, factorise(exponent)) ?? opaque(expr);
  const rational = isConstant(exponent) && Real.fromConstant(exponent).rational;
  if (!rational) return opaque(expr);
  return (isEvenRoot(rational) ? evenRoot : Product.raise)(
    factorise(base),
    rational,
  );
};

const divide = (top, bottom) =>
  Product.multiply(top, Product.raise(bottom, MINUS_ONE));

const RULES = {
  sum: ({ args }) => addProducts(args.map(factorise)),
  product: ({ args }) => args.map(factorise).reduce(Product.multiply),
  negate: ({ args }) => Product.negate(factorise(args[0])),
  quotient: ({ args }) => divide(...args.map(factorise)),
  power: ofPower,
  tan: ({ args }) =>
    divide(opaque({ type: "sin", args }), opaque({ type: "cos", args })),
  derivative: (expr) => Product.fromBase({ key: JSON.stringify(expr), expr }),
};

const known = new WeakMap();

/** A prepared tree as a product that equals it wherever the tree is defined. */
export const factorise = (expr) => {
  if (isConstant(expr)) return Product.constant(valueOf(expr));
  if (!expr.args) return Product.fromBase(Product.VARIABLE);
  if (!known.has(expr))
    known.set(expr, unwrap((RULES[expr.type] ?? opaque)(expr)));
  return known.get(expr);
};

/** A simpler product with the sign of `base`, such as u − 1 for ln u, if there is one. */
export const withSameSign = ({ expr }) => {
  const simpler = FUNCTIONS[expr.type]?.sameSign?.(argumentAmong(expr.args));
  return simpler && factorise(simpler);
};
