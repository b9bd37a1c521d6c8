import { decimalSignOf, storedText } from "../storedNumber.js";
import { nameOf } from "./editTable.js";

export const shownValue = (value, language) =>
  typeof value === "number"
    ? storedText(value, decimalSignOf(language)).replace(/-/g, "−")
    : "";

export const placeName = (columns, { row, column }, t) =>
  t("statistics.cell", { name: nameOf(columns, column, t), row: row + 1 });

export const describeCell = (columns, place, { t, language }) => {
  const value = shownValue(columns[place.column].values[place.row], language);
  return `${placeName(columns, place, t)}: ${value || t("statistics.emptyCell")}`;
};
