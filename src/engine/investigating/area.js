import { runToEnd } from "../budget.js";
import { searchValue } from "../calculating/index.js";
import {
  difference,
  isSameTree,
  mapArgs,
  node,
  substitute,
  variable,
} from "../expr.js";
import { attempt, fail } from "../outcome.js";
import * as Real from "../points/real.js";
import {
  readCurve,
  readFormula,
  readPlace,
  readWindow,
} from "../reading/readCurve.js";
import { definedPieces } from "../signs/definedPieces.js";
import { startSearch } from "../signs/search.js";
import { X } from "../trees/build.js";

const withoutRestrictions = (tree) =>
  tree.type === "restriction"
    ? withoutRestrictions(tree.args[0])
    : mapArgs(tree, withoutRestrictions);

const readTask = (inputs, options) => {
  if (options.allowDerivatives === false) fail("notAllowed");
  const first = readFormula(inputs[0], options);
  const second = inputs.length > 1 && readFormula(inputs[1], options);
  const ends = [options.from, options.to].map((it) => readPlace(it, options));
  const order = Real.compare(...ends.map(Real.fromConstant));
  const [from, to] = order > 0 ? ends.reverse() : ends;
  const gap = second ? difference(first, second) : first;
  return { gap, from, to, isEmpty: order === 0 };
};

/** `areaOf` in short steps: a generator that returns the same result. */
export function* searchArea(inputs, options) {
  const task = attempt(() => readTask([inputs].flat(), options));
  if (!task.gap) return task;
  const { gap, from, to, isEmpty } = task;
  const shown = withoutRestrictions(gap);
  // A restriction counts for the domain, but is no part of the answer.
  if (!isSameTree(shown, gap) && !isEmpty) {
    const window = readWindow({ from, to });
    const curve = readCurve(gap, {});
    if (!window.from || !curve.expr) return window.from ? curve : window;
    const found = yield* definedPieces(
      curve.expr,
      startSearch(window),
      options,
    );
    if (!found.pieces) return found;
  }
  const letter = variable(options.variable ?? X.name);
  const integralOf = (body) =>
    searchValue(
      node("integral", substitute(body, { x: letter }), letter, from, to),
      { ...options, scope: undefined },
    );
  const signed = yield* integralOf(shown);
  if (signed.error) return signed;
  const area = yield* integralOf(node("abs", shown));
  return area.exact ? { ...area, signed: signed.exact } : area;
}

/**
 * The area between one curve and the x-axis, or between two curves, from
 * `options.from` to `options.to`. `signed` is the integral of their difference.
 */
export const areaOf = (inputs, options) =>
  runToEnd(searchArea(inputs, options));
