const listOf = (sets, t) =>
  sets.length < 2
    ? sets
    : t("counting.and", {
        first: [...sets.slice(0, -1)].join(", "),
        last: sets.at(-1),
      });

/** "In A and B" for inAB, "Only in A and B" for onlyAB. */
export const countName = (name, t) => {
  const [, kind, sets] = /^([a-z]+)(.*)$/.exec(name);
  return t(`counting.${kind === "only" ? "onlyIn" : kind}`, {
    sets: listOf(sets, t),
  });
};

export const describeCounts = (names, counts, t) =>
  names.map((name) => `${countName(name, t)}: ${counts[name]}.`).join(" ");
