import { readFields, readNumber } from "../../components/answers/readNumber.js";
import { refuse } from "../../components/answers/refuse.js";
import { Rational } from "../../engine/index.js";

// Keeps every sum within the engine's limits and every line drawable.
const LARGEST_PART = 1e15;
const PERCENTAGE = /^\s*([+−-]?)\s*([\d\s./]+|\([^()]*\))\s*%\s*$/;

const checkSize = (amount) => {
  const { numerator, denominator } = Rational.abs(amount);
  const isTooLong = numerator > LARGEST_PART || denominator > LARGEST_PART;
  return isTooLong && refuse("economics.errors.tooManyDigits");
};

const checkPositive = (amount) =>
  Rational.sign(amount) > 0
    ? checkSize(amount)
    : refuse("economics.errors.notPositive");

const checkChange = (share) =>
  Rational.sign(Rational.add(Rational.ONE, share)) > 0
    ? checkSize(share)
    : refuse("economics.errors.nothingLeft");

/** A percentage is a change, whose outcome has the `factor` that it multiplies by. */
const readAmount = (text, { isChange, needsSign, check }) => {
  const [, sign, size] = PERCENTAGE.exec(text) ?? [];
  if (!size) return readNumber(text, { check });
  const outcome = readNumber(text, { check: checkChange });
  if (outcome.error && outcome.error !== "refused") return outcome;
  if (!isChange) return refuse("economics.errors.percentOfWhat");
  if (needsSign && !sign)
    return {
      ...refuse("economics.errors.moreOrLess"),
      readings: [`+${size}%`, `−${size}%`].filter(
        (reading) => readNumber(reading, { check: checkChange }).exact,
      ),
    };
  if (!outcome.exact) return outcome;
  return {
    ...outcome,
    prefersDecimal: true,
    factor: Rational.add(Rational.ONE, outcome.exact),
  };
};

/**
 * As `readFields`. The `changes` may be blank or a percentage. Where amounts
 * `areTotals`, they are above 0, and "10%" alone does not say which way it goes.
 */
export const readAmounts = (texts, { changes, areTotals }) =>
  readFields(
    texts,
    (text, name) =>
      readAmount(text, {
        isChange: changes.includes(name),
        needsSign: areTotals,
        check: areTotals ? checkPositive : checkSize,
      }),
    changes,
  );
