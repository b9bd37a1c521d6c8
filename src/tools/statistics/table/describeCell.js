import { Rational, toDecimal } from "../../../engine/index.js";
import { decimalSignOf, storedText } from "../storedNumber.js";
import { nameOf } from "./editTable.js";

const written = (value, language) =>
  storedText(value, decimalSignOf(language)).replace(/-/g, "−");

export const shownValue = (value, language) =>
  typeof value === "number" ? written(value, language) : "";

/** A number that is cut off reads as another, so a long one is shown rounded. */
export const fittedValue = (value, language, room) => {
  let text = shownValue(value, language);
  for (let digits = room; text.length > room && digits > 0; digits--) {
    const rounded = toDecimal(Rational.toExpr(Rational.fromDecimal(value)), {
      digits,
      language: "en",
    });
    const number = Number(rounded.text);
    const [shortest] = [
      storedText(number),
      storedText(number.toExponential()),
    ].sort((left, right) => left.length - right.length);
    text = (rounded.isExact ? "" : "≈") + written(shortest, language);
  }
  return text;
};

export const placeName = (columns, { row, column }, t) =>
  t("statistics.cell", { name: nameOf(columns, column, t), row: row + 1 });

export const describeCell = ({ name, row, text }, t) =>
  `${t("statistics.cell", { name, row: row + 1 })}: ${text || t("statistics.emptyCell")}`;
