// A value is a list of terms in order of key. A term is { coefficient, factors,
// key }: a Rational times factors { atom, exponent } in order of the atoms' keys.
import { fail, spend } from "../../outcome.js";
import { toText } from "../integer.js";
import { joinInHalves } from "../joinInHalves.js";
import * as Rational from "../rational.js";

const MAX_KEY_LENGTH = 60_000;
const NO_FACTORS = [];
const MINUS_ONE = Rational.of(-1);

export const ZERO = [];

export const fromRational = (coefficient) => {
  if (coefficient.numerator === 0) return ZERO;
  // A literal inside a literal takes twice as long without a JIT.
  const term = { coefficient, factors: NO_FACTORS, key: "" };
  return [term];
};

export const fromInteger = (whole) => fromRational(Rational.of(whole));

export const ONE = fromRational(Rational.ONE);
export const HALF = fromRational(Rational.HALF);

export const asRational = (value) => {
  if (value.length === 0) return Rational.ZERO;
  return value.length === 1 && value[0].key === ""
    ? value[0].coefficient
    : undefined;
};

export const rationalKey = ({ numerator, denominator }) =>
  denominator === 1
    ? toText(numerator)
    : `${toText(numerator)}/${toText(denominator)}`;

const exponentKey = (exponent) => {
  if (exponent.numerator === 1 && exponent.denominator <= 2)
    return exponent.denominator === 1 ? "^1 " : "^1/2 ";
  return `^${rationalKey(exponent)} `;
};

export const termOf = (coefficient, factors) => {
  let key = "";
  for (let i = 0; i < factors.length; i++) {
    const { atom, exponent } = factors[i];
    key += atom.key + exponentKey(exponent);
  }
  if (key.length > MAX_KEY_LENGTH) fail("tooLarge");
  spend(2 + 3 * factors.length + (key.length >> 8));
  return { coefficient, factors, key };
};

export const fromAtom = (atom) => {
  const factor = { atom, exponent: Rational.ONE };
  return [termOf(Rational.ONE, [factor])];
};

/** The atom of a term that is a rational multiple of just that atom. */
export const loneAtom = ({ factors }) =>
  factors.length === 1 && Rational.isOne(factors[0].exponent)
    ? factors[0].atom
    : undefined;

/** The Rational r with a = r·b, if there is one and neither is written as zero. */
export const proportion = (a, b) => {
  if (a.length !== b.length || a.length === 0) return undefined;
  let ratio;
  for (let i = 0; i < a.length; i++) {
    if (a[i].key !== b[i].key) return undefined;
    const next = Rational.divide(a[i].coefficient, b[i].coefficient);
    if (ratio && !Rational.equals(ratio, next)) return undefined;
    ratio = next;
  }
  return ratio;
};

/** Equal keys mean equal values. */
export const keyOf = (value) =>
  value.map((term) => `${rationalKey(term.coefficient)} ${term.key}`).join("+");

export const withCoefficient = ({ factors, key }, coefficient) => ({
  coefficient,
  factors,
  key,
});

export const scale = (value, ratio) => {
  if (ratio.numerator === 0) return ZERO;
  spend(value.length);
  if (ratio.numerator === ratio.denominator) return value;
  const scaled = new Array(value.length);
  for (let i = 0; i < value.length; i++) {
    const { coefficient, factors, key } = value[i];
    scaled[i] = {
      coefficient: Rational.multiply(coefficient, ratio),
      factors,
      key,
    };
  }
  return scaled;
};

const negateTerm = (term) =>
  withCoefficient(term, Rational.negate(term.coefficient));

export const negate = (value) =>
  value.length === 1 ? [negateTerm(value[0])] : value.map(negateTerm);

export const add = (a, b) => {
  if (a.length === 0) return b;
  spend(1 + ((a.length + b.length) >> 1));
  const terms = [];
  let i = 0;
  let j = 0;
  while (i < a.length && j < b.length) {
    if (a[i].key !== b[j].key) {
      terms.push(a[i].key < b[j].key ? a[i++] : b[j++]);
      continue;
    }
    const total = Rational.add(a[i].coefficient, b[j++].coefficient);
    if (!Rational.isZero(total)) terms.push(withCoefficient(a[i], total));
    i++;
  }
  while (i < a.length) terms.push(a[i++]);
  while (j < b.length) terms.push(b[j++]);
  return terms;
};

export const subtract = (a, b) => add(a, negate(b));

export const addAll = (values) =>
  values.length === 0 ? ZERO : joinInHalves(add, values);

/** The factors of a product. */
export const mergeFactors = (a, b) => {
  if (a.length === 0 || b.length === 0) return a.length === 0 ? b : a;
  const factors = [];
  let i = 0;
  let j = 0;
  while (i < a.length && j < b.length) {
    const { atom } = a[i];
    if (atom.key !== b[j].atom.key) {
      factors.push(atom.key < b[j].atom.key ? a[i++] : b[j++]);
      continue;
    }
    const exponent = Rational.add(a[i++].exponent, b[j++].exponent);
    if (!Rational.isZero(exponent)) factors.push({ atom, exponent });
  }
  while (i < a.length) factors.push(a[i++]);
  while (j < b.length) factors.push(b[j++]);
  return factors;
};

export const raiseFactors = (factors, times) =>
  factors.map(({ atom, exponent }) => ({
    atom,
    exponent: Rational.multiply(exponent, times),
  }));

export const invertFactors = (factors) => raiseFactors(factors, MINUS_ONE);

export const exponentIn = ({ factors }, { key }) =>
  factors.find(({ atom }) => atom.key === key)?.exponent ?? Rational.ZERO;

/** Each atom of a value once, in order of key. */
export const atomsOf = (value) => {
  const atoms = new Map();
  for (const { factors } of value)
    for (const { atom } of factors) atoms.set(atom.key, atom);
  return [...atoms.keys()].sort().map((key) => atoms.get(key));
};

// Iterators are slow without a JIT, and nearly every operation comes through these two.

/** The first factor of any term that passes `test`. */
export const findFactor = (value, test) => {
  for (let i = 0; i < value.length; i++) {
    const { factors } = value[i];
    for (let j = 0; j < factors.length; j++)
      if (test(factors[j])) return factors[j];
  }
  return undefined;
};

export const hasOnly = (value, test) => {
  for (let i = 0; i < value.length; i++) {
    const { factors } = value[i];
    for (let j = 0; j < factors.length; j++)
      if (!test(factors[j])) return false;
  }
  return true;
};

/**
 * Writes a value as a sum of `shared` × `rest`, where `shared` holds the factors
 * that `pick(term)` returns and `rest` is a value.
 */
export const groupBy = (value, pick) => {
  const groups = new Map();
  for (const term of value) {
    const shared = termOf(Rational.ONE, pick(term));
    const others = term.factors.filter((it) => !shared.factors.includes(it));
    if (!groups.has(shared.key)) groups.set(shared.key, { shared, parts: [] });
    groups.get(shared.key).parts.push([termOf(term.coefficient, others)]);
  }
  return [...groups.values()].map(({ shared, parts }) => ({
    shared,
    rest: addAll(parts),
  }));
};

/** For `groupBy`: picks the factors that pass `test`. */
export const factorsWhere = (test) => (term) => term.factors.filter(test);
