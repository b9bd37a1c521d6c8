import { DATE_WORD, KNOWN_UNIT } from "./vocabulary.js";

const LONGEST_NUMERAL = 200;
const WHOLE = /^-?\d+$/;
// Too few or too many digits around the mark for it to separate thousands.
const PLAIN_DECIMAL = /^-?\d+[.,](?:\d{1,2}|\d{4,})$/;

const CURRENCY = String.raw`[€$£¥]|US\$|EUR|USD|GBP`;
const DIGITS = String.raw`[.,]?\d(?:[\d.,']| (?=\d))*`;
const EXPONENT = String.raw`(?:[eE]| ?[×x·*] ?10\^)([+-]?\d+)`;
const UNIT = String.raw`[%‰€$£¥]|° ?[CF]|[°ºa-zA-ZµμΩ][a-zA-ZÀ-ÿµμΩ°/·.⁻¹²³]*[23]?(?: [a-z]+⁻[¹²³])*`;
const NUMERAL = new RegExp(
  `^([+-]?) ?(${CURRENCY})? ?([+-]?)(${DIGITS})(?:${EXPONENT})?( ?)(${UNIT})?$`,
);

// Accounts write "12,50-", but a bare "7-" is a mark just under 7.
const TRAILING_MINUS = /^((?=.*[.,€$£¥])[€$£¥]? ?[\d.,]*\d)-$/;

const formWith = (decimal, thousands) =>
  new RegExp(
    String.raw`^(\d*|[1-9]\d{0,2}([${thousands} '])\d{3}(?:\2\d{3})*)(?:[${decimal}](\d*))?$`,
  );
const FORMS = { ".": formWith(".", ","), ",": formWith(",", ".") };

const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁻";
const lowered = (superscript) =>
  [...superscript].map((sign) => "0123456789-"[SUPERSCRIPTS.indexOf(sign)]);

const tidy = (cell) =>
  cell
    .replace(/[！-～℃℉\u2126]/g, (wide) => wide.normalize("NFKC"))
    .replace(/^="(.*)"$/, "$1")
    .replace(/\s+/g, " ")
    .replace(/[−–‐‑]/g, "-")
    .replace(/’/g, "'")
    .replace(/10([⁰¹²³⁴-⁹⁻]+)/, (_, power) => `10^${lowered(power).join("")}`)
    .replace(/(\d),-{1,2}$/, "$1,00")
    .replace(TRAILING_MINUS, "-$1")
    .replace(/^([€$£¥]?) ?\((.+)\)$/, "-$1$2");

// "4H" is a class and "3 May" a date; "4 eggs" and "4kg" are amounts.
const isUnit = (word, isSpaced) =>
  KNOWN_UNIT.test(word) || (isSpaced && !DATE_WORD.test(word));

const stemOf = (unit) =>
  unit.replace(/^([a-z]{3,}?)(s|en)$/i, "$1").replace(/^([mcd]?)L$/, "$1l");

/** "hour" is "hours" and "ml" is "mL", but "m" is not "ms". */
export const isSameUnit = (left, right) =>
  left === right || stemOf(left) === stemOf(right);

/**
 * Reads a trimmed cell as a number, or gives undefined. `"."` and `","` hold
 * the plain decimal that it is with that decimal sign, where it can be one.
 */
export const readNumeral = (cell) => {
  if (WHOLE.test(cell)) return { ".": cell, ",": cell, unit: "" };
  if (PLAIN_DECIMAL.test(cell)) {
    return cell.includes(".")
      ? { ".": cell, ",": undefined, unit: "" }
      : { ".": undefined, ",": cell.replace(",", "."), unit: "" };
  }
  if (cell.length > LONGEST_NUMERAL || !/[\d０-９]/.test(cell))
    return undefined;

  const match = NUMERAL.exec(tidy(cell));
  if (!match) return undefined;
  const [, before, currency, after, digits, exponent, space, suffix] = match;
  if (before && after) return undefined;
  if (suffix && !isUnit(suffix, space !== "")) return undefined;

  const readWith = (decimalSign) => {
    const [, whole, grouping, fraction] = FORMS[decimalSign].exec(digits) ?? [];
    if (whole === undefined || (grouping && exponent)) return undefined;
    const sign = before + after === "-" ? "-" : "";
    const tail =
      (fraction ? `.${fraction}` : "") + (exponent ? `E${exponent}` : "");
    return sign + whole.replace(/\D/g, "") + tail;
  };
  const numeral = {
    ".": readWith("."),
    ",": readWith(","),
    unit: [currency, suffix].filter(Boolean).join(" "),
  };
  return numeral["."] || numeral[","] ? numeral : undefined;
};
