// A row is `{ line, cells, width }`, as `splitRows` gives it.
import { readNumeral } from "./readNumeral.js";

export const filledCells = (row) => row.cells.filter(Boolean);

export const hasNumber = (row) => row.cells.some(readNumeral);

export const followsGap = (rows, index) =>
  index > 0 && rows[index].line > rows[index - 1].line + 1;

export const withoutBrackets = (cell) => cell.replace(/^[([](.*)[)\]]$/, "$1");

/** A float near the cell's number, for weighing a layout; NaN if it holds none. */
export const roughValue = (cell = "", decimalSign = ".") => {
  const numeral = readNumeral(cell);
  return Number(numeral?.[decimalSign] ?? numeral?.["."] ?? numeral?.[","]);
};

/** What a question says of the row that it is about. */
export const quoteRow = (row) => ({
  line: row.line,
  text: filledCells(row).join(" | "),
});
