import { runToEnd } from "../budget.js";
import { domainConditions } from "../domains/domain.js";
import { examineCurve } from "../features/curve.js";
import { report } from "../features/report.js";
import { searchCurve } from "../integrating/searchCurves.js";
import { unlessStopped } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import { coordinateOf, heightOf } from "../points/coordinates.js";
import * as Real from "../points/real.js";
import { examineWithBends } from "./bends.js";
import { examineEnds } from "./ends.js";
import { explore } from "./explore.js";
import { cutToPeriod } from "./onePeriod.js";
import { rangeOf } from "./range.js";
import { examineSymmetry } from "./symmetry.js";

const STEPS_PER_STAGE = 350_000;
const BENDS = { 1: "up", 0: "straight", [-1]: "down" };
const EVERYWHERE = [{ includesFrom: false, includesTo: false }];

const withoutUndefined = (record) =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== undefined),
  );

/** Leaves out the ends of a stretch that are unbounded. */
const bounded = ({ from, to, ...rest }) => ({
  ...(from.value > -Infinity && { from }),
  ...(to.value < Infinity && { to }),
  ...rest,
});

/** Each function turns one part of what was found into plain data, or stops. */
const writersFor = (expr, options) => {
  const coordinate = (real) => coordinateOf(real, options);
  const height = (bound) =>
    bound.point
      ? heightOf([expr], bound.point, options)
      : coordinate(bound.height);
  const stretch = (from, to, write, rest) => {
    const start = write(from);
    return bounded({
      from: start,
      to: to === from ? start : write(to),
      ...rest,
    });
  };
  return {
    coordinate,
    domain: ({ from, to, includesFrom, includesTo }) =>
      stretch(from, to, coordinate, { includesFrom, includesTo }),
    range: ({ from, to }) =>
      stretch(from, to, height, {
        includesFrom: from.isIncluded,
        includesTo: to.isIncluded,
      }),
    bend: ({ from, to, sign }) =>
      stretch(from, to, coordinate, { bend: BENDS[sign] }),
    line: (line) =>
      line && {
        slope: coordinate(line.slope),
        intercept: coordinate(line.intercept),
        ...(line.isOwnLine && { isOwnLine: true }),
      },
    symmetry: ({ type, x, y }) => ({
      type,
      x: coordinate(x),
      ...(y && { y: coordinate(y) }),
    }),
  };
};

const isUnbroken = (domain) =>
  domain?.length === 1 && domain[0].includesFrom && domain[0].includesTo;

/** The domain on the whole line, or else that in one period. */
const domainsOf = (explored, shown, write) => {
  if (unlessStopped(() => domainConditions(explored.expr))?.length === 0)
    return { domain: EVERYWHERE };
  if (!explored.period)
    return { domain: (explored.whole ?? explored).domain?.map(write) };
  const [first] = explored.domain ?? [];
  const { from, to } = explored.search.window;
  if (isUnbroken(explored.domain) && first.from === from && first.to === to)
    return { domain: EVERYWHERE };
  return {
    domainInPeriod: shown.smallestPeriod && shown.domain?.map(write),
  };
};

/** `investigate` in short steps: a generator that returns the same result. */
export function* searchInvestigation(input, options = {}) {
  const { expr, ...failure } = yield* searchCurve(input, options);
  if (!expr) return failure;
  const hasBends = options.allowDerivatives !== false;
  const examine = hasBends ? examineWithBends : examineCurve;
  const explored = yield* explore(expr, examine, STEPS_PER_STAGE);
  const { search } = explored;
  const shown = (explored.period && (yield* cutToPeriod(explored))) || explored;
  const isWhole = explored.period ? shown !== explored : !explored.isPartial;
  const ends = yield* examineEnds(explored);
  const symmetry = yield* examineSymmetry(shown);
  const listed = yield* report(
    [{ ...shown, functions: [0] }],
    [],
    search,
    options,
  );

  const write = writersFor(expr, options);
  const { step } = search;
  search.allow(STEPS_PER_STAGE);
  const result = withoutUndefined({
    features: listed.features,
    isComplete: isWhole && listed.isComplete,
    yIntercept: yield* step(() => {
      const height = valueAt(expr, Real.of(0));
      return height ? write.coordinate(height) : undefined;
    }),
    ...(yield* step(() => domainsOf(explored, shown, write.domain))),
    range: yield* step(() => rangeOf(explored, ends)?.map(write.range)),
    ends: withoutUndefined({
      left: yield* step(() => write.line(ends.left.line)),
      right: yield* step(() => write.line(ends.right.line)),
    }),
    trends: listed.curves[0].trends.map(bounded),
    concavity: yield* step(() => shown.bends?.map(write.bend)),
    symmetry: symmetry && (yield* step(() => write.symmetry(symmetry))),
    period: shown.smallestPeriod && write.coordinate(shown.smallestPeriod),
  });
  const isProven = {
    features: result.isComplete,
    domain: result.domain ?? result.domainInPeriod,
    range: result.range,
    left: "left" in result.ends,
    right: "right" in result.ends,
    concavity: !hasBends || (isWhole && shown.hasAllBends && result.concavity),
  };
  const unproven = Object.keys(isProven).filter((part) => !isProven[part]);
  return { ...result, unproven };
}

/** All that can be proven of one curve on the whole real line. */
export const investigate = (input, options) =>
  runToEnd(searchInvestigation(input, options));
