import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { exactOf } from "../points/real.js";
import { withCoefficient } from "../symbolic/write.js";
import { describeSet } from "../zeros/describe.js";
import { mergeFamilies } from "../zeros/periods.js";
import { nearZero, zeroSet } from "../zeros/zeroSet.js";

const writeFamily = ({ offset, period }, name, options) => {
  const counter = name === "k" ? "n" : "k";
  const steps = withCoefficient(Value.toExpr(period, options), [
    Expr.variable(counter),
  ]);
  const start = Value.isZero(offset) ? [] : [Value.toExpr(offset, options)];
  return { values: { [name]: Expr.sum([...start, steps]) }, counter };
};

const isMember = (value, { offset, period }) =>
  value &&
  Value.asRational(Value.divide(Value.subtract(value, offset), period))
    ?.denominator === 1;

const describe = (found, name, options) => {
  if (!found.isComplete || found.families.some(({ limits }) => limits))
    giveUp();
  const families = found.families.length ? mergeFamilies(found.families) : [];
  const lone = found.points.filter(
    (point) => !families.some((family) => isMember(exactOf(point), family)),
  );
  const { points, intervals } = describeSet(
    { ...found, points: lone },
    options,
  );
  return {
    solutions: points.map((point) => ({ [name]: point })),
    families: families.map((family) => writeFamily(family, name, options)),
    intervals,
  };
};

const isEndless = ({ families, stretches }) =>
  families.length > 0 || stretches.length > 0;

/** Solves `expr` = 0. Infinitely many solutions may come without a description. */
export const solveSingle = (expr, name, options) => {
  const found = zeroSet(expr, name);
  const described = unlessStopped(() => describe(found, name, options));
  if (described) return { ...described, isInfinite: isEndless(found) };
  const isInfinite =
    isEndless(found) ||
    (found.hasRegions && isEndless(zeroSet(expr, name, nearZero())));
  return isInfinite ? { isInfinite } : giveUp();
};
