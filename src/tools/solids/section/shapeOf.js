import { sign } from "../exactly.js";
import {
  areEqual,
  crossProduct,
  dotProduct,
  isZeroVector,
} from "./exactVectors.js";

const areAllEqual = ([first, ...others]) =>
  others.every((other) => areEqual(first, other));

// A triangle cut off a cuboid's corner is always acute, so it has no right angle.
const triangleOf = ({ squares: [a, b, c] }) => {
  if (areAllEqual([a, b, c])) return "equilateralTriangle";
  return areEqual(a, b) || areEqual(b, c) || areEqual(a, c)
    ? "isoscelesTriangle"
    : "triangle";
};

// Four faces of a cuboid include an opposite pair, so two sides are parallel.
const quadrilateralOf = ({ sides, squares }) => {
  const legs = [0, 1].find(
    (i) => !isZeroVector(crossProduct(sides[i], sides[i + 2])),
  );
  if (legs !== undefined)
    return areEqual(squares[legs], squares[legs + 2])
      ? "isoscelesTrapezium"
      : "trapezium";

  const isRight = sign(dotProduct(sides[0], sides[1])) === 0;
  if (areAllEqual(squares)) return isRight ? "square" : "rhombus";
  return isRight ? "rectangle" : "parallelogram";
};

// Opposite sides are parallel, so three corners give all six angles.
const hexagonOf = ({ sides, squares }) =>
  areAllEqual(squares) &&
  areAllEqual([0, 1, 2].map((i) => dotProduct(sides[i], sides[i + 1])))
    ? "regularHexagon"
    : "hexagon";

const BY_CORNERS = {
  3: triangleOf,
  4: quadrilateralOf,
  5: () => "pentagon",
  6: hexagonOf,
};

/** The most special name of a cuboid's section, from its side vectors and their squares. */
export const shapeOf = (polygon) => BY_CORNERS[polygon.sides.length](polygon);
