import { compared, failureText, solved } from "./answers.js";
import { RADIANS, search, summary } from "./features.js";
import * as Engine from "../index.js";

const written =
  (call) =>
  (...inputs) => {
    const outcome = call(...inputs, RADIANS);
    return outcome.exact
      ? Engine.toText(outcome.exact, RADIANS)
      : failureText(outcome);
  };

const ANSWERS = {
  evaluate: written(Engine.evaluate),
  solve: (...equations) => solved(equations.join(" & ")),
  expand: written(Engine.expand),
  factor: written(Engine.factor),
  compare: compared,
  derivativeOf: written(Engine.derivativeOf),
  derivativeAt: written(Engine.derivativeAt),
  findFeatures: (...curves) => {
    const found = search(curves, { from: -4, to: 4 });
    if (!found.features) return failureText(found);
    return found.isTooDetailed ? "too detailed" : summary(found) || "none";
  },
};

export const ARROW = " → ";

/** A line of a file in corpus/: the input, and what the engine makes of it now. */
export const corpusLine = (call, input) =>
  input + ARROW + ANSWERS[call](...input.split(" & "));
