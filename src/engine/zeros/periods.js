import { contains, dependsOn } from "../expr.js";
import * as Integer from "../numbers/integer.js";
import { abs } from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { giveUp, spend } from "../outcome.js";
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

/** The same numbers in few families: 2kπ and π + 2kπ become kπ. */
export const mergeFamilies = (families) => {
  const turn = commonPeriod(families.map(({ period }) => period));
  if (!turn) return families;
  const inTurn = (family) =>
    membersWithin(family, Value.ZERO, turn, { isHalfOpen: true });
  const members = Point.inOrder(
    families.flatMap(inTurn).map(Point.exactly),
  ).map(Real.exactOf);
  const indexOf = (value) =>
    members.findIndex((it) => compareValues(it, value) === 0);

  const merged = [];
  const covered = new Set();
  for (let count = members.length; count > 0; count--) {
    const period = Value.divide(turn, ratioValue(count));
    members.forEach((offset, i) => {
      if (
        covered.has(i) ||
        (indexOf(Value.add(offset, period)) < 0 && count > 1)
      )
        return;
      const family = inTurn({ offset, period });
      const indexes = family.map(indexOf);
      if (indexes.includes(-1)) return;
      indexes.forEach((index) => covered.add(index));
      merged.push({ offset: family[0], period });
    });
  }
  return merged.sort((a, b) => compareValues(a.offset, b.offset));
};
