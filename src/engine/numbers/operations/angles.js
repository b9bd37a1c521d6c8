import { PI, functionAtom, isAlgebraic } from "../canonical/atoms.js";
import { estimate } from "../canonical/estimate.js";
import { multiply } from "../canonical/product.js";
import { invert } from "../canonical/quotient.js";
import * as Terms from "../canonical/terms.js";
import {
  RIGHT_ANGLE,
  cosine,
  sine,
  splitAngle,
  tangent,
} from "../canonical/trigonometry.js";
import * as Integer from "../integer.js";
import { tidy } from "../proofs/tidy.js";
import { isProvenZero } from "../proofs/zero.js";
import * as Rational from "../rational.js";
import { outsideDomain, signOrGiveUp } from "./arithmetic.js";
import { floor } from "./wholeNumbers.js";

const { ONE, add, fromAtom, negate, scale, subtract } = Terms;

export const DEGREE = scale(PI, Rational.of(1, 180));
const HALF_TURN = Terms.fromInteger(180);
const PER_PI = invert(PI);
const PER_DEGREE = invert(DEGREE);
// Inverse functions look for their value among the multiples of half a degree.
const STEPS_IN_PI = 360;

export const degrees = (value) => multiply(value, DEGREE);
export const inDegrees = (value) => {
  const { multiple, rest } = splitAngle(value);
  return rest.length === 0
    ? scale(HALF_TURN, multiple)
    : multiply(value, PER_DEGREE);
};

export const sin = (angle) => tidy(sine(angle));
export const cos = (angle) => tidy(cosine(angle));

const isPole = (angle) => {
  // π is irrational.
  if (Terms.asRational(angle)) return false;
  const { multiple, rest } = splitAngle(angle);
  return rest.length === 0
    ? multiple.denominator === 2
    : signOrGiveUp(cosine(angle)) === 0;
};

export const tan = (angle) =>
  isPole(angle) ? outsideDomain("tangentPole") : tidy(tangent(angle));

/** The angle θ, if the value is written as ±`type`(θ) or, for sin, as ±cos θ. */
const angleInside = (value, type) => {
  const atom = value.length === 1 && Terms.loneAtom(value[0]);
  if (!atom || !Rational.isOne(Rational.abs(value[0].coefficient)))
    return undefined;
  const isCofunction = type === "sin" && atom.type === "cos";
  if (atom.type !== type && !isCofunction) return undefined;
  const angle = isCofunction
    ? subtract(RIGHT_ANGLE, atom.argument)
    : atom.argument;
  return scale(angle, value[0].coefficient);
};

/** The angle between −π/2 and π/2 with the same sine or tangent. */
const principal = (angle, type) => {
  const halfTurns = floor(add(multiply(angle, PER_PI), Terms.HALF));
  const rest = subtract(angle, multiply(halfTurns, PI));
  const isFlipped =
    type === "sin" && Integer.isOdd(Terms.asRational(halfTurns).numerator);
  return isFlipped ? negate(rest) : rest;
};

/** The inverse of `type` (sin or tan) at the value, if it has a simpler form. */
const knownAngle = (value, type) => {
  const inside = angleInside(value, type);
  if (inside) return principal(inside, type);
  if (!Terms.hasOnly(value, isAlgebraic)) return undefined;
  const steps =
    ((type === "sin" ? Math.asin : Math.atan)(estimate(value)) / Math.PI) *
    STEPS_IN_PI;
  const nearest = Math.round(steps);
  if (!(Math.abs(steps - nearest) < 1e-6)) return undefined;
  if (type === "tan" && Math.abs(nearest) === STEPS_IN_PI / 2) return undefined;
  const angle = scale(PI, Rational.of(nearest, STEPS_IN_PI));
  const image = type === "sin" ? sine(angle) : tangent(angle);
  return isProvenZero(subtract(image, value)) ? angle : undefined;
};

const oddInverse = (type, value) => {
  const sign = Rational.of(signOrGiveUp(value));
  if (Rational.isZero(sign)) return Terms.ZERO;
  return scale(fromAtom(functionAtom(type, scale(value, sign), true)), sign);
};

const knownArcsine = (value) => {
  const inside = angleInside(value, "sin");
  if (inside) return principal(inside, "sin");
  const belowTop = signOrGiveUp(subtract(ONE, value));
  const aboveBottom = signOrGiveUp(add(ONE, value));
  if (belowTop < 0 || aboveBottom < 0) outsideDomain("inverseTrigRange");
  if (belowTop === 0) return RIGHT_ANGLE;
  return aboveBottom === 0 ? negate(RIGHT_ANGLE) : knownAngle(value, "sin");
};

export const asin = (value) => knownArcsine(value) ?? oddInverse("asin", value);

export const acos = (value) => {
  const known = knownArcsine(value);
  return known
    ? subtract(RIGHT_ANGLE, known)
    : fromAtom(functionAtom("acos", value, true));
};

export const atan = (value) =>
  knownAngle(value, "tan") ?? oddInverse("atan", value);
