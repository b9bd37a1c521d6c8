import { failAmbiguous, failSyntax } from "./errors.js";
import { NEIGHBOURS } from "./levels.js";
import { marksOf } from "./marks.js";

const EXPONENT = /[eE]([-+−–]?)(\d+)/y;
const GROUPED_ONCE = /^[1-9]\d{0,2}[.,]\d{3}$/;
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
    typed.replace(mark, ""),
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
const readDecimal = (text, start, wholeEnd, language) => {
  let end = wholeEnd;
  let value = text.slice(start, end);
  if (value.length > 1 && value[0] === "0")
    value = value.replace(/^0+(?=\d)/, "");
  const mark = isDecimalMark(text[end], language) ? text[end] : null;
  if (mark) {
    const decimals = text.slice(end + 1, skipDigits(text, end + 1));
    end += 1 + decimals.length;
    if (end < text.length && isDecimalMark(text[end], language))
      failOnSecondMark(text, start, language);
    if (decimals) value = `${value || "0"}.${decimals}`;
    else if (!value || text[end] === " ")
      failSyntax(
        "decimalMark",
        { start: end - 1, end },
        { isUnfinished: end === text.length },
      );
  }
  const exponent = readExponent(text, start, end);
  if (mark && !exponent) checkForeignMark(text, { start, end }, mark, language);
  return exponent
    ? { end: exponent.end, value: value + exponent.text }
    : { end, value };
};

/** The token of the number at `start`; its `value` is the text of a number node. */
export const readNumeral = (text, start, language) => {
  let end = skipDigits(text, start);
  let value = end === start + 1 ? text[start] : text.slice(start, end);
  const next = end < text.length ? text[end] : "";
  const isPlain =
    next !== "." &&
    next !== "," &&
    next !== "E" &&
    next !== "e" &&
    (end === start + 1 || value[0] !== "0");
  if (!isPlain) ({ end, value } = readDecimal(text, start, end, language));
  return { kind: "number", level: NEIGHBOURS, start, end, value };
};
