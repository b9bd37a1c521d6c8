import { max, range } from "d3-array";
import Papa from "papaparse";
import { escapeName } from "./reading/escapeName.js";
import { decimalSignOf, storedText } from "./storedNumber.js";

/** CSV as a spreadsheet in that language opens it. Every column needs a name. */
export const writeTable = (columns, { language }) => {
  const decimalSign = decimalSignOf(language);
  const delimiter = decimalSign === "," ? ";" : ",";
  const names = columns.map(({ name }) => escapeName(name));
  const rows = range(max(columns, ({ values }) => values.length)).map((row) =>
    columns.map(({ values }) =>
      typeof values[row] === "number"
        ? storedText(values[row], decimalSign)
        : "",
    ),
  );
  const lines = [
    Papa.unparse([names], { delimiter, quotes: true }),
    Papa.unparse(rows, { delimiter }),
  ];
  // Without the byte order mark Excel does not read the names as UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${lines.join("\r\n")}\r\n`;
};
