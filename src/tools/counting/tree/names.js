import { branchesTo } from "./editTree.js";

export const branchName = ({ label }, index, t) =>
  label.trim() || t("counting.branchNumber", { number: index + 1 });

/** "Red, Blue" for the branches that lead to `place`. */
export const routeName = (tree, place, t) =>
  branchesTo(tree, place)
    .map((branch, level) => branchName(branch, place[level], t))
    .join(", ");

/** "from the start" or "after Red, Blue". */
export const pointName = (tree, place, t) =>
  place.length === 0
    ? t("counting.fromStart")
    : t("counting.after", { route: routeName(tree, place, t) });

/** The first letter that no branch beside it has. */
export const freeLabel = (branches) =>
  [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"].find((letter) =>
    branches.every(({ label }) => label !== letter),
  ) ?? "";
