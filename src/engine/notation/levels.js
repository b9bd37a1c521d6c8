// How tightly each operator binds, from the loosest to the tightest.
export const NO_OPERATOR = 0;
export const SUM = 1;
export const PRODUCT = 2;
/** A slash binds tighter than ÷, which makes 2/3÷4/9 one fraction over another. */
export const DIVISION = 3;
export const FRACTION = 4;
/** Factors with no sign between them. */
export const NEIGHBOURS = 5;
/** Powers, and signs such as ! and %. */
export const SUFFIXES = 6;
export const OPERAND = 7;

/** A bar may open or close, and a superscript may be a power or begin ²log. */
export const BY_CONTEXT = -1;

/** The level that each kind of token has after a complete operand. */
export const LEVELS = {
  "+": SUM,
  "-": SUM,
  "*": PRODUCT,
  "÷": DIVISION,
  "/": FRACTION,
  "(": NEIGHBOURS,
  number: NEIGHBOURS,
  fraction: NEIGHBOURS,
  name: NEIGHBOURS,
  pi: NEIGHBOURS,
  e: NEIGHBOURS,
  function: NEIGHBOURS,
  radical: NEIGHBOURS,
  "^": SUFFIXES,
  "!": SUFFIXES,
  "%": SUFFIXES,
  "°": SUFFIXES,
  "|": BY_CONTEXT,
  superscript: BY_CONTEXT,
};
