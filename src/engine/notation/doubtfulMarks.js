// Points and commas that may mean something else than a decimal mark.
import { withoutSpaces } from "./digitGroups.js";
import { failAmbiguous, failSyntax } from "./errors.js";
import { isDecimalMark, isDigit, marksOf } from "./marks.js";

const GROUPED_ONCE = /[1-9]\d{0,2}[.,]\d{3}(\s\d{3})*(?!\d)/y;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d+)?$/;
const TIMES_POWER_OF_TEN = /[.,]10(?=\s*(\^|\*\*|[ˆ⁰¹²³⁴-⁹⁻⁺ⁿˣ]))/y;
const DASH_FOR_CENTS = /[.,][-−–—]{1,2}(?=\s*($|[-−–—+*×·/÷:);€]))/y;
const DOUBTFUL_FACTOR = /^([-−–]|\(\d+(\)|$))/;

const startsPowerOfTen = (text, at) => {
  TIMES_POWER_OF_TEN.lastIndex = at;
  return TIMES_POWER_OF_TEN.test(text);
};

/** 6,02.10^23 and 1.250,50 have one reading, but in round(1.250,5) the comma may separate. */
export const failOnSecondMark = (text, start, second, language) => {
  checkDashForCents(text, second);
  if (startsPowerOfTen(text, second))
    failAmbiguous("dotForTimes", text, { start: second, end: second + 1 }, [
      "*",
    ]);
  let end = start;
  while (isDigit(text[end]) || isDecimalMark(text[end], language)) end++;
  const place = { start, end };
  const [, whole, mark, decimals] = GROUPED.exec(text.slice(start, end)) ?? [];
  if (!whole) failSyntax("decimalMark", place);
  const { decimal, separator } = marksOf(language);
  if (decimals && mark === decimal) failSyntax("thousandsSeparator", place);
  const readings = [whole.replace(/\D/g, "") + (decimals ?? "")];
  if (decimals) readings.push(`${whole}${separator} ${decimals.slice(1)}`);
  failAmbiguous("thousands", text, place, readings);
};

const checkDotForTimes = (text, start, markAt, decimal) => {
  if (Number(text.slice(start, markAt)) === 0) return;
  const place = { start: markAt, end: markAt + 1 };
  failAmbiguous("dotForTimes", text, place, ["*", decimal]);
};

/** A Dutch 1.000 is a thousand in economics and one on a numeric keypad. In 3.10^8 the dot may be times. */
export const checkForeignMark = (text, start, markAt, language) => {
  const { decimal } = marksOf(language);
  const mark = text[markAt];
  if (startsPowerOfTen(text, markAt))
    checkDotForTimes(text, start, markAt, decimal);
  GROUPED_ONCE.lastIndex = start;
  const typed = GROUPED_ONCE.exec(text)?.[0];
  if (!typed) return;
  failAmbiguous("thousands", text, { start, end: start + typed.length }, [
    withoutSpaces(typed).replace(mark, ""),
    typed.replace(mark, decimal),
  ]);
};

/** € 12,- is twelve euros. Only before a minus sign may its dash be one too. */
const checkDashForCents = (text, markAt) => {
  DASH_FOR_CENTS.lastIndex = markAt;
  const [typed, following] = DASH_FOR_CENTS.exec(text) ?? [];
  if (!typed) return;
  const place = { start: markAt, end: markAt + typed.length };
  const cents = `${typed[0]}00`;
  const mayBeMinus = /[-−–—]/.test(following);
  failAmbiguous(
    "dashForCents",
    text,
    place,
    mayBeMinus ? [cents, typed.slice(1)] : [cents],
  );
};

/** In Dutch, 2.(3) and 2.-3 may be products. */
export const checkBareMark = (text, start, markAt, language) => {
  checkDashForCents(text, markAt);
  const { decimal } = marksOf(language);
  if (text[markAt] !== decimal && DOUBTFUL_FACTOR.test(text.slice(markAt + 1)))
    checkDotForTimes(text, start, markAt, decimal);
};
