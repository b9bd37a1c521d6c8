import { least, range, ticks } from "d3-array";
import { dotsOf } from "../../../audio/dots.js";
import { TARGET } from "../../../theme.js";
import { visibleFeatures } from "./scene.js";

const REACH = TARGET / 2;
// A feature wins over the curve that runs through it, unless that is much nearer.
const FEATURE_REACH = 16;
// Likewise a round x, since no finger can tell 1 from 0.95.
const ROUND_REACH = 8;
const ROUNDS_ACROSS = 20;

/** The `{ key, x, feature }` of the curve under a `finger`, in pixels on a plot of `size`. */
export const pick = (finger, graph, size) => {
  const { curves, window } = graph;
  const perX = size.width / (window.xMax - window.xMin);
  const perY = size.height / (window.yMax - window.yMin);
  const distanceTo = ({ x, y }) =>
    Math.hypot(
      (x - window.xMin) * perX - finger.x,
      (window.yMax - y) * perY - finger.y,
    );
  const nearest = (places, reach) =>
    least(
      places.filter((place) => distanceTo(place) <= reach),
      distanceTo,
    );

  const marks = curves.flatMap(({ key }, index) =>
    visibleFeatures(graph, index).map((feature) => ({
      ...{ key, feature },
      x: feature.x.value,
      y: feature.y.value,
    })),
  );
  const around = range(-REACH, REACH, 0.25).map(
    (by) => window.xMin + (finger.x + by) / perX,
  );
  const placesAt = (xs) =>
    curves.flatMap((curve) =>
      (curve.isDiscrete
        ? dotsOf(curve, window)
        : xs.map((x) => ({ x, y: curve.valueAt(x) }))
      ).map((place) => ({ ...place, key: curve.key })),
    );
  const rounds = ticks(window.xMin, window.xMax, ROUNDS_ACROSS);
  return (
    nearest(marks, FEATURE_REACH) ??
    nearest(placesAt(rounds), ROUND_REACH) ??
    nearest(placesAt(around), REACH)
  );
};
