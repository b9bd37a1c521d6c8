// The engine's slower questions about the graph, as generators for `useSearch`.
import { numberOf } from "../../../audio/numberForms.js";
import {
  Expr,
  searchInvestigation,
  searchSolutions,
} from "../../../engine/index.js";

export function* investigateAll({ inputs, options }) {
  const investigations = [];
  for (const input of inputs)
    investigations.push(yield* searchInvestigation(input, options));
  return investigations;
}

const isPartlyZero = ({ type, x, to }) =>
  type === "zeroStretch" && [x, to].some(({ value }) => Number.isFinite(value));

/** Where each of the `pairs` of curves meets on the whole line, or in one `period`. */
export function* findCrossings({ pairs }) {
  const crossings = [];
  for (const pair of pairs) {
    const {
      features = [],
      period,
      isComplete,
    } = yield* searchInvestigation(Expr.difference(...pair), {
      allowDerivatives: false,
    });
    crossings.push({
      places: features.filter(({ type }) => type === "zero").map(({ x }) => x),
      period,
      isComplete: isComplete && !features.some(isPartlyZero),
    });
  }
  return crossings;
}

const setOf = ({ exact, roundedSet }) => {
  if (!exact || exact.families.length > 0) return roundedSet;
  const intervals = exact.intervals.map(({ from, to, hasFrom, hasTo }) => ({
    from: from && numberOf(from),
    to: to && numberOf(to),
    includesFrom: hasFrom,
    includesTo: hasTo,
  }));
  const points = exact.solutions.map(({ x }) => ({
    from: numberOf(x),
    to: numberOf(x),
    includesFrom: true,
    includesTo: true,
  }));
  const startOf = ({ from }) => from?.value ?? -Infinity;
  return [...intervals, ...points].sort((a, b) => startOf(a) - startOf(b));
};

/** The intervals where an inequality holds, if they can all be listed. */
export function* solveOnWholeLine(input) {
  const outcome = yield* searchSolutions([input], {});
  return outcome.needsInterval ? undefined : setOf(outcome);
}

/** Each inequality's `set`: on the whole line, or else, as for a wave, `isInView`. */
export function* solveAll({ inputs, from, to }) {
  const solutions = [];
  for (const input of inputs) {
    const set = yield* solveOnWholeLine(input);
    solutions.push(
      set
        ? { set }
        : {
            set: setOf(yield* searchSolutions([input], { from, to })),
            isInView: true,
          },
    );
  }
  return solutions;
}
