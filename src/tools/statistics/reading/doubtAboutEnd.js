import { range, sum } from "d3-array";
import {
  filledCells,
  followsGap,
  hasNumber,
  quoteRow,
  roughValue,
} from "./rows.js";
import { SUMMARY_LABEL } from "./vocabulary.js";

const MOST_SUMMARY_ROWS = 6;
// With fewer, an ordinary row would too often match by chance.
const TELLING_DIGITS = 3;

const digitsOf = (text) => text.replace(/\D/g, "").replace(/^0+/, "").length;

const isSumOrMean = (cell, above, { decimalSign, rowDigits }) => {
  const value = roughValue(cell, decimalSign);
  const total = sum(above);
  const places = cell.split(decimalSign)[1]?.match(/^\d*/)[0].length ?? 0;
  // A spreadsheet writes 7.0 as 7.
  const leastPlaces = rowDigits < TELLING_DIGITS ? 1 : 0;
  const room =
    0.5 / 10 ** Math.max(places, leastPlaces) + Math.abs(value) * 1e-12;
  return (
    above.length > 1 &&
    [total, total / above.length].some((it) => Math.abs(it - value) <= room)
  );
};

/** Whether each number of a row is the sum or the mean of those above it. */
const sumsUp = (rows, index) => {
  const { cells } = rows[index];
  const filled = range(cells.length).filter((i) =>
    Number.isFinite(roughValue(cells[i])),
  );
  const digits = sum(filled, (i) => digitsOf(cells[i]));
  const hasLabel = filled.length < filledCells(rows[index]).length;
  const isTelling = hasLabel && digits >= TELLING_DIGITS;
  if (index === rows.length - 1 ? digits === 0 : !isTelling) return false;
  const isConstant = (i) =>
    rows.slice(0, index).every((row) => row.cells[i] === cells[i]);
  if (filled.every(isConstant)) return false;
  return [".", ","].some((sign) =>
    filled.every((i) => {
      const above = rows
        .slice(0, index)
        .map((row) => roughValue(row.cells[i], sign))
        .filter(Number.isFinite);
      return isSumOrMean(cells[i], above, {
        decimalSign: sign,
        rowDigits: digits,
      });
    }),
  );
};

/** The question to ask if the last of these rows may be no observations. */
export const doubtAboutEnd = (data) => {
  const rows = data.slice(0, data.findLastIndex(hasNumber) + 1);
  const gaps = range(rows.length).filter((i) => followsGap(rows, i));
  const isDoubleSpaced = gaps.length > 1 && gaps.length === rows.length - 1;
  const summary = rows.findIndex(
    (row, i) =>
      i > 0 &&
      (SUMMARY_LABEL.test(filledCells(row)[0]) ||
        (i >= rows.length - MOST_SUMMARY_ROWS && sumsUp(rows, i))),
  );
  const suspects = isDoubleSpaced ? [summary] : [summary, gaps[0], gaps.at(-1)];
  const ends = [...new Set(suspects)]
    .filter((i) => i > 0)
    .sort((a, b) => a - b);
  if (ends.length === 0) return undefined;
  return {
    reason: ends[0] === summary ? "summaryRow" : "rowsAfterGap",
    ...quoteRow(rows[ends[0]]),
    readings: [...ends, data.length].map((end) => ({
      answer: { lastRow: data[end - 1].line },
      takesAll: end === data.length,
    })),
  };
};
