// A product is { coefficient, powers }: a Value times powers { base, exponent }
// with Rational exponents, in order of key. A base has a `key` that equal bases
// share and an `expr`. A sum also has `terms`, which are products; a radicand
// has its product as `inner`; an exponential has `exponential: [a, u]` for a^u.
import { keyOf, rationalKey } from "../../numbers/canonical/terms.js";
import * as Rational from "../../numbers/rational.js";
import * as Value from "../../numbers/value.js";
import { spend } from "../../outcome.js";
import { X } from "../../trees/build.js";

export const VARIABLE = { key: X.name, expr: X };

export const constant = (coefficient) => ({ coefficient, powers: [] });

export const ZERO = constant(Value.ZERO);

export const isWrittenZero = ({ coefficient }) =>
  Value.isWrittenZero(coefficient);

export const fromPowers = (powers) => ({ coefficient: Value.ONE, powers });

export const fromBase = (base, exponent = Rational.ONE) =>
  fromPowers(Rational.isZero(exponent) ? [] : [{ base, exponent }]);

export const keyOfPowers = (powers) =>
  powers
    .map(({ base, exponent }) => `${base.key}^${rationalKey(exponent)}`)
    .join(" ");

export const keyOfProduct = ({ coefficient, powers }) =>
  `${keyOf(coefficient)}*${keyOfPowers(powers)}`;

export const exponentOf = ({ powers }, { key }) =>
  powers.find(({ base }) => base.key === key)?.exponent ?? Rational.ZERO;

/** Joins two lists of powers base by base; a missing base has exponent 0. */
export const joinPowers = (a, b, join) => {
  spend(3 + 2 * (a.length + b.length));
  const powers = [];
  let i = 0;
  let j = 0;
  while (i < a.length || j < b.length) {
    const isInA = i < a.length && !(a[i].base.key > b[j]?.base.key);
    const isInB = j < b.length && !(b[j].base.key > a[i]?.base.key);
    const { base } = isInA ? a[i] : b[j];
    const exponent = join(
      isInA ? a[i++].exponent : Rational.ZERO,
      isInB ? b[j++].exponent : Rational.ZERO,
    );
    if (!Rational.isZero(exponent)) powers.push({ base, exponent });
  }
  return powers;
};

const multiplyValues = (a, b) =>
  a === Value.ONE ? b : b === Value.ONE ? a : Value.multiply(a, b);

export const multiply = (a, b) =>
  isWrittenZero(a) || isWrittenZero(b)
    ? ZERO
    : {
        coefficient: multiplyValues(a.coefficient, b.coefficient),
        powers: joinPowers(a.powers, b.powers, Rational.add),
      };

export const negate = ({ coefficient, powers }) => ({
  coefficient: Value.negate(coefficient),
  powers,
});

/** Raises factor by factor, which an even root allows only for positive factors. */
export const raise = ({ coefficient, powers }, times) => ({
  coefficient:
    coefficient === Value.ONE
      ? coefficient
      : Value.power(coefficient, Value.fromRational(times)),
  powers: joinPowers(powers, [], (exponent) =>
    Rational.multiply(exponent, times),
  ),
});

/** Groups terms that differ only in their power of x: `members` that share the powers `rest`. */
export const groupByRest = (terms) => {
  const groups = new Map();
  for (const term of terms) {
    const rest = term.powers.filter(({ base }) => base !== VARIABLE);
    const key = keyOfPowers(rest);
    if (!groups.has(key)) groups.set(key, { rest, members: [] });
    groups.get(key).members.push(term);
  }
  return [...groups.values()];
};

export const degreeOf = (term) => exponentOf(term, VARIABLE);
