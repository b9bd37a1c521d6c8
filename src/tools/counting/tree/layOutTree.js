import { max, mean, range, sum } from "d3-array";
import { textWidth } from "../../../components/plot/ticks.js";
import { isChosen, keyOf } from "./editTree.js";

const START = 8;
const FORK = 16;
const PADDING = 4;
const LINE_HEIGHT = 1.3;

/**
 * Places the branches of `paths`: a slanting line, then a level line with the
 * probability above it and the name behind it, or below it if room is short.
 * Each level has a column of its own and each path a row, so no two texts can
 * meet. `textsOf(branch, index)` gives `{ name, probability }`.
 */
export const layOutTree = ({ paths, textsOf, fontSize, leastWidth }) => {
  const lineHeight = fontSize * LINE_HEIGHT;
  const rowHeight = Math.ceil(2 * lineHeight) + 2 * PADDING;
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
  const widthBy = (sizeOf) =>
    START + sum(columns, (column) => FORK + sizeOf(column));
  const sideBySide = ({ line, name }) => line + name;
  const isStacked = widthBy(sideBySide) > leastWidth;
  const sizeOf = isStacked
    ? ({ line, name }) => Math.max(line, name)
    : sideBySide;
  const fork =
    FORK + Math.max(0, leastWidth - widthBy(sizeOf)) / columns.length;

  let right = START;
  const edges = columns.map((column) => {
    const left = right;
    const bend = left + fork;
    right = bend + sizeOf(column);
    return { left, bend, end: isStacked ? right : bend + column.line, right };
  });
  const yOf = (rows) => (mean(rows) + 0.5) * rowHeight;
  const start = { x: START, y: yOf([0, paths.length - 1]) };

  const place = ({ parent, rows, ...node }) => {
    const { level } = node;
    const { left, bend, end, right: last } = edges[level];
    const y = yOf(rows);
    const fromY = level === 0 ? start.y : yOf(nodes.get(parent).rows);
    const onLine = { left: bend, width: end - bend };
    return {
      ...node,
      line: `M${left} ${fromY}L${bend} ${y}H${end}`,
      probabilityBox: { ...onLine, top: y - lineHeight - 1 },
      nameBox: isStacked
        ? { ...onLine, top: y + 1 }
        : { left: end, width: last - end, top: y - lineHeight / 2 },
    };
  };
  return {
    start,
    width: right,
    height: paths.length * rowHeight,
    branches: all.map(place),
  };
};
