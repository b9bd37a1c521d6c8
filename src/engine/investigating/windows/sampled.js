// Places for a curve of which nothing is proven, such as one of whole numbers.
import { spanOf } from "./frame.js";

const MAX_WHOLE = 1000;
const FIRST_FEW = 6;
const MAX_COUNTS = 25;
const SOARING = 1e6;
const VISIBLE_SHARE = 0.002;
const NEAR_ZERO = Array.from({ length: 40 }, (_, i) => i / 2 - 9.75);

const placesAt = (xs, heightAt) =>
  xs.map((x) => ({ x, y: heightAt(x) })).filter(({ y }) => Number.isFinite(y));

/** Chances are followed to their end; counts for a while, or until they soar. */
const areEnough = (places) => {
  const { low, high } = spanOf(places.slice(-MAX_COUNTS).map(({ y }) => y));
  const size = Math.max(-low, high);
  return places.length >= (size > SOARING ? FIRST_FEW : MAX_COUNTS) && size > 1;
};

/** The whole numbers at which the height changes visibly, and the first of a count. */
function* onWholeNumbers(heightAt) {
  const places = [];
  for (let x = 0; x <= MAX_WHOLE && !areEnough(places); x++) {
    places.push(...placesAt([x], heightAt));
    if (x % 20 === 19) yield;
  }
  const { size } = spanOf(places.map(({ y }) => y));
  const isVisible = ({ y }, i) =>
    [i - 1, i + 1].some(
      (j) => Math.abs(places[j]?.y - y) > VISIBLE_SHARE * size,
    );
  return places.filter((it, i) => isVisible(it, i) || (i === 0 && size > 1));
}

/** The `places` to show, and whether the curve `isDotted`: defined at whole numbers only. */
export function* sampleCurve(heightAt) {
  const between = placesAt(NEAR_ZERO, heightAt);
  if (between.length > 0) return { places: between };
  const places = yield* onWholeNumbers(heightAt);
  return { places, isDotted: places.length > 0 };
}
