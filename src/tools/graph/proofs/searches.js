// The engine's slower questions about the graph, as generators for `useSearch`.
import { nice } from "d3-array";
import { numberOf } from "../../../audio/numberForms.js";
import {
  Expr,
  searchInvestigation,
  searchSolutions,
  searchWindow,
} from "../../../engine/index.js";

export function* investigateAll({ inputs, options }) {
  const investigations = [];
  for (const input of inputs)
    investigations.push(yield* searchInvestigation(input, options));
  return investigations;
}

/** Where `input` meets each of `others` on the whole line, as lists of x. */
export function* findCrossings({ input, others }) {
  const crossings = [];
  for (const other of others) {
    const { features = [], period } = yield* searchInvestigation(
      Expr.difference(input, other),
      { allowDerivatives: false },
    );
    const zeros = period ? [] : features.filter(({ type }) => type === "zero");
    crossings.push(zeros.map(({ x }) => x));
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

/** Each inequality's `set`: on the whole line, or else, as for a wave, `isInView`. */
export function* solveAll({ inputs, from, to }) {
  const solutions = [];
  for (const input of inputs) {
    const whole = yield* searchSolutions([input], {});
    const set = !whole.needsInterval && setOf(whole);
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

const widened = (min, max, values) => {
  const [low, high] = [Math.min(min, ...values), Math.max(max, ...values)];
  if (low === min && high === max) return [min, max];
  const margin = (high - low) / 10;
  return nice(
    low < min ? low - margin : min,
    high > max ? high + margin : max,
    10,
  );
};

/** The window for the curves `inputs` and the `places`, which may be the `standard` one. */
export function* findWindow({ inputs, places, standard, prefersStandard }) {
  const current = prefersStandard ? standard : undefined;
  const fit = inputs.length > 0 ? yield* searchWindow(inputs, { current }) : {};
  const base = fit.isCurrentGood || fit.xMin === undefined ? standard : fit;
  const along = (axis) =>
    places.map((place) => place[axis]).filter(Number.isFinite);
  const [xMin, xMax] = widened(base.xMin, base.xMax, along("x"));
  const [yMin, yMax] = widened(base.yMin, base.yMax, along("y"));
  return { xMin, xMax, yMin, yMax };
}
