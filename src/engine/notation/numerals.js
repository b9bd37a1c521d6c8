import {
  DECIMAL_GROUPS,
  GROUP_SPACES,
  WHOLE_GROUPS,
  endOfGroups,
  startsIndex,
  withoutSpaces,
} from "./digitGroups.js";
import { failAmbiguous, failSyntax } from "./errors.js";
import { NEIGHBOURS } from "./levels.js";
import { marksOf } from "./marks.js";

const MAY_GO_ON = `.,Ee${GROUP_SPACES}`;
const EXPONENT = /[eE]([-+−–]?)(\d+)/y;
const GROUPED_ONCE = /^[1-9]\d{0,2}[.,]\d{3}(\s\d{3})*$/;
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
const checkForeignMark = (text, place, mark, language) => {
  const { decimal } = marksOf(language);
  if (mark === decimal) return;
  const typed = text.slice(place.start, place.end);
  if (!GROUPED_ONCE.test(typed)) return;
  failAmbiguous("thousands", text, place, [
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

const numberToken = (start, end, value) => ({
  kind: "number",
  level: NEIGHBOURS,
  start,
  end,
  value,
});

/** The run of digits at `start` as `{ end, digits }`, with its `groups` if it may have any. */
const readDigits = (text, start, groups) => {
  const end = skipDigits(text, start);
  const groupedEnd =
    groups &&
    end < text.length &&
    GROUP_SPACES.includes(text[end]) &&
    endOfGroups(groups, text, start);
  return groupedEnd
    ? { end: groupedEnd, digits: withoutSpaces(text.slice(start, groupedEnd)) }
    : { end, digits: text.slice(start, end) };
};

/** The token of any number at `start`; its `value` is the text of a number node. */
export const readDecimal = (text, start, language, tokensBefore) => {
  const mayHaveGroups = !startsIndex(start, tokensBefore);
  let { end, digits: value } = readDigits(
    text,
    start,
    mayHaveGroups && WHOLE_GROUPS,
  );
  if (value.length > 1 && value[0] === "0")
    value = value.replace(/^0+(?=\d)/, "");
  const mark = isDecimalMark(text[end], language) ? text[end] : null;
  if (mark) {
    const decimals = readDigits(text, end + 1, mayHaveGroups && DECIMAL_GROUPS);
    end = decimals.end;
    if (end < text.length && isDecimalMark(text[end], language))
      failOnSecondMark(text, start, language);
    if (decimals.digits) value = `${value || "0"}.${decimals.digits}`;
    else if (!value || text[end] === " ")
      failSyntax(
        "decimalMark",
        { start: end - 1, end },
        { isUnfinished: end === text.length },
      );
  }
  const exponent = readExponent(text, start, end);
  if (exponent) return numberToken(start, exponent.end, value + exponent.text);
  if (mark) checkForeignMark(text, { start, end }, mark, language);
  return numberToken(start, end, value);
};

/** The same for a number that starts with a digit. Most are a few digits and no more. */
export const readNumeral = (text, start, language, tokensBefore) => {
  const end = skipDigits(text, start + 1);
  const isLone = end === start + 1;
  const isPlain =
    (end === text.length || !MAY_GO_ON.includes(text[end])) &&
    (isLone || text[start] !== "0");
  return isPlain
    ? numberToken(start, end, isLone ? text[start] : text.slice(start, end))
    : readDecimal(text, start, language, tokensBefore);
};
