// Points at which to try an expression, each { letter: Value }.
import { guardsOf } from "../domains/guards.js";
import * as Expr from "../expr.js";
import { unlessStopped } from "../outcome.js";
import * as Real from "../points/real.js";
import { ratioValue } from "../polynomials/values.js";
import { isConstant } from "../trees/shapes.js";
import { periodOf } from "./periods.js";
import { cellsOf, nearZero } from "./zeroSet.js";

const SURVEY_STEPS = 50_000;

// The ones that a pupil would try come first.
const NUMBERS = [
  ...[1, -1, 2, -2, 3, -3, 0, 4, 5, -5, 10, -10].map((it) => ratioValue(it)),
  ...[1, -1, 7, -13].map((it) => ratioValue(it, 2)),
  ...[37, -59, 1013].map((it) => ratioValue(it, 101)),
];

const numberAt = (place) => NUMBERS[place % NUMBERS.length];

const pointFrom = (names, valueOf) =>
  Object.fromEntries(names.map((name, i) => [name, valueOf(i)]));

export const samplePoints = (names) =>
  (names.length > 1 ? [2, 3, 0] : [0]).flatMap((stride) =>
    NUMBERS.map((_, start) =>
      pointFrom(names, (i) => numberAt(start + i * stride)),
    ),
  );

/** The parts of `expr` at whose zeros it may end, jump or bend. */
export const cutsOf = (expr) =>
  !expr.args || isConstant(expr)
    ? []
    : [...expr.args.flatMap(cutsOf), ...guardsOf(expr).map((it) => it.expr)];

/**
 * The cells (see `cellsOf`) of trees in one letter, over the whole line or one
 * period. If neither works they are those near zero, and not `isExhaustive`.
 */
export const survey = (exprs, name) => {
  const varying = exprs.filter((expr) => Expr.dependsOn(expr, name));
  const period = varying.length > 0 && periodOf(Expr.sum(varying), name);
  const within = (window) =>
    unlessStopped(() => cellsOf(varying, name, window), SURVEY_STEPS);
  const cells = within(
    period ? { from: Real.of(0), to: Real.fromValue(period) } : undefined,
  );
  return {
    cells: cells ?? within(nearZero()) ?? [],
    isExhaustive: Boolean(cells),
    isPeriodic: Boolean(period),
  };
};

/** A point in every cell of `exprs` along one letter at a time, the others counting up from `firstFixed`. */
export const pointsAlongAxes = (exprs, names, firstFixed) =>
  names.flatMap((name) => {
    const others = names.filter((other) => other !== name);
    const fixed = pointFrom(others, (i) => ratioValue(firstFixed + i));
    const trees = pointFrom(others, (i) => Expr.integer(firstFixed + i));
    return survey(
      exprs.map((expr) => Expr.substitute(expr, trees)),
      name,
    ).cells.flatMap(({ sample }) =>
      Real.exactOf(sample) ? [{ ...fixed, [name]: Real.exactOf(sample) }] : [],
    );
  });
