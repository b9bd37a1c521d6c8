import { node, number } from "../expr.js";
import { checkAfterMixed } from "./ambiguities.js";

export const isWhole = ({ kind, value }) =>
  kind === "number" && /^\d+$/.test(value);

export const fractionParts = ({ value }) => value.split("/").map(number);

/** Whether a fraction follows `whole` to make a mixed number. 12 500/4 is something else. */
const startsFraction = (reader, whole) => {
  const [top, slash, bottom] = [reader.next, reader.peek(1), reader.peek(2)];
  const mayBeThousands =
    whole.value.length <= 3 &&
    top.value.length === 3 &&
    Number(top.value) >= Number(bottom.value);
  return (
    slash.kind === "/" &&
    isWhole(top) &&
    isWhole(bottom) &&
    reader.text[top.start] !== "0" &&
    !mayBeThousands &&
    reader.allowsMixedNumber()
  );
};

/** Reads a number, with the fraction after it if they make a mixed number. */
export const readNumber = (reader) => {
  const token = reader.advance();
  const whole = number(token.value);
  const { kind } = reader.next;
  if ((kind !== "number" && kind !== "fraction") || !isWhole(token))
    return whole;
  if (kind === "fraction")
    return node("mixed", whole, ...fractionParts(reader.advance()));
  if (!startsFraction(reader, token)) return whole;
  const top = number(reader.advance().value);
  reader.advance();
  const mixed = node("mixed", whole, top, number(reader.advance().value));
  checkAfterMixed(reader, mixed, token.start);
  return mixed;
};
