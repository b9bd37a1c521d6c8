import { attemptBriefly } from "../budget.js";
import { contains, difference } from "../expr.js";
import { isDecimal } from "../numbers/fromExpr.js";
import { fail } from "../outcome.js";
import { lettersOf, readChecked, readEach } from "../reading/readChecked.js";
import { solveSingle } from "./single.js";
import { solveSystem } from "./system.js";

const readEquation = (input, options) => {
  const { type, args } = readChecked(input, {
    ...options,
    allowEquation: true,
  });
  return type === "equation"
    ? difference(...args)
    : fail("syntax", { reason: "needsEquals", isUnfinished: true });
};

/**
 * `exact` holds `unknowns`, `isInfinite` and all solutions: the lone ones in
 * `solutions`, the rest in `families` and `intervals`. If there are infinitely
 * many that cannot all be described, the three lists are empty.
 */
export const solve = (inputs, options) =>
  attemptBriefly(() => {
    const exprs = readEach([inputs].flat(), (input) =>
      readEquation(input, options),
    );
    const names = lettersOf(exprs);
    if (names.length === 0) fail("syntax", { reason: "needsUnknown" });
    const found =
      exprs.length === 1 && names.length === 1
        ? solveSingle(exprs[0], names[0], options)
        : solveSystem(exprs, names, options);
    const unknowns = [...names].sort();
    return {
      exact: { unknowns, solutions: [], families: [], intervals: [], ...found },
      prefersDecimal: exprs.some((expr) => contains(expr, isDecimal)),
    };
  });
