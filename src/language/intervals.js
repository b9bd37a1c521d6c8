const relationOf = (isClosed, isUpper) => {
  if (isUpper) return isClosed ? "atMost" : "below";
  return isClosed ? "atLeast" : "above";
};

const SIGNS = { atMost: "≤", below: "<", atLeast: "≥", above: ">" };

/** "≈" for one of the interval's `roundedEnds`. */
export const prefixOf = (end, { roundedEnds }) =>
  roundedEnds?.includes(end) ? "≈" : undefined;

/** An interval with at least one end, as a line of trees and signs: 2 ≤ x < 5. */
export const intervalParts = (letter, { from, to, hasFrom, hasTo }) => {
  if (!to) return [letter, SIGNS[relationOf(hasFrom, false)], from];
  const end = [letter, SIGNS[relationOf(hasTo, true)], to];
  return from ? [from, SIGNS[relationOf(hasFrom, true)], ...end] : end;
};

/** "x is at least 2 and less than 5"; `speak` reads a tree aloud. */
export const speakInterval = (name, interval, speak, t) => {
  const { from, to, hasFrom, hasTo } = interval;
  const bound = (end, isClosed, isUpper) =>
    end &&
    t(`maths.interval.${relationOf(isClosed, isUpper)}`, {
      end: speak(end, prefixOf(end, interval)),
    });
  const [first, second] = [
    bound(from, hasFrom, false),
    bound(to, hasTo, true),
  ].filter(Boolean);
  return t(`maths.interval.${second ? "both" : "one"}`, {
    name,
    first,
    second,
  });
};
