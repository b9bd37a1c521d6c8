import { sum } from "d3-array";
import * as v from "valibot";
import { brokenLimit } from "./limits.js";
import { isStorable } from "./storedNumber.js";
import { EMPTY_COLUMN, sizeOf } from "./table/editTable.js";

export const CHARTS = ["dotPlot", "histogram", "boxPlot", "scatter"];

const isCell = (cell) =>
  cell === null || (typeof cell === "number" && isStorable(cell));

/** A damaged cell is emptied and counted, so that the rest of the table opens. */
const withSoundCells = (work) => {
  const damaged = sum(work.columns, ({ values }) =>
    sum(values, (cell) => !isCell(cell)),
  );
  if (damaged === 0) return work;
  const columns = work.columns.map(({ name, values }) => ({
    name,
    values: values.map((cell) => (isCell(cell) ? cell : null)),
  }));
  return { ...work, columns, lostCells: work.lostCells + damaged };
};

/** Earlier work has one start and width, which are those of the charted column. */
const withClassesByColumn = ({ classStart, classWidth, ...work }) =>
  classStart || classWidth
    ? {
        ...work,
        classes: { [work.x]: { start: classStart, width: classWidth } },
      }
    : work;

const whole = v.pipe(v.number(), v.integer(), v.minValue(0));
const text = v.optional(v.string(), "");

export const schema = v.pipe(
  v.object({
    columns: v.pipe(
      // A schema for each of 200,000 cells would delay opening.
      v.array(
        v.object({
          name: v.fallback(v.string(), ""),
          values: v.custom(Array.isArray),
        }),
      ),
      v.nonEmpty(),
      v.check((columns) => !brokenLimit(sizeOf(columns))),
    ),
    lostCells: v.optional(whole, 0),
    chart: v.picklist(CHARTS),
    x: whole,
    y: whole,
    frequency: v.optional(v.nullable(whole), null),
    compared: v.optional(v.array(whole), []),
    classes: v.optional(
      v.record(v.string(), v.object({ start: text, width: text })),
      {},
    ),
    classStart: text,
    classWidth: text,
  }),
  v.transform(withSoundCells),
  v.transform(withClassesByColumn),
);

/** The work for a new table, charting its first columns that hold numbers. */
export const workFor = (columns) => {
  const [x = 0, y = x + 1] = columns.flatMap(({ values }, index) =>
    values.some((value) => value !== null) ? [index] : [],
  );
  return {
    columns,
    lostCells: 0,
    x,
    y,
    frequency: null,
    compared: [],
    classes: {},
  };
};

export const initialWork = {
  ...workFor([EMPTY_COLUMN, EMPTY_COLUMN]),
  chart: "dotPlot",
};
