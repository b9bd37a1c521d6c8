// From the search's Reals to the { value, exact } that leave the engine.
import * as Value from "../../numbers/value.js";
import { giveUp } from "../../outcome.js";
import * as Point from "../charts/point.js";
import * as Interval from "../reals/interval.js";
import * as Real from "../reals/real.js";

const TOLERANCE = 1e-10;
const CLOSER_BITS = 90;

const exactCoordinate = (real, options) => {
  const exact = Real.exactOf(real);
  if (!exact) return undefined;
  const isClose = !Value.asRational(exact) && Interval.isNarrow(real, 2 ** -48);
  return {
    value: isClose ? Interval.middle(real) : Value.toNumber(exact),
    exact: Value.toExpr(exact, options),
  };
};

const roundedCoordinate = (interval) =>
  Interval.isNarrow(interval, TOLERANCE)
    ? { value: Interval.middle(interval) }
    : undefined;

/** Rounding has swamped the height, so it is worked out exactly just beside the point. */
const heightNear = (formula, point) => {
  const [first, second] = Point.narrow(point, CLOSER_BITS).map((x) =>
    Value.toNumber(Value.fromExpr(formula, { x: Value.fromRational(x) })),
  );
  return roundedCoordinate({
    low: Math.min(first, second),
    high: Math.max(first, second),
  });
};

/** `real` may be UP or DOWN. If it is the value of a smooth `formula` at `point`, those help. */
export const coordinateOf = (real, options, { formula, point } = {}) =>
  real.infinity
    ? { value: real.infinity * Infinity }
    : (exactCoordinate(real, options) ??
      roundedCoordinate(real) ??
      (formula && heightNear(formula, point)) ??
      giveUp());
