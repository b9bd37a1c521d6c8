// A joint is a point where two pieces of a curve meet, or an edge of the window.
import { contains, difference, isSameTree } from "../expr.js";
import { attempt, giveUp } from "../outcome.js";
import {
  inspect,
  limitAt,
  mayJump,
  slopeBeside,
  valueAt,
} from "../points/atPoint.js";
import * as Real from "../points/real.js";
import { isConstant } from "../trees/shapes.js";

const SAME_FROM_BOTH_SIDES = "sum product negate quotient sin cos tan".split(
  " ",
);

const isWholePower = ({ type, args }) =>
  type === "power" &&
  isConstant(args[1]) &&
  Real.fromConstant(args[1]).rational?.denominator === 1;

/** With only arithmetic and waves, a finite limit is the same from both sides. */
const mayHaveTwoLimits = (formula) =>
  contains(
    formula,
    (part) =>
      part.args &&
      !SAME_FROM_BOTH_SIDES.includes(part.type) &&
      !isConstant(part) &&
      !isWholePower(part),
  );

const isSameLimit = (a, b) => Real.compare(a, b) === 0;

const bendOf = (formulas, point) => {
  const [left, right] = formulas.map(
    (formula, i) => slopeBeside(formula, point, i ? 1 : -1) ?? giveUp(),
  );
  if (left.infinity && right.infinity)
    return left === right ? "verticalTangent" : "cusp";
  return isSameLimit(left, right) ? null : "corner";
};

/** Whether a piece's formula, which is continuous, reaches the value of `expr` at the point. */
const reachesValue = (formula, expr, point) =>
  !mayJump(expr) ||
  attempt(() =>
    Real.signOf(valueAt(difference(formula, expr), point) ?? Real.ONE),
  ) === 0;

const limitsOf = (expr, formulas, point, value) => {
  const isContinuous = value && !mayJump(expr);
  const [left, right] = formulas.map((formula, i) => {
    if (!formula) return null;
    if (value && formula !== expr && reachesValue(formula, expr, point))
      return value;
    const limit = limitAt(formula, point, i ? 1 : -1);
    return limit && isContinuous ? value : limit;
  });
  const areFinite = left && right && !left.infinity && !right.infinity;
  const areSame =
    areFinite &&
    (left === right ||
      (isSameTree(...formulas) && !mayHaveTwoLimits(formulas[0])) ||
      isSameLimit(left, right));
  // Equal heights become one object.
  const asValue = (limit) =>
    limit && value && isSameLimit(limit, value) ? value : limit;
  return areSame ? Array(2).fill(asValue(left)) : [left, right].map(asValue);
};

const breakOf = (left, right, value) => {
  if (left?.infinity || right?.infinity) return "asymptote";
  if (!left && !right) return value && "isolatedPoint";
  if (!left || !right) return "endpoint";
  if (left !== right) return "jump";
  if (!value) return "hole";
  return left === value ? null : "jump";
};

/**
 * `{ value, left, right, breakType }` of a tree at a point between two `pieces`.
 * The value and the limits are null where it is undefined. `bend()` names the
 * corner, cusp or vertical tangent of a joint without a break.
 */
export const examineJoint = (expr, point, pieces) => {
  const { value = null, isSmooth } = inspect(expr, point) ?? {};
  if (isSmooth) return { value, left: value, right: value, breakType: null };
  const formulas = pieces.map((piece) =>
    piece?.formula === undefined ? expr : piece.formula,
  );
  const [left, right] = limitsOf(expr, formulas, point, value);
  const breakType = breakOf(left, right, value);
  const isUnbroken = !breakType && value;
  return {
    value,
    left,
    right,
    breakType,
    bend: isUnbroken ? () => bendOf(formulas, point) : undefined,
  };
};
