// For a value that is not written as a fraction. False means "not proven".
import { isRadical, mayHide } from "../canonical/atoms.js";
import { isDivisor } from "../canonical/cancel.js";
import { commonFactors, divideByFactors } from "../canonical/quotient.js";
import * as Terms from "../canonical/terms.js";

const isOpen = (value) => !Terms.findFactor(value, mayHide);

/** A fraction plus a multiple of sin 20°, or of a function of an algebraic number (Lindemann). */
const isOneFunction = (value) => {
  const others = value.filter(({ key }) => key !== "");
  const atom = others.length === 1 && Terms.loneAtom(others[0]);
  if (!atom || atom.type === "group") return false;
  return atom.multiple !== undefined || Terms.hasOnly(atom.argument, isRadical);
};

/** A quotient of sums is a fraction only if they are proportional: ln 3 and ln 2 + ln 5 are not. */
const isUnevenQuotient = (value) => {
  const divisors = commonFactors(value).filter(isDivisor);
  const above = divideByFactors(value, divisors);
  const below = divideByFactors(Terms.ONE, divisors);
  return isOpen(above) && isOpen(below) && !Terms.proportion(above, below);
};

export const isIrrational = (value) =>
  isOpen(value) || isOneFunction(value) || isUnevenQuotient(value);
