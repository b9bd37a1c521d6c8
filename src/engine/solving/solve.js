import { attemptBriefly, runToEnd } from "../budget.js";
import { solveForLetter } from "./formulas/solveForLetter.js";
import { readTask } from "./readTask.js";
import { searchSingle } from "./single.js";
import { solveSystem } from "./system.js";

const solveSeveral = ({ lines, names }, options) => {
  const exprs = lines.map(({ expr }) => expr);
  return attemptBriefly(() => ({
    exact: options.unknown
      ? solveForLetter(exprs[0], options)
      : solveSystem(exprs, names, options),
  }));
};

/** `solve` in short steps: a generator that returns the same outcome. */
export function* searchSolutions(inputs, options = {}) {
  const task = attemptBriefly(() => readTask(inputs, options));
  if (!task.lines) return task;
  const { lines, names, window, isInequality, prefersDecimal } = task;
  const { expr, signs } = lines[0];
  const outcome =
    lines.length === 1 && names.length === 1
      ? yield* searchSingle(
          { expr, signs, name: names[0], window, isInequality },
          options,
        )
      : solveSeveral(task, options);
  if (outcome.error) return outcome;
  const unknowns = [...names].sort();
  if (outcome.exact) {
    const {
      solutions = [],
      families = [],
      intervals = [],
      isInfinite,
    } = outcome.exact;
    outcome.exact = { unknowns, solutions, families, intervals, isInfinite };
  }
  return Object.assign(outcome, { unknowns, isInequality, prefersDecimal });
}

/** docs/engine/algebra.md lists the forms of the outcome. */
export const solve = (inputs, options) =>
  runToEnd(searchSolutions(inputs, options));
