import * as Interval from "./interval.js";

const MAX_ROUNDS = 250;

/** Halves the number of floats in between, so that a zero at 1E-200 is found as fast as any. */
const halfway = (low, high) => {
  if (low < 0 && high > 0) return 0;
  if (high <= 0) return -halfway(-high, -low);
  if (high === Infinity) return 4 * low + 1;
  return high > 1024 * low
    ? Math.sqrt(Math.max(low, high * 2 ** -40)) * Math.sqrt(high)
    : low / 2 + high / 2;
};

/**
 * Floats around the one zero in a span, by secants and halving. `heightAt(x)`
 * has a proven sign, or is 0 where rounding hides that.
 */
export const bracketZero = (heightAt, { from, to }, startSign) => {
  const bounds = [from.low, to.high];
  const heights = [NaN, NaN];
  const isInside = (x) => x > bounds[0] && x < bounds[1];

  /** Moves one bound to x and says which, if x has a sign and is surely in the span. */
  const visit = (x) => {
    if (!(x > from.high && x < to.low)) return undefined;
    const height = heightAt(x);
    if (!height) return undefined;
    const end = height * startSign > 0 ? 0 : 1;
    bounds[end] = x;
    heights[end] = height;
    return end;
  };

  const closeInOn = (x) => {
    for (const direction of [-1, 1]) {
      let reach = direction * (Math.abs(x) * 2 ** -52 || 2 ** -60);
      while (isInside(x + reach) && visit(x + reach) === undefined) reach *= 4;
    }
  };

  let lastEnd;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const low = bounds[0];
    const high = bounds[1];
    const secant =
      low + (high - low) * (heights[0] / (heights[0] - heights[1]));
    const isSecantUseful = round % 4 < 3 && isInside(secant) && !isInside(0);
    const x = isSecantUseful ? secant : halfway(low, high);
    if (!isInside(x)) break;
    const end = visit(x);
    if (end === undefined) {
      closeInOn(x);
      // Rounding can hide the sign near an end where the factor also tends to 0.
      if (isInside(x)) break;
    }
    if (end === lastEnd) heights[1 - end] /= 2;
    lastEnd = end;
  }
  return Interval.between(...bounds);
};
