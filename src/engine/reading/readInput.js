import { contains, variablesOf } from "../expr.js";
import { attempt, fail } from "../outcome.js";
import { inlineScope } from "./inlineScope.js";
import { readLeniently, readStrictly } from "../notation/parse.js";
import { fromExpr } from "../numbers/fromExpr.js";
import { lower } from "../numbers/lower.js";
import { newPlaces } from "../notation/places.js";

// JSON on Hermes throws at a tree 256 deep. The rest is room for the result and its record.
const MAX_STORED_DEPTH = 230;

const STEPS_PER_READING = 20_000;

const needsInlining = ({ type }) =>
  type === "variable" || type === "apply" || type === "derivative";

const readInScope = (input, options, places) => {
  const tree = readStrictly(input, options, places);
  return contains(tree, needsInlining)
    ? inlineScope(tree, input, options, places)
    : tree;
};

/** The error of a tree without letters, if that shows quickly. */
const faultOf = (tree) => {
  if (variablesOf(tree).length > 0) return undefined;
  const outcome = attempt(() => fromExpr(tree), STEPS_PER_READING);
  return outcome.error ? outcome : undefined;
};

/**
 * The tree of `input` with the values and functions of `options.scope` written
 * out. If `options.variables` is given, any other letter is an error. `places`
 * receives the position of each node in the text.
 */
export const readTree = (input, options = {}, places = newPlaces()) => {
  const isPlain =
    typeof input === "string" && !options.scope && !options.variables;
  return readLeniently(
    isPlain ? readStrictly : readInScope,
    input,
    options,
    places,
    faultOf,
  );
};

/** As `readTree`, in the few kinds of node that the layers above know. */
export const readInput = (input, options) => lower(readTree(input, options));

const isDeeperThan = (depth, { args }) => {
  if (!args) return false;
  for (const arg of args)
    if (depth === 0 || isDeeperThan(depth - 1, arg)) return true;
  return false;
};

/** As `readTree`, for a tree that the app keeps. */
export const resolve = (input, options) =>
  attempt(() => {
    const tree = readTree(input, options);
    if (isDeeperThan(MAX_STORED_DEPTH, tree))
      fail("tooLarge", { reason: "tooDeep" });
    return { exact: tree };
  });
