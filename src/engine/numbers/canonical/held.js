// A held atom is a number that is known by its enclosures alone: a long power,
// a sum of many terms, an integral, a probability.
import { toText } from "../../notation/toText.js";
import { spend } from "../../outcome.js";
import * as Interval from "../intervals/interval.js";
import { heldAtom } from "./atoms.js";
import { findFactor, fromAtom } from "./terms.js";

const isOrHasHeld = ({ atom }) =>
  atom.mayHide && (atom.held !== undefined || holdsAny(atom.argument));

/** Whether the value has no closed form. */
export const holdsAny = (value) => findFactor(value, isOrHasHeld) !== undefined;

/** The value of `tree`, of which `enclose(bits)` gives an interval. */
export const hold = (tree, enclose, traits) => {
  const text = toText(tree);
  spend(text.length >> 3);
  return fromAtom(heldAtom(text, { write: () => tree, enclose, ...traits }));
};

/** The same, where more bits do not give a narrower interval without end. */
export const held = (tree, enclose) => hold(tree, enclose, { isLoose: true });

const FLOAT_BITS = 64;

const intervalAt = (end) => {
  if (end.denominator) return Interval.fromRational(end, 2 * FLOAT_BITS);
  return Interval.fromFloat(end);
};

/** The same, for a value from `low` to `high`: two floats or two Rationals. */
export const heldBetween = (tree, low, high) => {
  const interval = Interval.between(intervalAt(low), intervalAt(high));
  return held(tree, () => interval);
};
