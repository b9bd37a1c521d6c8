import { max, mean, range } from "d3-array";
import { textWidth } from "../../../components/plot/ticks.js";
import { isChosen, keyOf } from "./editTree.js";

const START = 8;
const FORK = 16;
const PADDING = 4;

/**
 * Places the branches of `paths`: a slanting line, then a level line with the
 * probability above it, then the name. Each level has a column of its own and
 * each path a row, so no two texts can meet. `textsOf(branch, index)` gives
 * `{ name, probability }`; the drawing grows to `leastWidth`.
 */
export const layOutTree = ({ paths, textsOf, fontSize, leastWidth }) => {
  const rowHeight = Math.ceil(fontSize * 2.6);
  const nodes = new Map();
  paths.forEach((path, row) =>
    path.branches.forEach((branch, level) => {
      const key = keyOf(path.place.slice(0, level + 1));
      if (!nodes.has(key)) {
        const parent = keyOf(path.place.slice(0, level));
        const texts = textsOf(branch, path.place[level]);
        nodes.set(key, { key, parent, level, rows: [], ...texts });
      }
      nodes.get(key).rows.push(row);
      nodes.get(key).isChosen ||= isChosen(path);
    }),
  );

  const all = [...nodes.values()];
  const widest = (level, part) =>
    max(all, (node) =>
      node.level === level ? textWidth(node[part], fontSize) : 0,
    );
  const columns = range(max(all, ({ level }) => level) + 1).map((level) => ({
    line: widest(level, "probability") + PADDING,
    name: widest(level, "name") + fontSize * 0.6,
  }));
  const needed = columns.reduce(
    (sum, { line, name }) => sum + FORK + line + name,
    START,
  );
  const fork = FORK + Math.max(0, leastWidth - needed) / columns.length;

  let right = START;
  const edges = columns.map(({ line, name }) => {
    const left = right;
    right += fork + line + name;
    return { left, bend: left + fork, nameLeft: left + fork + line, right };
  });
  const yOf = (rows) => (mean(rows) + 0.6) * rowHeight;
  const start = { x: START, y: yOf([0, paths.length - 1]) };

  return {
    start,
    width: right,
    height: (paths.length + 0.1) * rowHeight,
    branches: all.map(({ parent, level, rows, ...node }) => ({
      ...node,
      ...edges[level],
      y: yOf(rows),
      fromY: level === 0 ? start.y : yOf(nodes.get(parent).rows),
    })),
  };
};
