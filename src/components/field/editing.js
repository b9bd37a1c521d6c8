import { WORDS } from "./keys.js";

// A line is `{ text, start, end }`: neutral text and its selection.

export const lineAt = (text, caret = text.length) => ({
  text,
  start: caret,
  end: caret,
});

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

// What one key types, the arrows and backspace treat as one piece.
const pieceBefore = ({ text, start }) =>
  WORDS.find((word) => text.endsWith(word, start)) ?? text.charAt(start - 1);

const pieceAfter = ({ text, end }) =>
  WORDS.find((word) => text.startsWith(word, end)) ?? text.charAt(end);

export const insert = ({ text, start, end }, inserted, after = "") =>
  lineAt(
    text.slice(0, start) + inserted + after + text.slice(end),
    start + inserted.length,
  );

const type = (line, key) => {
  const isWaiting = key.text === ";" && line.text[line.start] === ";";
  if (isWaiting) return lineAt(line.text, line.start + 1);
  return insert(line, key.text, key.after);
};

const backspace = (line) => {
  const { text, start, end } = line;
  if (start < end)
    return { line: insert(line, ""), piece: text.slice(start, end) };
  const piece = pieceBefore(line);
  const leavesSeparator = piece.length > 1 && text[end] === ";";
  const removed = {
    text,
    start: start - piece.length,
    end: leavesSeparator ? end + 1 : end,
  };
  return { line: insert(removed, ""), piece };
};

const left = (line) => {
  const piece = line.start < line.end ? "" : pieceBefore(line);
  return { line: lineAt(line.text, line.start - piece.length), piece };
};

const right = (line) => {
  const piece = line.start < line.end ? "" : pieceAfter(line);
  return { line: lineAt(line.text, line.end + piece.length), piece };
};

const clear = () => ({ line: lineAt("") });

const ACTIONS = { backspace, left, right, clear };

/** The `line` after a key, and the `piece` that it deleted or moved over. */
export const applyKey = (line, key) =>
  key.action ? ACTIONS[key.action](line) : { line: type(line, key) };

/** Whether more typing may mend `failure`. A key for two arguments types "(;". */
export const isUnfinished = (text, failure) =>
  failure?.error === "syntax" &&
  (Boolean(failure.isUnfinished) || text.includes("(;") || !text.trim());
