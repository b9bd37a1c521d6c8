import { attempt, evaluate, signOf, toFloat } from "../../engine/index.js";

export const READING = { language: "neutral", angle: "rad" };

// Squares and cubes of these still fit a float, which the drawings need.
const SMALLEST = 1e-50;
const LARGEST = 1e50;

class Unproven {
  constructor(outcome) {
    this.outcome = outcome;
  }
}

const proven = (outcome) => {
  if (outcome.exact === undefined) throw new Unproven(outcome);
  return outcome.exact;
};

export const simplest = (input, scope) =>
  proven(evaluate(input, { ...READING, scope }));

export const sign = (input, scope) =>
  proven(signOf(input, { ...READING, scope }));

/** What `work` returns, or `{ failure }` if a step is unproven. All steps share one budget. */
export const whenProven = (work) =>
  attempt(() => {
    try {
      return work();
    } catch (thrown) {
      if (thrown instanceof Unproven) return { failure: thrown.outcome };
      throw thrown;
    }
  });

/** A field's value as `{ exact }`, an engine failure or `{ problem }`. */
export const readNumber = (text) => {
  const outcome = evaluate(text, READING);
  const isTooLarge =
    outcome.exact && !(Math.abs(toFloat(outcome.exact)) <= LARGEST);
  return isTooLarge ? { problem: "outOfRange" } : outcome;
};

export const readLength = (text) => {
  const outcome = readNumber(text);
  if (!outcome.exact) return outcome;
  const side = signOf(outcome.exact);
  if (side.exact === undefined) return side;
  if (side.exact <= 0) return { problem: "notPositive" };
  return toFloat(outcome.exact) < SMALLEST
    ? { problem: "outOfRange" }
    : outcome;
};

export const areAllRead = (outcomes) => outcomes.every(({ exact }) => exact);

/** Lengths typed as decimals get their results as decimals first. */
export const hasDecimals = (outcomes) =>
  outcomes.some(({ prefersDecimal }) => prefersDecimal);
