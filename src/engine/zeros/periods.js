import { contains, dependsOn } from "../expr.js";
import * as Integer from "../numbers/integer.js";
import { abs } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { giveUp, spend } from "../outcome.js";
import { middle } from "../points/interval.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import {
  FULL_TURN,
  PI,
  compareValues,
  ratioValue,
  rationalRatio,
} from "../polynomials/values.js";
import { asLinear } from "../symbolic/ring.js";
import { isConstant } from "../trees/shapes.js";

/** After how much of its argument each of these does the same again. */
const CYCLES = { sin: FULL_TURN, cos: FULL_TURN, tan: PI, floor: Value.ONE };
const MAX_MEMBERS = 1000;
const FLOAT_DOUBT = 1e-9;

/** The least common multiple of positive Values, if they have one. */
export const commonPeriod = (periods) =>
  periods.reduce((common, period) => {
    const ratio = common && period && rationalRatio(period, common);
    return ratio && Value.multiply(common, ratioValue(ratio.numerator));
  });

const isCycling = (part) => part.type in CYCLES && !isConstant(part);

/** Whether a tree has a wave or a staircase, which may give it endless zeros and features. */
export const mayCycle = (expr) => contains(expr, isCycling);

/** The Value after which a wave or staircase of ax + b comes round. */
export const cycleOf = (part, name) => {
  const line = isCycling(part) && asLinear(part.args[0], name);
  return line ? Value.divide(CYCLES[part.type], abs(line.slope)) : undefined;
};

const periodsIn = (expr, name) => {
  if (!dependsOn(expr, name)) return [];
  if (!expr.args) return [undefined];
  const cycle = expr.type !== "floor" && cycleOf(expr, name);
  return cycle ? [cycle] : expr.args.flatMap((arg) => periodsIn(arg, name));
};

/** A period of `expr`, which depends on `name`, if its waves show one. */
export const periodOf = (expr, name) => commonPeriod(periodsIn(expr, name));

const wholeBy = (rounding, value) =>
  Value.asRational(Value.applyFunction(rounding, [value])).numerator;

/** The members of a family from `from` to `to`, ascending. */
export const membersWithin = ({ offset, period }, from, to, options) => {
  const turnsTo = (end) => Value.divide(Value.subtract(end, offset), period);
  const first = wholeBy("ceil", turnsTo(from));
  const past = options?.isHalfOpen
    ? wholeBy("ceil", turnsTo(to))
    : Integer.add(wholeBy("floor", turnsTo(to)), 1);
  const count = Integer.subtract(past, first);
  if (count > MAX_MEMBERS) giveUp();
  spend(10 * Math.max(count, 0));
  return Array.from({ length: count }, (_, k) =>
    Value.add(
      offset,
      Value.multiply(period, ratioValue(Integer.add(first, k))),
    ),
  );
};

export const isMember = (value, { offset, period }) => {
  const turns = Value.divide(Value.subtract(value, offset), period);
  return Value.asRational(turns)?.denominator === 1;
};

/** The same numbers in few families: 2kπ and π + 2kπ become kπ. */
export const mergeFamilies = (families) => {
  const turn = commonPeriod(families.map(({ period }) => period));
  if (!turn) return families;
  const inTurn = (family) =>
    membersWithin(family, Value.ZERO, turn, { isHalfOpen: true });
  const points = Point.inOrder(families.flatMap(inTurn).map(Real.fromValue));
  const members = points.map(Real.exactOf);
  const length = Value.toNumber(turn);
  const places = points.map((it) => middle(it) / length);
  // Floats suggest which members lie evenly, and only those are checked.
  const evenlyFrom = (first, count) => {
    spend(members.length / 4);
    return members.filter((_, i) => {
      const steps = (places[i] - places[first]) * count;
      return Math.abs(steps - Math.round(steps)) < FLOAT_DOUBT;
    });
  };
  const merged = [];
  const covered = new Set();
  for (let count = members.length; count > 0; count--)
    members.forEach((offset, i) => {
      const likely = covered.has(offset) ? [] : evenlyFrom(i, count);
      if (likely.length < count) return;
      const period = Value.divide(turn, ratioValue(count));
      const family = likely.filter((it) => isMember(it, { offset, period }));
      if (family.length < count) return;
      family.forEach((member) => covered.add(member));
      merged.push({ offset: family[0], period });
    });
  return merged.sort((a, b) => compareValues(a.offset, b.offset));
};
