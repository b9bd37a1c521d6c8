import {
  readFields,
  readNumber,
} from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import { toFloat } from "../../../engine/index.js";
import { asTyped } from "../asTyped.js";

export const STANDARD_EDGES = {
  xMin: "-10",
  xMax: "10",
  yMin: "-10",
  yMax: "10",
};

/** The window is fitted once no key has come for this long. */
export const TYPING_PAUSE_MS = 300;

const AXES = [
  ["xMin", "xMax"],
  ["yMin", "yMax"],
];

const LARGEST = 1e100;
const NARROWEST = 1e-100;
// A float tells about 16 digits apart, and the pixels need three of them.
const NARROWEST_SHARE = 2e-13;

/** Why an axis cannot run from `min` to `max`, if it cannot. */
export const problemOf = (min, max) => {
  const size = Math.max(Math.abs(min), Math.abs(max));
  if (!(size <= LARGEST)) return "tooFar";
  if (max <= min) return "reversed";
  const isTooNarrow = max - min < Math.max(NARROWEST, size * NARROWEST_SHARE);
  return isTooNarrow ? "tooNarrow" : undefined;
};

/**
 * Edges are kept as text, so that a zero at a typed edge such as 2π counts.
 * Gives the `outcomes` by edge, and if none fails `{ window, from, to }`.
 */
export const readWindow = (edges) => {
  const { outcomes, values } = readFields(edges, (text) =>
    readNumber(text, { isReal: true, angle: "rad" }),
  );
  if (!values) return { outcomes };
  const window = Object.fromEntries(
    AXES.flat().map((edge) => [edge, toFloat(values[edge])]),
  );
  for (const [min, max] of AXES) {
    const problem = problemOf(window[min], window[max]);
    if (problem)
      return {
        outcomes: { ...outcomes, [max]: refuse(`graph.errors.${problem}`) },
      };
  }
  return { outcomes, window, from: values.xMin, to: values.xMax };
};

/** Short decimals around the same centre, so that zooming does not drift. */
const roundedEdges = (min, max) => {
  const unit = 10 ** (Math.floor(Math.log10(max - min)) - 3);
  const [centre, half] = [max + min, max - min].map((twice) =>
    Math.round(twice / 2 / unit),
  );
  return [centre - half, centre + half].map((units) =>
    asTyped(Number((units * unit).toPrecision(15))),
  );
};

/** The edges for `window`. An axis that has not moved keeps its text. */
export const edgesFor = (window, edges) => {
  const before = readWindow(edges).window;
  const moved = { ...edges };
  for (const [min, max] of AXES) {
    if (window[min] === before[min] && window[max] === before[max]) continue;
    [moved[min], moved[max]] = roundedEdges(window[min], window[max]);
  }
  return readWindow(moved).window ? moved : edges;
};
