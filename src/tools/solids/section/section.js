import { cross } from "d3-array";
import { sidesOf } from "../../../components/wireframe/vectors.js";
import { attempt, Expr } from "../../../engine/index.js";
import { problem, sign, simplest } from "../exactly.js";
import {
  crossProduct,
  dotProduct,
  fromTo,
  isSamePoint,
  isZeroVector,
} from "./exactVectors.js";
import { shapeOf } from "./shapeOf.js";

const { negate, product, quotient, sum, ZERO } = Expr;

export const POINT_NAMES = ["P", "Q", "R"];
const OTHER_NAMES = ["S", "T", "U", "V", "W", "X"];

export const AXES = [0, 1, 2];

// Per axis, `ends` is 0 on the face through the origin, 1 on the opposite face
// and undefined between them. A vertex's index is its `ends` in binary.
const VERTICES = cross([0, 1], [0, 1], [0, 1]);

export const replaced = (list, index, value) =>
  list.map((old, i) => (i === index ? value : old));

/** The vertices on the plane, and the points where it crosses an edge. */
const cornersOf = (size, normal, offset) => {
  const rises = AXES.map((axis) =>
    simplest(product([normal[axis], size[axis]])),
  );
  const levels = VERTICES.map((ends) =>
    simplest(sum([...rises.filter((_, axis) => ends[axis]), negate(offset)])),
  );
  const signs = levels.map((level) => sign(level));

  return VERTICES.flatMap((ends, index) => {
    const position = ends.map((end, axis) => (end ? size[axis] : ZERO));
    if (signs[index] === 0) return [{ ends, position }];
    return AXES.filter(
      (axis) => !ends[axis] && signs[index + (4 >> axis)] === -signs[index],
    ).map((axis) => ({
      ends: replaced(ends, axis, undefined),
      position: replaced(
        position,
        axis,
        simplest(negate(quotient(levels[index], normal[axis]))),
      ),
    }));
  });
};

/** Two corners are neighbours when they share a face other than the plane itself. */
const inOrder = (corners) => {
  const shareFace = (some, axis) =>
    some.every(
      ({ ends }) =>
        ends[axis] !== undefined && ends[axis] === some[0].ends[axis],
    );
  const axes = AXES.filter((axis) => !shareFace(corners, axis));
  const ordered = [corners[0]];
  while (ordered.length < corners.length)
    ordered.push(
      corners.find(
        (next) =>
          !ordered.includes(next) &&
          axes.some((axis) => shareFace([ordered.at(-1), next], axis)),
      ),
    );
  return ordered;
};

/** Starts at the first chosen point that is a corner, and heads for the next. */
const nameCorners = (corners, points) => {
  const found = corners.map((corner) => {
    const index = points.findIndex((chosen) =>
      isSamePoint(chosen, corner.position),
    );
    return { ...corner, rank: index < 0 ? points.length : index };
  });
  const spareNames = [...OTHER_NAMES];
  return inOrder(found.sort((a, b) => a.rank - b.rank)).map(
    ({ position, rank }) => ({
      name: POINT_NAMES[rank] ?? spareNames.shift(),
      position,
    }),
  );
};

const NO_POLYGON = ["misses", "touchesVertex", "touchesEdge"];

/**
 * Where the plane through three `points` cuts the cuboid from the origin to
 * `size`: `{ shape, corners, normal, squares }`, with the square of each side's
 * length, or else a failure.
 */
export const sectionOf = ({ size, points }) =>
  attempt(() => {
    if (sidesOf(points).some(([a, b]) => isSamePoint(a, b)))
      return problem("samePoint");
    const normal = crossProduct(
      fromTo(points[0], points[1]),
      fromTo(points[0], points[2]),
    );
    if (isZeroVector(normal)) return problem("collinear");

    const found = cornersOf(size, normal, dotProduct(normal, points[0]));
    if (found.length < 3) return problem(NO_POLYGON[found.length]);

    const corners = nameCorners(found, points);
    const positions = corners.map(({ position }) => position);
    const sides = sidesOf(positions).map(([from, to]) => fromTo(from, to));
    const squares = sides.map((side) => dotProduct(side, side));
    return { shape: shapeOf({ sides, squares }), corners, normal, squares };
  });
