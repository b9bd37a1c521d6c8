// A Real is a float interval that can also work out its exact Value, and does
// so only when the interval cannot answer. Small rationals are kept as such.
// Without `compute`, the number is known only by its interval.
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp, spend, unlessStopped } from "../outcome.js";
import { argumentsFor } from "../trees/functions.js";
import * as Interval from "./interval.js";

const EXACT_STEPS = 40_000;
const MAX_EAGER_POWER = 8;

const make = ({ low, high, sign }, compute, rational) => ({
  low,
  high,
  sign,
  compute,
  rational,
  value: undefined,
});

export const fromInterval = (interval, compute) => make(interval, compute);

const isSmall = ({ rational }) =>
  typeof rational?.numerator === "number" &&
  typeof rational.denominator === "number";

const intervalOf = (rational) => {
  if (rational.denominator === 1 && typeof rational.numerator === "number")
    return Interval.exactly(rational.numerator);
  const float = Rational.toNumber(rational);
  return isSmall({ rational }) && 1024 % rational.denominator === 0
    ? Interval.exactly(float)
    : Interval.around(float, float, Rational.sign(rational));
};

export const fromRational = (rational) =>
  make(intervalOf(rational), () => Value.fromRational(rational), rational);

export const of = (numerator, denominator) =>
  fromRational(Rational.of(numerator, denominator));

export const ZERO = of(0);
export const ONE = of(1);

export const fromValue = (value) => {
  const rational = Value.asRational(value);
  if (rational) return fromRational(rational);
  return make(Interval.around(Value.toNumber(value)), () => value);
};

const constants = new WeakMap();

export const fromConstant = (expr) => {
  if (!constants.has(expr))
    constants.set(expr, fromValue(Value.fromExpr(expr)));
  return constants.get(expr);
};

/** The exact Value, or undefined if there is none to be had. */
export const exactOf = (real) => {
  if (real.compute && !real.value) {
    const { compute } = real;
    real.value = real.rational
      ? compute()
      : unlessStopped(compute, EXACT_STEPS);
    real.compute = real.value && compute;
  }
  return real.value;
};

/** The closed form as a tree; it gives up if there is none. */
export const toExpr = (real, options) =>
  Value.toExpr(exactOf(real) ?? giveUp(), options);

/** Whether it is written as 0; only `signOf` can show that it is not zero. */
export const isWrittenZero = (real) => real.rational?.numerator === 0;

/** −1, 0 or 1, or undefined when it cannot be proven. */
export const signOf = (real) => {
  if (real.sign || real.rational) return real.sign;
  const exact = exactOf(real);
  return exact && Value.decideSign(exact);
};

const derived = (interval, apply, first, second) => {
  spend(3);
  const exact = (real) => real && (exactOf(real) ?? giveUp());
  const isKnown = first.compute && (!second || second.compute);
  return make(interval, isKnown && (() => apply(exact(first), exact(second))));
};

export const negate = (a) =>
  a.rational
    ? fromRational(Rational.negate(a.rational))
    : derived(Interval.negate(a), Value.negate, a);

export const add = (a, b) => {
  if (isWrittenZero(a)) return b;
  if (isWrittenZero(b)) return a;
  spend(2);
  return isSmall(a) && isSmall(b)
    ? fromRational(Rational.add(a.rational, b.rational))
    : derived(Interval.add(a, b), Value.add, a, b);
};

export const subtract = (a, b) => (a === b ? ZERO : add(a, negate(b)));

// A zero factor is found first, because the other may have no exact value.
export const multiply = (a, b) => {
  if (signOf(a) === 0 || signOf(b) === 0) return ZERO;
  if (b === ONE) return a;
  if (a === ONE) return b;
  spend(2);
  return isSmall(a) && isSmall(b)
    ? fromRational(Rational.multiply(a.rational, b.rational))
    : derived(Interval.multiply(a, b), Value.multiply, a, b);
};

/** Here and below, the caller has proven that the result is defined. */
export const divide = (a, b) => {
  if (signOf(a) === 0) return ZERO;
  if (isSmall(a) && isSmall(b))
    return fromRational(Rational.divide(a.rational, b.rational));
  const interval = Interval.multiply(a, Interval.invert(b));
  return derived(interval, Value.divide, a, b);
};

export const power = (base, exponent) => {
  if (isWrittenZero(base)) return base;
  const { numerator, denominator } = exponent.rational ?? {};
  if (
    isSmall(base) &&
    denominator === 1 &&
    numerator <= MAX_EAGER_POWER &&
    numerator >= -MAX_EAGER_POWER
  )
    return fromRational(Rational.power(base.rational, numerator));
  return derived(Interval.power(base, exponent), Value.power, base, exponent);
};

/** `type` is a function of one argument, such as "sin" or "ln". */
export const apply = (type, a) =>
  derived(
    Interval.FUNCTIONS[type](a),
    (u) => Value.applyFunction(type, argumentsFor(type, u, Value.ZERO)),
    a,
  );

/** −1, 0 or 1, also for the ends of the line; gives up when the order cannot be proven. */
export const compare = (a, b) => {
  if (a.high < b.low) return -1;
  if (a.low > b.high) return 1;
  if (a !== b && (a.infinity || b.infinity)) return a.infinity ?? -b.infinity;
  if (a.rational && b.rational) return Rational.compare(a.rational, b.rational);
  return signOf(subtract(a, b)) ?? giveUp();
};

/** The whole number that a tightly enclosed `real` is nearest to, or nearly so. */
export const nearestWhole = (real) => {
  const whole = Math.round(Interval.middle(real));
  return real.high - real.low < 0.25 && Number.isSafeInteger(whole)
    ? whole || 0
    : giveUp();
};
