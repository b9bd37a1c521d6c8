import { toExpr } from "../points/real.js";

/** Points and stretches as trees; a point without a closed form stops the call. */
export const describeSet = ({ points, stretches }, options) => {
  const write = (point) => toExpr(point, options);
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
