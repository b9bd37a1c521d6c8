import * as Rational from "../rational.js";
import { denest } from "./denest.js";
import { assemble, multiply } from "./product.js";
import { factorOutPositive, wholePower } from "./quotient.js";
import { powerOfRational } from "./radicals.js";
import * as Terms from "./terms.js";

const powerOfProduct = ({ coefficient, factors }, exponent) =>
  multiply(
    powerOfRational(coefficient, exponent),
    assemble(Rational.ONE, Terms.raiseFactors(factors, exponent)),
  );

/** A positive value to a Rational power other than 0. */
export const rationalPower = (value, exponent) => {
  if (Rational.isInteger(exponent))
    return wholePower(value, exponent.numerator);
  const ratio = Terms.asRational(value);
  if (ratio) return powerOfRational(ratio, exponent);
  const found = value.length > 1 && denest(value, exponent.denominator);
  return found
    ? rationalPower(
        found.root,
        Rational.multiply(exponent, Rational.of(found.index)),
      )
    : powerOfProduct(factorOutPositive(value), exponent);
};

export const squareRoot = (value) => rationalPower(value, Rational.HALF);
