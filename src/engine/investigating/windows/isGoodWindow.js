// In a window this many times as large, a curve's story is a few pixels.
const MAX_ZOOM = 200;
const SAMPLES = 47;

const holds = ({ xMin, xMax, yMin, yMax }, { x = xMin, y = yMin }) =>
  xMin <= x && x <= xMax && yMin <= y && y <= yMax;

/** Of a wave, any one of a landmark's repeats will do. */
const holdsLandmarks = (window, { landmarks, period, isEndless }) =>
  isEndless ||
  landmarks.every(({ x, y }) => {
    const turns = period ? Math.floor((x - window.xMin) / period) : 0;
    return holds(window, { x: turns ? x - turns * period : x, y });
  });

const shows = (window, curve) => {
  const { heightAt, landmarks, ends, places, isDotted } = curve;
  if (isDotted) return false;
  const stride = (window.xMax - window.xMin) / SAMPLES;
  const samples = Array.from({ length: SAMPLES }, (_, i) => {
    const x = window.xMin + (i + 0.5) * stride;
    return { x, y: heightAt(x) };
  });
  return (
    (places.length === 0 ||
      [...landmarks, ...samples].some(
        (place) => place.y !== undefined && holds(window, place),
      )) &&
    ends.every((it) => it?.slope !== 0 || holds(window, { y: it.intercept }))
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
  curves.every((curve) => shows(window, curve)) &&
  [...curves, ...pairs].every((part) => holdsLandmarks(window, part));
