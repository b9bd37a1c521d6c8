import { groups, sum } from "d3-array";

const MOST_STACKS = 50;

/**
 * The stacks of a dot plot, as `{ value, count }`. More different values than
 * fit side by side would hide each other, so close ones then share a stack.
 */
export const stackDots = (counts) => {
  if (counts.length <= MOST_STACKS) return counts;
  const low = counts[0].value;
  const width = (counts.at(-1).value - low) / MOST_STACKS;
  const placeOf = ({ value }) =>
    Math.min(MOST_STACKS - 1, Math.floor((value - low) / width));
  return groups(counts, placeOf).map(([place, close]) => ({
    value: low + (place + 0.5) * width,
    count: sum(close, ({ count }) => count),
  }));
};
