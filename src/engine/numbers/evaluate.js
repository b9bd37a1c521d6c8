import { contains } from "../expr.js";
import { marksOf } from "../notation/marks.js";
import { readInput } from "../notation/readInput.js";
import { attempt, fail } from "../outcome.js";
import { roundValue, writeDecimal } from "./decimal.js";
import { signOrGiveUp } from "./operations/arithmetic.js";
import { asRational, fromExpr, toNumber } from "./value.js";
import { isDecimal, simplest } from "./writing/simplest.js";

const DEFAULT_DIGITS = 10;
const MAX_DIGITS = 1000;

/** Reading with positions costs time, so that is done only after a failure. */
const locate = (failure, input, options) => {
  const places = new Map();
  const trail = { values: new Map(), node: undefined };
  const again = attempt(() => {
    const tree = readInput(input, { ...options, variables: [] }, places);
    fromExpr(tree, undefined, trail);
    return failure;
  });
  const position = again.position ?? places.get(trail.node);
  return again.error ? { ...again, position } : failure;
};

/** Reads and works out `input`, and returns `finish(value, tree, values)` or the failure. */
const withValue = (input, options, finish) => {
  let isWorking = false;
  const outcome = attempt(() => {
    const tree = readInput(input, options);
    const trail = { values: new Map(), node: undefined };
    isWorking = true;
    const value = fromExpr(tree, undefined, trail);
    isWorking = false;
    return finish(value, tree, trail.values);
  });
  return isWorking && outcome.error && typeof input === "string"
    ? locate(outcome, input, options)
    : outcome;
};

export const evaluate = (input, options) =>
  withValue(input, options, (value, tree, values) => ({
    exact: simplest(tree, values, options),
    prefersDecimal: contains(tree, isDecimal),
  }));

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
