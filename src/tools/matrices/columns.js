// In ems, for bold digits in groups of three.
const DIGIT = 0.62;
const SIGN = 0.7;
const SPACING = 1;

const widthOf = ({ numerator, denominator }) => {
  const top = `${numerator}`.replace("-", "");
  const digits = Math.max(top.length, `${denominator}`.length);
  return digits * DIGIT + (numerator < 0 ? SIGN : 0) + SPACING;
};

/** Splits a matrix into parts `{ from, widths }` whose columns fit in `room`. */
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
