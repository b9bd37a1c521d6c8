import { ratioValue, wholeProportion } from "../polynomials/values.js";
import * as Fraction from "../symbolic/fraction.js";
import { exponentialKernel } from "../symbolic/functions.js";
import { exponentOf } from "../symbolic/relations.js";
import * as Sparse from "../symbolic/sparse.js";
import { zerosInOneKernel } from "./oneKernel.js";
import { UNKNOWN } from "./pieces.js";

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
