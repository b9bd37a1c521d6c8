import { greatest, least, sum } from "d3-array";
import { findLayout } from "./findLayout.js";
import { readNumeral } from "./readNumeral.js";
import { NO_SEPARATOR, splitRows } from "./splitRows.js";

const SAMPLE_LINES = 100;
const SAMPLE_LENGTH = 50_000;
const EMPTY_ROWS = /\n[\s;,|]*\n/g;
/** A stray typing error must not rule a reading out. */
const CLOSE_SHARE = 0.8;

// These never occur inside a number. A comma or a space can.
const CLEAR_SEPARATORS = ["\t", ";", "|"];

const sampleOf = (text) =>
  text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .replace(EMPTY_ROWS, "\n\n")
    .split("\n", SAMPLE_LINES)
    .join("\n");

const tryReading = (sample, separator) => {
  const { rows } = splitRows(sample, separator);
  if (rows.length === 0) return { separator, numbers: [], score: 0, names: [] };
  const { head, names, data } = findLayout(rows);
  const numbers = rows
    .flatMap(({ cells }) => cells.filter(readNumeral))
    .map((cell) => cell.replace(/\D/g, ""));
  const hasTitle = (head[0] ?? data[0]) !== rows[0];
  const width = names.length || (hasTitle ? 1 : data[0].cells.length);
  return {
    separator,
    names,
    numbers: numbers.join(" "),
    score: sum(numbers, (digits) => digits.length),
    splitsRows: sum(data, ({ cells }) => cells.length > 1) * 2 >= data.length,
    isEven: data.every(
      (row) => row.width <= width && row.cells.length >= width,
    ),
    example: data.find(({ cells }) => cells.some(readNumeral))?.cells,
  };
};

const withoutRepeats = (readings) =>
  readings.filter(
    ({ numbers }, index) =>
      readings.findIndex((other) => other.numbers === numbers) === index,
  );

const canJoin = (cells) =>
  cells.some((cell, i) => /\d$/.test(cell) && /^\d/.test(cells[i + 1] ?? ""));

/** Narrows down whether commas and spaces are inside or between the numbers. */
const closeReadings = (sample, comma) => {
  const [single, ...others] = [NO_SEPARATOR, ", ", " "].map((separator) =>
    tryReading(sample, separator),
  );
  const hasCommaNames = comma.names.length > 1 && !canJoin(comma.names);
  // "x,y" names two columns; "Length, in cm" may name one.
  const isSplit = hasCommaNames && /,(?! )/.test(single.names[0] ?? ",");
  const all = [single, comma, ...others].filter(
    ({ separator, splitsRows }) =>
      !(separator === NO_SEPARATOR && isSplit) &&
      !(separator.endsWith(" ") && !splitsRows) &&
      !(separator === " " && hasCommaNames),
  );
  const best = greatest(all.map(({ score }) => score));
  const close = withoutRepeats(
    all.filter(({ score }) => score >= best * CLOSE_SHARE),
  );
  const even = close.filter(({ isEven }) => isEven);
  return { readings: even.length > 0 ? even : close, best };
};

/** Gives the `separator`, or the `readings` that the user must choose from. */
export const chooseSeparator = (text, ownDecimalSign) => {
  const sample = sampleOf(text);
  const comma = tryReading(sample, ",");
  const clear = greatest(
    CLEAR_SEPARATORS.filter((separator) => sample.includes(separator))
      .map((separator) => tryReading(sample, separator))
      .filter(({ score, splitsRows }) => score > 0 && splitsRows),
    ({ score }) => score,
  );
  if (clear && (clear.names.length > 1 || clear.score >= comma.score)) {
    return { separator: clear.separator };
  }

  const { readings, best } = closeReadings(sample, comma);
  const isDecimalComma =
    ownDecimalSign === "," &&
    readings.some(({ separator }) => separator === ",");
  const keepsCommas = readings.find(
    ({ separator, score }) => separator !== "," && score === best,
  );
  if (isDecimalComma && keepsCommas)
    return { separator: keepsCommas.separator };
  if (readings.length === 1 || best === 0)
    return { separator: readings[0].separator };
  return {
    readings: readings.map(({ separator, example }) => ({
      answer: { separator },
      example,
    })),
  };
};

/**
 * Finds a row whose cells may be under the wrong names: spaces cannot mark an
 * empty cell, and a comma too many may belong inside a number.
 */
const findUnevenRow = ({ head, names, data }, separator) => {
  if (separator === " ") {
    const row = data.find(({ width }) => width !== data[0].width);
    return row ?? (names.length === data[0].width ? undefined : head[0]);
  }
  if (separator !== ",") return undefined;
  const expected = names.length || least(data.map(({ cells }) => cells.length));
  return data.find(({ cells, width }) => width > expected && canJoin(cells));
};

export const doubtAboutCells = (layout, separator) => {
  const row = findUnevenRow(layout, separator);
  return (
    row && {
      reason: separator === "," ? "extraComma" : "unevenSpaces",
      line: row.line,
      text: row.cells.join(separator),
      readings: [{ answer: { separator }, example: row.cells }],
    }
  );
};
