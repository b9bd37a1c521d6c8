import { decimalForm, exactForm } from "../../../components/maths/formsOf.js";
import {
  evaluateRational,
  Expr,
  Rational,
  toText,
} from "../../../engine/index.js";
import { hasAngles } from "./angles.js";

/** Past this many characters a tree is not read at a glance. */
const LONGEST_READABLE = 60;
/** Past this many digits in all, a fraction is not one to write down. */
const MOST_FRACTION_DIGITS = 12;

const FRACTION_PARTS = ["number", "negate", "quotient"];

export const isLong = (expr, limit = LONGEST_READABLE) =>
  toText(expr).length > limit;

const isFraction = (expr) =>
  !Expr.contains(expr, ({ type }) => !FRACTION_PARTS.includes(type));

const isLongFraction = (expr) =>
  isFraction(expr) &&
  Expr.contains(expr, ({ type }) => type === "quotient") &&
  toText(expr).replace(/\D/g, "").length > MOST_FRACTION_DIGITS;

/** Whether the exact form would tell the pupil nothing, and so stays in the dialog. */
const needsOnlyDecimal = ({ expression, exact }) =>
  expression.type === "round" ||
  hasAngles(exact) ||
  isLong(exact) ||
  isLongFraction(exact) ||
  (Expr.isSameTree(expression, exact) && !isFraction(exact));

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

/** round(2266.603, 2) asks for 2266.60, whatever the number format. */
const formAsRounded = ({ expression: { type, args }, exact }) => {
  const places = type === "round" && args[1]?.text;
  return /^1?\d$/.test(places) && !isLong(exact)
    ? decimalForm(exact, { places: Number(places) })
    : undefined;
};

/**
 * The forms of a line's result, the main one first. `view` has the `formsOf` of
 * useMaths and the switches `isDecimalFirst` and `isMixed`.
 */
export const shownForms = (line, view) => {
  const { exact, isDecimal } = line;
  const rounded = formAsRounded(line);
  if (rounded) return [rounded];
  const forms = view.formsOf({
    exact,
    prefersDecimal: isDecimal || view.isDecimalFirst,
    decimalOnly: needsOnlyDecimal(line),
  });
  const mixed = view.isMixed && mixedForm(exact);
  return forms.map((form) =>
    mixed && form.expr === exact ? { ...form, expr: mixed.expr } : form,
  );
};

/** The tree that stands for a result in a new line: a decimal only if that is exact. */
export const reusableValue = ({ exact, isDecimal }) => {
  const decimal = isDecimal && decimalForm(exact);
  return decimal?.prefix === "=" ? decimal.expr : exact;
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
