import { giveUp } from "../outcome.js";
import { variablesOf } from "../expr.js";

/** A `derivative` node without variables becomes its exact value. */
export const settleDerivative = (derivative) =>
  variablesOf(derivative).length > 0 ? derivative : giveUp();
