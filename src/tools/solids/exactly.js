import { readNumber } from "../../components/answers/readNumber.js";
import { refuse } from "../../components/answers/refuse.js";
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

/** What `work` returns, or the failure of a step that is unproven. All steps share one budget. */
export const whenProven = (work) =>
  attempt(() => {
    try {
      return work();
    } catch (thrown) {
      if (thrown instanceof Unproven) return thrown.outcome;
      throw thrown;
    }
  });

export const problem = (name) => refuse(`solids.problems.${name}`);

const checkSize = (exact) =>
  !(Math.abs(toFloat(exact)) <= LARGEST) && problem("outOfRange");

const checkLength = (exact) => {
  const side = signOf(exact);
  if (side.exact === undefined) return side;
  if (side.exact <= 0) return problem("notPositive");
  return toFloat(exact) < SMALLEST ? problem("outOfRange") : checkSize(exact);
};

const reading = (check) => (text) =>
  readNumber(text, { ...READING, isReal: true, check });

export const readCoordinate = reading(checkSize);
export const readLength = reading(checkLength);
