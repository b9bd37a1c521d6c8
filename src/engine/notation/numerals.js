import {
  skipDecimalGroups,
  skipWholeGroups,
  withoutSpaces,
} from "./digitGroups.js";
import { failAmbiguous, failSyntax } from "./errors.js";
import { NEIGHBOURS } from "./levels.js";
import { marksOf } from "./marks.js";

const EXPONENT = /[eE]([-+−–]?)(\d+)/y;
const GROUPED_ONCE = /[1-9]\d{0,2}[.,]\d{3}(\s\d{3})*(?!\d)/y;
const GROUPED = /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d+)?$/;

export const isDigit = (char) => char >= "0" && char <= "9";

export const isDecimalMark = (char, language) =>
  char === "." || (char === "," && marksOf(language).separator !== ",");

const CODE_OF_0 = 48;
const CODE_OF_9 = 57;

const skipDigits = (text, from) => {
  let at = from;
  for (const { length } = text; at < length; at++) {
    const code = text.charCodeAt(at);
    if (code < CODE_OF_0 || code > CODE_OF_9) break;
  }
  return at;
};

const failOnSecondMark = (text, start, language) => {
  let end = start;
  while (isDigit(text[end]) || isDecimalMark(text[end], language)) end++;
  const isGrouped = GROUPED.test(text.slice(start, end));
  failSyntax(isGrouped ? "thousandsSeparator" : "decimalMark", { start, end });
};

/** A Dutch 1.000 is a thousand in economics and one on a numeric keypad. */
const checkForeignMark = (text, start, mark, language) => {
  const { decimal } = marksOf(language);
  if (mark === decimal) return;
  GROUPED_ONCE.lastIndex = start;
  const typed = GROUPED_ONCE.exec(text)?.[0];
  if (!typed) return;
  failAmbiguous("thousands", text, { start, end: start + typed.length }, [
    withoutSpaces(typed).replace(mark, ""),
    typed.replace(mark, decimal),
  ]);
};

const readExponent = (text, start, at) => {
  if (at === text.length || (text[at] !== "E" && text[at] !== "e")) return null;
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

/** Reads on from the whole part of a number, which ends at `wholeEnd`. */
const readDecimal = (text, start, wholeEnd, language, skipGroups) => {
  let end = wholeEnd;
  let value = text.slice(start, end);
  if (value.length > 1 && value[0] === "0")
    value = value.replace(/^0+(?=\d)/, "");
  const mark = isDecimalMark(text[end], language) ? text[end] : null;
  if (mark) {
    end = skipGroups?.(text, wholeEnd + 1) ?? skipDigits(text, wholeEnd + 1);
    if (end < text.length && isDecimalMark(text[end], language))
      failOnSecondMark(text, start, language);
    if (end > wholeEnd + 1)
      value = `${value || "0"}.${text.slice(wholeEnd + 1, end)}`;
    else if (!value || text[end] === " ")
      failSyntax(
        "decimalMark",
        { start: end - 1, end },
        { isUnfinished: end === text.length },
      );
  }
  const exponent = readExponent(text, start, end);
  if (exponent) {
    end = exponent.end;
    value += exponent.text;
  } else if (mark) checkForeignMark(text, start, mark, language);
  return { kind: "number", level: NEIGHBOURS, start, end, value };
};

/** The token of the number at `start`; its `value` is the text of a number node. */
export const readNumeral = (text, start, language) => {
  const end = skipDigits(text, start);
  const isLone = end === start + 1;
  const isPlain =
    (end === text.length || !".,Ee".includes(text[end])) &&
    (isLone || text[start] !== "0");
  if (!isPlain) return readDecimal(text, start, end, language);
  const value = isLone ? text[start] : text.slice(start, end);
  return { kind: "number", level: NEIGHBOURS, start, end, value };
};

/** The same, with the groups of digits that follow. */
export const readGroupedNumeral = (text, start, language) => {
  const wholeEnd = skipWholeGroups(text, start) ?? skipDigits(text, start);
  const token = readDecimal(text, start, wholeEnd, language, skipDecimalGroups);
  return { ...token, value: withoutSpaces(token.value) };
};
