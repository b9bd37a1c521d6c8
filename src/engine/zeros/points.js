// A point on the number line is { value, root }: a Value if it has a closed
// form, a root from `realRoots` if it came from a polynomial, or both.
import { ifDefined } from "../domains/domain.js";
import { allows } from "../domains/guards.js";
import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import { around } from "../points/interval.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { closedForm, closedRoots } from "../polynomials/closedForm.js";
import { fromRationals } from "../polynomials/polynomial.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { realRoots } from "../polynomials/realRoots.js";
import {
  compareRoots,
  rootBounds,
  rootToNumber,
  signAtRoot,
} from "../polynomials/root.js";
import { compareValues, rationalRatio } from "../polynomials/values.js";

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

/** Rationals [low, high] around a point. */
export const boundsOf = ({ value, root }, bits = PRECISIONS[0]) => {
  if (root) return rootBounds(root, bits);
  const { low, high } = Value.enclose(value, bits);
  return [low, high];
};

/** { order, gap }: how two unequal points lie, and Rationals [low, high] between them. */
export const separate = (a, b) => {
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

export const valueIfDefined = (expr, values) =>
  ifDefined(() => Value.fromExpr(expr, values));

const signByInterval = (expr, root) => {
  const x = Real.fromInterval(around(rootToNumber(root)));
  const height = valueAt(prepare(expr), x);
  return height ? height.sign || giveUp() : undefined;
};

const signAt = (expr, name, { value, root }) => {
  if (value) {
    const result = valueIfDefined(expr, { [name]: value });
    return result && signOrGiveUp(result);
  }
  const fraction = toRationalFunction(expr, name);
  if (!fraction) return signByInterval(expr, root);
  const { numerator, denominator, excluded } = fraction;
  if (excluded.some((p) => signAtRoot(p, root) === 0)) return undefined;
  return signAtRoot(numerator, root) * signAtRoot(denominator, root);
};

/** `condition` is { expr, relation }, as in `domainConditions`. */
export const holdsAt = (condition, name, point) => {
  const sign = signAt(condition.expr, name, point);
  if (sign !== undefined && allows(condition, sign)) return true;
  return condition.isPartial && sign !== undefined ? giveUp() : false;
};
