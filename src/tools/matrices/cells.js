import { hasDecimal, readNumber } from "../../components/answers/readNumber.js";
import { Rational } from "../../engine/index.js";

export const readEntry = (text) => readNumber(text, { angle: "deg" });

const readCell = (text) =>
  text.trim() ? readEntry(text) : { exact: Rational.ZERO };

/** Each cell's outcome, and `values` if all are rational. An empty cell is 0. */
export const readMatrix = ({ rows, cols, cells }) => {
  const texts = cells.slice(0, rows).map((row) => row.slice(0, cols));
  const outcomes = texts.map((row) => row.map(readCell));
  const values = outcomes.map((row) => row.map(({ exact }) => exact));
  return {
    outcomes,
    prefersDecimal: texts.flat().some(hasDecimal),
    values: values.flat().every(Boolean) ? values : undefined,
  };
};

export const withCell = (matrix, row, col, text) => ({
  ...matrix,
  cells: matrix.cells.map((texts, i) =>
    i === row ? texts.map((old, j) => (j === col ? text : old)) : texts,
  ),
});
