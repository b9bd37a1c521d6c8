const listOf = (name, t) =>
  name.length < 2
    ? name
    : t("counting.and", {
        first: [...name.slice(0, -1)].join(", "),
        last: name.at(-1),
      });

/** "In A and B" for a total, "Only in A and B" for a region. */
export const countName = ({ kind, name, sets }, t) => {
  if (name === "")
    return t(kind === "totals" ? "counting.total" : "counting.outside");
  const isPart = kind === "regions" && name.length < sets;
  return t(isPart ? "counting.onlyIn" : "counting.in", {
    sets: listOf(name, t),
  });
};

export const explainConflict = ({ region, given, needed }, t) =>
  t(region ? "counting.overlapTooLarge" : "counting.unionTooLarge", {
    sets: listOf(region, t),
    given,
    needed,
  });
