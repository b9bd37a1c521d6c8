import { bisector, range, tickStep } from "d3-array";
import { evaluateRational, Rational } from "../../../engine/index.js";

const MAX_CLASSES = 100;
const LARGEST_PART = 10n ** 120n;

/** A typed start or width as `{ value }` or `{ failure }`; blank is neither. */
export const readClassSetting = (text) => {
  if (text.trim() === "") return {};
  const outcome = evaluateRational(text, { language: "neutral" });
  if (!outcome.exact) return { failure: outcome };
  const { numerator, denominator } = Rational.abs(outcome.exact);
  return numerator > LARGEST_PART || denominator > LARGEST_PART
    ? { failure: { error: "tooLarge" } }
    : { value: outcome.exact };
};

const countBelow = (sorted, bound) =>
  bisector((value) =>
    Rational.compare(Rational.fromDecimal(value), bound),
  ).left(sorted, 0);

/** A round width that gives about as many classes as Sturges' rule. */
const usualWidth = ({ sorted, count }) => {
  const spread = sorted[count - 1] - sorted[0];
  if (spread === 0) return Rational.ONE;
  const step = tickStep(0, spread, Math.ceil(Math.log2(count)) + 1);
  return Rational.fromDecimal(step.toPrecision(1));
};

const stepsIn = (length, width) =>
  Rational.floor(Rational.divide(length, width));

/**
 * Counts the values in each class `from` ≤ x < `to`, or names the `problem`.
 * `start` and `width` are Rationals, and are chosen here when left out.
 */
export const classify = (summary, { width = usualWidth(summary), start }) => {
  const { sorted, minimum, maximum } = summary;
  if (Rational.sign(width) <= 0) return { problem: "widthNotPositive" };
  const first = start ?? Rational.multiply(stepsIn(minimum, width), width);
  if (Rational.compare(first, minimum) > 0) return { problem: "startTooHigh" };
  const last = Rational.toNumber(
    stepsIn(Rational.subtract(maximum, first), width),
  );
  if (last >= MAX_CLASSES) return { problem: "tooManyClasses" };

  const bounds = range(last + 2).map((index) =>
    Rational.add(first, Rational.multiply(Rational.of(index), width)),
  );
  const below = bounds.map((bound) => countBelow(sorted, bound));
  const classes = range(last + 1).map((index) => ({
    from: bounds[index],
    to: bounds[index + 1],
    count: below[index + 1] - below[index],
  }));
  return { classes, start: first, width };
};
