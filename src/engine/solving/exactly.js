import { domainConditions } from "../domains/domain.js";
import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { holdsAt } from "../points/holdsAt.js";
import { exactOf } from "../points/real.js";
import { withCoefficient } from "../symbolic/write.js";
import { joinCells } from "../zeros/cells.js";
import { describeSet } from "../zeros/describe.js";
import { isMember, mergeFamilies } from "../zeros/periods.js";
import { cutsOf } from "../zeros/samples.js";
import { cellsOf, nearZero, zeroSet } from "../zeros/zeroSet.js";

const writeFamily = ({ offset, period }, name, options) => {
  const counter = name === "k" ? "n" : "k";
  const steps = withCoefficient(Value.toExpr(period, options), [
    Expr.variable(counter),
  ]);
  const start = Value.isWrittenZero(offset)
    ? []
    : [Value.toExpr(offset, options)];
  return {
    values: { [name]: Expr.sum([...start, steps]) },
    counter,
    offset: Value.toExpr(offset, options),
    period: Value.toExpr(period, options),
  };
};

const isEndless = ({ families = [], stretches }) =>
  families.length > 0 || stretches.length > 0;

/** A complete set in closed form, or undefined if it has none. */
export const writeSet = (set, name, options) =>
  unlessStopped(() => {
    if (!set.isComplete || set.families?.some(({ limits }) => limits)) giveUp();
    const families = set.families?.length ? mergeFamilies(set.families) : [];
    const lone = set.points.filter(
      (point) =>
        !families.some(
          (family) => exactOf(point) && isMember(exactOf(point), family),
        ),
    );
    const { points, intervals } = describeSet(
      { points: lone, stretches: set.stretches },
      options,
    );
    return {
      solutions: points.map((point) => ({ [name]: point })),
      families: families.map((family) => writeFamily(family, name, options)),
      intervals,
      isInfinite: isEndless(set),
    };
  });

/** Between its zeros, gaps and jumps a tree keeps its sign, so one point decides each cell. */
const inequalitySet = (task) => {
  const { expr, name, window } = task;
  if (domainConditions(expr).some(({ isPartial }) => isPartial)) giveUp();
  const cells = cellsOf([expr, ...cutsOf(expr)], name, window);
  const set = joinCells(cells, ({ sample }) => holdsAt(task, sample));
  return { ...set, isComplete: true };
};

const equationSet = ({ expr, name, window }) => {
  const set = zeroSet(expr, name, window);
  set.isInfinite =
    isEndless(set) ||
    (!window &&
      !set.isComplete &&
      set.hasRegions &&
      isEndless(zeroSet(expr, name, nearZero())));
  return set;
};

/** What algebra alone finds: { points, stretches, isComplete }, and perhaps `families`. */
export const exactSet = (task) =>
  task.isInequality ? inequalitySet(task) : equationSet(task);
