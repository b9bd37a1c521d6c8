import { domainConditions } from "../domains/domain.js";
import * as Value from "../numbers/value.js";
import * as Fraction from "../symbolic/fraction.js";
import { createRing, toFraction } from "../symbolic/ring.js";
import { isConstant } from "../trees/shapes.js";
import { samplePoints } from "../zeros/samples.js";

/**
 * Whether all `exprs` are multiples of one polynomial in several letters that
 * takes both signs. Its zeros then part the plane, so there are infinitely many.
 */
export const isOneCurve = (exprs, names) => {
  if (names.length < 2) return false;
  const ring = createRing(names);
  const [first, ...others] = exprs.map((expr) => toFraction(ring, expr));
  const isPolynomial =
    ring.kernels.length === names.length &&
    exprs.flatMap(domainConditions).every(({ expr }) => isConstant(expr));
  if (!isPolynomial) return false;
  const signs = samplePoints(names).map((point) =>
    Value.decideSign(Value.fromExpr(exprs[0], point)),
  );
  return (
    signs.includes(-1) &&
    signs.includes(1) &&
    others.every((other) => Fraction.ratio(other, first))
  );
};
