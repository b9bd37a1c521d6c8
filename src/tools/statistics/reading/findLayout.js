import { greatest, pairs, rollup } from "d3-array";
import { isSameUnit, readNumeral } from "./readNumeral.js";
import {
  KNOWN_UNIT,
  MISSING_VALUE,
  SPOILT_NUMBER,
  SUMMARY_LABEL,
} from "./vocabulary.js";

const ROWS_LOOKED_AT = 100;
const YEAR = /^(19|20)\d\d$/;
const LONGEST_YEAR_STEP = 25;
const NEARLY_A_VALUE = /^([<>~±≈]|about|ca\.?|ongeveer) ?\d|^\d[\d.,]*[?*+-]$/i;
const REMARK = /^(#|\/\/)\s|[:=]$|: /;

const filledCells = (row) => row.cells.filter(Boolean);
const hasNumber = (row) => row.cells.some(readNumeral);
const followsGap = (rows, index) =>
  index > 0 && rows[index].line > rows[index - 1].line + 1;
const withoutBrackets = (cell) => cell.replace(/^[([](.*)[)\]]$/, "$1");

/** What the lower half of the rows with numbers, which is below any title, holds. */
const profileColumns = (rows) => {
  const end = rows.findLastIndex(hasNumber) + 1 || rows.length;
  const lower = rows.slice(Math.floor(end / 2), end);
  const width = greatest(lower.map((row) => row.width));
  return Array.from({ length: width }, (_, index) => {
    const cells = lower.map((row) => row.cells[index]).filter(Boolean);
    const numerals = cells.map(readNumeral).filter(Boolean);
    const units = rollup(
      numerals,
      (same) => same.length,
      ({ unit }) => unit,
    );
    return {
      index,
      isText: numerals.length === 0 && cells.length > 0,
      isNumeric: numerals.length > 0,
      unit: greatest(units, ([, count]) => count)?.[0],
      looksLikeYears: numerals.some((numeral) => {
        const value = Number(numeral["."] ?? numeral[","]);
        return value > 1000 && value < 3000;
      }),
    };
  });
};

/** Counts a row's values and its possible names, in the columns of numbers. */
const classify = (row, numeric) => {
  const counts = { values: 0, names: 0, decimals: 0, years: [] };
  for (const { index, unit, looksLikeYears } of numeric) {
    const cell = row.cells[index];
    if (!cell || MISSING_VALUE.test(cell)) continue;
    const numeral = readNumeral(cell);
    const isValue = numeral
      ? numeral.unit === "" || isSameUnit(numeral.unit, unit)
      : SPOILT_NUMBER.test(cell);
    counts[isValue ? "values" : "names"] += 1;
    if (isValue && /[.,]/.test(cell)) counts.decimals += 1;
    if (YEAR.test(cell) && !looksLikeYears) counts.years.push(Number(cell));
  }
  return counts;
};

const isUnitRow = (row) =>
  filledCells(row).every(
    (cell) =>
      cell === "-" || withoutBrackets(cell) !== cell || KNOWN_UNIT.test(cell),
  );

/** A data logger lists its settings as "label, value" above an empty row. */
const endOfSettings = (rows, kinds) => {
  const end = rows.findIndex((_, index) => followsGap(rows, index));
  const areSettings =
    end > 0 &&
    kinds[end].values === 0 &&
    kinds[end].names > 0 &&
    rows[end].width > 1 &&
    kinds.slice(end).some(({ values }) => values > 0) &&
    rows
      .slice(0, end)
      .every((row) => row.width <= 2 && !readNumeral(row.cells[0]));
  return areSettings ? end : 0;
};

const hasYearNames = ({ years, values }) =>
  years.length > 1 &&
  years.length === values &&
  pairs(years).every(
    ([one, next]) => one !== next && Math.abs(next - one) <= LONGEST_YEAR_STEP,
  );

const findFirstData = (rows, kinds, numericCount) => {
  const from = endOfSettings(rows, kinds);
  const isData = (kind, index) =>
    index >= from &&
    kind.values > kind.names &&
    kind.values * 2 >= numericCount &&
    (numericCount === 1 || filledCells(rows[index]).length > 1) &&
    !hasYearNames(kind) &&
    !REMARK.test(rows[index].cells[0]);
  const first = kinds.findIndex(isData);
  return first >= 0 ? first : kinds.findIndex(({ values }) => values > 0);
};

/** The lowest row that could name the columns, trying the surest signs first. */
const findNames = (rows, kinds, numericCount) => {
  const isWide = (row) => filledCells(row).length * 2 > numericCount;
  const signs = [
    (row, kind) => kind.names > 0 && kind.values === 0 && isWide(row),
    (row, kind) => hasYearNames(kind) && isWide(row),
    (row, kind) =>
      kind.names > 0 &&
      kind.decimals === 0 &&
      !readNumeral(row.cells[0]) &&
      isWide(row),
    (row, kind) => kind.names > 0 && kind.values === 0 && row.width > 1,
  ];
  return signs
    .map((sign) => rows.findLastIndex((row, index) => sign(row, kinds[index])))
    .find((index) => index >= 0);
};

/** Gives the index of the row of `names` and of `units`, and the data's `start`. */
const findHead = (rows) => {
  const columns = profileColumns(rows);
  const numeric = columns.filter(({ isNumeric }) => isNumeric);
  const kinds = rows.map((row) => classify(row, numeric));
  const above = rows.slice(
    0,
    Math.max(0, findFirstData(rows, kinds, numeric.length)),
  );
  let names = findNames(above, kinds, numeric.length);
  if (names === undefined) {
    const start = above.findIndex(
      (row, i) => kinds[i].values > 0 && !REMARK.test(row.cells[0]),
    );
    return { start: start >= 0 ? start : above.length };
  }

  const isUnderText = (i) =>
    kinds[i - 1]?.values === 0 &&
    !followsGap(rows, i) &&
    !REMARK.test(rows[i - 1].cells[0]);
  const isUnderFullRow = (i) =>
    isUnderText(i) &&
    (rows[i].isSpaced || !rows[i - 1].isSpaced) &&
    filledCells(rows[i - 1]).length >= Math.max(filledCells(rows[i]).length, 2);
  if (isUnderFullRow(names) && isUnitRow(rows[names])) {
    return { names: names - 1, units: names, start: names + 1 };
  }
  // Beside a column of text, a row without numbers is an ordinary record.
  const hasText = columns.some(({ isText }) => isText);
  while (hasText && isUnderFullRow(names)) names -= 1;
  const isSpoiltValue = rows[names].cells.some((cell) =>
    NEARLY_A_VALUE.test(cell),
  );
  if (isSpoiltValue && isUnderText(names)) names -= 1;
  return { names, start: names + 1 };
};

/** Totals, and remarks below an empty row, are no observations. */
const findEnd = (rows, start) => {
  let end = rows.length;
  for (let i = rows.length - 1; i > start; i -= 1) {
    const [label] = filledCells(rows[i]);
    const isSummary = SUMMARY_LABEL.test(label);
    if (!isSummary && hasNumber(rows[i])) break;
    const isRemark = followsGap(rows, i) && !MISSING_VALUE.test(label);
    if (isSummary || isRemark) end = i;
  }
  return end;
};

const namesOf = (header, units) =>
  header.cells.slice(0, header.width).map((name, index) => {
    const unit = `(${withoutBrackets(units?.cells[index] || "-")})`;
    return unit === "(-)" || name.endsWith(unit) ? name : `${name} ${unit}`;
  });

/**
 * Sorts the rows into `titles`, column `names`, `data` and `footers`.
 * `headLine` is the line after which the data starts.
 */
export const findLayout = (rows) => {
  const { names, units, start } = findHead(rows.slice(0, ROWS_LOOKED_AT));
  const end = findEnd(rows, start);
  const hasNames = names !== undefined;
  return {
    titles: rows.slice(0, names ?? start),
    names: hasNames ? namesOf(rows[names], rows[units]) : [],
    headLine: hasNames ? rows[start - 1].line : rows[start].line - 1,
    data: rows.slice(start, end),
    footers: rows.slice(end),
  };
};
