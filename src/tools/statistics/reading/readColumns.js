import { toStored } from "../storedNumber.js";
import { isSameUnit, readNumeral } from "./readNumeral.js";
import { CLASS_CODE } from "./vocabulary.js";

const SIGNS = [".", ","];
const SAMPLE = 100;

const hasTwoReadings = (numeral) =>
  numeral["."] && numeral[","] && numeral["."] !== numeral[","];

/** The unit that every number of the column has, or "" if there is none. */
const sharedUnit = (cells, numerals) => {
  const unit = numerals.find(Boolean)?.unit;
  if (!unit) return "";
  const found = numerals.filter(Boolean);
  const isShared =
    found.every((numeral) => isSameUnit(numeral.unit, unit)) &&
    !cells.some((cell, row) => !numerals[row] && CLASS_CODE.test(cell)) &&
    found.length * 2 >= cells.filter(Boolean).length;
  return isShared ? unit : "";
};

const survey = (cells) => {
  const all = cells.map((cell) => (cell ? readNumeral(cell) : undefined));
  const unit = sharedUnit(cells, all);
  const numerals = unit ? all : all.map((one) => (one?.unit ? undefined : one));
  const provenSigns = SIGNS.filter((_, index) =>
    numerals.some((numeral) => numeral && !numeral[SIGNS[1 - index]]),
  );
  const doubtful = numerals.findIndex((one) => one && hasTwoReadings(one));
  return { cells, numerals, unit, provenSigns, doubtful };
};

const signsInData = (rows) =>
  rows
    .slice(0, SAMPLE)
    .flatMap(({ cells }) => survey(cells.slice(0, SAMPLE)).provenSigns);

const onlyOne = (signs) => (new Set(signs).size === 1 ? signs[0] : undefined);

/** The column's own cells come first, then the file's, then the language. */
const decimalSignFor = (column, { fileSign, decimal, ownDecimalSign }) => {
  const proven = onlyOne(column.provenSigns) ?? fileSign ?? decimal;
  if (proven) return proven;
  const hasOtherMark = column.numerals.some(
    (numeral, row) =>
      numeral &&
      hasTwoReadings(numeral) &&
      !column.cells[row].includes(ownDecimalSign),
  );
  return hasOtherMark ? undefined : ownDecimalSign;
};

const askDecimalSign = ({ cells, numerals, doubtful }) => ({
  error: "ambiguous",
  reason: "decimalSign",
  text: cells[doubtful],
  readings: SIGNS.map((decimal) => ({
    answer: { decimal },
    value: Number(numerals[doubtful][decimal]),
  })),
});

/**
 * Turns columns of text into numbers, and lists the cells that hold none. The
 * file's `rows` may settle the decimal sign by a cell that is not taken.
 */
export const readColumns = (textColumns, { rows, ...options }) => {
  const surveys = textColumns.map(({ cells }) => survey(cells));
  const proven = surveys.flatMap(({ provenSigns }) => provenSigns);
  const fileSign = onlyOne(proven.length > 0 ? proven : signsInData(rows));
  const signs = surveys.map((one) =>
    decimalSignFor(one, { ...options, fileSign }),
  );
  if (signs.includes(undefined)) {
    return askDecimalSign(surveys[signs.indexOf(undefined)]);
  }

  const skipped = [];
  const columns = surveys.map(({ cells, numerals }, column) => ({
    name: textColumns[column].name,
    values: numerals.map((numeral, row) => {
      if (!cells[row]) return null;
      const { value, problem } = numeral
        ? toStored(numeral[signs[column]] ?? numeral["."] ?? numeral[","])
        : { problem: "notNumber" };
      if (problem) skipped.push({ row, column, text: cells[row], problem });
      return value ?? null;
    }),
  }));
  const droppedUnits = surveys
    .map(({ unit }, column) => ({ column, unit }))
    .filter(({ unit }) => unit);
  return { columns, skipped, droppedUnits };
};
