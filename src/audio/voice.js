// One report can be spoken in words or written in signs. A voice holds all that
// differs between the two. A number is `{ value, exact }`, as the engine gives it.
import { Expr, toText } from "../engine/index.js";
import {
  approximation,
  decimalOf,
  roundedFloat,
} from "../language/decimals.js";
import { PRIMES } from "../language/scripts.js";
import { speak, speakName } from "../language/speech/speak.js";

const LONGEST_EXACT_TEXT = 40;
const LARGEST_NAMED_DENOMINATOR = 10;
// Later digits of a proven feature's float could be wrong.
const PROVEN_DIGITS = 8;
const FLOAT_DIGITS = 15;

const unsigned = (expr) => (expr.type === "negate" ? expr.args[0] : expr);

const isRational = (expr) => {
  const { type, args } = unsigned(expr);
  return type === "quotient"
    ? args.every((part) => part.type === "number")
    : type === "number";
};

const hasLargeDenominator = (rational) =>
  unsigned(rational).args?.[1].text > LARGEST_NAMED_DENOMINATOR;

/** 1.37 rather than 137/100, and 1E30 rather than all its zeros. */
const simplestOf = (exact) => {
  const isAwkward =
    isRational(exact) &&
    (hasLargeDenominator(exact) || unsigned(exact).text?.length > FLOAT_DIGITS);
  const decimal = isAwkward && decimalOf(exact, FLOAT_DIGITS);
  return decimal?.isExact ? decimal.expr : exact;
};

/** Enough digits to tell `value` from another that is `resolution` away. */
const digitsFor = (value, resolution) => {
  const magnitude = (size) => Math.floor(Math.log10(Math.abs(size)));
  const digits = magnitude(value) - magnitude(resolution) + 1;
  return Math.min(FLOAT_DIGITS, Math.max(2, digits || 0));
};

/** The `exact` tree to give for a number and its `rounded` one; either may be absent. */
export const formsOfNumber = ({ value, exact, isRounded }, resolution) => {
  const simplest = exact && !isRounded && simplestOf(exact);
  const isShort = simplest && toText(simplest).length <= LONGEST_EXACT_TEXT;
  if (isShort && isRational(simplest) && !hasLargeDenominator(simplest))
    return { exact: simplest };
  const digits = digitsFor(value, resolution);
  const rounded =
    (exact && decimalOf(exact, digits)?.expr) ??
    approximation(value, Math.min(digits, PROVEN_DIGITS));
  return isShort ? { exact: simplest, rounded } : { rounded };
};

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

/**
 * `axes` holds the name of each axis, and `resolution` the smallest difference
 * that matters on it. With `isDetailed`, a value such as √2 is followed by its decimal.
 */
export const createVoice = (settings) => {
  const { t, language, angle, axes, isWritten, isDetailed, resolution } =
    settings;
  const [equals, about] = isWritten
    ? ["=", "≈"]
    : [t("speech.equals"), t("speech.approximately")];
  const isAbout = isWritten ? about : t("audio.isApproximately");

  const tree = (expr) =>
    isWritten
      ? toText(expr, { language, angle }).replace(/-/g, "−")
      : speak(expr, { language, angle });

  const phrase = (axis, number, [beforeExact, beforeRounded]) => {
    const { exact, rounded } = formsOfNumber(number, resolution[axis]);
    if (!exact) return `${beforeRounded} ${tree(rounded)}`;
    const pause = isWritten ? "" : ",";
    const decimal =
      isDetailed && rounded ? `${pause} ${about} ${tree(rounded)}` : "";
    return `${beforeExact} ${tree(exact)}${decimal}`.trim();
  };

  return {
    resolution,
    axes,
    t: (key, values) =>
      t(`audio.${key}`, { xAxis: axes.x, yAxis: axes.y, ...values }),
    /** "negative 2", or "approximately 0 point 7 4". */
    number: (axis, number) => phrase(axis, number, ["", about]),
    /** "x equals negative 2". */
    coordinate: (axis, number) =>
      `${axes[axis]} ${phrase(axis, number, [equals, isAbout])}`,
    name: ({ name, order }) =>
      isWritten ? name + PRIMES[order] : speakName(name, order, language),
    formula: ({ name, order, formula }) => {
      const left = {
        type: "apply",
        name,
        order,
        args: [Expr.variable(axes.x)],
      };
      return tree(
        name.length > 1 ? formula : Expr.node("equation", left, formula),
      );
    },
  };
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
