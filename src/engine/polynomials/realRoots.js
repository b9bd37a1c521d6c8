// Real root isolation by Descartes' rule of signs and bisection.
import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";
import { spend } from "../outcome.js";
import { factorPolynomial } from "./factor.js";
import { degree, lead } from "./polynomial.js";
import { compareRoots } from "./root.js";

const signChanges = (p) => {
  let changes = 0;
  let last = 0;
  for (const c of p) {
    if (c === 0) continue;
    if (last !== 0 && c < 0 !== last < 0) changes++;
    last = c;
  }
  return changes;
};

/** p(x + 1) */
const shiftByOne = (p) => {
  spend(p.length ** 2 / 4);
  const shifted = [...p];
  for (let start = 0; start < degree(p); start++)
    for (let i = degree(p) - 1; i >= start; i--)
      shifted[i] = Integer.add(shifted[i], shifted[i + 1]);
  return shifted;
};

/** A whole multiple of p(x·2^bits). */
const stretch = (p, bits) =>
  p.map((c, i) =>
    c === 0
      ? 0
      : Integer.multiply(
          c,
          Integer.power(2, bits * (bits < 0 ? i - degree(p) : i)),
        ),
  );

/** `p` has on (0, 1) the roots that the original has in the bracket. */
const bisect = (p, low, bits) => {
  const changes = signChanges(shiftByOne([...p].reverse()));
  if (changes <= 1) return changes ? [{ low, bits }] : [];
  const left = stretch(p, -1);
  const doubled = Integer.multiply(low, 2);
  return [
    ...bisect(left, doubled, bits + 1),
    ...bisect(shiftByOne(left), Integer.add(doubled, 1), bits + 1),
  ];
};

/** Fujiwara: every root is smaller than 2 to this power. */
const rootSizeBits = (p) => {
  const leadBits = Integer.bitLength(lead(p)) - 1;
  const sizes = p
    .slice(0, -1)
    .map((c, i) => (Integer.bitLength(c) - leadBits) / (degree(p) - i));
  return Math.ceil(Math.max(...sizes)) + 1;
};

const positiveBrackets = (p) => {
  const changes = signChanges(p);
  if (changes === 0) return [];
  const size = rootSizeBits(p);
  return changes === 1
    ? [{ low: 0, bits: -size }]
    : bisect(stretch(p, size), 0, -size);
};

/** An irreducible polynomial of degree 2 or more has no root on a bracket's edge. */
const bracketsOf = (p) => [
  ...positiveBrackets(p.map((c, i) => (i % 2 ? Integer.negate(c) : c)))
    .map(({ low, bits }) => ({ low: Integer.subtract(-1, low), bits }))
    .reverse(),
  ...positiveBrackets(p),
];

const rootsOfFactor = ({ polynomial, multiplicity }) => {
  if (degree(polynomial) > 1)
    return bracketsOf(polynomial).map((bracket, index) => ({
      polynomial,
      multiplicity,
      index,
      bracket,
    }));
  const rational = Rational.of(Integer.negate(polynomial[0]), polynomial[1]);
  return [{ polynomial, multiplicity, index: 0, rational }];
};

/** The distinct real roots of `p` in ascending order; see root.js for their form. */
export const realRoots = (p) =>
  factorPolynomial(p).flatMap(rootsOfFactor).sort(compareRoots);
