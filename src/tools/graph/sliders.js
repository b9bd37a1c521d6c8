import { evaluateRational, Rational } from "../../engine/index.js";
import { asTyped } from "./asTyped.js";

export const MAX_STEPS = 10_000;

const STANDARD = { min: -5, max: 5, step: 0.1, value: 1 };
const SETTINGS = ["min", "max", "step"];

const exactly = Rational.fromDecimal;

const stepsBetween = (from, to, step) =>
  Rational.divide(Rational.subtract(exactly(to), exactly(from)), exactly(step));

export const stepCount = ({ min, max, step }) =>
  Rational.toNumber(Rational.floor(stepsBetween(min, max, step)));

const problemOf = ({ min, max, step }) => {
  if (max <= min) return "reversed";
  if (step <= 0 || stepCount({ min, max, step }) < 1) return "step";
  return stepCount({ min, max, step }) > MAX_STEPS ? "tooManySteps" : undefined;
};

export const isValidSlider = (slider) => !problemOf(slider);

/** The stored slider of each letter, or a new one. */
export const slidersFor = (letters, stored) =>
  letters.map(
    (name) =>
      stored.find((slider) => slider.name === name) ?? { name, ...STANDARD },
  );

const nearestPosition = (slider, steps) =>
  Math.min(stepCount(slider), Math.max(0, Math.round(steps)));

/** The k of the nearest min + k × step that the slider can reach. */
export const positionOf = (slider) =>
  nearestPosition(
    slider,
    Rational.toNumber(stepsBetween(slider.min, slider.value, slider.step)),
  );

const valueAt = ({ min, step }, position) =>
  Rational.add(
    exactly(min),
    Rational.multiply(Rational.of(position), exactly(step)),
  );

export const exactValueOf = (slider) =>
  Rational.toExpr(valueAt(slider, positionOf(slider)));

export const slideTo = (slider, position) => ({
  ...slider,
  value: Rational.toNumber(valueAt(slider, nearestPosition(slider, position))),
});

/** The settings as they are typed into their fields. */
export const settingTexts = (slider) =>
  Object.fromEntries(SETTINGS.map((key) => [key, asTyped(slider[key])]));

/** Gives `{ settings }`, or `{ failures }` by setting, or a `{ problem }`. */
export const readSettings = (texts) => {
  const settings = {};
  const failures = {};
  let isDecimal = true;
  for (const key of SETTINGS) {
    const outcome = evaluateRational(texts[key], { language: "neutral" });
    if (!outcome.exact) {
      failures[key] = outcome;
      continue;
    }
    settings[key] = Number(Rational.toNumber(outcome.exact).toPrecision(15));
    isDecimal &&=
      Number.isFinite(settings[key]) &&
      Rational.equals(exactly(settings[key]), outcome.exact);
  }
  if (Object.keys(failures).length > 0) return { failures };
  const problem = isDecimal ? problemOf(settings) : "notDecimal";
  return problem ? { problem } : { settings };
};
