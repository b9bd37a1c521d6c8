import {
  E,
  PI,
  negate,
  node,
  number,
  power,
  product,
  quotient,
  root,
  variable,
} from "../expr.js";
import { fail } from "../outcome.js";
import { checkBareArgument, checkRadicand } from "./ambiguities.js";
import { failSyntax } from "./errors.js";
import { ARGUMENT_COUNTS, INVERSES, buildCall } from "./functions.js";
import { fractionParts, isWhole, readNumber } from "./mixedNumbers.js";
import { SUBSCRIPTS } from "./tokens.js";

const ROOT_INDEXES = { "√": "2", "∛": "3", "∜": "4" };
const MAX_DERIVATIVE = 2;

export const isFunction = (entry) => entry?.parameter !== undefined;

/** The value of a superscript such as ², ⁻³ or ²ˣ. */
export const readRaised = (reader) => {
  const token = reader.advance();
  const [, sign, digits, letter] =
    /^([-+]?)(\d*)([xn]?)$/.exec(token.value) ?? [];
  if (!digits && !letter)
    failSyntax("missingOperand", token, {
      isUnfinished: reader.next.kind === "end",
    });
  const factors = [];
  if (digits) factors.push(number(digits));
  if (letter) factors.push(variable(letter));
  return sign === "-" ? negate(product(factors)) : product(factors);
};

const readEnclosed = (reader, isInsideBars) => {
  const outer = reader.isInsideBars;
  reader.isInsideBars = isInsideBars;
  const inner = reader.nested(reader.grammar.readSum, true);
  reader.isInsideBars = outer;
  return inner;
};

/** A bracket still open at the end closes by itself. */
const closeBracket = (reader) => {
  if (!reader.take(")") && reader.next.kind !== "end") {
    if (reader.next.kind === "=") failSyntax("unclosedBracket", reader.next);
    reader.failOnLeftover();
  }
};

const readBrackets = (reader) => {
  reader.advance();
  const inner = readEnclosed(reader, false);
  closeBracket(reader);
  return inner;
};

const readBars = (reader) => {
  const opening = reader.advance();
  const inner = readEnclosed(reader, true);
  if (!reader.take("|"))
    failSyntax("unclosedBar", opening, {
      isUnfinished: reader.next.kind === "end",
    });
  return node("abs", inner);
};

const readSignedOperand = (reader) =>
  reader.grammar.readSigned(reader, readOperand);

const readRoot = (reader, start, index) => {
  const sign = reader.advance();
  const radicandStart = reader.next.start;
  const radicand = reader.nested(readSignedOperand);
  checkRadicand(reader, radicand, start, radicandStart);
  return root(radicand, index ?? number(ROOT_INDEXES[sign.value]));
};

const readArguments = (reader, { name, start }, [fewest, most]) => {
  reader.advance();
  const args = [readEnclosed(reader, false)];
  while (reader.next.kind === "separator") {
    // No argument starts with a zero, as the second of log(1,024) would.
    if (args.length >= most || reader.text[reader.next.end] === "0")
      reader.checkThousands();
    reader.advance();
    args.push(readEnclosed(reader, false));
  }
  const isUnfinished = reader.next.kind === "end" && args.length < fewest;
  closeBracket(reader);
  if (args.length >= fewest && args.length <= most) return args;
  const reason = args.length < fewest ? "tooFewArguments" : "tooManyArguments";
  const place = { start, end: reader.last.end };
  return failSyntax(reason, place, { name, isUnfinished });
};

const failOnMissingBracket = (reader, { name, start }) =>
  failSyntax(
    "needsBrackets",
    { start, end: reader.last.end },
    { name, isUnfinished: reader.next.kind === "end" },
  );

const readBareArgument = (reader, call) => {
  const { start } = reader.next;
  let argument = reader.nested(readSignedOperand);
  if (reader.take("°") && reader.options.angle !== "deg")
    argument = node("degrees", argument);
  checkBareArgument(reader, argument, call.start, start);
  return argument;
};

/** The 2 of log₂ and log_2. The 2 of log2(8) may be a base or an argument. */
const readBase = (reader, start) => {
  if (reader.next.kind === "subscript") return number(reader.advance().value);
  if (reader.take("_"))
    return reader.next.kind === "number"
      ? number(reader.advance().value)
      : reader.nested(readOperand);
  if (reader.isAfterSpace() || !isWhole(reader.next)) return undefined;
  if (reader.peek(1).kind !== "(") return undefined;
  const digits = reader.advance().value;
  return reader.failAmbiguous("numberAfterLog", start, [
    `log${digits.replace(/\d/g, (digit) => SUBSCRIPTS[digit])}`,
    `log(${digits})*`,
  ]);
};

/** The exponent of sin²(x), sin^2(x) and sin^-1(x). */
const readCallExponent = (reader) => {
  if (reader.next.kind === "superscript") return readRaised(reader);
  return reader.take("^") ? reader.nested(readSignedOperand) : undefined;
};

const readCall = (reader, start, raisedBase) => {
  let name = reader.advance().value;
  const base = raisedBase ?? (name === "log" && readBase(reader, start));
  let exponent = readCallExponent(reader);
  if (exponent?.type === "negate" && exponent.args[0].text === "1") {
    if (!INVERSES[name])
      failSyntax("noInverse", { start, end: reader.last.end }, { name });
    [name, exponent] = [INVERSES[name], undefined];
  }
  const call = { name, start };
  const counts = base ? [1, 1] : ARGUMENT_COUNTS[name];
  const hasBrackets = reader.next.kind === "(";
  if (!hasBrackets && counts[0] > 1) failOnMissingBracket(reader, call);
  const args = hasBrackets
    ? readArguments(reader, call, counts)
    : [readBareArgument(reader, call)];
  if (base) args.push(base);
  const value = buildCall(name, args, reader.options.angle);
  if (value.type === "inDegrees") reader.placed(value.args[0], start);
  return exponent ? power(reader.placed(value, start), exponent) : value;
};

const readPrimes = (reader) => {
  let order = 0;
  while (reader.take("prime") || reader.take("doublePrime"))
    order += reader.last.kind === "prime" ? 1 : 2;
  return order;
};

const readName = (reader) => {
  const { value: name, start } = reader.advance();
  const order = readPrimes(reader);
  const position = { start, end: reader.last.end };
  if (order && reader.options.allowDerivatives === false)
    fail("notAllowed", { position });
  if (!isFunction(reader.options.scope?.[name]))
    return order
      ? failSyntax("unknownFunction", position, { name })
      : variable(name);
  if (order > MAX_DERIVATIVE) failSyntax("derivativeOrder", position);
  if (reader.next.kind !== "(") failOnMissingBracket(reader, { name, start });
  const args = readArguments(reader, { name, start }, [1, 1]);
  return { type: "apply", name, order, args };
};

const readByKind = (reader, start) => {
  switch (reader.next.kind) {
    case "number":
      return readNumber(reader);
    case "(":
      return readBrackets(reader);
    case "name":
      return readName(reader);
    case "function":
      return readCall(reader, start);
    case "radical":
      return readRoot(reader, start);
    case "pi":
    case "e":
      return reader.advance().kind === "pi" ? PI : E;
    case "|":
      return readBars(reader);
    case "fraction":
      return quotient(...fractionParts(reader.advance()));
  }
  if (!reader.startsRaisedPrefix()) return reader.failOnMissingOperand();
  const raised = readRaised(reader);
  const read = reader.next.kind === "radical" ? readRoot : readCall;
  return read(reader, start, raised);
};

export const readOperand = (reader) => {
  const { start } = reader.next;
  return reader.placed(readByKind(reader, start), start);
};
