import { failSyntax } from "./errors.js";
import { LEVELS, NO_OPERATOR } from "./levels.js";
import { isDecimalMark, readDecimal, readNumeral } from "./numerals.js";
import { wordAt } from "./words.js";

const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁺ˣⁿ";
const RAISED = "0123456789-+xn";
const ROOT_INDEXES = "234";
export const SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉";
const FRACTIONS = "½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅐⅛⅜⅝⅞⅑⅒";
const FRACTION_VALUES =
  "1/2 1/3 2/3 1/4 3/4 1/5 2/5 3/5 4/5 1/6 5/6 1/7 1/8 3/8 5/8 7/8 1/9 1/10".split(
    " ",
  );

/** Each kind of token, with the characters that keyboards and books use for it. */
const CHARACTERS = {
  space: " \t\n\r\u00a0\u2009\u200b\u200e\u200f\u202f\ufeff",
  number: "0123456789",
  point: ".",
  "+": "+",
  "-": "-−–—‐‑",
  "*": "*×·⋅∙•∗",
  "/": "/⁄∕",
  "÷": "÷:",
  "^": "^ˆ",
  "!": "!",
  "%": "%",
  "°": "°º˚",
  "(": "([",
  ")": ")]",
  "|": "|",
  "=": "=",
  _: "_",
  pi: "π",
  radical: "√∛∜",
  separator: ",;",
  prime: "'′’‘´`",
  doublePrime: '″"”“¨',
  fraction: FRACTIONS,
  superscript: SUPERSCRIPTS,
  subscript: SUBSCRIPTS,
};

const LETTER = /[a-zA-Zα-ωΑ-Ω][₀-₉]*/y;

const token = (kind, start, end, value) => ({
  kind,
  level: LEVELS[kind] ?? NO_OPERATOR,
  start,
  end,
  value,
});

/** A run of raised or lowered characters, as ordinary text. */
const readScript = (kind) => (text, start) => {
  let end = start;
  let value = "";
  while (end < text.length && CHARACTERS[kind].includes(text[end]))
    value += RAISED[CHARACTERS[kind].indexOf(text[end++])];
  return token(kind, start, end, value);
};

/** A token of one character, whose value is at the same place in `values`. */
const readListed = (kind, values) => (text, start) =>
  token(kind, start, start + 1, values[CHARACTERS[kind].indexOf(text[start])]);

const readStar = (text, start) =>
  text.startsWith("**", start)
    ? token("^", start, start + 2, "")
    : token("*", start, start + 1, "");

const readSeparator = (text, start, language, tokensBefore) =>
  isDecimalMark(text[start], language)
    ? readDecimal(text, start, language, tokensBefore)
    : token("separator", start, start + 1, "");

/** The kinds of token that have a value, or may be longer than one character. */
const READERS = {
  number: readNumeral,
  point: readDecimal,
  separator: readSeparator,
  "*": readStar,
  radical: readListed("radical", ROOT_INDEXES),
  fraction: readListed("fraction", FRACTION_VALUES),
  superscript: readScript("superscript"),
  subscript: readScript("subscript"),
};

const SYMBOLS = new Map(
  Object.entries(CHARACTERS).flatMap(([kind, characters]) =>
    [...characters].map((character) => [
      character.charCodeAt(0),
      { kind, level: LEVELS[kind] ?? NO_OPERATOR, read: READERS[kind] },
    ]),
  ),
);

const readWord = (text, start) => {
  const word = wordAt(text, start);
  if (word) {
    const { spelling, name } = word;
    const end = start + spelling.length;
    if (name) return token("function", start, end, name);
    if (spelling === "pi") return token("pi", start, end, "");
    failSyntax("unknownFunction", { start, end }, { name: spelling });
  }
  LETTER.lastIndex = start;
  if (LETTER.test(text)) {
    const letter = text.slice(start, LETTER.lastIndex);
    return token(
      letter === "e" ? "e" : "name",
      start,
      LETTER.lastIndex,
      letter,
    );
  }
  const name = String.fromCodePoint(text.codePointAt(start));
  const place = { start, end: start + name.length };
  return failSyntax("unknownCharacter", place, { name });
};

const WORD_START = { kind: "word", level: NO_OPERATOR, read: readWord };

/** The names in `scope` that are more than one letter, longest first. */
const longNamesOf = (scope) =>
  Object.keys(scope)
    .filter((name) => name.length > 1)
    .sort((a, b) => b.length - a.length);

const readLongName = (names, text, start) => {
  const name = names.find(
    (candidate) =>
      text.startsWith(candidate, start) &&
      !/^(\d\d|[₀-₉]{2})/.test(
        text.slice(start + candidate.length - 1, start + candidate.length + 1),
      ),
  );
  return name && token("name", start, start + name.length, name);
};

/** Splits text into `{ kind, level, start, end, value }`; the last kind is "end". */
export const tokenize = (text, { language, scope }) => {
  const longNames = scope && longNamesOf(scope);
  const { length } = text;
  const tokens = [];
  let count = 0;
  for (let start = 0; start < length;) {
    const { kind, level, read } =
      SYMBOLS.get(text.charCodeAt(start)) ?? WORD_START;
    const next =
      (longNames && readLongName(longNames, text, start)) ||
      (read
        ? read(text, start, language, tokens)
        : { kind, level, start, end: start + 1, value: "" });
    if (kind !== "space") tokens[count++] = next;
    start = next.end;
  }
  tokens[count] = {
    kind: "end",
    level: NO_OPERATOR,
    start: length,
    end: length,
    value: "",
  };
  return tokens;
};
