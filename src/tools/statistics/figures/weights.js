import { sum } from "d3-array";
import { problem } from "../problem.js";

const MOST_VALUES = 1e15;

export const isValue = (cell) => typeof cell === "number";

/**
 * The `lists` of values from the rows in which each of `columns` has one, or a
 * failure. With `frequencies` they have `weights`, and rows of weight 0 are
 * left out. `count` is the number of values, if the weights are whole.
 */
export const completeRows = (columns, frequencies) => {
  const lists = columns.map(() => []);
  const weights = [];
  for (let row = 0; row < columns[0].length; row++) {
    if (!columns.every((cells) => isValue(cells[row]))) continue;
    const weight = frequencies ? frequencies[row] : 1;
    if (!isValue(weight)) return problem("noFrequency", { row: row + 1 });
    if (weight < 0) return problem("negativeFrequency", { row: row + 1 });
    if (weight === 0) continue;
    columns.forEach((cells, i) => lists[i].push(cells[row]));
    weights.push(weight);
  }
  const count = weights.every(Number.isInteger) ? sum(weights) : undefined;
  if (count > MOST_VALUES) return problem("tooManyValues");
  return { lists, weights: frequencies && weights, count };
};
