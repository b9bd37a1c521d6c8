// Input that calculators disagree on. Each check stops with both readings.
import { contains } from "../expr.js";
import { withoutSpaces } from "./digitGroups.js";
import { failSyntax } from "./errors.js";
import { FRACTION, NEIGHBOURS, SUFFIXES } from "./levels.js";
import { checkAfterAngle } from "./minutes.js";
import { isDigit } from "./marks.js";

const MIXED_SO_FAR = /^[\d\s]+\s[1-9]\d*(\/\d*)?$/;
const GROUPS_SO_FAR = /^[1-9]\d{0,2}(\s\d{3})*\s\d{1,2}$/;
const LAST_GROUP = /^([\d\s]+)\s([1-9]\d\d)$/;
const MAY_BE_THOUSANDS = /^\d{1,3}[,;]\d{3}(?!\d)/;
const FRACTION_OF_PERCENT = /^([1-9])\/([2-9]|10)\s*%$/;
const WRITTEN_ZERO = /^[0.]+(E|$)/;
const WRITTEN_ONE = /^1(\.0+)?$/;

const unsigned = (expr) =>
  expr.type === "negate" ? unsigned(expr.args[0]) : expr;

const isPercent = (term) => unsigned(term).type === "percent";

const isLiteral = (expr, pattern) =>
  expr.type === "number" && pattern.test(expr.text);

/** Reads on through the factors that follow, and returns their text. */
const readRest = (reader) => {
  const { end } = reader.last;
  checkNeighbours(reader);
  reader.grammar.read(reader, NEIGHBOURS);
  return reader.textFrom(end);
};

const failOnSecondNumber = (reader) => {
  const { last, next, text } = reader;
  const typed = text.slice(last.start);
  const isUnfinished =
    GROUPS_SO_FAR.test(typed) ||
    (reader.allowsMixedNumber() && MIXED_SO_FAR.test(typed));
  const place = { start: last.start, end: next.end };
  failSyntax("missingOperator", place, { isUnfinished });
};

/** 2 3 and x2: a number straight after another operand. */
export const checkNeighbours = (reader) => {
  const { last, next, text } = reader;
  if (next.kind !== "number") return;
  if (!isDigit(text[next.start]))
    failSyntax("decimalMark", { start: next.start, end: next.start + 1 });
  checkAfterAngle(reader);
  if (["number", "fraction", "%"].includes(last.kind))
    failOnSecondNumber(reader);
  if (!["name", "pi", "e"].includes(last.kind)) return;

  const [left, right] = [last, next].map(({ start, end }) =>
    text.slice(start, end),
  );
  const isTimesSign = /^[xX]$/.test(left) && reader.peek(-2).kind === "number";
  reader.advance();
  reader.failAmbiguous("numberAfterLetter", last.start, [
    `${isTimesSign ? "" : left}*${right}`,
    `${left}^${right}`,
  ]);
};

/** 1 200/400 is 3, or one and a half. */
export const checkGroupedDividend = (reader, bottom) => {
  const { start } = reader.last;
  const [, whole, top] = LAST_GROUP.exec(reader.textFrom(start)) ?? [];
  if (!top || Number(top) >= Number(bottom.value)) return;
  reader.advance();
  reader.advance();
  reader.failAmbiguous("thousands", start, [
    `${withoutSpaces(whole)}${top}/${bottom.value}`,
    `(${whole}+${top}/${bottom.value})`,
  ]);
};

/** lcm(1,500, 2,500): only some of the separators at `indexes` have a space after them. */
export const checkSeparators = (reader, indexes, start) => {
  const { tokens, text } = reader;
  const isTight = (at) => tokens[at + 1].start === tokens[at].end;
  if (indexes.every(isTight)) return;
  const around = (at) => text.slice(tokens[at - 1].start, tokens[at + 1].end);
  const doubtful = indexes.filter((at) => MAY_BE_THOUSANDS.test(around(at)));
  if (doubtful.length === 0) return;
  const rewrite = (change) => {
    const characters = reader.textFrom(start).split("");
    for (const at of doubtful)
      characters[tokens[at].start - start] = change(text[tokens[at].start]);
    return characters.join("");
  };
  reader.failAmbiguous("separators", start, [
    rewrite(() => ""),
    rewrite((separator) => `${separator} `),
  ]);
};

/** 1/2% is half a percent in a book, and 50 on a calculator. */
export const checkPercentDivisor = (reader, start) => {
  const [, top, bottom] =
    FRACTION_OF_PERCENT.exec(reader.textFrom(start)) ?? [];
  if (Number(top) < Number(bottom))
    reader.failAmbiguous("divisor", start, [
      `(${top}/${bottom})%`,
      `${top}/(${bottom}%)`,
    ]);
};

/** 6/2(1+2) and 1/2x. */
export const checkDivisor = (reader, start, divisorStart) => {
  const division = reader.textFrom(start);
  const rest = readRest(reader);
  const dividend = reader.text.slice(start, divisorStart);
  reader.failAmbiguous("divisor", start, [
    `(${division})${rest}`,
    `${dividend}(${reader.textFrom(divisorStart)})`,
  ]);
};

/** e^2x. A space or a bracket ends an exponent, and x^2y is a common term. */
export const checkAfterExponent = (reader, parts) => {
  if (reader.isAfterSpace()) return;
  if (reader.last.kind === ")" || reader.last.kind === "|") return;
  const { base, exponent, start, exponentStart } = parts;
  const isPolynomialTerm =
    exponent.type === "number" &&
    reader.next.value !== "x" &&
    contains(base, (part) => part.type === "variable");
  if (isPolynomialTerm) return;
  const raised = reader.textFrom(start);
  const rest = readRest(reader);
  const before = reader.text.slice(start, exponentStart);
  reader.failAmbiguous("exponent", start, [
    `${before}(${reader.textFrom(exponentStart)})`,
    `${raised}*${rest}`,
  ]);
};

/** 80+20%. Both readings agree on 10%+20%, 1+5% and 80+0%. */
export const checkPercentTerm = (reader, { terms, term, start, sign }) => {
  if (!isPercent(term) || terms.every(isPercent)) return;
  if (isLiteral(unsigned(term).args[0], WRITTEN_ZERO)) return;
  if (terms.length === 1 && isLiteral(terms[0], WRITTEN_ONE)) return;
  const left = reader.text.slice(start, sign.start).trim();
  const right = reader.textFrom(sign.end).trim();
  reader.failAmbiguous("percent", start, [
    `${terms.length > 1 ? `(${left})` : left}*(1${sign.kind}${right})`,
    `${left}${sign.kind}(${right})`,
  ]);
};

/** 3²log(8) and 2³√8: the small number may belong to either side. */
export const checkRaisedPrefix = (reader, start) => {
  const { last, next } = reader;
  const following = reader.peek(1);
  if (last.kind !== "number" || following.start > next.end) return;
  if (!/^\d+$/.test(next.value)) return;
  if (following.kind === "radical" && next.value === "2") return;
  const operand = reader.textFrom(start);
  reader.advance();
  const raised = reader.textFrom(next.start);
  reader.failAmbiguous("raisedNumber", start, [
    `${operand}*${raised}`,
    `${operand}${raised}*`,
  ]);
};

const isSuffix = ({ kind }) =>
  kind === "^" || kind === "superscript" || kind === "!" || kind === "%";

/** sin 2x, sin x² and sin π/6. Another function does end the argument. */
export const checkBareArgument = (reader, argument, start, argumentStart) => {
  const { next, grammar } = reader;
  const goesOn =
    next.kind === "/"
      ? reader.peek(1).kind !== "function"
      : isSuffix(next) ||
        (reader.level === NEIGHBOURS && next.kind !== "function");
  if (!goesOn) return;
  const name = reader.text.slice(start, argumentStart).trim();
  const short = reader.textFrom(argumentStart);
  const { end } = reader.last;
  const times = !isSuffix(next) && next.kind !== "/" ? "*" : "";
  grammar.readOn(reader, FRACTION, argument, argumentStart);
  reader.failAmbiguous("argument", start, [
    `${name}(${reader.textFrom(argumentStart)})`,
    `${name}(${short})${times}${reader.textFrom(end).trim()}`,
  ]);
};

/** √x² is |x| or x, depending on where the bar ends. */
export const checkRadicand = (reader, radicand, start, radicandStart) => {
  if (radicand.type !== "variable" && radicand.type !== "negate") return;
  const exponent = reader.next.kind === "^" ? reader.peek(1) : reader.next;
  const isPower = reader.next.kind === "^" || exponent.kind === "superscript";
  if (!isPower || reader.last.kind === ")") return;
  if (exponent.kind !== "radical" && Number(exponent.value) % 2 === 1) return;
  const rooted = reader.textFrom(start);
  const { end } = reader.last;
  reader.grammar.readOn(reader, SUFFIXES, radicand, radicandStart);
  const sign = reader.text.slice(start, radicandStart);
  reader.failAmbiguous("radicand", start, [
    `${sign}(${reader.textFrom(radicandStart)})`,
    `(${rooted})${reader.textFrom(end)}`,
  ]);
};

/** 2 1/3^2. */
export const checkAfterMixed = (reader, mixed, start) => {
  if (!isSuffix(reader.next) || reader.next.kind === "%") return;
  const typed = reader.textFrom(start);
  const { end } = reader.last;
  reader.grammar.readOn(reader, SUFFIXES, mixed, start);
  const suffix = reader.textFrom(end);
  const [whole, top, bottom] = mixed.args.map(({ text }) => text);
  reader.failAmbiguous("mixedNumber", start, [
    `(${typed})${suffix}`,
    `(${whole}+${top}/${bottom}${suffix})`,
  ]);
};
