import { domainConditions } from "../../domains/domain.js";
import { isSameTree } from "../../expr.js";
import { abs } from "../../numbers/operations/arithmetic.js";
import * as Value from "../../numbers/value.js";
import { attempt } from "../../outcome.js";
import { holdsAt } from "../../points/holdsAt.js";
import { lettersOf } from "../../reading/readChecked.js";
import { canonicalRing } from "../../symbolic/canonical.js";
import * as Fraction from "../../symbolic/fraction.js";
import { splitFraction } from "../../symbolic/functions.js";
import { simplify } from "../../symbolic/relations.js";
import { toFraction } from "../../symbolic/ring.js";
import {
  hasNoRealRoot,
  isPlainlyNonZero,
  termwiseSign,
} from "../../symbolic/signs.js";
import { joinCells } from "../../zeros/cells.js";
import { survey } from "../../zeros/samples.js";

const DEMAND_STEPS = 50_000;

/** One condition as plain demands { isSign, fraction }: not negative, or else not zero. */
const demandsOf = (ring, { expr, signs }) => {
  const f = simplify(ring, toFraction(ring, expr));
  const { constant, factors } = splitFraction(f);
  const nonZero = factors
    .map(({ polynomial }) => polynomial)
    .filter((p) => !isPlainlyNonZero(ring, p) && !hasNoRealRoot(p))
    .map((p) => ({ isSign: false, fraction: Fraction.fromPolynomial(p) }));
  const isAlwaysMet =
    signs.includes(-1) ||
    (factors.every(({ multiplicity }) => multiplicity % 2 === 0) &&
      Value.decideSign(constant) > 0) ||
    termwiseSign(ring, f.top) * termwiseSign(ring, f.bottom) === 1;
  // x³ has the sign of x.
  const lowered = factors.map(({ polynomial, multiplicity }) =>
    Fraction.power(
      Fraction.fromPolynomial(polynomial),
      multiplicity % 2 || multiplicity,
    ),
  );
  const fraction = Fraction.scale(
    Fraction.product(lowered),
    Value.divide(constant, abs(constant)),
  );
  return [
    ...(signs.includes(0) ? [] : nonZero),
    ...(isAlwaysMet ? [] : [{ isSign: true, fraction }]),
  ];
};

const includesAll = (demands, others) =>
  others.every((other) =>
    demands.some(
      ({ isSign, fraction }) =>
        isSign === other.isSign && Fraction.equals(fraction, other.fraction),
    ),
  );

/** Whether both trees plainly put the same demands on their letters. */
export const haveSameDemands = (sides) =>
  isSameTree(...sides) ||
  attempt(() => {
    const conditions = sides.map(domainConditions);
    if (conditions.every((list) => list.length === 0)) return true;
    if (conditions.flat().some(({ isPartial }) => isPartial)) return false;
    const ring = canonicalRing(lettersOf(sides));
    const [left, right] = conditions.map((list) =>
      list.flatMap((condition) => demandsOf(ring, condition)),
    );
    return includesAll(left, right) && includesAll(right, left);
  }, DEMAND_STEPS) === true;

/**
 * For two trees in one letter: the points and stretches where just one is
 * defined, and whether there `isOverlap`. Undefined if that cannot be found.
 */
export const compareDomains = (sides, name) => {
  const conditions = sides.map(domainConditions);
  const exprs = conditions.flat().map(({ expr }) => expr);
  const { cells, isExhaustive, isPeriodic } = survey(exprs, name);
  if (!isExhaustive) return undefined;
  const counted = cells.map((cell) => ({
    ...cell,
    defined: conditions.filter((list) =>
      list.every((condition) => holdsAt(condition, cell.sample)),
    ).length,
  }));
  return {
    ...joinCells(counted, ({ defined }) => defined === 1),
    isOverlap: counted.some(({ defined }) => defined === 2),
    isPeriodic,
  };
};

/** Whether `result` may be defined where `input` is not, as 1 is and x/x is not. */
export const mayBeWider = (input, result) => !haveSameDemands([input, result]);
