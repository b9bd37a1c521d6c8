import {
  coordinateMaker,
  endsOf,
  featureOf,
  formulasOf,
  inOrder,
  keepApart,
  trendOf,
  yInterceptOf,
} from "./findings.js";

const STEPS_TO_REPORT = 500_000;
const MAX_FEATURES = 1000;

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
  { expr, pieces, isComplete, domain, trends },
  coordinate,
  search,
) {
  const withEnds = (span) => ({ ...span, ...endsOf(span, coordinate) });
  return {
    isComplete,
    formulas: yield* search.step(() => formulasOf(expr, pieces)),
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

/** What `findFeatures` returns for these examined curves and pairs. */
export function* report(curves, pairs, search, options) {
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
