import * as v from "valibot";
import { OPERATION_NAMES } from "./operations.js";
import { MOST_STEPS, STEP_KINDS } from "./rowOperations.js";

export const LARGEST = 6;

const whole = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const six = (item) => v.pipe(v.array(item), v.length(LARGEST));

// All 36 cells are kept, so that a smaller size loses nothing that was typed.
const matrixSchema = v.object({
  rows: whole(1, LARGEST),
  cols: whole(1, LARGEST),
  cells: six(six(v.string())),
});

const stepSchema = v.object({
  kind: v.picklist(STEP_KINDS),
  row: whole(0, LARGEST - 1),
  other: whole(0, LARGEST - 1),
  factor: v.string(),
});

export const schema = v.object({
  operation: v.picklist([...OPERATION_NAMES, "rows"]),
  A: matrixSchema,
  B: matrixSchema,
  steps: v.pipe(v.array(stepSchema), v.maxLength(MOST_STEPS)),
  nextStep: stepSchema,
});

const EMPTY = {
  rows: 2,
  cols: 2,
  cells: Array.from({ length: LARGEST }, () => Array(LARGEST).fill("")),
};

export const initialWork = {
  operation: "rows",
  A: EMPTY,
  B: EMPTY,
  steps: [],
  nextStep: { kind: "swap", row: 0, other: 1, factor: "" },
};
