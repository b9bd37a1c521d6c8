// How a number `{ value, exact }` of the engine is given: in one form, or in a
// main form and a second. A form is `{ expr, isRounded }`.
import { Expr, toFloat, toText } from "../engine/index.js";
import {
  approximation,
  approximationIn,
  decimalOf,
  roundedFloat,
} from "../language/decimals.js";
import { roundingOf } from "../language/numberFormat.js";

const LONGEST_EXACT_TEXT = 40;
const LONGEST_BRIEF_TEXT = 14;
const LONGEST_PART = 7;
const LARGEST_NAMED_DENOMINATOR = 10;
const LARGEST_SIMPLE_NUMERATOR = 12;
// Later digits of a proven feature's float could be wrong.
const PROVEN_DIGITS = 8;
const FLOAT_DIGITS = 15;

const unsigned = (expr) => (expr.type === "negate" ? expr.args[0] : expr);

const isNumber = (expr) => unsigned(expr).type === "number";

const isFraction = (expr) =>
  unsigned(expr).type === "quotient" && unsigned(expr).args.every(isNumber);

const partsOf = (fraction) =>
  unsigned(fraction).args.map((part) => Number(unsigned(part).text));

const hasLargeDenominator = (expr) =>
  isFraction(expr) && partsOf(expr)[1] > LARGEST_NAMED_DENOMINATOR;

const isSimpleFraction = (expr) =>
  isFraction(expr) &&
  !hasLargeDenominator(expr) &&
  partsOf(expr)[0] <= LARGEST_SIMPLE_NUMERATOR;

const isMultipleOfPi = (expr) =>
  Expr.contains(expr, ({ type }) => type === "pi") &&
  !Expr.contains(
    expr,
    ({ type }) =>
      !["pi", "number", "negate", "product", "quotient"].includes(type),
  );

/** 3π/2 needs no decimal, and 37π/12 does. */
export const isSimpleMultipleOfPi = (expr) =>
  isMultipleOfPi(expr) &&
  !Expr.contains(expr, ({ text }) => Number(text) > LARGEST_SIMPLE_NUMERATOR);

const asDecimal = (expr) => {
  const decimal = decimalOf(expr, FLOAT_DIGITS);
  return decimal?.isExact ? decimal.expr : expr;
};

/** Base 1.11 rather than 111/100, at any depth. */
const withDecimals = (expr) =>
  isFraction(expr) ? asDecimal(expr) : Expr.mapArgs(expr, withDecimals);

export const hasDecimal = (expr) =>
  Expr.contains(expr, ({ text }) => /[.E]/.test(text ?? ""));

/** `number` as an answer for the exact `x`: at 0.2 it is 3.8, not 19/5. */
export const inStyleOf = (x, number) =>
  number && hasDecimal(x.exact)
    ? { ...number, exact: withDecimals(number.exact) }
    : number;

/** 1.37 rather than 137/100, and 1E30 rather than all its zeros. */
const simplestOf = (exact, prefersDecimal) => {
  const isAwkward =
    hasLargeDenominator(exact) || unsigned(exact).text?.length > FLOAT_DIGITS;
  if (isAwkward) return asDecimal(exact);
  return prefersDecimal ? withDecimals(exact) : exact;
};

const isUnwieldy = ({ type, text }) =>
  type === "integral" || text?.length > LONGEST_PART;

const isWorthSaying = (exact, isBrief) => {
  const { length } = toText(exact);
  if (isNumber(exact)) return length <= LONGEST_EXACT_TEXT;
  return (
    length <= (isBrief ? LONGEST_BRIEF_TEXT : LONGEST_EXACT_TEXT) &&
    !Expr.contains(exact, isUnwieldy)
  );
};

/** Enough digits to tell `value` from another that is `resolution` away. */
const digitsFor = (value, resolution) => {
  const magnitude = (size) => Math.floor(Math.log10(Math.abs(size)));
  const digits = magnitude(value) - magnitude(resolution) + 1;
  return Math.min(FLOAT_DIGITS, Math.max(2, digits || 0));
};

const decimalForm = (number, { resolution, format }) => {
  // `near` stands in for a value that is too small for a float.
  const { value, exact, near, isRounded } = number;
  const source = exact ?? near;
  const ending = exact && !isRounded && isFraction(exact) && asDecimal(exact);
  if (ending && isNumber(ending)) return { expr: ending };
  // The pupil's number format is for results, not for the window's edges.
  const isChosen = format && format.kind !== "automatic" && !isRounded;
  const digits = digitsFor(value, resolution);
  const expr =
    (source &&
      decimalOf(source, isChosen ? roundingOf(format) : digits)?.expr) ??
    (isChosen
      ? approximationIn(value, format)
      : approximation(value, Math.min(digits, PROVEN_DIGITS)));
  return { expr, isRounded: true };
};

/** A value that is no simple number has its decimal too, first if `prefersDecimal`. */
export const formsOfNumber = (
  number,
  { prefersDecimal, isBrief, ...rounding },
) => {
  const { exact, isRounded } = number;
  const expr = exact && !isRounded && simplestOf(exact, prefersDecimal);
  const isShort = expr && isWorthSaying(expr, isBrief);
  if (isShort && isNumber(expr)) return [{ expr }];
  if (isShort && isSimpleFraction(expr) && !prefersDecimal) return [{ expr }];
  const decimal = decimalForm(number, rounding);
  if (!isShort) return [decimal];
  return prefersDecimal && !isMultipleOfPi(expr)
    ? [decimal, { expr }]
    : [{ expr }, decimal];
};

export const numberOf = (exact) => ({ exact, value: toFloat(exact) });

/** A float that is exactly its shortest decimal, such as a step of the grid. */
export const roundNumber = (value) => {
  const exact = roundedFloat(value, FLOAT_DIGITS);
  return { value: Number(value.toPrecision(FLOAT_DIGITS)), exact };
};

/** An edge of the window. Dragging gives it more digits than are worth hearing. */
export const edgeNumber = (value, resolution) => {
  const edge = roundNumber(value);
  const short = value.toPrecision(digitsFor(value, resolution / 100));
  return { ...edge, isRounded: Number(short) !== edge.value };
};

/** A two-thousandth of the window, or less where features lie closer together. */
export const resolutionOf = ({ xMin, xMax, yMin, yMax }, points = []) => ({
  x: points.reduce(
    (finest, { x }, i) => {
      const gap = x.value - points[i - 1]?.x.value;
      return gap > 0 ? Math.min(finest, gap / 10) : finest;
    },
    (xMax - xMin) / 2000,
  ),
  y: (yMax - yMin) / 2000,
});
