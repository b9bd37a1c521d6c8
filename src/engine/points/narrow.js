import { substitute } from "../expr.js";
import { rationalKey } from "../numbers/canonical/terms.js";
import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { endsOf, onGrid, refine } from "../polynomials/bracket.js";
import { rootBounds } from "../polynomials/root.js";
import { exactOf } from "./real.js";

const FLOAT_BITS = 52;
// The floats are already close, so the secant is too.
const FIRST_LEAP = 32;

const exactHeightAt = (expr, x) =>
  Value.fromExpr(substitute(expr, { x: Rational.toExpr(x) }));

const bracketOf = ({ low, high }) => {
  const bits = FLOAT_BITS - Math.ceil(Math.log2(Math.max(-low, high)));
  const start = Math.floor(low * 2 ** bits);
  const width = Math.ceil(high * 2 ** bits) - start;
  return width < Infinity
    ? { low: start, width, bits, leap: FIRST_LEAP }
    : giveUp();
};

const narrowZero = (point, bits) => {
  const { expr } = point.source ?? giveUp();
  const heights = new Map();
  const heightOnGrid = (whole, gridBits) => {
    const x = Rational.of(...onGrid(whole, gridBits));
    const key = rationalKey(x);
    if (!heights.has(key))
      heights.set(key, Value.enclose(exactHeightAt(expr, x), FLOAT_BITS).low);
    return heights.get(key);
  };
  let bracket = bracketOf(point);
  const signAt = (offset) =>
    Rational.sign(heightOnGrid(bracket.low + offset, bracket.bits));
  if (signAt(0) * signAt(bracket.width) >= 0) giveUp();
  const wanted = bits + Integer.bitLength(bracket.width);
  while (Integer.bitLength(bracket.low) <= wanted)
    bracket = refine(bracket, heightOnGrid);
  return endsOf(bracket);
};

/** Two Rationals around any point that share about `bits` leading bits. */
export const narrow = (point, bits) => {
  if (point.root) return rootBounds(point.root, bits);
  if (!exactOf(point)) return narrowZero(point, bits);
  const { low, high } = Value.enclose(exactOf(point), bits);
  return [low, high];
};
