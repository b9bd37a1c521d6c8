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

/** The input as written: nothing is simplified and no name is looked up. */
export const parse = (input, options = {}) =>
  attempt(() => ({ exact: treeOf(input, options) }));
