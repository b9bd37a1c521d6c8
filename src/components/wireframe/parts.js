import {
  arc,
  between,
  centreOf,
  closed,
  minus,
  plus,
  polar,
  spread,
  times,
  unit,
} from "./vectors.js";

// A drawing is a list of parts. Parts that share an `id` are highlighted
// together. `label` is set beside `anchor`, or on it if `isLabelCentred`.

const middleOf = (points) =>
  between(
    points[Math.floor((points.length - 1) / 2)],
    points[Math.floor(points.length / 2)],
  );

const stroke = (kind) => (points, options) => ({
  kind,
  points,
  anchor: middleOf(points),
  ...options,
});

export const edge = stroke("edge");

/** An edge in the brand colour. */
export const accent = stroke("accent");

/** A thin line: an axis, a mark or a fold. */
export const fine = stroke("fine");

/** A dotted construction line, such as a height. */
export const guide = stroke("guide");

export const gridLine = stroke("grid");

/** A line that is there only while it is highlighted. */
export const trace = stroke("trace");

/** The options for a part that shows its letter and is highlighted by it. */
export const named = (letter) => ({ id: letter, label: letter });

/** As `named`, but the letter shows only while the part is highlighted. */
export const namedOnDemand = (letter) => ({
  ...named(letter),
  isLabelOnDemand: true,
});

export const outline = (polygon) => edge(closed(polygon));

export const point = (position, options) => ({
  kind: "point",
  points: [position],
  anchor: position,
  ...options,
});

/** With `facing`, a direction, it shows only to an eye on that side. */
export const text = (position, label, facing) => ({
  kind: "text",
  facing,
  points: [position],
  anchor: position,
  label,
});

/** A polygon that is always tinted. */
export const shade = (polygon) => ({ kind: "shade", points: polygon });

const region = (kind) => (letter, points, options) => ({
  kind,
  points,
  anchor: centreOf(points),
  isLabelCentred: true,
  ...namedOnDemand(letter),
  ...options,
});

/** A polygon that is hatched while it is highlighted. */
export const area = region("area");

/** The outside of a convex solid, apart from the polygons in `except`. */
export const surface = region("surface");

/** The inside of a convex solid. */
export const volume = region("volume");

/** A line in short pieces, of which a solid may hide some. */
export const inPieces = (from, to, count = 16) =>
  spread(0, 1, count).map((share) => between(from, to, share));

export const rightAngle = (corner, first, second, size) => {
  const [along, across] = [first, second].map((end) =>
    times(unit(minus(end, corner)), size),
  );
  return stroke("mark")([
    plus(corner, along),
    plus(plus(corner, along), across),
    plus(corner, across),
  ]);
};

/** The flat angle at `corner`, anticlockwise from `first` to `second`. */
export const angleMark = (corner, first, second, radius, options) => {
  const [from, end] = [first, second].map(([x, y]) =>
    Math.atan2(y - corner[1], x - corner[0]),
  );
  const to = end > from ? end : end + 2 * Math.PI;
  return stroke("mark")(arc(corner, radius, from, to), {
    anchor: plus(corner, polar(radius * 1.6, (from + to) / 2)),
    isLabelCentred: true,
    ...options,
  });
};
