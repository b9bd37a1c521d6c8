import { refineUntil } from "../numbers/canonical/enclose.js";
import { holdsAny } from "../numbers/canonical/held.js";
import * as Interval from "../numbers/intervals/interval.js";
import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import { writeLong } from "../numbers/long/writeLong.js";
import * as Rational from "../numbers/rational.js";
import { asRational, toExpr, toNumber } from "../numbers/value.js";
import { isPlain, simplest } from "../numbers/writing/simplest.js";
import { fail } from "../outcome.js";
import { searchWithValue, withValue } from "./withValue.js";

const ROUGH_BITS = 36;

const writeResult = (value, { tree, trail, options }) => {
  const ratio = asRational(value);
  if (ratio)
    return { exact: Rational.toExpr(ratio), prefersDecimal: trail.hasDecimal };
  if (isPlain(value))
    return { exact: toExpr(value, options), prefersDecimal: trail.hasDecimal };
  return {
    exact: trail.isLong
      ? writeLong(tree, value, options)
      : simplest(tree, trail, options),
    prefersDecimal: trail.hasDecimal || holdsAny(value),
  };
};

export const evaluate = (input, options) =>
  withValue(input, options, writeResult);

/** `evaluate` in steps, for sums and integrals that take long. */
export const searchValue = (input, options) =>
  searchWithValue(input, options, writeResult);

const writeRational = (value, { trail }) => ({
  exact:
    asRational(value) ??
    (trail.isLong
      ? fail("tooLarge")
      : fail("domain", { reason: "notRational" })),
});

export const evaluateRational = (input, options) =>
  withValue(input, options, writeRational);

export const signOf = (input, options) =>
  withValue(input, options, (value) => ({ exact: signOrGiveUp(value) }));

/** An integral may be known to fewer bits than a float has. */
const roughly = (interval) =>
  Interval.isNarrow(interval, ROUGH_BITS)
    ? Interval.toNumber(interval)
    : undefined;

const writeFloat = (value) => ({
  float: holdsAny(value)
    ? refineUntil(value, roughly, 2 * ROUGH_BITS)
    : toNumber(value),
});

/** A float for drawing and sorting; NaN if the value is undefined or out of reach. */
export const toFloat = (input, options) =>
  withValue(input, options, writeFloat).float ?? NaN;
