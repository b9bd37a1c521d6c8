import { bisector, range, tickStep } from "d3-array";
import { readNumber } from "../../../components/answers/readNumber.js";
import { Rational } from "../../../engine/index.js";
import { problem } from "../problem.js";

const MAX_CLASSES = 100;
const LARGEST_PART = 10n ** 120n;

const check = (value) => {
  const { numerator, denominator } = Rational.abs(value);
  const isTooLarge = numerator > LARGEST_PART || denominator > LARGEST_PART;
  return isTooLarge && { error: "tooLarge" };
};

export const readClassSetting = (text) => readNumber(text, { check });

const countBelow = ({ counts, count }, bound) => {
  const index = bisector(({ value }) =>
    Rational.compare(Rational.fromDecimal(value), bound),
  ).left(counts, 0);
  return counts[index]?.below ?? count;
};

/** A round width that gives about as many classes as Sturges' rule. */
const usualWidth = ({ counts, count }) => {
  const spread = counts.at(-1).value - counts[0].value;
  if (spread === 0) return Rational.ONE;
  const step = tickStep(0, spread, Math.ceil(Math.log2(count)) + 1);
  return Rational.fromDecimal(step.toPrecision(1));
};

const stepsIn = (length, width) =>
  Rational.floor(Rational.divide(length, width));

/**
 * Counts the values in each class `from` ≤ x < `to`, or gives the
 * `failures` by setting.
 * `start` and `width` are Rationals, and are chosen here when left out.
 */
export const classify = (summary, { width = usualWidth(summary), start }) => {
  const { minimum, maximum } = summary;
  if (Rational.sign(width) <= 0)
    return { failures: { width: problem("widthNotPositive") } };
  const first = start ?? Rational.multiply(stepsIn(minimum, width), width);
  if (Rational.compare(first, minimum) > 0)
    return { failures: { start: problem("startTooHigh") } };
  const last = Rational.toNumber(
    stepsIn(Rational.subtract(maximum, first), width),
  );
  if (last >= MAX_CLASSES)
    return { failures: { width: problem("tooManyClasses") } };

  const bounds = range(last + 2).map((index) =>
    Rational.add(first, Rational.multiply(Rational.of(index), width)),
  );
  const below = bounds.map((bound) => countBelow(summary, bound));
  const classes = range(last + 1).map((index) => ({
    from: bounds[index],
    to: bounds[index + 1],
    count: below[index + 1] - below[index],
  }));
  return { classes, start: first, width };
};
