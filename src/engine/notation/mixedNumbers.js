import { node, number } from "../expr.js";
import { checkAfterMixed, checkGroupedDividend } from "./ambiguities.js";
import { NEIGHBOURS, SUFFIXES } from "./levels.js";
import { readMinutes, startsMinutes } from "./minutes.js";
import { numberOf } from "./recurring.js";

const SHORT_NUMBER = 2;
const STARTS_OF_FRACTION = ["number", "fraction"];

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

/** Reads a number, with the fraction after it if they make a mixed number. */
export const readNumber = (reader) => {
  const token = reader.advance();
  const { value, start, end } = token;
  // Only a long number can recur, be too large, or have groups.
  const isLong = value.length > SHORT_NUMBER;
  const leaf = isLong ? numberOf(value) : number(value);
  if (isLong) {
    reader.placed(leaf, start);
    const mayHaveGroups = end - start > value.length;
    if (mayHaveGroups && endsFraction(reader, 0))
      checkGroupedDividend(reader, reader.peek(1));
  }
  if (reader.level === SUFFIXES && startsMinutes(reader))
    return readMinutes(reader, leaf);
  const mayBeMixed =
    reader.level === NEIGHBOURS &&
    STARTS_OF_FRACTION.includes(reader.next.kind);
  return mayBeMixed && isWhole(token)
    ? reader.placed(readMixed(reader, leaf, start), start)
    : leaf;
};
