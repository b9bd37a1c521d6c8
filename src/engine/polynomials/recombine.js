import { spend } from "../outcome.js";

const findSubset = (items, size, test, chosen = [], start = 0) => {
  spend(1);
  if (chosen.length === size) return test(chosen);
  for (let i = start; i + size - chosen.length <= items.length; i++) {
    const found = findSubset(items, size, test, [...chosen, i], i + 1);
    if (found) return found;
  }
  return undefined;
};

/**
 * The irreducible factors of `whole`, given that each is the product of some
 * of `pieces`. `trySplit(rest, chosen)` returns [factor, cofactor] if those
 * pieces make one. Smaller choices go first, which proves each irreducible.
 */
export const recombine = (whole, pieces, trySplit, size = 1) => {
  if (2 * size > pieces.length) return [whole];
  const found = findSubset(pieces, size, (indexes) => {
    const chosen = indexes.map((i) => pieces[i]);
    const split = trySplit(whole, chosen);
    return split && { indexes, split };
  });
  if (!found) return recombine(whole, pieces, trySplit, size + 1);
  const [factor, cofactor] = found.split;
  const unused = pieces.filter((_, i) => !found.indexes.includes(i));
  return [factor, ...recombine(cofactor, unused, trySplit, size)];
};
