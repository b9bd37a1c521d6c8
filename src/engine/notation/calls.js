// Functions with their arguments, and the names that may be functions.
import { isBinder, node, number, power, variable } from "../expr.js";
import { fail } from "../outcome.js";
import { checkBareArgument, checkSeparators } from "./ambiguities.js";
import { failSyntax } from "./errors.js";
import {
  FUNCTIONS,
  ONE_ARGUMENT,
  buildCall,
  countOf,
  spellingOf,
  takesAngle,
} from "./functions.js";
import { OPERAND } from "./levels.js";
import { checkRaisedZero } from "./minutes.js";
import { isWhole } from "./mixedNumbers.js";
import { readRaised } from "./raised.js";
import { numberOf } from "./recurring.js";
import { SUBSCRIPTS } from "./tokens.js";

const MAX_DERIVATIVE = 2;

export const isFunction = (entry) => entry?.parameter !== undefined;

const readArguments = (reader, name, start, counts) => {
  const fewest = counts[0];
  const most = counts[1];
  reader.advance();
  const args = [reader.enclosed(false)];
  if (reader.last.kind === "superscript" && takesAngle(name))
    checkRaisedZero(reader);
  let separators;
  while (reader.next.kind === "separator") {
    // No argument starts with a zero, as the second of log(1,024) would.
    if (args.length >= most || reader.text[reader.next.end] === "0")
      reader.checkThousands(most > 1);
    (separators ??= []).push(reader.index);
    reader.advance();
    args.push(reader.enclosed(false));
  }
  const isUnfinished = args.length < fewest && reader.next.kind === "end";
  reader.closeBracket();
  if (args.length > 2) checkSeparators(reader, separators, start);
  if (args.length >= fewest && args.length <= most) return args;
  const tooFew = fewest > 2 ? `${name}Arguments` : "tooFewArguments";
  const reason = args.length < fewest ? tooFew : "tooManyArguments";
  const place = { start, end: reader.last.end };
  return failSyntax(reason, place, {
    name: spellingOf(name, reader.options.language),
    isUnfinished,
  });
};

const failOnMissingBracket = (reader, name, start) =>
  failSyntax(
    "needsBrackets",
    { start, end: reader.last.end },
    {
      name: spellingOf(name, reader.options.language),
      isUnfinished: reader.next.kind === "end",
    },
  );

const readBareArgument = (reader, callStart) => {
  const { start } = reader.next;
  let argument = reader.nested(OPERAND);
  if (reader.take("°") && reader.options.angle !== "deg")
    argument = node("degrees", argument);
  checkBareArgument(reader, argument, callStart, start);
  return argument;
};

/** The 2 of log₂ and log_2. The 2 of log2(8) may be a base or an argument. */
const readBase = (reader, start) => {
  if (reader.next.kind === "subscript") return number(reader.advance().value);
  if (reader.take("_"))
    return reader.next.kind === "number"
      ? numberOf(reader.advance().value)
      : reader.nested(OPERAND);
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
  return reader.take("^") ? reader.nested(OPERAND) : undefined;
};

const isMinusOne = (expr) =>
  expr.type === "negate" && expr.args[0].text === "1";

const inverseOf = (reader, name, start) =>
  FUNCTIONS[name].inverse ??
  failSyntax("noInverse", { start, end: reader.last.end }, { name });

export const failOnIntegral = (position) =>
  fail("notAllowed", { reason: "integralsOff", position });

const checkBinder = (reader, { type, args }, start) => {
  const position = { start, end: reader.last.end };
  if (type === "integral" && reader.options.allowDerivatives === false)
    failOnIntegral(position);
  if (args[1].type !== "variable") failSyntax(`${type}Arguments`, position);
};

const readCallOf = (reader, name, start, base) => {
  const counts = base ? ONE_ARGUMENT : countOf(name);
  const hasBrackets = reader.next.kind === "(";
  if (!hasBrackets && counts[0] > 1) failOnMissingBracket(reader, name, start);
  const args = hasBrackets
    ? readArguments(reader, name, start, counts)
    : [readBareArgument(reader, start)];
  if (base) args.push(base);
  const call = buildCall(name, args, reader.options.angle);
  if (call.type === "inDegrees") reader.placed(call.args[0], start);
  else if (args.length > 3 && isBinder(call)) checkBinder(reader, call, start);
  return call;
};

export const readCall = (reader, start, raisedBase) => {
  const name = reader.advance().value;
  if (reader.next.kind === "(")
    return readCallOf(reader, name, start, raisedBase);
  const base = raisedBase ?? (name === "log" && readBase(reader, start));
  const exponent = readCallExponent(reader);
  if (exponent && isMinusOne(exponent))
    return readCallOf(reader, inverseOf(reader, name, start), start);
  const call = readCallOf(reader, name, start, base);
  return exponent ? power(reader.placed(call, start), exponent) : call;
};

const readPrimes = (reader) => {
  let order = 0;
  while (reader.take("prime") || reader.take("doublePrime"))
    order += reader.last.kind === "prime" ? 1 : 2;
  return order;
};

export const readName = (reader) => {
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
  if (reader.next.kind !== "(") failOnMissingBracket(reader, name, start);
  const args = readArguments(reader, name, start, ONE_ARGUMENT);
  return { type: "apply", name, order, args };
};
