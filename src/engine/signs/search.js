import { costOfLastAttempt, unlessStopped } from "../outcome.js";
import { DOWN, UP } from "../points/atPoint.js";
import { rangeCompiler } from "../points/range.js";

const STEPS_PER_STEP = 100_000;
const STEPS_PER_PAUSE = 4000;
const OVERHEAD = 5;

export const WHOLE_LINE = { from: DOWN, to: UP };

/** The state of one search in a `window` { from, to } of exact or infinite points. */
export const startSearch = (window) => {
  let lastPause = 0;
  const search = {
    window,
    factors: new Map(),
    roots: new Map(),
    rangeOf: rangeCompiler().rangeOf,
    isTooDetailed: false,
    spent: 0,
    limit: 0,

    /** From here on, at most `steps` more may be spent. */
    allow: (steps) => {
      search.limit = search.spent + steps;
    },

    /** What `work` returns, or undefined if it stops. No attempt stays open over a pause. */
    *step(work) {
      if (search.spent >= search.limit) return undefined;
      const result = unlessStopped(work, STEPS_PER_STEP);
      search.spent += OVERHEAD + costOfLastAttempt();
      if (search.spent - lastPause >= STEPS_PER_PAUSE) {
        lastPause = search.spent;
        yield;
      }
      return result;
    },
  };
  return search;
};
