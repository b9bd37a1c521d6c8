import { mayCancelUnseen } from "../canonical/atoms.js";
import {
  cancelDivisors,
  joinNestedRoots,
  separateBases,
} from "../canonical/cancel.js";
import { estimateTerm } from "../canonical/estimate.js";
import { guessesAt, PLAIN_SHAPES } from "../canonical/guesses.js";
import * as Terms from "../canonical/terms.js";
import { SMALL_PRIME_LIMIT } from "../primes.js";
import { joinSquares, withKnownSquares } from "./trigIdentities.js";
import { isProvenZero } from "./zero.js";

const FLOAT_ERROR = 1e-13;

const guessSum = (terms) => {
  const floats = terms.map(estimateTerm);
  const total = floats.reduce((a, b) => a + b);
  const error = FLOAT_ERROR * floats.reduce((a, b) => a + Math.abs(b), 0);
  return guessesAt(total, error, PLAIN_SHAPES)[0];
};

/** The value with a simple number in the place of `terms`, if they are proven to equal it. */
const replaceByGuess = (value, terms) => {
  const guess = guessSum(terms);
  const excess = guess && Terms.subtract(terms, guess);
  return excess && isProvenZero(excess)
    ? Terms.subtract(value, excess)
    : undefined;
};

const recognise = (value) => {
  const hiding = value.filter(({ factors }) => factors.some(mayCancelUnseen));
  if (hiding.length === 0) return value;
  const isLone =
    hiding.length === 1 &&
    hiding[0].factors.filter(mayCancelUnseen).length === 1;
  return (
    (!isLone && replaceByGuess(value, hiding)) ||
    (hiding.length < value.length && replaceByGuess(value, value)) ||
    value
  );
};

const needsCare = ({ atom }) =>
  atom.mayCancelUnseen || atom.base > SMALL_PRIME_LIMIT;

/** The simplest form of a value that arithmetic term by term has produced. */
export const tidy = (value) => {
  if (!Terms.findFactor(value, needsCare)) return value;
  // Every rule below joins two atoms, or changes a power.
  if (value.length === 1 && Terms.loneAtom(value[0])) return value;
  const separated = separateBases(value);
  if (!Terms.findFactor(separated, mayCancelUnseen)) return separated;
  const joined = joinSquares(withKnownSquares(joinNestedRoots(separated)));
  return recognise(cancelDivisors(joined));
};
