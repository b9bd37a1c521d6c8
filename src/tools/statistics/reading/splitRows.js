import Papa from "papaparse";
import { MAX_CELLS, MAX_ROWS } from "../limits.js";
import { HEAD_ROWS } from "./findHead.js";

export const NO_SEPARATOR = "";

/** Titles, names and footers come on top of the rows of data. */
const SPARE_ROWS = 200;
const DECORATION = /^(:?[-=_]{3,}:?|[,;]+|```\w*)$/;

const filledWidth = (cells) => {
  let width = cells.length;
  while (width > 0 && cells[width - 1] === "") width -= 1;
  return width;
};

/**
 * Gives `{ rows }`, with any `error`. A long text is read only at its top, at the
 * chosen `heading`, and from `firstRow` until the limit is passed. Empty rows are
 * left out: each row has its `line` as a spreadsheet numbers it, and counts
 * the `blanksAbove` it that consist of separators only. It `isSpaced` if a
 * space follows its first comma, as in a sentence.
 */
export const splitRows = (
  text,
  separator,
  { heading = 0, firstRow = heading } = {},
) => {
  const isSplitAtSpaces = separator === " ";
  const rows = [];
  let line = 0;
  let blanksAbove = 0;
  let failure;

  const addRow = ({ data, errors }) => {
    line += 1;
    if (errors.length > 0 && data.some((cell) => cell.includes("\n"))) {
      failure = { error: "openQuote", line };
    }
    if (data.length > MAX_CELLS) {
      failure = { error: "tooManyColumns" };
      return;
    }
    if (rows.length >= HEAD_ROWS && line < firstRow && line !== heading) return;
    const fields = isSplitAtSpaces ? data.filter(Boolean) : data;
    const cells = fields.map((cell) => cell.trim());
    const width = filledWidth(cells);
    if (width === 0) {
      if (cells.length > 1) blanksAbove += 1;
      return;
    }
    if (cells.every((cell) => cell === "" || DECORATION.test(cell))) return;
    const isSpaced = separator === "," && /^ \S/.test(data[1] ?? "");
    rows.push({ line, cells, width, blanksAbove, isSpaced, isSplitAtSpaces });
    blanksAbove = 0;
  };

  Papa.parse(text, {
    delimiter: separator === NO_SEPARATOR ? Papa.UNIT_SEP : separator,
    newline: "\n",
    step: (result, parser) => {
      addRow(result);
      if (failure || rows.length > MAX_ROWS + SPARE_ROWS) parser.abort();
    },
  });
  return { rows, ...failure };
};
