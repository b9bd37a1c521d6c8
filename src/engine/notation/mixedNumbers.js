import { node, number } from "../expr.js";
import { checkAfterMixed, checkGroupedDividend } from "./ambiguities.js";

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

/** Reads a number, with the fraction after it if they make a mixed number. */
export const readNumber = (reader) => {
  const token = reader.advance();
  const whole = number(token.value);
  const { kind } = reader.next;
  if (kind === "/") {
    const mayBeGrouped = token.end - token.start > token.value.length;
    if (mayBeGrouped && endsFraction(reader, 0))
      checkGroupedDividend(reader, reader.peek(1));
    return whole;
  }
  if ((kind !== "number" && kind !== "fraction") || !isWhole(token))
    return whole;
  if (kind === "fraction")
    return node("mixed", whole, ...fractionParts(reader.advance()));
  if (!startsFraction(reader)) return whole;
  const top = number(reader.advance().value);
  reader.advance();
  const mixed = node("mixed", whole, top, number(reader.advance().value));
  checkAfterMixed(reader, mixed, token.start);
  return mixed;
};
