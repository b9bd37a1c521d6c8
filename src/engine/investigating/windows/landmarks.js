// What a window should hold, as floats. A landmark is { type, x, y }; an upright
// asymptote has no y. A curve is a prepared `expr` with its compiled `heightAt`.
import { difference } from "../../expr.js";
import * as Value from "../../numbers/value.js";
import { middle } from "../../points/interval.js";
import { zerosOf } from "../../signs/findZeros.js";
import { examineWithBends } from "../bends.js";
import { examineEnds } from "../ends.js";
import { explore } from "../explore.js";

const STEPS_PER_STAGE = 80_000;

const isFinitePlace = ({ x, y = 0 }) => Number.isFinite(x + y);

const heightsAt = ({ joint, height, point }, heightAt) => {
  if (!joint) return [height ? middle(height) : heightAt(middle(point))];
  const reached = [joint.value, joint.left, joint.right].filter(Boolean);
  return [...new Set(reached)].map((it) =>
    it.infinity ? undefined : middle(it),
  );
};

/** `heightAt` without the rounding error at a zero, which would pass for the curve's size. */
const exactAtZeros = (findings, heightAt) => {
  const zeros = new Set(
    findings
      .filter(({ type }) => type === "zero")
      .map(({ point }) => middle(point)),
  );
  return (x) => (zeros.has(x) ? 0 : heightAt(x));
};

const landmarksOf = (findings, heightAt) =>
  findings
    .flatMap((finding) => {
      const { type, point, to } = finding;
      if (to) return [point, to].map((end) => ({ type, x: middle(end), y: 0 }));
      return heightsAt(finding, heightAt).map((y) => ({
        type,
        x: middle(point),
        ...(y !== undefined && { y }),
      }));
    })
    .filter(isFinitePlace);

const lineOf = (line) =>
  line && !line.isOwnLine
    ? { slope: middle(line.slope), intercept: middle(line.intercept) }
    : undefined;

/** The `landmarks` of a curve, the asymptotes at its two `ends`, and its `period`. */
export function* outlineOf({ expr, heightAt }) {
  const curve = yield* explore(expr, examineWithBends, STEPS_PER_STAGE);
  const { left, right } = yield* examineEnds(curve);
  return {
    landmarks: landmarksOf(
      curve.findings,
      exactAtZeros(curve.findings, heightAt),
    ),
    ends: [left.line, right.line].map(lineOf),
    period: curve.period && Value.toNumber(curve.period),
    isEndless: Boolean(curve.mayBeEndless),
    isKnown: curve.trends.length > 0 || curve.findings.length > 0,
    isStraight:
      curve.hasAllBends && curve.bends.length === 1 && !curve.bends[0].sign,
  };
}

/** Where two curves meet, as far as that is proven. */
export function* meetingsOf(first, second) {
  function* examine(gap, search, steps) {
    search.allow(2 * steps);
    const { zeros, isComplete } = yield* zerosOf(gap, search);
    const type = "intersection";
    return {
      findings: zeros.map(({ point }) => ({ type, point })),
      isComplete,
    };
  }
  const { findings, period, mayBeEndless } = yield* explore(
    difference(first.expr, second.expr),
    examine,
    STEPS_PER_STAGE,
  );
  return {
    landmarks: landmarksOf(findings, first.heightAt),
    period: period && Value.toNumber(period),
    isEndless: Boolean(mayBeEndless),
  };
}
