import { decodeText } from "../../device/decodeText.js";
import { MAX_BYTES } from "./limits.js";
import { chooseSeparator, doubtAboutCells } from "./reading/chooseSeparator.js";
import { columnsIn, cutColumns } from "./reading/cutColumns.js";
import { doubtAboutEnd } from "./reading/doubtAboutEnd.js";
import { findLayout } from "./reading/findLayout.js";
import { readColumns } from "./reading/readColumns.js";
import { quoteRow } from "./reading/rows.js";
import { splitRows } from "./reading/splitRows.js";
import { decimalSignOf } from "./storedNumber.js";

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff\x1a]/g;
const SEPARATOR_LINE = /^"?sep=(.)"?[;,\t]*(?=\n)/i;

const ask = (question) => question && { error: "ambiguous", ...question };

const readCells = (layout, columns, options) => {
  if (layout.data.length === 0 || columns.length === 0)
    return { error: "nothingChosen" };
  const cut = cutColumns(layout, columns);
  if (cut.error) return cut;
  const doubt = options.lastRow === undefined && doubtAboutEnd(layout.data);
  if (doubt) return ask(doubt);
  const table = readColumns(cut.columns, options);
  if (table.error) return table;
  if (table.columns.some(({ values }) => values.some((v) => v !== null)))
    return table;
  const cell = table.skipped.find(({ problem }) => problem !== "notNumber");
  return { error: cell?.problem ?? "noNumbers" };
};

const outlineOf = (rows, { head, data }, columns) => {
  const used = new Set([...head, ...data]);
  return {
    heading: head[0] && quoteRow(head[0]),
    firstRow: data[0] && quoteRow(data[0]),
    lastRow: data[0] && quoteRow(data.at(-1)),
    columns,
    droppedRows: rows.filter((row) => !used.has(row)).map(quoteRow),
  };
};

/**
 * Gives `{ columns, skipped, droppedUnits }` or `{ error }`, and once rows are
 * found their `outline`. The options `separator`, `decimal`, `heading`,
 * `firstRow`, `lastRow` (lines) and `columns` (indices) are the user's choices.
 * The error "ambiguous" has `readings`, each with such an `answer`, and a broken
 * limit has the answer for the `part` that fits.
 */
export const readTableText = (source, { language, ...chosen }) => {
  if (source.length > MAX_BYTES) return { error: "tooLarge" };
  if (source.includes("\0")) return { error: "notText" };
  const whole = source.replace(INVISIBLE, "").replace(/\r(?:\r?\n)?/g, "\n");
  const text = whole.replace(SEPARATOR_LINE, "");
  const ownDecimalSign = decimalSignOf(language);

  const given = chosen.separator ?? SEPARATOR_LINE.exec(whole)?.[1];
  const { separator, readings } =
    given === undefined
      ? chooseSeparator(text, ownDecimalSign)
      : { separator: given };
  if (readings) return ask({ reason: "separator", readings });

  const { rows, ...failure } = splitRows(text, separator, chosen);
  if (failure.error) return failure;
  if (rows.length === 0) return { error: "noNumbers" };
  const layout = findLayout(rows, chosen);

  const body = rows.filter(({ line }) => line > (layout.head[0]?.line ?? 0));
  const all = columnsIn(layout);
  const wanted = chosen.columns && new Set(chosen.columns);
  const columns = wanted ? all.filter(({ index }) => wanted.has(index)) : all;
  const doubt =
    layout.doubt ??
    (chosen.separator === undefined &&
      layout.data.length > 0 &&
      doubtAboutCells(layout, separator));
  return {
    ...(ask(doubt) ||
      readCells(layout, columns, { ...chosen, ownDecimalSign, rows: body })),
    outline: outlineOf(rows, layout, all),
  };
};

/** As `readTableText`, for the bytes of a file. */
export const readTable = (bytes, options) =>
  bytes.length > MAX_BYTES
    ? { error: "tooLarge" }
    : readTableText(decodeText(bytes), options);
