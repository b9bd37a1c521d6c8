import { mayGoOnInGroups } from "./digitGroups.js";
import { failSyntax } from "./errors.js";
import { LEVELS, NO_OPERATOR } from "./levels.js";
import { isDecimalMark } from "./marks.js";
import { readGroupedNumeral, readNumeral } from "./numerals.js";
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

const ASCII = 128;
const BREAKS = "\t\n\r\u2028\u2029⏎";
const CURRENCIES = "€£$¥";
const SPACES = ` \u00a0\u2002\u2003\u2007\u2009\u200a\u202f${BREAKS}${CURRENCIES}`;
const SPACE = { kind: "space" };

/** Each kind of token, with the characters that keyboards and books use for it. */
const CHARACTERS = {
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
  relation: "<≤⩽>≥⩾",
  "{": "{",
  "}": "}",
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

const readStar = (text, start) =>
  text[start + 1] === "*"
    ? token("^", start, start + 2, "")
    : token("*", start, start + 1, "");

const readRelation = (text, start) => {
  const isTwo = "<>".includes(text[start]) && text[start + 1] === "=";
  const at = CHARACTERS.relation.indexOf(text[start]) + Number(isTwo);
  return token("relation", start, start + 1 + Number(isTwo), "<≤≤>≥≥"[at]);
};

const readSeparator = (text, start, language) =>
  isDecimalMark(text[start], language)
    ? readNumeral(text, start, language)
    : token("separator", start, start + 1, "");

/** The values of the characters of a kind, in the same order. */
const VALUES = { radical: ROOT_INDEXES, fraction: FRACTION_VALUES };

/** The kinds of token that may be longer than one character. */
const READERS = {
  number: readNumeral,
  separator: readSeparator,
  "*": readStar,
  relation: readRelation,
  superscript: readScript("superscript"),
  subscript: readScript("subscript"),
};

const SYMBOLS = new Map(
  Object.entries(CHARACTERS).flatMap(([kind, characters]) =>
    [...characters].map((character, index) => [
      character.charCodeAt(0),
      {
        kind,
        level: LEVELS[kind] ?? NO_OPERATOR,
        value: VALUES[kind]?.[index] ?? "",
        read: READERS[kind],
      },
    ]),
  ),
);
for (const space of SPACES) SYMBOLS.set(space.charCodeAt(0), SPACE);

/** The kind of token that a sign begins, or "space". Letters have none. */
export const kindOfCharacter = (character) =>
  SYMBOLS.get(character.charCodeAt(0))?.kind;

// Without a JIT a list is quicker than a map, and nearly every character is here.
const ASCII_SYMBOLS = Array.from({ length: ASCII }, (_, code) =>
  SYMBOLS.get(code),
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

const STARTS_OPERAND = /\s*[^\s+*×·/÷:^)\]=<>≤≥,;⏎]/y;
const ENDS_OPERAND = new Set(
  "number fraction name pi e ) | ! % ° superscript prime doublePrime".split(
    " ",
  ),
);

/** A pasted column of numbers is no product, mixed number or difference. */
const checkBreak = (text, start, last) => {
  STARTS_OPERAND.lastIndex = start + 1;
  if (ENDS_OPERAND.has(last?.kind) && STARTS_OPERAND.test(text))
    failSyntax("lineBreak", { start, end: start + 1 });
};

/** A currency sign adds nothing to the value, so all must be the same. */
const checkCurrency = (text, start) => {
  if ([...CURRENCIES].some((it) => it !== text[start] && text.includes(it)))
    failSyntax("currencies", { start, end: start + 1 });
};

/** Where to go on after a space. If that parts groups of digits, the `last` token takes them in. */
const skipSpace = (text, start, tokens, last, language) => {
  if (text[start] !== " ") {
    if (BREAKS.includes(text[start])) checkBreak(text, start, tokens[last]);
    if (CURRENCIES.includes(text[start])) checkCurrency(text, start);
  }
  if (!mayGoOnInGroups(tokens, last, text, start)) return start + 1;
  tokens[last] = readGroupedNumeral(text, tokens[last].start, language);
  return Math.max(start + 1, tokens[last].end);
};

/** Splits text into `{ kind, level, start, end, value }`; the last kind is "end". */
export const tokenize = (text, { language, scope }) => {
  const longNames = scope && longNamesOf(scope);
  const { length } = text;
  // Growing an array costs more than making it too long.
  const tokens = new Array(length + 1);
  let count = 0;
  for (let start = 0; start < length;) {
    const code = text.charCodeAt(start);
    const symbol = code < ASCII ? ASCII_SYMBOLS[code] : SYMBOLS.get(code);
    if (symbol === SPACE) {
      start = skipSpace(text, start, tokens, count - 1, language);
      continue;
    }
    let next;
    if (!symbol)
      next =
        (longNames && readLongName(longNames, text, start)) ||
        readWord(text, start);
    else if (symbol.read) next = symbol.read(text, start, language);
    else {
      const { kind, level, value } = symbol;
      next = { kind, level, start, end: start + 1, value };
    }
    tokens[count++] = next;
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
