// Recurring decimals: 0.(3), a bar over the digits, or a dot over the first and last.
import { node, number } from "../expr.js";
import { failAmbiguous } from "./errors.js";

const BAR = "\u0305";
const BRACKETED = /\((\d+)(\)|$)/y;
const BARRED = /((?:\d[\u0304\u0305])+)|\d\u0307(?:\d*\d\u0307)*/y;

export const withBar = (digits) => digits.replace(/\d/g, `$&${BAR}`);

const matchAt = (pattern, text, at) => {
  pattern.lastIndex = at;
  return pattern.exec(text);
};

/**
 * For the number from `start` whose decimals run from `decimalsStart` to `end`:
 * where its `fixed` part and the whole `end`, and the `digits` that repeat.
 */
export const findRepeat = (text, start, decimalsStart, end) => {
  const hasDecimals = end > decimalsStart;
  if (text[end] !== "(") {
    const mayBeBarred = hasDecimals && text[end] >= "\u0304";
    const typed = mayBeBarred && matchAt(BARRED, text, end - 1)?.[0];
    if (!typed) return undefined;
    const digits = typed.replace(/\D/g, "");
    return { fixedEnd: end - 1, end: end - 1 + typed.length, digits };
  }
  const [typed, digits] = matchAt(BRACKETED, text, end) ?? [];
  if (!typed) return undefined;
  const place = { start, end: end + typed.length };
  const fixed = text.slice(start, end);
  if (hasDecimals)
    failAmbiguous("recurring", text, place, [
      fixed + withBar(digits),
      `${fixed}*${typed}`,
    ]);
  return { fixedEnd: end, end: place.end, digits };
};

/** The tree for the value of a number token, which has digits that repeat in brackets. */
export const numberOf = (value) =>
  value[value.length - 1] === ")"
    ? node("recurring", ...value.slice(0, -1).split("(").map(number))
    : number(value);
