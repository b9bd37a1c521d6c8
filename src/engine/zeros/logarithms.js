import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import {
  ratioValue,
  rationalRatio,
  wholeProportion,
} from "../polynomials/values.js";
import { canonicalRing } from "../symbolic/canonical.js";
import * as Fraction from "../symbolic/fraction.js";
import { lnOfSize } from "../symbolic/functions.js";
import { indexesOfType } from "../symbolic/relations.js";
import { kernelsOf, toFraction } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writeFraction, writePolynomial } from "../symbolic/write.js";
import { positive, zero } from "../trees/conditions.js";
import { restrict, UNKNOWN } from "./pieces.js";

/**
 * A sum of whole multiples of logarithms is the logarithm of a product, which
 * is then the base to the power of the other terms.
 */
export const zerosWithLogarithms = (search, ring, p) => {
  const isLogarithm = (term) => indexesOfType(ring, [term], "log").length > 0;
  const terms = p.filter(isLogarithm);
  const [{ coefficient }] = terms;
  const multiples = wholeProportion(
    terms.map((term) => rationalRatio(term.coefficient, coefficient)),
  );
  if (!multiples || terms.some((term) => Sparse.totalDegree(term) > 1))
    return [UNKNOWN];
  const product = Fraction.product(
    terms.map((term, i) =>
      Fraction.power(kernelsOf(ring, [term])[0].argument, Number(multiples[i])),
    ),
  );
  const exponent = Sparse.scale(
    p.filter((term) => !isLogarithm(term)),
    Value.negate(Value.divide(ratioValue(multiples[0]), coefficient)),
  );
  const size = Expr.node("abs", writeFraction(ring, product));
  const power = Expr.power(ring.logBase, writePolynomial(ring, exponent));
  return search.preimage(Expr.difference(size, power), Value.ZERO);
};

/** Two sides are equal where both are zero, or share their sign and their logarithm. */
export const zerosByLogarithms = (search, left, right) => {
  const ring = canonicalRing([search.name]);
  const [a, b] = [left, right]
    .map((side) => toFraction(ring, side))
    .map((side) => lnOfSize(ring, side));
  const pointsWhere = (pieces, condition) =>
    restrict(
      // A negative base is defined only at scattered points, which fill no stretch.
      pieces.map((piece) => (piece.point ? piece : UNKNOWN)),
      condition,
      search.name,
    );
  return [
    ...pointsWhere(search.preimage(left, Value.ZERO), zero(right)),
    ...pointsWhere(
      search.zerosIn(ring, Fraction.subtract(a, b).top),
      positive(Expr.product([left, right])),
    ),
  ];
};
