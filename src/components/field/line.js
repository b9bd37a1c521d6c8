// A line is `{ text, start, end }`: neutral text and its selection. If the caret
// `hasMoved` to the end of a denominator or exponent, it stands after that place.

export const lineAt = (text, caret = text.length) => ({
  text,
  start: caret,
  end: caret,
});

export const insert = ({ text, start, end }, inserted, after = "") =>
  lineAt(
    text.slice(0, start) + inserted + after + text.slice(end),
    start + inserted.length,
  );

/** Where the part of `after` that differs from `before` ends. */
export const caretAfterChange = (before, after) => {
  const shorter = Math.min(before.length, after.length);
  let same = 0;
  while (same < shorter && before[same] === after[same]) same += 1;
  let kept = 0;
  while (same + kept < shorter && before.at(-kept - 1) === after.at(-kept - 1))
    kept += 1;
  return after.length - kept;
};

export const ANSWER = "Ans";

// The start of a line that the calculator puts Ans before.
// A typed minus starts a negative number, ²log is a Dutch logarithm and ³√ a root.
export const CONTINUES =
  /^\s*([+*×·/÷:^ˆ!%]|[⁻⁰¹²³⁴-⁹]+(?![⁰¹²³⁴-⁹]|\s*[l√]))/i;
