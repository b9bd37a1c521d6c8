import { kindOfCharacter, wordAt } from "../../../engine/index.js";

const ANSWER = /ans/iy;
const LETTER = /[a-zA-Zα-ωΑ-Ω]/;
const NUMBER = /[\d.,\u0305]+/y;
const OPERATORS = new Set([..."+-*÷/={}", "relation", "separator"]);
const SUFFIXES = new Set([
  ..."!%°",
  "prime",
  "doublePrime",
  "superscript",
  "subscript",
]);

export const isSign = ({ kind }) => kind === "+" || kind === "-";

/** Whether a token or an item stands between operands. */
export const isOperator = ({ kind }) => OPERATORS.has(kind);

export const isSuffix = ({ kind }) => SUFFIXES.has(kind);

export const startsOperand = (token) =>
  !isOperator(token) &&
  !isSuffix(token) &&
  !["space", "end", ")", "^", "_"].includes(token.kind);

const matchAt = (pattern, text, start) => {
  pattern.lastIndex = start;
  return pattern.exec(text)?.[0];
};

const kindAndLength = (text, start, hasAnswer) => {
  const number = matchAt(NUMBER, text, start);
  if (number) return ["number", number.length];
  if (text.startsWith("**", start)) return ["^", 2];
  if (hasAnswer && matchAt(ANSWER, text, start)) return ["word", 3];
  const word = wordAt(text, start);
  if (word)
    return [word.name ? "function" : "word", word.spelling.length, word.name];
  const character = String.fromCodePoint(text.codePointAt(start));
  if (LETTER.test(character)) return ["letter", 1];
  return [kindOfCharacter(character) ?? "other", character.length];
};

/** The token `{ kind, text, start, end }` at `start`. A function has a `name`. */
export const tokenAt = (text, start, hasAnswer) => {
  if (start >= text.length) return { kind: "end", text: "", start, end: start };
  const [kind, length, name] = kindAndLength(text, start, hasAnswer);
  const end = start + length;
  return { kind, name, text: text.slice(start, end), start, end };
};

/** Unlike the engine's tokens, these cover any text, and keep its spaces. */
export const tokensOf = (text, hasAnswer) => {
  const tokens = [tokenAt(text, 0, hasAnswer)];
  while (tokens.at(-1).kind !== "end")
    tokens.push(tokenAt(text, tokens.at(-1).end, hasAnswer));
  return tokens;
};
