import { Rational } from "../../../engine/index.js";
import { problem } from "../problem.js";
import { sumsOver, toDecimals } from "./exactSums.js";
import { completeRows } from "./weights.js";

/**
 * The least-squares line through the rows that have both values. A `failure`
 * says why there is no line, or beside one why there is no correlation.
 */
export const regress = (xCells, yCells, frequencies) => {
  const rows = completeRows([xCells, yCells], frequencies);
  if (rows.error) return { failure: rows };
  const {
    lists: [xs, ys],
    weights,
    count,
  } = rows;
  if (count === undefined) return { failure: problem("notWhole") };
  const prefersDecimal = ![...xs, ...ys].every(Number.isInteger);
  const pairs = { xs, ys, count, prefersDecimal };
  if (count < 2) return { ...pairs, failure: problem("tooFewPairs") };

  const { meanOf, centredSum } = sumsOver(xs.length, weights);
  const x = toDecimals(xs);
  const y = toDecimals(ys);
  const xx = centredSum(x, x);
  if (Rational.isZero(xx)) return { ...pairs, failure: problem("constantX") };

  const xy = centredSum(x, y);
  const yy = centredSum(y, y);
  const slope = Rational.divide(xy, xx);
  const intercept = Rational.subtract(
    meanOf(y),
    Rational.multiply(slope, meanOf(x)),
  );
  const line = { ...pairs, slope, intercept };
  if (Rational.isZero(yy)) return { ...line, failure: problem("constantY") };
  return {
    ...line,
    rSquared: Rational.divide(Rational.multiply(slope, xy), yy),
  };
};
