import { fail } from "../outcome.js";

const positionOf = ({ start, end }) => ({ start, end });

export const failSyntax = (reason, place, details) =>
  fail("syntax", { reason, position: positionOf(place), ...details });

/** Each of `replacements` is one way to write the text at `place` clearly. */
export const failAmbiguous = (reason, text, place, replacements) =>
  fail("ambiguous", {
    reason,
    position: positionOf(place),
    readings: replacements.map(
      (middle) => text.slice(0, place.start) + middle + text.slice(place.end),
    ),
  });
