const relationOf = (isClosed, isUpper) => {
  if (isUpper) return isClosed ? "atMost" : "below";
  return isClosed ? "atLeast" : "above";
};

const SIGNS = { atMost: "≤", below: "<", atLeast: "≥", above: ">" };

/** An interval with at least one end, as a line of texts and trees: 2 ≤ x < 5. */
export const intervalParts = (name, { from, to, hasFrom, hasTo }) => {
  const upper = (isClosed) => SIGNS[relationOf(isClosed, true)];
  if (!to) return [`${name} ${SIGNS[relationOf(hasFrom, false)]}`, from];
  const end = `${name} ${upper(hasTo)}`;
  return from ? [from, `${upper(hasFrom)} ${end}`, to] : [end, to];
};

/** "x is at least 2 and less than 5"; `speak` reads a tree aloud. */
export const speakInterval = (name, { from, to, hasFrom, hasTo }, speak, t) => {
  const bound = (end, isClosed, isUpper) =>
    end &&
    t(`equations.interval.${relationOf(isClosed, isUpper)}`, {
      end: speak(end),
    });
  const [first, second] = [
    bound(from, hasFrom, false),
    bound(to, hasTo, true),
  ].filter(Boolean);
  return t(`equations.interval.${second ? "both" : "one"}`, {
    name,
    first,
    second,
  });
};
