// A series is a list of intervals, the coefficients of s⁰, s¹, …; those past its
// end are 0. Where a formula may not be smooth, the float ones are unbounded.
import { node } from "../../expr.js";
import { spend } from "../../outcome.js";
import * as Real from "../../points/real.js";
import { X } from "../../trees/build.js";
import { differentiate } from "../../trees/differentiate.js";
import { isConstant } from "../../trees/shapes.js";

export const MAX_LENGTH = 17;

const STEPS_PER_TERM = 3;
const WHOLES = Array.from({ length: MAX_LENGTH + 1 }, (_, k) => Real.of(k));

/** Operations on series of at most `length` terms in one arithmetic. */
const operationsFor = (arithmetic, length) => {
  const { add, negate, multiply, divide, convolve, apply, ofReal } = arithmetic;
  const whole = (k) => ofReal(WHOLES[k]);

  /** Each term may use those before it. */
  const build = (count, termAt) => {
    spend(STEPS_PER_TERM * count);
    const terms = [];
    while (terms.length < count) terms.push(termAt(terms.length, terms));
    return terms;
  };

  const plus = (a, b) =>
    build(Math.max(a.length, b.length), (k) =>
      a[k] && b[k] ? add(a[k], b[k]) : (a[k] ?? b[k]),
    );

  const times = (a, b) =>
    build(Math.min(a.length + b.length - 1, length), (k) => convolve(a, b, k));

  const over = (a, b) =>
    build(b.length > 1 ? length : a.length, (k, terms) => {
      if (k === 0 || b.length === 1) return divide(a[k], b[0]);
      const taken = negate(convolve(b, terms, k));
      return divide(a[k] ? add(a[k], taken) : taken, b[0]);
    });

  const slopeOf = (u) =>
    u.length > 1
      ? build(u.length - 1, (k) => multiply(u[k + 1], whole(k + 1)))
      : [whole(0)];

  /** The kth term of the series whose derivative is a × b. */
  const gathered = (a, b, k) => divide(convolve(a, b, k - 1), whole(k));

  /** The w with w′ = rate × w. */
  const growing = (start, rate) =>
    build(length, (k, terms) => (k ? gathered(rate, terms, k) : start));

  const exp = (u) => growing(apply("exp", u[0]), slopeOf(u));

  const waves = (u) => {
    const slope = slopeOf(u);
    const cos = [apply("cos", u[0])];
    const sin = build(length, (k, terms) => {
      if (k === 0) return apply("sin", u[0]);
      const term = gathered(slope, cos, k);
      cos.push(negate(gathered(slope, terms, k)));
      return term;
    });
    return { sin, cos };
  };

  const wholePower = (u, count) => {
    if (count === 1) return u;
    const half = wholePower(u, Math.floor(count / 2));
    const square = times(half, half);
    return count % 2 ? times(square, u) : square;
  };

  const power = (u, exponent) => {
    const start = arithmetic.power(u[0], exponent);
    const { numerator, denominator } = exponent.rational ?? {};
    if (denominator === 1 && Number.isSafeInteger(numerator) && numerator > 0)
      return [start, ...wholePower(u, numerator).slice(1)];
    return growing(start, over(times([ofReal(exponent)], slopeOf(u)), u));
  };

  /** Any other function follows from the series of its derivative. */
  const applied = (type, u, outerSlope) => {
    const slope = slopeOf(u);
    const outer =
      length > 1 && taylorSeries(outerSlope, u, length - 1, arithmetic);
    return build(length, (k) =>
      k ? gathered(slope, outer, k) : apply(type, u[0]),
    );
  };

  return { plus, times, over, exp, waves, power, applied };
};

/** The first `length` terms of a prepared, smooth formula, with the series `x` for x. */
export const taylorSeries = (formula, x, length, arithmetic) => {
  const { plus, times, over, exp, waves, power, applied } = operationsFor(
    arithmetic,
    length,
  );

  // A function's argument is its last.
  const ofFunction = ({ type, args }) => {
    const outer = node(type, ...args.slice(0, -1), X);
    const u = expand(args[args.length - 1]);
    return applied(type, u, differentiate(outer, X.name));
  };

  const ofPower = (base, exponent) => {
    if (isConstant(exponent))
      return power(expand(base), Real.fromConstant(exponent));
    if (base.type === "e") return exp(expand(exponent));
    const logarithm = isConstant(base)
      ? [arithmetic.apply("ln", expand(base)[0])]
      : expand(node("ln", base));
    return exp(times(expand(exponent), logarithm));
  };

  const RULES = {
    sum: (...terms) => terms.map(expand).reduce(plus),
    product: (...factors) => factors.map(expand).reduce(times),
    negate: (u) => expand(u).map(arithmetic.negate),
    quotient: (a, b) => over(expand(a), expand(b)),
    power: ofPower,
    sin: (u) => waves(expand(u)).sin,
    cos: (u) => waves(expand(u)).cos,
    tan: (u) => {
      const { sin, cos } = waves(expand(u));
      return over(sin, cos);
    },
  };

  const expand = (part) => {
    if (isConstant(part)) return [arithmetic.ofReal(Real.fromConstant(part))];
    if (!part.args) return x.slice(0, length);
    return RULES[part.type]?.(...part.args) ?? ofFunction(part);
  };

  return expand(formula);
};
