// Powers, exponentials and waves of ax + b.
import { isSameTree, node } from "../../expr.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import * as Product from "../../points/products/product.js";
import { writeProduct } from "../../points/products/write.js";
import { isZeroOrGiveUp, ratioValue } from "../../polynomials/values.js";
import { asLinear } from "../../symbolic/ring.js";
import { X, over, plus, raised, times } from "../../trees/build.js";
import { differentiate } from "../../trees/differentiate.js";
import { isConstant, isWave } from "../../trees/shapes.js";

const { add, divide, multiply, negate, toExpr } = Value;
const MAX_ROUNDS_BY_PARTS = 12;

export const slopeOfLine = (expr) => asLinear(expr, X.name)?.slope;

export const lnOfSize = (expr) => node("ln", node("abs", expr));

export const scaled = (value, ...factors) => times(toExpr(value), ...factors);

/** The n of a product's factor xⁿ if that is a count or 0, and the `others`. */
export const splitPowerOfX = (product) => {
  const degree = Product.degreeOf(product);
  const isCount = Rational.isInteger(degree) && degree.numerator >= 0;
  return {
    count: isCount ? Number(degree.numerator) : undefined,
    others: product.powers.filter(({ base }) => base !== Product.VARIABLE),
  };
};

/** Sees through a power such as x^π, whose exponent is no fraction. */
const asPower = ({ base: { expr }, exponent }) => {
  const outer = Value.fromRational(exponent);
  return expr.type === "power" && isConstant(expr.args[1])
    ? [expr.args[0], multiply(outer, Value.fromExpr(expr.args[1]))]
    : [expr, outer];
};

export const ofPowerOfLine = ({ powers }) => {
  const parts = powers.map(asPower);
  const [[line]] = parts;
  const slope =
    parts.every(([base]) => isSameTree(base, line)) && slopeOfLine(line);
  if (!slope) return undefined;
  const next = parts.map(([, exponent]) => exponent).reduce(add, Value.ONE);
  return isZeroOrGiveUp(next)
    ? over(lnOfSize(line), toExpr(slope))
    : over(raised(line, toExpr(next)), toExpr(multiply(slope, next)));
};

/** The r of a factor that is a multiple of e^(rx). */
const rateOf = ({ base: { expr }, exponent }) => {
  const slope =
    expr.type === "power" &&
    isConstant(expr.args[0]) &&
    slopeOfLine(expr.args[1]);
  if (!slope) return undefined;
  const growth = Value.fromExpr(node("ln", expr.args[0]));
  return [Value.fromRational(exponent), slope, growth].reduce(multiply);
};

const paceOf = (waves) => {
  if (waves.length === 0) return Value.ZERO;
  const [{ base, exponent }, second] = waves;
  return !second && Rational.isOne(exponent) && slopeOfLine(base.expr.args[0]);
};

/**
 * xⁿh by parts, where h is e^(rx), a wave in ωx + φ, or their product.
 * Then ∫h = (2rh − h′) / (r² + ω²), so each round stays a mix of h and h′.
 */
export const ofGrowthAndWave = (product) => {
  const { count, others } = splitPowerOfX(product);
  if (!(count <= MAX_ROUNDS_BY_PARTS)) return undefined;
  const pace = paceOf(others.filter(({ base }) => isWave(base.expr)));
  const rates = others.filter(({ base }) => !isWave(base.expr)).map(rateOf);
  if (!pace || rates.includes(undefined)) return undefined;
  const rate = rates.reduce(add, Value.ZERO);
  const norm = add(multiply(rate, rate), multiply(pace, pace));
  const h = writeProduct(Product.fromPowers(others));
  if (isZeroOrGiveUp(norm)) return undefined;

  const integrated = (own, sloped) => {
    if (Value.isWrittenZero(pace)) return [divide(own, rate), Value.ZERO];
    const share = divide(own, norm);
    return [add(multiply(add(rate, rate), share), sloped), negate(share)];
  };

  const [ofValue, ofSlope] = [[], []];
  let [own, sloped] = [Value.ONE, Value.ZERO];
  for (let n = count; n >= 0; n--) {
    [own, sloped] = integrated(own, sloped);
    const power = raised(X, toExpr(ratioValue(n)));
    ofValue.push(scaled(own, power));
    ofSlope.push(scaled(sloped, power));
    [own, sloped] = [own, sloped].map((it) => multiply(it, ratioValue(-n)));
  }
  return plus(
    times(plus(...ofValue), h),
    times(plus(...ofSlope), differentiate(h, X.name)),
  );
};
