import { ticks } from "d3-array";

const X_SPACING = 48;
const Y_SPACING = 40;

/** A generous estimate, since SVG text cannot be measured before it is drawn. */
export const textWidth = (text, fontSize) => text.length * fontSize * 0.62;

/** A round float as it is written on an axis: "−2,5", "1E−9". */
export const formatTick = (value, decimalSign) => {
  const rounded = Number(value.toPrecision(15));
  const size = Math.abs(rounded);
  const isExtreme = size >= 1e7 || (size > 0 && size < 1e-5);
  return (isExtreme ? rounded.toExponential() : String(rounded))
    .replace(/e\+?/, "E")
    .replace(/-/g, "−")
    .replace(".", decimalSign);
};

/** `choice` is false (none), "whole", a list of values or undefined (round). */
const ticksOf = ({ min, max, count, choice, decimalSign }) => {
  if (choice === false) return [];
  const values = Array.isArray(choice)
    ? choice
    : ticks(min, max, choice === "whole" ? Math.min(count, max - min) : count);
  return values
    .filter((value) => value >= min && value <= max)
    .filter((value) => choice !== "whole" || Number.isInteger(value))
    .map((value) => ({ value, text: formatTick(value, decimalSign) }));
};

export const yTicksFor = ({ window, height, fontSize, ...options }) =>
  ticksOf({
    min: window.yMin,
    max: window.yMax,
    count: Math.max(2, height / Math.max(Y_SPACING, fontSize * 3)),
    ...options,
  });

export const widestLabel = (labelled, fontSize) =>
  labelled.reduce(
    (widest, { text }) => Math.max(widest, textWidth(text, fontSize)),
    0,
  );

export const xTicksFor = ({ window, width, fontSize, ...options }) => {
  const spacedBy = (spacing) =>
    ticksOf({
      min: window.xMin,
      max: window.xMax,
      count: Math.max(2, width / spacing),
      ...options,
    });
  const usual = spacedBy(X_SPACING);
  const needed = widestLabel(usual, fontSize) * 1.6;
  return needed > X_SPACING ? spacedBy(needed) : usual;
};
