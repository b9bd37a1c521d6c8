// Each rule returns true only for a zero. False means "not proven".
import { attempt } from "../../outcome.js";
import { isAlgebraic, isInverseTrig } from "../canonical/atoms.js";
import { cancelDivisors, separateBases } from "../canonical/cancel.js";
import { exponential, logarithm } from "../canonical/logarithms.js";
import { expandPower, multiply, rewrite } from "../canonical/product.js";
import {
  commonFactors,
  divideByFactors,
  rationalContent,
} from "../canonical/quotient.js";
import { quickSign, searchSign } from "../canonical/signs.js";
import * as Terms from "../canonical/terms.js";
import { sine } from "../canonical/trigonometry.js";
import * as Rational from "../rational.js";
import { linearise, withoutTangents } from "./trigIdentities.js";
import { isAlgebraicZero } from "./separation.js";

const { ONE, add, findFactor, hasOnly, negate, scale, subtract } = Terms;

const PROOF_STEPS = 150_000;
const PROOF_DEPTH = 3;
const CHECK_BITS = 128;
const DEEP_KEY = 500;

/** Multiplies out the sums that were too long to expand. */
const withoutHeldSums = (value) =>
  rewrite(value, ({ atom, exponent }) =>
    atom.type === "group" &&
    exponent.denominator === 1 &&
    exponent.numerator > 0
      ? withoutHeldSums(expandPower(atom.argument, exponent.numerator))
      : undefined,
  );

/** A zero stays one without its common factors, and so without its denominators. */
const multiplyOut = (value) => {
  const opened = withoutTangents(withoutHeldSums(value));
  const common = opened.length > 1 ? commonFactors(opened) : [];
  return common.length === 0
    ? opened
    : multiplyOut(divideByFactors(opened, common));
};

const isTranscendental = (factor) => !isAlgebraic(factor);

const vanishesTermwise = (value) =>
  Terms.groupBy(value, Terms.factorsWhere(isTranscendental)).every(
    ({ rest }) => rest.length > 1 && !quickSign(rest) && isAlgebraicZero(rest),
  );

/** The value scaled so that the terms that pass `test` have whole coefficients. */
const wholeIn = (value, test) => {
  const terms = value.filter((term) => test(Terms.loneAtom(term)));
  return terms.length > 0
    ? scale(value, Rational.invert(rationalContent(terms)))
    : undefined;
};

/** x = 0 when eˣ = 1. */
const vanishesAsLogarithm = (value, prove) => {
  const whole = wholeIn(
    value,
    (atom) => atom?.type === "ln" && atom.mayCancelUnseen,
  );
  return whole && prove(subtract(exponential(whole), ONE));
};

/** x = 0 when sin x = 0 and −1 < x < 1. */
const vanishesAsAngle = (value, prove) => {
  const whole = wholeIn(value, isInverseTrig);
  return (
    whole &&
    quickSign(add(whole, ONE)) === 1 &&
    quickSign(subtract(whole, ONE)) === -1 &&
    prove(sine(whole))
  );
};

const haveOppositeSigns = (a, b) => quickSign(a) * quickSign(b) === -1;

/** a = b when ln a = ln b. */
const vanishesAsPowers = (value, prove) => {
  if (value.length !== 2) return false;
  if (!findFactor(value, ({ atom }) => atom.type === "exp")) return false;
  const [a, b] = value.map((term) => [term]);
  if (!haveOppositeSigns(a, b)) return false;
  const logOfSize = (part) =>
    logarithm(quickSign(part) > 0 ? part : negate(part));
  return prove(subtract(logOfSize(a), logOfSize(b)));
};

/** a + b√c = 0 when a² = b²c and the signs differ. */
const vanishesWhenSquared = (value, prove) => {
  const root = findFactor(
    value,
    ({ atom, exponent }) => atom.type === "group" && exponent.denominator === 2,
  );
  if (!root) return false;
  const a = value.filter((term) =>
    Rational.isInteger(Terms.exponentIn(term, root.atom)),
  );
  const b = subtract(value, a);
  return (
    haveOppositeSigns(a, b) && prove(subtract(multiply(a, a), multiply(b, b)))
  );
};

const RULES = [
  vanishesAsLogarithm,
  vanishesAsAngle,
  vanishesAsPowers,
  vanishesWhenSquared,
];

const proveZero = (value, depth) => {
  const tidied = cancelDivisors(separateBases(value));
  if (tidied.length < 2) return tidied.length === 0;
  // Each step of an iteration such as √(Ans + 2) comes nearer to its limit.
  const isDeep = tidied.some(({ key }) => key.length > DEEP_KEY);
  if (quickSign(tidied, isDeep ? 3 * CHECK_BITS : CHECK_BITS)) return false;
  if (hasOnly(tidied, isAlgebraic) && isAlgebraicZero(tidied)) return true;
  const linear = separateBases(linearise(multiplyOut(tidied)));
  if (vanishesTermwise(linear)) return true;
  const prove = (next) => proveZero(next, depth - 1);
  return depth > 0 && RULES.some((rule) => rule(linear, prove));
};

export const isProvenZero = (value) =>
  value.length === 0 ||
  attempt(() => proveZero(value, PROOF_DEPTH), PROOF_STEPS) === true;

/** −1, 0 or 1; undefined if neither an interval nor a proof settles it. */
export const decideSign = (value) =>
  quickSign(value) ?? (isProvenZero(value) ? 0 : searchSign(value));
