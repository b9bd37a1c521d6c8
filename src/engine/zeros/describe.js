import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { exactOf } from "../points/real.js";

/** Points and stretches as trees; a point without a closed form stops the call. */
export const describeSet = ({ points, stretches }, options) => {
  const write = (point) => Value.toExpr(exactOf(point) ?? giveUp(), options);
  return {
    points: points.map(write),
    intervals: stretches.map(({ from, to, hasFrom, hasTo }) => ({
      from: from && write(from),
      to: to && write(to),
      hasFrom,
      hasTo,
    })),
  };
};
