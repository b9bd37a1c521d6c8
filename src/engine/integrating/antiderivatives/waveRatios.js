// Quotients in the sine and cosine of one angle and its double.
import { ONE, TWO, isSameTree, mapArgs, node } from "../../expr.js";
import { factorise } from "../../points/products/factorise.js";
import * as Product from "../../points/products/product.js";
import { writeProduct } from "../../points/products/write.js";
import { toRationalFunction } from "../../polynomials/rationalFunction.js";
import {
  X,
  minus,
  over,
  plus,
  raised,
  squareRoot,
  times,
} from "../../trees/build.js";
import { differentiate } from "../../trees/differentiate.js";
import { partsOf } from "../../trees/partsOf.js";
import { isConstant, isWave } from "../../trees/shapes.js";
import { scaled, slopeOfLine } from "./lines.js";

const SQUARE = raised(X, TWO);
const OTHER_LEG = squareRoot(minus(ONE, SQUARE));
const HYPOTENUSE = squareRoot(plus(ONE, SQUARE));

/** The sine and cosine in terms of each of the three ratios, but for their signs. */
const RATIOS = {
  tan: { sin: over(X, HYPOTENUSE), cos: over(ONE, HYPOTENUSE) },
  sin: { sin: X, cos: OTHER_LEG },
  cos: { sin: OTHER_LEG, cos: X },
};

const doubled = ({ sin, cos }) => ({
  sin: times(TWO, sin, cos),
  cos: minus(raised(cos, TWO), raised(sin, TWO)),
});

const isMovingWave = (expr) => isWave(expr) && !isConstant(expr);
const keyOf = (expr) => Product.keyOfProduct(factorise(expr));

const replaceWaves = (expr, replace) =>
  isMovingWave(expr)
    ? replace(expr.type, expr.args[0])
    : mapArgs(expr, (arg) => replaceWaves(arg, replace));

/** The angle itself stands for atan(tan(angle)), from which it differs by a constant. */
const atRatio = (expr, type, angle) => {
  if (type === "tan" && isSameTree(expr, node("atan", X))) return angle;
  return expr.type === "variable"
    ? node(type, angle)
    : mapArgs(expr, (arg) => atRatio(arg, type, angle));
};

/** Tries each ratio of `angle`, for one that leaves no root. */
const inAngle = (expr, angle, integrate) => {
  const ownKey = keyOf(angle);
  for (const [type, waves] of Object.entries(RATIOS)) {
    const pace = differentiate(node(type, angle), X.name);
    const { coefficient, powers } = factorise(
      replaceWaves(
        over(expr, pace),
        (wave, at) => (keyOf(at) === ownKey ? waves : doubled(waves))[wave],
      ),
    );
    const plain = writeProduct(Product.fromPowers(powers));
    const found = toRationalFunction(plain, X.name) && integrate(plain);
    if (found) return scaled(coefficient, atRatio(found, type, angle));
  }
  return undefined;
};

export const byRatioOfWaves = (product, integrate) => {
  const expr = writeProduct(product);
  if (!isConstant(replaceWaves(expr, () => ONE))) return undefined;
  const angles = partsOf(expr)
    .filter(isMovingWave)
    .map(({ args }) => args[0]);
  const [first] = angles;
  if (!first) return undefined;
  for (const angle of [first, over(first, TWO)]) {
    const covered = [angle, times(TWO, angle)].map(keyOf);
    const found =
      slopeOfLine(angle) &&
      angles.every((it) => covered.includes(keyOf(it))) &&
      inAngle(expr, angle, integrate);
    if (found) return found;
  }
  return undefined;
};
