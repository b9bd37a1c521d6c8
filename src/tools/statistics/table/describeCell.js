import { decimalSignOf, storedText } from "../storedNumber.js";
import { nameOf } from "./editTable.js";

export const shownValue = (value, language) =>
  typeof value === "number"
    ? storedText(value, decimalSignOf(language)).replace(/-/g, "−")
    : "";

export const placeName = (columns, { row, column }, t) =>
  t("statistics.cell", { name: nameOf(columns, column, t), row: row + 1 });

export const describeCell = ({ name, row, text }, t) =>
  `${t("statistics.cell", { name, row: row + 1 })}: ${text || t("statistics.emptyCell")}`;
