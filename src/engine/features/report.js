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

/** With too many to list, a curve's own findings come first, and the fewest before the others. */
const listable = (curves, pairs) => {
  const fewestFirst = (parts) =>
    [...parts].sort((a, b) => a.findings.length - b.findings.length);
  return [curves, pairs]
    .flatMap(fewestFirst)
    .flatMap(({ findings, functions }) =>
      findings.map((finding) => ({ ...finding, functions })),
    )
    .slice(0, MAX_FEATURES);
};

/** The curves' own features are written first, so that intersections cannot use up their steps. */
function* writeFeatures(findings, write, search) {
  const written = new Map();
  for (const curveCount of [1, 2]) {
    search.allow(STEPS_TO_REPORT);
    for (const finding of findings)
      if (finding.functions.length === curveCount)
        written.set(finding, yield* search.step(() => write(finding)));
  }
  return findings.map((finding) => written.get(finding)).filter(Boolean);
}

/** What `findFeatures` returns for these examined curves and pairs. */
export function* report(curves, pairs, search, options) {
  search.allow(STEPS_TO_REPORT);
  const coordinate = coordinateMaker(options);
  const parts = [...curves, ...pairs];
  const count = parts.reduce((sum, part) => sum + part.findings.length, 0);
  const features = yield* writeFeatures(
    yield* inOrder(listable(curves, pairs), search),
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
    isTooDetailed: search.isTooDetailed || count > MAX_FEATURES,
    curves: [],
    comparisons: [],
  };
  search.allow(STEPS_TO_REPORT);
  for (const curve of curves)
    result.curves.push(yield* describeCurve(curve, coordinate, search));
  for (const pair of pairs)
    result.comparisons.push(yield* describePair(pair, coordinate, search));
  return result;
}
