import { node } from "../../expr.js";
import { X } from "../build.js";
import { runToEnd, startSearch } from "../charts/search.js";
import { examinePair } from "./crossings.js";
import { examineCurve } from "./curve.js";
import { readCurve, readWindow } from "./readTask.js";
import {
  coordinateMaker,
  endsOf,
  featureOf,
  inOrder,
  keepApart,
  trendOf,
  yInterceptOf,
} from "./report.js";

const STEPS_PER_STAGE = 350_000;
const STEPS_TO_REPORT = 500_000;
const MAX_FEATURES = 1000;

/** Stands in for a curve that could not be prepared; nothing about it can be proven. */
const BEYOND_REACH = node("factorial", X);

/** `convert` of each item, one step each, without those that could not be converted. */
function* convertAll(items, convert, search) {
  const converted = [];
  for (const item of items) {
    const result = yield* search.step(() => convert(item));
    if (result) converted.push(result);
  }
  return converted;
}

function* describeCurve(
  { expr, isComplete, domain, trends },
  coordinate,
  search,
) {
  const withEnds = (span) => ({ ...span, ...endsOf(span, coordinate) });
  return {
    isComplete,
    yIntercept: yield* search.step(() =>
      yInterceptOf(expr, search.window, coordinate),
    ),
    domain: yield* search.step(() => domain?.map(withEnds)),
    trends: yield* convertAll(
      trends,
      (span) => trendOf(span, coordinate),
      search,
    ),
  };
}

function* describePair({ functions, signs }, coordinate, search) {
  const withHigher = (span) => ({
    ...endsOf(span, coordinate),
    higher: functions[span.sign > 0 ? 0 : 1],
  });
  return { functions, stretches: yield* convertAll(signs, withHigher, search) };
}

function* report(curves, pairs, search, options) {
  search.allow(STEPS_TO_REPORT);
  const coordinate = coordinateMaker(options);
  const parts = [...curves, ...pairs];
  const findings = parts.flatMap(({ findings, functions }) =>
    findings.map((finding) => ({ ...finding, functions })),
  );
  const features = yield* convertAll(
    (yield* inOrder(findings, search)).slice(0, MAX_FEATURES),
    (finding) => featureOf(finding, search.window, coordinate, options),
    search,
  );
  keepApart(features);
  for (const part of parts)
    part.isComplete &&=
      part.findings.length ===
      features.filter(({ functions }) => functions === part.functions).length;

  const result = {
    features,
    isComplete: parts.every(({ isComplete }) => isComplete),
    isTooDetailed: search.isTooDetailed || findings.length > MAX_FEATURES,
    curves: [],
    comparisons: [],
  };
  for (const curve of curves)
    result.curves.push(yield* describeCurve(curve, coordinate, search));
  for (const pair of pairs)
    result.comparisons.push(yield* describePair(pair, coordinate, search));
  return result;
}

/** `findFeatures` in short steps: a generator that returns the same result. */
export function* searchFeatures(inputs, options) {
  const window = readWindow(options);
  if (!window.from) return window;
  const readings = inputs.map((input) => readCurve(input, options));
  const index = readings.findIndex(({ error }) => error);
  if (index >= 0) return { ...readings[index], index };

  const search = startSearch(window);
  const curves = [];
  const pairs = [];
  for (const [i, { expr = BEYOND_REACH }] of readings.entries())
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
