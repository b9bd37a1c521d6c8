// An atom is a real number with no simpler form. Atoms with equal keys are equal.
// Only a positive atom gets a fractional exponent, only a non-zero one a negative.
//
//   radical  a whole `base`; its exponent lies between 0 and 1
//   pi
//   group    a positive sum kept whole: under a root, in a divisor, or too long to expand
//   exp ln sin cos tan asin acos atan   that function of `argument`
//   held     a number without a closed form; see `heldAtom`
//
// `mayCancelUnseen` marks atoms that can combine into something simpler unnoticed, as
// in sin²1 + cos²1.
import { isInverse } from "../../notation/functions.js";
import { toText } from "../integer.js";
import { SMALL_PRIME_LIMIT } from "../primes.js";
import * as Rational from "../rational.js";
import {
  ONE,
  fromAtom,
  fromInteger,
  hasOnly,
  keyOf,
  rationalKey,
  scale,
} from "./terms.js";

const atomOf = (type, key, argument, traits) => ({
  type,
  key,
  argument,
  base: traits.base,
  multiple: traits.multiple,
  invert: traits.invert,
  held: traits.held,
  isPositive: traits.isPositive ?? false,
  isAlgebraic: traits.isAlgebraic ?? false,
  mayCancelUnseen: traits.mayCancelUnseen ?? false,
  // Filled in when first needed.
  estimate: undefined,
  enclosure: undefined,
});

export const isRadical = ({ atom }) => atom.type === "radical";
export const isSquareRoot = ({ atom, exponent }) =>
  atom.type === "radical" && exponent.denominator === 2;
export const isAlgebraic = ({ atom }) => atom.isAlgebraic;
export const mayCancelUnseen = ({ atom }) => atom.mayCancelUnseen;
export const isInverseTrig = (atom) => isInverse(atom?.type);

/** Makes the atom of each small base once. */
const byBase = (make) => {
  const made = new Array(SMALL_PRIME_LIMIT).fill(undefined);
  return (base) =>
    base < SMALL_PRIME_LIMIT ? (made[base] ??= make(base)) : make(base);
};

export const radicalAtom = byBase((base) =>
  atomOf("radical", `#${toText(base)}`, undefined, {
    base,
    isPositive: true,
    isAlgebraic: true,
  }),
);

export const integerLogAtom = byBase((base) =>
  atomOf("ln", `ln${toText(base)}`, fromInteger(base), {
    base,
    isPositive: true,
  }),
);

export const functionAtom = (type, argument, isPositive) =>
  atomOf(type, `${type}(${keyOf(argument)})`, argument, {
    isPositive,
    mayCancelUnseen: type !== "exp" || !hasOnly(argument, isRadical),
  });

/** `invert`, if given, returns the reciprocal with a rational denominator. */
export const groupAtom = (argument, invert) =>
  atomOf("group", `(${keyOf(argument)})`, argument, {
    invert,
    isPositive: true,
    isAlgebraic: hasOnly(argument, isAlgebraic),
    mayCancelUnseen: true,
  });

/**
 * `held.enclose(bits)` gives an interval around the number, and `held.write(writeValue)`
 * its tree. It may say that it `isPositive`, and that its interval `isLoose`. If
 * it reads better as another value, `held.written()` gives that instead of a tree.
 */
export const heldAtom = (name, held) => {
  const traits = { held, isPositive: held.isPositive, mayCancelUnseen: true };
  const atom = atomOf("held", `[${name}]`, undefined, traits);
  // No simple number is sought behind it.
  atom.estimate = NaN;
  return atom;
};

export const PI = fromAtom(atomOf("pi", "Pi", undefined, { isPositive: true }));
export const E_ATOM = functionAtom("exp", ONE, true);
export const E = fromAtom(E_ATOM);

/** A function of the acute angle `multiple`·π. cos 20° and sin 70° share a key. */
export const acuteAtom = (type, multiple) => {
  const key =
    type === "cos"
      ? `sin${rationalKey(Rational.subtract(Rational.HALF, multiple))}`
      : `${type}${rationalKey(multiple)}`;
  return atomOf(type, key, scale(PI, multiple), {
    multiple,
    isPositive: true,
    isAlgebraic: true,
    mayCancelUnseen: true,
  });
};
