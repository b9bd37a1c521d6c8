import { compare, expand, factor } from "../../engine/index.js";

const OPERATIONS = { expand, factor, compare };

export const fieldsOf = (operation) =>
  operation === "compare" ? ["first", "second"] : ["first"];

/**
 * Gives the engine's `outcome`, or a `failure` with the `field` that it is
 * about, or nothing while a field is blank.
 */
export const workOut = (work) => {
  const fields = fieldsOf(work.operation);
  const inputs = fields.map((field) => work[field]);
  const { angle, allowDerivatives } = work;
  const options = { language: "neutral", angle, allowDerivatives };
  const outcome = OPERATIONS[work.operation](...inputs, options);
  if (!outcome.error || outcome.error === "tooLarge") return { outcome };
  const field = fields[outcome.index ?? 0];
  return work[field].trim() ? { failure: outcome, field } : {};
};

/** The keys of the remarks that go with an expanded or factored result. */
export const notesOn = ({ isIrreducible, isComplete, mayBeWider }) =>
  [
    isIrreducible && "irreducible",
    isComplete === false && "mayFactorFurther",
    mayBeWider && "whereDefined",
  ].filter(Boolean);
