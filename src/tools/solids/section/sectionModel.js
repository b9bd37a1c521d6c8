import {
  accent,
  fine,
  inPieces,
  point,
  shade,
  text,
} from "../../../components/wireframe/parts.js";
import { cuboid } from "../../../components/wireframe/polyhedra.js";
import { closed } from "../../../components/wireframe/vectors.js";
import { toFloat } from "../../../engine/index.js";
import { POINT_NAMES } from "./section.js";

export const AXIS_NAMES = ["x", "y", "z"];
const AXIS_OVERHANG = 0.35;

const toFloats = (position) => position.map((part) => toFloat(part));

export const sectionModel = ({ size, points, corners = [] }) => {
  const lengths = toFloats(size);
  const longest = Math.max(...lengths);
  const axes = AXIS_NAMES.flatMap((name, axis) => {
    const at = (distance) => lengths.map((_, i) => (i === axis ? distance : 0));
    const tip = at(lengths[axis] + longest * AXIS_OVERHANG);
    return [fine(inPieces(at(lengths[axis]), tip)), text(tip, name)];
  });
  // A point far outside would shrink the solid to nothing.
  const isNear = (position) =>
    position.every((part) => part >= -longest && part <= 2 * longest);
  const marked = [
    ...points.map((position, i) => ({ name: POINT_NAMES[i], position })),
    ...corners.filter(({ name }) => !POINT_NAMES.includes(name)),
  ]
    .map(({ name, position }) => point(toFloats(position), { label: name }))
    .filter(({ anchor }) => isNear(anchor));
  const polygon = corners.map(({ position }) => toFloats(position));
  return {
    body: cuboid(...lengths),
    parts: [
      ...marked,
      ...axes,
      ...(polygon.length > 0 ? [shade(polygon), accent(closed(polygon))] : []),
    ],
  };
};
