import { marksOf } from "../notation/marks.js";
import { readInput } from "../notation/readInput.js";
import { attempt, fail } from "../outcome.js";
import { roundValue, writeDecimal } from "./decimal.js";
import { newTrail } from "./fromExpr.js";
import { signOrGiveUp } from "./operations/arithmetic.js";
import { asRational, fromExpr, toNumber } from "./value.js";
import { simplest } from "./writing/simplest.js";

const DEFAULT_DIGITS = 10;
const MAX_DIGITS = 1000;

/** The node of `copy` that stands where `wanted` stands in `tree`. */
const counterpart = (wanted, tree, copy) => {
  if (tree === wanted) return copy;
  for (let i = 0; i < (tree.args?.length ?? 0); i++) {
    const found = counterpart(wanted, tree.args[i], copy.args[i]);
    if (found) return found;
  }
  return undefined;
};

/** Reading with positions costs time, so that is done only after a failure. */
const locate = (failure, node, tree, input, options) =>
  attempt(() => {
    const places = new Map();
    // The reader says more about an unknown name, such as whether it may become "sin".
    const strict = failure.name ? { ...options, variables: [] } : options;
    const copy = readInput(input, strict, places);
    return { ...failure, position: places.get(counterpart(node, tree, copy)) };
  });

/** Reads and works out `input`, and returns `finish(value, tree, trail, options)` or the failure. */
const withValue = (input, options, finish) => {
  const trail = newTrail();
  let tree;
  const outcome = attempt(() => {
    tree = readInput(input, options);
    const value = fromExpr(tree, undefined, trail);
    trail.node = undefined;
    return finish(value, tree, trail, options);
  });
  return trail.node && outcome.error && typeof input === "string"
    ? locate(outcome, trail.node, tree, input, options)
    : outcome;
};

const writeResult = (value, tree, trail, options) => ({
  exact: simplest(tree, value, trail, options),
  prefersDecimal: trail.hasDecimal,
});

export const evaluate = (input, options) =>
  withValue(input, options, writeResult);

export const evaluateRational = (input, options) =>
  withValue(input, options, (value) => ({
    exact: asRational(value) ?? fail("domain", { reason: "notRational" }),
  }));

export const signOf = (input, options) =>
  withValue(input, options, (value) => ({ exact: signOrGiveUp(value) }));

/** `{ text, isExact }` to `digits` significant digits, or null if they cannot be certified. */
export const toDecimal = (input, options = {}) => {
  const { digits = DEFAULT_DIGITS, language } = options;
  if (!Number.isInteger(digits) || digits < 1 || digits > MAX_DIGITS)
    return null;
  const { rounded } = withValue(input, options, (value) => ({
    rounded: roundValue(value, digits),
  }));
  if (!rounded) return null;
  const text = writeDecimal(rounded).replace(".", marksOf(language).decimal);
  return { text, isExact: rounded.isExact };
};

/** A float for drawing and sorting; NaN if the value is undefined or out of reach. */
export const toFloat = (input, options) =>
  withValue(input, options, (value) => ({ float: toNumber(value) })).float ??
  NaN;
