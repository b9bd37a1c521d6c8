import { failAmbiguous, failSyntax } from "./errors.js";
import { marksOf } from "./marks.js";

const EXPONENT = /[eE]([-+−–]?)(\d+)/y;
const CONTINUES = { ".": true, ",": true, E: true, e: true };
const GROUPED_ONCE = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d+)?$/;

export const isDigit = (char) => char >= "0" && char <= "9";

export const isDecimalMark = (char, language) =>
  char === "." || (char === "," && marksOf(language).separator !== ",");

const skipDigits = (text, from) => {
  let at = from;
  while (text[at] >= "0" && text[at] <= "9") at++;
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
  const typed = text.slice(place.start, place.end);
  if (mark === decimal || !GROUPED_ONCE.test(typed)) return;
  failAmbiguous("thousands", text, place, [
    typed.replace(mark, ""),
    typed.replace(mark, decimal),
  ]);
};

const readExponent = (text, start, at) => {
  if (text[at] !== "E" && text[at] !== "e") return null;
  EXPONENT.lastIndex = at;
  const match = EXPONENT.exec(text);
  if (!match) return null;
  const [typed, sign, digits] = match;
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

/** Reads the number at `start`; its `value` is the text of a number node. */
export const readNumeral = (text, start, language) => {
  let end = skipDigits(text, start);
  let value = text.slice(start, end);
  if (value[0] === "0") value = value.replace(/^0+(?=\d)/, "");
  if (!CONTINUES[text[end]]) return { end, value };
  const mark = isDecimalMark(text[end], language) ? text[end] : null;
  if (mark) {
    const decimals = text.slice(end + 1, skipDigits(text, end + 1));
    end += 1 + decimals.length;
    if (isDecimalMark(text[end], language))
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
  if (exponent) return { end: exponent.end, value: value + exponent.text };
  if (mark) checkForeignMark(text, { start, end }, mark, language);
  return { end, value };
};
