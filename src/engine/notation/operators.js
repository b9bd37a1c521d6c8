// Precedence climbing. Chains become flat nodes, so that a tree is only as deep
// as its text is nested.
import { negate, node, power, product, quotient } from "../expr.js";
import {
  checkAfterExponent,
  checkDivisor,
  checkNeighbours,
  checkPercentDivisor,
  checkPercentTerm,
  checkRaisedPrefix,
} from "./ambiguities.js";
import {
  DIVISION,
  FRACTION,
  NEIGHBOURS,
  PRODUCT,
  SUFFIXES,
  SUM,
} from "./levels.js";
import { readNumber } from "./mixedNumbers.js";
import { OPERANDS } from "./operands.js";
import { notePlace } from "./places.js";
import { readRaised } from "./raised.js";

const readSuffix = (reader, operand, start) => {
  if (reader.next.kind === "superscript") {
    if (reader.startsRaisedPrefix()) checkRaisedPrefix(reader, start);
    return power(operand, readRaised(reader));
  }
  const { kind } = reader.advance();
  if (kind === "!") return node("factorial", operand);
  if (kind === "%") return node("percent", operand);
  // In degree mode a number already counts degrees.
  return reader.options.angle === "deg" ? operand : node("degrees", operand);
};

const readSuffixes = (reader, operand, start) => {
  let base = operand;
  for (let count = 0; reader.next.kind !== "^"; count++) {
    if (reader.level !== SUFFIXES) return base;
    base = reader.placed(readSuffix(reader, base, start), start);
    reader.checkNesting(count);
  }
  reader.advance();
  const exponentStart = reader.next.start;
  const exponent = reader.nested(SUFFIXES);
  if (reader.level === NEIGHBOURS)
    checkAfterExponent(reader, { base, exponent, start, exponentStart });
  return power(base, exponent);
};

const readNeighbour = (reader) => {
  checkNeighbours(reader);
  return read(reader, SUFFIXES);
};

const readNeighbours = (reader, first) => {
  const factors = [first, readNeighbour(reader)];
  while (reader.level === NEIGHBOURS) factors.push(readNeighbour(reader));
  return product(factors);
};

const readDivisor = (reader, dividendStart) => {
  const isSlash = reader.advance().kind === "/";
  const { start } = reader.next;
  const divisor = read(reader, SUFFIXES);
  if (divisor.type === "percent") checkPercentDivisor(reader, dividendStart);
  if (reader.level === NEIGHBOURS) checkDivisor(reader, dividendStart, start);
  return isSlash ? divisor : readOn(reader, FRACTION, divisor, start);
};

/** Reads a chain of / or a chain of ÷. */
const readDivisors = (reader, dividend, start) => {
  const { kind } = reader.next;
  const first = readDivisor(reader, start);
  if (reader.next.kind !== kind) return quotient(dividend, first);
  const divisors = [first];
  while (reader.next.kind === kind) divisors.push(readDivisor(reader, start));
  return divisors.length === 2
    ? quotient(quotient(dividend, first), divisors[1])
    : quotient(dividend, product(divisors));
};

const readFactors = (reader, first) => {
  reader.advance();
  const factors = [first, read(reader, DIVISION)];
  while (reader.level === PRODUCT) {
    reader.advance();
    factors.push(read(reader, DIVISION));
  }
  return { type: "product", args: factors };
};

const readTerms = (reader, first, start) => {
  const terms = [first];
  do {
    const sign = reader.advance();
    const term = read(reader, PRODUCT);
    if (reader.last.kind === "%")
      checkPercentTerm(reader, { terms, term, start, sign });
    terms.push(sign.kind === "-" ? negate(term) : term);
  } while (reader.level === SUM);
  return { type: "sum", args: terms };
};

/** Each reads the rest of a chain, given its first part and where that starts. */
const RULES = {
  [SUM]: readTerms,
  [PRODUCT]: readFactors,
  [DIVISION]: readDivisors,
  [FRACTION]: readDivisors,
  [NEIGHBOURS]: readNeighbours,
  [SUFFIXES]: readSuffixes,
};

/** Applies to `first` the operators that follow it, from the level `loosest` up. */
const readOn = (reader, loosest, first, start) => {
  let expr = first;
  while (reader.level >= loosest) {
    expr = RULES[reader.level](reader, expr, start);
    notePlace(reader.places, expr, start, reader.last.end);
  }
  return expr;
};

/** For a token that starts no operand. A sign takes a whole term, and after × a whole fraction. */
const readSigned = (reader, loosest) => {
  const { kind } = reader.next;
  if (kind !== "-" && kind !== "+") reader.failOnMissingOperand();
  reader.advance();
  const isLoose = loosest === SUM || loosest === DIVISION;
  const operand = reader.nested(isLoose ? loosest + 1 : loosest);
  return kind === "-" ? negate(operand) : operand;
};

/** Reads as far as the operators have the level `loosest` or a tighter one. */
const read = (reader, loosest) => {
  const { kind, start } = reader.next;
  let first;
  if (kind === "number") first = readNumber(reader);
  else {
    const readOperand = OPERANDS[kind];
    first = readOperand
      ? readOperand(reader, start)
      : readSigned(reader, loosest);
    notePlace(reader.places, first, start, reader.last.end);
  }
  return reader.level < loosest ? first : readOn(reader, loosest, first, start);
};

export const GRAMMAR = { read, readOn };
