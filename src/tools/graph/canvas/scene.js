// The graph as the plot takes it.
import { sort } from "d3-array";
import { asymptotesOf } from "../../../audio/asymptotes.js";
import { dotsOf } from "../../../audio/dots.js";
import { inflectionsOf } from "../../../audio/points.js";
import {
  dotsFor,
  endMarks,
  placedFeatures,
  tracingHints,
} from "../../../components/plot/featureDrawing.js";
import { isWaveInRadians } from "../lines/curveKinds.js";

// More upright asymptotes than this would be a grey wall.
const MOST_ASYMPTOTES = 40;

const uprightAt = (x, { yMin, yMax }) => [yMin, yMax].map((y) => ({ x, y }));

const across = ({ slope, intercept }, { xMin, xMax }) =>
  [xMin, xMax].map((x) => ({ x, y: slope.value * x + intercept.value }));

const asymptotesFor = ({ features, investigations, curves }, index, window) => {
  const places = features.filter(
    ({ type, functions }) => type === "asymptote" && functions[0] === index,
  );
  const lines = [
    ...(places.length > MOST_ASYMPTOTES ? [] : places).map(({ x }) =>
      uprightAt(x.value, window),
    ),
    ...asymptotesOf(investigations[index] ?? {}).map((line) =>
      across(line, window),
    ),
  ];
  const { colour } = curves[index].look;
  return lines.length > 0
    ? { lines, colour, dash: "dotted", isThin: true, testID: "asymptotes" }
    : [];
};

const linesOf = (graph, { tangent }, window) => [
  ...graph.curves.flatMap(({ valueAt, look, isDiscrete }, index) =>
    isDiscrete
      ? []
      : { at: valueAt, ...look, ...tracingHints(graph.features, index) },
  ),
  ...graph.uprights.map(({ x, look }) => ({
    points: uprightAt(x.value, window),
    ...look,
  })),
  ...graph.curves.flatMap((_, index) => asymptotesFor(graph, index, window)),
  ...(tangent
    ? [{ points: across(tangent, window), isThin: true, testID: "tangent" }]
    : []),
];

/** The features of curve `index` that can be seen and tapped. */
export const visibleFeatures = (
  { curves, features, investigations },
  index,
) => [
  ...placedFeatures(features, curves, index),
  ...inflectionsOf(investigations[index]),
];

const dotSetsOf = (graph, window) =>
  graph.curves.map((curve, index) => ({
    colour: curve.look.colour,
    points: curve.isDiscrete
      ? dotsOf(curve, window)
      : dotsFor(visibleFeatures(graph, index)),
  }));

const marksOf = ({ curves, features, points }) => [
  // Where two pieces meet, the end of one fills the open circle of the other.
  ...sort(
    curves.flatMap(({ look: { colour } }, index) =>
      endMarks(features, index).map((mark) => ({ ...mark, colour })),
    ),
    ({ isOpen }) => !isOpen,
  ),
  ...points
    .filter(({ mark }) => mark)
    .map(({ mark: { name, x, y } }) => ({
      x: x.value,
      y: y.value,
      label: name,
    })),
];

/** The plot's props for `graph` and what the audio graph has `drawn`, in any `window`. */
export const sceneOf = (graph, drawn, window) => ({
  curves: linesOf(graph, drawn, window),
  dots: dotSetsOf(graph, window),
  marks: marksOf(graph),
  xTicks: [...graph.curves, ...graph.inequalities].some(({ expr }) =>
    isWaveInRadians(expr),
  )
    ? "pi"
    : undefined,
});
