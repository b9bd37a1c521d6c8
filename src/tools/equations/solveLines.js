import { refuse } from "../../components/answers/refuse.js";
import { searchSolutions } from "../../engine/index.js";

const isWholeLine = ({ from, to }) => !from && !to;

const verdictOf = ({ solutions, families, intervals, isInfinite }) => {
  if (!isInfinite) return solutions.length > 0 ? "some" : "none";
  if (
    intervals.some(isWholeLine) ||
    families.some(({ values }) => Object.keys(values).length === 0)
  )
    return "all";
  return families.length + intervals.length > 0 ? "many" : "unlisted";
};

const nameVerdict = ({ exact, isInequality }, { unknown }) => {
  if (!exact) return "unsolved";
  const verdict = verdictOf(exact);
  if (verdict !== "many") return verdict;
  if (unknown) return "forLetter";
  return isInequality ? "holds" : verdict;
};

/**
 * Solves what readQuestion read, in steps. It gives a `verdict` with the
 * engine's answer, or a `failure`, perhaps with the `line` that it is about, or
 * nothing at all.
 */
export function* solveLines({ question, angle, allowDerivatives }) {
  const { lines, texts, hasUnit, unknown, offersInterval, bounds } = question;
  if (lines.length === 0) return {};
  // A wrong guess at the unit gives a number that looks as good as the right one.
  if (hasUnit && !angle) return { needsUnit: true };
  if (offersInterval && !bounds.values) return { hasFaultyBounds: true };
  const { from, to } = offersInterval ? bounds.values : {};
  const interval = from && to ? { from, to } : undefined;

  const outcome = yield* searchSolutions(texts, {
    language: "neutral",
    angle: angle ?? "rad",
    allowDerivatives,
    unknown,
    ...interval,
  });
  if (outcome.reason === "emptyWindow")
    return { failure: refuse("equations.emptyInterval") };
  if (outcome.error) return { failure: outcome, line: lines[outcome.index] };
  const { exact, ...rest } = outcome;
  return {
    ...rest,
    ...exact,
    verdict: nameVerdict(outcome, question),
    unknown,
    interval,
    unit: hasUnit ? angle : undefined,
    angleLetters: question.angleLetters,
  };
}
