// The radicand of an arc length is often a square in disguise: √(u²) is |u|.
import { isZeroThroughout } from "../algebra/comparing/zeroThroughout.js";
import { TWO, integer, isSameTree, mapArgs, node } from "../expr.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { factorise } from "../points/products/factorise.js";
import * as Product from "../points/products/product.js";
import { writeProduct } from "../points/products/write.js";
import * as Real from "../points/real.js";
import { factorPolynomial } from "../polynomials/factor.js";
import { fromRationals, lead } from "../polynomials/polynomial.js";
import { piecesOf } from "../signs/pieces.js";
import { minus, plus, raised, times } from "../trees/build.js";
import { isConstant } from "../trees/shapes.js";

const MAX_DEGREE = 16;

/** The Rational coefficients of terms that are powers of one `kernel`, lowest first. */
const coefficientsOf = (terms, kernel) => {
  const coefficients = [];
  for (const term of terms) {
    const { numerator, denominator } = Product.exponentOf(term, kernel);
    const isPower =
      term.powers.every(({ base }) => base.key === kernel.key) &&
      denominator === 1 &&
      numerator >= 0 &&
      numerator <= MAX_DEGREE;
    const ratio = isPower && Value.asRational(term.coefficient);
    if (!ratio) return undefined;
    coefficients[numerator] = ratio;
  }
  return Array.from(coefficients, (it) => it ?? Rational.ZERO);
};

/** A sum's factors as trees, if it is a polynomial in x or in one exponential. */
const factorsOfSum = ({ terms }) => {
  const kernel = terms?.find(({ powers }) => powers.length)?.powers[0].base;
  const coefficients = kernel && coefficientsOf(terms, kernel);
  if (!coefficients) return undefined;
  let scale = lead(coefficients);
  const factors = factorPolynomial(fromRationals(coefficients)).map(
    ({ polynomial, multiplicity }) => {
      const top = Rational.power(Rational.of(lead(polynomial)), multiplicity);
      scale = Rational.divide(scale, top);
      const written = polynomial.map((c, n) =>
        times(integer(c), raised(kernel.expr, integer(n))),
      );
      return raised(plus(...written), integer(multiplicity));
    },
  );
  return [Rational.toExpr(scale), ...factors];
};

/** A tree whose square is `radicand`, or undefined. */
const squareRootOf = (radicand) => {
  const { coefficient, powers } = factorise(radicand);
  const split = powers.map(({ base, exponent }) =>
    raised(
      times(...(factorsOfSum(base) ?? [base.expr])),
      Rational.toExpr(exponent),
    ),
  );
  const square = factorise(times(Value.toExpr(coefficient), ...split));
  const isSquare =
    Value.decideSign(square.coefficient) > 0 &&
    square.powers.some(({ base }) => base.terms) &&
    square.powers.every(
      ({ base, exponent }) =>
        base.exponential ||
        Rational.isInteger(Rational.multiply(exponent, Rational.HALF)),
    );
  const root = isSquare && writeProduct(Product.raise(square, Rational.HALF));
  return root && isZeroThroughout(minus(raised(root, TWO), radicand))
    ? root
    : undefined;
};

const withAbs = (expr) => {
  if (isConstant(expr)) return expr;
  const inner = mapArgs(expr, withAbs);
  if (inner.type !== "power" || !isConstant(inner.args[1])) return inner;
  const [base, exponent] = inner.args;
  const root =
    Real.fromConstant(exponent).rational?.denominator === 2 &&
    squareRootOf(base);
  return root ? raised(node("abs", root), times(TWO, exponent)) : inner;
};

/** The same function on pieces that have such roots written out. */
export function* withoutRootsOfSquares(pieces, search) {
  const plain = [];
  for (const piece of pieces) {
    const formula = yield* search.step(() => {
      const rewritten = withAbs(piece.formula);
      return isSameTree(rewritten, piece.formula) ? undefined : rewritten;
    });
    const parts = formula && (yield* piecesOf(formula, search, piece));
    plain.push(...(parts?.every((part) => part.formula) ? parts : [piece]));
  }
  return plain;
}
