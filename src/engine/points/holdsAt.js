import { giveUp } from "../outcome.js";
import { valueAt } from "./atPoint.js";
import { prepare } from "./prepare.js";
import * as Real from "./real.js";

/** The sign of a tree in one letter at a point; null where it is undefined. */
export const signIfDefined = (expr, point) => {
  const height = valueAt(prepare(expr), point);
  return height && (Real.signOf(height) ?? giveUp());
};

export const holdsAt = (condition, point) => {
  const sign = signIfDefined(condition.expr, point);
  if (sign === null) return false;
  return (
    condition.signs.includes(sign) || (condition.isPartial ? giveUp() : false)
  );
};
