// Places for a curve of which nothing is proven, such as one of whole numbers.
import { spanOf } from "./frame.js";

const MAX_WHOLE = 1000;
const FIRST_FEW = 6;
const VISIBLE_SHARE = 0.002;
const NEAR_ZERO = Array.from({ length: 40 }, (_, i) => i / 2 - 9.75);

const placesAt = (xs, heightAt) =>
  xs.map((x) => ({ x, y: heightAt(x) })).filter(({ y }) => Number.isFinite(y));

/** The whole numbers at which a chance changes visibly; of anything larger, the first few. */
function* onWholeNumbers(heightAt) {
  const places = [];
  for (let x = 0; x <= MAX_WHOLE; x++) {
    places.push(...placesAt([x], heightAt));
    if (
      Math.abs(places[places.length - 1]?.y) > 1 &&
      places.length >= FIRST_FEW
    )
      return places;
    if (x % 20 === 19) yield;
  }
  const least = VISIBLE_SHARE * spanOf(places.map(({ y }) => y)).size;
  return places.filter(({ y }, i) =>
    [i - 1, i + 1].some((j) => Math.abs(places[j]?.y - y) > least),
  );
}

/** The `places` to show, and whether the curve `isDotted`: defined at whole numbers only. */
export function* sampleCurve(heightAt) {
  const between = placesAt(NEAR_ZERO, heightAt);
  if (between.length > 0) return { places: between };
  const places = yield* onWholeNumbers(heightAt);
  return { places, isDotted: places.length > 0 };
}
