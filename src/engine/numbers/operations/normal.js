// The normal distribution, in held areas beyond a positive z: those keep their digits far out.
import * as Expr from "../../expr.js";
import { heldAtom } from "../canonical/atoms.js";
import { encloseSum } from "../canonical/enclose.js";
import * as Terms from "../canonical/terms.js";
import { normalQuantile, normalTail } from "../intervals/distributions.js";
import * as Rational from "../rational.js";
import {
  add,
  divide,
  multiply,
  outsideDomain,
  signOrGiveUp,
  subtract,
} from "./arithmetic.js";

const { HALF, ONE, ZERO, fromAtom, keyOf, negate } = Terms;

const GUARD = 16;

/** Only for writing. */
const areaFromMean = (z) =>
  fromAtom(
    heldAtom(`0…${keyOf(z)}`, {
      write: (write) => Expr.node("normalcdf", Expr.ZERO, write(z)),
    }),
  );

const areaBeyond = (z) => {
  const isBare = z.length === 1 && Rational.isOne(z[0].coefficient);
  return (
    (isBare && Terms.loneAtom(z[0])?.held?.areaBeyond) ||
    fromAtom(
      heldAtom(`>${keyOf(z)}`, {
        isPositive: true,
        written: () => Terms.subtract(HALF, areaFromMean(z)),
        enclose: (bits) => normalTail((work) => encloseSum(z, work), bits),
      }),
    )
  );
};

const areaBelow = (z) => {
  const sign = signOrGiveUp(z);
  if (sign === 0) return HALF;
  return sign < 0 ? areaBeyond(negate(z)) : Terms.subtract(ONE, areaBeyond(z));
};

const checkSpread = (spread) => {
  if (signOrGiveUp(spread) <= 0) outsideDomain("spread");
};

export const normalcdf = (from, to, mean = ZERO, spread = ONE) => {
  checkSpread(spread);
  const below = (x) => areaBelow(divide(subtract(x, mean), spread));
  return Terms.subtract(below(to), below(from));
};

/** The positive z with this area beyond it. */
const quantile = (area) =>
  fromAtom(
    heldAtom(`z${keyOf(area)}`, {
      isPositive: true,
      areaBeyond: area,
      write: (write) => Expr.node("invNorm", write(Terms.subtract(ONE, area))),
      enclose: (bits) =>
        normalQuantile(encloseSum(area, bits + 2 * GUARD), bits + GUARD),
    }),
  );

export const invNorm = (p, mean = ZERO, spread = ONE) => {
  checkSpread(spread);
  const side = signOrGiveUp(subtract(p, HALF));
  if (side === 0) return mean;
  const area = side < 0 ? p : subtract(ONE, p);
  if (signOrGiveUp(area) <= 0) outsideDomain("invNormRange");
  const distance = multiply(spread, quantile(area));
  return (side < 0 ? subtract : add)(mean, distance);
};
