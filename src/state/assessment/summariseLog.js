import { sum } from "d3-array";

const lengthOf = ({ openedAt, closedAt }) =>
  Math.max(0, Date.parse(closedAt) - Date.parse(openedAt));

/** What a teacher checks first. Every entry must have its `closedAt`. */
export const summariseLog = (entries) => {
  const ofType = (...types) =>
    entries.filter(({ type }) => types.includes(type));
  const absences = ofType("absence", "closed");

  return {
    toolIds: [...new Set(ofType("tool").map(({ toolId }) => toolId))],
    absences: absences.length,
    absentMs: sum(absences, lengthOf),
    counts: Object.fromEntries(
      ["wrongCode", "clockBack", "clockAhead", "logLost"].map((type) => [
        type,
        ofType(type).length,
      ]),
    ),
  };
};
