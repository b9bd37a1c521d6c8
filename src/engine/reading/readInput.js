import { contains } from "../expr.js";
import { attempt, fail } from "../outcome.js";
import { inlineScope } from "./inlineScope.js";
import { treeOf } from "../notation/parse.js";
import { newPlaces } from "../notation/places.js";

// JSON on Hermes throws at a tree 256 deep. The rest is room for the result and its record.
const MAX_STORED_DEPTH = 230;

const needsInlining = ({ type }) =>
  type === "variable" || type === "apply" || type === "derivative";

/**
 * The tree of `input` with the values and functions of `options.scope` written
 * out. If `options.variables` is given, any other letter is an error. `places`
 * receives the position of each node in the text.
 */
export const readInput = (input, options = {}, places = newPlaces()) => {
  const tree = treeOf(input, options, places);
  const isPlain =
    (typeof input === "string" && !options.scope && !options.variables) ||
    !contains(tree, needsInlining);
  return isPlain ? tree : inlineScope(tree, input, options, places);
};

const isDeeperThan = (depth, { args }) => {
  if (!args) return false;
  for (const arg of args)
    if (depth === 0 || isDeeperThan(depth - 1, arg)) return true;
  return false;
};

/** As `readInput`, for a tree that the app keeps. */
export const resolve = (input, options) =>
  attempt(() => {
    const tree = readInput(input, options);
    if (isDeeperThan(MAX_STORED_DEPTH, tree))
      fail("tooLarge", { reason: "tooDeep" });
    return { exact: tree };
  });
