import { sidesOf } from "../../../components/wireframe/vectors.js";
import { attempt, Expr, isSameNumber, toFloat } from "../../../engine/index.js";
import { sign, simplest } from "../exactly.js";
import { dotProduct } from "./exactVectors.js";
import { AXES } from "./section.js";

const { negate, node, product, quotient, root, sum, TWO } = Expr;

/** The shadow along an axis (by the shoelace formula), times |normal| over that axis's part. */
const areaOf = (polygon, normal) => {
  const axis = normal.findIndex((part) => sign(part) !== 0);
  const [i, j] = AXES.filter((other) => other !== axis);
  const twiceShadow = sum(
    sidesOf(polygon).flatMap(([a, b]) => [
      product([a[i], b[j]]),
      negate(product([a[j], b[i]])),
    ]),
  );
  const factor = simplest(
    node("abs", quotient(twiceShadow, product([TWO, normal[axis]]))),
  );
  return simplest(
    product([factor, simplest(root(dotProduct(normal, normal)))]),
  );
};

/** Sides of one length are listed together. */
const groupSides = (corners, squares) => {
  const groups = [];
  sidesOf(corners).forEach(([from, to], i) => {
    const name = from.name + to.name;
    const square = { value: toFloat(squares[i]), exact: squares[i] };
    const group = groups.find((other) => isSameNumber(other.square, square));
    if (group) group.names.push(name);
    else groups.push({ names: [name], square });
  });
  return groups.map(({ names, square }) => ({
    names,
    length: simplest(root(square.exact)),
  }));
};

/** `{ sides, area }` of what `sectionOf` found, or a failure. */
export const measureSection = ({ corners, normal, squares }) =>
  attempt(() => ({
    sides: groupSides(corners, squares),
    area: areaOf(
      corners.map(({ position }) => position),
      normal,
    ),
  }));
