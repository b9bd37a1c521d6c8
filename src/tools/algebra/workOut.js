import { compare, expand, Expr, factor } from "../../engine/index.js";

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

const hasLetterBelow = ({ type, args }) =>
  type === "quotient" && Expr.variablesOf(args[1]).length > 0;

/** Expand neither adds nor cancels such fractions, which a pupil may have come for. */
const hasFractionsToJoin = (expr) =>
  Expr.contains(expr, hasLetterBelow) &&
  Expr.contains(expr, ({ type }) => type === "sum");

/** The keys of the remarks that go with an expanded or factored result. */
export const notesOn = (operation, outcome) => {
  const { exact, isPrime, isIrreducible, isComplete, mayBeWider } = outcome;
  return [
    isPrime && "prime",
    isIrreducible && "irreducible",
    isComplete === false && "mayFactorFurther",
    mayBeWider && "whereDefined",
    operation === "expand" && hasFractionsToJoin(exact) && "joinFractions",
  ].filter(Boolean);
};
