// Degrees, minutes and seconds: 40°30′15″.
import { ZERO, node, number } from "../expr.js";
import { failSyntax } from "./errors.js";

const isPlainNumber = ({ kind, value }) =>
  kind === "number" && /^[\d.]+$/.test(value);

/** The number of primes after the number that is `ahead`; 0 if there is none. */
const primesAfter = (reader, ahead) => {
  if (!isPlainNumber(reader.peek(ahead))) return 0;
  const { kind } = reader.peek(ahead + 1);
  if (kind !== "prime") return kind === "doublePrime" ? 2 : 0;
  return reader.peek(ahead + 2).kind === "prime" ? 2 : 1;
};

const readPart = (reader) => {
  const part = number(reader.advance().value);
  if (reader.advance().kind === "prime") reader.take("prime");
  return part;
};

/** Whether the number before the next ° is the 40 of 40°30′. */
export const startsMinutes = (reader) =>
  isPlainNumber(reader.last) && primesAfter(reader, 1) > 0;

export const readMinutes = (reader, degrees) => {
  reader.advance();
  const parts = [
    degrees,
    primesAfter(reader, 0) === 1 ? readPart(reader) : ZERO,
  ];
  if (primesAfter(reader, 0) === 2) parts.push(readPart(reader));
  const angle = node("dms", ...parts);
  return reader.options.angle === "deg" ? angle : node("degrees", angle);
};

const NEXT_MARKS = { "°": "′", prime: "″", doublePrime: "" };

/** 30°15: a number straight after the mark of an angle. */
export const checkAfterAngle = (reader) => {
  const { last, next } = reader;
  const mark = NEXT_MARKS[last.kind];
  if (mark === undefined) return;
  if (!mark || !isPlainNumber(reader.peek(-2)) || !isPlainNumber(next))
    failSyntax("missingOperator", { start: last.start, end: next.end });
  reader.advance();
  const typed = reader.textFrom(next.start);
  reader.failAmbiguous("minutes", next.start, [typed + mark, `*${typed}`]);
};

/** sin(30⁰): some keyboards offer a raised zero where others have the degree sign. */
export const checkRaisedZero = (reader) => {
  const { value, start } = reader.last;
  if (value === "0" && reader.peek(-2).kind === "number")
    reader.failAmbiguous("raisedZero", start, ["°", "^0"]);
};
