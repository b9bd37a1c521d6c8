// The binomial distribution: a fraction while that is short, else a held value.
import { integer, node } from "../../expr.js";
import { fail } from "../../outcome.js";
import { heldAtom } from "../canonical/atoms.js";
import { encloseSum } from "../canonical/enclose.js";
import * as Terms from "../canonical/terms.js";
import { combinations } from "../counting.js";
import * as Integer from "../integer.js";
import { binomialPoint, binomialTail } from "../intervals/distributions.js";
import * as Rational from "../rational.js";
import { outsideDomain, signOrGiveUp } from "./arithmetic.js";
import { asInteger } from "./wholeNumbers.js";

const { ONE, ZERO, asRational, fromInteger, subtract } = Terms;

const MAX_EXACT_BITS = 700;
const MAX_TRIALS = 1e9;
const MAX_SUMMED_TRIALS = 2e6;

/** [n, k] as Integers. Any whole k has a probability, if only 0. */
export const binomialCounts = (n, k) => {
  const counts = [n, k].map((value) => asInteger(value, "binomialCounts"));
  return counts[0] < 0 ? outsideDomain("binomialCounts") : counts;
};

/** The number of hits if p is 0 or 1, which leaves nothing to chance. */
const certainHits = (n, p) => {
  const signs = [p, subtract(ONE, p)].map(signOrGiveUp);
  if (signs.includes(-1)) outsideDomain("chanceRange");
  if (signs[0] === 0) return 0;
  return signs[1] === 0 ? n : undefined;
};

const shortChance = (n, p) => {
  const ratio = asRational(p);
  return ratio && n * Integer.log2(ratio.denominator) <= MAX_EXACT_BITS
    ? ratio
    : undefined;
};

/** P(from ≤ X ≤ to), by Horner's rule with one division at the end. */
const exactChance = (n, { numerator: hit, denominator }, from, to) => {
  const { add, multiply, power } = Integer;
  const miss = Integer.subtract(denominator, hit);
  let above = 1;
  let below = 1;
  for (let k = to; k > from; k--) {
    below = multiply(below, multiply(k, miss));
    above = add(below, multiply(above, multiply(n - k + 1, hit)));
  }
  const weight = multiply(power(hit, from), power(miss, n - from));
  const first = multiply(combinations(n, from), weight);
  const total = Integer.quotient(multiply(first, above), below);
  return Terms.fromRational(Rational.of(total, power(denominator, n)));
};

/** `enclose(n, p, q, k, bits)` as a value. `writing` has its `write` or `written`. */
const heldChance = (enclose, [n, p, k], writing) =>
  Terms.fromAtom(
    heldAtom(
      `${enclose === binomialPoint ? "=" : "≤"}${k} ${n} ${Terms.keyOf(p)}`,
      {
        isPositive: true,
        ...writing,
        enclose: (bits) => {
          const work = bits + 2 * Integer.bitLength(n) + 8;
          const chances = [p, subtract(ONE, p)].map((it) =>
            encloseSum(it, work),
          );
          return enclose(n, ...chances, k, work);
        },
      },
    ),
  );

const writingOf = (type, n, p, k) => ({
  write: (write) => node(type, integer(n), write(p), integer(k)),
});

export const binompdf = (trials, p, hits) => {
  const [n, k] = binomialCounts(trials, hits);
  const certain = certainHits(n, p);
  if (certain !== undefined) return k === certain ? ONE : ZERO;
  if (k < 0 || k > n) return ZERO;
  if (n > MAX_TRIALS) fail("tooLarge");
  const ratio = shortChance(n, p);
  if (ratio) return exactChance(n, ratio, k, k);
  return heldChance(binomialPoint, [n, p, k], writingOf("binompdf", n, p, k));
};

export const binomcdf = (trials, p, hits) => {
  const [n, k] = binomialCounts(trials, hits);
  const certain = certainHits(n, p);
  if (certain !== undefined) return k >= certain ? ONE : ZERO;
  if (k < 0 || k >= n) return k < 0 ? ZERO : ONE;
  if (n > MAX_SUMMED_TRIALS) fail("tooLarge");
  const ratio = shortChance(n, p);
  if (ratio) return exactChance(n, ratio, 0, k);
  const typed = writingOf("binomcdf", n, p, k);
  const mode = Terms.scale(p, Rational.of(n + 1));
  if (signOrGiveUp(subtract(mode, fromInteger(k))) >= 0)
    return heldChance(binomialTail, [n, p, k], typed);
  // The smaller tail is held, so that 1 − binomcdf keeps its digits.
  const misses = [n, subtract(ONE, p), n - k - 1];
  const written = () =>
    subtract(
      ONE,
      Terms.fromAtom(heldAtom(`≤${k} ${n} ${Terms.keyOf(p)}`, typed)),
    );
  return subtract(ONE, heldChance(binomialTail, misses, { written }));
};
