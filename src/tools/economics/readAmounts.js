import { evaluateRational, Rational } from "../../engine/index.js";

// Keeps every sum within the engine's limits and every line drawable.
const LARGEST_PART = 1e15;

const refusal = (reason) => ({ error: "domain", reason });

const readAmount = (text, mustBePositive) => {
  const outcome = evaluateRational(text, { language: "neutral" });
  if (!outcome.exact) return outcome;
  const { numerator, denominator } = Rational.abs(outcome.exact);
  if (numerator > LARGEST_PART || denominator > LARGEST_PART)
    return refusal("tooManyDigits");
  if (mustBePositive && Rational.sign(outcome.exact) <= 0)
    return refusal("notPositive");
  return outcome;
};

/**
 * The `failures` by field, and the `amounts` once all can be read. A field in
 * `optional` may be blank.
 */
export const readAmounts = (texts, { optional, mustBePositive }) => {
  const amounts = {};
  const failures = {};
  for (const [key, text] of Object.entries(texts)) {
    if (optional.includes(key) && text.trim() === "") continue;
    const outcome = readAmount(text, mustBePositive);
    if (outcome.exact) amounts[key] = outcome.exact;
    else failures[key] = outcome;
  }
  return Object.keys(failures).length > 0
    ? { failures }
    : { failures, amounts };
};
