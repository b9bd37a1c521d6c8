import { giveUp } from "../outcome.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { smallestPeriod } from "./period.js";

const STEPS_TO_CLIP = 150_000;

const spanOf = (period) => ({ from: Real.of(0), to: Real.fromValue(period) });

const findingsWithin = (findings, { from, to }) =>
  findings.filter(
    ({ point }) =>
      Point.compare(point, from) >= 0 && Point.compare(point, to) < 0,
  );

/** The parts of these spans in the closed `period`; `onCut` marks an end that it cuts off. */
const clip = (spans, period, onCut = {}) =>
  spans.flatMap((span) => {
    const isLone = span.from === span.to;
    const [before, after] = [
      Point.compare(span.to, period.from),
      Point.compare(period.to, span.from),
    ];
    if (Math.min(before, after) < (isLone ? 0 : 1)) return [];
    return {
      ...span,
      ...(Point.compare(span.from, period.from) < 0 && {
        from: period.from,
        ...onCut.from,
      }),
      ...(Point.compare(span.to, period.to) > 0 && {
        to: period.to,
        ...onCut.to,
      }),
    };
  });

const INCLUDED = { from: { includesFrom: true }, to: { includesTo: true } };

/**
 * A curve that was explored around a period, cut down to its smallest one;
 * undefined if that is not proven.
 */
export function* cutToPeriod(curve) {
  const { expr, findings, search } = curve;
  if (!curve.isComplete) return undefined;
  search.allow(STEPS_TO_CLIP);
  const counts = yield* search.step(() => {
    const types = findingsWithin(findings, spanOf(curve.period)).map(
      ({ type }) => type,
    );
    return [...new Set(types)].map(
      (type) => types.filter((it) => it === type).length,
    );
  });
  const period =
    counts && (yield* smallestPeriod(expr, curve.period, counts, search));
  if (!period) return undefined;
  return yield* search.step(() => {
    const span = spanOf(period);
    // A stretch of zeros that runs over an edge would lose its start or its end.
    if (findings.some(({ to }) => to)) giveUp();
    return {
      ...curve,
      smallestPeriod: span.to,
      findings: findingsWithin(findings, span),
      trends: clip(curve.trends, span),
      bends: curve.bends && clip(curve.bends, span),
      domain: curve.domain && clip(curve.domain, span, INCLUDED),
    };
  });
}
