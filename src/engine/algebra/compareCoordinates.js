import { difference } from "../expr.js";
import * as Value from "../numbers/value.js";
import { unlessStopped } from "../outcome.js";

// Well above the error of a coordinate's float.
const FLOAT_ERROR = 1e-9;

/** How two `{ value, exact }` lie: −1, 0 or 1, or undefined if that cannot be proven. */
export const compareCoordinates = (a, b) => {
  const gap = a.value - b.value;
  if (Math.abs(gap) > FLOAT_ERROR * (Math.abs(a.value) + Math.abs(b.value)))
    return Math.sign(gap);
  if (!a.exact || !b.exact) return undefined;
  return unlessStopped(() =>
    Value.decideSign(Value.fromExpr(difference(a.exact, b.exact))),
  );
};
