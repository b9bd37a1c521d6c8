import { attempt, fail } from "../outcome.js";
import { GRAMMAR, readLine } from "./operators.js";
import { newPlaces } from "./places.js";
import { Reader } from "./reader.js";

const MAX_CHARACTERS = 10_000;

/** The tree of text or of a tree. `places` receives the nodes' positions. */
export const treeOf = (input, options, places = newPlaces()) => {
  if (typeof input !== "string")
    return input?.type ? input : fail("syntax", { reason: "empty" });
  if (input.length > MAX_CHARACTERS) fail("tooLarge", { reason: "tooLong" });
  return readLine(new Reader(input, options, GRAMMAR, places));
};

/** The input as written: nothing is simplified and no name is looked up. */
export const parse = (input, options = {}) =>
  attempt(() => ({ exact: treeOf(input, options) }));
