import { decimalForm, exactForm } from "../../components/maths/formsOf.js";
import {
  evaluateRational,
  Expr,
  Rational,
  toText,
} from "../../engine/index.js";

export const DIGIT_CHOICES = [3, 6, 10, 20, 50, 100];

/** Past this many characters a tree is not read at a glance. */
const LONGEST_READABLE = 60;

const FUNCTIONS = ["sin", "cos", "tan", "asin", "acos", "atan", "ln", "log"];
const FRACTION_PARTS = ["number", "negate", "quotient"];

export const isLong = (expr, limit = LONGEST_READABLE) =>
  toText(expr).length > limit;

/** A result starts as a decimal where its exact form would tell the pupil nothing. */
export const startsAsDecimal = (expression, { exact, prefersDecimal }) =>
  Boolean(prefersDecimal) ||
  Expr.contains(exact, ({ type }) => FUNCTIONS.includes(type)) ||
  isLong(exact) ||
  (Expr.isSameTree(expression, exact) &&
    Expr.contains(exact, ({ type }) => !FRACTION_PARTS.includes(type)));

/** Undefined unless `exact` is an improper fraction. */
export const mixedForm = (exact) => {
  const isNegative = exact.type === "negate";
  const size = isNegative ? exact.args[0] : exact;
  if (size.type !== "quotient") return undefined;
  const value = evaluateRational(size).exact;
  if (!value || Rational.compare(value, Rational.ONE) <= 0) return undefined;
  const whole = Rational.floor(value);
  const rest = Rational.toExpr(Rational.subtract(value, whole));
  if (!rest.args) return undefined;
  const mixed = Expr.node("mixed", Rational.toExpr(whole), ...rest.args);
  return exactForm(isNegative ? Expr.negate(mixed) : mixed);
};

export const shownForm = ({ exact, isDecimal, isMixed }) =>
  (isDecimal ? decimalForm(exact) : isMixed && mixedForm(exact)) ||
  exactForm(exact);

/** The tree that stands for a result in a new line: as shown, unless that is rounded. */
export const reusableValue = (result) => {
  const { expr, prefix } = shownForm(result);
  return prefix === "=" ? expr : result.exact;
};

const LONGEST_IN_FULL = 110;
const KEPT_AT_EACH_END = 12;
const KEPT_DIGITS = 6;

const endsOf = (text, kept) => `${text.slice(0, kept)}…${text.slice(-kept)}`;

/** A short view of a text that is too long for the roll, or else undefined. */
export const abridge = (text) => {
  if (text.length <= LONGEST_IN_FULL) return undefined;
  // The signs between long numbers stay, or a fraction would pass for a whole number.
  const shorter = text.replace(/\d{20,}/g, (digits) =>
    endsOf(digits, KEPT_DIGITS),
  );
  return shorter.length > LONGEST_IN_FULL
    ? endsOf(text, KEPT_AT_EACH_END)
    : shorter;
};
