import { edge } from "./parts.js";
import {
  centreOf,
  cross,
  distance,
  dot,
  minus,
  sidesOf,
  times,
  unit,
} from "./vectors.js";

const planeOf = ([first, second, third], inside) => {
  const normal = unit(cross(minus(second, first), minus(third, first)));
  const outward =
    dot(normal, minus(first, inside)) > 0 ? normal : times(normal, -1);
  return { normal: outward, offset: dot(outward, first) };
};

/** Clips the ray from `start` to the half-spaces behind all the planes. */
const passesThrough = (planes, depth, start, direction) => {
  let [enter, leave] = [0, Infinity];
  for (const { normal, offset } of planes) {
    const room = offset - depth - dot(normal, start);
    const speed = dot(normal, direction);
    if (Math.abs(speed) < 1e-12) {
      if (room < 0) return false;
    } else if (speed > 0) leave = Math.min(leave, room / speed);
    else enter = Math.max(enter, room / speed);
  }
  return enter < leave;
};

const convexBody = (faces, edges) => {
  const points = [...new Set(faces.flat())];
  const inside = centreOf(points);
  const planes = faces.map((face) => planeOf(face, inside));
  // A ray that only grazes the surface hides nothing.
  const depth = 1e-6 * Math.min(...edges.map((ends) => distance(...ends)));
  return {
    points,
    faces,
    edges: edges.map((ends) => edge(ends)),
    hides: (position, eye) => passesThrough(planes, depth, position, eye),
  };
};

const raised = (polygon, height) => polygon.map(([x, y]) => [x, y, height]);

/** The right prism on a convex polygon in the plane z = 0. */
export const prism = (base, height) => {
  const [bottom, top] = [raised(base, 0), raised(base, height)];
  const uprights = bottom.map((corner, i) => [corner, top[i]]);
  const walls = sidesOf(uprights).map(([[a, b], [d, c]]) => [a, b, c, d]);
  return convexBody(
    [bottom, top, ...walls],
    [...sidesOf(bottom), ...sidesOf(top), ...uprights],
  );
};

export const rectangle = (width, height, [x, y] = [0, 0]) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const cuboid = (x, y, z) => prism(rectangle(x, y), z);

export const pyramid = (base, apex) => {
  const bottom = raised(base, 0);
  return convexBody(
    [bottom, ...sidesOf(bottom).map((side) => [...side, apex])],
    [...sidesOf(bottom), ...bottom.map((corner) => [corner, apex])],
  );
};
