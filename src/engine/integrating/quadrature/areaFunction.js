// An antiderivative without a closed form, as a smooth function of its own.
import { runToEnd } from "../../budget.js";
import { substitute } from "../../expr.js";
import { spend } from "../../outcome.js";
import * as Interval from "../../points/interval.js";
import { compileRange } from "../../points/range.js";
import * as Real from "../../points/real.js";
import { startSearch } from "../../signs/search.js";
import { times } from "../../trees/build.js";
import { shorten } from "./arithmetics.js";
import { startQuadrature } from "./quadrature.js";

const BITS = 44;
const STEPS_PER_STRETCH = 40_000;
const NARROW = 2 ** -30;
const FIRM = 2 ** -39;
const UNBOUNDED = Interval.between(-Infinity, Infinity);

const integralBetween = (formula, start, end, addedTo) => {
  if (start.low === end.high && start.high === end.low) return Real.ZERO;
  const isForward = Interval.middle(start) <= Interval.middle(end);
  const [from, to] = isForward ? [start, end] : [end, start];
  const search = startSearch({ from, to });
  search.allow(STEPS_PER_STRETCH);
  const enclose = startQuadrature([{ formula, from, to }], search, {
    isFloatEnough: true,
    addedTo,
  });
  const long = runToEnd(enclose(BITS));
  // If the caller's own steps ran out, the result is poor and must not be kept.
  spend(0);
  const area = long ? shorten(long) : UNBOUNDED;
  return isForward ? area : Interval.negate(area);
};

/**
 * The `own` of an `area` node: ∫ `formula` from the point `start`. The caller
 * keeps its argument on a piece where the formula is smooth.
 */
export const areaFunction = (formula, start) => {
  const known = new Map();
  const footholds = [{ place: start, area: Real.ZERO }];
  let heightsOn;

  const footholdNear = (interval) => {
    const distanceOf = ({ place }) =>
      Math.abs(Interval.middle(place) - Interval.middle(interval));
    spend(footholds.length);
    return footholds.reduce((a, b) => (distanceOf(b) < distanceOf(a) ? b : a));
  };

  /** A new place is reached from the nearest whose area is known well. */
  const reach = (place) => {
    const nearest = footholdNear(place);
    const soFar = Interval.middle(nearest.area);
    const step = integralBetween(formula, nearest.place, place, soFar);
    const area = Interval.add(nearest.area, step);
    if (Interval.isNarrow(area, FIRM)) footholds.push({ place, area });
    return area;
  };

  /** By the mean value theorem, which is all that a wide interval is worth. */
  const roughly = (interval) => {
    const { place, area } = footholdNear(interval);
    heightsOn ??= compileRange(formula);
    const hull = Interval.around(
      Math.min(interval.low, place.low),
      Math.max(interval.high, place.high),
    );
    const way = Interval.add(interval, Interval.negate(place));
    return Interval.add(area, Interval.multiply(way, heightsOn(hull)));
  };

  const enclose = (interval) => {
    const { low, high } = interval;
    const size = Math.max(-low, high, 1);
    if (!(size < Infinity && high - low <= NARROW * size))
      return roughly(interval);
    const key = `${low} ${high}`;
    if (!known.has(key)) known.set(key, reach(Real.fromInterval(interval)));
    return known.get(key);
  };

  return {
    slope: (u, du) => times(du, substitute(formula, { x: u })),
    enclose,
    valueAt: (u) =>
      Real.signOf(Real.subtract(u, start)) === 0
        ? Real.ZERO
        : Real.fromInterval(enclose(u)),
  };
};
