import { dot, plus } from "./vectors.js";

const SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** `tone` tells tops, fronts and sides apart. */
const FACES = [
  { axis: 0, tone: "front" },
  { axis: 1, tone: "side" },
  { axis: 2, tone: "top" },
].flatMap(({ axis, tone }) =>
  [-1, 1].map((direction) => ({
    tone,
    normal: [0, 1, 2].map((i) => (i === axis ? direction : 0)),
    corners: SQUARE.map((corner) => [
      ...corner.slice(0, axis),
      Math.max(0, direction),
      ...corner.slice(axis),
    ]),
  })),
);

/** Opaque unit cubes, each given by its lowest corner [x, y, z]. */
export const blocks = (cubes) => {
  const taken = new Set(cubes.map(String));
  return {
    points: cubes.flatMap((cube) => [
      cube,
      ...SQUARE.map((corner) => plus(cube, [...corner, 1])),
    ]),
    edges: [],
    hides: () => false,
    /** The bare faces that the eye can see, furthest first. */
    panels: (eye) => {
      const facing = FACES.filter(({ normal }) => dot(normal, eye) > 1e-9);
      return [...cubes]
        .sort((a, b) => dot(a, eye) - dot(b, eye))
        .flatMap((cube) =>
          facing
            .filter(({ normal }) => !taken.has(String(plus(cube, normal))))
            .map(({ tone, corners }) => ({
              id: `${cube} ${tone}`,
              tone,
              points: corners.map((corner) => plus(cube, corner)),
            })),
        );
    },
  };
};
