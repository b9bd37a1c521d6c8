// Undoes the outermost operation: sin u = 1/2 becomes u = π/6 + 2kπ, and so on.
// A rule gives pieces, or nothing if the unknown occurs in several operands.
import { domainConditions } from "../domains/domain.js";
import * as Expr from "../expr.js";
import * as Angles from "../numbers/operations/angles.js";
import { abs, signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { around } from "../points/interval.js";
import { prepare } from "../points/prepare.js";
import { compileRange } from "../points/range.js";
import { exactOf } from "../points/real.js";
import {
  compareValues,
  FULL_TURN,
  isZeroOrGiveUp,
  PI,
  ratioValue,
} from "../polynomials/values.js";
import { asLinear } from "../symbolic/ring.js";
import { FUNCTIONS } from "../trees/functions.js";
import { zerosByLogarithms } from "./logarithms.js";
import { membersWithin } from "./periods.js";
import { at, EVERYWHERE, UNKNOWN } from "./pieces.js";
import { placesOf, undo } from "./undo.js";

const { ONE, ZERO, divide, fromExpr, subtract } = Value;

const MAX_SWEEP = 40;

const varies = ({ name }, expr) => Expr.dependsOn(expr, name);

const eachOf = (search, expr, targets) =>
  targets.length === 1
    ? search.preimage(expr, targets[0])
    : targets.flatMap((target) => search.preimage(expr, target));

const whenEqual = (a, b) => (compareValues(a, b) === 0 ? [EVERYWHERE] : []);

const ofPower = (search, [base, exponent], target) => {
  if (!varies(search, exponent))
    return isZeroOrGiveUp(fromExpr(exponent)) && whenEqual(target, ONE);
  if (isZeroOrGiveUp(target)) return search.preimage(base, ZERO);
  if (varies(search, base))
    return zerosByLogarithms(
      search,
      Expr.power(base, exponent),
      Value.toExpr(target),
    );
  const below = fromExpr(base);
  if (signOrGiveUp(below) <= 0) return [UNKNOWN];
  return compareValues(below, ONE) === 0 && whenEqual(target, ONE);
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
    if (isZeroOrGiveUp(target)) return ofAngle(search, angle, first, PI);
    const starts = room ? [first, subtract(mirror, first)] : [first];
    return starts.flatMap((start) => ofAngle(search, angle, start, FULL_TURN));
  };

/** What `undo` leaves open: waves, and targets at which an operand drops out. */
const RULES = {
  product: (search, factors, target) =>
    isZeroOrGiveUp(target) &&
    factors.flatMap((it) => search.preimage(it, ZERO)),
  quotient: (search, [top], target) =>
    isZeroOrGiveUp(target) && search.preimage(top, ZERO),
  log: (search, [operand], target) =>
    isZeroOrGiveUp(target) && search.preimage(operand, ONE),
  power: ofPower,
  root: (search, [radicand, index], target) =>
    varies(search, index) &&
    search.preimage(
      Expr.power(radicand, Expr.quotient(Expr.ONE, index)),
      target,
    ),
  sin: ofWave(Angles.asin, PI),
  cos: ofWave(Angles.acos, ZERO),
  tan: (search, [angle], target) =>
    ofAngle(search, angle, Angles.atan(target), PI),
};

const Y = Expr.variable("y");

export const peel = (search, expr, target) => {
  if (expr.type === "variable" && expr.name === search.name)
    return [at(target)];
  const places = placesOf(expr, search.name);
  if (places.length === 0) return whenEqual(fromExpr(expr), target);
  if (FUNCTIONS[expr.type]?.isNumeric) return [UNKNOWN];
  const pieces = RULES[expr.type]?.(search, expr.args, target);
  if (pieces) return pieces;
  if (places.length > 1) return undefined;

  const { operand, cases } = undo(expr, places[0], Y);
  const valueOf = (tree) =>
    tree === Y ? target : fromExpr(tree, { y: target });
  const isMet = (it) => it.signs.includes(signOrGiveUp(valueOf(it.expr)));
  const met = cases.filter((it) => !it.isSpecial && it.conditions.every(isMet));
  return eachOf(
    search,
    operand,
    met.map(({ value }) => valueOf(value)),
  );
};
