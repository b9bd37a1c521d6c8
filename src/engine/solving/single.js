// A task is one line in one letter: { expr, signs, isInequality, name, window }.
import { attempt } from "../outcome.js";
import * as Point from "../points/point.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { startSearch, WHOLE_LINE } from "../signs/search.js";
import { mayCycle, periodOf } from "../zeros/periods.js";
import { searchSet } from "./bySigns.js";
import { exactSet, writeSet } from "./exactly.js";
import { roundSet } from "./rounding.js";

const STEPS_FOR_ALGEBRA = 40_000;
const STEPS_TO_SEARCH = 500_000;
// Waves that go on for ever use up any budget.
const STEPS_FOR_WAVES = 100_000;
export const STEPS_TO_ROUND = 500_000;

const NOTHING = { points: [], stretches: [], isComplete: false };
const EVERYTHING = {
  points: [],
  stretches: [{ hasFrom: false, hasTo: false }],
  isComplete: true,
};

function* searchIn(window, task, steps = STEPS_TO_SEARCH) {
  const search = startSearch(window);
  search.allow(steps);
  return yield* searchSet(task, search);
}

/** One period tells whether there is no solution, or no end to them. */
function* searchPeriodic(task, period) {
  const set = yield* searchIn({ from: Real.of(0), to: period }, task);
  if (set.isEverywhere) return EVERYTHING;
  const isEmpty = set.points.length + set.stretches.length === 0;
  return isEmpty
    ? set
    : { ...set, isComplete: false, isInfinite: set.stretches.length > 0 };
}

function* searchWithWaves(task, search, { angle }) {
  const period = yield* search.step(() => {
    const value = periodOf(task.expr, "x");
    return value && Real.fromValue(value);
  });
  if (period) return yield* searchPeriodic(task, period);
  const whole = yield* searchIn(WHOLE_LINE, task, STEPS_FOR_WAVES);
  if (whole.isComplete) return whole;
  const reach = angle === "deg" ? 360 : 10;
  const near = yield* searchIn(
    { from: Real.of(-reach), to: Real.of(reach) },
    task,
  );
  return { ...near, isComplete: false, isInfinite: near.stretches.length > 0 };
}

/** The set that sign tables prove, with the closed forms of the points already `known`. */
export function* provenSet(task, search, options, known = NOTHING) {
  const expr = yield* search.step(() => prepare(task.expr));
  if (!expr) return known;
  const prepared = { ...task, expr };
  const set =
    !task.window && mayCycle(expr)
      ? yield* searchWithWaves(prepared, search, options)
      : yield* searchIn(search.window, prepared);
  if (known.points.length === 0 || set.stretches.length > 0) return set;
  const points = yield* search.step(() =>
    Point.inOrder([...known.points.map(Point.enclosed), ...set.points]),
  );
  return { ...set, points: points ?? set.points };
}

/** { noExactAnswer, rounded, … } or { exact } from sign tables, and the `set` that they proved. */
function* searchFurther(task, known, options) {
  const search = startSearch(task.window ?? WHOLE_LINE);
  search.allow(STEPS_TO_ROUND);
  const set = known.isComplete
    ? known
    : yield* provenSet(task, search, options, known);
  const exact = yield* search.step(() => writeSet(set, task.name, options));
  if (exact) return { set, outcome: { exact } };
  const rounded = yield* roundSet(set, task.isInequality, search, options);
  return { set, outcome: { noExactAnswer: true, ...rounded } };
}

export function* searchSingle(task, options) {
  const { known = NOTHING, exact } = attempt(() => {
    const found = exactSet(task);
    return { known: found, exact: writeSet(found, task.name, options) };
  }, STEPS_FOR_ALGEBRA);
  if (exact) return { exact };
  yield;

  const needsInterval = !task.window && mayCycle(task.expr);
  const isEndless = known.isInfinite && needsInterval;
  const { set = NOTHING, outcome } = isEndless
    ? {}
    : yield* searchFurther(task, known, options);
  if (outcome?.exact || (set.isComplete && !set.isInfinite)) return outcome;

  const isInfinite = known.isInfinite || set.isInfinite;
  return isInfinite && !outcome?.roundedSet
    ? { exact: { isInfinite: true }, needsInterval }
    : { ...outcome, needsInterval: needsInterval && !set.isComplete };
}
