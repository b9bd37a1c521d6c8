import * as v from "valibot";
import { evaluate, isExpr, toDecimal } from "../../engine/index.js";
import { isLong } from "./forms.js";

const MOST_LINES = 1000;
// Three times what 1,000 ordinary lines take, and a quarter of Android's store.
const MOST_CHARACTERS = 1_500_000;
// A longer result is not stored, but worked out again from its expression.
const LONGEST_STORED_RESULT = 200;

const entrySchema = v.object({
  id: v.string(),
  expression: v.custom(isExpr),
  exactResult: v.nullable(v.custom(isExpr)),
  error: v.nullable(v.string()),
  reason: v.optional(v.string()),
  isDecimal: v.boolean(),
});

/** A damaged line costs no other. */
export const rollSchema = v.pipe(
  v.array(v.unknown()),
  v.filterItems((entry) => v.is(entrySchema, entry)),
);

/** The roll's record of a line that workOut could read. */
export const toEntry = ({
  id,
  input,
  expression,
  exact,
  failure,
  isDecimal,
}) => ({
  id,
  toolId: "calculator",
  input,
  expression,
  exactResult: exact && !isLong(exact, LONGEST_STORED_RESULT) ? exact : null,
  decimalPreview: (exact && toDecimal(exact)?.text) ?? "",
  error: exact ? null : (failure.error ?? "noExactAnswer"),
  reason: failure?.reason,
  isDecimal: Boolean(isDecimal),
  createdAt: new Date().toISOString(),
});

const outcomeOf = ({ expression, exactResult, error, reason }) => {
  if (error === "noExactAnswer") return { noExactAnswer: true };
  if (error) return { error, reason };
  return exactResult ? { exact: exactResult } : evaluate(expression);
};

/** An entry in the shape that workOut returns. */
export const fromEntry = (entry) => {
  const { id, expression, isDecimal } = entry;
  const outcome = outcomeOf(entry);
  return outcome.exact
    ? { id, expression, exact: outcome.exact, isDecimal }
    : { id, expression, failure: outcome };
};

export const lastResultOf = (roll) => {
  const entry = roll.findLast(({ error }) => !error);
  const line = entry && fromEntry(entry);
  return line?.exact && line;
};

const sizes = new WeakMap();

const sizeOf = (entry) => {
  if (!sizes.has(entry)) sizes.set(entry, JSON.stringify(entry).length);
  return sizes.get(entry);
};

const dropOldest = (roll) => {
  let characters = 0;
  const lastDropped = roll.findLastIndex((entry, i) => {
    characters += sizeOf(entry);
    const count = roll.length - i;
    return count > MOST_LINES || (count > 1 && characters > MOST_CHARACTERS);
  });
  return roll.slice(lastDropped + 1);
};

export const addEntries = (roll, entries, at = roll.length) =>
  dropOldest([...roll.slice(0, at), ...entries, ...roll.slice(at)]);
