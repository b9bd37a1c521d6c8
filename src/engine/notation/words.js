import { SPELLINGS, UNSUPPORTED } from "./functions.js";

const LETTERS = 26;
const CODE_OF_A = 97;
const LOWER_CASE_BIT = 32;

const newBranch = () => ({ word: undefined, next: new Array(LETTERS) });

/** From 0 to 25 for a Latin letter in either case. */
const letterAt = (text, at) =>
  (text.charCodeAt(at) | LOWER_CASE_BIT) - CODE_OF_A;

// A tree of letters is several times as fast as a regular expression without a JIT.
const ROOT = newBranch();
for (const spelling of [...SPELLINGS.keys(), ...UNSUPPORTED, "pi"]) {
  let branch = ROOT;
  for (let at = 0; at < spelling.length; at++)
    branch = branch.next[letterAt(spelling, at)] ??= newBranch();
  branch.word = { spelling, name: SPELLINGS.get(spelling) };
}

/** The longest word at `start`: its `spelling`, and the `name` of its function if it has one. */
export const wordAt = (text, start) => {
  let word;
  let branch = ROOT;
  for (let at = start; branch && at < text.length; at++) {
    const letter = letterAt(text, at);
    branch = letter >= 0 && letter < LETTERS && branch.next[letter];
    if (branch && branch.word) word = branch.word;
  }
  return word;
};

/** Whether more letters could turn `text` into a word. */
export const beginsWord = (text) =>
  Boolean(
    [...text].reduce(
      (branch, letter) => branch?.next[letterAt(letter, 0)],
      ROOT,
    ),
  );
