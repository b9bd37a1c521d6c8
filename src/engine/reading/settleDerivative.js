import { isUndefined } from "../domains/domain.js";
import { contains, isBinder, variablesOf } from "../expr.js";
import { attempt, exactOrStop, fail } from "../outcome.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { slopeOfIntegrals } from "./slopeOfIntegrals.js";

/** A `derivative` node without variables becomes its exact value. */
export const settleDerivative = (derivative) => {
  if (variablesOf(derivative).length > 0) return derivative;
  if (contains(derivative, isBinder)) return slopeOfIntegrals(derivative);
  // An undefined argument keeps its own error.
  Real.fromConstant(prepare(derivative.args[1]));
  const outcome = attempt(() => ({ exact: prepare(derivative) }));
  if (isUndefined(outcome)) fail("doesNotExist");
  return exactOrStop(outcome);
};
