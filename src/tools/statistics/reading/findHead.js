import { greatest, pairs, rollup } from "d3-array";
import { isSameUnit, readNumeral } from "./readNumeral.js";
import {
  filledCells,
  followsGap,
  hasNumber,
  quoteRow,
  roughValue,
  withoutBrackets,
} from "./rows.js";
import { KNOWN_UNIT, MISSING_VALUE, SPOILT_NUMBER } from "./vocabulary.js";

export const HEAD_ROWS = 100;
const NOTE = /^(#|\/\/).*: /;
const REMARK = /^(#|\/\/)(\s|$)|[:=]$|: /;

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
    };
  });
};

/** Counts a row's values and its possible names, in the columns of numbers. */
const classify = (row, numeric) => {
  const counts = { values: 0, names: 0 };
  for (const { index, unit } of numeric) {
    const cell = row.cells[index];
    if (!cell || MISSING_VALUE.test(cell)) continue;
    const numeral = readNumeral(cell);
    const isValue = numeral
      ? numeral.unit === "" || isSameUnit(numeral.unit, unit)
      : SPOILT_NUMBER.test(cell);
    counts[isValue ? "values" : "names"] += 1;
  }
  return counts;
};

export const isUnitRow = (row, heading) =>
  (!row.isSplitAtSpaces || row.width === heading.width) &&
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

const findFirstData = (rows, kinds, numericCount) => {
  const from = endOfSettings(rows, kinds);
  const isData = (kind, index) =>
    index >= from &&
    kind.values > kind.names &&
    kind.values * 2 >= numericCount &&
    (numericCount === 1 || filledCells(rows[index]).length > 1) &&
    !REMARK.test(rows[index].cells[0]);
  const first = kinds.findIndex(isData);
  return first >= 0 ? first : kinds.findIndex(({ values }) => values > 0);
};

/** The lowest row that could name the columns, trying the surest signs first. */
const findNames = (rows, kinds, numericCount) => {
  const isWide = (row) =>
    filledCells(row).length * 2 > numericCount && !NOTE.test(row.cells[0]);
  const signs = [
    (row, kind) => kind.names > 0 && kind.values === 0 && isWide(row),
    (row, kind) => kind.names > 0 && !readNumeral(row.cells[0]) && isWide(row),
    (row, kind) => kind.names > 0 && kind.values === 0 && row.width > 1,
  ];
  return signs
    .map((sign) => rows.findLastIndex((row, index) => sign(row, kinds[index])))
    .find((index) => index >= 0);
};

const isYear = (value) =>
  Number.isInteger(value) && value >= 1900 && value < 2100;

/** As "Name;1;2;3" or "2023;2024" are. */
const isNumbered = ({ cells }) => {
  const values = cells.map((cell) => roughValue(cell)).filter(Number.isFinite);
  const steps = pairs(values, (one, next) => next - one);
  const isOrdered = steps.every((step) => step * steps[0] > 0);
  if (values.length === 0 || !isOrdered) return false;
  if (values.every(isYear)) return steps.every((step) => Math.abs(step) <= 25);
  const areWhole = values.every(Number.isInteger);
  if (readNumeral(cells[0]))
    return areWhole && values.length > 2 && new Set(steps).size === 1;
  return values.length > 2 || (areWhole && (values[1] || values[0] === 1));
};

/** `readings` are pairs of a heading, if any, and the first row of data. */
const doubtAbout = (row, readings) => ({
  reason: "heading",
  ...quoteRow(row),
  readings: readings.map(([heading, first]) => ({
    answer: { heading: heading?.line ?? 0, firstRow: first.line },
    example: heading && filledCells(heading),
  })),
});

/** The row at `start` holds numbers, but may be the heading instead of `above`. */
const doubtAboutNumbers = (rows, start, above) => {
  const [row, next] = rows.slice(start);
  const namesAll = above && filledCells(above).length >= row.width - 1;
  const [first, below] = [row, next].map((it) => roughValue(it?.cells[0]));
  const isLikeNext =
    !isNaN(first) &&
    isYear(first) === isYear(below) &&
    next &&
    isNumbered(next);
  if (!next || isLikeNext || !isNumbered(row)) return undefined;
  if (namesAll && (row.width < 3 || above.cells[row.width - 1]))
    return undefined;
  return doubtAbout(row, [
    [row, next],
    [above, row],
  ]);
};

/** The lines of the `heading` (0 for none) and the `firstRow`, and any `doubt`. */
export const findHead = (rows) => {
  const columns = profileColumns(rows);
  const numeric = columns.filter(({ isNumeric }) => isNumeric);
  const kinds = rows.map((row) => classify(row, numeric));
  const above = rows.slice(
    0,
    Math.max(0, findFirstData(rows, kinds, numeric.length)),
  );
  let names = findNames(above, kinds, numeric.length);
  if (names === undefined) {
    const found = above.findIndex(
      (row, i) => kinds[i].values > 0 && !REMARK.test(row.cells[0]),
    );
    const start = found >= 0 ? found : above.length;
    return {
      heading: 0,
      firstRow: rows[start].line,
      doubt: doubtAboutNumbers(rows, start),
    };
  }

  const headedBy = (index, doubt, end = index) => ({
    heading: rows[index].line,
    firstRow: rows[end].line + 1,
    doubt,
  });
  const isUnderFullRow = (i) =>
    kinds[i - 1]?.values === 0 &&
    !followsGap(rows, i) &&
    !REMARK.test(rows[i - 1].cells[0]) &&
    (rows[i].isSpaced || !rows[i - 1].isSpaced) &&
    filledCells(rows[i - 1]).length >= filledCells(rows[i]).length;
  if (
    isUnderFullRow(names) &&
    rows[names - 1].width > 1 &&
    isUnitRow(rows[names], rows[names - 1])
  )
    return headedBy(names - 1, undefined, names);
  // Beside a column of text, a row without numbers is an ordinary record.
  const hasText = columns.some(({ isText }) => isText);
  while (hasText && isUnderFullRow(names) && rows[names - 1].width > 1)
    names -= 1;

  const [row, next] = rows.slice(names);
  if (isUnderFullRow(names)) {
    let top = names - 1;
    while (isUnderFullRow(top)) top -= 1;
    const first = row.width < rows[top].width ? next : rows[top + 1];
    return headedBy(
      names,
      doubtAbout(row, [
        [rows[top], first],
        [row, next],
      ]),
    );
  }
  if (kinds[names].values >= kinds[names].names)
    return headedBy(
      names,
      doubtAbout(row, [
        [row, next],
        [undefined, row],
      ]),
    );
  return headedBy(names, doubtAboutNumbers(rows, names + 1, row));
};
