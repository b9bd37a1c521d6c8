import {
  ONE,
  difference,
  integer,
  node,
  product,
  quotient,
  sum,
} from "../../expr.js";
import { fail, giveUp, unlessStopped } from "../../outcome.js";
import { squareRoot } from "../../trees/build.js";
import { atParameter, expandDerivatives } from "../../trees/differentiate.js";
import { isConstant } from "../../trees/shapes.js";
import * as Real from "../real.js";
import * as Functions from "./functions.js";
import * as Series from "./series.js";

// asin u = 2 atan(u / (1 + √(1 − u) √(1 + u))), which holds at ±1 too.
const inverseSine =
  (type, direction) =>
  ([u], { expand, length }) => {
    const cosine = product([difference(ONE, u), sum([ONE, u])].map(squareRoot));
    const half = expand(node("atan", quotient(u, sum([ONE, cosine]))));
    return Series.add(
      Series.single(Real.apply(type, Series.split(expand(u)).constant)),
      Series.scale(Series.split(half).small, Real.of(2 * direction)),
      length,
    );
  };

const varies = (series) =>
  series.terms.some(
    ({ coefficient, order }) =>
      Series.decayOf(order) && Real.signOf(coefficient),
  );

const ofPower = ([base, exponent], setting) => {
  const { expand, length } = setting;
  if (isConstant(exponent))
    return Functions.power(expand(base), Real.fromConstant(exponent), setting);
  if (base.type === "e") return Functions.exp(expand(exponent), setting);
  const sign = Series.signOf(expand(base));
  // A negative base has powers only at scattered points, which fill no interval.
  if (sign <= 0)
    return sign < 0 && varies(expand(exponent))
      ? fail("doesNotExist")
      : giveUp();
  const logarithm = Functions.ln(expand(base), setting);
  return Functions.exp(
    Series.multiply(expand(exponent), logarithm, length),
    setting,
  );
};

const ofAbs = ([u], { expand }) => {
  const series = Series.trim(expand(u));
  const isNegative = series.terms.length > 0 && Series.signOf(series) < 0;
  return isNegative ? Series.negate(series) : series;
};

const ofFloor = ([u], { expand }) => {
  const { large, constant } = Series.split(expand(u));
  if (large.length > 0) giveUp();
  const whole = Real.nearestWhole(constant);
  const isBelow = Series.signOf(expand(difference(u, integer(whole)))) < 0;
  return Series.single(Real.of(isBelow ? whole - 1 : whole));
};

// The formula holds beside the point if the body is defined there. It can fail
// where the derivative exists, as for |u| when u is zero throughout.
const ofDerivative = (args, { expand }) => {
  const derivative = node("derivative", ...args);
  expand(atParameter(...args));
  if (!varies(expand(args[1]))) giveUp();
  return unlessStopped(() => expand(expandDerivatives(derivative))) ?? giveUp();
};

/** Just the limit and how fast it is reached, for a function that is smooth there. */
const toFirstOrder = (type, series) => {
  const { constant, small } = Series.split(series);
  return Series.compose(small, () => Real.apply(type, constant), 1);
};

const ofNormalArea = ([, z], { expand }) => {
  if (!Series.isUnbounded(expand(z)))
    return toFirstOrder("normalcdf", expand(z));
  const half = Real.of(Series.signOf(expand(z)), 2);
  return Series.compose(expand(quotient(ONE, z)), () => half, 1);
};

const ofInvNorm = ([p], { expand }) => {
  const { large, constant } = Series.split(expand(p));
  const isInside = !large.length && constant.low > 0 && constant.high < 1;
  return isInside ? toFirstOrder("invNorm", expand(p)) : giveUp();
};

/** An area grows by the step times a height on the way, which is near its first. */
const ofArea = ([u], { expand, length }, { own }) => {
  const { large, constant, small } = Series.split(expand(u));
  const height = Series.split(expand(own.slope(u, ONE)));
  if (large.length > 0 || height.large.length > 0) giveUp();
  const drift = height.small.terms[0]?.order ?? height.small.error;
  const onTheWay = { ...Series.single(height.constant), error: drift };
  const growth = Series.multiply(small, onTheWay, length);
  return Series.add(Series.single(own.valueAt(constant)), growth, length);
};

const folded =
  (combine) =>
  (args, { expand, length }) =>
    args.map(expand).reduce((a, b) => combine(a, b, length));

const applied = (apply) => (args, setting) =>
  apply(...args.map(setting.expand), setting);

const RULES = {
  sum: folded(Series.add),
  product: folded(Series.multiply),
  negate: applied(Series.negate),
  quotient: applied(Functions.divide),
  ln: applied(Functions.ln),
  sin: applied(Functions.sin),
  cos: applied(Functions.cos),
  tan: ([u], { expand }) => expand(quotient(node("sin", u), node("cos", u))),
  atan: applied(Functions.atan),
  asin: inverseSine("asin", 1),
  acos: inverseSine("acos", -1),
  normalcdf: ofNormalArea,
  invNorm: ofInvNorm,
  power: ofPower,
  abs: ofAbs,
  floor: ofFloor,
  derivative: ofDerivative,
  area: ofArea,
};

/** The k of an order t^k, if that is a safe whole number from 0 up. */
const degreeOf = (order) => {
  const { numerator, denominator } = order[1].rational ?? {};
  const isPower = order.every((part, i) => i === 1 || Real.isWrittenZero(part));
  const isCount = denominator === 1 && typeof numerator === "number";
  return isPower && isCount && numerator >= 0 ? numerator : undefined;
};

/**
 * The series of a prepared `expr` at x = point + side × t, or ±1/t at an end of
 * the line. A point without a closed form cannot show that a coefficient is zero;
 * `isFlat(part, k)` then says whether the kth derivative of `part` vanishes there.
 */
export const expandAt = (expr, { point, side, length, isFlat }) => {
  const x = point.infinity
    ? Series.single(Real.of(point.infinity), Series.orderOf(1, Real.of(-1)))
    : Series.add(
        Series.single(point),
        Series.single(Real.of(side), Series.LINEAR_ORDER),
        length,
      );
  const known = new Map();

  const withoutKnownZeros = (series, part) => {
    const [first] = series.terms;
    if (!first || Real.signOf(first.coefficient) !== undefined) return series;
    const degree = degreeOf(first.order);
    return degree !== undefined && isFlat(part, degree)
      ? withoutKnownZeros(Series.withoutFirst(series), part)
      : series;
  };

  const expand = (part) => {
    if (isConstant(part)) return Series.single(Real.fromConstant(part));
    if (!part.args) return x;
    if (!known.has(part)) {
      const series = (RULES[part.type] ?? giveUp)(part.args, setting, part);
      known.set(part, withoutKnownZeros(series, part));
    }
    return known.get(part);
  };

  const setting = { expand, length, unit: undefined };
  return expand(expr);
};
