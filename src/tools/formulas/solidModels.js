import {
  coneModel,
  cubeModel,
  cuboidModel,
  cylinderModel,
  frustumModel,
  prismModel,
  pyramidModel,
  radiusLine,
} from "../../components/wireframe/models.js";
import {
  area,
  guide,
  named,
  namedOnDemand,
  surface,
  trace,
  volume,
} from "../../components/wireframe/parts.js";
import { ball, ring } from "../../components/wireframe/roundSolids.js";
import { between, closed } from "../../components/wireframe/vectors.js";

/** Adds the volume V, the surface area S and what `moreParts` finds on the body. */
const complete = ({ body, parts }, moreParts = () => []) => ({
  body,
  parts: [
    ...parts,
    volume("V", body.points),
    surface("S", body.points),
    ...moreParts(body),
  ],
});

const spaceDiagonal = ({ faces: [bottom, top] }) => [
  guide([bottom[1], top[3]], {
    ...named("d"),
    anchor: between(bottom[1], top[3], 0.4),
  }),
];

const baseArea = ({ faces: [bottom] }) => [area("G", bottom)];

export const cube = complete(cubeModel({ a: 3 }), spaceDiagonal);

export const cuboid = complete(
  cuboidModel({ a: 5.5, b: 3, c: 2.8 }),
  spaceDiagonal,
);

export const prism = complete(
  prismModel(
    [
      [0, 0],
      [5.5, 0],
      [0.8, 4.2],
    ],
    4.4,
  ),
  (body) => [
    ...baseArea(body),
    trace(closed(body.faces[0]), {
      ...namedOnDemand("P"),
      anchor: between(body.faces[0][0], body.faces[0][1]),
    }),
  ],
);

export const cylinder = complete(cylinderModel({ r: 2.4, h: 4.5 }), () => [
  area("G", ring(0, 2.4)),
]);

export const pyramid = complete(pyramidModel({ a: 5, h: 4.6 }), baseArea);

export const cone = complete(coneModel({ r: 3, h: 5.5 }));

export const frustum = complete(
  frustumModel({ R: 3.2, r: 2, h: 3.6 }),
  ({ points }) => [
    surface("M", points, { except: [ring(0, 3.2), ring(3.6, 2)] }),
  ],
);

export const sphere = complete({
  body: ball(2.5),
  parts: radiusLine("r", 2.5, 0),
});

export const hemisphere = complete({
  body: ball(2.5, 0),
  parts: radiusLine("r", 2.5, 0),
});
