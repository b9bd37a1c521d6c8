import * as Value from "../numbers/value.js";
import { attempt, giveUp } from "../outcome.js";
import { isConstant } from "../trees/shapes.js";
import { guardsOf } from "./guards.js";

const UNDEFINED = ["doesNotExist", "domain", "divisionByZero"];

export const isUndefined = (outcome) => UNDEFINED.includes(outcome.error);

/** What `work` returns, or undefined if it meets something that has no value. */
export const ifDefined = (work) => {
  const outcome = attempt(() => ({ result: work() }));
  return isUndefined(outcome) ? undefined : (outcome.result ?? giveUp());
};

export const valueIfDefined = (expr, values) =>
  ifDefined(() => Value.fromExpr(expr, values));

const isAlwaysDefined = ({ type, args }) =>
  type === "ceil" || (type === "round" && args.length === 1);

/**
 * The conditions on the variables under which `expr` as typed is defined,
 * innermost first, as `guardsOf` gives them. It gives up on x! and the like.
 */
export const domainConditions = (expr) => {
  const conditions = [];
  const gather = (part) => {
    if (!part.args || isConstant(part)) return;
    const own = isAlwaysDefined(part) ? [] : guardsOf(part);
    for (let i = 0; i < part.args.length; i++) gather(part.args[i]);
    own.forEach((guard) => {
      if (guard.signs.length < 3) conditions.push(guard);
    });
  };
  gather(expr);
  return conditions;
};
