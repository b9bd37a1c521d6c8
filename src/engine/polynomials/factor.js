import * as Integer from "../numbers/integer.js";
import { giveUp, spend } from "../outcome.js";
import * as Polynomial from "./polynomial.js";
import { zassenhaus } from "./zassenhaus.js";

const { degree, derivative, divideExactly, lead, primitive } = Polynomial;
const MAX_DEGREE = 400;
const MAX_TRIAL_PRODUCT = 100_000;

const divisorsOf = (whole) => {
  const divisors = [];
  spend(Math.sqrt(whole) / 8);
  for (let divisor = 1; divisor * divisor <= whole; divisor++)
    if (whole % divisor === 0) divisors.push(divisor, whole / divisor);
  return divisors;
};

const splitQuadratic = (p) => {
  const [c, b, a] = p;
  const discriminant = Integer.subtract(
    Integer.multiply(b, b),
    Integer.multiply(Integer.multiply(4, a), c),
  );
  const root =
    discriminant < 0 ? undefined : Integer.exactRoot(discriminant, 2);
  if (root === undefined) return [p];
  return [Integer.subtract(b, root), Integer.add(b, root)].map((constant) =>
    primitive([constant, Integer.multiply(2, a)]),
  );
};

const divides = (divisor, whole) =>
  divisor === 0 ? whole === 0 : Integer.remainder(whole, divisor) === 0;

/** A factor ax + b has a dividing the lead, b the constant, and b ± a dividing p(±1). */
const findLinearFactor = (p) => {
  const atOne = Polynomial.scaledValueAt(p, 1, 1);
  const atMinusOne = Polynomial.scaledValueAt(p, -1, 1);
  const constants = divisorsOf(Math.abs(p[0])).flatMap((b) => [-b, b]);
  for (const a of divisorsOf(lead(p)))
    for (const b of constants) {
      if (!divides(b + a, atOne) || !divides(b - a, atMinusOne)) continue;
      const cofactor = divideExactly(p, [b, a]);
      if (cofactor) return [[b, a], cofactor];
    }
  return undefined;
};

const inflate = (p, stride) =>
  Array.from({ length: degree(p) * stride + 1 }, (_, i) =>
    i % stride ? 0 : p[i / stride],
  );

const splitSquareFree = (p) => {
  if (degree(p) <= 2) return degree(p) === 2 ? splitQuadratic(p) : [p];
  const stride = Polynomial.strideOf(p);
  if (stride > 1) {
    const step = divisorsOf(stride).find((divisor, i) => i > 1) ?? stride;
    const parts = splitSquareFree(p.filter((_, i) => i % step === 0));
    if (parts.length > 1)
      return parts.flatMap((part) => splitSquareFree(inflate(part, step)));
  }
  if (Integer.abs(Integer.multiply(p[0], lead(p))) > MAX_TRIAL_PRODUCT)
    return zassenhaus(p);
  const split = findLinearFactor(p);
  if (split) return [split[0], ...splitSquareFree(split[1])];
  return degree(p) === 3 ? [p] : zassenhaus(p);
};

/** Coprime square-free parts of a primitive `p`, by Yun's method. */
const squareFreeParts = (p) => {
  const parts = [];
  let rest = p;
  let slope = derivative(p);
  for (let multiplicity = 0; degree(rest) > 0; multiplicity++) {
    const common = Polynomial.gcd(rest, slope);
    if (multiplicity > 0 && degree(common) > 0)
      parts.push({ part: common, multiplicity });
    if (multiplicity === 0 && degree(common) === 0)
      return [{ part: p, multiplicity: 1 }];
    rest = divideExactly(rest, common);
    slope = Polynomial.subtract(divideExactly(slope, common), derivative(rest));
  }
  return parts;
};

/**
 * The factors of `p` over the rationals, each proven irreducible, primitive
 * and with a positive lead. A constant has none.
 */
export const factorPolynomial = (p) => {
  if (degree(p) < 1) return [];
  if (degree(p) === 1) return [{ polynomial: primitive(p), multiplicity: 1 }];
  const lowest = p.findIndex((c) => c !== 0);
  if (degree(p) - lowest > MAX_DEGREE) giveUp();
  const factors = squareFreeParts(primitive(p.slice(lowest))).flatMap(
    ({ part, multiplicity }) =>
      splitSquareFree(part).map((polynomial) => ({ polynomial, multiplicity })),
  );
  return lowest
    ? [{ polynomial: [0, 1], multiplicity: lowest }, ...factors]
    : factors;
};
