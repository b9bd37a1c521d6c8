// Gauss–Jordan elimination. `field` is the module that does the arithmetic:
// Rational for matrices, Value for systems with irrational coefficients.
import * as Rational from "../numbers/rational.js";
import { attempt, fail, spend } from "../outcome.js";

const replaceRow = (rows, index, row) =>
  rows.map((old, i) => (i === index ? row : old));

export const swapRows = (rows, first, second) =>
  replaceRow(replaceRow(rows, first, rows[second]), second, rows[first]);

export const scaleRow = (rows, index, factor, field = Rational) =>
  replaceRow(
    rows,
    index,
    rows[index].map((cell) => field.multiply(cell, factor)),
  );

export const addRowMultiple = (
  rows,
  target,
  source,
  factor,
  field = Rational,
) =>
  replaceRow(
    rows,
    target,
    rows[target].map((cell, column) =>
      field.add(cell, field.multiply(rows[source][column], factor)),
    ),
  );

/**
 * Brings the first `width` columns into reduced row echelon form. `pivots`
 * holds each leading column; `determinant` applies if they are all there.
 */
export const eliminate = (matrix, width, field = Rational) => {
  let rows = matrix;
  let determinant = field.ONE;
  const pivots = [];
  for (let column = 0; column < width; column++) {
    const top = pivots.length;
    const found = rows.findIndex(
      (row, i) => i >= top && !field.isZero(row[column]),
    );
    if (found < 0) continue;
    spend(rows.length * rows[0].length);
    const pivot = rows[found][column];
    determinant = field.multiply(
      determinant,
      found === top ? pivot : field.negate(pivot),
    );
    rows = swapRows(rows, top, found);
    rows = scaleRow(rows, top, field.divide(field.ONE, pivot), field);
    for (let i = 0; i < rows.length; i++)
      if (i !== top && !field.isZero(rows[i][column]))
        rows = addRowMultiple(
          rows,
          i,
          top,
          field.negate(rows[i][column]),
          field,
        );
    pivots.push(column);
  }
  return { rows, pivots, determinant };
};

/** `rows` is square. */
export const determinantOf = (rows) =>
  attempt(() => {
    const { pivots, determinant } = eliminate(rows, rows.length);
    return { exact: pivots.length < rows.length ? Rational.ZERO : determinant };
  });

/** `rows` is square. */
export const inverseOf = (rows) =>
  attempt(() => {
    const size = rows.length;
    const augmented = rows.map((row, i) => [
      ...row,
      ...row.map((_, j) => (i === j ? Rational.ONE : Rational.ZERO)),
    ]);
    const reduced = eliminate(augmented, size);
    if (reduced.pivots.length < size) fail("domain", { reason: "singular" });
    return { exact: reduced.rows.map((row) => row.slice(size)) };
  });
