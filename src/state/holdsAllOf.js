const holdsInOrder = (list, items) => {
  let found = 0;
  for (const candidate of list)
    if (found < items.length && holdsAllOf(candidate, items[found])) found++;
  return found === items.length;
};

/** Whether the JSON value `part` is `whole` with only items of lists left out. */
export const holdsAllOf = (whole, part) => {
  if (whole === part) return true;
  if (Array.isArray(whole) && Array.isArray(part))
    return holdsInOrder(whole, part);
  return (
    [whole, part].every((value) => value && typeof value === "object") &&
    Object.keys(part).every((key) => holdsAllOf(whole[key], part[key]))
  );
};
