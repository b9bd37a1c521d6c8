import {
  coefficientsOf,
  compareCoordinates,
  evaluate,
  Expr,
  findFeatures,
  Rational,
  signOf,
} from "../../engine/index.js";

// A place or an amount is `{ value, exact }`, as in a feature.

/** How far a profit that is no polynomial is searched. */
const SEARCH_LIMIT = 1_000_000;
const FLOAT_ERROR = 1e-8;
const START = { value: 0, exact: Expr.ZERO };
const PLAIN_FEATURES = [
  "zero",
  "minimum",
  "maximum",
  "corner",
  "cusp",
  "verticalTangent",
];

/**
 * A quantity past every zero and turning point of a polynomial: Fujiwara's
 * bound holds its complex roots, and so those of its derivative.
 */
const polynomialReach = (profit) => {
  const { exact: coefficients } = coefficientsOf(profit, { variable: "x" });
  if (!coefficients) return undefined;
  const sizes = coefficients.map((each) => Math.abs(Rational.toNumber(each)));
  const leading = sizes.pop();
  const radii = sizes.map(
    (size, i) => (size / leading) ** (1 / (sizes.length - i)),
  );
  return Math.ceil(2.5 * Math.max(1, ...radii));
};

const profitAt = (profit, exact) => Expr.substitute(profit, { x: exact });

/** All candidates that share the greatest amount. */
const highest = (candidates) => {
  const [best] = [...candidates].sort((a, b) => b.y.value - a.y.value);
  const orders = candidates.map((each) =>
    each === best ? 0 : compareCoordinates(each.y, best.y),
  );
  if (!orders.every((order) => order <= 0)) return undefined;
  return candidates.filter((_, index) => orders[index] === 0);
};

/** The first whole number of units with a profit follows 0 or a break-even. */
const firstProfitable = (profit, breakEvens) => {
  const signAt = (units) => signOf(profitAt(profit, units)).exact;
  for (const { value, exact } of [START, ...breakEvens]) {
    const below = exact
      ? Expr.node("floor", exact)
      : Expr.integer(Math.floor(value * (1 - FLOAT_ERROR)));
    if (!exact && value * FLOAT_ERROR > 0.25) return { noExactAnswer: true };
    for (const extra of [0, 1, 2]) {
      const units = evaluate(Expr.sum([below, Expr.integer(extra)]));
      const sign = units.exact && signAt(units.exact);
      if (sign === undefined) return { noExactAnswer: true };
      if (sign > 0) return units;
    }
  }
  return undefined;
};

const greatestProfit = ({ features, curves: [{ trends, yIntercept }] }) => {
  const { trend: lastTrend } = trends[trends.length - 1];
  if (lastTrend === "rising") return { isRising: true };
  if (trends.length === 1 && lastTrend === "constant")
    return { constant: yIntercept };
  if (trends.some(({ trend }) => trend === "constant")) return {};
  const tops = features.filter(({ type }) => type === "maximum");
  return { tops: highest([{ x: START, y: yIntercept }, ...tops]) };
};

/** As √q does at 0: the curve starts there, and without a jump. */
const isPlainStart = ({ type, x, right, openCircles }) =>
  type === "endpoint" && x.value === 0 && right && openCircles.length === 0;

const isUnbroken = ({ features, curves: [{ yIntercept }] }) =>
  yIntercept &&
  features.every(
    (feature) =>
      PLAIN_FEATURES.includes(feature.type) ||
      feature.isWholeWindow ||
      isPlainStart(feature),
  );

/**
 * What can be proven of a profit in x for x ≥ 0, or for x up to `limit` when it
 * is no polynomial. `isProven` is false when other break-evens may exist.
 */
export const studyProfit = (profit) => {
  const reach = polynomialReach(profit);
  const limit = Number.isFinite(reach) ? undefined : SEARCH_LIMIT;
  const found = findFeatures([profit], { from: 0, to: limit ?? reach });
  const features = found.features ?? [];
  const breakEvens = features
    .filter(({ type }) => type === "zero")
    .map(({ x }) => x);
  if (!found.isComplete || !isUnbroken(found))
    return { breakEvens, isProven: false };
  return {
    isProven: true,
    limit,
    breakEvens,
    isAlwaysEven: features.some(({ type }) => type === "zeroStretch"),
    firstProfit: firstProfitable(profit, breakEvens),
    ...greatestProfit(found),
  };
};
