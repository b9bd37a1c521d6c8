// Each given count is an equation in the regions, none of which is negative.
import { range, sum } from "d3-array";
import { COUNTS, partsOf, REGIONS } from "./regions.js";

/**
 * The solution in which only regions in `columns` may be non-zero, as `sizes`
 * over one `divisor`, or undefined if there is none. Bareiss's elimination keeps
 * every number whole and small, so floats are exact here.
 */
const solveFor = (equations, columns) => {
  let rows = equations;
  let divisor = 1;
  const pivots = [];
  for (const column of columns) {
    const index = rows.findIndex((row, i) => row[column] && !(i in pivots));
    if (index < 0) continue;
    const pivot = rows[index];
    const last = divisor;
    rows = rows.map((row) =>
      row === pivot
        ? row
        : row.map(
            (cell, j) => (cell * pivot[column] - pivot[j] * row[column]) / last,
          ),
    );
    divisor = pivot[column];
    pivots[index] = column;
  }
  if (rows.some((row, i) => !(i in pivots) && row.at(-1))) return undefined;
  const sizes = [];
  pivots.forEach((column, i) => (sizes[column] = rows[i].at(-1)));
  return { sizes, divisor, rank: Object.keys(pivots).length };
};

const subsetsOf = (items, size) =>
  size === 0
    ? [[]]
    : items.flatMap((item, i) =>
        subsetsOf(items.slice(i + 1), size - 1).map((rest) => [item, ...rest]),
      );

/**
 * The counts that follow from the `given` ones, or undefined if those cannot all
 * be true. All solutions lie between the corners, so a count follows when it is
 * the same in each corner and holds no region that nothing bounds.
 */
const whatFollows = (sets, given) => {
  const regions = range(REGIONS[sets].length);
  const equations = given.map(([name, count]) => [
    ...partsOf(name, sets).map(Number),
    count,
  ]);
  const bounded = regions.filter((i) => equations.some((row) => row[i]));
  const any = solveFor(equations, bounded);
  if (!any) return undefined;
  const corners = subsetsOf(bounded, any.rank)
    .map((columns) => solveFor(equations, columns))
    .filter((it) => it?.sizes.every((size) => size / it.divisor >= 0));
  if (corners.length === 0) return undefined;

  const known = COUNTS[sets].flatMap((name) => {
    const parts = partsOf(name, sets);
    const columns = regions.filter((i) => parts[i]);
    const [count, ...others] = corners.map(({ sizes, divisor }) =>
      Math.abs(sum(columns, (i) => sizes[i]) / divisor),
    );
    const follows =
      columns.every((i) => bounded.includes(i)) &&
      others.every((other) => other === count);
    return follows ? [[name, count]] : [];
  });
  return known.every(([, count]) => Number.isInteger(count))
    ? Object.fromEntries(known)
    : undefined;
};

/**
 * From some `counts` by name, gives all that are `known`, or the `conflict`: the
 * names of counts that cannot be true together, with none to spare.
 */
export const solveVenn = (sets, counts) => {
  let given = Object.entries(counts);
  const known = whatFollows(sets, given);
  if (known) return { known };
  for (const entry of Object.entries(counts)) {
    const rest = given.filter(([name]) => name !== entry[0]);
    if (!whatFollows(sets, rest)) given = rest;
  }
  return { conflict: given.map(([name]) => name) };
};
