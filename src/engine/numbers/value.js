// The canonical value, for the rest of the engine. Values are opaque, immutable
// and always defined; an operation outside its domain stops the call.
import { substitute } from "../expr.js";
import { failureOf } from "../outcome.js";
import { encloseTightly } from "./canonical/enclose.js";
import { asRational } from "./canonical/terms.js";
import * as Short from "./fromExpr.js";
import * as Interval from "./intervals/interval.js";
import { fromLongExpr } from "./long/fromLongExpr.js";
import { decideSign } from "./proofs/zero.js";
import * as Rational from "./rational.js";
import { toExpr } from "./writing/toExpr.js";

export { ONE, ZERO, fromRational, negate } from "./canonical/terms.js";
export { held } from "./canonical/held.js";
export { applyFunction } from "./fromExpr.js";
export {
  add,
  divide,
  multiply,
  power,
  subtract,
} from "./operations/arithmetic.js";
export { asRational, decideSign, toExpr };

const FLOAT_BITS = 56;

/** The value of a tree, with `values` for its variables. What is too long to write out is held. */
export const fromExpr = (expr, values) => {
  try {
    return Short.fromExpr(expr, values);
  } catch (thrown) {
    if (failureOf(thrown).error !== "tooLarge") throw thrown;
    const trees = Object.entries(values ?? {}).map(([name, value]) => [
      name,
      toExpr(value),
    ]);
    return fromLongExpr(
      substitute(expr, Object.fromEntries(trees)),
      Short.newTrail(),
    );
  }
};

/** Whether the value is written as 0; only `decideSign` can show that it is not zero. */
export const isWrittenZero = (value) => value.length === 0;

const intervalOf = (value, bits) =>
  decideSign(value) === 0 ? Interval.ZERO : encloseTightly(value, bits);

/** Rationals { low, high } around the value that agree in `bits` leading bits. */
export const enclose = (value, bits) => {
  const ratio = asRational(value);
  if (ratio) return { low: ratio, high: ratio };
  return Interval.toRationals(intervalOf(value, bits));
};

/** A float within one unit in the last place. */
export const toNumber = (value) => {
  const ratio = asRational(value);
  return ratio
    ? Rational.toNumber(ratio)
    : Interval.toNumber(intervalOf(value, FLOAT_BITS));
};
