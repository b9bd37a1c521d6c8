const STEPS_PER_CALL = 1_000_000;

// Not an Error: capturing a stack trace costs more than most calculations.
class Stop {
  constructor(outcome) {
    this.outcome = outcome;
  }
}

let stepsLeft = Infinity;
let lastCost = 0;

/** Ends the current call with the outcome of an attempt that failed. */
export const stopWith = (outcome) => {
  throw new Stop(outcome);
};

/** Inside an attempt: what a call found, or else the attempt ends with that call's failure. */
export const exactOrStop = (outcome) => outcome.exact ?? stopWith(outcome);

/** The outcome that a `catch` has caught. Anything else is thrown on. */
export const failureOf = (thrown) => {
  if (thrown instanceof Stop) return thrown.outcome;
  // An oversized BigInt or a full call stack.
  if (thrown instanceof RangeError) return { error: "tooLarge" };
  throw thrown;
};

/** Ends the current call with `{ error, ...details }`. */
export const fail = (error, details) => {
  throw new Stop({ error, ...details });
};

/** Ends the current call with "No exact answer". */
export const giveUp = () => {
  throw new Stop({ noExactAnswer: true });
};

/** Work is counted, not timed, so that every device gives the same answer. */
export const spend = (steps = 1) => {
  stepsLeft -= steps;
  if (stepsLeft < 0) giveUp();
};

/** For work whose result is kept between calls: what a call costs must not depend on earlier ones. */
export const withoutCharge = (work) => {
  const before = stepsLeft;
  stepsLeft = Infinity;
  try {
    return work();
  } finally {
    stepsLeft = before;
  }
};

/** Lets many short attempts share one budget. */
export const costOfLastAttempt = () => lastCost;

/**
 * Returns what `work(argument)` returns, or the outcome that stopped it. It may spend at
 * most `steps`, which also count against any attempt around it.
 */
export const attempt = (work, steps = STEPS_PER_CALL, argument) => {
  const outerSteps = stepsLeft;
  const allowed = steps < outerSteps ? steps : outerSteps;
  stepsLeft = allowed;
  try {
    return work(argument);
  } catch (thrown) {
    return failureOf(thrown);
  } finally {
    // Work that was refused never ran, so the attempt around it pays no more.
    lastCost = allowed - (stepsLeft < -1 ? -1 : stepsLeft);
    stepsLeft = outerSteps - lastCost;
  }
};

const boxed = (work) => ({ result: work() });

/** As `attempt`, for work whose reason to stop does not matter: that gives undefined. */
export const unlessStopped = (work, steps) =>
  attempt(boxed, steps, work).result;
