import * as Expr from "../expr.js";
import * as Fraction from "../symbolic/fraction.js";
import { indexesOfType, reducePowers } from "../symbolic/relations.js";
import { asLinear, fromKernel } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writePolynomial } from "../symbolic/write.js";
import { nonNegative } from "../trees/conditions.js";
import { zerosOfPolynomial } from "./oneKernel.js";
import { restrict, UNKNOWN } from "./pieces.js";

/**
 * A + B·k = 0, for a `k` whose `index`th power is the fraction `power`. Raising
 * to an odd index loses nothing; an even one also needs A and B·k of opposite
 * signs, where `signOfK` lists trees whose product has the sign of k.
 */
export const raiseBothSides = (
  search,
  ring,
  { a, b, power, index, signOfK },
) => {
  const isOdd = index % 2 === 1;
  const [left, right] = [a, b].map((p) =>
    Fraction.fromPolynomial(Sparse.power(p, index)),
  );
  const combine = isOdd ? Fraction.add : Fraction.subtract;
  const { top } = combine(left, Fraction.multiply(right, power));
  const pieces = zerosOfPolynomial(search, ring, top);
  if (isOdd) return pieces;
  const sides = [a, b].map((p) => writePolynomial(ring, p));
  const expr = Expr.negate(Expr.product([...sides, ...signOfK]));
  return restrict(pieces, nonNegative(expr), search.name);
};

/** With r the root of ax + b as the only other kernel, x is (rⁿ − b) / a. */
const inTermsOfRoot = (search, ring, p) => {
  const [first, rootAt, ...others] = Sparse.kernelsIn(p);
  if (first !== 0 || others.length) return undefined;
  const { expr, index } = ring.kernels[rootAt];
  const line = asLinear(expr.args[0], search.name);
  if (!line) return undefined;
  const x = Fraction.divide(
    Fraction.subtract(
      fromKernel(rootAt, index),
      Fraction.constant(line.offset),
    ),
    Fraction.constant(line.slope),
  );
  return Fraction.substitute(p, 0, (power) => Fraction.power(x, power)).top;
};

export const zerosWithRoots = (search, ring, p) => {
  const substituted = inTermsOfRoot(search, ring, p);
  const pieces = substituted && search.zerosIn(ring, substituted);
  // A root without a closed form can be ruled out only as a value of x itself.
  if (pieces && !pieces.includes(UNKNOWN)) return pieces;
  const reduced = reducePowers(ring, p).top;
  if (reduced !== p) return search.zerosIn(ring, reduced);

  const [outermost] = indexesOfType(ring, p, "root").sort(
    (i, j) =>
      Expr.sizeOf(ring.kernels[j].expr) - Expr.sizeOf(ring.kernels[i].expr),
  );
  const [high, low, ...others] = Sparse.termsIn(p, outermost);
  if (others.length) return [UNKNOWN];
  const { argument, index } = ring.kernels[outermost];
  return raiseBothSides(search, ring, {
    a: low.coefficient,
    b: high.coefficient,
    power: Fraction.power(argument, high.power),
    index,
    signOfK: [],
  });
};
