import * as Integer from "../integer.js";
import * as Rational from "../rational.js";
import { PI, acuteAtom, functionAtom, isInverseTrig } from "./atoms.js";
import { multiply } from "./product.js";
import { divide, invert } from "./quotient.js";
import { squareRoot } from "./roots.js";
import * as Terms from "./terms.js";

const { ONE, ZERO, add, fromAtom, negate, scale, subtract } = Terms;

const MAX_EXPANDED_MULTIPLE = 24;

export const RIGHT_ANGLE = scale(PI, Rational.HALF);

/** (Σ times·√radicand) / denominator, from pairs [times, radicand]. */
const surd = (denominator, ...pairs) =>
  Terms.addAll(
    pairs.map(([times, radicand]) =>
      scale(
        squareRoot(Terms.fromInteger(radicand)),
        Rational.of(times, denominator),
      ),
    ),
  );

// By degrees. Angles whose value is a nested root read better as they are.
const SINES = new Map([
  [0, ZERO],
  [15, surd(4, [1, 6], [-1, 2])],
  [18, surd(4, [1, 5], [-1, 1])],
  [30, Terms.HALF],
  [45, surd(2, [1, 2])],
  [54, surd(4, [1, 5], [1, 1])],
  [60, surd(2, [1, 3])],
  [75, surd(4, [1, 6], [1, 2])],
  [90, ONE],
]);

const TANGENTS = new Map([
  [0, ZERO],
  [7.5, surd(1, [1, 6], [-1, 3], [1, 2], [-2, 1])],
  [15, surd(1, [2, 1], [-1, 3])],
  [22.5, surd(1, [1, 2], [-1, 1])],
  [30, surd(3, [1, 3])],
  [37.5, surd(1, [1, 6], [1, 3], [-1, 2], [-2, 1])],
  [45, ONE],
  [52.5, surd(1, [1, 6], [-1, 3], [-1, 2], [2, 1])],
  [60, surd(1, [1, 3])],
  [67.5, surd(1, [1, 2], [1, 1])],
  [75, surd(1, [2, 1], [1, 3])],
  [82.5, surd(1, [1, 6], [1, 3], [1, 2], [2, 1])],
]);

/** From 0 up to 360, for the angles that the tables may hold; NaN for others. */
const inTableDegrees = ({ numerator, denominator }) => {
  if (denominator > 24) return NaN;
  return (180 * Integer.modulo(numerator, 2 * denominator)) / denominator;
};

/** An angle as `multiple`·π + `rest`. */
export const splitAngle = (angle) => {
  if (angle.length === 1 && angle[0].key === PI[0].key)
    return { multiple: angle[0].coefficient, rest: ZERO };
  const turning = angle.find((term) => term.key === PI[0].key);
  return {
    multiple: turning?.coefficient ?? Rational.ZERO,
    rest: angle.filter((term) => term !== turning),
  };
};

/** A multiple of π as a quadrant from 0 to 3 and what is left, below 1/2. */
const splitQuadrant = (multiple) => {
  const twice = Integer.multiply(2, multiple.numerator);
  const quarters = Integer.floorQuotient(twice, multiple.denominator);
  return {
    quadrant: Integer.modulo(quarters, 4),
    left: Rational.subtract(multiple, Rational.of(quarters, 2)),
  };
};

const complement = (multiple) => Rational.subtract(Rational.HALF, multiple);

/** sin(multiple·π), written as the function `type` if it has no simpler form. */
const sineOfMultiple = (multiple, type) => {
  const degrees = inTableDegrees(multiple);
  const known = SINES.get(
    degrees % 180 > 90 ? 180 - (degrees % 180) : degrees % 180,
  );
  if (known) return degrees < 180 ? known : negate(known);
  const { quadrant, left } = splitQuadrant(multiple);
  const acute = quadrant % 2 ? complement(left) : left;
  const size = fromAtom(
    acuteAtom(type, type === "sin" ? acute : complement(acute)),
  );
  return quadrant < 2 ? size : negate(size);
};

const tangentOfMultiple = (multiple) => {
  const degrees = inTableDegrees(multiple) % 180;
  const known = TANGENTS.get(degrees > 90 ? 180 - degrees : degrees);
  if (known) return degrees > 90 ? negate(known) : known;
  const { quadrant, left } = splitQuadrant(multiple);
  return quadrant % 2
    ? negate(fromAtom(acuteAtom("tan", complement(left))))
    : fromAtom(acuteAtom("tan", left));
};

const isOfInverses = (rest) =>
  rest.every(
    (term) =>
      isInverseTrig(Terms.loneAtom(term)) &&
      term.coefficient.denominator <= 2 &&
      Integer.abs(term.coefficient.numerator) <= MAX_EXPANDED_MULTIPLE,
  );

/** The point { cos, sin } on the unit circle for an inverse function's value. */
const pointOfAtom = ({ type, argument }) => {
  const square = multiply(argument, argument);
  if (type === "atan") {
    const cos = invert(squareRoot(add(ONE, square)));
    return { cos, sin: multiply(argument, cos) };
  }
  const other = squareRoot(subtract(ONE, square));
  return type === "asin"
    ? { cos: other, sin: argument }
    : { cos: argument, sin: other };
};

/** Every inverse function's atom lies between 0 and π, so its half is acute. */
const halve = ({ cos }) => ({
  cos: squareRoot(scale(add(ONE, cos), Rational.HALF)),
  sin: squareRoot(scale(subtract(ONE, cos), Rational.HALF)),
});

const turn = (a, b) => ({
  cos: subtract(multiply(a.cos, b.cos), multiply(a.sin, b.sin)),
  sin: add(multiply(a.sin, b.cos), multiply(a.cos, b.sin)),
});

const pointOfInverses = (multiple, rest) => {
  let point = {
    cos: sineOfMultiple(complement(multiple), "cos"),
    sin: sineOfMultiple(multiple, "sin"),
  };
  for (const term of rest) {
    const { numerator, denominator } = term.coefficient;
    const whole = pointOfAtom(Terms.loneAtom(term));
    const { cos, sin } = denominator === 2 ? halve(whole) : whole;
    const step = { cos, sin: numerator < 0 ? negate(sin) : sin };
    for (let i = 0; i < Math.abs(numerator); i++) point = turn(point, step);
  }
  return point;
};

const sineAs = (multiple, rest, type) => {
  if (rest.length === 0) return sineOfMultiple(multiple, type);
  if (isOfInverses(rest)) return pointOfInverses(multiple, rest).sin;
  if (rest[0].coefficient.numerator < 0)
    return negate(sineAs(Rational.negate(multiple), negate(rest), type));
  const { quadrant, left } = splitQuadrant(multiple);
  const reduced = add(rest, scale(PI, left));
  const size = fromAtom(functionAtom(quadrant % 2 ? "cos" : "sin", reduced));
  return quadrant < 2 ? size : negate(size);
};

export const sine = (angle) => {
  const { multiple, rest } = splitAngle(angle);
  return sineAs(multiple, rest, "sin");
};

export const cosine = (angle) => {
  const { multiple, rest } = splitAngle(angle);
  return sineAs(Rational.add(multiple, Rational.HALF), rest, "cos");
};

/** For an angle whose cosine is not zero. */
export const tangent = (angle) => {
  const { multiple, rest } = splitAngle(angle);
  if (rest.length === 0) return tangentOfMultiple(multiple);
  const lone = angle.length === 1 && Terms.loneAtom(angle[0]);
  if (
    lone?.type === "atan" &&
    Rational.isOne(Rational.abs(angle[0].coefficient))
  )
    return scale(lone.argument, angle[0].coefficient);
  if (isOfInverses(rest)) {
    const { cos, sin } = pointOfInverses(multiple, rest);
    return divide(sin, cos);
  }
  if (rest[0].coefficient.numerator < 0) return negate(tangent(negate(angle)));
  const halfTurns = scale(PI, Rational.floor(multiple));
  return fromAtom(functionAtom("tan", subtract(angle, halfTurns)));
};
