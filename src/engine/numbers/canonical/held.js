// A held atom is a number that is known by its enclosures alone: a long power,
// a sum of many terms, an integral, a probability.
import { toText } from "../../notation/toText.js";
import { spend } from "../../outcome.js";
import { heldAtom } from "./atoms.js";
import { findFactor, fromAtom } from "./terms.js";

const isOrHasHeld = ({ atom }) =>
  atom.mayCancelUnseen && (atom.held !== undefined || holdsAny(atom.argument));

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
