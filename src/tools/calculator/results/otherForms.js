// The further forms of a result that its dialog lists. Each is undefined where
// it does not apply, and is `{ prefix, expr }` or `{ prefix, words, parts }`,
// where `parts` fill in the string `calculator.<words>`.
import { decimalForm, exactForm } from "../../../components/maths/formsOf.js";
import {
  evaluateRational,
  Expr,
  primeFactorsOf,
  Rational,
  recurringDecimalOf,
  toFloat,
  toText,
} from "../../../engine/index.js";
import { inStandardForm } from "../../../language/decimals.js";
import { mixedForm } from "./forms.js";

const SECONDS_IN_ONE = 3600;
const LARGEST_PERCENTAGE = 10;
const LARGEST_ANGLE = 1e6;

const times = (expr, factor) => Expr.product([expr, Expr.integer(factor)]);

const wholeNumberOf = (expr) => {
  const value = evaluateRational(expr).exact;
  return value && Rational.isInteger(value) ? value : undefined;
};

const isBetweenWholes = ({ exact }, lowest, highest) => {
  const size = Math.abs(toFloat(exact));
  return size > lowest && size < highest && !wholeNumberOf(exact);
};

const keepingSign = (expr, change) =>
  expr.type === "negate" ? Expr.negate(change(expr.args[0])) : change(expr);

const standard = ({ exact }, digits) => {
  const size = Math.abs(toFloat(exact));
  if (size >= 1 && size < 10) return undefined;
  const form = decimalForm(exact, { digits, isScientific: true });
  if (!form || !toText(form.expr).includes("E")) return undefined;
  return { ...form, expr: keepingSign(form.expr, inStandardForm) };
};

const optionalForm = (expr) => expr && exactForm(expr);

/** Of the two whole numbers as typed: 138 ÷ 12 leaves 6, though it is 23/2. */
const remainder = ({ expression }) => {
  if (expression.type !== "quotient") return undefined;
  const [a, b] = expression.args.map(wholeNumberOf);
  if (!a || !b || Rational.sign(b) <= 0 || Rational.compare(a, b) < 0)
    return undefined;
  const whole = Rational.floor(Rational.divide(a, b));
  const rest = Rational.subtract(a, Rational.multiply(whole, b));
  const [quotient, left] = [whole, rest].map((n) => toText(Rational.toExpr(n)));
  return { words: "withRemainder", parts: { quotient, left } };
};

const percentage = (line, digits) => {
  const form =
    isBetweenWholes(line, 0, LARGEST_PERCENTAGE) &&
    decimalForm(times(line.exact, 100), digits);
  if (!form) return undefined;
  const asPercent = (size) => Expr.node("percent", size);
  return { ...form, expr: keepingSign(form.expr, asPercent) };
};

const inSixtieths = (words) => (line) => {
  if (!isBetweenWholes(line, 1 / 60, LARGEST_ANGLE)) return undefined;
  const seconds = times(line.exact, SECONDS_IN_ONE);
  const rounded = wholeNumberOf(Expr.node("round", seconds));
  if (!rounded) return undefined;
  const count = Rational.toNumber(rounded);
  const size = Math.abs(count);
  return {
    prefix: wholeNumberOf(seconds) ? "=" : "≈",
    words,
    parts: {
      sign: count < 0 ? "−" : "",
      whole: Math.floor(size / SECONDS_IN_ONE),
      minutes: Math.floor(size / 60) % 60,
      seconds: size % 60,
    },
  };
};

const OTHER_FORMS = {
  mixed: ({ exact }) => mixedForm(exact),
  standard,
  recurring: ({ exact }) => optionalForm(recurringDecimalOf(exact)),
  primes: ({ exact }) => optionalForm(primeFactorsOf(exact)),
  remainder,
  percentage,
  degrees: inSixtieths("inDegrees"),
  hours: inSixtieths("inHours"),
};

/** Each form that applies to `line`, with its `name`. Decimals get at most `digits`. */
export const otherFormsOf = (line, digits) =>
  Object.entries(OTHER_FORMS).flatMap(([name, formOf]) => {
    const form = formOf(line, digits);
    return form ? [{ name, ...form }] : [];
  });
