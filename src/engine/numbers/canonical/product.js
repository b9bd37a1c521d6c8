import { fail, spend } from "../../outcome.js";
import * as Integer from "../integer.js";
import * as Rational from "../rational.js";
import { isRadical } from "./atoms.js";
import {
  ONE,
  addAll,
  asRational,
  hasOnly,
  mergeFactors,
  scale,
  termOf,
  withCoefficient,
} from "./terms.js";

/** The most terms that a power of a sum is expanded into. */
export const MAX_TERMS = 32;
const MAX_EXPONENT = 1e10;

/** At least the degree over the rationals of a sum of radicals; else Infinity. */
const surdDegree = (value) => {
  if (value.length > MAX_TERMS || !hasOnly(value, isRadical)) return Infinity;
  spend(3 * value.length);
  const indexes = new Map();
  let byTerm = 1;
  for (const { factors } of value) {
    let termIndex = 1;
    for (const { atom, exponent } of factors) {
      const index = exponent.denominator;
      if (index > MAX_TERMS) return Infinity;
      termIndex = Integer.lcm(termIndex, index);
      indexes.set(atom.key, Integer.lcm(indexes.get(atom.key) ?? 1, index));
    }
    byTerm *= termIndex;
  }
  let byBase = 1;
  for (const index of indexes.values()) byBase *= index;
  return Math.min(byTerm, byBase);
};

/** Whether all powers of the value, and its reciprocal, have few terms. */
export const isSmallSurd = (value) => surdDegree(value) <= MAX_TERMS;

export const isExpandable = (value, times) => {
  let count = times > MAX_TERMS ? Infinity : 1;
  for (let i = 1; i <= times && count <= MAX_TERMS; i++)
    count = (count * (value.length - 1 + i)) / i;
  return count <= MAX_TERMS || isSmallSurd(value);
};

/** A power of at least 0, multiplied out. */
export const expandPower = (value, times) => {
  if (times <= 1) return times === 1 ? value : ONE;
  if (times > MAX_EXPONENT) fail("tooLarge");
  const half = expandPower(value, Math.floor(times / 2));
  const square = multiply(half, half);
  return times % 2 ? multiply(square, value) : square;
};

/** A group's whole power multiplied out, where that is the simpler form. */
const openGroup = ({ argument, invert }, times) => {
  if (times < 0) return invert && expandPower(invert(), -times);
  return isExpandable(argument, times)
    ? expandPower(argument, times)
    : undefined;
};

/** The value of a product of factors with any exponents. */
export const assemble = (coefficient, factors) => {
  const kept = [];
  let ratio = coefficient;
  let opened = ONE;
  for (let i = 0; i < factors.length; i++) {
    const { atom, exponent } = factors[i];
    const { numerator, denominator } = exponent;
    if (numerator > 0 && numerator < denominator) {
      kept.push(factors[i]);
      continue;
    }
    const times = Integer.floorQuotient(numerator, denominator);
    if (times > MAX_EXPONENT || times < -MAX_EXPONENT) fail("tooLarge");
    const sum = atom.type === "group" && openGroup(atom, times);
    if (sum) opened = multiply(opened, sum);
    else if (atom.type === "radical")
      ratio = Rational.multiply(
        ratio,
        Rational.power(Rational.of(atom.base), times),
      );
    else {
      kept.push(factors[i]);
      continue;
    }
    if (denominator !== 1)
      kept.push({
        atom,
        exponent: Rational.subtract(exponent, Rational.of(times)),
      });
  }
  return multiply(opened, [termOf(ratio, kept)]);
};

const multiplyTerms = (a, b) => {
  const coefficient = Rational.multiply(a.coefficient, b.coefficient);
  if (a.key === "") return [withCoefficient(b, coefficient)];
  if (b.key === "") return [withCoefficient(a, coefficient)];
  return assemble(coefficient, mergeFactors(a.factors, b.factors));
};

export const multiply = (a, b) => {
  if (a === ONE) return b;
  const aRatio = asRational(a);
  if (aRatio) return scale(b, aRatio);
  const bRatio = asRational(b);
  if (bRatio) return scale(a, bRatio);
  spend(6 * a.length * b.length);
  if (a.length === 1 && b.length === 1) return multiplyTerms(a[0], b[0]);
  const parts = [];
  for (let i = 0; i < a.length; i++)
    for (let j = 0; j < b.length; j++) parts.push(multiplyTerms(a[i], b[j]));
  return addAll(parts);
};

/** Puts `replace(factor)` in the place of each factor for which it returns a value. */
export const rewrite = (value, replace) =>
  addAll(
    value.map(({ coefficient, factors }) => {
      const kept = [];
      let replaced = ONE;
      for (const factor of factors) {
        const replacement = replace(factor);
        if (replacement) replaced = multiply(replaced, replacement);
        else kept.push(factor);
      }
      return multiply(replaced, [termOf(coefficient, kept)]);
    }),
  );
