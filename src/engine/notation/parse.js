import { variablesOf } from "../expr.js";
import { attempt, fail, failureOf, stopWith } from "../outcome.js";
import { readLine } from "./lines.js";
import { GRAMMAR } from "./operators.js";
import { inPlainCharacters } from "./pasted.js";
import { newPlaces } from "./places.js";
import { Reader } from "./reader.js";
import { failAsTyped, settleQuestion } from "./readings.js";

const MAX_CHARACTERS = 10_000;

/** The tree of text or of a tree. It stops at the first doubt. */
export const readStrictly = (input, options, places) => {
  if (typeof input !== "string")
    return input?.type ? input : fail("syntax", { reason: "empty" });
  if (input.length > MAX_CHARACTERS) fail("tooLarge", { reason: "tooLong" });
  return readLine(new Reader(input, options, GRAMMAR, places));
};

/**
 * What `read(input, options, places)` gives, also for text that has one meaning
 * but is not written as the parser expects. `settleQuestion` explains `faultOf`.
 */
export const readLeniently = (read, input, options, places, faultOf) => {
  try {
    return read(input, options, places);
  } catch (thrown) {
    const failure = failureOf(thrown);
    const plain = typeof input === "string" ? inPlainCharacters(input) : input;
    if (plain !== input) {
      const outcome = attempt(() => ({
        exact: readLeniently(read, plain, options, newPlaces(), faultOf),
      }));
      return outcome.exact ?? failAsTyped(outcome, plain, input);
    }
    if (failure.error !== "ambiguous") stopWith(failure);
    const readOther = (text) => read(text, options, newPlaces());
    return settleQuestion(input, failure, readOther, faultOf);
  }
};

export const treeOf = (input, options) =>
  readLeniently(readStrictly, input, options, newPlaces());

const readKnownLetters = (input, options, places) => {
  const tree = readStrictly(input, options, places);
  const { scope, variables } = options;
  const name = variablesOf(tree).find(
    (it) => scope?.[it] === undefined && !variables.includes(it),
  );
  return name ? fail("syntax", { reason: "unknownName", name }) : tree;
};

/**
 * The input as written: nothing is simplified or written out. With `variables`, a
 * letter outside those and the scope is an error, so 2x3 is read as `resolve` reads it.
 */
export const parse = (input, options = {}) => {
  const read = options.variables ? readKnownLetters : readStrictly;
  return attempt(() => ({
    exact: readLeniently(read, input, options, newPlaces()),
  }));
};
