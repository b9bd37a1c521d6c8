import { Rational } from "../../../engine/index.js";
import { centredSum, meanOf, toDecimals } from "./exactSums.js";
import { isValue } from "./summarise.js";

const pairUp = (xCells, yCells) => {
  const xs = [];
  const ys = [];
  xCells.forEach((x, row) => {
    if (!isValue(x) || !isValue(yCells[row])) return;
    xs.push(x);
    ys.push(yCells[row]);
  });
  return { xs, ys };
};

/**
 * The least-squares line through the rows that have both values. `problem`
 * says why there is no line, or with "constantY" no correlation.
 */
export const regress = (xCells, yCells) => {
  const pairs = pairUp(xCells, yCells);
  if (pairs.xs.length < 2) return { ...pairs, problem: "tooFewPairs" };
  const x = toDecimals(pairs.xs);
  const y = toDecimals(pairs.ys);
  const xx = centredSum(x, x);
  if (Rational.isZero(xx)) return { ...pairs, problem: "constantX" };

  const xy = centredSum(x, y);
  const yy = centredSum(y, y);
  const slope = Rational.divide(xy, xx);
  const intercept = Rational.subtract(
    meanOf(y),
    Rational.multiply(slope, meanOf(x)),
  );
  const line = { ...pairs, slope, intercept };
  if (Rational.isZero(yy)) return { ...line, problem: "constantY" };
  return {
    ...line,
    rSquared: Rational.divide(Rational.multiply(slope, xy), yy),
  };
};
