import {
  attempt,
  determinantOf,
  inverseOf,
  Rational,
} from "../../engine/index.js";
import { refusal } from "./refusal.js";

const sizeOf = (rows) => `${rows.length} × ${rows[0].length}`;

const ifSquare =
  (operate) =>
  ({ A }) =>
    A.length === A[0].length
      ? operate(A)
      : refusal("notSquare", { size: sizeOf(A) });

const invert = (rows) => {
  const outcome = inverseOf(rows);
  return outcome.reason === "singular" ? refusal("singular") : outcome;
};

const add = ({ A, B }) => {
  if (sizeOf(A) !== sizeOf(B))
    return refusal("unequalSizes", { first: sizeOf(A), second: sizeOf(B) });
  return attempt(() => ({
    exact: A.map((row, i) => row.map((cell, j) => Rational.add(cell, B[i][j]))),
  }));
};

const multiply = (first, second) => (matrices) => {
  const [left, right] = [matrices[first], matrices[second]];
  const [cols, rows] = [left[0].length, right.length];
  if (cols !== rows)
    return refusal("unfitSizes", { first, second, cols, rows });
  const entry = (row, j) =>
    row
      .map((cell, k) => Rational.multiply(cell, right[k][j]))
      .reduce(Rational.add);
  return attempt(() => ({
    exact: left.map((row) => right[0].map((_, j) => entry(row, j))),
  }));
};

/** `run` takes `{ A, B }`, each an array of rows of Rationals. */
export const OPERATIONS = {
  determinant: { sign: "det A", run: ifSquare(determinantOf) },
  inverse: { sign: "A⁻¹", run: ifSquare(invert) },
  add: { sign: "A + B", usesB: true, run: add },
  multiply: { sign: "A × B", usesB: true, run: multiply("A", "B") },
  multiplyReversed: { sign: "B × A", usesB: true, run: multiply("B", "A") },
};

export const OPERATION_NAMES = Object.keys(OPERATIONS);
