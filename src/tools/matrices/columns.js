// In ems, for bold digits in groups of three.
const DIGIT = 0.62;
const SIGN = 0.7;
const SPACING = 1;

/** Of the tree of a decimal or a fraction. */
const widthOf = ({ type, text, args }) => {
  if (text) return text.length * DIGIT + SPACING;
  return Math.max(...args.map(widthOf)) + (type === "negate" ? SIGN : 0);
};

/** Splits a matrix of trees into parts `{ from, widths }` whose columns fit in `room`. */
export const splitColumns = (values, { room, size }) => {
  const parts = [];
  let left = 0;
  for (let col = 0; col < values[0].length; col++) {
    const ems = Math.max(...values.map((row) => widthOf(row[col])));
    const width = Math.min(room, Math.max(2.4, ems) * size);
    if (width > left) {
      parts.push({ from: col, widths: [] });
      left = room;
    }
    parts.at(-1).widths.push(width);
    left -= width;
  }
  return parts;
};
