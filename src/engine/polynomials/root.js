// A real root of an irreducible integer polynomial: { polynomial, index }, the
// index counting that polynomial's real roots from the left. It has either a
// `rational` value or a `bracket` { low, bits }: the root is the only one between
// low / 2^bits and (low + 1) / 2^bits. Brackets only ever narrow, in place.
import { scaleFloat } from "../numbers/bits.js";
import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import * as Polynomial from "./polynomial.js";

const FLOAT_BITS = 56;
const MAX_FLOAT_EXPONENT = 900;
const FIRST_LEAP = 4;

/** `whole`·2^`bits` as [numerator, denominator]. */
const dyadic = (whole, bits) =>
  bits < 0
    ? [whole, Integer.power(2, -bits)]
    : [Integer.multiply(whole, Integer.power(2, bits)), 1];

const valueOnGrid = (p, whole, bits) =>
  Polynomial.scaledValueAt(p, ...dyadic(whole, -bits));

/** Abbott's refinement: the secant picks one of 2^leap cells, and success doubles the leap. */
const narrow = (root) => {
  const { polynomial, bracket } = root;
  const { low, leap = FIRST_LEAP } = bracket;
  const bits = bracket.bits + leap;
  const cells = Integer.power(2, leap);
  const start = Integer.multiply(low, cells);
  const valueAt = (cell) =>
    valueOnGrid(polynomial, Integer.add(start, cell), bits);

  const first = valueAt(0);
  const isLeftOfRoot = (cell) => valueAt(cell) < 0 === first < 0;
  if (leap === 1) {
    const half = isLeftOfRoot(1) ? 1 : 0;
    root.bracket = { low: Integer.add(start, half), bits, leap: 2 };
    return;
  }
  const guess = Integer.quotient(
    Integer.multiply(first, cells),
    Integer.subtract(first, valueAt(cells)),
  );
  const isBefore = isLeftOfRoot(guess);
  const neighbour = Integer.add(guess, isBefore ? 1 : -1);
  const cell = isBefore ? guess : neighbour;
  root.bracket =
    isLeftOfRoot(neighbour) === isBefore
      ? { ...bracket, leap: leap / 2 }
      : { low: Integer.add(start, cell), bits, leap: 2 * leap };
};

const currentBounds = ({ rational, bracket }) => {
  if (rational) return [rational, rational];
  const { low, bits } = bracket;
  return [low, Integer.add(low, 1)].map((end) =>
    Rational.of(...dyadic(end, -bits)),
  );
};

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
