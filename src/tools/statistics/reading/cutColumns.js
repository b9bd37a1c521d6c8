import { brokenLimit, MAX_CELLS, MAX_COLUMNS, MAX_ROWS } from "../limits.js";
import { readNumeral } from "./readNumeral.js";

/** One line of numbers without names is a list of observations. */
const isList = ({ names, data }) => names.length === 0 && data.length === 1;

/** Each `{ index, name }` under which anything is written. */
export const columnsIn = (layout) => {
  if (isList(layout)) return [{ index: 0, name: "" }];
  const { names, data } = layout;
  const used = new Set();
  for (const cells of [names, ...data.map((row) => row.cells)])
    cells.forEach((cell, index) => cell && used.add(index));
  return [...used]
    .sort((left, right) => left - right)
    .map((index) => ({ index, name: names[index] ?? "" }));
};

/** The table's row for each row of data. An empty line counts only in a single column. */
const placeRows = ({ names, data, topLine }) => {
  if (names.length <= 1 && data.every(({ width }) => width === 1))
    return data.map(({ line }) => line - topLine);
  let row = topLine < data[0].line ? -1 : -1 - data[0].blanksAbove;
  return data.map(({ blanksAbove }) => (row += blanksAbove + 1));
};

/** The answer that takes as much from the top left as the limits allow. */
const partThatFits = (data, places, columns) => {
  const kept = columns.slice(0, MAX_COLUMNS);
  const rows = Math.min(MAX_ROWS, Math.floor(MAX_CELLS / kept.length));
  return {
    firstRow: data[0].line,
    lastRow: data.findLast((_, i) => places[i] - places[0] < rows).line,
    columns: kept.map(({ index }) => index),
  };
};

/** These `columns` with their `cells` as text, or the limit that they break. */
export const cutColumns = (layout, columns) => {
  const { data } = layout;
  if (isList(layout)) {
    const [{ cells, width }] = data;
    const words = cells.filter((cell) => cell && !readNumeral(cell));
    // A heading without data, such as "Test 1,Test 2", is no list.
    if (words.length * 2 > width) return { error: "noNumbers" };
    const error = brokenLimit({ rows: width, columns: 1 });
    return error
      ? { error }
      : { columns: [{ name: "", cells: cells.slice(0, width) }] };
  }

  const places = placeRows(layout);
  const rows = places.at(-1) + 1;
  const error = brokenLimit({ rows, columns: columns.length });
  if (error) return { error, part: partThatFits(data, places, columns) };
  return {
    columns: columns.map(({ index, name }) => {
      const cells = new Array(rows).fill("");
      data.forEach((row, i) => (cells[places[i]] = row.cells[index] ?? ""));
      return { name, cells };
    }),
  };
};
