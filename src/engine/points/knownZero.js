import * as Rational from "../numbers/rational.js";
import { attempt } from "../outcome.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { signAtRoot } from "../polynomials/root.js";
import { X } from "../trees/build.js";
import { factorise, withSameSign } from "./products/factorise.js";
import { isWrittenZero } from "./products/product.js";

const STEPS = 30_000;

const vanishes = (base, point) => {
  if (point.sources.some(({ key }) => key === base.key)) return true;
  const simpler = base.inner ?? withSameSign(base);
  if (simpler) return hasVanishingFactor(simpler, point);
  const fraction = point.root && toRationalFunction(base.expr, X.name);
  return Boolean(fraction) && signAtRoot(fraction.numerator, point.root) === 0;
};

const hasVanishingFactor = (product, point) =>
  isWrittenZero(product) ||
  product.powers.some(
    ({ base, exponent }) =>
      Rational.sign(exponent) > 0 && vanishes(base, point),
  );

/** Whether `expr`, which is defined at `point`, has a factor that the point was found as a zero of. */
export const isKnownZero = (expr, point) =>
  attempt(() => hasVanishingFactor(factorise(expr), point), STEPS) === true;
