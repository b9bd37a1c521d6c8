import { failSyntax } from "./errors.js";
import { SPELLINGS, UNSUPPORTED } from "./functions.js";
import { isDecimalMark, readNumeral } from "./numerals.js";

const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁺ˣⁿ";
const RAISED = "0123456789-+xn";
export const SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉";
const FRACTIONS = "½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅐⅛⅜⅝⅞⅑⅒";
const FRACTION_VALUES =
  "1/2 1/3 2/3 1/4 3/4 1/5 2/5 3/5 4/5 1/6 5/6 1/7 1/8 3/8 5/8 7/8 1/9 1/10".split(
    " ",
  );

/** Each kind of token, with the characters that keyboards and books use for it. */
const CHARACTERS = {
  space: " \t\n\r\u00a0\u2009\u200b\u200e\u200f\u202f\ufeff",
  number: "0123456789.",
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

const KINDS = new Map(
  Object.entries(CHARACTERS).flatMap(([kind, characters]) =>
    [...characters].map((character) => [character, kind]),
  ),
);

const WORDS = [...SPELLINGS.keys(), ...UNSUPPORTED, "pi"].sort(
  (a, b) => b.length - a.length,
);
const WORD = new RegExp(WORDS.join("|"), "iy");
const LETTER = /[a-zA-Zα-ωΑ-Ω][₀-₉]*/y;

/** Whether more letters could turn `text` into the name of a function. */
export const beginsWord = (text) =>
  WORDS.some((word) => word.startsWith(text.toLowerCase()));

const matchAt = (pattern, text, start) => {
  pattern.lastIndex = start;
  return pattern.exec(text)?.[0];
};

const token = (kind, start, end, value) => ({ kind, start, end, value });

/** A run of raised or lowered characters, as ordinary text. */
const readScript = (kind, text, start) => {
  let end = start;
  let value = "";
  while (KINDS.get(text[end]) === kind)
    value += RAISED[CHARACTERS[kind].indexOf(text[end++])];
  return token(kind, start, end, value);
};

const SPECIAL_READERS = {
  superscript: readScript,
  subscript: readScript,
  fraction: (kind, text, start) =>
    token(
      kind,
      start,
      start + 1,
      FRACTION_VALUES[FRACTIONS.indexOf(text[start])],
    ),
  "*": (kind, text, start) =>
    text[start] === "*" && text[start + 1] === "*"
      ? token("^", start, start + 2, "**")
      : token(kind, start, start + 1, text[start]),
};

const readWord = (text, start) => {
  const mayBeWord = text[start + 1] >= "A" && text[start + 1] <= "z";
  const word = mayBeWord && matchAt(WORD, text, start)?.toLowerCase();
  if (word) {
    const end = start + word.length;
    if (word === "pi") return token("pi", start, end, word);
    if (SPELLINGS.has(word))
      return token("function", start, end, SPELLINGS.get(word));
    failSyntax("unknownFunction", { start, end }, { name: word });
  }
  const letter = matchAt(LETTER, text, start);
  if (letter) {
    const kind = letter === "e" ? "e" : "name";
    return token(kind, start, start + letter.length, letter);
  }
  const name = String.fromCodePoint(text.codePointAt(start));
  const place = { start, end: start + name.length };
  return failSyntax("unknownCharacter", place, { name });
};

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

const readToken = (text, start, language, longNames) => {
  const character = text[start];
  const kind = KINDS.get(character);
  if (
    kind === "number" ||
    (character === "," && isDecimalMark(",", language))
  ) {
    const { end, value } = readNumeral(text, start, language);
    return { kind: "number", start, end, value };
  }
  const longName = longNames && readLongName(longNames, text, start);
  if (longName) return longName;
  if (!kind) return readWord(text, start);
  if (SPECIAL_READERS[kind]) return SPECIAL_READERS[kind](kind, text, start);
  return { kind, start, end: start + 1, value: character };
};

/** Splits text into `{ kind, start, end, value }`; the last kind is "end". */
export const tokenize = (text, { language, scope }) => {
  const longNames = scope && longNamesOf(scope);
  const { length } = text;
  const tokens = [];
  let count = 0;
  for (let at = 0; at < length;) {
    const next = readToken(text, at, language, longNames);
    if (next.kind !== "space") tokens[count++] = next;
    at = next.end;
  }
  tokens[count] = token("end", length, length, "");
  return tokens;
};
