// Points are arrays of floats, [x, y] or [x, y, z]. They serve drawing only.

export const plus = (a, b) => a.map((value, i) => value + b[i]);

export const minus = (a, b) => a.map((value, i) => value - b[i]);

export const times = (a, factor) => a.map((value) => value * factor);

export const dot = (a, b) =>
  a.reduce((total, value, i) => total + value * b[i], 0);

export const cross = ([ax, ay, az], [bx, by, bz]) => [
  ay * bz - az * by,
  az * bx - ax * bz,
  ax * by - ay * bx,
];

export const distance = (a, b) => Math.hypot(...minus(a, b));

export const unit = (a) => times(a, 1 / Math.hypot(...a));

export const between = (a, b, share = 0.5) =>
  a.map((value, i) => value + (b[i] - value) * share);

export const centreOf = (points) =>
  times(points.reduce(plus), 1 / points.length);

export const polar = (radius, angle) => [
  radius * Math.cos(angle),
  radius * Math.sin(angle),
];

/** `count` + 1 evenly spaced numbers, both ends included. */
export const spread = (from, to, count) =>
  Array.from({ length: count + 1 }, (_, i) => from + ((to - from) * i) / count);

const ARC_STEP = Math.PI / 36;

export const anglesBetween = (from, to) =>
  spread(from, to, Math.max(2, Math.ceil(Math.abs(to - from) / ARC_STEP)));

export const arc = (centre, radius, from = 0, to = 2 * Math.PI) =>
  anglesBetween(from, to).map((angle) => plus(centre, polar(radius, angle)));

export const closed = (points) => [...points, points[0]];

/** Each point with the next, round the polygon. */
export const sidesOf = (polygon) =>
  polygon.map((point, i) => [point, polygon[(i + 1) % polygon.length]]);
