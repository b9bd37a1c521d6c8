// Small questions about Values that the algebra asks everywhere.
import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { fromRationals, primitive } from "./polynomial.js";

export const ratioValue = (top, bottom) =>
  Value.fromRational(Rational.of(top, bottom));

export const PI = Value.fromExpr({ type: "pi" });
export const FULL_TURN = Value.multiply(PI, ratioValue(2));
export const QUARTER_TURN = Value.divide(PI, ratioValue(2));

export const compareValues = (a, b) => signOrGiveUp(Value.subtract(a, b));

/** Proven either way, unlike `Value.isWrittenZero`. */
export const isZeroOrGiveUp = (value) => signOrGiveUp(value) === 0;

export const rationalRatio = (a, b) => Value.asRational(Value.divide(a, b));

/**
 * The smallest Integers in the same proportion as `ratios`, or undefined if
 * one of those is missing. The last ratio is not zero.
 */
export const wholeProportion = (ratios) =>
  ratios.includes(undefined) ? undefined : primitive(fromRationals(ratios));
