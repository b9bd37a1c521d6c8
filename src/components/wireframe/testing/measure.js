import { cross as pairsOf, pairs, range, sum } from "d3-array";
import { layOut } from "../layOut.js";
import { cross, distance, plus, sidesOf } from "../vectors.js";
import { MAX_TILT, TILT_STEP, TURN_STEP } from "../view.js";

export const lengthOf = (points) => sum(pairs(points, distance));

/** Of a flat polygon, in the plane or in space. */
export const areaOf = (polygon) => {
  const inSpace = polygon.map(([x, y, z = 0]) => [x, y, z]);
  return (
    Math.hypot(
      ...sidesOf(inSpace)
        .map(([a, b]) => cross(a, b))
        .reduce(plus),
    ) / 2
  );
};

/** Every seventh view that the buttons reach: some of each turn and each tilt. */
export const VIEWS = pairsOf(
  range(0, 360, TURN_STEP),
  range(-MAX_TILT, MAX_TILT + 1, TILT_STEP),
  (turn, tilt) => ({ turn, tilt }),
).filter((_, i) => i % 7 === 0);

/** What is wrong with a model's labels in the narrowest frame, at the largest text. */
export const labelFaults = (model, { view, highlight, height = 224 }) => {
  const width = 280;
  const picture = layOut({
    model,
    view,
    highlight,
    frame: { width, height },
    fontSize: 24,
  });
  const boxes = picture.labels.map(({ text, x, y, ...box }) => ({
    text,
    left: x - box.width / 2,
    right: x + box.width / 2,
    top: y - box.height / 2,
    bottom: y + box.height / 2,
  }));
  const due = model.parts.filter(
    (part) => part.label && (!part.isLabelOnDemand || part.id === highlight),
  );
  return [
    ...(boxes.length === due.length ? [] : ["a label is missing"]),
    ...boxes
      .filter(
        ({ left, right, top, bottom }) =>
          !(
            left >= 0 &&
            right <= width &&
            top >= 0 &&
            bottom <= picture.height
          ),
      )
      .map(({ text }) => `${text} leaves the frame`),
    ...boxes.flatMap((a, i) =>
      boxes
        .slice(i + 1)
        .filter(
          (b) =>
            a.left < b.right &&
            b.left < a.right &&
            a.top < b.bottom &&
            b.top < a.bottom,
        )
        .map((b) => `${a.text} overlaps ${b.text}`),
    ),
  ];
};
