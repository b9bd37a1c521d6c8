import { isSameTree, mapArgs } from "../expr.js";
import { spend } from "../outcome.js";

/** `pairs` are [part, replacement]. */
export const replaceTrees = (expr, pairs) => {
  spend(1 + pairs.length / 2);
  return (
    pairs.find(([part]) => isSameTree(expr, part))?.[1] ??
    mapArgs(expr, (arg) => replaceTrees(arg, pairs))
  );
};
