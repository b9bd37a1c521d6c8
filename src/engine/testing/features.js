import { findFeatures, toText } from "../index.js";

export const RADIANS = { language: "en", angle: "rad" };

/** The features of one or more inputs, from −10 to 10 unless `options` says otherwise. */
export const search = (inputs, options) =>
  findFeatures(inputs, { ...RADIANS, from: -10, to: 10, ...options });

/** Options under which "f'(x)" is the derivative of `body`. */
export const withF = (body) => ({ scope: { f: { parameter: "x", body } } });

/** "√2" for a closed form, "≈1.32472" without, "up" or "down", and "none". */
export const written = (coordinate) => {
  if (!coordinate) return "none";
  const { exact, value } = coordinate;
  if (exact) return toText(exact, RADIANS);
  if (Number.isFinite(value)) return `≈${Number(value.toPrecision(6))}`;
  return value > 0 ? "up" : "down";
};

const lineOf = (feature) => {
  const { type, x, y, to, left, right, isTouching } = feature;
  if (to) return `${type} ${written(x)} to ${written(to)}`;
  const place =
    y && type !== "zero" ? `(${written(x)}, ${written(y)})` : written(x);
  const hasSides = left !== undefined && type !== "hole";
  const sides = hasSides ? ` ${written(left)}|${written(right)}` : "";
  return `${isTouching ? "touching " : ""}${type} ${place}${sides}`;
};

/** One line, such as "zero -1; hole (1, 2)", ending in "…" if there may be more. */
export const summary = ({ features, isComplete }) =>
  [...features.map(lineOf), ...(isComplete ? [] : ["…"])].join("; ");

export const countsOf = ({ features }) => {
  const counts = {};
  for (const { type } of features) counts[type] = (counts[type] ?? 0) + 1;
  return counts;
};
