// The second way to work out a tree, for when the first meets a number that is
// too long. It keeps every fraction short and holds what would not be.
import { negate, number } from "../../expr.js";
import { meaningOf } from "../../notation/meanings.js";
import {
  attempt,
  fail,
  spend,
  stopWith,
  unlessStopped,
} from "../../outcome.js";
import { isRadical } from "../canonical/atoms.js";
import {
  FIRST_BITS,
  MAX_BITS,
  encloseAt,
  encloseSum,
} from "../canonical/enclose.js";
import { hold, holdsAny } from "../canonical/held.js";
import { MAX_TERMS, rewrite } from "../canonical/product.js";
import { rationalPower } from "../canonical/roots.js";
import { quickSign } from "../canonical/signs.js";
import * as Terms from "../canonical/terms.js";
import { applyFunction, fromExpr, hasOperation } from "../fromExpr.js";
import * as Integer from "../integer.js";
import { exp, ln } from "../intervals/functions.js";
import * as Interval from "../intervals/interval.js";
import {
  abs,
  divide,
  multiply,
  power,
  signOrGiveUp,
} from "../operations/arithmetic.js";
import { asCount, asInteger } from "../operations/wholeNumbers.js";
import * as Rational from "../rational.js";
import {
  MAX_JOINED_TERMS,
  heldFactorial,
  isLong,
  shrink,
  withHeldNumbers,
} from "./atoms.js";
import { isPlainlyWhole, remainderOf } from "./remainder.js";

const { asRational, fromInteger } = Terms;

const SHORT_BITS = 1000;
const SHORT_KEY = 20_000;
const WRITING_STEPS = 20_000;
const SHORT_FACTORIAL = 100;

const bitsOf = ({ numerator, denominator }) =>
  Math.max(Integer.bitLength(numerator), Integer.bitLength(denominator));

const isBulky = (value) =>
  value.length > MAX_TERMS ||
  (value.length > MAX_JOINED_TERMS && Terms.findFactor(value, isLong)) ||
  value.some(
    ({ coefficient, key }) =>
      bitsOf(coefficient) > SHORT_BITS || key.length > SHORT_KEY,
  );

/** The value as one atom, written as `expr`. */
const asOneAtom = (expr, value) =>
  hold(expr, (bits) => encloseSum(value, bits), {
    isPositive: quickSign(value) > 0,
    value,
  });

/** The value with every long part worked out. It stops where that is too long. */
const writtenOut = (value) =>
  shrink(
    rewrite(
      value,
      ({ atom, exponent }) =>
        atom.held?.value &&
        rationalPower(writtenOut(atom.held.value), exponent),
    ),
    Rational.MAX_BITS,
  );

/** What `work` gives, or else `instead` if that is too long. */
const unlessTooLong = (work, instead) => {
  const outcome = attempt(() => ({ exact: work() }));
  return (
    outcome.exact ??
    (outcome.error === "tooLarge" ? instead() : stopWith(outcome))
  );
};

/** As ±e^(exponent · ln|base|). The power is known to be defined. */
const heldPower = (expr, base, exponent) => {
  const sign = signOrGiveUp(base);
  if (sign === 0) return Terms.ZERO;
  const isNegative =
    sign < 0 &&
    Integer.isOdd((asRational(exponent) ?? fail("tooLarge")).numerator);
  const size = abs(base);
  const enclose = (bits) => {
    const spare = Interval.magnitude(encloseSum(exponent, FIRST_BITS));
    const work = bits + Math.min(Math.max(spare, 0), SHORT_BITS);
    const growth = ln(encloseSum(size, work), work);
    return exp(
      Interval.multiply(encloseSum(exponent, work), growth, work),
      bits,
    );
  };
  const held = hold(isNegative ? negate(expr) : expr, enclose, {
    isPositive: true,
  });
  // Stops here if even its decimal is out of range.
  encloseAt(held, FIRST_BITS);
  return isNegative ? Terms.negate(held) : held;
};

const growsLong = ({ coefficient, factors }, exponent) => {
  const bits = factors
    .filter(isRadical)
    .reduce(
      (all, { atom }) => all + Integer.log2(atom.base),
      bitsOf(coefficient),
    );
  return bits * Math.abs(Rational.toNumber(exponent)) > SHORT_BITS;
};

const longPower = (expr, base, exponent) => {
  const ratio = asRational(exponent);
  const isHeld = ratio && base.length === 1 && growsLong(base[0], ratio);
  return unlessTooLong(
    () => power(isHeld ? withHeldNumbers(base[0]) : base, exponent),
    () => heldPower(expr, base, exponent),
  );
};

const factorialOf = (n) =>
  n > SHORT_FACTORIAL
    ? heldFactorial(n)
    : applyFunction("factorial", [fromInteger(n)]);

const counting = (expr, ...args) => {
  const [n, k] = args.map((value) => asCount(value, "countArgument"));
  const rest = Integer.subtract(n, k);
  const factors = expr.type === "nCr" && rest < k ? rest : k;
  if (k > n || factors <= SHORT_BITS / Integer.bitLength(n))
    return applyFunction(expr.type, args);
  const orders = divide(factorialOf(n), factorialOf(rest));
  return expr.type === "nCr" ? divide(orders, factorialOf(k)) : orders;
};

/** Rounding a huge number changes none of the digits that can be shown. */
const rounding = (expr, ...args) => {
  const [value, places = Terms.ZERO] = args;
  const count = asInteger(places, "roundPlaces");
  if (count < 0) return applyFunction(expr.type, args);
  if (isPlainlyWhole(value)) return value;
  const error = Interval.around(-Math.min(Number(count), MAX_BITS));
  const near = (bits) => Interval.add(encloseSum(value, bits), error, bits);
  return unlessTooLong(
    () => applyFunction(expr.type, args),
    () => hold(expr, near),
  );
};

const remainder = (expr, value, divisor) => {
  if (isPlainlyWhole(shrink(divide(value, divisor), SHORT_BITS)))
    return Terms.ZERO;
  const modulus = asRational(divisor);
  const isWhole = modulus?.denominator === 1 && isPlainlyWhole(value);
  const reduced = isWhole
    ? fromInteger(remainderOf(value, Integer.abs(modulus.numerator)))
    : value;
  return applyFunction("mod", [reduced, divisor]);
};

/** Short fractions can still add or multiply up to a long one. */
const joining = (expr, ...args) =>
  unlessTooLong(
    () => applyFunction(expr.type, args),
    () =>
      applyFunction(
        expr.type,
        args.map((arg, i) => asOneAtom(expr.args[i], arg)),
      ),
  );

/** Each takes the node and the values of its arguments. */
const OPERATIONS = {
  sum: joining,
  product: joining,
  power: longPower,
  factorial: (expr, n) => factorialOf(asCount(n, "factorialArgument")),
  nCr: counting,
  nPr: counting,
  floor: rounding,
  ceil: rounding,
  round: rounding,
  mod: remainder,
};

const readLeaf = (leaf, trail) => {
  const [digits, tens] = leaf.text?.split("E") ?? [];
  if (!tens) return fromExpr(leaf, undefined, trail);
  trail.hasDecimal = true;
  const exponent = Terms.fromRational(Rational.fromDecimal(tens));
  const scale = longPower(number(`1E${tens}`), fromInteger(10), exponent);
  return multiply(fromExpr(number(digits)), scale);
};

/**
 * Also adds the value to `trail.known`, so that a large tree can be done part by part.
 * It recurses with a loop: Hermes allows few nested calls through map.
 */
export const settlePart = (expr, trail) => {
  const known = trail.known.get(expr);
  if (known) return known;
  spend(10);
  trail.node = expr;
  let value;
  if (!expr.args) value = readLeaf(expr, trail);
  else if (!hasOperation(expr.type))
    value = settlePart(meaningOf(expr) ?? fail("tooLarge"), trail);
  else {
    const args = [];
    for (const arg of expr.args) args.push(settlePart(arg, trail));
    trail.node = expr;
    value =
      OPERATIONS[expr.type]?.(expr, ...args) ?? applyFunction(expr.type, args);
  }
  value = shrink(value, SHORT_BITS);
  if (isBulky(value)) value = asOneAtom(expr, value);
  trail.known.set(expr, value);
  return value;
};

/** The value of a tree without letters. A size that has no decimal either is `tooLarge`. */
export const fromLongExpr = (expr, trail) => {
  trail.known ??= new Map();
  const value = settlePart(expr, trail);
  const whole = unlessStopped(() => writtenOut(value), WRITING_STEPS);
  if (whole && !holdsAny(whole)) return whole;
  return encloseAt(value, 2 * FIRST_BITS) ? value : fail("tooLarge");
};
