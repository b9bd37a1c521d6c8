// From the search's Reals to the { value, exact } that leave the engine.
import { negate, number, sizeOf } from "../expr.js";
import { roundValue, writeDecimal } from "../numbers/decimal.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { valueAt } from "./atPoint.js";
import * as Interval from "./interval.js";
import { narrow } from "./narrow.js";
import * as Real from "./real.js";

const TOLERANCE = 1e-10;
const AS_GOOD_AS_EXACT = 2 ** -42;
const SMALLEST_FULL_FLOAT = 1e-300;
const NEAR_DIGITS = 12;
const CLOSER_BITS = 90;
// A longer formula tells a pupil less than its decimal does.
const MAX_HEIGHT_NODES = 30;

const exactCoordinate = (real, options) => {
  const exact = Real.exactOf(real);
  if (!exact) return undefined;
  const isClose =
    !Value.asRational(exact) && Interval.isNarrow(real, AS_GOOD_AS_EXACT);
  return {
    value: isClose ? Interval.middle(real) : Value.toNumber(exact),
    exact: Value.toExpr(exact, options),
  };
};

const roundedCoordinate = (interval) =>
  Interval.isNarrow(interval, TOLERANCE)
    ? { value: Interval.middle(interval) }
    : undefined;

const knownCoordinate = (real, options) =>
  exactCoordinate(real, options) ?? roundedCoordinate(real);

/** `real` may be UP or DOWN. */
export const coordinateOf = (real, options) =>
  real.infinity
    ? { value: real.infinity * Infinity }
    : (knownCoordinate(real, options) ?? giveUp());

const isTooSmall = (float) => Math.abs(float) < SMALLEST_FULL_FLOAT;

/** No float holds a height such as −4E−350, so it also comes as a decimal tree, `near`. */
const withoutExact = (value) => {
  const float = Value.toNumber(value);
  if (!isTooSmall(float))
    return Number.isFinite(float) ? { value: float } : giveUp();
  const rounded = roundValue(value, NEAR_DIGITS) ?? giveUp();
  const size = number(writeDecimal({ ...rounded, isNegative: false }));
  return { value: float, near: rounded.isNegative ? negate(size) : size };
};

/** Rounding has swamped the height, so it is worked out exactly just beside the point. */
const heightNear = (formula, point) => {
  const [left, right] = narrow(point, CLOSER_BITS).map((x) =>
    Value.fromExpr(formula, { x: Value.fromRational(x) }),
  );
  if (!Value.decideSign(right)) giveUp();
  const ratio = Value.toNumber(Value.divide(left, right));
  return Math.abs(ratio - 1) <= TOLERANCE ? withoutExact(left) : giveUp();
};

/** The height at a point, from the first of some `formulas`, equal there, that yields it. */
export const heightOf = (formulas, point, options) => {
  for (const formula of formulas) {
    // A point next to one curve's asymptote is too close for floats on that curve only.
    const coordinate = unlessStopped(() =>
      knownCoordinate(valueAt(formula, point) ?? giveUp(), options),
    );
    if (!coordinate) continue;
    const isUnwieldy =
      coordinate.exact && sizeOf(coordinate.exact) > MAX_HEIGHT_NODES;
    if (!isUnwieldy) return coordinate;
    return isTooSmall(coordinate.value)
      ? withoutExact(Value.fromExpr(coordinate.exact))
      : { value: coordinate.value };
  }
  return heightNear(formulas[0], point);
};
