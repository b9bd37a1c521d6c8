import * as Rational from "../../numbers/rational.js";
import { FUNCTIONS } from "../../trees/functions.js";
import * as Product from "./product.js";
import { writeTerms } from "./write.js";

const factorOfHighest = (terms, kernel) => {
  const exponentIn = (term) => Product.exponentOf(term, kernel);
  const highest = terms.map(exponentIn).sort(Rational.compare).pop();
  const inverse = Product.fromBase(kernel, Rational.negate(highest));
  return terms
    .filter((term) => Rational.equals(exponentIn(term), highest))
    .map((term) => Product.multiply(term, inverse));
};

/** The exponentials and roots in a term, which come back in its derivative. */
const kindOf = ({ powers }) =>
  Product.keyOfPowers(
    powers
      .map(({ base, exponent }) => ({
        base,
        exponent:
          base.expr.type === "power" && !base.inner
            ? exponent
            : Rational.subtract(exponent, Rational.floor(exponent)),
      }))
      .filter(({ exponent }) => !Rational.isZero(exponent)),
  );

/**
 * For a sum g, a divisor d such that the derivative of g/d is simpler than g:
 * Q for P + Q·ln u, Q·e^u for P + Q·e^u, and Q·√u for P + Q·√u.
 */
export const simplifyingDivisor = ({ terms = [] }) => {
  const logarithm = terms
    .flatMap(({ powers }) => powers)
    .find(({ base }) => FUNCTIONS[base.expr.type]?.hasAlgebraicSlope);
  if (logarithm) return writeTerms(factorOfHighest(terms, logarithm.base));
  const kind = terms.map(kindOf).find(Boolean);
  return kind && writeTerms(terms.filter((term) => kindOf(term) === kind));
};
