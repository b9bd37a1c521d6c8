import {
  readFields,
  readNumber,
} from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import { Rational } from "../../../engine/index.js";
import { asTyped } from "../asTyped.js";

export const MAX_STEPS = 10_000;

const STANDARD = { min: -5, max: 5, step: 0.1, value: 1 };
const STEPS_AROUND = 50;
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

/** The value that the slider really has, as a field would hold it. */
export const valueText = (slider) =>
  asTyped(slideTo(slider, positionOf(slider)).value);

/** The settings as they are typed into their fields. */
export const settingTexts = (slider) =>
  Object.fromEntries(SETTINGS.map((key) => [key, asTyped(slider[key])]));

const refusal = (problem) =>
  refuse(`graph.errors.${problem}`, { most: MAX_STEPS });

const floatOf = (exact) => Number(Rational.toNumber(exact).toPrecision(15));

const isDecimal = (exact) =>
  Number.isFinite(floatOf(exact)) &&
  Rational.equals(exactly(floatOf(exact)), exact);

const readDecimals = (texts) =>
  readFields(texts, (text) =>
    readNumber(text, {
      check: (exact) => !isDecimal(exact) && refusal("notDecimal"),
    }),
  );

/** The `outcomes` by setting, and if none fails the `settings`. */
export const readSettings = (texts) => {
  const { outcomes, values } = readDecimals(texts);
  if (!values) return { outcomes };
  const settings = Object.fromEntries(
    SETTINGS.map((key) => [key, floatOf(values[key])]),
  );
  const problem = problemOf(settings);
  if (!problem) return { outcomes, settings };
  const field = problem === "reversed" ? "max" : "step";
  return { outcomes: { ...outcomes, [field]: refusal(problem) } };
};

/** `slider` with a range and step that reach `value`, and no more steps than it may have. */
const reaching = (slider, value) => {
  const range = {
    min: Math.min(slider.min, value),
    max: Math.max(slider.max, value),
  };
  const { denominator } = stepsBetween(range.min, value, slider.step);
  const step = floatOf(
    Rational.divide(exactly(slider.step), Rational.of(denominator)),
  );
  const wide = { ...slider, ...range, step, value };
  if (isValidSlider(wide)) return wide;
  const [min, max] = [-STEPS_AROUND, STEPS_AROUND].map((position) =>
    floatOf(valueAt({ min: value, step }, position)),
  );
  return { ...wide, min, max };
};

/** The `outcomes` of a typed `value`, and as `values` the slider that has it. */
export const readValue = (slider, texts) => {
  const { outcomes, values } = readDecimals(texts);
  if (!values) return { outcomes };
  const next = reaching(slider, floatOf(values.value));
  const isExact =
    isValidSlider(next) &&
    Rational.equals(valueAt(next, positionOf(next)), values.value);
  return isExact
    ? { outcomes, values: next }
    : { outcomes: { value: refusal("notDecimal") } };
};
