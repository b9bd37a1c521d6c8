// Integer polynomials with coefficients in [0, modulus).
import * as Integer from "../numbers/integer.js";
import * as Polynomial from "./polynomial.js";

const { degree, lead, trim } = Polynomial;
const { modulo } = Integer;
const X = [0, 1];

/** The residue that is nearest to zero. */
export const balancedResidue = (value, modulus) => {
  const rest = modulo(value, modulus);
  const below = Integer.subtract(rest, modulus);
  return -below < rest ? below : rest;
};

export const reduce = (p, modulus) => trim(p.map((c) => modulo(c, modulus)));

export const multiply = (p, q, modulus) =>
  reduce(Polynomial.multiply(p, q), modulus);

const subtract = (p, q, modulus) => reduce(Polynomial.subtract(p, q), modulus);

const invert = (value, modulus) => {
  let [a, b, x, y] = [modulo(value, modulus), modulus, 1, 0];
  while (b !== 0) {
    const times = Integer.quotient(a, b);
    [a, b] = [b, Integer.remainder(a, b)];
    [x, y] = [y, Integer.subtract(x, Integer.multiply(times, y))];
  }
  return modulo(x, modulus);
};

const divideByConstant = (p, constant, modulus) =>
  reduce(Polynomial.scale(p, invert(constant, modulus)), modulus);

export const monic = (p, modulus) => divideByConstant(p, lead(p), modulus);

/** The quotient and the remainder. */
export const divide = (p, q, modulus) => {
  const rest = [...p];
  const top = degree(q);
  const inverse = q[top] === 1 ? 1 : invert(q[top], modulus);
  const quotient = new Array(Math.max(p.length - top, 0));
  for (let i = quotient.length - 1; i >= 0; i--) {
    quotient[i] = modulo(Integer.multiply(rest[i + top], inverse), modulus);
    Polynomial.accumulate(rest, q, Integer.negate(quotient[i]), i);
  }
  return [quotient, reduce(rest.slice(0, top), modulus)];
};

export const gcd = (p, q, prime) =>
  q.length ? gcd(q, divide(p, q, prime)[1], prime) : monic(p, prime);

/** [s, t] with s·p + t·q = 1, for coprime `p` and `q`. */
export const bezout = (p, q, prime) => {
  if (!q.length) return [divideByConstant([1], p[0], prime), []];
  const [quotient, rest] = divide(p, q, prime);
  const [s, t] = bezout(q, rest, prime);
  return [t, subtract(s, Polynomial.multiply(quotient, t), prime)];
};

const productWithin = (a, b, p, prime) =>
  divide(multiply(a, b, prime), p, prime)[1];

const powerWithin = (base, exponent, p, prime) => {
  if (exponent === 1) return base;
  const half = powerWithin(base, exponent >> 1, p, prime);
  const square = productWithin(half, half, p, prime);
  return exponent % 2 ? productWithin(square, base, p, prime) : square;
};

/**
 * Groups the irreducible factors of a monic square-free `p` by their degree:
 * those of degree d divide x^(prime^d) − x.
 */
export const groupByDegree = (p, prime) => {
  const groups = [];
  let rest = p;
  let frobenius = X;
  for (let size = 1; 2 * size <= degree(rest); size++) {
    frobenius = powerWithin(frobenius, prime, rest, prime);
    const product = gcd(rest, subtract(frobenius, X, prime), prime);
    if (degree(product) === 0) continue;
    groups.push({ product, size });
    [rest] = divide(rest, product, prime);
  }
  return degree(rest) > 0
    ? [...groups, { product: rest, size: degree(rest) }]
    : groups;
};

/** The irreducible factors of one group, by Cantor and Zassenhaus; `prime` is odd. */
export const splitGroup = ({ product, size }, prime) => {
  if (degree(product) === size) return [product];
  // A fixed sequence stands in for chance, so that every run does the same work.
  let seed = product.length;
  const nextResidue = () => (seed = (seed * 48271) % 2147483647) % prime;
  for (;;) {
    let conjugate = trim(product.slice(1).map(nextResidue));
    let norm = conjugate;
    for (let i = 1; i < size; i++) {
      conjugate = powerWithin(conjugate, prime, product, prime);
      norm = productWithin(norm, conjugate, product, prime);
    }
    const character = powerWithin(norm, prime >> 1, product, prime);
    const part = gcd(product, subtract(character, [1], prime), prime);
    if (degree(part) > 0 && degree(part) < degree(product))
      return [part, divide(product, part, prime)[0]].flatMap((half) =>
        splitGroup({ product: half, size }, prime),
      );
  }
};
