// Simplifications that look at a whole value, which multiplying term by term misses.
import { spend } from "../../outcome.js";
import * as Integer from "../integer.js";
import { SMALL_PRIME_LIMIT } from "../primes.js";
import * as Rational from "../rational.js";
import { isRadical } from "./atoms.js";
import { logarithm } from "./logarithms.js";
import { MAX_TERMS, assemble, multiply, rewrite } from "./product.js";
import { rationalPower } from "./roots.js";
import { quickSign } from "./signs.js";
import * as Terms from "./terms.js";

const { addAll, findFactor, fromInteger, invertFactors, mergeFactors } = Terms;

const hasLargeBase = ({ atom }) => atom.base > SMALL_PRIME_LIMIT;

/** A base under a root or a logarithm, and a proper divisor that another base reveals. */
const findSplit = (value, hints) => {
  const found = value.flatMap(({ factors }) => factors.filter(hasLargeBase));
  const bases = [...new Set(found.map(({ atom }) => atom.base))];
  const others = bases.concat(hints);
  for (const base of bases) {
    if (base < SMALL_PRIME_LIMIT ** 2) continue;
    spend(2 * others.length);
    for (const other of others) {
      const divisor = other === base ? 1 : Integer.gcd(base, other);
      if (divisor !== 1 && divisor !== base) return { base, divisor };
    }
  }
  return undefined;
};

/**
 * Makes the bases coprime, so that √(pq) and √p·√q look equal without factoring.
 * `hints` are more Integers that may share a factor with a base.
 */
export const separateBases = (value, hints = []) => {
  const split = findFactor(value, hasLargeBase) && findSplit(value, hints);
  if (!split) return value;
  const { base, divisor } = split;
  const [p, q] = [divisor, Integer.quotient(base, divisor)].map(fromInteger);
  const separated = rewrite(value, ({ atom, exponent }) => {
    if (atom.base !== base) return undefined;
    if (atom.type === "radical")
      return multiply(rationalPower(p, exponent), rationalPower(q, exponent));
    return rationalPower(Terms.add(logarithm(p), logarithm(q)), exponent);
  });
  return separateBases(separated, hints);
};

const ratioOf = (a, b) => mergeFactors(a.factors, invertFactors(b.factors));

/** Lexicographic order of exponents, radicals last. */
const orderOf = (factors) => {
  const first = factors.find((factor) => !isRadical(factor)) ?? factors[0];
  return first ? Rational.sign(first.exponent) : 0;
};

const leadingTerm = (value) =>
  value.reduce((a, b) => (orderOf(ratioOf(a, b)) > 0 ? a : b));

/** `a / b` by long division, if that leaves no remainder. */
export const divideExactly = (a, b) => {
  if (a.length < 2 || b.length < 2) return undefined;
  const leading = leadingTerm(b);
  if (!quickSign([leading])) return undefined;
  const isNewDivisor = (factor) =>
    factor.exponent.numerator < 0 &&
    !isRadical(factor) &&
    !a.some((term) => Terms.exponentIn(term, factor.atom).numerator < 0);
  const parts = [];
  for (let rest = a; rest.length > 0;) {
    spend(10 * rest.length);
    const term = leadingTerm(rest);
    const factors = ratioOf(term, leading);
    if (factors.some(isNewDivisor) || parts.length > a.length + MAX_TERMS)
      return undefined;
    const ratio = Rational.divide(term.coefficient, leading.coefficient);
    const part = assemble(ratio, factors);
    parts.push(part);
    rest = Terms.subtract(rest, multiply(part, b));
  }
  return addAll(parts);
};

export const isDivisor = ({ atom, exponent }) =>
  atom.type === "group" && exponent.numerator < 0;

/** a + b/c as (ac + b)/c, if that has fewer terms. */
const overOneBar = (value, fractions) => {
  const whole = fractions.find(({ shared }) => shared.key === "");
  const { shared, rest } = fractions.find((it) => it !== whole);
  const [{ atom, exponent }] = shared.factors;
  const isSimple =
    shared.factors.length === 1 && Rational.equals(exponent, Rational.of(-1));
  if (!whole || !isSimple) return value;
  const above = Terms.add(multiply(whole.rest, atom.argument), rest);
  return above.length < value.length ? multiply(above, [shared]) : value;
};

/** Cancels sums in denominators: (ln 2 + ln 5) / ln 10 is 1. */
export const cancelDivisors = (value) => {
  if (value.length < 2 || !findFactor(value, isDivisor)) return value;
  const fractions = Terms.groupBy(value, Terms.factorsWhere(isDivisor));
  for (const { shared, rest } of fractions)
    for (const { atom } of shared.factors) {
      const quotient = divideExactly(rest, atom.argument);
      if (!quotient) continue;
      const once = [{ atom, exponent: Rational.ONE }];
      const left = assemble(Rational.ONE, mergeFactors(shared.factors, once));
      const others = Terms.subtract(value, multiply(rest, [shared]));
      return cancelDivisors(Terms.add(others, multiply(quotient, left)));
    }
  return fractions.length === 2 ? overOneBar(value, fractions) : value;
};

const isNestedRoot = ({ atom }) => atom.invert !== undefined;

const joinInTerm = (term) => {
  const roots = term.factors.filter(isNestedRoot);
  const alike = roots.filter((it) =>
    Rational.equals(it.exponent, roots[0].exponent),
  );
  if (alike.length < 2) return [term];
  const radicand = alike.map(({ atom }) => atom.argument).reduce(multiply);
  const others = term.factors.filter((factor) => !alike.includes(factor));
  return multiply(rationalPower(radicand, alike[0].exponent), [
    Terms.termOf(term.coefficient, others),
  ]);
};

/** √(2 + √2)·√(2 − √2) becomes one root. */
export const joinNestedRoots = (value) =>
  findFactor(value, isNestedRoot) ? addAll(value.map(joinInTerm)) : value;
