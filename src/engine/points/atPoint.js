// What a prepared tree does at one point and on either side of it.
import { ifDefined, isUndefined } from "../domains/domain.js";
import { guardsOf } from "../domains/guards.js";
import { contains, mapArgs, negate } from "../expr.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { attempt, fail, giveUp, spend, unlessStopped } from "../outcome.js";
import { X } from "../trees/build.js";
import { atParameter, differentiate } from "../trees/differentiate.js";
import { argumentAmong } from "../trees/functions.js";
import { isConstant } from "../trees/shapes.js";
import { isKnownZero } from "./knownZero.js";
import * as Real from "./real.js";
import { expandAt } from "./series/expandAt.js";
import * as Series from "./series/series.js";

const STEPS_PER_NODE = 5;
const SERIES_LENGTHS = [2, 4, 7, 12];

/** The ends of the line, as limits and as points. No tree has a value there. */
export const UP = { infinity: 1, low: Number.MAX_VALUE, high: Infinity };
export const DOWN = { infinity: -1, low: -Infinity, high: -Number.MAX_VALUE };

const exactPower = (...reals) =>
  Real.fromValue(
    Value.power(...reals.map((real) => Real.exactOf(real) ?? giveUp())),
  );

/** `signs` are those of the node's guards. */
const applyNode = (type, args, signs) => {
  const [u, v] = args;
  if (type === "sum") return args.reduce(Real.add);
  if (type === "product") return args.reduce(Real.multiply);
  if (type === "negate") return Real.negate(u);
  if (type === "quotient") return Real.divide(u, v);
  if (type === "power") return Real.power(signs[0] === 0 ? Real.ZERO : u, v);
  if (type === "abs") return Real.multiply(u, Real.of(signs[0]));
  if (type === "floor") {
    const whole = Real.nearestWhole(u);
    const isBelow = signs[0] !== 0 && Real.compare(u, Real.of(whole)) < 0;
    return Real.of(isBelow ? whole - 1 : whole);
  }
  const edge = signs.indexOf(0);
  return Real.apply(
    type,
    edge < 0 ? argumentAmong(args) : Real.of(edge === 0 ? 1 : -1),
  );
};

const evaluate = (expr, point) => {
  if (point.infinity) giveUp();
  const known = new Map();
  let isSmooth = true;

  const ofDerivative = (part) => {
    const at = valueOf(part.args[1]);
    const slope = findSlope(atParameter(part.args[0], X), at);
    isSmooth &&= slope.isSmooth;
    return slope.value;
  };

  // Zeros were found as those of smooth formulas, which have no abs or floor.
  const smoothed = (part) => {
    if (isConstant(part) || part.type === "derivative") return part;
    const whole = part.type === "floor" && known.get(part)?.rational;
    if (whole) return Rational.toExpr(whole);
    if (part.type !== "abs") return mapArgs(part, smoothed);
    const inner = smoothed(part.args[0]);
    return Real.signOf(valueOf(part.args[0])) < 0 ? negate(inner) : inner;
  };

  const ofNode = (part) => {
    spend(STEPS_PER_NODE);
    const args = part.args.map(valueOf);
    const signs = [];
    for (const guard of guardsOf(part)) {
      const sign = Real.signOf(valueOf(guard.expr)) ?? giveUp();
      isSmooth &&= sign !== 0 && guard.signs.includes(sign);
      if (!guard.signs.includes(sign))
        return guard.isPartial ? exactPower(...args) : fail("doesNotExist");
      signs.push(sign);
    }
    const value =
      part.own?.valueAt(args[0]) ?? applyNode(part.type, args, signs);
    const isInDoubt = !value.sign && !value.rational && point.sources;
    return isInDoubt && isKnownZero(smoothed(part), point) ? Real.ZERO : value;
  };

  const valueOf = (part) => {
    if (part.type === "variable") return point;
    if (known.has(part)) return known.get(part);
    if (isConstant(part)) return Real.fromConstant(part);
    if (!part.args) return point;
    const value = (part.type === "derivative" ? ofDerivative : ofNode)(part);
    known.set(part, value);
    return value;
  };

  const value = valueOf(expr);
  return { value, isSmooth };
};

/** `{ value, isSmooth }`, or null where `expr` is undefined. */
export const inspect = (expr, point) => {
  if (point.infinity) return null;
  // Each joint is asked about twice: for its zero and for its kind.
  if (point.inspected?.expr === expr) return point.inspected.result;
  const result = ifDefined(() => evaluate(expr, point)) ?? null;
  if (!result || result.value.sign) point.inspected = { expr, result };
  return result;
};

export const valueAt = (expr, point) => inspect(expr, point)?.value ?? null;

/** The exact value as a tree; it fails where `expr` is undefined. */
export const constantAt = (expr, point) =>
  Real.toExpr(evaluate(expr, point).value);

const isFlatAt = (point) => (part, degree) => {
  const isFlat = (expr, count) => {
    const { value, isSmooth } = evaluate(expr, point);
    if (!isSmooth) return false;
    return count === 0
      ? Real.isWrittenZero(value)
      : isFlat(differentiate(expr, X.name), count - 1);
  };
  return attempt(() => isFlat(part, degree)) === true;
};

/** Reads the series on one `side` (−1 or 1); null if `expr` is undefined there. */
const readSide = (read) => (expr, point, side) => {
  const isFlat = isFlatAt(point);
  for (const length of SERIES_LENGTHS) {
    const outcome = attempt(() => ({
      result: read(expandAt(expr, { point, side, length, isFlat }), side),
    }));
    if ("result" in outcome) return outcome.result;
    if (isUndefined(outcome)) return null;
  }
  return giveUp();
};

const limitOf = (series) => {
  if (!Series.isUnbounded(series)) return Series.split(series).constant;
  return Series.signOf(series) > 0 ? UP : DOWN;
};

const slopeOf = (series, side) => {
  const perStep = Series.orderOf(1, Real.of(-1));
  const { small } = Series.split(series);
  return limitOf(Series.scale(small, Real.of(side), perStep));
};

/** A Real, UP or DOWN. */
export const limitAt = readSide(limitOf);

/** The slope with which a finite limit is approached: a Real, UP or DOWN. */
export const slopeBeside = readSide(slopeOf);

export const signBeside = readSide(Series.signOf);

/** Other trees are continuous wherever they are defined. */
export const mayJump = (expr) =>
  contains(expr, ({ type }) => type === "floor" || type === "derivative");

const findSlope = (expr, point) => {
  const { value, isSmooth } = evaluate(expr, point);
  if (isSmooth)
    return {
      value: valueAt(differentiate(expr, X.name), point) ?? giveUp(),
      isSmooth,
    };

  const slopeOn = (side) => {
    const limit = limitAt(expr, point, side);
    if (!limit || limit.infinity) return null;
    if (mayJump(expr) && Real.compare(limit, value) !== 0) return null;
    const slope = slopeBeside(expr, point, side);
    return slope.infinity ? null : slope;
  };
  // One side can disprove the derivative even if the other is beyond reach.
  const [left, right] = [-1, 1].map((side) =>
    unlessStopped(() => slopeOn(side)),
  );
  if (left === null || right === null) fail("doesNotExist");
  if (!left || !right) giveUp();
  if (Real.compare(left, right) !== 0) fail("doesNotExist");
  return { value: right, isSmooth };
};
