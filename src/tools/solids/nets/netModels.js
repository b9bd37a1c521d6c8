import {
  coneModel,
  cubeModel,
  cuboidModel,
  cylinderModel,
  prismModel,
  pyramidModel,
  triangleWithSides,
} from "../../../components/wireframe/models.js";
import {
  angleMark,
  guide,
  outline,
  point,
  shade,
  trace,
} from "../../../components/wireframe/parts.js";
import { rectangle } from "../../../components/wireframe/polyhedra.js";
import {
  arc,
  polar,
  sidesOf,
  between,
  times,
  unit,
  plus,
} from "../../../components/wireframe/vectors.js";

// Each net is its flat `faces` and the `marks` that letter them. Lengths are floats.

const lettered = (label, from, to) => trace([from, to], { label });

const radiusMark = (centre, r) => [
  guide([centre, plus(centre, [r, 0])], { label: "r" }),
  point(centre),
];

const cuboidNet = ({ a, b, c }, letters = ["a", "b", "c"]) => ({
  faces: [
    rectangle(b, c, [-b, 0]),
    rectangle(a, c),
    rectangle(b, c, [a, 0]),
    rectangle(a, c, [a + b, 0]),
    rectangle(a, b, [0, c]),
    rectangle(a, b, [0, -b]),
  ],
  marks: [
    lettered(letters[0], [0, -b], [a, -b]),
    lettered(letters[1], [a, -b], [a, 0]),
    lettered(letters[2], [-b, 0], [-b, c]),
  ],
});

const prismNet = ({ a, b, c, h }) => {
  const base = triangleWithSides({ a, b, c });
  return {
    faces: [
      rectangle(c, h, [-c, 0]),
      rectangle(b, h),
      rectangle(a, h, [b, 0]),
      base.map(([x, y]) => [x, h + y]),
      base.map(([x, y]) => [x, -y]),
    ],
    marks: [
      lettered("a", [b, h], [b + a, h]),
      lettered("b", [0, h], [b, h]),
      lettered("c", [-c, h], [0, h]),
      lettered("h", [-c, 0], [-c, h]),
    ],
  };
};

const pyramidNet = ({ a, h }) => {
  const base = rectangle(a, a, [-a / 2, -a / 2]);
  const reach = a / 2 + Math.hypot(h, a / 2);
  const flaps = sidesOf(base).map((side) => [
    ...side,
    times(unit(between(...side)), reach),
  ]);
  return {
    faces: [base, ...flaps],
    marks: [
      lettered("a", base[0], base[1]),
      guide(
        [
          [a / 2, 0],
          [reach, 0],
        ],
        { label: "l", anchor: [a / 2 + (reach - a / 2) / 4, 0] },
      ),
      lettered("s", base[2], [0, reach]),
    ],
  };
};

const cylinderNet = ({ r, h }) => {
  const width = 2 * Math.PI * r;
  const centres = [
    [1.5 * r, h + r],
    [1.5 * r, -r],
  ];
  return {
    faces: [rectangle(width, h), ...centres.map((centre) => arc(centre, r))],
    marks: [
      ...radiusMark(centres[0], r),
      lettered("h", [width, 0], [width, h]),
      lettered("p", [width / 3, h], [width, h]),
    ],
  };
};

const coneNet = ({ r, h }) => {
  const l = Math.hypot(r, h);
  const halfAngle = (Math.PI * r) / l;
  const [from, to] = [-Math.PI / 2 - halfAngle, -Math.PI / 2 + halfAngle];
  const [apex, centre] = [
    [0, 0],
    [0, -l - r],
  ];
  return {
    faces: [[apex, ...arc(apex, l, from, to)], arc(centre, r)],
    marks: [
      ...radiusMark(centre, r),
      lettered("l", apex, polar(l, to)),
      angleMark(apex, polar(l, from), polar(l, to), l / 4, { label: "θ" }),
    ],
  };
};

const SOLIDS = {
  cube: [cubeModel, ({ a }) => cuboidNet({ a, b: a, c: a }, ["a", "a", "a"])],
  cuboid: [cuboidModel, cuboidNet],
  prism: [
    (lengths) =>
      prismModel(triangleWithSides(lengths), lengths.h, ["b", "a", "c"]),
    prismNet,
  ],
  pyramid: [pyramidModel, pyramidNet],
  cylinder: [cylinderModel, cylinderNet],
  cone: [coneModel, coneNet],
};

/** The solid and its net, to scale. */
export const netModels = (solid, lengths) => {
  const [folded, unfolded] = SOLIDS[solid];
  const { faces, marks } = unfolded(lengths);
  return {
    solid: folded(lengths),
    net: { parts: [...faces.map(shade), ...faces.map(outline), ...marks] },
  };
};
