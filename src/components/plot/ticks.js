import { range, ticks, tickStep } from "d3-array";
import { Rational } from "../../engine/index.js";

const X_SPACING = 48;
const Y_SPACING = 40;
const LABEL_GAP = 4;
// A round step can be this many times smaller than the one asked for.
const ROUNDING_SLACK = 1.6;
const PI_PARTS = [12, 6, 4, 2, 1];
const FURTHEST_PI_TICK = 1e4;

/** A generous estimate, since SVG text cannot be measured before it is drawn. */
export const textWidth = (text, fontSize) => text.length * fontSize * 0.62;

const isExtreme = (value) =>
  Math.abs(value) >= 1e7 || (value !== 0 && Math.abs(value) < 1e-5);

/** A round float as it is written on an axis: "−2,5", "1E−9". */
export const formatTick = (
  value,
  decimalSign,
  isScientific = isExtreme(value),
) => {
  const rounded = Number(value.toPrecision(15));
  return (isScientific && value ? rounded.toExponential() : String(rounded))
    .replace(/e\+?/, "E")
    .replace(/-/g, "−")
    .replace(".", decimalSign);
};

/** Multiples of π as `{ value, text }`, unless the axis is too short or long for them. */
const piTicks = (min, max, count) => {
  const wanted = (max - min) / count / Math.PI;
  const isTooFar = Math.max(-min, max) > FURTHEST_PI_TICK;
  if (isTooFar || wanted < 1 / (2 * PI_PARTS[0])) return undefined;
  const parts = PI_PARTS.find((each) => 1 / each >= wanted * 0.8) ?? 1;
  const step = wanted > 1 ? tickStep(0, wanted, 1) : 1;
  const unit = (step * Math.PI) / parts;
  return range(Math.ceil(min / unit), Math.floor(max / unit) + 1).map((k) => {
    const { numerator, denominator } = Rational.of(k * step, parts);
    const top = `${numerator}π`.replace(/^(-?)1π/, "$1π").replace("-", "−");
    const text = denominator > 1 ? `${top}/${denominator}` : top;
    return { value: k * unit, text: k === 0 ? "0" : text };
  });
};

/** `choice` is false (none), "whole", "pi", a list of values or undefined (round). */
const ticksOf = ({ min, max, count, choice, decimalSign }) => {
  if (choice === false) return [];
  const inPi = choice === "pi" && piTicks(min, max, count);
  if (inPi) return inPi;
  const values = (
    Array.isArray(choice)
      ? choice
      : ticks(min, max, choice === "whole" ? Math.min(count, max - min) : count)
  )
    .filter((value) => value >= min && value <= max)
    .filter((value) => choice !== "whole" || Number.isInteger(value));
  const isScientific = values.some(isExtreme);
  return values.map((value) => ({
    value,
    text: formatTick(value, decimalSign, isScientific),
  }));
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
  const needed = (widestLabel(usual, fontSize) + LABEL_GAP) * ROUNDING_SLACK;
  return needed > X_SPACING ? spacedBy(needed) : usual;
};
