import { spanOf } from "./frame.js";

// In a window this many times as large, a curve's story is a few pixels.
const MAX_ZOOM = 200;
const SAMPLES = 47;
const FEWEST_SAMPLES_SHOWN = 4;
const LEAST_HEIGHT_SHARE = 0.06;
const LEAST_TOP_SHARE = 0.025;
const EDGE_SHARE = 0.025;

const holds = ({ xMin, xMax, yMin, yMax }, { x = xMin, y = yMin }) =>
  xMin <= x && x <= xMax && yMin <= y && y <= yMax;

/** Of a wave, any one of a landmark's repeats will do. */
const holdsLandmarks = (window, { landmarks, period, isEndless }) =>
  isEndless ||
  landmarks.every(({ x, y }) => {
    const turns = period ? Math.floor((x - window.xMin) / period) : 0;
    return holds(window, { x: turns ? x - turns * period : x, y });
  });

const samplesOf = ({ xMin, xMax }, { heightAt }) =>
  Array.from({ length: SAMPLES }, (_, i) => {
    const x = xMin + ((i + 0.5) * (xMax - xMin)) / SAMPLES;
    return { x, y: heightAt(x) };
  }).filter(({ y }) => !Number.isNaN(y));

const shows = (window, curve) => {
  const { landmarks, ends, places, isDotted, isStraight } = curve;
  const intercept = isStraight && places.find(({ x }) => x === 0);
  if (isDotted || (intercept && !holds(window, intercept))) return false;
  const samples = samplesOf(window, curve);
  return (
    (places.length === 0 ||
      [...landmarks, ...samples].some(
        (place) => place.y !== undefined && holds(window, place),
      )) &&
    ends.every((it) => it?.slope !== 0 || holds(window, { y: it.intercept }))
  );
};

/** Whether every curve that rises or falls looks flat, or is a sliver that leaves the window at once. */
const hidesShapes = (window, curves) => {
  const verdicts = curves.flatMap((curve) => {
    const samples = samplesOf(window, curve);
    const { size } = spanOf([...samples, ...curve.landmarks].map(({ y }) => y));
    if (size === 0) return [];
    const shown = samples.filter((place) => holds(window, place));
    return (
      size < LEAST_HEIGHT_SHARE * (window.yMax - window.yMin) ||
      shown.length < Math.min(FEWEST_SAMPLES_SHOWN, samples.length)
    );
  });
  return verdicts.length > 0 && verdicts.every(Boolean);
};

const isTop = ({ type }) => type === "minimum" || type === "maximum";

/** Whether a branch barely enters the window, or all that happens lies within a few pixels' height. */
const hidesTops = ({ yMin, yMax }, { landmarks, isEndless }) => {
  const [height, tops] = [yMax - yMin, landmarks.filter(isTop)];
  const roomOf = ({ type, y }) => (type === "minimum" ? yMax - y : y - yMin);
  const { size } = spanOf(landmarks.map(({ y }) => y));
  const isFlat = size > 0 && size < LEAST_TOP_SHARE * height;
  return (
    !isEndless &&
    tops.some((top) => isFlat || roomOf(top) < EDGE_SHARE * height)
  );
};

const hasDetail = ({ landmarks }) =>
  landmarks.some(({ x }) => x !== landmarks[0].x);

const isTooFarOut = (window, fitted) =>
  window.xMax - window.xMin > MAX_ZOOM * (fitted.xMax - fitted.xMin) ||
  window.yMax - window.yMin > MAX_ZOOM * (fitted.yMax - fitted.yMin);

/** Whether `window` shows each curve, at a size that can be seen, and cuts off no proven feature. */
export const isGoodWindow = (window, fitted, curves, pairs) =>
  !(curves.some(hasDetail) && isTooFarOut(window, fitted)) &&
  !hidesShapes(window, curves) &&
  !curves.every(
    (curve) => hidesTops(window, curve) && !hidesTops(fitted, curve),
  ) &&
  curves.every((curve) => shows(window, curve)) &&
  [...curves, ...pairs].every((part) => holdsLandmarks(window, part));
