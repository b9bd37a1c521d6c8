import * as Rational from "../rational.js";
import { E_ATOM, functionAtom, integerLogAtom } from "./atoms.js";
import { assemble, multiply } from "./product.js";
import { factorOutPositive } from "./quotient.js";
import { splitRational } from "./radicals.js";
import { rationalPower } from "./roots.js";
import * as Terms from "./terms.js";

const { fromAtom, scale } = Terms;

const logOfAtom = (atom) => {
  if (atom.type === "exp") return atom.argument;
  if (atom.type === "radical") return fromAtom(integerLogAtom(atom.base));
  if (atom.held?.whole) return fromAtom(integerLogAtom(atom.held.whole));
  const argument = atom.type === "group" ? atom.argument : fromAtom(atom);
  return fromAtom(functionAtom("ln", argument, atom.type === "pi"));
};

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

export const logOfRational = (ratio) => {
  const terms = splitRational(ratio);
  for (let i = 0; i < terms.length; i++) {
    const { base, count } = terms[i];
    const factor = { atom: integerLogAtom(base), exponent: Rational.ONE };
    terms[i] = Terms.termOf(Rational.of(count), [factor]);
  }
  return terms.length > 1 ? terms.sort(byKey) : terms;
};

/** The natural logarithm of a positive value, split over its factors. */
export const logarithm = (value) => {
  const ratio = Terms.asRational(value);
  if (ratio) return logOfRational(ratio);
  const { coefficient, factors } = factorOutPositive(value);
  return factors.reduce(
    (sum, { atom, exponent }) =>
      Terms.add(sum, scale(logOfAtom(atom), exponent)),
    logOfRational(coefficient),
  );
};

const exponentialOfTerm = (term) => {
  const exponent = term.coefficient;
  const lone = Terms.loneAtom(term);
  if (lone?.type === "ln") return rationalPower(lone.argument, exponent);
  const atom =
    term.key === ""
      ? E_ATOM
      : functionAtom("exp", [Terms.withCoefficient(term, Rational.ONE)], true);
  return assemble(Rational.ONE, [{ atom, exponent }]);
};

/** e to a power, split over its terms. */
export const exponential = (value) =>
  value.map(exponentialOfTerm).reduce(multiply, Terms.ONE);
