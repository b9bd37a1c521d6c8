import * as fc from "fast-check";
import {
  VIEWS,
  areaOf,
  labelFaults,
} from "../../../components/wireframe/testing/measure.js";
import {
  cross,
  distance,
  dot,
  minus,
  sidesOf,
} from "../../../components/wireframe/vectors.js";
import { signOf, toFloat } from "../../../engine/index.js";
import { exact, shown } from "../testing/exprs.js";
import { measureSection } from "./measureSection.js";
import { sectionOf } from "./section.js";
import { sectionModel } from "./sectionModel.js";

const read = (points, size = "4,4,4") => ({
  size: size.split(",").map(exact),
  points: points.split(" ").map((point) => point.split(",").map(exact)),
});

const measured = (given) => {
  const section = sectionOf(given);
  return section.shape ? { ...section, ...measureSection(section) } : section;
};

const summary = (points, size) => {
  const { shape, sides, area } = measured(read(points, size));
  return [
    shape,
    sides.map(({ length }) => shown(length)).join(" "),
    shown(area),
  ];
};

test.each([
  ["4,0,0 0,4,0 0,0,4", "equilateralTriangle", "4√2", "8√3"],
  ["4,2,0 2,4,0 0,4,2", "regularHexagon", "2√2", "12√3"],
  ["4,0,0 0,4,0 0,0,2", "isoscelesTriangle", "4√2 2√5", "4√6"],
  ["1,0,0 0,2,0 0,0,3", "triangle", "√5 √13 √10", "7/2"],
  ["0,0,1 4,0,1 0,3,1", "square", "4", "16"],
  ["0,0,4 4,0,4 4,4,4", "square", "4", "16"],
  ["0,0,0 4,0,0 4,4,4", "rectangle", "4 4√2", "16√2"],
  ["0,0,0 4,0,2 4,4,4", "rhombus", "2√5", "8√6"],
  ["0,0,0 4,0,1 4,4,3", "parallelogram", "√17 2√5", "4√21"],
  ["4,0,0 0,4,0 0,2,4", "isoscelesTrapezium", "4√2 2√5 2√2", "18"],
  ["4,0,0 0,2,0 0,1,4", "trapezium", "2√5 √17 √5", "3√21"],
  ["0,0,4 4,2,0 2,4,0", "pentagon", "4√13/3 2√13/3 2√2", "14√17/3"],
  ["4,1,0 1,4,0 0,4,1", "hexagon", "3√2 √2", "11√3"],
  ["√2,0,0 0,√2,0 0,0,√2", "equilateralTriangle", "2", "√3"],
  ["6,0,0 0,6,0 0,0,6", "regularHexagon", "2√2", "12√3"],
])("the cube of edge 4 cut through %s", (points, ...expected) => {
  expect(summary(points)).toEqual(expected);
});

test("the regular hexagon goes round through six midpoints", () => {
  const { corners } = sectionOf(read("4,2,0 2,4,0 0,4,2"));
  expect(
    corners.map(({ name, position }) => name + position.map(shown)),
  ).toEqual(["P4,2,0", "Q2,4,0", "R0,4,2", "S0,2,4", "T2,0,4", "U4,0,2"]);
});

test("a cuboid's hexagon with equal sides need not be regular", () => {
  expect(summary("7,3,0 3,6,0 0,6,4", "7,6,8")[0]).toBe("hexagon");
  expect(summary("0,0,0 5,0,0 5,3,4", "5,3,4")).toEqual(["square", "5", "25"]);
});

test.each([
  ["4,0,0 4,2,0 4,4,0", "collinear"],
  ["0,0,0 0.1,0.2,0.3 0.3,0.6,0.9", "collinear"],
  ["0,0,0 1,√2,0 √2,2,0", "collinear"],
  ["1,1,0 2,0,0 1,1,0", "samePoint"],
  ["0,0,5 1,0,5 0,1,5", "misses"],
  ["12,0,0 0,12,0 0,0,12", "touchesVertex"],
  ["8,0,0 0,8,0 8,0,1", "touchesEdge"],
])("%s gives no section", (points, problem) => {
  expect(sectionOf(read(points))).toMatchObject({
    key: `solids.problems.${problem}`,
  });
});

test("corners lie on the plane and on the cuboid's edges, and go round a convex polygon", () => {
  const triple = (item) => fc.tuple(item, item, item);
  let sections = 0;
  fc.assert(
    fc.property(
      triple(fc.integer({ min: 1, max: 9 })),
      triple(triple(fc.nat(4))),
      (size, quarters) => {
        const points = quarters.map((point) =>
          point.map((count, i) => (count * size[i]) / 4),
        );
        const { corners, sides, area, key } = measured(
          read(points.join(" "), String(size)),
        );
        const normal = cross(
          minus(points[1], points[0]),
          minus(points[2], points[0]),
        );
        expect(/samePoint|collinear/.test(key)).toBe(
          normal.every((part) => part === 0),
        );
        if (key) return;

        sections++;
        for (const { position } of corners) {
          const level = position.map(
            (part, i) => `(${normal[i]})*(${shown(part)}-${points[0][i]})`,
          );
          expect(signOf(level.join("+"))).toEqual({ exact: 0 });
        }
        const polygon = corners.map(({ position }) =>
          position.map((part) => toFloat(part)),
        );
        for (const corner of polygon) {
          expect(corner.every((part, i) => part >= 0 && part <= size[i])).toBe(
            true,
          );
          expect(
            corner.filter((part, i) => part === 0 || part === size[i]).length,
          ).toBeGreaterThan(1);
        }
        // The chosen points lie in the solid, so within a complete section.
        for (const inner of [...polygon, ...points]) {
          const turns = sidesOf(polygon).map(([from, to]) =>
            dot(normal, cross(minus(to, from), minus(inner, from))),
          );
          expect(
            turns.every((turn) => turn > -1e-9) ||
              turns.every((turn) => turn < 1e-9),
          ).toBe(true);
        }
        expect(toFloat(area)).toBeCloseTo(areaOf(polygon), 9);
        const at = (name) =>
          polygon[corners.findIndex((corner) => corner.name === name)];
        for (const { names, length } of sides)
          for (const [from, to] of names)
            expect(toFloat(length)).toBeCloseTo(distance(at(from), at(to)), 9);
      },
    ),
    { seed: 2, numRuns: 400 },
  );
  expect(sections).toBeGreaterThan(300);
});

test.each([
  ["2,2,2 3,2,1 1,3,2", "4,4,4"],
  ["0.1,0,0 0,0.1,0 0,0,0.1", "4,4,4"],
  ["50,0,0 0,1,0 0,0,1", "100,1,1"],
])(
  "the labels of %s in %s stay apart and in the frame while it rotates",
  (points, size) => {
    const given = read(points, size);
    const model = sectionModel({ ...given, corners: sectionOf(given).corners });
    expect(
      VIEWS.flatMap((view) => labelFaults(model, { view, height: 300 })),
    ).toEqual([]);
  },
);
