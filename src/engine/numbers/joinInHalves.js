/** Joins one or more items half by half, so that few of the steps work on something long. */
export const joinInHalves = (join, items, from = 0, to = items.length) => {
  if (to - from === 1) return items[from];
  if (to - from === 2) return join(items[from], items[from + 1]);
  const middle = (from + to) >> 1;
  return join(
    joinInHalves(join, items, from, middle),
    joinInHalves(join, items, middle, to),
  );
};
