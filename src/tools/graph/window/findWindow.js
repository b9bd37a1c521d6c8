import { nice } from "d3-array";
import { searchWindow } from "../../../engine/index.js";
import { solveOnWholeLine } from "../proofs/searches.js";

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

/** The window for the curves `inputs`, the `inequalities` and the `places`. It may be the `standard` one. */
export function* findWindow(request) {
  const { inputs, inequalities, standard, prefersStandard } = request;
  const places = [...request.places];
  for (const inequality of inequalities)
    for (const { from, to } of (yield* solveOnWholeLine(inequality)) ?? [])
      places.push({ x: from?.value }, { x: to?.value });
  const current = prefersStandard ? standard : undefined;
  const fit = inputs.length > 0 ? yield* searchWindow(inputs, { current }) : {};
  const base = fit.isCurrentGood || fit.xMin === undefined ? standard : fit;
  const along = (axis) =>
    places.map((place) => place[axis]).filter(Number.isFinite);
  const [xMin, xMax] = widened(base.xMin, base.xMax, along("x"));
  const [yMin, yMax] = widened(base.yMin, base.yMax, along("y"));
  return { xMin, xMax, yMin, yMax };
}
