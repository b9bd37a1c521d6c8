// Takes absolute values apart into cases.
import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { spend } from "../outcome.js";
import * as Point from "../points/point.js";
import { signAt } from "../polynomials/polynomial.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { nonNegative } from "../trees/conditions.js";
import { replaceTrees } from "../trees/replaceTrees.js";
import { cellsAround } from "./cells.js";
import { restrict } from "./pieces.js";

/** The absolute values of the unknown that hold no other. */
const innermostBars = (expr, name, found = []) => {
  spend();
  const { length } = found;
  for (const arg of expr.args ?? []) innermostBars(arg, name, found);
  const isInnermost = expr.type === "abs" && found.length === length;
  if (isInnermost && Expr.dependsOn(expr, name)) found.push(expr);
  return found;
};

/** A case is a list of { bars, sign }. Between the roots of polynomials there is just one. */
const casesOf = (allBars, name) => {
  const polynomials = allBars.flatMap((bars) => {
    const inner = toRationalFunction(bars.args[0], name);
    return inner?.denominator.length === 1 ? [{ bars, ...inner }] : [];
  });
  if (polynomials.length < 2)
    return [1, -1].map((sign) => [{ bars: allBars[0], sign }]);
  const roots = polynomials.flatMap(({ numerator }) =>
    Point.rootsOf(numerator),
  );
  return cellsAround(Point.inOrder(roots))
    .filter(({ point }) => !point)
    .map(({ sample }) =>
      polynomials.map(({ bars, numerator }) => ({
        bars,
        sign: signAt(numerator, sample.rational),
      })),
    );
};

const zerosInCase = (search, expr, signs) => {
  const sizes = signs.map(({ bars, sign }) => [
    bars,
    sign < 0 ? Expr.negate(bars.args[0]) : bars.args[0],
  ]);
  return sizes.reduce(
    (pieces, [, size]) => restrict(pieces, nonNegative(size), search.name),
    search.preimage(replaceTrees(expr, sizes), Value.ZERO),
  );
};

/** Undefined if `expr` has no absolute value of the unknown. */
export const zerosWithBars = (search, expr) => {
  const allBars = innermostBars(expr, search.name);
  if (allBars.length === 0) return undefined;
  return casesOf(allBars, search.name).flatMap((signs) =>
    zerosInCase(search, expr, signs),
  );
};
