// The distributions straight from their definitions, in decimal.js.
import { Decimal } from "decimal.js";

export const Wide = Decimal.clone({
  precision: 120,
  rounding: Decimal.ROUND_HALF_UP,
});

/** P(X = k) for k from 0 to n. */
export const binomialChances = (n, p) => {
  const miss = new Wide(1).minus(p);
  const chances = [miss.pow(n)];
  for (let k = 1; k <= n; k++)
    chances.push(
      chances[k - 1]
        .times(p)
        .times(n - k + 1)
        .div(miss.times(k)),
    );
  return chances;
};

const ROOT_2PI = Wide.acos(-1).times(2).sqrt();

/** The standard normal area below z, for |z| ≤ 12, by integrating the series of e^(−z²/2). */
export const areaBelow = (z) => {
  const step = new Wide(z).pow(2).div(-2);
  let total = new Wide(0);
  for (let k = 0, term = new Wide(z); term.abs().gt("1e-90"); k++) {
    total = total.plus(term.div(2 * k + 1));
    term = term.times(step).div(k + 1);
  }
  return total.div(ROOT_2PI).plus(0.5);
};
