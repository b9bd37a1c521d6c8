import { max, pairs } from "d3-array";
import {
  accent,
  fine,
  inPieces,
  point,
  shade,
  text,
} from "../../../components/wireframe/parts.js";
import { revolved } from "../../../components/wireframe/roundSolids.js";
import { spread } from "../../../components/wireframe/vectors.js";
import { compile, toFloat } from "../../../engine/index.js";

// Closer together at the ends, where a root makes the graph steep.
const SHARES = spread(0, Math.PI, 96).map((angle) => (1 - Math.cos(angle)) / 2);

// The greatest radius as a share of the length, beyond which true scale shows nothing.
const THINNEST = 0.1;
const WIDEST = 1;

const OVERHANG = 0.25;

const MOST_JUMPS = 12;

const samplerOf = (formula, from, to) => {
  const f = compile(formula);
  const at = (share) => f(from + (to - from) * share);
  // Rounding can put an end such as √2 just outside the domain.
  return (share) =>
    Number.isNaN(at(share)) ? at(share + (0.5 - share) * 1e-9) : at(share);
};

/** Whether the graph often strays from the chords between samples, so that they would mislead. */
const isTooWiggly = (at, highest) =>
  pairs(SHARES).filter(
    ([a, b]) => Math.abs(at((a + b) / 2) - (at(a) + at(b)) / 2) > highest / 10,
  ).length > MOST_JUMPS;

/** The solid with its x-axis to the right and length 1, if floats can draw it. */
export const revolutionModel = ({ formula, from, to }) => {
  const [start, end] = [toFloat(from), toFloat(to)];
  const at = samplerOf(formula, start, end);
  const values = SHARES.map(at);
  const highest = max(values, Math.abs);
  const trueRadius = highest / (end - start);
  if (
    !values.every(Number.isFinite) ||
    !(trueRadius >= 0) ||
    isTooWiggly(at, highest)
  )
    return undefined;

  const radius = Math.min(WIDEST, Math.max(THINNEST, trueRadius));
  const graph = SHARES.map((share, i) => [
    0,
    share,
    highest && (values[i] / highest) * radius,
  ]);
  const origin = -start / (end - start);
  const hasYAxis = origin > -0.6 && origin < 1.6;
  const ends = hasYAxis ? [0, 1, origin] : [0, 1];
  const xTip = [0, Math.max(...ends) + OVERHANG * (1 + radius), 0];
  const yTip = [0, origin, radius + OVERHANG / 2];

  return {
    body: revolved(
      graph.map(([, along, y]) => [along, Math.abs(y)]),
      "y",
    ),
    parts: [
      shade([[0, 0, 0], ...graph, [0, 1, 0]]),
      accent(graph, { isNeverHidden: true }),
      fine(inPieces([0, Math.min(...ends) - OVERHANG / 2, 0], xTip, 64)),
      point([0, 0, 0], { label: "a" }),
      point([0, 1, 0], { label: "b" }),
      text(xTip, "x"),
      ...(hasYAxis
        ? [fine(inPieces([0, origin, -yTip[2]], yTip, 32)), text(yTip, "y")]
        : []),
    ],
    view: { turn: 15, tilt: 10 },
    isStretched: highest > 0 && radius !== trueRadius,
  };
};
