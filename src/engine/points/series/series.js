// A series describes a function as t falls to 0 from above:
// { terms: [{ coefficient, order }], error }, largest term first. `error` is
// the order of what was left out, or null if nothing was.
//
// An order [w, p, q, r] stands for e^(−wU) · t^p · L^(−q) · (ln L)^(−r), where
// L = −ln t and U is a quantity that outgrows L. Each factor outweighs all
// later ones, so the order that sorts first is the largest. All numbers are Reals.
import { giveUp, spend } from "../../outcome.js";
import * as Real from "../real.js";

export const orderOf = (index, exponent) =>
  [0, 1, 2, 3].map((i) => (i === index ? exponent : Real.ZERO));

export const CONSTANT_ORDER = orderOf(0, Real.ZERO);
export const LINEAR_ORDER = orderOf(1, Real.ONE);

export const compareOrders = (a, b) => {
  for (let i = 0; i < a.length; i++) {
    const comparison = a[i] === b[i] ? 0 : Real.compare(a[i], b[i]);
    if (comparison) return comparison;
  }
  return 0;
};

/** 1 for an order that vanishes, 0 for a constant, −1 for one without bound. */
export const decayOf = (order) => compareOrders(order, CONSTANT_ORDER);

const addOrders = (a, b) => a && b && a.map((part, i) => Real.add(part, b[i]));

export const scaleOrder = (order, factor) =>
  order.map((part) => Real.multiply(part, factor));

const larger = (a, b) =>
  a && b ? (compareOrders(a, b) < 0 ? a : b) : (a ?? b);

export const bounded = (order) => ({ terms: [], error: order });

export const single = (coefficient, order = CONSTANT_ORDER) => ({
  terms: Real.isWrittenZero(coefficient) ? [] : [{ coefficient, order }],
  error: null,
});

/** An order that the series does not exceed; null for exactly zero. */
const sizeOf = ({ terms, error }) => terms[0]?.order ?? error;

const collect = (loose, error, length) => {
  spend(5 + 8 * loose.length);
  const merged = [];
  for (const term of loose.sort((a, b) => compareOrders(a.order, b.order))) {
    if (error && compareOrders(term.order, error) >= 0) break;
    const last = merged[merged.length - 1];
    if (last && compareOrders(last.order, term.order) === 0)
      last.coefficient = Real.add(last.coefficient, term.coefficient);
    else merged.push({ ...term });
  }
  const terms = merged.filter(
    ({ coefficient }) => !Real.isWrittenZero(coefficient),
  );
  return {
    terms: terms.slice(0, length),
    error: terms[length]?.order ?? error,
  };
};

/** Here and below, the result keeps at most `length` terms. */
export const add = (a, b, length) =>
  collect([...a.terms, ...b.terms], larger(a.error, b.error), length);

export const multiply = (a, b, length) =>
  collect(
    a.terms.flatMap((left) =>
      b.terms.map((right) => ({
        coefficient: Real.multiply(left.coefficient, right.coefficient),
        order: addOrders(left.order, right.order),
      })),
    ),
    larger(addOrders(a.error, sizeOf(b)), addOrders(b.error, sizeOf(a))),
    length,
  );

export const scale = (series, coefficient, order) =>
  multiply(series, single(coefficient, order), Infinity);

export const negate = (series) => scale(series, Real.of(-1));

export const withoutFirst = ({ terms, error }) => ({
  terms: terms.slice(1),
  error,
});

/** The same series, starting with a term that is proven not to be zero, if any. */
export const trim = (series) => {
  const [first] = series.terms;
  if (!first || (Real.signOf(first.coefficient) ?? giveUp())) return series;
  return trim(withoutFirst(series));
};

/** The sign for all small t. */
export const signOf = (series) => {
  const { terms, error } = trim(series);
  if (terms.length > 0) return Real.signOf(terms[0].coefficient);
  return error ? giveUp() : 0;
};

export const isUnbounded = (series) =>
  series.terms.some(
    ({ coefficient, order }) =>
      decayOf(order) < 0 && (Real.signOf(coefficient) ?? giveUp()),
  );

/** The terms without bound, the constant, and the series that vanishes. */
export const split = ({ terms, error }) => {
  if (error && decayOf(error) <= 0) giveUp();
  const having = (decay) =>
    terms.filter(({ order }) => decayOf(order) === decay);
  return {
    large: having(-1).filter(
      ({ coefficient }) => Real.signOf(coefficient) !== 0,
    ),
    constant: having(0)[0]?.coefficient ?? Real.ZERO,
    small: { terms: having(1), error },
  };
};

/** Σ coefficientAt(k) × small^k, for a series `small` that vanishes. */
export const compose = (small, coefficientAt, length) => {
  let total = single(coefficientAt(0));
  if (!sizeOf(small)) return total;
  let raised = single(Real.ONE);
  for (let k = 1; k < length; k++) {
    raised = multiply(raised, small, length);
    total = add(total, scale(raised, coefficientAt(k)), length);
  }
  const rest = bounded(scaleOrder(sizeOf(small), Real.of(length)));
  return add(total, rest, length);
};
