import * as v from "valibot";
import { ANGLES } from "../../../components/solutions/angles.js";
import { evaluate, isExpr, toDecimal, toText } from "../../../engine/index.js";
import { isLong } from "../results/forms.js";

const MOST_LINES = 1000;
// Three times what 1,000 ordinary lines take, and a quarter of Android's store.
const MOST_CHARACTERS = 1_500_000;
// A longer result is not stored, but worked out again from its expression.
const LONGEST_STORED_RESULT = 200;

const entrySchema = v.object({
  id: v.string(),
  input: v.string(),
  expression: v.custom(isExpr),
  written: v.optional(v.custom(isExpr)),
  values: v.optional(v.record(v.string(), v.custom(isExpr))),
  letter: v.optional(v.string()),
  angle: v.optional(v.picklist(ANGLES)),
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
  written,
  used,
  values = {},
  letter,
  angle,
  exact,
  failure,
  isDecimal,
}) => ({
  id,
  toolId: "calculator",
  input,
  expression,
  written: used.length > 0 ? written : undefined,
  values: Object.keys(values).length > 0 ? values : undefined,
  letter,
  angle,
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

const lengthIn = (angle, expr) => toText(expr, { angle }).length;

/** For an entry that does not say: the unit in which it needs no conversion. */
const likelyAngle = (expr) =>
  lengthIn("rad", expr) < lengthIn("deg", expr) ? "rad" : "deg";

/** An entry in the shape that workOut returns. */
export const fromEntry = (entry) => {
  const { id, expression, written = expression, letter, isDecimal } = entry;
  const angle = entry.angle ?? likelyAngle(expression);
  const line = { id, expression, written, letter, angle };
  const outcome = outcomeOf(entry);
  return outcome.exact
    ? { ...line, exact: outcome.exact, isDecimal }
    : { ...line, failure: outcome };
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
