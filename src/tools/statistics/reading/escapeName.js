import { readNumeral } from "./readNumeral.js";
import { MISSING_VALUE, SPOILT_NUMBER } from "./vocabulary.js";

// Spreadsheets take a cell that starts with an apostrophe as text.
const needsEscape = (name) =>
  /^([\s=+\-@＝＋－＠'#/_:,;`]|sep=)/i.test(name) ||
  MISSING_VALUE.test(name) ||
  SPOILT_NUMBER.test(name) ||
  readNumeral(name) !== undefined;

/** Keeps a column's name from being taken for a formula or for a value. */
export const escapeName = (name) => (needsEscape(name) ? `'${name}` : name);

export const unescapeName = (cell) =>
  cell.startsWith("'") && needsEscape(cell.slice(1)) ? cell.slice(1) : cell;
