import { fine, guide, named, point, rightAngle, trace } from "./parts.js";
import { cuboid, prism, pyramid, rectangle } from "./polyhedra.js";
import { frustum } from "./roundSolids.js";
import { distance, polar } from "./vectors.js";
import { START_VIEW } from "./view.js";

// The solids with their measures lettered. A model is `{ body, parts }`.

const ORIGIN = [0, 0, 0];

const measure = (letter, from, to) => trace([from, to], named(letter));

/** A point of a rim, at the right of the drawing before it is turned. */
const onRim = (radius, height) => [
  ...polar(radius, ((START_VIEW.turn + 90) * Math.PI) / 180),
  height,
];

export const radiusLine = (letter, radius, height) => [
  guide([[0, 0, height], onRim(radius, height)], named(letter)),
  point([0, 0, height]),
];

/** The height on the z-axis, square to the line towards `foot`. */
const heightLine = (height, foot) => [
  guide([ORIGIN, [0, 0, height]], named("h")),
  rightAngle(
    ORIGIN,
    foot,
    [0, 0, height],
    0.16 * Math.min(height, distance(ORIGIN, foot)),
  ),
];

export const cuboidModel = ({ a, b, c }, letters = ["a", "b", "c"]) => ({
  body: cuboid(b, a, c),
  parts: [
    measure(letters[0], [b, 0, 0], [b, a, 0]),
    measure(letters[1], [b, a, 0], [0, a, 0]),
    measure(letters[2], [0, a, 0], [0, a, c]),
  ],
});

export const cubeModel = ({ a }) =>
  cuboidModel({ a, b: a, c: a }, ["a", "a", "a"]);

/** The triangle with side b on the x-axis, c from the origin and a opposite. */
export const triangleWithSides = ({ a, b, c }) => {
  const x = (b * b + c * c - a * a) / (2 * b);
  return [
    [0, 0],
    [b, 0],
    [x, Math.sqrt(Math.max(0, c * c - x * x))],
  ];
};

export const prismModel = (base, h, letters = []) => {
  const body = prism(
    base.map(([x, y]) => [-y, x]),
    h,
  );
  const [bottom, top] = body.faces;
  return {
    body,
    parts: [
      ...letters.map((letter, i) =>
        measure(letter, bottom[i], bottom[(i + 1) % bottom.length]),
      ),
      measure("h", bottom[0], top[0]),
    ],
  };
};

export const pyramidModel = ({ a, h }) => {
  const [apex, foot] = [
    [0, 0, h],
    [0, a / 2, 0],
  ];
  return {
    body: pyramid(rectangle(a, a, [-a / 2, -a / 2]), apex),
    parts: [
      measure("a", [a / 2, -a / 2, 0], [a / 2, a / 2, 0]),
      guide([ORIGIN, foot]),
      ...heightLine(h, foot).map((part) =>
        part.label ? { ...part, anchor: [0, 0, h / 3] } : part,
      ),
      guide([foot, apex], { ...named("l"), anchor: [0, a / 3, h / 3] }),
    ],
  };
};

export const cylinderModel = ({ r, h }) => ({
  body: frustum(r, r, h),
  parts: [
    ...radiusLine("r", r, h),
    ...radiusLine(undefined, r, 0),
    ...heightLine(h, onRim(r, 0)),
  ],
});

export const frustumModel = ({ R, r, h }, bottomLetter = "R") => ({
  body: frustum(R, r, h),
  parts: [
    ...radiusLine(bottomLetter, R, 0),
    ...(r > 0 ? radiusLine("r", r, h) : []),
    ...heightLine(h, onRim(R, 0)),
    fine([onRim(R, 0), onRim(r, h)], named("l")),
  ],
});

export const coneModel = ({ r, h }) => frustumModel({ R: r, r: 0, h }, "r");
