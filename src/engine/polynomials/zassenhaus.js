// Factors modulo a small prime, lifts the factors to a modulus that exceeds
// every possible coefficient, and multiplies them back into whole factors.
import * as Integer from "../numbers/integer.js";
import { primesUpTo } from "../numbers/primes.js";
import { giveUp, spend } from "../outcome.js";
import * as Modular from "./modular.js";
import * as Polynomial from "./polynomial.js";
import { recombine } from "./recombine.js";

const { add, degree, lead, multiply, subtract } = Polynomial;
// Beyond this the budget runs out anyway, so the call ends at once.
const MAX_DEGREE = 72;
const PRIMES_COMPARED = 3;
const FEW_FACTORS = 4;
const ODD_PRIMES = primesUpTo(1000).slice(1);

/** The factors of `p` modulo `prime`, unless it loses its degree or gains a square there. */
const imageModulo = (p, prime) => {
  spend(p.length);
  const reduced = Modular.reduce(p, prime);
  if (reduced.length < p.length) return undefined;
  const slope = Modular.reduce(Polynomial.derivative(reduced), prime);
  if (degree(Modular.gcd(reduced, slope, prime)) > 0) return undefined;
  const groups = Modular.groupByDegree(Modular.monic(reduced, prime), prime);
  const count = groups.reduce((n, g) => n + degree(g.product) / g.size, 0);
  return { prime, groups, count };
};

const bestImage = (p) => {
  let best;
  let tried = 0;
  for (const prime of ODD_PRIMES) {
    const image = imageModulo(p, prime);
    if (!image) continue;
    if (!best || image.count < best.count) best = image;
    if (best.count <= FEW_FACTORS || ++tried === PRIMES_COMPARED) break;
  }
  return best ?? giveUp();
};

/** Hensel's step: from p = gh and sg + th = 1 to the same modulo the square. */
const liftOnce = (p, { g, h, s, t }, modulus) => {
  const reduce = (q) => Modular.reduce(q, modulus);
  const error = reduce(subtract(p, multiply(g, h)));
  const [q, r] = Modular.divide(reduce(multiply(s, error)), h, modulus);
  const nextG = reduce(add(g, add(multiply(t, error), multiply(q, g))));
  const nextH = reduce(add(h, r));
  const excess = reduce(add(add(multiply(s, nextG), multiply(t, nextH)), [-1]));
  const [c, d] = Modular.divide(reduce(multiply(s, excess)), nextH, modulus);
  return {
    g: nextG,
    h: nextH,
    s: reduce(subtract(s, d)),
    t: reduce(subtract(t, add(multiply(t, excess), multiply(c, nextG)))),
  };
};

const productOf = (factors, modulus) =>
  factors.reduce((a, b) => Modular.multiply(a, b, modulus));

const lift = (p, factors, moduli) => {
  if (factors.length === 1) return [p];
  const [prime, ...squares] = moduli;
  const left = factors.slice(0, factors.length >> 1);
  const right = factors.slice(left.length);
  const [g, h] = [productOf(left, prime), productOf(right, prime)];
  const [s, t] = Modular.bezout(g, h, prime);
  const lifted = squares.reduce((pair, modulus) => liftOnce(p, pair, modulus), {
    g,
    h,
    s,
    t,
  });
  return [...lift(lifted.g, left, moduli), ...lift(lifted.h, right, moduli)];
};

/**
 * Mignotte: scaled to the same leading coefficient, no factor has a
 * coefficient of half this size. `degrees` is summed over the letters.
 */
export const factorBound = (coefficients, degrees) =>
  Integer.multiply(
    coefficients.reduce((size, c) => Integer.add(size, Integer.abs(c)), 1),
    Integer.power(2, degrees + 1),
  );

/** The irreducible factors of a primitive square-free `p` with p(0) ≠ 0. */
export const zassenhaus = (p) => {
  if (degree(p) > MAX_DEGREE) giveUp();
  const { prime, groups, count } = bestImage(p);
  if (count === 1) return [p];

  const bound = factorBound(p, degree(p));
  let modulus = prime;
  const moduli = [modulus];
  while (modulus <= bound)
    moduli.push((modulus = Integer.multiply(modulus, modulus)));
  const pieces = lift(
    Modular.monic(p, modulus),
    groups.flatMap((group) => Modular.splitGroup(group, prime)),
    moduli,
  );

  const balance = (c) => Modular.balancedResidue(c, modulus);
  return recombine(p, pieces, (rest, chosen) => {
    // The constant terms rule out nearly every wrong choice, and cheaply.
    const constant = chosen.reduce(
      (c, piece) => balance(Integer.multiply(c, piece[0])),
      lead(rest),
    );
    const multiple = Integer.multiply(lead(rest), rest[0]);
    if (constant === 0 || Integer.remainder(multiple, constant) !== 0)
      return undefined;
    const factor = Polynomial.primitive(
      productOf([[lead(rest)], ...chosen], modulus).map(balance),
    );
    const cofactor = Polynomial.divideExactly(rest, factor);
    return cofactor && [factor, cofactor];
  });
};
