// Signs that the form of a value or an interval shows. Zeros are left to the proofs.
import { giveUp, unlessStopped } from "../../outcome.js";
import * as Integer from "../integer.js";
import * as Interval from "../intervals/interval.js";
import * as Rational from "../rational.js";
import { isSquareRoot } from "./atoms.js";
import { FIRST_BITS, MAX_BITS, refineUntil } from "./enclose.js";
import { hasOnly, keyOf } from "./terms.js";

const SIGN_BITS = 2048;
const SIGN_STEPS = 500_000;

const isPositive = ({ atom }) => atom.isPositive;

const evidentSign = (value) => {
  if (value.length === 0) return 0;
  const isAbove = value[0].coefficient.numerator > 0;
  if (value.length === 1 && value[0].key === "") return isAbove ? 1 : -1;
  for (let i = 1; i < value.length; i++)
    if (value[i].coefficient.numerator > 0 !== isAbove) return undefined;
  if (!hasOnly(value, isPositive)) return undefined;
  return isAbove ? 1 : -1;
};

/** The sign of a + b√c, by comparing squares. */
const quadraticSign = (value) => {
  if (value.length !== 2 || value[0].key !== "") return undefined;
  const { coefficient: a } = value[0];
  const { coefficient: b, factors } = value[1];
  const { atom } = factors[0];
  if (factors.length > 1 || !isSquareRoot(factors[0])) return undefined;
  // Squares of the longest numbers would be too large.
  if (typeof atom.base !== "number") return undefined;
  const square = (x, y) => Integer.power(Integer.multiply(x, y), 2);
  const left = square(a.numerator, b.denominator);
  const right = Integer.multiply(square(b.numerator, a.denominator), atom.base);
  return Rational.sign(left > right ? a : b);
};

/** The sign, if the form or one cheap interval shows it. */
export const quickSign = (value, bits = FIRST_BITS) =>
  evidentSign(value) ??
  quadraticSign(value) ??
  refineUntil(value, Interval.sign, bits, bits);

/** The sign, if a finer interval shows it. Longer numbers can cancel further. */
export const searchSign = (value) => {
  const maxBits = Math.min(SIGN_BITS + 8 * keyOf(value).length, MAX_BITS);
  return unlessStopped(
    () => refineUntil(value, Interval.sign, 3 * FIRST_BITS, maxBits),
    SIGN_STEPS,
  );
};

/** The sign of a value that is known not to be zero. */
export const nonZeroSign = (value) =>
  quickSign(value) ?? searchSign(value) ?? giveUp();
