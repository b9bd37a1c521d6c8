import { STEPS_PER_KEY_PRESS, attemptBriefly, runToEnd } from "../budget.js";
import { substitute, variable } from "../expr.js";
import { searchCurve } from "../integrating/searchCurves.js";
import { startSearch } from "../signs/search.js";
import { solveForLetter } from "./formulas/solveForLetter.js";
import { readTask } from "./readTask.js";
import { searchSingle } from "./single.js";
import { solveSystem } from "./system.js";

function* solveSeveral({ lines, names }, options) {
  const exprs = lines.map(({ expr }) => expr);
  const search = startSearch();
  search.allow(STEPS_PER_KEY_PRESS);
  if (!options.unknown)
    return yield* solveSystem(exprs, names, options, search);
  const exact = yield* solveForLetter(exprs[0], options, search);
  return exact ? { exact } : { noExactAnswer: true };
}

/** Integrals become their antiderivatives, or the areas that a graph follows. */
function* withoutIntegrals(tree, name) {
  const curve = yield* searchCurve(tree, { variable: name });
  return curve.expr
    ? { expr: substitute(curve.expr, { x: variable(name) }) }
    : curve;
}

/** `solve` in short steps: a generator that returns the same outcome. */
export function* searchSolutions(inputs, options = {}) {
  const task = attemptBriefly(() => readTask(inputs, options));
  if (!task.lines) return task;
  const { lines, names, window, isInequality, prefersDecimal } = task;
  const { signs, hasIntegral } = lines[0];
  const line = hasIntegral
    ? yield* withoutIntegrals(lines[0].expr, names[0])
    : lines[0];
  const { expr } = line;
  if (!expr) return { ...line, index: 0 };
  const outcome =
    lines.length === 1 && names.length === 1
      ? yield* searchSingle(
          { expr, signs, name: names[0], window, isInequality },
          options,
        )
      : yield* solveSeveral(task, options);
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
