// A real root of an irreducible integer polynomial: { polynomial, index }, the
// index counting that polynomial's real roots from the left. It has either a
// `rational` value or a `bracket` of width 1, which only ever narrows, in place.
import { scaleFloat } from "../numbers/bits.js";
import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import { endsOf, onGrid, refine } from "./bracket.js";
import * as Polynomial from "./polynomial.js";

const FLOAT_BITS = 56;
const MAX_FLOAT_EXPONENT = 900;

const valueOnGrid = (p, whole, bits) =>
  Polynomial.scaledValueAt(p, ...onGrid(whole, bits));

const narrow = (root) => {
  root.bracket = refine(root.bracket, (whole, bits) => ({
    numerator: valueOnGrid(root.polynomial, whole, bits),
    denominator: 1,
  }));
};

const currentBounds = ({ rational, bracket }) =>
  rational ? [rational, rational] : endsOf(bracket);

/** Rationals around the root that share about `bits` significant bits. */
export const rootBounds = (root, bits) => {
  while (root.bracket && Integer.bitLength(root.bracket.low) <= bits)
    narrow(root);
  return currentBounds(root);
};

/** The ends of an irrational root's bracket, if floats hold them exactly. */
export const floatBracket = ({ bracket: { low, bits } }) =>
  typeof low === "number" && Math.abs(bits) < MAX_FLOAT_EXPONENT
    ? [scaleFloat(low, -bits), scaleFloat(low + 1, -bits)]
    : undefined;

export const rootToNumber = (root) =>
  Rational.toNumber(rootBounds(root, FLOAT_BITS)[0]);

export const compareRootTo = (root, rational) => {
  if (root.rational) return Rational.compare(root.rational, rational);
  const [low, high] = currentBounds(root);
  if (Rational.compare(rational, low) <= 0) return 1;
  if (Rational.compare(rational, high) >= 0) return -1;
  const signAt = (point) => Polynomial.signAt(root.polynomial, point);
  return signAt(low) === signAt(rational) ? 1 : -1;
};

/** Roots of different irreducible polynomials differ, so narrowing parts them. */
export const compareRoots = (a, b) => {
  if (b.rational) return compareRootTo(a, b.rational);
  if (a.rational) return -compareRootTo(b, a.rational);
  if (Polynomial.equals(a.polynomial, b.polynomial))
    return Math.sign(a.index - b.index);
  for (;;) {
    const [[aLow, aHigh], [bLow, bHigh]] = [a, b].map(currentBounds);
    if (Rational.compare(aHigh, bLow) <= 0) return -1;
    if (Rational.compare(bHigh, aLow) <= 0) return 1;
    narrow(a.bracket.bits < b.bracket.bits ? a : b);
  }
};

export const signAtRoot = (p, root) => {
  if (root.rational) return Polynomial.signAt(p, root.rational);
  if (Polynomial.divideExactly(p, root.polynomial)) return 0;
  const sizes = p.map(Integer.abs);
  for (; ; narrow(root)) {
    const { low, bits } = root.bracket;
    const size = Integer.abs(low);
    // Across the bracket p moves no more than it would with all signs positive.
    const drift = Integer.subtract(
      valueOnGrid(sizes, Integer.add(size, 1), bits),
      valueOnGrid(sizes, size, bits),
    );
    const value = valueOnGrid(p, low, bits);
    if (Integer.abs(value) > drift) return Integer.sign(value);
  }
};
