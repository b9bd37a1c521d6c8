import { node, number } from "../expr.js";
import { checkAfterMixed, checkGroupedDividend } from "./ambiguities.js";
import { NEIGHBOURS, SUFFIXES } from "./levels.js";
import { readMinutes, startsMinutes } from "./minutes.js";
import { numberOf } from "./recurring.js";

const SHORT_NUMBER = 3;

export const isWhole = ({ kind, value }) =>
  kind === "number" && /^\d+$/.test(value);

export const fractionParts = ({ value }) => value.split("/").map(number);

/** Whether the tokens from `ahead` on are the /3 of a mixed number. */
const endsFraction = (reader, ahead) =>
  reader.peek(ahead).kind === "/" &&
  isWhole(reader.peek(ahead + 1)) &&
  reader.allowsMixedNumber();

const startsFraction = (reader) =>
  isWhole(reader.next) &&
  reader.text[reader.next.start] !== "0" &&
  endsFraction(reader, 1);

const readMixed = (reader, whole, start) => {
  if (reader.next.kind === "fraction")
    return node("mixed", whole, ...fractionParts(reader.advance()));
  if (!startsFraction(reader)) return whole;
  const top = number(reader.advance().value);
  reader.advance();
  const mixed = node("mixed", whole, top, number(reader.advance().value));
  checkAfterMixed(reader, mixed, start);
  return mixed;
};

/** Only a long number can recur, be too large, or have groups. */
const readLong = (reader, { value, start, end }) => {
  const mayHaveGroups = end - start > value.length;
  if (mayHaveGroups && endsFraction(reader, 0))
    checkGroupedDividend(reader, reader.peek(1));
  return reader.placed(numberOf(value), start);
};

/** Reads a number, with the fraction after it if they make a mixed number. */
export const readNumber = (reader) => {
  const token = reader.advance();
  const text = token.value;
  const leaf =
    text.length > SHORT_NUMBER
      ? readLong(reader, token)
      : { type: "number", text };
  const { level } = reader;
  if (level < NEIGHBOURS) return leaf;
  if (level === SUFFIXES)
    return reader.next.kind === "°" && startsMinutes(reader)
      ? readMinutes(reader, leaf)
      : leaf;
  const { kind } = reader.next;
  return (kind === "number" || kind === "fraction") && isWhole(token)
    ? reader.placed(readMixed(reader, leaf, token.start), token.start)
    : leaf;
};
