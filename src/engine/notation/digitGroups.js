// Digits set in threes with a space between them: 12 500 and 0.000 25.
// Two numbers side by side are never a product, so the groups are one number.

/** No tab or line break: those part pasted numbers. */
const SPACE = "[ \u00a0\u2009\u202f]";

/** A quick first test: a space between digits, with three on one side. */
const BESIDE_GROUP = /\d{3}\s\d|\d\s\d{3}/;

/** Makes a function that tells where the groups at `start` end, if there are any. */
const skipping = (pattern) => {
  const groups = new RegExp(pattern, "y");
  return (text, start) => {
    groups.lastIndex = start;
    return groups.test(text) ? groups.lastIndex : undefined;
  };
};

export const skipWholeGroups = skipping(
  `[1-9]\\d{0,2}(${SPACE}\\d{3}(?!\\d))+`,
);
export const skipDecimalGroups = skipping(`(\\d{3}${SPACE})+\\d{1,3}(?!\\d)`);

export const withoutSpaces = (digits) => digits.replace(/\s/g, "");

/** The kinds of token that can stand before the number in an index: log_√2. */
const PREFIXES = new Set(["-", "+", "radical", "superscript", "function"]);

/** Whether the ^ at `at` may raise a function. The base of log_ can end in anything. */
const mayRaiseFunction = (tokens, at, text) =>
  ["function", "subscript"].includes(tokens[at - 1]?.kind) ||
  text.lastIndexOf("_", tokens[at].start) >= 0;

/** The 2 of log_2 128, log2 128 and sin^2 120 stands apart from the argument after it. */
const isIndex = (tokens, at, text) => {
  const before = tokens[at - 1];
  if (before?.kind === "function" && before.end === tokens[at].start)
    return true;
  let markAt = at - 1;
  while (PREFIXES.has(tokens[markAt]?.kind)) markAt--;
  const mark = tokens[markAt]?.kind;
  return (
    mark === "_" || (mark === "^" && mayRaiseFunction(tokens, markAt, text))
  );
};

/** Whether the token `at` is a number that may go on past the space at `spaceAt`. */
export const mayGoOnInGroups = (tokens, at, text, spaceAt) =>
  at >= 0 &&
  tokens[at].kind === "number" &&
  tokens[at].end === spaceAt &&
  BESIDE_GROUP.test(text.slice(Math.max(spaceAt - 3, 0), spaceAt + 4)) &&
  !isIndex(tokens, at, text);

/** Whether a mixed number with these digits would also read as thousands over a number. */
export const looksGrouped = (whole, top) =>
  whole.length <= 3 && whole !== "0" && top.length === 3;
