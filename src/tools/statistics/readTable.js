import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import chardet from "chardet";
import { max } from "d3-array";
import { brokenLimit, MAX_BYTES } from "./limits.js";
import { chooseSeparator, findUnevenRow } from "./reading/chooseSeparator.js";
import { unescapeName } from "./reading/escapeName.js";
import { findLayout } from "./reading/findLayout.js";
import { readColumns } from "./reading/readColumns.js";
import { splitRows } from "./reading/splitRows.js";
import { tellingBytes } from "./reading/tellingBytes.js";
import { decimalSignOf } from "./storedNumber.js";

const ENCODINGS = /^(ASCII|UTF-8|UTF-16[BL]E|ISO-8859-1|windows-1252)$/;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff\x1a]/g;
const SEPARATOR_LINE = /^"?sep=(.)"?[;,\t]*(?=\n)/i;

const textOf = ({ cells }) => cells.filter(Boolean).join(" ");

/** The table's row for each row of data. An empty line counts only in a single column. */
const placeRows = ({ data, headLine, names }, width) => {
  if (width === 1) return data.map(({ line }) => line - headLine - 1);
  let row = names.length > 0 ? -1 : -1 - data[0].blanksAbove;
  return data.map(({ blanksAbove }) => (row += blanksAbove + 1));
};

const toColumns = (layout) => {
  const { names, data } = layout;
  const width = Math.max(
    names.length,
    max(data, (row) => row.width),
  );
  const isList = names.length === 0 && data.length === 1;
  if (isList) return toListColumn(data[0]);

  const used = new Set(names.flatMap((name, index) => (name ? [index] : [])));
  for (const { cells } of data) {
    cells.forEach((cell, index) => cell && used.add(index));
  }
  const places = placeRows(layout, width);
  const rows = places.at(-1) + 1;
  const error = brokenLimit({ rows, columns: used.size });
  if (error) return { error };

  const columns = [...used]
    .sort((left, right) => left - right)
    .map((index) => {
      const cells = new Array(rows).fill("");
      data.forEach((row, i) => (cells[places[i]] = row.cells[index] ?? ""));
      const name = unescapeName(names[index] ?? "").replace(/\s+/g, " ");
      return { name: name.normalize(), cells };
    });
  return { columns };
};

/** One line of numbers without names is a list of observations. */
const toListColumn = ({ cells, width }) => {
  const error = brokenLimit({ rows: width, columns: 1 });
  if (error) return { error };
  return { columns: [{ name: "", cells: cells.slice(0, width) }] };
};

/**
 * Gives `{ columns, skipped, droppedUnits, droppedRows }` or `{ error }`. The
 * error "ambiguous" has `readings`, each with an `answer` to add to the options.
 */
export const readTableText = (source, { language, separator, decimal }) => {
  if (source.length > MAX_BYTES) return { error: "tooLarge" };
  if (source.includes("\0")) return { error: "notText" };
  const whole = source.replace(INVISIBLE, "").replace(/\r(?:\r?\n)?/g, "\n");
  const text = whole.replace(SEPARATOR_LINE, "");
  const ownDecimalSign = decimalSignOf(language);

  const given = separator ?? SEPARATOR_LINE.exec(whole)?.[1];
  const choice =
    given === undefined
      ? chooseSeparator(text, ownDecimalSign)
      : { separator: given };
  if (choice.readings) {
    return { error: "ambiguous", reason: "separator", ...choice };
  }

  const { rows, ...failure } = splitRows(text, choice.separator);
  if (failure.error) return failure;
  if (rows.length === 0) return { error: "noNumbers" };

  const layout = findLayout(rows);
  const uneven =
    separator === undefined && findUnevenRow(layout, choice.separator);
  if (uneven) {
    return {
      error: "ambiguous",
      reason: choice.separator === "," ? "extraComma" : "unevenSpaces",
      line: uneven.line,
      text: uneven.cells.join(choice.separator),
      readings: [{ answer: choice, example: uneven.cells }],
    };
  }

  const cut = toColumns(layout);
  if (cut.error) return cut;
  const table = readColumns(cut.columns, { decimal, ownDecimalSign });
  if (table.error) return table;
  if (table.columns.every(({ values }) => values.every((v) => v === null))) {
    const problem = table.skipped.find((cell) => cell.problem !== "notNumber");
    return problem
      ? { error: problem.problem, text: problem.text }
      : { error: "noNumbers" };
  }
  const droppedRows = [...layout.titles, ...layout.footers].map(textOf);
  return { ...table, droppedRows };
};

/** The same for the bytes of a file. */
export const readTable = (bytes, options) => {
  if (bytes.length > MAX_BYTES) return { error: "tooLarge" };
  const encoding = chardet
    .analyse(tellingBytes(bytes))
    .find(({ name }) => ENCODINGS.test(name));
  return readTableText(new TextDecoder(encoding?.name).decode(bytes), options);
};
