import { readNumber } from "../../components/answers/readNumber.js";
import { refuse } from "../../components/answers/refuse.js";
import { evaluate, exactOrStop, signOf, toFloat } from "../../engine/index.js";

export const READING = { language: "neutral", angle: "rad" };

// Squares and cubes of these still fit a float, which the drawings need.
const SMALLEST = 1e-50;
const LARGEST = 1e50;

// Inside the engine's `attempt`, a step that is unproven ends the whole work.

export const simplest = (input, scope) =>
  exactOrStop(evaluate(input, { ...READING, scope }));

export const sign = (input, scope) =>
  exactOrStop(signOf(input, { ...READING, scope }));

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
