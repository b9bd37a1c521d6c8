// The keys on a line that is shown as plain text. Each action returns the `line`
// after it and the `piece` that it deleted or moved over.
import { WORDS } from "./keys.js";
import { insert, lineAt } from "./line.js";

// What one key types, the arrows and backspace treat as one piece.
const pieceBefore = ({ text, start }) =>
  WORDS.find((word) => text.endsWith(word, start)) ?? text.charAt(start - 1);

const pieceAfter = ({ text, end }) =>
  WORDS.find((word) => text.startsWith(word, end)) ?? text.charAt(end);

const WAITING_ARGUMENT = /^;([a-z](?=;))?/;

export const typeFlat = (line, { text, after }) => {
  const waiting =
    text === ";" && WAITING_ARGUMENT.exec(line.text.slice(line.start));
  return waiting
    ? lineAt(line.text, line.start + waiting[0].length)
    : insert(line, text, after);
};

const backspace = (line) => {
  const { text, start, end } = line;
  if (start < end)
    return { line: insert(line, ""), piece: text.slice(start, end) };
  const piece = pieceBefore(line);
  const [waiting] =
    piece.length > 1 ? /^(;([a-z](?=;))?)*/.exec(text.slice(end)) : [""];
  const removed = {
    text,
    start: start - piece.length,
    end: end + waiting.length,
  };
  return piece && { line: insert(removed, ""), piece };
};

const left = (line) => {
  const piece = line.start < line.end ? "" : pieceBefore(line);
  return { line: lineAt(line.text, line.start - piece.length), piece };
};

const right = (line) => {
  const piece = line.start < line.end ? "" : pieceAfter(line);
  return { line: lineAt(line.text, line.end + piece.length), piece };
};

export const FLAT_ACTIONS = { backspace, left, right };
