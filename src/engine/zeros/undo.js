// Undoes the outermost operation of a tree that holds the unknown in one operand.
// A rule takes the node's operands and the tree `y` that it is to equal. It gives
// cases { value, conditions, isSpecial, hasCounter } for that one operand, and
// none where the operand drops out, as u does from 0·u.
import * as Expr from "../expr.js";
import * as Integer from "../numbers/integer.js";
import {
  mayEqualFraction,
  signOrGiveUp,
} from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import {
  negative,
  nonNegative,
  nonZero,
  positive,
  zero,
} from "../trees/conditions.js";
import { FUNCTIONS } from "../trees/functions.js";
import { isConstant } from "../trees/shapes.js";

const { ONE, ZERO, difference, negate, node, power, product, quotient, sum } =
  Expr;

export const when = (value, ...conditions) => ({ value, conditions });
export const special = (found) => ({ ...found, isSpecial: true });

/** Where the two are equal, only the second holds. */
const plusOrMinus = (size, y) => [
  when(negate(size), positive(y)),
  when(size, nonNegative(y)),
];

const ofFixedPower = (exponent, y) => {
  const value = Value.fromExpr(exponent);
  const direction = signOrGiveUp(value);
  if (direction === 0 || mayEqualFraction(value)) giveUp();
  const { numerator, denominator = 2 } = Value.asRational(value) ?? {};
  const size = direction > 0 ? exponent : negate(exponent);
  const base = direction > 0 ? y : quotient(ONE, y);
  const root =
    denominator === 1
      ? Expr.root(base, size)
      : power(base, quotient(ONE, size));
  const defined = direction > 0 ? [] : [nonZero(y)];
  if (!Integer.isOdd(denominator))
    return [when(root, ...defined, nonNegative(y))];
  if (Integer.isOdd(numerator)) return [when(root, ...defined)];
  return plusOrMinus(root, y).map((it) =>
    when(it.value, ...defined, ...it.conditions),
  );
};

const ofBase = (exponent, y) => {
  if (isConstant(exponent)) return ofFixedPower(exponent, y);
  const rootOf = (size) => power(size, quotient(ONE, exponent));
  const signOfNegative = power(negate(ONE), exponent);
  return [
    when(rootOf(y), nonZero(exponent), positive(y)),
    special(when(ZERO, zero(y), positive(exponent))),
    special(
      when(
        negate(rootOf(node("abs", y))),
        nonZero(exponent),
        positive(product([signOfNegative, y])),
      ),
    ),
  ];
};

const ofExponent = (base, y) => {
  if (base.type === "e") return [when(node("ln", y), positive(y))];
  const size = node("log", node("abs", y), negate(base));
  return [
    when(
      node("log", y, base),
      positive(base),
      nonZero(difference(base, ONE)),
      positive(y),
    ),
    special(
      when(
        size,
        negative(base),
        nonZero(sum([base, ONE])),
        nonZero(y),
        positive(product([power(base, size), y])),
      ),
    ),
  ];
};

/** `mirror` is the half turns about which the wave is symmetric, twice. */
const ofWave =
  (inverse, mirror) =>
  (args, y, { turns, unit }) => {
    const start = unit(node(inverse, y));
    const halfTurns = (count) => product([count, unit(Expr.PI)]);
    const starts = mirror
      ? [start, difference(halfTurns(mirror), start)]
      : [start];
    const period = halfTurns(mirror ? Expr.TWO : ONE);
    const conditions = FUNCTIONS[inverse].guards?.(y) ?? [];
    return starts.map((it) => ({
      ...when(sum([it, product([period, turns])]), ...conditions),
      hasCounter: true,
    }));
  };

const RULES = {
  negate: (args, y) => [when(negate(y))],
  sum: (args, y, { others }) => [when(difference(y, sum(others)))],
  product: (args, y, { others }) => [
    when(quotient(y, product(others)), nonZero(product(others))),
  ],
  quotient: ([top, bottom], y, { place }) => [
    place === 0
      ? when(product([y, bottom]))
      : when(quotient(top, y), nonZero(y), nonZero(top)),
  ],
  power: ([base, exponent], y, { place }) =>
    place === 0 ? ofBase(exponent, y) : ofExponent(base, y),
  root: ([, index], y, { place }) =>
    place === 0 ? ofBase(quotient(ONE, index), y) : giveUp(),
  log: ([u, base], y, { place }) => [
    place === 0
      ? when(power(base, y))
      : when(
          power(u, quotient(ONE, y)),
          nonZero(y),
          nonZero(difference(u, ONE)),
        ),
  ],
  abs: (args, y) => plusOrMinus(y, y),
  percent: (args, y) => [when(product([Expr.number("100"), y]))],
  degrees: (args, y) => [when(node("inDegrees", y))],
  inDegrees: (args, y) => [when(node("degrees", y))],
  sin: ofWave("asin", ONE),
  cos: ofWave("acos", ZERO),
  tan: ofWave("atan"),
};

export const placesOf = ({ args = [] }, name) => {
  const places = [];
  for (let i = 0; i < args.length; i++)
    if (Expr.dependsOn(args[i], name)) places.push(i);
  return places;
};

/** { operand, cases } for the operand at `place`. A wave's cases count its `turns`. */
export const undo = ({ type, args }, place, y, turns) => {
  const operand = args[place];
  const { inverse, reaches } = FUNCTIONS[type] ?? {};
  if (inverse)
    return { operand, cases: [when(inverse(y), ...(reaches?.(y) ?? []))] };
  const isInDegrees = Boolean(FUNCTIONS[type]) && operand.type === "degrees";
  const unit = (angle) => (isInDegrees ? node("inDegrees", angle) : angle);
  const others = args.filter((_, i) => i !== place);
  return {
    operand: isInDegrees ? operand.args[0] : operand,
    cases: (RULES[type] ?? giveUp)(args, y, { place, others, turns, unit }),
  };
};
