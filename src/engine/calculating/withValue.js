// Reads an input and works it out: at once where that is possible, else in steps.
import { runToEnd } from "../budget.js";
import { isBinder } from "../expr.js";
import { newPlaces, positionOf } from "../notation/places.js";
import { fromExpr, newTrail } from "../numbers/fromExpr.js";
import { attempt } from "../outcome.js";
import { readTree, resolve } from "../reading/readInput.js";
import { Worker } from "./worker.js";

/** The values behind long results, whose decimals would else take the same search without its pauses. */
const longResults = new WeakMap();

/** One call. `finish(value, job)` makes its outcome. */
const newJob = (input, options, finish) => ({
  input,
  options,
  finish,
  places: newPlaces(),
  trail: newTrail(),
  tree: undefined,
});

const workOut = (job) => {
  const { trail } = job;
  job.tree = readTree(job.input, job.options, job.places);
  const value = fromExpr(job.tree, undefined, trail);
  trail.node = undefined;
  return job.finish(value, job);
};

/** Whether the first try stopped at a long number, a sum or an integral. */
const needsWorker = ({ error }, { trail: { node } }) =>
  node && (error === "tooLarge" || isBinder(node));

const withoutLetters = (options) => ({ ...options, variables: [] });

/** The failure with its place. A reading with a letter in it has no value, so it is not offered. */
const explained = (outcome, { input, options, finish, places, trail }) => {
  if (!outcome.error || typeof input !== "string") return outcome;
  if (outcome.error === "ambiguous" && !options?.variables)
    return withValue(input, withoutLetters(options), finish);
  if (!trail.node) return outcome;
  outcome.position = positionOf(places, trail.node);
  // The reader says more about an unknown name, such as whether it may become "sin".
  const strict = outcome.name && resolve(input, withoutLetters(options));
  return strict?.error ? strict : outcome;
};

function* searchOn({ error }, job) {
  const { trail } = job;
  const known = longResults.get(job.input);
  trail.isLong = Boolean(known) || error === "tooLarge";
  const found = known ?? (yield* new Worker().valueOf(job.tree, trail));
  if (!found.exact) return explained(found, job);
  trail.node = undefined;
  const outcome = attempt(() => job.finish(found.exact, job));
  if (trail.isLong && outcome.exact?.args)
    longResults.set(outcome.exact, found);
  return outcome;
}

/** The outcome of `finish(value, job)` for the value of `input`, or the failure. */
export const withValue = (input, options, finish) => {
  const job = newJob(input, options, finish);
  const outcome = attempt(workOut, undefined, job);
  if (outcome.exact) return outcome;
  return needsWorker(outcome, job)
    ? runToEnd(searchOn(outcome, job))
    : explained(outcome, job);
};

/** The same as a generator, which yields only during long work. */
export function* searchWithValue(input, options, finish) {
  const job = newJob(input, options, finish);
  const outcome = attempt(workOut, undefined, job);
  return needsWorker(outcome, job)
    ? yield* searchOn(outcome, job)
    : explained(outcome, job);
}
