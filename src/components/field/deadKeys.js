import { caretAfterChange, lineAt } from "./line.js";

// On many layouts ^ and ' are dead keys, which the system merges with the next
// key: ^ e gives ê, and ^ 1 0 gives ¹0. This undoes the merging.

const RAISED = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽";
const LOWERED = "0123456789+-(";

// A raised digit is a power by itself (x²), until more digits follow it.
const BROKEN_EXPONENT = /[⁺⁻]?[⁰¹²³⁴-⁹]+[\d.,]$|[⁺⁻⁽][^⁰¹²³⁴-⁹⁺⁻⁽]$/;

const lower = (raised) =>
  [...raised].map((character) => LOWERED[RAISED.indexOf(character)]).join("");

const mendEnd = (text) => {
  const [letter, accent] = text.slice(-1).normalize("NFD");
  if (accent === "\u0302") return `${text.slice(0, -1)}^${letter}`;
  return (
    text
      // An accent is left alone while it is last: its key may still be pending.
      .replace(/ˆ(.)$/, "^$1")
      .replace(/´(.)$/, "'$1")
      .replace(/¨(.)$/, "''$1")
      .replace(
        BROKEN_EXPONENT,
        (run) => `^${lower(run.slice(0, -1))}${run.slice(-1)}`,
      )
  );
};

/** The line with what was just typed mended, or undefined if that is fine. */
export const mendDeadKeys = (before, after) => {
  if (after.length < before.length) return undefined;
  const typed = after.slice(0, caretAfterChange(before, after));
  const mended = mendEnd(typed);
  if (mended === typed) return undefined;
  return lineAt(mended + after.slice(typed.length), mended.length);
};
