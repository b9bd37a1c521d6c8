import * as fc from "fast-check";
import { layOut } from "../../../components/wireframe/layOut.js";
import {
  buildingModel,
  countCubes,
  EMPTY_PLAN,
  sideViewModel,
  topViewModel,
  viewsOf,
  withHeight,
  withoutEmptyEnds,
} from "./building.js";

const squaresOf = ({ parts }) =>
  parts.filter(({ kind }) => kind === "shade").map(({ points }) => points[0]);

test("back row 1, 0, 2 and front row 3, 1, 0", () => {
  const heights = [...EMPTY_PLAN.slice(2), [1, 0, 2, 0, 0], [3, 1, 0, 0, 0]];
  const { front, left, right } = viewsOf(heights);
  expect(countCubes(heights)).toBe(7);
  expect([front, right, left].map(withoutEmptyEnds)).toEqual([
    [3, 1, 2],
    [3, 2],
    [2, 3],
  ]);
  expect(squaresOf(topViewModel(heights))).toEqual([
    [0, 1],
    [2, 1],
    [0, 0],
    [1, 0],
  ]);
});

test("a gap between stacks stays in the view", () => {
  expect(withoutEmptyEnds([0, 2, 0, 1, 0])).toEqual([2, 0, 1]);
  expect(withoutEmptyEnds([0, 0, 0, 0, 0])).toEqual([]);
});

test("a view shows a square exactly where a cube stands in that line of sight", () => {
  const stack = fc.record({
    row: fc.nat(4),
    column: fc.nat(4),
    height: fc.nat(5),
  });
  fc.assert(
    fc.property(fc.array(stack, { maxLength: 15 }), (stacks) => {
      const heights = stacks.reduce(withHeight, EMPTY_PLAN);
      const seen = { front: new Set(), left: new Set(), right: new Set() };
      heights.forEach((columns, row) =>
        columns.forEach((height, column) => {
          for (let level = 0; level < height; level++) {
            seen.front.add(`${column},${level}`);
            seen.left.add(`${row},${level}`);
            seen.right.add(`${4 - row},${level}`);
          }
        }),
      );
      for (const [side, columns] of Object.entries(viewsOf(heights)))
        expect(new Set(squaresOf(sideViewModel(columns)).map(String))).toEqual(
          seen[side],
        );
    }),
    { seed: 1 },
  );
});

test.each([
  [30, ["front"]],
  [180, ["back"]],
])("turned %d degrees, a building is labelled %j", (turn, wanted) => {
  const { labels } = layOut({
    model: buildingModel(
      withHeight(EMPTY_PLAN, { row: 2, column: 2, height: 1 }),
      { front: "front", back: "back" },
    ),
    view: { turn, tilt: 0 },
    frame: { width: 300, height: 240 },
    fontSize: 16,
  });
  expect(labels.map(({ text }) => text)).toEqual(wanted);
});
