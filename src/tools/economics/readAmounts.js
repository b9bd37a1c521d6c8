import { readFields, readNumber } from "../../components/answers/readNumber.js";
import { refuse } from "../../components/answers/refuse.js";
import { Rational } from "../../engine/index.js";

// Keeps every sum within the engine's limits and every line drawable.
const LARGEST_PART = 1e15;

/** As `readFields`, for amounts of money or goods. */
export const readAmounts = (texts, { optional, mustBePositive }) => {
  const check = (amount) => {
    const { numerator, denominator } = Rational.abs(amount);
    if (numerator > LARGEST_PART || denominator > LARGEST_PART)
      return refuse("economics.errors.tooManyDigits");
    if (mustBePositive && Rational.sign(amount) <= 0)
      return refuse("economics.errors.notPositive");
  };
  return readFields(texts, (text) => readNumber(text, { check }), optional);
};
