import { findHead, HEAD_ROWS, isUnitRow } from "./findHead.js";
import { namesOf } from "./namesOf.js";
import { followsGap, hasNumber } from "./rows.js";

/** Text below an empty row at the end, such as a source, is no observation. */
const withoutRemarks = (rows) => {
  const last = rows.findLastIndex(hasNumber);
  const end = rows.findIndex((_, i) => i > last && followsGap(rows, i));
  return end < 0 ? rows : rows.slice(0, end);
};

/**
 * Sorts the rows into a `head` with the columns' `names`, and `data`. The lines
 * `heading` (0 for none), `firstRow` and `lastRow` are guessed unless chosen;
 * a guessed heading may come with a `doubt`.
 */
export const findLayout = (rows, chosen = {}) => {
  const guess = findHead(rows.slice(0, HEAD_ROWS));
  const { heading = guess.heading, lastRow } = chosen;
  const usualFirst = heading === guess.heading ? guess.firstRow : heading + 1;
  const firstRow = Math.max(chosen.firstRow ?? usualFirst, heading + 1);

  const taken = rows.filter(
    ({ line }) => line >= firstRow && line <= (lastRow ?? Infinity),
  );
  const data = lastRow === undefined ? withoutRemarks(taken) : taken;
  const [names, ...between] = rows.filter(
    ({ line }) => line >= heading && line < firstRow,
  );
  const head = names?.line === heading ? [names] : [];
  if (head[0] && between[0] && isUnitRow(between[0], names))
    head.push(between[0]);

  const isGuessed = (chosen.heading ?? chosen.firstRow) === undefined;
  return {
    head,
    names: namesOf(head, data),
    data,
    // Empty rows at the top count only if nothing else was left out there.
    topLine: firstRow - 1 === head.at(-1)?.line ? firstRow : data[0]?.line,
    doubt: isGuessed ? guess.doubt : undefined,
  };
};
