import { lineAt } from "../line.js";

/** Stands for the caret in the text of a change. */
export const CARET = "\0";

/**
 * The line that `text` becomes by `changes`, each `[start, end, text]`, of which
 * one holds the CARET. Changes at one offset keep their order.
 */
export const rewrite = (text, changes) => {
  const ordered = changes
    .map((change, turn) => ({ change, turn }))
    .sort((a, b) => a.change[0] - b.change[0] || a.turn - b.turn);
  let written = "";
  let at = 0;
  for (const { change } of ordered) {
    const [start, end, inserted] = change;
    written += text.slice(at, start) + inserted;
    at = Math.max(at, end);
  }
  written += text.slice(at);
  return lineAt(written.replace(CARET, ""), written.indexOf(CARET));
};

export const put = (offset, text) => [offset, offset, text];

export const cut = (start, end) => [start, end, ""];
