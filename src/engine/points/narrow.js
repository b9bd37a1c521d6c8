import { encloseAt } from "../numbers/canonical/enclose.js";
import { rationalKey } from "../numbers/canonical/terms.js";
import * as Integer from "../numbers/integer.js";
import * as Interval from "../numbers/intervals/interval.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { endsOf, onGrid, refine } from "../polynomials/bracket.js";
import { rootBounds } from "../polynomials/root.js";
import { X } from "../trees/build.js";
import { isCount } from "../trees/shapes.js";
import { exactOf } from "./real.js";

const FLOAT_BITS = 52;
// The floats are already close, so the secant is too.
const FIRST_LEAP = 32;
const WORKING_BITS = 160;
const HEIGHT_BITS = 40;

const JOINS = { sum: Interval.add, product: Interval.multiply };

const encloseTree = (expr, x) => {
  const { type, args } = expr;
  const inner = (arg) => encloseTree(arg, x);
  if (JOINS[type])
    return args.map(inner).reduce((a, b) => JOINS[type](a, b, WORKING_BITS));
  if (type === "negate") return Interval.negate(inner(args[0]));
  return type === "power" && isCount(args[1]) && args[1].text < 1e9
    ? Interval.power(inner(args[0]), Number(args[1].text), WORKING_BITS)
    : (encloseAt(Value.fromExpr(expr, { x }), WORKING_BITS) ?? giveUp());
};

/** A Rational with the sign of the height, and close to it. Exact high powers are slow, so they come last. */
const heightAt = (expr, x) => {
  const rough = unlessStopped(() => encloseTree(expr, x));
  return rough && Interval.isNarrow(rough, HEIGHT_BITS)
    ? Interval.toRationals(rough).low
    : Value.enclose(Value.fromExpr(expr, { x }), HEIGHT_BITS).low;
};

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
      heights.set(key, heightAt(expr, Value.fromRational(x)));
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

/** Any point as a Value, so that a formula in it can be enclosed as tightly as the point. */
export const asValue = (point) =>
  exactOf(point) ??
  Value.held(X, (bits) =>
    Interval.between(
      ...narrow(point, bits).map((end) => Interval.fromRational(end, bits)),
    ),
  );
