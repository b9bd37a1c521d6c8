import {
  ONE,
  TWO,
  ZERO,
  contains,
  integer,
  isBinder,
  mapArgs,
  node,
  product,
  quotient,
  substitute,
  sum,
} from "../expr.js";
import { giveUp, spend } from "../outcome.js";
import {
  isWrittenZero,
  minus,
  opposite,
  over,
  plus,
  raised,
  times,
} from "./build.js";
import { argumentAmong, functionOf } from "./functions.js";
import { isCount, mayBeRough } from "./shapes.js";

const squared = (expr) => raised(expr, TWO);
const ln = (expr) => (expr.type === "e" ? ONE : node("ln", expr));
const oneLess = (expr) =>
  /^\d{1,9}$/.test(expr.text) ? integer(expr.text - 1) : minus(expr, ONE);

const ofPower = (expr, [base, exponent], [baseSlope, exponentSlope]) => {
  if (!isWrittenZero(exponentSlope))
    return times(
      expr,
      plus(
        times(exponentSlope, ln(base)),
        over(times(exponent, baseSlope), base),
      ),
    );
  return isWrittenZero(exponent)
    ? ZERO
    : times(exponent, raised(base, oneLess(exponent)), baseSlope);
};

const ofQuotient = (expr, [top, bottom], [topSlope, bottomSlope]) =>
  isWrittenZero(bottomSlope)
    ? over(topSlope, bottom)
    : over(
        minus(times(topSlope, bottom), times(top, bottomSlope)),
        squared(bottom),
      );

// Only a whole index may be undone by a power: root(x, 1/2) has lost the sign of x.
const ofRoot = (expr, [radicand, index], [slope, indexSlope]) =>
  minus(
    isCount(index)
      ? over(slope, times(index, raised(expr, oneLess(index))))
      : over(times(raised(radicand, oneLess(over(ONE, index))), slope), index),
    over(times(expr, ln(radicand), indexSlope), squared(index)),
  );

const ofLog = (expr, [argument, base], [slope, baseSlope]) =>
  minus(
    over(slope, times(argument, ln(base))),
    over(times(expr, baseSlope), times(base, ln(base))),
  );

/** The fundamental theorem, for an integrand that does not move with `name` itself. */
const ofIntegral = ([body, bound, ...ends], name) => {
  if (bound.name !== name && contains(body, (part) => part.name === name))
    giveUp();
  const [start, end] = ends.map((at) =>
    times(substitute(body, { [bound.name]: at }), differentiate(at, name)),
  );
  return minus(end, start);
};

const linear = (expr, args, slopes) => node(expr.type, ...slopes);
const flat = () => ZERO;

/** Each rule takes the node, its arguments and their derivatives. */
const RULES = {
  sum: (expr, args, slopes) => plus(...slopes),
  negate: (expr, args, [slope]) => opposite(slope),
  product: (expr, args, slopes) =>
    plus(
      ...slopes.map((slope, i) =>
        times(...args.map((factor, j) => (i === j ? slope : factor))),
      ),
    ),
  quotient: ofQuotient,
  power: ofPower,
  root: ofRoot,
  log: ofLog,
  abs: (expr, [u], [slope]) => over(times(u, slope), expr),
  degrees: linear,
  inDegrees: linear,
  percent: linear,
  floor: flat,
  ceil: flat,
  round: flat,
};

/**
 * The derivative by the rules of calculus. It is right wherever every part of
 * `expr` is smooth, and says nothing of where the derivative exists.
 */
export const differentiate = (expr, name) => {
  spend(4);
  if (!expr.args) return expr.name === name ? ONE : ZERO;
  if (expr.type === "derivative")
    return differentiate(expandDerivatives(expr), name);
  if (expr.type === "integral") return ofIntegral(expr.args, name);
  const slopes = expr.args.map((arg) => differentiate(arg, name));
  if (slopes.every(isWrittenZero)) return ZERO;
  const rule = RULES[expr.type];
  if (rule) return rule(expr, expr.args, slopes);
  const { slope } = functionOf(expr) ?? giveUp();
  return slope(argumentAmong(expr.args), argumentAmong(slopes));
};

// A `derivative` node is [body, at]: the slope of `body` where its PARAMETER
// equals `at`. It stays in the tree because a formula forgets its domain.
const PARAMETER = { type: "parameter", name: "#" };

/** Replaces the leaves called `name`, except in the bodies of inner derivatives. */
const replace = (expr, name, value) => {
  spend();
  if (!expr.args) return expr.name === name ? value : expr;
  if (isBinder(expr) && expr.args[1].name === name) {
    const ends = expr.args.slice(2).map((end) => replace(end, name, value));
    return node(expr.type, ...expr.args.slice(0, 2), ...ends);
  }
  if (expr.type !== "derivative")
    return mapArgs(expr, (arg) => replace(arg, name, value));
  const [body, at] = expr.args;
  return node("derivative", body, replace(at, name, value));
};

/** The derivative of `body` to the variable `name`, `order` times, taken at `at`. */
export const derivativeNode = (body, name, order, at) => {
  const inner = replace(body, name, PARAMETER);
  const slope = (count, where) =>
    node("derivative", count > 1 ? slope(count - 1, PARAMETER) : inner, where);
  return slope(order, at);
};

/** A part of the body of a `derivative` node, with `value` for its parameter. */
export const atParameter = (part, value) =>
  replace(part, PARAMETER.name, value);

export const slopeFormula = (body) => differentiate(body, PARAMETER.name);

/**
 * Writes each `derivative` node as formula + 0 × body, which is undefined
 * wherever the body is. It equals the node wherever every part is smooth.
 */
export const expandDerivatives = (expr) => {
  if (expr.type !== "derivative") return mapArgs(expr, expandDerivatives);
  const [body, at] = expr.args.map(expandDerivatives);
  return atParameter(sum([slopeFormula(body), product([ZERO, body])]), at);
};

/**
 * Makes each derivative undefined where its argument stands still as `name`
 * moves. It may rest on a corner there, which its formula cannot see.
 */
export const withoutStandstills = (expr, name) => {
  const inner = mapArgs(expr, (arg) => withoutStandstills(arg, name));
  if (expr.type !== "derivative") return inner;
  const [body, at] = expr.args;
  if (!at.args || !mayBeRough(body)) return inner;
  const pace = plus(differentiate(at, name), slopeFormula(at));
  return sum([inner, quotient(ZERO, pace)]);
};
