import { solve } from "../../engine/index.js";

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

/**
 * Solves the lines that are not blank. It gives a `verdict` with the engine's
 * answer, or a `failure` with the `line` that it is about, or nothing at all.
 */
export const solveLines = ({ equations, angle }) => {
  const lines = equations.flatMap((text, line) => (text.trim() ? [line] : []));
  if (lines.length === 0) return {};
  const outcome = solve(
    lines.map((line) => equations[line]),
    { language: "neutral", angle },
  );
  const { exact, prefersDecimal } = outcome;
  if (exact) return { ...exact, prefersDecimal, verdict: verdictOf(exact) };
  return outcome.error
    ? { failure: outcome, line: lines[outcome.index] }
    : { verdict: "unsolved" };
};
