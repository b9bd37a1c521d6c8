// A polynomial in several kernels (see ring.js) is a list of terms
// { powers, coefficient } in descending lexical order. `powers[i]` belongs to
// kernel i and has no trailing zeros; the coefficient is a Value.
import * as Value from "../numbers/value.js";
import { fail, spend } from "../outcome.js";
import { trim } from "../polynomials/polynomial.js";
import { isZeroOrGiveUp, ratioValue } from "../polynomials/values.js";

const STEPS_PER_TERM = 4;
const MAX_TERMS = 1000;
const MAX_POWER = 2 ** 40;

export const ZERO = [];

export const monomial = (powers, coefficient = Value.ONE) =>
  Value.isWrittenZero(coefficient) ? ZERO : [{ powers, coefficient }];

export const constant = (value) => monomial([], value);

export const ONE = constant(Value.ONE);

export const powerIn = ({ powers }, index) => powers[index] ?? 0;

export const withPower = (powers, index, power) => {
  const changed = [...powers];
  while (changed.length <= index) changed.push(0);
  changed[index] = power;
  return trim(changed);
};

export const fromKernel = (index, power = 1) =>
  monomial(withPower([], index, power));

export const totalDegree = ({ powers }) => powers.reduce((a, b) => a + b, 0);

export const degreeIn = (p, index) =>
  p.reduce((most, term) => Math.max(most, powerIn(term, index)), 0);

/** The Value of a polynomial without kernels, else undefined. */
export const asConstant = (p) => {
  if (p.length === 0) return Value.ZERO;
  return p[0].powers.length === 0 ? p[0].coefficient : undefined;
};

/** [the constant term as a Value, the other terms] */
export const splitConstant = (p) =>
  p[p.length - 1]?.powers.length === 0
    ? [p[p.length - 1].coefficient, p.slice(0, -1)]
    : [Value.ZERO, p];

/** The indexes of the kernels that occur, ascending. */
export const kernelsIn = (p) => {
  const used = [];
  for (const { powers } of p)
    powers.forEach((power, index) => {
      if (power) used[index] = index;
    });
  return used.filter(() => true);
};

export const byDescendingPowers = (a, b) => {
  const length = Math.max(a.powers.length, b.powers.length);
  for (let i = 0; i < length; i++) {
    const difference = (b.powers[i] ?? 0) - (a.powers[i] ?? 0);
    if (difference) return difference;
  }
  return 0;
};

/** From terms in any order, with like terms still apart. */
export const collect = (terms) => {
  spend(2 * terms.length);
  const totals = new Map();
  for (const term of terms) {
    const { powers } = term;
    const key = powers.join();
    const known = totals.get(key);
    totals.set(
      key,
      known
        ? {
            powers,
            coefficient: Value.add(known.coefficient, term.coefficient),
          }
        : term,
    );
  }
  return [...totals.values()]
    .filter(({ coefficient }) => !Value.isWrittenZero(coefficient))
    .sort(byDescendingPowers);
};

// Without a JIT, concat is many times as fast as flat and flatMap.
export const sum = (polynomials) => collect(ZERO.concat(...polynomials));

export const add = (p, q) => sum([p, q]);

export const negate = (p) =>
  p.map(({ powers, coefficient }) => ({
    powers,
    coefficient: Value.negate(coefficient),
  }));

const subtract = (p, q) => add(p, negate(q));

/** Drops the terms whose coefficient is zero in disguise. */
export const proven = (p) =>
  p.filter(({ coefficient }) => !isZeroOrGiveUp(coefficient));

export const equals = (p, q) =>
  p.length === q.length &&
  p.every(
    (term, i) =>
      byDescendingPowers(term, q[i]) === 0 &&
      Value.isWrittenZero(Value.subtract(term.coefficient, q[i].coefficient)),
  );

const addPowers = (a, b) =>
  a.length < b.length
    ? b.map((power, i) => power + (a[i] ?? 0))
    : a.map((power, i) => power + (b[i] ?? 0));

const timesTerm = (p, term) =>
  p.map(({ powers, coefficient }) => ({
    powers: addPowers(powers, term.powers),
    coefficient: Value.multiply(coefficient, term.coefficient),
  }));

export const multiply = (p, q) => {
  if (p === ONE || q === ONE) return p === ONE ? q : p;
  spend(p.length * q.length * STEPS_PER_TERM);
  if (q.length === 1) return timesTerm(p, q[0]);
  if (p.length === 1) return timesTerm(q, p[0]);
  return sum(q.map((term) => timesTerm(p, term)));
};

export const scale = (p, value) => multiply(p, constant(value));

const termPower = (term, exponent) => {
  if (totalDegree(term) * exponent > MAX_POWER) fail("tooLarge");
  return monomial(
    trim(term.powers.map((power) => power * exponent)),
    Value.power(term.coefficient, ratioValue(exponent)),
  );
};

/** No power has more terms than there are choices of terms, or of degrees. */
const mostTermsOfPower = (p, exponent) =>
  Math.min(
    p
      .slice(1)
      .reduce((count, _, i) => (count * (exponent + i + 1)) / (i + 1), 1),
    kernelsIn(p).reduce(
      (count, i) => count * (exponent * degreeIn(p, i) + 1),
      1,
    ),
  );

/** By the binomial theorem on the first term and the rest. */
export const power = (p, exponent) => {
  if (exponent === 0) return ONE;
  if (exponent === 1 || p === ONE || p.length === 0) return p;
  if (exponent > MAX_POWER) fail("tooLarge");
  if (p.length === 1) return termPower(p[0], exponent);
  if (mostTermsOfPower(p, exponent) > MAX_TERMS)
    fail("tooLarge", { reason: "tooManyTerms" });
  const rest = p.slice(1);
  const parts = [];
  let restPower = ONE;
  let binomial = Value.ONE;
  for (let taken = 0; taken <= exponent; taken++) {
    if (taken > 0) restPower = multiply(restPower, rest);
    const first = scale(termPower(p[0], exponent - taken), binomial);
    parts.push(multiply(restPower, first));
    binomial = Value.multiply(
      binomial,
      ratioValue(exponent - taken, taken + 1),
    );
  }
  return sum(parts);
};

/** The powers that every term has. */
export const commonPowers = (p) =>
  trim(
    p[0].powers.map((first, index) =>
      p.reduce((least, term) => Math.min(least, powerIn(term, index)), first),
    ),
  );

export const withoutPowers = (p, common) =>
  common.length === 0
    ? p
    : p.map(({ powers, coefficient }) => ({
        powers: trim(powers.map((power, i) => power - (common[i] ?? 0))),
        coefficient,
      }));

/** `p / q`, or undefined if that leaves a remainder. */
export const divideExactly = (p, q) => {
  const [lead, ...tail] = q;
  const quotient = [];
  let rest = p;
  while (rest.length > 0) {
    if (lead.powers.some((power, i) => powerIn(rest[0], i) < power))
      return undefined;
    const [{ powers, coefficient }] = withoutPowers([rest[0]], lead.powers);
    const next = monomial(powers, Value.divide(coefficient, lead.coefficient));
    quotient.push(...next);
    rest = subtract(rest.slice(1), multiply(tail, next));
  }
  return quotient;
};

/** `p` as a polynomial in one kernel: { power, coefficient }, highest first. */
export const termsIn = (p, index) => {
  const groups = new Map();
  for (const term of p) {
    const power = powerIn(term, index);
    if (!groups.has(power)) groups.set(power, { power, coefficient: [] });
    groups.get(power).coefficient.push({
      powers: withPower(term.powers, index, 0),
      coefficient: term.coefficient,
    });
  }
  return [...groups.values()].sort((a, b) => b.power - a.power);
};

/** The Values of a polynomial in one kernel, lowest degree first. */
export const coefficientsIn = (p, index) => {
  const size = degreeIn(p, index) + 1;
  spend(size);
  const coefficients = new Array(size).fill(Value.ZERO);
  for (const term of p) coefficients[powerIn(term, index)] = term.coefficient;
  return coefficients;
};
