// From the search's Reals to the { value, exact } that leave the engine.
import { sizeOf } from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { valueAt } from "./atPoint.js";
import * as Interval from "./interval.js";
import { heightAt, narrow } from "./narrow.js";
import * as Real from "./real.js";

const TOLERANCE = 1e-10;
const AS_GOOD_AS_EXACT = 2 ** -42;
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

/** Rounding has swamped the height, so it is worked out exactly just beside the point. */
const heightNear = (formula, point) => {
  const heights = narrow(point, CLOSER_BITS).map((x) => heightAt(formula, x));
  return roundedCoordinate({
    low: Math.min(...heights),
    high: Math.max(...heights),
  });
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
    return isUnwieldy ? { value: coordinate.value } : coordinate;
  }
  return heightNear(formulas[0], point) ?? giveUp();
};
