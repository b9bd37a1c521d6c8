import { unlessStopped } from "../outcome.js";
import { zeroSet } from "./zeroSet.js";

const hasClosedForm = (point) => !point || Boolean(point.value);

/**
 * The zeros of `expr` as typed that have a closed form, as ascending Values,
 * and the `stretches` on which it is zero. `window` is { from, to } in Values.
 * `isComplete` tells that there is no other zero. It never stops the call.
 */
export const exactZeros = (expr, name, window) => {
  const found = unlessStopped(() => zeroSet(expr, name, window));
  if (!found) return { zeros: [], stretches: [], isComplete: false };
  const points = found.points.filter(hasClosedForm);
  const stretches = found.stretches.filter(
    ({ from, to }) => hasClosedForm(from) && hasClosedForm(to),
  );
  return {
    zeros: points.map(({ value }) => value),
    stretches: stretches.map((it) => ({
      ...it,
      from: it.from?.value,
      to: it.to?.value,
    })),
    isComplete:
      found.isComplete &&
      found.families.length === 0 &&
      points.length === found.points.length &&
      stretches.length === found.stretches.length,
  };
};
