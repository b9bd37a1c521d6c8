import { least, range } from "d3-array";
import { dotsOf } from "../../../audio/dots.js";
import { TARGET } from "../../../theme.js";
import { visibleFeatures } from "./scene.js";

const REACH = TARGET / 2;
// A feature wins over the curve that runs through it, unless that is much nearer.
const FEATURE_REACH = 16;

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
  const samples = curves.flatMap((curve) =>
    (curve.isDiscrete
      ? dotsOf(curve, window)
      : around.map((x) => ({ x, y: curve.valueAt(x) }))
    ).map((place) => ({ ...place, key: curve.key })),
  );
  return nearest(marks, FEATURE_REACH) ?? nearest(samples, REACH);
};
