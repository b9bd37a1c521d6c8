import { isSameNumber } from "../engine/index.js";
import { piecesOf } from "./pieces.js";
import {
  areComparable,
  heightAt,
  inflectionsOf,
  interleaved,
  isAllowed,
  isInView,
  isNear,
  mergeByX,
  uprightCrossingsOf,
} from "./points.js";

const featuresOf = (analysis, curves, index) =>
  (analysis.features ?? [])
    .filter(({ functions }) => functions.includes(index))
    .map((feature) => ({
      ...feature,
      other: curves[feature.functions.find((i) => i !== index)],
    }))
    .filter(({ other }) => !other || areComparable(curves[index], other));

/** `features`, with the `neighbour` of each endpoint where another piece takes over. */
const withNeighbours = (features, graph) => {
  const { analysis, curves, curve } = graph;
  const others = piecesOf(graph).filter((piece) => piece !== curve);
  const endsAt = (piece, place) =>
    featuresOf(analysis, curves, curves.indexOf(piece)).some(
      ({ type, x }) => type === "endpoint" && isSameNumber(x, place),
    );
  return features.map((feature) =>
    feature.type === "endpoint"
      ? { ...feature, neighbour: others.find((it) => endsAt(it, feature.x)) }
      : feature,
  );
};

/** What is proven of `curve` in the window, with its `points` from left to right. */
export const surveyOf = (graph) => {
  const { analysis, curves, curve, window } = graph;
  const index = curves.indexOf(curve);
  const shape = analysis.curves?.[index] ?? { trends: [] };
  const hasRivals = curves.some((other) => areComparable(curve, other));
  const features = featuresOf(analysis, curves, index).filter((feature) =>
    isAllowed(feature, graph),
  );
  const inView = (list) => list.filter(({ x }) => isInView(x, window));
  const withUprights = interleaved(
    withNeighbours(features, graph),
    inView(uprightCrossingsOf(graph)),
    isSameNumber,
  );
  return {
    points: mergeByX(
      interleaved(withUprights, inView(inflectionsOf(graph.outlook)), isNear),
    ),
    isComplete: Boolean(
      analysis.isComplete || (shape.isComplete && !hasRivals),
    ),
    isTooDetailed: Boolean(analysis.isTooDetailed && !shape.isComplete),
    domain: shape.domain,
    trends: shape.trends,
    yIntercept: shape.yIntercept,
  };
};

/** `situation` with another curve in the place of the selected one. */
export const seenFrom = (curve, situation) => {
  if (curve === situation.curve) return situation;
  const outlook = situation.outlooks?.[situation.curves.indexOf(curve)];
  const there = { ...situation, curve, outlook };
  return { ...there, survey: surveyOf(there) };
};

/** `situation` as seen from each piece of its graph. */
export const seenFromPieces = (situation) =>
  piecesOf(situation).map((piece) => seenFrom(piece, situation));

/** `situation` as seen from the piece that has a value at the exact `x`. */
export const seenAt = (x, situation) => {
  const { curve, angle } = situation;
  const pieces = piecesOf(situation);
  if (pieces.length === 1) return situation;
  const owner = [curve, ...pieces].find((it) => heightAt(it, x, angle).y);
  return seenFrom(owner ?? curve, situation);
};
