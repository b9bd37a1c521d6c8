// A point on the number line is { value, root }: a Value if it has a closed
// form, a root from `realRoots` if it came from a polynomial, or both.
import { allows } from "../../calculus/guards.js";
import { signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { attempt, giveUp } from "../../outcome.js";
import { closedForm, closedRoots } from "../closedForm.js";
import { fromRationals } from "../integer/polynomial.js";
import { realRoots } from "../integer/realRoots.js";
import { compareRoots, rootBounds, signAtRoot } from "../integer/root.js";
import { toRationalFunction } from "../rationalFunction.js";
import { compareValues, rationalRatio } from "../values.js";

const PRECISIONS = [16, 64, 256, 1024];

export const rootPoints = (polynomial) =>
  realRoots(polynomial).map((root) => ({ root, value: closedForm(root) }));

/** The real roots of a polynomial with Values for coefficients. */
export const polynomialPoints = (coefficients) => {
  const lead = coefficients[coefficients.length - 1];
  const ratios = coefficients.map((c) => rationalRatio(c, lead));
  if (!ratios.includes(undefined)) return rootPoints(fromRationals(ratios));
  return (closedRoots(coefficients) ?? giveUp()).map((value) => ({ value }));
};

const boundsOf = ({ value, root }, bits) => {
  if (root) return rootBounds(root, bits);
  const { low, high } = Value.enclose(value, bits);
  return [low, high];
};

/** { order, gap }: how two unequal points lie, and Rationals [low, high] between them. */
const separate = (a, b) => {
  for (const bits of PRECISIONS) {
    const [[aLow, aHigh], [bLow, bHigh]] = [a, b].map((it) =>
      boundsOf(it, bits),
    );
    if (Rational.compare(aHigh, bLow) < 0)
      return { order: -1, gap: [aHigh, bLow] };
    if (Rational.compare(bHigh, aLow) < 0)
      return { order: 1, gap: [bHigh, aLow] };
  }
  return giveUp();
};

export const comparePoints = (a, b) => {
  if (a.root && b.root) return compareRoots(a.root, b.root);
  return a.value && b.value
    ? compareValues(a.value, b.value)
    : separate(a, b).order;
};

/** Ascending and without repeats. */
export const inOrder = (points) =>
  [...points]
    .sort(comparePoints)
    .filter((point, i, all) => i === 0 || comparePoints(all[i - 1], point));

const wholeAbove = (ratio) => Rational.add(Rational.floor(ratio), Rational.ONE);

const wholeBelow = (ratio) =>
  Rational.negate(wholeAbove(Rational.negate(ratio)));

const rationalBetween = (left, right) => {
  if (!left)
    return right ? wholeBelow(boundsOf(right, PRECISIONS[0])[0]) : Rational.ONE;
  if (!right) return wholeAbove(boundsOf(left, PRECISIONS[0])[1]);
  const [low, high] = separate(left, right).gap;
  for (let grid = Rational.ONE; ; grid = Rational.add(grid, grid)) {
    const next = Rational.divide(
      wholeAbove(Rational.multiply(low, grid)),
      grid,
    );
    if (Rational.compare(next, high) < 0) return next;
  }
};

/** A simple point strictly between two others; a missing one is infinitely far. */
export const pointBetween = (left, right) => ({
  value: Value.fromRational(rationalBetween(left, right)),
});

/** What `work` returns, or undefined if it meets something that has no value. */
export const ifDefined = (work) => {
  const outcome = attempt(() => ({ result: work() }));
  const isUndefined = ["domain", "divisionByZero"].includes(outcome.error);
  return isUndefined ? undefined : (outcome.result ?? giveUp());
};

export const valueIfDefined = (expr, values) =>
  ifDefined(() => Value.fromExpr(expr, values));

const signAt = (expr, name, { value, root }) => {
  if (value) {
    const result = valueIfDefined(expr, { [name]: value });
    return result && signOrGiveUp(result);
  }
  const { numerator, denominator, excluded } =
    toRationalFunction(expr, name) ?? giveUp();
  if (excluded.some((p) => signAtRoot(p, root) === 0)) return undefined;
  return signAtRoot(numerator, root) * signAtRoot(denominator, root);
};

/** `condition` is { expr, relation }, as in `domainConditions`. */
export const holdsAt = (condition, name, point) => {
  const sign = signAt(condition.expr, name, point);
  if (sign !== undefined && allows(condition, sign)) return true;
  return condition.isPartial && sign !== undefined ? giveUp() : false;
};
