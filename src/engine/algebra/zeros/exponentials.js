import * as Expr from "../../expr.js";
import * as Value from "../../numbers/value.js";
import { canonicalRing } from "../symbolic/canonical.js";
import * as Fraction from "../symbolic/fraction.js";
import { exponentialKernel, lnOfSize } from "../symbolic/functions.js";
import { exponentOf, indexesOfType } from "../symbolic/relations.js";
import { kernelsOf, toFraction } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writeFraction, writePolynomial } from "../symbolic/write.js";
import { ratioValue, rationalRatio, wholeProportion } from "../values.js";
import { zerosInOneKernel } from "./oneKernel.js";
import { restrict, UNKNOWN } from "./pieces.js";

const MAX_MULTIPLE = 1000;

/**
 * The fractions as small whole `multiples` of one `unit`, if they are. The last
 * is not zero.
 */
export const commonUnit = (fractions) => {
  const last = fractions[fractions.length - 1];
  const multiples = wholeProportion(
    fractions.map((f) => Fraction.ratio(f, last)),
  );
  if (!multiples?.every((it) => it < MAX_MULTIPLE && it > -MAX_MULTIPLE))
    return undefined;
  const sign = Fraction.leadSign(last);
  const times = sign * multiples[multiples.length - 1];
  return {
    multiples: multiples.map((it) => sign * it),
    unit: Fraction.scale(last, ratioValue(1, times)),
  };
};

/** Divided by its first term, 4ˣ − 5·6ˣ + 6·9ˣ is a polynomial in (3/2)ˣ. */
export const zerosWithExponentials = (search, ring, p) => {
  const kernels = Sparse.kernelsIn(p);
  const exponents = p.map((term) => exponentOf(ring, term, kernels));
  const common = commonUnit(
    exponents.map((exponent) => Fraction.subtract(exponent, exponents[0])),
  );
  if (!common) return [UNKNOWN];
  const kernel = exponentialKernel(ring, common.unit);
  const lowest = Math.min(...common.multiples);
  const terms = p.map(({ coefficient }, i) => ({
    powers: Sparse.withPower([], kernel, common.multiples[i] - lowest),
    coefficient,
  }));
  return zerosInOneKernel(search, ring, Sparse.collect(terms));
};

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
  const pointsWhere = (pieces, expr, relation) =>
    restrict(
      // A negative base is defined only at scattered points, which fill no stretch.
      pieces.map((piece) => (piece.point ? piece : UNKNOWN)),
      { expr, relation },
      search.name,
    );
  return [
    ...pointsWhere(
      search.preimage(left, Value.ZERO),
      Expr.negate(Expr.node("abs", right)),
      "nonNegative",
    ),
    ...pointsWhere(
      search.zerosIn(ring, Fraction.subtract(a, b).top),
      Expr.product([left, right]),
      "positive",
    ),
  ];
};
