// Digits set in threes with a space between them: 12 500 and 0.000 25.
// Two numbers side by side are never a product, so the groups are one number.

/** No tab or line break: those part pasted numbers. */
export const GROUP_SPACES = " \u00a0\u2009\u202f";

const SPACE = `[${GROUP_SPACES}]`;
export const WHOLE_GROUPS = new RegExp(
  `[1-9]\\d{0,2}(${SPACE}\\d{3}(?!\\d))+`,
  "y",
);
export const DECIMAL_GROUPS = new RegExp(
  `(\\d{3}${SPACE})+\\d{1,3}(?!\\d)`,
  "y",
);

/** Where the `groups` that begin at `start` end, if there are any. */
export const endOfGroups = (groups, text, start) => {
  groups.lastIndex = start;
  return groups.test(text) ? groups.lastIndex : undefined;
};

export const withoutSpaces = (digits) => digits.replace(/\s/g, "");

/** The 2 of log_2 128, log2 128 and sin^2 120 stands apart from the argument after it. */
export const startsIndex = (start, tokensBefore) => {
  let at = tokensBefore.length - 1;
  if (at < 0) return false;
  const { kind, end } = tokensBefore[at];
  if (kind === "function") return end === start;
  if (kind === "-") at--;
  return (
    kind === "_" ||
    (at > 0 &&
      tokensBefore[at].kind === "^" &&
      tokensBefore[at - 1].kind === "function")
  );
};

/** Whether a mixed number with these digits would also read as thousands over a number. */
export const looksGrouped = (whole, top) =>
  whole.length <= 3 && whole !== "0" && top.length === 3;
