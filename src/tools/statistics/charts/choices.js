// Which columns the charts use. Each is an index into the table.

export const MOST_BOXES = 6;

/** The stored choices, with every column in the table and in one role only. */
export const rolesOf = ({ chart, x, y, frequency, compared }, columnCount) => {
  const first = Math.min(x, columnCount - 1);
  const isOther = (index) => index < columnCount && index !== first;
  const second =
    chart === "scatter"
      ? [y, first + 1, first - 1].find((index) => index >= 0 && isOther(index))
      : undefined;
  const weights =
    frequency !== null && isOther(frequency) && frequency !== second
      ? frequency
      : null;
  return {
    x: first,
    y: second,
    frequency: weights,
    compared: compared.filter((index) => isOther(index) && index !== weights),
  };
};

/** Choosing the other axis's column swaps the two. */
export const chooseAxis = ({ x, y }, axis, index) =>
  index === (axis === "x" ? y : x) ? { x: y, y: x } : { [axis]: index };

/** The choices that show the same columns once the one at `index` has gone. */
export const withoutColumn = (
  { x, y, frequency, compared, classes },
  index,
) => {
  const moved = (other) => (other > index ? other - 1 : other);
  return {
    x: moved(x),
    y: moved(y),
    frequency: frequency === index ? null : moved(frequency),
    compared: compared.filter((other) => other !== index).map(moved),
    classes: Object.fromEntries(
      Object.entries(classes)
        .filter(([column]) => Number(column) !== index)
        .map(([column, settings]) => [moved(Number(column)), settings]),
    ),
  };
};
