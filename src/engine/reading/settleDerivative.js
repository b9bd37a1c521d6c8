import { isUndefined } from "../domains/domain.js";
import { variablesOf } from "../expr.js";
import { attempt, exactOrStop, fail } from "../outcome.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";

/** A `derivative` node without variables becomes its exact value. */
export const settleDerivative = (derivative) => {
  if (variablesOf(derivative).length > 0) return derivative;
  // An undefined argument keeps its own error.
  Real.fromConstant(prepare(derivative.args[1]));
  const outcome = attempt(() => ({ exact: prepare(derivative) }));
  if (isUndefined(outcome)) fail("doesNotExist");
  return exactOrStop(outcome);
};
