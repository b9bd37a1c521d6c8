import { applyKey } from "../editing.js";
import { KEYS, textOfKey } from "../keys.js";
import { lineAt } from "../line.js";

export const TYPESET = { opensFraction: true };
export const FLAT = { isFlat: true };

export const keyOf = (id) => ({ ...KEYS[id], text: textOfKey(KEYS[id], "en") });

/** The line after the keys `ids`, which have spaces between them. */
export const typeKeys = (ids, field = TYPESET, line = lineAt("")) =>
  ids
    .split(" ")
    .reduce((now, id) => applyKey(now, keyOf(id), field)?.line ?? now, line);

export const withCaret = ({ text, start }) =>
  `${text.slice(0, start)}‸${text.slice(start)}`;
