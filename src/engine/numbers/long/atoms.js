// Powers and factorials that are too long to write out are held as atoms, so
// that they can still cancel.
import { integer, node } from "../../expr.js";
import { fail, unlessStopped } from "../../outcome.js";
import { heldAtom, isRadical } from "../canonical/atoms.js";
import { multiply } from "../canonical/product.js";
import { splitRational } from "../canonical/radicals.js";
import { rationalPower } from "../canonical/roots.js";
import * as Terms from "../canonical/terms.js";
import { permutations } from "../counting.js";
import * as Integer from "../integer.js";
import { factorial } from "../intervals/factorial.js";
import * as Interval from "../intervals/interval.js";
import * as Rational from "../rational.js";

const MAX_FACTORIAL = 1e10;
export const MAX_JOINED_TERMS = 8;
const MAX_REPEATS = 8;

const wholeAtom = (whole) =>
  heldAtom(Integer.toText(whole), {
    isPositive: true,
    whole,
    write: () => integer(whole),
    enclose: () => Interval.exactly(whole),
  });

/** The same term with its numbers as atoms, whose powers are not worked out. */
export const withHeldNumbers = ({ coefficient, factors }) => {
  const numbers = [
    ...splitRational(Rational.abs(coefficient)).map(({ base, count }) => ({
      atom: wholeAtom(base),
      exponent: Rational.of(count),
    })),
    ...factors
      .filter(isRadical)
      .map(({ atom, exponent }) => ({ atom: wholeAtom(atom.base), exponent })),
  ];
  const all = numbers.reduce(
    (merged, factor) => Terms.mergeFactors(merged, [factor]),
    factors.filter((factor) => !isRadical(factor)),
  );
  return [Terms.termOf(Rational.of(Rational.sign(coefficient)), all)];
};

export const heldFactorial = (n) =>
  n > MAX_FACTORIAL
    ? fail("tooLarge")
    : Terms.fromAtom(
        heldAtom(`${n}!`, {
          isPositive: true,
          factorialOf: n,
          write: () => node("factorial", integer(n)),
          enclose: (bits) => factorial(n, bits),
        }),
      );

const isPower = ({ atom }) => atom.held?.whole !== undefined;
const isFactorial = ({ atom }) => atom.held?.factorialOf !== undefined;
export const isLong = (factor) => isPower(factor) || isFactorial(factor);

/** Factorials over factorials, largest over largest, as `{ top, count, times }`: falling products. */
const pairFactorials = (factors) => {
  const sides = [[], []];
  for (const { atom, exponent } of factors) {
    const times = Math.abs(Number(exponent.numerator));
    if (exponent.denominator !== 1 || times > MAX_REPEATS) return undefined;
    sides[exponent.numerator > 0 ? 0 : 1].push(
      ...Array(times).fill(atom.held.factorialOf),
    );
  }
  const [above, below] = sides.map((side) => side.sort((a, b) => b - a));
  return (above.length > below.length ? above : below).map((_, i) => {
    const [a = 0, b = 0] = [above[i], below[i]];
    return {
      top: Math.max(a, b),
      count: Math.abs(a - b),
      times: a > b ? 1 : -1,
    };
  });
};

/** The product of long factors worked out, if neither side of its bar passes `maxBits`. */
const workOut = (factors, maxBits) => {
  const pairs = pairFactorials(factors.filter(isFactorial));
  if (!pairs) return undefined;
  const powers = factors.filter(isPower);
  const sizes = [
    ...pairs.map(
      ({ top, count, times }) => times * count * Math.log2(1 + top / Math.E),
    ),
    ...powers.map(
      ({ atom, exponent }) =>
        Rational.toNumber(exponent) * Integer.log2(atom.held.whole),
    ),
  ];
  const bitsOn = (side) =>
    sizes.reduce((all, size) => all + Math.max(side * size, 0), 0);
  if (bitsOn(1) > maxBits || bitsOn(-1) > maxBits) return undefined;
  return unlessStopped(() =>
    [
      ...pairs.map(({ top, count, times }) =>
        rationalPower(
          Terms.fromInteger(permutations(top, count)),
          Rational.of(times),
        ),
      ),
      ...powers.map(({ atom, exponent }) =>
        rationalPower(Terms.fromInteger(atom.held.whole), exponent),
      ),
    ].reduce(multiply, Terms.ONE),
  );
};

/** The term as a short multiple of the first of `units` that allows it. */
const inUnits = ({ coefficient, factors }, units, maxBits) => {
  const long = factors.filter(isLong);
  const others = factors.filter((factor) => !isLong(factor));
  for (const unit of units) {
    const ratio = workOut(
      Terms.mergeFactors(long, Terms.invertFactors(unit)),
      maxBits,
    );
    if (ratio)
      return multiply(ratio, [
        Terms.termOf(coefficient, Terms.mergeFactors(others, unit)),
      ]);
  }
  units.push(long);
  return [Terms.termOf(coefficient, factors)];
};

/** Works out what has cancelled to at most `maxBits`, as in 2000!/1998! and 2^9999 − 2·2^9998. */
export const shrink = (value, maxBits) => {
  if (value.length > MAX_JOINED_TERMS || !Terms.findFactor(value, isLong))
    return value;
  const units = [[]];
  const shrunk = () =>
    Terms.addAll(value.map((term) => inUnits(term, units, maxBits)));
  return unlessStopped(shrunk) ?? value;
};
