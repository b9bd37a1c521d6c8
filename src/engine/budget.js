import { attempt } from "./outcome.js";

// A step is about a microsecond on Hermes.
export const STEPS_PER_KEY_PRESS = 300_000;

/** `attempt` for the calls that a screen makes at every key press. */
export const attemptBriefly = (work) => attempt(work, STEPS_PER_KEY_PRESS);

/** What a generator such as `searchSolutions` returns, without its pauses. */
export const runToEnd = (steps) => {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
};
