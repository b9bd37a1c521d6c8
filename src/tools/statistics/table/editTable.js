// A table is a list of { name, values }. A column may be shorter than the
// others; an empty cell is null.
import { max } from "d3-array";
import { withoutColumn } from "../charts/choices.js";

export const EMPTY_COLUMN = { name: "", values: [] };

export const sizeOf = (columns) => ({
  rows: max(columns, ({ values }) => values.length) ?? 0,
  columns: columns.length,
});

export const isBlank = (columns) =>
  columns.every(({ name, values }) => !name && values.length === 0);

export const nameOf = (columns, index, t) =>
  columns[index].name.trim() ||
  t("statistics.columnNumber", { number: index + 1 });

const changeColumn = (columns, index, change) =>
  columns.map((column, i) =>
    i === index ? { ...column, ...change(column) } : column,
  );

const trimmed = (values) => {
  while (values.at(-1) === null) values.pop();
  return values;
};

export const setCell = (columns, { row, column }, value) =>
  changeColumn(columns, column, (old) => {
    const values = old.values.slice();
    while (values.length < row) values.push(null);
    values[row] = value;
    return { values: trimmed(values) };
  });

export const renameColumn = (columns, index, name) =>
  changeColumn(columns, index, () => ({ name }));

export const removeRow = (columns, row) =>
  columns.map(({ name, values }) => ({
    name,
    values: trimmed(values.filter((_, index) => index !== row)),
  }));

/** The charts keep showing the same columns. */
export const removeColumn = (work, index) => {
  const rest = work.columns.filter((_, i) => i !== index);
  return {
    columns: rest.length > 0 ? rest : [EMPTY_COLUMN],
    ...withoutColumn(work, index),
  };
};
