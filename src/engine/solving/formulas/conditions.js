import * as Expr from "../../expr.js";
import { signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import * as Value from "../../numbers/value.js";
import { unlessStopped } from "../../outcome.js";
import { lettersOf } from "../../reading/readChecked.js";
import { canonicalRing } from "../../symbolic/canonical.js";
import { splitFraction } from "../../symbolic/functions.js";
import { toFraction } from "../../symbolic/ring.js";
import {
  hasNoRealRoot,
  isPlainlyNonZero,
  termwiseSign,
} from "../../symbolic/signs.js";
import { writeFactors } from "../../symbolic/write.js";
import { nonZero } from "../../trees/conditions.js";
import { isConstant } from "../../trees/shapes.js";
import { asFraction, plusFirst, tidy } from "./tidy.js";

const ALL_SIGNS = [-1, 0, 1];
const SIGN_STEPS = 10_000;

const signsByForm = (expr) => {
  const ring = canonicalRing(lettersOf([expr]));
  const { top, bottom } = toFraction(ring, expr);
  const signOf = (p) =>
    hasNoRealRoot(p) ? signOrGiveUp(p[0].coefficient) : termwiseSign(ring, p);
  if (top.length === 0) return [0];
  const sign = signOf(top) * signOf(bottom);
  if (!sign) return ALL_SIGNS;
  return isPlainlyNonZero(ring, top) || hasNoRealRoot(top) ? [sign] : [0, sign];
};

/** The signs that a tree can have where it is defined. */
const possibleSigns = (expr) =>
  isConstant(expr)
    ? [signOrGiveUp(Value.fromExpr(expr))]
    : (unlessStopped(() => signsByForm(expr), SIGN_STEPS) ?? ALL_SIGNS);

const startsWithMinus = ({ type, args }) =>
  type === "negate" || (type === "sum" && startsWithMinus(args[0]));

/** The condition that `sign` × `expr` has `signs`. 25 − x² ≥ 0 reads better than x² − 25 ≤ 0. */
const facingUp = (expr, signs, sign, options) => {
  const turned = ALL_SIGNS.filter((it) => signs.includes(it * sign));
  const opposite = turned.includes(-1) && tidy(Expr.negate(expr), options);
  return opposite && !startsWithMinus(opposite)
    ? { expr: opposite, signs: ALL_SIGNS.filter((it) => turned.includes(-it)) }
    : { expr: tidy(expr, options), signs: turned };
};

/** The same demand in conditions without numbers and factors of known sign. */
export const takeApart = ({ expr, signs }, options) => {
  const { ring, fraction } = asFraction(expr, options);
  if (fraction.top.length === 0) return [{ expr: Expr.ZERO, signs }];
  const { constant, factors } = splitFraction(fraction);
  const write = (parts) => plusFirst(writeFactors(ring, Value.ONE, parts));
  const alone = (part) => write([{ ...part, multiplicity: 1 }]);
  let sign = signOrGiveUp(constant);
  const open = factors.filter((part) => {
    const [known, ...others] = possibleSigns(alone(part));
    if (!known || others.length) return true;
    sign *= known ** part.multiplicity;
    return false;
  });
  const above = open.filter(({ multiplicity }) => multiplicity > 0);
  if (signs.length === 2 && !signs.includes(0))
    return above.map(alone).map(nonZero);
  if (signs.includes(0)) {
    const mustVanish = signs.length === 1;
    return [facingUp(write(mustVanish ? above : open), signs, sign, options)];
  }
  const odd = open.filter(({ multiplicity }) => multiplicity % 2);
  return [
    ...above
      .filter((it) => !odd.includes(it))
      .map(alone)
      .map(nonZero),
    { ...facingUp(write(odd), signs, sign, options), nonZeros: odd.map(alone) },
  ];
};

/**
 * Few plain conditions that say the same, or null if they cannot all hold.
 * Each of `conditions` comes from `takeApart`, and is defined where those before it hold.
 */
export const joinConditions = (conditions) => {
  const kept = [];
  const implied = [];

  for (const { expr, signs, nonZeros = [] } of conditions) {
    implied.push(...nonZeros);
    const earlier = kept.find((it) => Expr.isSameTree(it.expr, expr));
    const possible = earlier?.signs ?? possibleSigns(expr);
    const left = signs.filter((sign) => possible.includes(sign));
    if (left.length === 0) return null;
    if (earlier) earlier.signs = left;
    else if (left.length < possible.length) kept.push({ expr, signs });
  }
  const isImplied = ({ expr, signs }) =>
    `${signs}` === "-1,1" && implied.some((it) => Expr.isSameTree(it, expr));
  return kept.filter((it) => !isImplied(it));
};
