// Tables of one span without cutting it up: from a factor's exact zeros, from
// its range, or from the table of its derivative (Rolle's theorem). Each
// function returns undefined when that is not enough.
import { contains } from "../expr.js";
import { giveUp } from "../outcome.js";
import { limitAt, signBeside, valueAt } from "../points/atPoint.js";
import * as Interval from "../points/interval.js";
import * as Point from "../points/point.js";
import { VARIABLE } from "../points/products/product.js";
import * as Real from "../points/real.js";
import { isWave } from "../trees/shapes.js";
import { locateZero } from "./locate.js";
import { tableOfRoots } from "./polynomials.js";
import { cutAt, extend, multiplyTables, uniform } from "./spans.js";

const FEW_TERMS = 4;

export const signAtPoint = ({ range, base }, point) =>
  range(point).sign || Point.signAt(base.expr, point);

/** The sign of a factor that keeps one sign on the span. */
const signOn = (factor, span) => signAtPoint(factor, Point.inside(span));

/** The table of a factor that has no zero on the span. */
export const steadyTable = (factor, span) =>
  uniform(span, signOn(factor, span) || giveUp());

/** Multiplies a table by one part of a product, whose factor has `partTable`. */
export const withPart = (table, { isSquared }, partTable) =>
  multiplyTables(
    table,
    isSquared
      ? partTable.map((span) => ({ ...span, sign: span.sign && 1 }))
      : partTable,
  );

const covers = ({ from, to }, span) =>
  (!from || Point.compare(from, span.from) <= 0) &&
  (!to || Point.compare(to, span.to) >= 0);

const fromClosedForms = (factor, span) => {
  const { zeros, stretches = [], isListed } = factor.closedForms() ?? {};
  if (stretches.some((stretch) => covers(stretch, span)))
    return uniform(span, 0);
  if (!isListed) return undefined;
  return cutAt(span, zeros).flatMap((part) => steadyTable(factor, part));
};

const rangeOn = (factor, { from, to }) =>
  factor.range(Interval.between(from.low, to.high));

/** Its roots cost less than its range. */
const isSmallPolynomial = ({ terms }) =>
  terms?.length <= FEW_TERMS &&
  terms.every(({ powers }) => powers.every(({ base }) => base === VARIABLE));

const directTable = (factor, span) => {
  const fromRange = () => {
    const { sign } = rangeOn(factor, span);
    return sign ? uniform(span, sign) : undefined;
  };
  const exactly = () => {
    const roots = factor.roots();
    return roots ? tableOfRoots(roots, span) : fromClosedForms(factor, span);
  };
  return isSmallPolynomial(factor.base)
    ? (exactly() ?? fromRange())
    : (fromRange() ?? exactly());
};

/** The sign of the limit, or just beside the point where that is plain. */
const limitSign = (factor, point, side) => {
  const { sign } = factor.range(Interval.around(point.low, point.high));
  if (sign) return sign;
  const { expr } = factor.base;
  const limit = valueAt(expr, point) ?? limitAt(expr, point, side) ?? giveUp();
  return limit.infinity ?? Real.signOf(limit) ?? giveUp();
};

/**
 * On each span of `trends` the factor can change sign only once, and only
 * towards that span's sign. `besideZero(point, side, trend)` is its sign next
 * to a point where it tends to 0.
 */
const followTrends = (factor, trends, besideZero) => {
  const table = [];
  for (const span of trends) {
    const { from, to, sign: trend } = span;
    const limit = limitSign(factor, from, 1);
    const start = limit || besideZero(from, 1, trend);
    const end =
      start === trend
        ? trend
        : limitSign(factor, to, -1) || besideZero(to, -1, trend);
    const zero = start !== end && locateZero(factor, span, start);
    const spans = zero
      ? [
          { from, to: zero, sign: start },
          { from: zero, to, sign: end },
        ]
      : uniform(span, start);
    if (limit === 0 && table.length > 0) {
      from.sources = [...from.sources, factor.base];
      table.push(...spans);
    } else extend(table, spans);
  }
  return table;
};

const productTable = ({ sign, parts }, span, depth) => {
  let table = uniform(span, sign);
  for (const part of parts) {
    const partTable = part.mayVanish
      ? factorTable(part.factor, span, depth)
      : steadyTable(part.factor, span);
    if (!partTable) return undefined;
    table = withPart(table, part, partTable);
  }
  return table;
};

const fromSlope = (factor, span, depth) => {
  const slope = factor.slope();
  if (!slope) return undefined;
  // If g′ = h·g, then g is zero everywhere or nowhere.
  const isOwnSlope = slope.parts.some(
    (part) => part.factor === factor && part.mayVanish,
  );
  const trends = isOwnSlope
    ? uniform(span, 0)
    : productTable(slope, span, depth - 1);
  if (trends?.[0].sign === 0) return uniform(span, signOn(factor, span));
  return (
    trends && followTrends(factor, trends, (point, side, trend) => side * trend)
  );
};

/** Follows g/d instead of g, for a divisor d that makes the derivative simpler. */
const fromReduction = (factor, span, depth) => {
  const [divisor, slope] = factor.reduction();
  const divisorTable = productTable(divisor, span, depth - 1);
  const slopeTable = divisorTable && productTable(slope, span, depth - 1);
  if (!slopeTable) return undefined;
  const trends = multiplyTables(divisorTable, slopeTable);
  if (trends[0].sign === 0) return fromSlope(factor, span, depth);
  const besideZero = (point, side) =>
    signBeside(factor.base.expr, point, side) || giveUp();
  return followTrends(factor, trends, besideZero);
};

// Waves never go away, so with them a reduction pays only where floats overflow.
const isWorthReducing = (factor, span) => {
  const { low, high } = rangeOn(factor, span);
  return high - low === Infinity || !contains(factor.base.expr, isWave);
};

/** Uses up to `depth` derivatives. */
export const factorTable = (factor, span, depth) => {
  const direct = directTable(factor, span);
  if (direct || depth === 0) return direct;
  const isReduced =
    depth > 1 && isWorthReducing(factor, span) && factor.reduction();
  return (isReduced ? fromReduction : fromSlope)(factor, span, depth);
};
