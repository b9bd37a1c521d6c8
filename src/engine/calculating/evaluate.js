import { marksOf } from "../notation/marks.js";
import { newPlaces, positionOf } from "../notation/places.js";
import { readTree, resolve } from "../reading/readInput.js";
import { attempt, fail } from "../outcome.js";
import { roundValue, writeDecimal } from "../numbers/decimal.js";
import { newTrail } from "../numbers/fromExpr.js";
import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import { asRational, fromExpr, toNumber } from "../numbers/value.js";
import { simplest } from "../numbers/writing/simplest.js";

const DEFAULT_DIGITS = 10;
const MAX_DIGITS = 1000;

/** The reader says more about an unknown name, such as whether it may become "sin". */
const explainName = (failure, input, options) => {
  const strict = resolve(input, { ...options, variables: [] });
  return strict.error ? strict : failure;
};

/** Reads and works out `input`, and returns `finish(value, tree, trail, options)` or the failure. */
const withValue = (input, options, finish) => {
  const trail = newTrail();
  const places = newPlaces();
  const outcome = attempt(() => {
    const tree = readTree(input, options, places);
    const value = fromExpr(tree, undefined, trail);
    trail.node = undefined;
    return finish(value, tree, trail, options);
  });
  if (!trail.node || !outcome.error || typeof input !== "string")
    return outcome;
  outcome.position = positionOf(places, trail.node);
  return outcome.name ? explainName(outcome, input, options) : outcome;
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
