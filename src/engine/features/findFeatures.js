import { runToEnd } from "../budget.js";
import { searchCurves } from "../integrating/searchCurves.js";
import { readWindow } from "../reading/readCurve.js";
import { startSearch } from "../signs/search.js";
import { examinePair } from "./crossings.js";
import { examineCurve } from "./curve.js";
import { report } from "./report.js";

const STEPS_PER_STAGE = 350_000;

/** `findFeatures` in short steps: a generator that returns the same result. */
export function* searchFeatures(inputs, options) {
  const window = readWindow(options);
  if (!window.from) return window;
  const { exprs, ...failure } = yield* searchCurves(inputs, options);
  if (!exprs) return failure;

  const search = startSearch(window);
  const curves = [];
  const pairs = [];
  for (const [i, expr] of exprs.entries())
    curves.push({
      functions: [i],
      ...(yield* examineCurve(expr, search, STEPS_PER_STAGE)),
    });
  for (let i = 0; i < curves.length; i++)
    for (let j = i + 1; j < curves.length; j++) {
      search.allow(STEPS_PER_STAGE);
      pairs.push({
        functions: [i, j],
        ...(yield* examinePair(curves[i], curves[j], search)),
      });
    }
  return yield* report(curves, pairs, search, options);
}

/** The proven features of the curves `inputs` between `options.from` and `options.to`. */
export const findFeatures = (inputs, options) =>
  runToEnd(searchFeatures(inputs, options));
