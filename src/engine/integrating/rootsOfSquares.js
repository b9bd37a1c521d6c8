// The radicand of an arc length is often a square in disguise: √(u²) is |u|.
import { isZeroThroughout } from "../algebra/comparing/zeroThroughout.js";
import { splitExponential } from "../algebra/exponentialKernels.js";
import { TWO, integer, isSameTree, mapArgs, node } from "../expr.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { factorise } from "../points/products/factorise.js";
import * as Product from "../points/products/product.js";
import { writeProduct } from "../points/products/write.js";
import * as Real from "../points/real.js";
import { piecesOf } from "../signs/pieces.js";
import { splitFraction } from "../symbolic/functions.js";
import { createRing, toFraction } from "../symbolic/ring.js";
import { writePolynomial } from "../symbolic/write.js";
import { X, minus, raised, times } from "../trees/build.js";
import { isConstant } from "../trees/shapes.js";

/** A tree whose square is `radicand`, or undefined. */
const squareRootOf = (radicand) => {
  const ring = createRing([X.name], splitExponential);
  const { constant, factors } = splitFraction(toFraction(ring, radicand));
  const split = factors.map(({ polynomial, multiplicity }) =>
    raised(writePolynomial(ring, polynomial), integer(multiplicity)),
  );
  const square = factorise(times(Value.toExpr(constant), ...split));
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
