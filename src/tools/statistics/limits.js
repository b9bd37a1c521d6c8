export const MAX_ROWS = 10_000;
export const MAX_COLUMNS = 1_000;
export const MAX_CELLS = 200_000;
export const MAX_BYTES = 10 * 1024 * 1024;

/** Names the limit that a table of this size breaks, if any. */
export const brokenLimit = ({ rows, columns }) => {
  if (rows > MAX_ROWS) return "tooManyRows";
  if (columns > MAX_COLUMNS) return "tooManyColumns";
  return rows * columns > MAX_CELLS ? "tooManyCells" : undefined;
};
