import { runToEnd } from "../../budget.js";
import { searchCurves } from "../../integrating/searchCurves.js";
import { compile } from "../../notation/compile.js";
import { unlessStopped } from "../../outcome.js";
import { readFormula } from "../../reading/readCurve.js";
import { placesOf, spanOf } from "./frame.js";
import { isGoodWindow } from "./isGoodWindow.js";
import { meetingsOf, outlineOf } from "./landmarks.js";
import { sampleCurve } from "./sampled.js";

const MARGIN = 0.06;
const MAX_STEPS_ON_AXIS = 20;
const DEFAULT_REACH = 5;
// Past this many curves, only their own features count.
const MAX_CURVES_TO_PAIR = 6;
// Floats cannot draw a smaller share of a window's distance from 0.
const LEAST_SHARE = 1e-9;

/** [least, most] in round numbers around these values. */
const roundAround = ({ low, high, size }) => {
  const far = Math.max(-low, high);
  const margin =
    size > LEAST_SHARE * far ? MARGIN * size : far / 2 || DEFAULT_REACH;
  const least = (size + 2 * margin) / MAX_STEPS_ON_AXIS;
  const place = Math.floor(Math.log10(least));
  const digit = [1, 2, 5, 10].find((it) => it * 10 ** place >= least) ?? 10;
  const step = digit * 10 ** place;
  return [
    Math.floor((low - margin) / step),
    Math.ceil((high + margin) / step),
  ].map((count) => Number(`${count * digit}E${place}`));
};

/** The x-axis is shown where that costs little. */
const withAxis = (heights) => {
  const { low, high, size } = spanOf(heights);
  const isNear = size === 0 || Math.max(low, -high) <= size;
  return isNear ? [...heights, 0] : heights;
};

/** A wave that dies out one way grows the other way, and is shown from 0 on. */
const withoutSwelling = (outline) => {
  const [left, right] = outline.ends;
  if (!outline.isEndless || Boolean(left) === Boolean(right)) return outline;
  const isKept = ({ x }) => (right ? x >= 0 : x <= 0);
  return { ...outline, landmarks: outline.landmarks.filter(isKept) };
};

/** A line such as a cost is about x > 0, also if its zero lies at or left of the origin. */
const withPlacesAhead = (curves, places) => {
  const { high, size } = spanOf(places.map(({ x }) => x));
  const isLeftOnly = high === 0 && curves.every(({ isStraight }) => isStraight);
  if (size > 0 && !isLeftOnly) return places;
  const x = high + (size || 2 * DEFAULT_REACH);
  const ahead = curves
    .filter(({ heightAt }) => Math.abs(heightAt(x) - heightAt(high)) > 0)
    .map(({ heightAt }) => ({ x, y: heightAt(x) }));
  return [...places, ...ahead];
};

/** So is an average cost such as 4 + 1500/x, whose last landmark is a pole at 0. */
const placesPastPole = ({ landmarks, places, heightAt }) => {
  const { low, high } = spanOf(landmarks.map(({ x }) => x));
  const x = -spanOf(places.map((it) => it.x)).low;
  const endsAtPole =
    low < 0 &&
    high === 0 &&
    landmarks.some((it) => it.x === 0 && it.y === undefined);
  return endsAtPole && Number.isFinite(heightAt(x)) ? [{ x }] : [];
};

function* frameCurve(input, expr, options) {
  const heightAt =
    unlessStopped(() => compile(readFormula(input, options))) ?? (() => NaN);
  const bare = { expr, heightAt, landmarks: [], ends: [] };
  const curve = withoutSwelling({ ...bare, ...(yield* outlineOf(bare)) });
  const places = curve.isKnown ? placesOf(curve) : [];
  return places.length > 0
    ? { ...curve, places }
    : { ...bare, ...(yield* sampleCurve(heightAt)) };
}

/** `fitWindow` in short steps: a generator that returns the same result. */
export function* searchWindow(inputs, options = {}) {
  const all = [inputs].flat();
  const { exprs, ...failure } = yield* searchCurves(all, options);
  if (!exprs) return failure;

  const curves = [];
  for (const [i, expr] of exprs.entries())
    curves.push(yield* frameCurve(all[i], expr, options));
  const paired = curves.filter((it) => it.isKnown).slice(0, MAX_CURVES_TO_PAIR);
  const pairs = [];
  for (const [i, first] of paired.entries())
    for (const second of paired.slice(i + 1))
      pairs.push(yield* meetingsOf(first, second));

  const places = withPlacesAhead(curves, [
    ...curves.flatMap((curve) => curve.places),
    ...curves.flatMap(placesPastPole),
    ...pairs.flatMap(({ landmarks }) => landmarks),
  ]);
  const heights = places.map(({ y }) => y).filter(Number.isFinite);
  const spans = [places.map(({ x }) => x), withAxis(heights)].map(spanOf);
  const [[xMin, xMax], [yMin, yMax]] = spans.map(roundAround);
  if (heights.length === 0 || !Number.isFinite(xMax - xMin + yMax - yMin))
    return { noExactAnswer: true };

  const fitted = { xMin, xMax, yMin, yMax };
  const points = [...curves, ...pairs]
    .flatMap(({ landmarks }) => landmarks)
    .filter(
      ({ type }) => type !== "inflection" || options.allowDerivatives !== false,
    );
  return {
    ...fitted,
    points,
    ...(options.current && {
      isCurrentGood: isGoodWindow(options.current, fitted, curves, pairs),
    }),
  };
}

/** A window in round numbers that shows the features of all `inputs`, and little more. */
export const fitWindow = (inputs, options) =>
  runToEnd(searchWindow(inputs, options));
