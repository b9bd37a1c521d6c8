import { SPELLINGS, UNSUPPORTED } from "./functions.js";

const newBranch = () => ({ word: undefined, next: [] });

// A tree of letters is several times as fast as a regular expression without a JIT.
const ROOT = newBranch();
for (const spelling of [...SPELLINGS.keys(), ...UNSUPPORTED, "pi"]) {
  let branch = ROOT;
  for (const letter of spelling) {
    const next = (branch.next[letter.charCodeAt(0)] ??= newBranch());
    branch.next[letter.toUpperCase().charCodeAt(0)] = next;
    branch = next;
  }
  branch.word = { spelling, name: SPELLINGS.get(spelling) };
}

/** The longest word at `start`: its `spelling`, and the `name` of its function if it has one. */
export const wordAt = (text, start) => {
  let word;
  let branch = ROOT;
  for (let at = start; at < text.length; at++) {
    branch = branch.next[text.charCodeAt(at)];
    if (!branch) break;
    word = branch.word ?? word;
  }
  return word;
};

/** Whether more letters could turn `text` into a word. */
export const beginsWord = (text) =>
  Boolean(
    [...text].reduce(
      (branch, letter) => branch?.next[letter.charCodeAt(0)],
      ROOT,
    ),
  );
