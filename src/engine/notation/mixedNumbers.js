import { node, number } from "../expr.js";
import { checkAfterMixed } from "./ambiguities.js";

export const isWhole = ({ kind, value }) =>
  kind === "number" && /^\d+$/.test(value);

export const fractionParts = ({ value }) => value.split("/").map(number);

/** Only a proper fraction makes a mixed number: 12 500/4 is something else. */
const startsProperFraction = (reader) => {
  if (reader.next.kind !== "number") return false;
  const [top, slash, bottom] = [reader.next, reader.peek(1), reader.peek(2)];
  return (
    slash.kind === "/" &&
    isWhole(top) &&
    isWhole(bottom) &&
    reader.text[top.start] !== "0" &&
    Number(top.value) < Number(bottom.value)
  );
};

/** Reads a number, with the fraction after it if they make a mixed number. */
export const readNumber = (reader) => {
  const token = reader.advance();
  const whole = number(token.value);
  let parts;
  if (reader.next.kind === "fraction" && isWhole(token))
    parts = fractionParts(reader.advance());
  else if (
    startsProperFraction(reader) &&
    isWhole(token) &&
    reader.allowsMixedNumber()
  ) {
    const [top, , bottom] = [1, 2, 3].map(() => reader.advance());
    parts = [number(top.value), number(bottom.value)];
    checkAfterMixed(reader, node("mixed", whole, ...parts), token.start);
  }
  return parts ? node("mixed", whole, ...parts) : whole;
};
