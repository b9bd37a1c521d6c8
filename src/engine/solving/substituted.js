// A system that substitution brings down to one equation without a closed form.
import { ZERO, product, substitute, sum, variable } from "../expr.js";
import { prepare } from "../points/prepare.js";
import { WHOLE_LINE, startSearch } from "../signs/search.js";
import { zero } from "../trees/conditions.js";
import { listedPoints, roundedHeight } from "./rounding.js";
import { STEPS_TO_ROUND, provenSet } from "./single.js";

/** The `formulas` of all unknowns in the last one, and its equation with the domain of the system as typed. */
const inLastUnknown = ({ links, equation, exprs, names }) => {
  const formulas = Object.fromEntries(names.map((it) => [it, variable(it)]));
  for (const { name, value } of [...links].reverse())
    formulas[name] = substitute(value, formulas);
  const domains = exprs.map((it) => product([ZERO, substitute(it, formulas)]));
  return { formulas, ...zero(sum([equation, ...domains])) };
};

/** `{ noExactAnswer, roundedSolutions, isComplete }`, or `{ exact }` if sign tables find closed forms. */
export function* solveSubstituted(system, options) {
  const search = startSearch(WHOLE_LINE);
  search.allow(STEPS_TO_ROUND);
  const task = yield* search.step(() => inLastUnknown(system));
  const set = task && (yield* provenSet(task, search, options));
  if (!set || set.stretches.length > 0) return { noExactAnswer: true };

  const letters = [...system.names].sort();
  const rowOf = (valueOf) =>
    Object.fromEntries(letters.map((name) => [name, valueOf(name)]));
  const rows = [];
  for (const point of listedPoints(set)) {
    const row = yield* search.step(() =>
      rowOf((it) => roundedHeight(prepare(task.formulas[it]), point, options)),
    );
    if (row) rows.push(row);
  }
  rows.sort((a, b) => a[letters[0]].value - b[letters[0]].value);

  const isComplete = set.isComplete && rows.length === set.points.length;
  if (isComplete && rows.flatMap(Object.values).every(({ exact }) => exact)) {
    const solutions = rows.map((row) => rowOf((name) => row[name].exact));
    return { exact: { solutions, isInfinite: false } };
  }
  return {
    noExactAnswer: true,
    ...(rows.length > 0 && { roundedSolutions: rows, isComplete }),
  };
}
