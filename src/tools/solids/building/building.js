import { max, range, sum, transpose } from "d3-array";
import { blocks } from "../../../components/wireframe/blocks.js";
import {
  accent,
  gridLine,
  outline,
  shade,
  text,
} from "../../../components/wireframe/parts.js";
import { rectangle } from "../../../components/wireframe/polyhedra.js";

// `heights` lists the rows from the back to the front, each from left to right.

export const SIZE = 5;
export const MAX_HEIGHT = 5;

export const EMPTY_PLAN = range(SIZE).map(() => range(SIZE).map(() => 0));

export const withHeight = (heights, { row, column, height }) =>
  heights.map((stacks, r) =>
    stacks.map((old, c) => (r === row && c === column ? height : old)),
  );

export const countCubes = (heights) => sum(heights.flat());

/** The height of each column, from left to right as someone on that side sees it. */
export const viewsOf = (heights) => {
  const left = heights.map((stacks) => max(stacks));
  return {
    front: transpose(heights).map((stacks) => max(stacks)),
    left,
    right: [...left].reverse(),
  };
};

export const withoutEmptyEnds = (columns) => {
  const built = range(columns.length).filter((i) => columns[i] > 0);
  return built.length > 0 ? columns.slice(built[0], built.at(-1) + 1) : [];
};

const stacksOf = (heights) =>
  heights.flatMap((stacks, row) =>
    stacks.map((height, column) => ({ row, column, height })),
  );

const GRID = range(SIZE + 1).flatMap((i) => [
  [
    [i, 0],
    [i, SIZE],
  ],
  [
    [0, i],
    [SIZE, i],
  ],
]);

export const buildingModel = (heights, { front, back }) => ({
  body: blocks(
    stacksOf(heights).flatMap(({ row, column, height }) =>
      range(height).map((level) => [row, column, level]),
    ),
  ),
  parts: [
    ...GRID.map((ends) => gridLine(ends.map(([x, y]) => [x, y, 0]))),
    accent([
      [SIZE, 0, 0],
      [SIZE, SIZE, 0],
    ]),
    text([SIZE + 0.2, SIZE / 2, 0], front, [1, 0, 0]),
    text([-0.2, SIZE / 2, 0], back, [-1, 0, 0]),
  ],
  view: { tilt: 30 },
  lowestTilt: 0,
});

const squaresModel = (corners) => {
  const squares = corners.map((corner) => rectangle(1, 1, corner));
  return {
    parts: [
      ...GRID.map((ends) => gridLine(ends)),
      ...squares.map(shade),
      ...squares.map(outline),
    ],
  };
};

export const sideViewModel = (columns) =>
  squaresModel(
    columns.flatMap((height, x) => range(height).map((y) => [x, y])),
  );

export const topViewModel = (heights) =>
  squaresModel(
    stacksOf(heights)
      .filter(({ height }) => height > 0)
      .map(({ row, column }) => [column, SIZE - 1 - row]),
  );
