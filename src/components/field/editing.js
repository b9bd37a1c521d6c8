import { FLAT_ACTIONS, typeFlat } from "./flatEditing.js";
import { KEYS } from "./keys.js";
import { lineAt } from "./line.js";
import { backspace, deleteNext } from "./textbook/deleting.js";
import { MOVES } from "./textbook/moving.js";
import { bracketLastPower, keepPlaceOpen, type } from "./textbook/typing.js";
import { lineOutline } from "./textbook/lineOutline.js";

export { insert, lineAt } from "./line.js";

const TYPESET_ACTIONS = { ...MOVES, backspace, deleteNext };

const ENDS_IN_NUMBER = /(^|[^\d.,E])[\d.,]+$/;
const ENDS_IN_TENS_OR_MIXED = /(\dE[-−+]|\d \d+\/)\d+$/;
const ENDS_IN_OPERATOR = /(^|[-−+*×·/÷:^([;=<≤>≥{√])\s*$/;

/** 2E3 is one number, also after ÷. Anything else is multiplied by a power. */
const powerOfTenAfter = (before, hasMoved) => {
  const isNumber =
    ENDS_IN_NUMBER.test(before) &&
    !ENDS_IN_TENS_OR_MIXED.test(before) &&
    !(hasMoved && /[/^][-−]?[\d.,]+$/.test(before));
  if (isNumber) return "E";
  return ENDS_IN_OPERATOR.test(before) ? "10^" : "×10^";
};

const angleMarkAfter = (before) => {
  if (/°\s*[\d.,]+$/.test(before)) return "′";
  return /°\s*[\d.,]+′\s*[\d.,]+$/.test(before) ? "″" : "°";
};

const BY_CONTEXT = { timesTenTo: powerOfTenAfter, degree: angleMarkAfter };

/** What `key` types at the caret of `line`. */
export const textAt = (line, key) =>
  BY_CONTEXT[key.id]?.(line.text.slice(0, line.start), line.hasMoved) ??
  key.text;

/** `field` with the `outline` of `line`, unless that is shown flat. */
export const withOutline = (field, line) => ({
  ...field,
  outline: field.isFlat ? undefined : lineOutline(line.text, field.isFormula),
});

const typeKey = (given, field, key) => {
  const raises = key.id === KEYS.square.id || key.id === KEYS.power.id;
  const line = raises ? bracketLastPower(given) : given;
  const typed = { ...key, text: textAt(line, key) };
  const drawn = withOutline(field, line);
  return drawn.outline
    ? keepPlaceOpen(type(line, drawn, typed))
    : typeFlat(line, typed);
};

/**
 * The `line` after a key, with the `piece` that it deleted or moved over, or the
 * stops that it went `from` and `to`. Nothing if the caret has nowhere to go.
 * `field` says whether it `isFlat`, `isFormula` and `opensFraction` on a lone slash.
 */
export const applyKey = (line, key, field) => {
  if (!key.action) return { line: typeKey(line, field, key) };
  if (key.action === "clear") return { line: lineAt("") };
  const drawn = withOutline(field, line);
  if (!drawn.outline || line.start < line.end)
    return FLAT_ACTIONS[key.action]?.(line) || undefined;
  const done = TYPESET_ACTIONS[key.action](line, drawn);
  return done?.piece ? { ...done, line: keepPlaceOpen(done.line) } : done;
};

const EMPTY_PLACE = /[(;][);]/;
const CLOSER = /[);]/;
const CUT_SHORT = [
  "missingOperand",
  "missingOperator",
  "decimalMark",
  "needsBrackets",
];

/** Whether more typing may mend `failure`: at the end of the line, or in one of its places. */
export const isUnfinished = (text, failure) => {
  if (failure?.error !== "syntax") return false;
  const { reason, position } = failure;
  const endsPlace =
    CUT_SHORT.includes(reason) &&
    CLOSER.test(
      text.charAt(reason === "missingOperand" ? position.start : position.end),
    );
  return (
    Boolean(failure.isUnfinished) ||
    !text.trim() ||
    endsPlace ||
    EMPTY_PLACE.test(text)
  );
};
