import { spend } from "../../outcome.js";
import * as Rational from "../rational.js";

const STEPS_PER_TERM = 4;

/**
 * A product of `waves` { type, count }, each a power of a sine or cosine, as a sum of
 * `terms` of one `type`: a `weight` times the wave of `multiples` of the given angles.
 */
export const productToSum = (waves) => {
  const sines = waves.reduce(
    (sum, it) => sum + (it.type === "sin") * it.count,
    0,
  );
  let terms = [{ multiples: [], weight: Rational.of(sines % 4 < 2 ? 1 : -1) }];
  for (const { type, count } of waves)
    terms = terms.flatMap(({ multiples, weight }) => {
      spend(STEPS_PER_TERM * count);
      // Opposite angles give the same term, so the one that starts upwards counts twice.
      const isFirst = !multiples.some(Boolean);
      const next = [];
      let share = Rational.multiply(
        weight,
        Rational.power(Rational.HALF, count),
      );
      for (let k = 0; k <= (isFirst ? count / 2 : count); k++) {
        next.push({
          multiples: [...multiples, count - 2 * k],
          weight: isFirst && 2 * k < count ? Rational.add(share, share) : share,
        });
        share = Rational.multiply(
          share,
          Rational.of(type === "sin" ? k - count : count - k, k + 1),
        );
      }
      return next;
    });
  return { type: sines % 2 ? "sin" : "cos", terms };
};
