// Where the caret, a tap and a stretch of text lie in a drawing from setLine.js.
import { least } from "d3-array";
import { isEmpty } from "./places.js";
import { stopIn } from "./stops.js";

// At the very edge of a fraction, a tap is for the stop beside it.
const RIM = 2;
// The caret keeps this share of the room to its left, once the line is too long.
const CARET_SHARE = 0.7;

const frameOf = ({ x, y, width, above, below }) => ({
  x,
  y: y - above,
  width,
  height: above + below,
});

export const frameOfPlace = (drawing, place) =>
  frameOf(drawing.places.get(place));

/** `{ x, y, size }`, where y is the middle of the caret. */
export const caretOf = (drawing, { place, index }) => {
  const { x, y, edges, size } = drawing.places.get(place);
  return { x: x + edges[index], y, size };
};

const distanceTo = (frame, { x, y }) =>
  Math.hypot(
    Math.max(frame.x - x, 0, x - frame.x - frame.width),
    2 * Math.max(frame.y - y, 0, y - frame.y - frame.height),
  );

/** The stop that a tap at `point` means. */
export const stopNear = (drawing, outline, point, place = outline) => {
  const { x, edges } = drawing.places.get(place);
  const along = point.x - x;
  const hit = place.items.find(
    ({ places }, i) =>
      places && along > edges[i] + RIM && along < edges[i + 1] - RIM / 2,
  );
  if (hit) {
    const nearest = least(hit.places, (inner) =>
      distanceTo(frameOfPlace(drawing, inner), point),
    );
    return stopNear(drawing, outline, point, nearest);
  }
  const index = least(edges.keys(), (i) => Math.abs(edges[i] - along));
  return stopIn(outline, place, index);
};

/** The frames of the largest items within `range`, or else of the smallest that it touches. */
export const framesOf = (drawing, { start, end }) => {
  const within = [];
  for (const placed of drawing.items) {
    const { item } = placed;
    const isCovered = item.start < (within.at(-1)?.item.end ?? 0);
    if (item.start >= start && item.end <= end && !isCovered)
      within.push(placed);
  }
  if (within.length) return within.map(frameOf);
  const box = [...drawing.places.values()].find(
    ({ place }) => isEmpty(place) && place.start >= start && place.start <= end,
  );
  const touched = drawing.items.filter(
    ({ item }) => item.start <= start && item.end >= start,
  );
  return (box ? [box] : touched.slice(-1)).map(frameOf);
};

/** How far something of `length` is scrolled in `room`, to show the caret `at`. */
export const scrollFor = (at, length, room) =>
  Math.max(0, Math.min(at - room * CARET_SHARE, length - room));
