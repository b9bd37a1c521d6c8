import { guardsOf, isConstant } from "./guards.js";

const isAlwaysDefined = ({ type, args }) =>
  type === "ceil" || (type === "round" && args.length === 1);

/**
 * The conditions on the variables under which `expr` as typed is defined,
 * innermost first: `{ expr, relation, isPartial }`, where `relation` is
 * "nonZero", "positive" or "nonNegative". It gives up on x! and the like.
 */
export const domainConditions = (expr) => {
  if (!expr.args || isConstant(expr)) return [];
  const own = isAlwaysDefined(expr) ? [] : guardsOf(expr);
  return [
    ...expr.args.flatMap(domainConditions),
    ...own.filter(({ relation }) => relation !== "anySign"),
  ];
};
