import { PI, mayHide } from "../canonical/atoms.js";
import {
  cancelDivisors,
  joinNestedRoots,
  separateBases,
} from "../canonical/cancel.js";
import { estimateTerm, nearbyFraction } from "../canonical/estimate.js";
import { squareRoot } from "../canonical/roots.js";
import * as Terms from "../canonical/terms.js";
import * as Rational from "../rational.js";
import { isProvenZero } from "./zero.js";

const FLOAT_ERROR = 1e-13;

/** A fraction, a multiple of π or a square root that the terms seem to add up to. */
const guessSum = (terms) => {
  const floats = terms.map(estimateTerm);
  const total = floats.reduce((a, b) => a + b);
  const error = FLOAT_ERROR * floats.reduce((a, b) => a + Math.abs(b), 0);
  const ratio = nearbyFraction(total, error);
  if (ratio) return Terms.fromRational(ratio);
  const multiple = nearbyFraction(total / Math.PI, error);
  if (multiple) return Terms.scale(PI, multiple);
  const square = nearbyFraction(total * total, 2 * Math.abs(total) * error);
  if (!square || Rational.isZero(square)) return undefined;
  const root = squareRoot(Terms.fromRational(square));
  return total < 0 ? Terms.negate(root) : root;
};

/** Replaces the terms that hide a simple number by it, once that is proven. */
const recognise = (value) => {
  const hiding = value.filter(({ factors }) => factors.some(mayHide));
  if (hiding.length === 0) return value;
  if (hiding.length === 1 && hiding[0].factors.filter(mayHide).length === 1)
    return value;
  const guess = guessSum(hiding);
  const excess = guess && Terms.subtract(hiding, guess);
  return excess && isProvenZero(excess) ? Terms.subtract(value, excess) : value;
};

/** The simplest form of a value that arithmetic term by term has produced. */
export const tidy = (value) => {
  if (Terms.asRational(value)) return value;
  const separated = separateBases(value);
  return Terms.findFactor(separated, mayHide)
    ? recognise(cancelDivisors(joinNestedRoots(separated)))
    : separated;
};
