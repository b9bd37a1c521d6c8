import { nice } from "d3-array";
import { Expr, Rational } from "../../engine/index.js";

const MARGIN = 1.1;

/** A round number a little past the largest of `values`. */
export const roundAbove = (values) => {
  const largest = Math.max(...values.filter(Number.isFinite));
  return largest > 0 ? nice(0, largest * MARGIN, 10)[1] : 10;
};

export const firstQuadrant = (xs, ys) => ({
  xMin: 0,
  xMax: roundAbove(xs),
  yMin: 0,
  yMax: roundAbove(ys),
});

/** The line y = slope · x + base. */
export const straightLine = (slope, base) => ({
  isStraight: true,
  expr: Expr.sum([
    Expr.product([Rational.toExpr(slope), Expr.variable("x")]),
    Rational.toExpr(base),
  ]),
});

export const resultOf = (key, amount) => ({
  key,
  outcome: { exact: Rational.toExpr(amount) },
});

/** A crossing below the axis has no meaning for prices and quantities. */
export const isAboveAxis = ({ y }) => !(y?.value < 0);
