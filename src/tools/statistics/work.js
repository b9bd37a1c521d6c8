import * as v from "valibot";
import { brokenLimit } from "./limits.js";
import { isStorable } from "./storedNumber.js";
import { EMPTY_COLUMN, sizeOf } from "./table/editTable.js";

export const CHARTS = ["dotPlot", "histogram", "boxPlot", "scatter"];

const isCell = (cell) =>
  cell === null || (typeof cell === "number" && isStorable(cell));

// One plain loop: a schema for each of 200,000 cells would delay opening.
const cells = v.custom(
  (values) => Array.isArray(values) && values.every(isCell),
);

const columnNumber = v.pipe(v.number(), v.integer(), v.minValue(0));

export const schema = v.object({
  columns: v.pipe(
    v.array(v.object({ name: v.string(), values: cells })),
    v.nonEmpty(),
    v.check((columns) => !brokenLimit(sizeOf(columns))),
  ),
  chart: v.picklist(CHARTS),
  x: columnNumber,
  y: columnNumber,
  classStart: v.string(),
  classWidth: v.string(),
});

export const initialWork = {
  columns: [EMPTY_COLUMN, EMPTY_COLUMN],
  chart: "dotPlot",
  x: 0,
  y: 1,
  classStart: "",
  classWidth: "",
};

/** The work for a new table, charting its first columns that hold numbers. */
export const workFor = (columns) => {
  const [x = 0, y = x] = columns.flatMap(({ values }, index) =>
    values.some((value) => value !== null) ? [index] : [],
  );
  return { columns, x, y, classStart: "", classWidth: "" };
};
