import { unescapeName } from "./escapeName.js";
import { withoutBrackets } from "./rows.js";

// "# of pupils" is a name, and "# year" a name behind a comment sign.
const COMMENT_SIGN = /^(#|\/\/)\s*(?!of\b)(?=[a-z])/i;

/** Spaces cut "# t" and "Time (s)" in two, which would shift every later name. */
const rejoined = (cells) => {
  const names = [];
  for (const cell of /^(#+|\/\/|%)$/.test(cells[0]) ? cells.slice(1) : cells) {
    const isUnit = names.length > 0 && withoutBrackets(cell) !== cell;
    names.push(isUnit ? `${names.pop()} ${cell}` : cell);
  }
  return names;
};

const withUnit = (name, cell) => {
  const unit = `(${withoutBrackets(cell || "-")})`;
  return unit === "(-)" || name.endsWith(unit) ? name : `${name} ${unit}`;
};

/** The columns' names, from the heading and any row of units below it. */
export const namesOf = ([heading, units], data) => {
  if (!heading) return [];
  const cellsOf = ({ cells, width, isSplitAtSpaces }) =>
    isSplitAtSpaces && width > data[0]?.width
      ? rejoined(cells)
      : cells.slice(0, width);
  const unitCells = units ? cellsOf(units) : [];
  return cellsOf(heading).map((cell, index) => {
    const name = index === 0 ? cell.replace(COMMENT_SIGN, "") : cell;
    return withUnit(unescapeName(name), unitCells[index])
      .replace(/\s+/g, " ")
      .normalize();
  });
};
