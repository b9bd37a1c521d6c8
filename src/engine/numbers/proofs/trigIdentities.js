import { PI, isRadical } from "../canonical/atoms.js";
import { expandPower, multiply, rewrite } from "../canonical/product.js";
import { divide, wholePower } from "../canonical/quotient.js";
import * as Terms from "../canonical/terms.js";
import {
  RIGHT_ANGLE,
  cosine,
  sine,
  splitAngle,
} from "../canonical/trigonometry.js";
import * as Rational from "../rational.js";
import { productToSum } from "./productToSum.js";

const { add, addAll, scale, subtract } = Terms;

const isWave = ({ atom, exponent }) =>
  (atom.type === "sin" || atom.type === "cos") &&
  Rational.isInteger(exponent) &&
  exponent.numerator > 0;

const MAX_SQUARES = 8;

const isSquaredWave = (factor) =>
  isWave(factor) && factor.exponent.numerator >= 2;

/** Writes sin² as 1 − cos², or cos² as 1 − sin², wherever that saves terms. */
export const joinSquares = (value) => {
  if (value.length < 2 || !Terms.findFactor(value, isSquaredWave)) return value;
  const squared = value.flatMap(({ factors }) => factors.filter(isSquaredWave));
  const atoms = new Map(squared.map(({ atom }) => [atom.key, atom]));
  if (atoms.size > MAX_SQUARES) return value;
  for (const atom of atoms.values()) {
    const other = (atom.type === "sin" ? cosine : sine)(atom.argument);
    const square = subtract(Terms.ONE, multiply(other, other));
    const joined = rewrite(value, (factor) => {
      const times = factor.exponent.numerator;
      if (
        factor.atom.key !== atom.key ||
        !isSquaredWave(factor) ||
        times > MAX_SQUARES
      )
        return undefined;
      const odd = times % 2 ? Terms.fromAtom(atom) : Terms.ONE;
      return multiply(odd, expandPower(square, times >> 1));
    });
    if (joined.length < value.length) return joinSquares(joined);
  }
  return value;
};

const isEvenPowerOfAngle = ({ atom, exponent }) =>
  atom.multiple !== undefined &&
  exponent.denominator === 1 &&
  typeof exponent.numerator === "number" &&
  exponent.numerator % 2 === 0 &&
  Math.abs(exponent.numerator) <= MAX_SQUARES;

/** The square of a sine, cosine or tangent, if the double angle is a school angle. */
const knownSquare = ({ type, argument }) => {
  const double = cosine(add(argument, argument));
  if (!Terms.hasOnly(double, isRadical)) return undefined;
  const [above, below] = [subtract(Terms.ONE, double), add(Terms.ONE, double)];
  if (type === "tan") return divide(above, below);
  return scale(type === "sin" ? above : below, Rational.HALF);
};

/** sin² 22.5° is (2 − √2)/4. */
export const withKnownSquares = (value) =>
  Terms.findFactor(value, isEvenPowerOfAngle)
    ? rewrite(value, (factor) => {
        const square = isEvenPowerOfAngle(factor) && knownSquare(factor.atom);
        return square && wholePower(square, factor.exponent.numerator / 2);
      })
    : value;

export const withoutTangents = (value) =>
  rewrite(value, (factor) => {
    const { type, argument } = factor.atom;
    if (type !== "tan" || !Rational.isInteger(factor.exponent))
      return undefined;
    const ratio = divide(sine(argument), cosine(argument));
    return wholePower(ratio, factor.exponent.numerator);
  });

/** A cosine with the multiple of π taken out of its angle. */
const splitCosine = (angle) => {
  const { multiple, rest } = splitAngle(angle);
  const shift = scale(PI, multiple);
  return subtract(
    multiply(cosine(rest), cosine(shift)),
    multiply(sine(rest), sine(shift)),
  );
};

const lineariseProduct = (factors) => {
  const { type, terms } = productToSum(
    factors.map(({ atom, exponent }) => ({
      type: atom.type,
      count: Number(exponent.numerator),
    })),
  );
  const phase = type === "cos" ? Terms.ZERO : RIGHT_ANGLE;
  return addAll(
    terms.map(({ multiples, weight }) => {
      const angles = multiples.flatMap((times, i) =>
        times ? [scale(factors[i].atom.argument, Rational.of(times))] : [],
      );
      return scale(splitCosine(subtract(addAll(angles), phase)), weight);
    }),
  );
};

/** Turns products of sines and cosines into sums, in which identities cancel. */
export const linearise = (value) =>
  addAll(
    Terms.groupBy(value, Terms.factorsWhere(isWave)).map(({ shared, rest }) =>
      multiply(rest, lineariseProduct(shared.factors)),
    ),
  );
