// A factor is a base together with what one search has learned about it. Each
// fact is worked out once, when first asked for.
import * as Integer from "../numbers/integer.js";
import { signOrGiveUp } from "../numbers/operations/arithmetic.js";
import * as Rational from "../numbers/rational.js";
import { spend, unlessStopped } from "../outcome.js";
import * as Point from "../points/point.js";
import { simplifyingDivisor } from "../points/products/divisor.js";
import {
  factorise,
  isEvenRoot,
  withSameSign,
} from "../points/products/factorise.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { X, minus, times } from "../trees/build.js";
import { differentiate } from "../trees/differentiate.js";
import { isWave } from "../trees/shapes.js";
import { zeroSet } from "../zeros/zeroSet.js";
import { rootsOf } from "./polynomials.js";

const ROOT_STEPS = 80_000;
const CLOSED_FORM_STEPS = 30_000;
// Past these powers, following derivatives is cheaper than factoring.
const MAX_POWER = 40;
const MAX_POWER_OF_SUM = 16;
const SLOPE_STEPS = 40_000;

/** Remembers what `work` returns; running out of its own steps counts as undefined. */
const once = (work, steps) => {
  let outcome;
  return () => {
    if (outcome) return outcome.fact;
    const fact = unlessStopped(work, steps);
    // If the caller's steps ran out instead, this stops it, and the next one tries again.
    spend(0);
    outcome = { fact };
    return fact;
  };
};

const isHigh = ({ base, exponent }) =>
  exponent.numerator > (base.terms ? MAX_POWER_OF_SUM : MAX_POWER);

const hasHighPower = ({ terms = [] }) =>
  terms.some(({ powers }) => powers.some(isHigh));

const rootsOfBase = (base, search) => {
  if (hasHighPower(base)) return undefined;
  const { numerator, excluded } = toRationalFunction(base.expr, X.name) ?? {};
  const isPolynomial = numerator?.length > 0 && excluded.length === 0;
  return isPolynomial ? rootsOf(numerator, search) : undefined;
};

const familyOf = (power) => {
  const { expr, inner, terms, key } = power.base;
  if (terms && isHigh(power)) return key;
  if (inner || expr.type === "variable" || expr.type === "sum")
    return "algebraic";
  return isWave(expr) ? "wave" : expr.type;
};

/** No method solves x + sin x or (1 + x)⁴⁰ − 90x, and trying costs time. */
const isMixed = ({ terms = [] }) =>
  new Set(terms.flatMap(({ powers }) => powers.map(familyOf))).size > 1;

const closedFormsOf = (base, window) => {
  if (isMixed(base)) return undefined;
  const isBounded = !window.from.infinity && !window.to.infinity;
  const found = zeroSet(base.expr, X.name, isBounded ? window : undefined);
  const zeros = found.points.map((zero) => ({
    ...Point.enclosed(zero),
    sources: [base],
  }));
  return { ...found, zeros };
};

const slopeOf = (expr) => differentiate(expr, X.name);

const reductionOf = (base, search) => {
  const divisor = simplifyingDivisor(base);
  if (!divisor) return undefined;
  const slope = minus(
    times(slopeOf(base.expr), divisor),
    times(base.expr, slopeOf(divisor)),
  );
  return [divisor, slope].map((expr) => signedFactorsOf(expr, search));
};

const factorOf = (base, search) => {
  if (!search.factors.has(base.key))
    search.factors.set(base.key, {
      base,
      range: search.rangeOf(base),
      roots: once(() => rootsOfBase(base, search), ROOT_STEPS),
      closedForms: once(
        () => closedFormsOf(base, search.window),
        CLOSED_FORM_STEPS,
      ),
      slope: once(
        () => signedFactorsOf(slopeOf(base.expr), search),
        SLOPE_STEPS,
      ),
      reduction: once(() => reductionOf(base, search), SLOPE_STEPS),
    });
  return search.factors.get(base.key);
};

/**
 * What decides the sign of a formula on spans where it is smooth: a constant
 * `sign`, and `parts` { factor, isSquared, mayVanish }. On such spans its
 * even roots and exponentials are positive and its denominators are not zero.
 */
export const signedFactorsOf = (formula, search) => {
  const parts = [];
  let sign = 1;
  const gather = ({ coefficient, powers }, outer) => {
    const ownSign = signOrGiveUp(coefficient);
    sign = sign * (outer.isSquared ? Math.abs(ownSign) : ownSign) || 0;
    for (const { base, exponent } of powers) {
      if (isEvenRoot(exponent) || base.expr.type === "power") continue;
      const isCount = Rational.isInteger(exponent) && exponent.numerator > 0;
      const part = {
        isSquared: outer.isSquared || !Integer.isOdd(exponent.numerator),
        mayVanish: outer.mayVanish && isCount,
      };
      if (part.isSquared && !part.mayVanish) continue;
      const simpler = withSameSign(base);
      if (simpler) gather(simpler, part);
      else parts.push({ ...part, factor: factorOf(base, search) });
    }
  };
  gather(factorise(formula), { isSquared: false, mayVanish: true });
  return { sign, parts };
};
