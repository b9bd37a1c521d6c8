// Functions of a series. `setting` holds the `length` to keep and, once an
// exponential has needed it, the series of U as `unit`.
// A function that is undefined for all small t fails with `doesNotExist`.
import { E, PI } from "../../expr.js";
import * as Integer from "../../numbers/integer.js";
import { mayEqualFraction } from "../../numbers/operations/arithmetic.js";
import { fail, giveUp } from "../../outcome.js";
import * as Real from "../real.js";
import * as Series from "./series.js";

const MAX_MULTIPLIED_POWER = 4;
const MINUS_ONE = Real.of(-1);
const LOGARITHM = Series.orderOf(2, MINUS_ONE);
const DOUBLE_LOGARITHM = Series.orderOf(3, MINUS_ONE);

const factorial = (k) => (k > 1 ? k * factorial(k - 1) : 1);
const overFactorial = (real, k) => Real.divide(real, Real.of(factorial(k)));
const alternating = (k, divisor) => Real.of(k % 2 ? -1 : 1, divisor);

/** Writes a series with a first term as that term × (1 + small). */
const factorOut = (series) => {
  const [{ coefficient, order }] = series.terms;
  const small = Series.scale(
    Series.withoutFirst(series),
    Real.divide(Real.ONE, coefficient),
    Series.scaleOrder(order, MINUS_ONE),
  );
  return { coefficient, order, small };
};

const binomial = (top, k) =>
  k === 0
    ? Real.ONE
    : Real.multiply(
        binomial(top, k - 1),
        Real.divide(Real.subtract(top, Real.of(k - 1)), Real.of(k)),
      );

export const power = (base, exponent, setting) => {
  const { numerator, denominator } = exponent.rational ?? {};
  if (denominator === 1 && numerator > 0 && numerator <= MAX_MULTIPLIED_POWER)
    return Array(numerator)
      .fill(base)
      .reduce((a, b) => Series.multiply(a, b, setting.length));

  const takesNegatives = denominator && Integer.isOdd(denominator);
  const isRaising = (Real.signOf(exponent) ?? giveUp()) > 0;
  const series = Series.trim(base);
  if (series.terms.length === 0 && series.error && isRaising && takesNegatives)
    return Series.bounded(Series.scaleOrder(series.error, exponent));
  const sign = Series.signOf(series);
  if (sign === 0) return isRaising ? series : fail("doesNotExist");
  if (sign < 0 && !takesNegatives) {
    if (mayEqualFraction(Real.exactOf(exponent) ?? giveUp())) giveUp();
    fail("doesNotExist");
  }

  const { coefficient, order, small } = factorOut(series);
  return Series.scale(
    Series.compose(small, (k) => binomial(exponent, k), setting.length),
    Real.power(coefficient, exponent),
    Series.scaleOrder(order, exponent),
  );
};

export const divide = (top, bottom, setting) =>
  Series.multiply(top, power(bottom, MINUS_ONE, setting), setting.length);

export const ln = (argument, { length, unit }) => {
  if (Series.signOf(argument) <= 0) fail("doesNotExist");
  const { coefficient, order, small } = factorOut(Series.trim(argument));
  const [w, p, q, r] = order.map(Real.negate);
  if (Real.signOf(r) !== 0) giveUp();
  const constant = Real.apply("ln", coefficient);
  return [
    unit ? Series.scale(unit, w) : Series.single(Real.ZERO),
    Series.single(p, LOGARITHM),
    Series.single(q, DOUBLE_LOGARITHM),
    Series.compose(
      small,
      (k) => (k ? alternating(k + 1, k) : constant),
      length,
    ),
  ].reduce((a, b) => Series.add(a, b, length));
};

const outgrowsLogarithm = ({ order }) =>
  Series.compareOrders(order, LOGARITHM) < 0;

/** The w for which these terms are wU. The first exponential chooses U. */
const multipleOfUnit = (terms, setting) => {
  const [{ coefficient }] = terms;
  if (terms.some(({ order }) => !Real.isWrittenZero(order[0])))
    return undefined;
  const own = Series.scale(
    { terms, error: null },
    Real.divide(Real.ONE, coefficient),
  );
  setting.unit ??= own;
  const gap = Series.add(own, Series.negate(setting.unit), Infinity);
  return own === setting.unit || Series.signOf(gap) === 0
    ? coefficient
    : undefined;
};

/** The order of e to these terms without bound, or undefined if no order is that. */
const orderOfExponential = (large, setting) => {
  const order = [...Series.CONSTANT_ORDER];
  const fast = large.filter(outgrowsLogarithm);
  if (fast.length > 0) {
    const multiple = multipleOfUnit(fast, setting);
    if (!multiple) return undefined;
    order[0] = Real.negate(multiple);
  }
  for (const term of large.slice(fast.length)) {
    const place = [LOGARITHM, DOUBLE_LOGARITHM].findIndex(
      (it) => Series.compareOrders(term.order, it) === 0,
    );
    if (place < 0) return undefined;
    order[1 + place] = Real.negate(term.coefficient);
  }
  return order;
};

/** What falls so fast lies below every power of t. */
const belowEveryPower = (argument, { length }) =>
  Series.signOf(argument) < 0 &&
  outgrowsLogarithm(Series.trim(argument).terms[0])
    ? Series.bounded(Series.orderOf(1, Real.of(length)))
    : giveUp();

export const exp = (argument, setting) => {
  const { error } = argument;
  if (error && Series.decayOf(error) <= 0)
    return belowEveryPower(argument, setting);
  const { large, constant, small } = Series.split(argument);
  const order = orderOfExponential(large, setting);
  if (!order) return belowEveryPower(argument, setting);
  return Series.scale(
    Series.compose(small, (k) => Real.of(1, factorial(k)), setting.length),
    Real.isWrittenZero(constant)
      ? Real.ONE
      : Real.power(Real.fromConstant(E), constant),
    order,
  );
};

const wave =
  (quarterTurns) =>
  (argument, { length }) => {
    const isLost = argument.error && Series.decayOf(argument.error) <= 0;
    if (isLost || Series.isUnbounded(argument))
      return Series.bounded(Series.CONSTANT_ORDER);
    const { constant, small } = Series.split(argument);
    const [sine, cosine] = Real.isWrittenZero(constant)
      ? [Real.ZERO, Real.ONE]
      : [Real.apply("sin", constant), Real.apply("cos", constant)];
    const cycle = [sine, cosine, Real.negate(sine), Real.negate(cosine)];
    const coefficientAt = (k) =>
      overFactorial(cycle[(k + quarterTurns) % 4], k);
    return Series.compose(small, coefficientAt, length);
  };

export const sin = wave(0);
export const cos = wave(1);

/** `constant` + atan(small). */
const shiftedAtan = (constant, small, { length }) =>
  Series.compose(
    Series.trim(small),
    (k) => (k % 2 ? alternating((k - 1) / 2, k) : k ? Real.ZERO : constant),
    length,
  );

export const atan = (argument, setting) => {
  if (Series.isUnbounded(argument)) {
    const half = Real.of(Series.signOf(argument), 2);
    return shiftedAtan(
      Real.multiply(half, Real.fromConstant(PI)),
      Series.negate(power(argument, MINUS_ONE, setting)),
      setting,
    );
  }
  const { constant, small } = Series.split(argument);
  const divisor = Series.add(
    Series.single(Real.ONE),
    Series.scale(argument, constant),
    setting.length,
  );
  const angle = Real.apply("atan", constant);
  return shiftedAtan(angle, divide(small, divisor, setting), setting);
};
