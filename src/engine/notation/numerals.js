import {
  skipDecimalGroups,
  skipWholeGroups,
  withoutSpaces,
} from "./digitGroups.js";
import {
  checkBareMark,
  checkForeignMark,
  failOnSecondMark,
} from "./doubtfulMarks.js";
import { failAmbiguous, failSyntax } from "./errors.js";
import { NEIGHBOURS } from "./levels.js";
import { isDecimalMark, marksOf } from "./marks.js";
import { findRepeat } from "./recurring.js";

const EXPONENT = /[eE]([-+−–]?)(\d+)/y;
const CODE_OF_0 = 48;
const CODE_OF_9 = 57;

const byCode = (characters) =>
  Array.from({ length: 128 }, (_, code) =>
    characters.includes(String.fromCharCode(code)),
  );

const MAY_FOLLOW_WHOLE_PART = byCode(".,Ee");
const ENDS_DECIMALS = byCode("+-*/:^)%;=");

const skipDigits = (text, from) => {
  let at = from;
  for (const { length } = text; at < length; at++) {
    const code = text.charCodeAt(at);
    if (code < CODE_OF_0 || code > CODE_OF_9) break;
  }
  return at;
};

const readExponent = (text, start, at) => {
  EXPONENT.lastIndex = at;
  const match = EXPONENT.exec(text);
  if (!match) return null;
  const { 0: typed, 1: sign, 2: digits } = match;
  const end = at + typed.length;
  if (typed[0] === "e") {
    const mantissa = text.slice(start, at);
    failAmbiguous("smallE", text, { start, end }, [
      `${mantissa}E${sign}${digits}`,
      `${mantissa}*e${sign || "*"}${digits}`,
    ]);
  }
  return { end, text: `E${sign && sign !== "+" ? "-" : ""}${digits}` };
};

const numeral = (start, end, value) => ({
  kind: "number",
  level: NEIGHBOURS,
  start,
  end,
  value,
});

/** Reads on from the whole part of a number, which ends at `wholeEnd`. */
const readDecimal = (text, start, wholeEnd, language, skipGroups) => {
  let whole = text.slice(start, wholeEnd) || "0";
  if (wholeEnd > start + 1 && text[start] === "0")
    whole = whole.replace(/^0+(?=\d)/, "");
  const isOwnMark = text[wholeEnd] === marksOf(language).decimal;
  const hasMark = isOwnMark || isDecimalMark(text[wholeEnd], language);
  const from = wholeEnd + 1;
  const end = hasMark
    ? (skipGroups?.(text, from) ?? skipDigits(text, from))
    : wholeEnd;
  const value = end > from ? whole + "." + text.slice(from, end) : whole;
  const isComplete = end === text.length || ENDS_DECIMALS[text.charCodeAt(end)];
  if (isComplete && isOwnMark && end > from) return numeral(start, end, value);
  if (hasMark) {
    if (isDecimalMark(text[end], language))
      failOnSecondMark(text, start, end, language);
    if (end === from && wholeEnd > start)
      checkBareMark(text, start, wholeEnd, language);
    const repeat = findRepeat(text, start, from, end);
    if (repeat) {
      const fixed = text.slice(from, repeat.fixedEnd);
      const recurring = `${whole}${fixed && `.${fixed}`}(${repeat.digits})`;
      return numeral(start, repeat.end, recurring);
    }
    if (end === from && (wholeEnd === start || text[end] === " "))
      failSyntax(
        "decimalMark",
        { start: wholeEnd, end },
        { isUnfinished: end === text.length },
      );
  }
  const exponent = readExponent(text, start, end);
  if (exponent) return numeral(start, exponent.end, value + exponent.text);
  if (hasMark && !isOwnMark) checkForeignMark(text, start, wholeEnd, language);
  return numeral(start, end, value);
};

/** The token of the number at `start`; `numberOf` makes a tree of its `value`. */
export const readNumeral = (text, start, language) => {
  // This is `skipDigits`, written out: most numbers end here.
  let end = start;
  let code = text.charCodeAt(end);
  while (code >= CODE_OF_0 && code <= CODE_OF_9)
    code = ++end < text.length ? text.charCodeAt(end) : 0;
  const isLone = end === start + 1;
  if (MAY_FOLLOW_WHOLE_PART[code] || (!isLone && text[start] === "0"))
    return readDecimal(text, start, end, language);
  const value = isLone ? text[start] : text.slice(start, end);
  return { kind: "number", level: NEIGHBOURS, start, end, value };
};

/** The same, with the groups of digits that follow. */
export const readGroupedNumeral = (text, start, language) => {
  const wholeEnd = skipWholeGroups(text, start) ?? skipDigits(text, start);
  const token = readDecimal(text, start, wholeEnd, language, skipDecimalGroups);
  return { ...token, value: withoutSpaces(token.value) };
};
