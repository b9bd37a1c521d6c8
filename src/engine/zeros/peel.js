// Undoes the outermost operation: sin u = 1/2 becomes u = π/6 + 2kπ, and so on.
// A rule gives pieces, or nothing if the unknown occurs in several operands.
import { domainConditions } from "../domains/domain.js";
import { allows } from "../domains/guards.js";
import * as Expr from "../expr.js";
import * as Integer from "../numbers/integer.js";
import * as Angles from "../numbers/operations/angles.js";
import {
  abs,
  log,
  mayHideFraction,
  signOrGiveUp,
} from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { around } from "../points/interval.js";
import { prepare } from "../points/prepare.js";
import { compileRange } from "../points/range.js";
import { exactOf } from "../points/real.js";
import {
  compareValues,
  FULL_TURN,
  isProvenZero,
  PI,
  ratioValue,
} from "../polynomials/values.js";
import { asLinear, scaleOf } from "../symbolic/ring.js";
import { argumentAmong, FUNCTIONS } from "../trees/functions.js";
import { zerosByLogarithms } from "./logarithms.js";
import { membersWithin } from "./periods.js";
import { at, EVERYWHERE, UNKNOWN } from "./pieces.js";

const { ONE, ZERO, divide, fromExpr, negate, subtract } = Value;

const MAX_SWEEP = 40;

const varies = ({ name }, expr) => Expr.dependsOn(expr, name);

const eachOf = (search, expr, targets) =>
  targets.flatMap((target) => search.preimage(expr, target));

const whenEqual = (a, b) => (compareValues(a, b) === 0 ? [EVERYWHERE] : []);

/** [the one operand that varies, the others], if there is just one. */
const loneOperand = (search, operands) => {
  const varying = operands.filter((operand) => varies(search, operand));
  return varying.length === 1
    ? [varying[0], operands.filter((operand) => operand !== varying[0])]
    : undefined;
};

const ofSum = (search, terms, target) => {
  const [term, others] = loneOperand(search, terms) ?? [];
  return (
    term && search.preimage(term, subtract(target, fromExpr(Expr.sum(others))))
  );
};

const ofProduct = (search, factors, target) => {
  if (isProvenZero(target))
    return factors.flatMap((it) => search.preimage(it, ZERO));
  const [factor, others] = loneOperand(search, factors) ?? [];
  if (!factor) return undefined;
  const scale = fromExpr(Expr.product(others));
  return isProvenZero(scale)
    ? []
    : search.preimage(factor, divide(target, scale));
};

const ofQuotient = (search, [top, bottom], target) => {
  if (isProvenZero(target)) return search.preimage(top, ZERO);
  if (!varies(search, bottom))
    return search.preimage(top, Value.multiply(target, fromExpr(bottom)));
  if (varies(search, top)) return undefined;
  const above = fromExpr(top);
  return isProvenZero(above)
    ? []
    : search.preimage(bottom, divide(above, target));
};

const ofFixedPower = (search, base, exponent, target) => {
  const [sign, direction] = [target, exponent].map(signOrGiveUp);
  if (direction === 0) return whenEqual(target, ONE);
  if (sign === 0) return direction > 0 ? search.preimage(base, ZERO) : [];
  // Only a fraction with an odd denominator takes a negative base.
  const ratio = Value.asRational(exponent);
  const takesNegative = ratio && Integer.isOdd(ratio.denominator);
  const negativeGives =
    takesNegative && Integer.isOdd(ratio.numerator) ? -1 : 1;
  const size = Value.power(abs(target), divide(ONE, exponent));
  const found = eachOf(search, base, [
    ...(takesNegative && sign === negativeGives ? [negate(size)] : []),
    ...(sign > 0 ? [size] : []),
  ]);
  return mayHideFraction(exponent) ? [...found, UNKNOWN] : found;
};

const ofPower = (search, [base, exponent], target) => {
  if (!varies(search, exponent))
    return ofFixedPower(search, base, fromExpr(exponent), target);
  if (isProvenZero(target)) return search.preimage(base, ZERO);
  if (varies(search, base))
    return zerosByLogarithms(
      search,
      Expr.power(base, exponent),
      Value.toExpr(target),
    );
  const below = fromExpr(base);
  if (signOrGiveUp(below) <= 0) return [UNKNOWN];
  if (compareValues(below, ONE) === 0) return whenEqual(target, ONE);
  return signOrGiveUp(target) > 0
    ? search.preimage(exponent, log(target, below))
    : [];
};

const ofAbs = (search, [operand], target) => {
  const sign = signOrGiveUp(target);
  if (sign < 0) return [];
  return eachOf(search, operand, sign ? [negate(target), target] : [ZERO]);
};

const ofLog = (search, [operand, base], target) => {
  if (!varies(search, base))
    return search.preimage(operand, Value.power(fromExpr(base), target));
  return isProvenZero(target) ? search.preimage(operand, ONE) : undefined;
};

const WHOLE_LINE = around(-Infinity, Infinity);

const rangeIn = (window, expr) =>
  compileRange(prepare(expr))(
    window ? around(window.from.low, window.to.high) : WHOLE_LINE,
  );

/** A range leaves out the scattered points where x^x has a negative base. */
const mayBeScattered = (window, expr) =>
  domainConditions(expr).some(
    (it) => it.isPartial && rangeIn(window, it.expr).sign <= 0,
  );

/** A bounded angle, such as cos x or x² in a window, passes only so many members of `family`. */
const ofCurvedAngle = (search, angle, family) => {
  if (mayBeScattered(search.window, angle)) return [UNKNOWN];
  const { low, high } = rangeIn(search.window, angle);
  if (!(high - low < MAX_SWEEP)) return [UNKNOWN];
  const ends = [Math.floor(low), Math.ceil(high)].map((end) => ratioValue(end));
  return eachOf(search, angle, membersWithin(family, ...ends));
};

/** Where `angle` is `start` plus a whole multiple of `turn`. */
const ofAngle = (search, angle, start, turn) => {
  const line = asLinear(angle, search.name);
  if (!line)
    return ofCurvedAngle(search, angle, { offset: start, period: turn });
  const family = {
    offset: divide(subtract(start, line.offset), line.slope),
    period: divide(turn, abs(line.slope)),
  };
  const { window } = search;
  return window
    ? membersWithin(family, exactOf(window.from), exactOf(window.to)).map(at)
    : [family];
};

/** `mirror` is twice an angle about which the wave is symmetric. */
const ofWave =
  (inverse, mirror) =>
  (search, [angle], target) => {
    const room = compareValues(ONE, abs(target));
    if (room < 0) return [];
    const first = inverse(target);
    if (isProvenZero(target)) return ofAngle(search, angle, first, PI);
    const starts = room ? [first, subtract(mirror, first)] : [first];
    return starts.flatMap((start) => ofAngle(search, angle, start, FULL_TURN));
  };

const Y = Expr.variable("y");

const ofOneToOne = (search, { type, args }, target) => {
  const { inverse, reaches, isNumeric } = FUNCTIONS[type];
  if (isNumeric) return [UNKNOWN];
  const atTarget = (expr) => fromExpr(expr, { y: target });
  const isMet = (it) => allows(it, signOrGiveUp(atTarget(it.expr)));
  return (reaches?.(Y) ?? []).every(isMet)
    ? search.preimage(argumentAmong(args), atTarget(inverse(Y)))
    : [];
};

const RULES = {
  variable: (search, args, target) => [at(target)],
  negate: (search, [operand], target) =>
    search.preimage(operand, negate(target)),
  sum: ofSum,
  product: ofProduct,
  quotient: ofQuotient,
  power: ofPower,
  root: (search, [radicand, index], target) =>
    ofPower(search, [radicand, Expr.quotient(Expr.ONE, index)], target),
  abs: ofAbs,
  log: ofLog,
  sin: ofWave(Angles.asin, PI),
  cos: ofWave(Angles.acos, ZERO),
  tan: (search, [angle], target) =>
    ofAngle(search, angle, Angles.atan(target), PI),
};

export const peel = (search, expr, target) => {
  if (!varies(search, expr)) return whenEqual(fromExpr(expr), target);
  const scale = scaleOf(expr);
  if (scale) return search.preimage(expr.args[0], divide(target, scale));
  if (FUNCTIONS[expr.type]?.inverse) return ofOneToOne(search, expr, target);
  const rule = RULES[expr.type];
  return rule ? rule(search, expr.args, target) : [UNKNOWN];
};
