import { fittedValue } from "./describeCell.js";
import * as v from "valibot";
import { initialWork, schema, workFor } from "../work.js";
import { removeColumn, removeRow, setCell } from "./editTable.js";
import { readCell } from "./readCell.js";

const table = (...columns) => columns.map((values) => ({ name: "", values }));

test("a cell can be set below the end of its column, and emptied again", () => {
  const filled = setCell(table([1], [2]), { row: 2, column: 0 }, 7);
  expect(filled).toEqual(table([1, null, 7], [2]));
  expect(setCell(filled, { row: 2, column: 0 }, null)).toEqual(table([1], [2]));
});

test("removing a row keeps the pairs together", () => {
  expect(removeRow(table([1, 2, 3], [4, null, 6], [7]), 0)).toEqual(
    table([2, 3], [null, 6], []),
  );
});

test("the charts keep their columns when another is removed", () => {
  const work = { ...initialWork, columns: table([1], [2], [3]), x: 1, y: 2 };
  expect(removeColumn(work, 0)).toMatchObject({
    columns: table([2], [3]),
    x: 0,
    y: 1,
  });
});

test("an imported table charts its first columns with numbers", () => {
  expect(workFor(table([null], [1], [null], [2]))).toMatchObject({
    x: 1,
    y: 3,
  });
});

test.each([
  ["", { value: null }],
  ["-2.50", { value: -2.5 }],
  ["3/8", { value: 0.375 }],
  ["6.02E-34", { value: 6.02e-34 }],
  ["1/3", { key: "statistics.problems.notDecimal" }],
  ["√2", { key: "statistics.problems.notDecimal" }],
  ["0.12345678901234567891", { key: "statistics.problems.tooManyDigits" }],
  ["1E200", { key: "statistics.problems.outOfRange" }],
  ["2+", { error: "syntax" }],
])("reads the typed cell %j", (text, reading) => {
  expect(readCell(text)).toMatchObject(reading);
});

test.each([
  [true, table([1.5, null])],
  [false, []],
  [false, table("1")],
  [false, table(Array(10_001).fill(1))],
])("stored work is checked (%#)", (isValid, columns) => {
  expect(v.is(schema, { ...initialWork, columns })).toBe(isValid);
});

test.each([
  [-1234.567, "−1234,567"],
  [123456789012.125, "≈1,235E11"],
  [1.2345678901e-7, "≈1,235E−7"],
  [0.1 + 0.2, "≈0,3"],
  [1.00000050001, "≈1,000001"],
  [5e12, "5E12"],
])("a narrow cell shows %d as %s", (value, text) => {
  expect(fittedValue(value, "nl", 9)).toBe(text);
});
