import * as Rational from "../numbers/rational.js";
import { attempt, giveUp } from "../outcome.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { readInput } from "../reading/readInput.js";

/** The Rational coefficients of a polynomial in `options.variable`, lowest degree first. */
export const coefficientsOf = (input, options) =>
  attempt(() => {
    const { numerator, denominator, excluded } =
      toRationalFunction(readInput(input, options), options.variable) ??
      giveUp();
    if (excluded.length > 0) giveUp();
    return { exact: numerator.map((c) => Rational.of(c, denominator[0])) };
  });
