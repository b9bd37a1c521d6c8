import {
  compareCoordinates,
  evaluate,
  Expr,
  investigate,
  parse,
  signOf,
} from "../../engine/index.js";

// A place or an amount is `{ value, exact }`, as in a feature.

const FROM_ZERO = parse("x {x≥0}", { allowRestriction: true }).exact;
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

const greatestProfit = ({ features, trends, yIntercept, range }) => {
  const { trend: lastTrend } = trends.at(-1);
  // A profit that rises for ever may still stay below an earlier top.
  if (lastTrend === "rising" && !range?.at(-1).includesTo)
    return { isRising: Boolean(range) };
  if (trends.length === 1 && lastTrend === "constant")
    return { constant: yIntercept };
  if (trends.some(({ trend }) => trend === "constant")) return {};
  const tops = features.filter(({ type }) => type === "maximum");
  return { tops: highest([{ x: START, y: yIntercept }, ...tops]) };
};

/** As √q does at 0: the curve starts there, and without a jump. */
const isPlainStart = ({ type, x, right, openCircles }) =>
  type === "endpoint" && x.value === 0 && right && openCircles.length === 0;

const isAlwaysZero = ({ type, x, to }) =>
  type === "zeroStretch" && x.value === 0 && to.value === Infinity;

const isUnbroken = ({ features, yIntercept }) =>
  yIntercept &&
  features.every(
    (feature) =>
      PLAIN_FEATURES.includes(feature.type) ||
      isAlwaysZero(feature) ||
      isPlainStart(feature),
  );

/**
 * What can be proven of a profit in x for x ≥ 0. `isProven` is false when other
 * break-evens may exist.
 */
export const studyProfit = (profit) => {
  const restricted = { ...FROM_ZERO, args: [profit, FROM_ZERO.args[1]] };
  // Without derivatives it spares the points of inflection.
  const found = investigate(restricted, { allowDerivatives: false });
  const features = found.features ?? [];
  const breakEvens = features
    .filter(({ type }) => type === "zero")
    .map(({ x }) => x);
  if (!found.isComplete || found.period || !isUnbroken(found))
    return { breakEvens, isProven: false };
  return {
    isProven: true,
    breakEvens,
    isAlwaysEven: features.some(isAlwaysZero),
    firstProfit: firstProfitable(profit, breakEvens),
    ...greatestProfit(found),
  };
};
