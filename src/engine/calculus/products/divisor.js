import * as Rational from "../../numbers/rational.js";
import * as Product from "./product.js";
import { writeTerms } from "./write.js";

const WITH_ALGEBRAIC_SLOPE = ["ln", "atan", "asin", "acos"];

/**
 * For a sum g, a divisor d such that the derivative of g/d has less of one
 * logarithm or exponential: Q for P + Q·ln u, and Q·e^u for P + Q·e^u.
 
 */
export const simplifyingDivisor = ({ terms = [] }) => {
  const bases = terms.flatMap(({ powers }) => powers.map(({ base }) => base));
  const logarithm = bases.find((base) =>
    WITH_ALGEBRAIC_SLOPE.includes(base.expr.type),
  );
  const kernel =
    logarithm ??
    bases.find((base) => base.expr.type === "power" && !base.inner);
  if (!kernel) return undefined;

  const exponentIn = (term) => Product.exponentOf(term, kernel);
  const highest = terms.map(exponentIn).sort(Rational.compare).pop();
  const removed = Product.fromBase(
    kernel,
    logarithm ? Rational.negate(highest) : Rational.ZERO,
  );
  return writeTerms(
    terms
      .filter((term) => Rational.equals(exponentIn(term), highest))
      .map((term) => Product.multiply(term, removed)),
  );
};
