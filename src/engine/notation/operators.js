// The grammar from the loosest operator to the tightest. Chains become flat
// nodes, so that a tree is only as deep as its text is nested.
import {
  negate,
  node,
  number,
  power,
  product,
  quotient,
  sum,
} from "../expr.js";
import { failSyntax } from "./errors.js";
import { readOperand, readRaised } from "./operands.js";
import {
  checkAfterExponent,
  checkDivisor,
  checkNeighbours,
  checkPercentTerm,
  checkRaisedPrefix,
} from "./ambiguities.js";

const ENDS_TERM = {
  "+": true,
  "-": true,
  ")": true,
  separator: true,
  end: true,
};
const SUFFIXES = {
  "^": true,
  superscript: true,
  "!": true,
  "%": true,
  "°": true,
};

const readSigned = (reader, rule) => {
  const { kind, start, value } = reader.next;
  // Most terms are a lone number, which no rule below has anything to add to.
  if (kind === "number" && ENDS_TERM[reader.tokens[reader.index + 1].kind]) {
    reader.advance();
    return reader.placed(number(value), start);
  }
  if (kind !== "-" && kind !== "+") return rule(reader);
  reader.advance();
  const operand = reader.nested(() => readSigned(reader, rule));
  return kind === "-" ? reader.placed(negate(operand), start) : operand;
};

const readExponent = (reader) => readSigned(reader, readPower);

const readSuffix = (reader, operand, start) => {
  const { kind } = reader.next;
  if (kind === "superscript") {
    if (reader.startsRaisedPrefix()) {
      if (reader.isAfterSpace()) return null;
      checkRaisedPrefix(reader, start);
    }
    return power(operand, readRaised(reader));
  }
  if (kind !== "!" && kind !== "%" && kind !== "°") return null;
  reader.advance();
  if (kind === "!") return node("factorial", operand);
  if (kind === "%") return node("percent", operand);
  // In degree mode a number already counts degrees.
  return reader.options.angle === "deg" ? operand : node("degrees", operand);
};

/** Reads the powers and signs such as ! that follow `operand`. */
const readSuffixes = (reader, operand, start) => {
  let base = operand;
  for (let count = 1; ; count++) {
    const suffixed = readSuffix(reader, base, start);
    if (!suffixed) break;
    reader.checkNesting(count - 1);
    base = reader.placed(suffixed, start);
  }
  if (!reader.take("^")) return base;
  const exponentStart = reader.next.start;
  const exponent = reader.nested(readExponent);
  checkAfterExponent(reader, { base, exponent, start, exponentStart });
  return reader.placed(power(base, exponent), start);
};

const readPower = (reader) => {
  const { start } = reader.next;
  const operand = readOperand(reader);
  return SUFFIXES[reader.next.kind]
    ? readSuffixes(reader, operand, start)
    : operand;
};

/** Reads the factors that follow `first` with no sign between them. */
const readNeighbours = (reader, first, start) => {
  if (!reader.startsOperand()) return first;
  const factors = [first];
  do {
    checkNeighbours(reader);
    factors.push(readPower(reader));
  } while (reader.startsOperand());
  return reader.placed(product(factors), start);
};

const divide = (dividend, divisors) =>
  divisors.length > 2
    ? quotient(dividend, product(divisors))
    : divisors.reduce((result, divisor) => quotient(result, divisor), dividend);

const readDivisor = (reader, dividendStart) => {
  const { start } = reader.next;
  const divisor = readExponent(reader);
  checkDivisor(reader, dividendStart, start);
  return divisor;
};

/** Reads the `/ divisor` parts that follow `dividend`. */
const readSlashes = (reader, dividend, start) => {
  if (reader.next.kind !== "/") return dividend;
  const divisors = [];
  while (reader.take("/")) divisors.push(readDivisor(reader, start));
  return reader.placed(divide(dividend, divisors), start);
};

const readFraction = (reader) => {
  const { start } = reader.next;
  const dividend = readNeighbours(reader, readPower(reader), start);
  return reader.next.kind === "/"
    ? readSlashes(reader, dividend, start)
    : dividend;
};

/** A slash binds tighter than ÷, which makes 2/3÷4/9 one fraction over another. */
const readDivision = (reader) => {
  const { start } = reader.next;
  const dividend = readSigned(reader, readFraction);
  if (reader.next.kind !== "÷") return dividend;
  const divisors = [];
  while (reader.take("÷")) {
    const divisorStart = reader.next.start;
    const divisor = readDivisor(reader, start);
    divisors.push(readSlashes(reader, divisor, divisorStart));
  }
  return reader.placed(divide(dividend, divisors), start);
};

const readProduct = (reader) => {
  const { start } = reader.next;
  const first = readDivision(reader);
  if (reader.next.kind !== "*") return first;
  const factors = [first];
  while (reader.take("*")) factors.push(readDivision(reader));
  return reader.placed(product(factors), start);
};

const readSum = (reader) => {
  const { start } = reader.next;
  const first = readSigned(reader, readProduct);
  if (reader.next.kind !== "+" && reader.next.kind !== "-") return first;
  const terms = [first];
  do {
    const sign = reader.advance();
    const term = readSigned(reader, readProduct);
    if (reader.last.kind === "%")
      checkPercentTerm(reader, { terms, term, start, sign });
    terms.push(sign.kind === "-" ? negate(term) : term);
  } while (reader.next.kind === "+" || reader.next.kind === "-");
  return reader.placed(sum(terms), start);
};

export const GRAMMAR = {
  readSum,
  readSigned,
  readSuffixes,
  readSlashes,
  readNeighbours,
  readPower,
};

export const readLine = (reader) => {
  let line = readSum(reader);
  if (reader.options.allowEquation && reader.take("=")) {
    line = node("equation", line, readSum(reader));
    if (reader.next.kind === "=") failSyntax("secondEquals", reader.next);
  }
  if (reader.next.kind !== "end") reader.failOnLeftover();
  return line;
};
