import {
  addRowMultiple,
  attempt,
  Rational,
  scaleRow,
  swapRows,
} from "../../engine/index.js";
import { readEntry } from "./cells.js";
import { refusal } from "./refusal.js";

// A step is `{ kind, row, other, factor }`: rows count from 0, `factor` is text.

export const STEP_KINDS = ["swap", "scale", "add"];
export const MOST_STEPS = 200;

/** Returns `{ exact: rows }` or a failure. */
export const applyStep = (rows, { kind, row, other, factor }) => {
  const last = kind === "scale" ? row : Math.max(row, other);
  if (last >= rows.length) return refusal("noSuchRow", { row: last + 1 });
  if (kind !== "scale" && row === other) return refusal("sameRow");
  if (kind === "swap") return { exact: swapRows(rows, row, other) };

  const { exact } = readEntry(factor);
  if (!exact) return refusal("noFactor");
  if (Rational.isZero(exact))
    return refusal(kind === "scale" ? "scaleByZero" : "addNothing");
  return attempt(() => ({
    exact:
      kind === "scale"
        ? scaleRow(rows, row, exact)
        : addRowMultiple(rows, row, other, exact),
  }));
};

/** The matrix after `steps`, or the failure of the first that no longer fits. */
export const applySteps = (rows, steps) => {
  let outcome = { exact: rows };
  for (const [i, step] of steps.entries()) {
    outcome = applyStep(outcome.exact, step);
    if (!outcome.exact) return { ...outcome, step: i + 1 };
  }
  return outcome;
};
