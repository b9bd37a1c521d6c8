import {
  angleMark,
  area,
  guide,
  named,
  namedOnDemand,
  outline,
  point,
  rightAngle,
  trace,
} from "../../components/wireframe/parts.js";
import { rectangle as rectangleOf } from "../../components/wireframe/polyhedra.js";
import {
  arc,
  between,
  closed,
  polar,
  sidesOf,
  spread,
} from "../../components/wireframe/vectors.js";

const ORIGIN = [0, 0];
const MARK_SIZE = 0.3;

/** The figure, its area A and perimeter P, and a letter for each of its first sides. */
const figure = (corners, letters = []) => [
  outline(corners),
  area("A", corners),
  trace(closed(corners), {
    ...namedOnDemand("P"),
    anchor: between(corners.at(-1), corners[0], 0.25),
  }),
  ...sidesOf(corners).flatMap((side, i) =>
    letters[i] ? [trace(side, named(letters[i]))] : [],
  ),
];

const heightFrom = (top) => {
  const foot = [top[0], 0];
  return [
    guide([foot, top], named("h")),
    rightAngle(foot, [top[0] + 1, 0], top, MARK_SIZE),
  ];
};

const anglesOf = (corners, radius, optionsAt) =>
  corners.map((corner, i) =>
    angleMark(
      corner,
      corners[(i + 1) % corners.length],
      corners.at(i - 1),
      radius,
      optionsAt(i),
    ),
  );

const withDiagonal = (corners, letters) => ({
  parts: [
    ...figure(corners, letters),
    guide([corners[0], corners[2]], {
      ...named("d"),
      anchor: between(corners[0], corners[2], 0.7),
    }),
    rightAngle(corners[1], corners[0], corners[2], MARK_SIZE),
  ],
});

export const square = withDiagonal(rectangleOf(4.4, 4.4), ["a", "a"]);

export const rectangle = withDiagonal(rectangleOf(6, 3.5), ["a", "b"]);

const TRIANGLE = [ORIGIN, [6.5, 0], [2.4, 4.2]];

export const triangle = {
  parts: [
    ...figure(TRIANGLE, ["b", "a", "c"]),
    ...heightFrom(TRIANGLE[2]),
    ...anglesOf(TRIANGLE, 0.7, (i) => named(["α", "γ", "β"][i])),
  ],
};

const RIGHT_TRIANGLE = [ORIGIN, [5.5, 0], [5.5, 3.5]];

export const rightTriangle = {
  parts: [
    ...figure(RIGHT_TRIANGLE, ["b", "a", "c"]),
    angleMark(...RIGHT_TRIANGLE, 0.9, named("α")),
    rightAngle(RIGHT_TRIANGLE[1], ORIGIN, RIGHT_TRIANGLE[2], MARK_SIZE),
  ],
};

export const parallelogram = {
  parts: [
    ...figure([ORIGIN, [5, 0], [6.8, 3.3], [1.8, 3.3]], ["b", "a"]),
    ...heightFrom([1.8, 3.3]),
  ],
};

const withDiagonals = (left, right, half) => ({
  parts: [
    ...figure([
      [-left, 0],
      [0, -half],
      [right, 0],
      [0, half],
    ]),
    guide(
      [
        [-left, 0],
        [right, 0],
      ],
      { ...named("p"), anchor: [right / 2.5, 0] },
    ),
    guide(
      [
        [0, -half],
        [0, half],
      ],
      { ...named("q"), anchor: [0, -half / 2.2] },
    ),
    rightAngle(ORIGIN, [right, 0], [0, half], MARK_SIZE),
  ],
});

export const rhombus = withDiagonals(3.4, 3.4, 2.1);

export const kite = withDiagonals(1.8, 4.8, 2.1);

export const trapezium = {
  parts: [
    ...figure(
      [ORIGIN, [6.5, 0], [4.4, 3.3], [1.3, 3.3]],
      ["a", undefined, "b"],
    ),
    ...heightFrom([1.3, 3.3]),
  ],
};

const HEXAGON = spread(-2, 3, 5).map((sixth) =>
  polar(2.6, (sixth * Math.PI) / 3),
);

export const regularPolygon = {
  parts: [
    ...figure(HEXAGON, ["a"]),
    // With gaps at the corners, so that the sides can be counted.
    ...sidesOf(HEXAGON).map(([from, to], i) =>
      trace([between(from, to, 0.15), between(from, to, 0.85)], {
        ...namedOnDemand("n"),
        label: i === 3 && "n",
      }),
    ),
    ...anglesOf(HEXAGON, 0.45, (i) => ({
      ...namedOnDemand("S"),
      label: i === 0 && "S",
      anchor: ORIGIN,
    })),
  ],
};

const RADIUS = 3.5;

export const circle = {
  parts: [
    ...figure(arc(ORIGIN, RADIUS).slice(1)),
    guide([ORIGIN, polar(RADIUS, 1)], named("r")),
    guide(
      [
        [-RADIUS, 0],
        [RADIUS, 0],
      ],
      { ...named("d"), anchor: [-RADIUS / 2.5, 0] },
    ),
    point(ORIGIN),
  ],
};

const RIM = arc(ORIGIN, RADIUS, 0, 1.2);

export const sector = {
  parts: [
    ...figure([ORIGIN, ...RIM], ["r"]),
    trace(RIM, named("L")),
    angleMark(ORIGIN, RIM[0], RIM.at(-1), 0.55, named("θ")),
  ],
};
