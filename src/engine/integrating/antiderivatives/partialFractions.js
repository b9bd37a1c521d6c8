import { integer } from "../../expr.js";
import * as Integer from "../../numbers/integer.js";
import * as Rational from "../../numbers/rational.js";
import { factorPolynomial } from "../../polynomials/factor.js";
import * as Polynomial from "../../polynomials/polynomial.js";
import { toRationalFunction } from "../../polynomials/rationalFunction.js";
import { X, over, plus, raised, times } from "../../trees/build.js";

const { degree, divideExactly, lead } = Polynomial;
const { ZERO, add, divide, multiply, of, subtract } = Rational;

const termsOf = (rationals) =>
  rationals.flatMap((c, n) =>
    Rational.isZero(c) ? [] : times(Rational.toExpr(c), raised(X, integer(n))),
  );

const asRationals = (p) => p.map((c) => of(c));

/** [r, s] for which p leaves r + sx when divided by `factor`, of degree 1 or 2. */
const remainderOf = (p, factor) => {
  const [c, b] = factor.map((it) => of(it, lead(factor)));
  return p.reduceRight(
    ([r, s], next) =>
      degree(factor) === 1
        ? [subtract(of(next), multiply(r, c)), ZERO]
        : [subtract(of(next), multiply(s, c)), subtract(r, multiply(s, b))],
    [ZERO, ZERO],
  );
};

/** The A of lower degree than `factor` for which that divides `top` − A·`rest`. */
const numeratorOver = (factor, top, rest) => {
  const [c, b] = factor.map((it) => of(it, lead(factor)));
  const [[p, q], [r, s]] = [top, rest].map((it) => remainderOf(it, factor));
  const t = subtract(r, multiply(s, b));
  const determinant = add(multiply(r, t), multiply(multiply(s, s), c));
  return [
    add(multiply(p, t), multiply(multiply(q, s), c)),
    subtract(multiply(q, r), multiply(p, s)),
  ].map((it) => divide(it, determinant));
};

/**
 * A quotient of polynomials as terms cxⁿ and cxⁿ/Qᵏ, where each Q has degree 1
 * or 2 and n is less than that. Undefined for any other tree.
 */
export const partialFractionsOf = (expr) => {
  const fraction = toRationalFunction(expr, X.name);
  if (!fraction) return undefined;
  let { numerator: top, denominator: bottom } = fraction;
  const factors = factorPolynomial(bottom);
  if (factors.some(({ polynomial }) => degree(polynomial) > 2))
    return undefined;

  const terms = [];
  for (const { polynomial, multiplicity } of factors) {
    const written = plus(...termsOf(asRationals(polynomial)));
    for (let k = multiplicity; k > 0; k--) {
      const rest = divideExactly(bottom, Polynomial.power(polynomial, k));
      const above = numeratorOver(polynomial, top, rest);
      for (const term of termsOf(above))
        terms.push(over(term, raised(written, integer(k))));
      const unit = Integer.lcm(above[0].denominator, above[1].denominator);
      const whole = above.map((it) => multiply(it, of(unit)).numerator);
      const left = Polynomial.subtract(
        Polynomial.scale(top, unit),
        Polynomial.multiply(Polynomial.trim(whole), rest),
      );
      top = left.length ? divideExactly(left, polynomial) : left;
      bottom = Polynomial.scale(divideExactly(bottom, polynomial), unit);
    }
  }
  return terms.concat(termsOf(top.map((c) => of(c, bottom[0]))));
};
