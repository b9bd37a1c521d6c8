import { attemptBriefly } from "../budget.js";
import * as Expr from "../expr.js";
import { isDecimal } from "../numbers/fromExpr.js";
import * as Value from "../numbers/value.js";
import { fail, unlessStopped } from "../outcome.js";
import { trim } from "../polynomials/polynomial.js";
import { lettersOf, readChecked } from "../reading/readChecked.js";
import * as Fraction from "../symbolic/fraction.js";
import { absKernel, exponentialOf, rootKernel } from "../symbolic/functions.js";
import { outOfRoot } from "../symbolic/outOfRoot.js";
import { powersByBase } from "../symbolic/powersByBase.js";
import { simplify } from "../symbolic/relations.js";
import {
  createRing,
  fromKernel,
  opaqueAround,
  toFraction,
} from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writeFraction, writeTerms } from "../symbolic/write.js";
import { isConstant } from "../trees/shapes.js";
import { mayBeWider } from "./comparing/domains.js";

// More than anyone reads, and as many as a phone sets without a pause.
const MAX_TERMS = 300;
const MAX_SPLIT_INDEX = 100;

const rationalExponentOf = ({ type, args }) => {
  if ((type !== "root" && type !== "power") || !isConstant(args[1]))
    return undefined;
  const exponent = type === "root" ? Expr.quotient(Expr.ONE, args[1]) : args[1];
  return Value.asRational(Value.fromExpr(exponent));
};

const rationalPower = (ring, base, ratio) => {
  const [times, index] = [Number(ratio.numerator), ratio.denominator];
  const asItStands = (f) => {
    const fixed = Fraction.asConstant(f);
    return fixed
      ? Fraction.constant(Value.power(fixed, Value.fromRational(ratio)))
      : Fraction.power(fromKernel(rootKernel(ring, f, index)), times);
  };
  const parts =
    !Fraction.asConstant(base) &&
    index <= MAX_SPLIT_INDEX &&
    unlessStopped(() => outOfRoot(ring, base, index));
  return parts
    ? Fraction.multiply(
        Fraction.power(parts.outside, times),
        asItStands(parts.inside),
      )
    : asItStands(base);
};

/** Roots, bars and powers of e multiply out; any other function only has its inside expanded. */
const convert = (ring, expr) => {
  const inner = (arg) => simplify(ring, toFraction(ring, arg));
  const ratio = rationalExponentOf(expr);
  if (ratio) return rationalPower(ring, inner(expr.args[0]), ratio);
  if (expr.type === "abs") return absKernel(ring, inner(expr.args[0]));
  if (expr.type === "power" && expr.args[0].type === "e")
    return exponentialOf(ring, inner(expr.args[1]));
  return opaqueAround(ring, expr, (arg) => expandTree(arg, ring));
};

/** Each term over a lone bottom term, with negative powers where those are left. */
const divideTermwise = ({ top, bottom }) => {
  if (bottom === Sparse.ONE) return top;
  const [divisor] = bottom;
  return top.map((term) => ({
    powers: trim(
      Array.from(
        { length: Math.max(term.powers.length, divisor.powers.length) },
        (_, i) => Sparse.powerIn(term, i) - Sparse.powerIn(divisor, i),
      ),
    ),
    coefficient: Value.divide(term.coefficient, divisor.coefficient),
  }));
};

const withJoinedPowers = (ring, term) => {
  const { groups, isChanged } = powersByBase(ring, term);
  if (!isChanged) return [term];
  const powers = groups.map(({ base, exponents }) =>
    Expr.power(base, expandTree(Expr.sum(exponents), ring)),
  );
  const joined = simplify(ring, toFraction(ring, Expr.product(powers)));
  return joined.bottom.length === 1
    ? Sparse.scale(divideTermwise(joined), term.coefficient)
    : [term];
};

const addLikeFractions = (fractions) => {
  if (fractions.length === 0) return [];
  const isLike = ({ bottom }) => Sparse.equals(bottom, fractions[0].bottom);
  return [
    Fraction.sum(fractions.filter(isLike)),
    ...addLikeFractions(fractions.filter((f) => !isLike(f))),
  ];
};

const writeSigned = (ring, f) => {
  const written = writeFraction(ring, f);
  const [top, bottom] = written.type === "quotient" ? written.args : [];
  return top?.type === "negate"
    ? Expr.negate(Expr.quotient(top.args[0], bottom))
    : written;
};

export const expandTree = (expr, options) => {
  const settings = {
    angle: options?.angle,
    prefersDecimal: Expr.contains(expr, isDecimal),
  };
  const ring = createRing(lettersOf([expr]).sort(), convert, settings);
  const parts = (expr.type === "sum" ? expr.args : [expr]).map((term) =>
    simplify(ring, toFraction(ring, term)),
  );
  const hasFunctions = ring.kernels.some(({ type }) => type !== "variable");
  const terms = Sparse.sum(
    parts
      .filter(({ bottom }) => bottom.length === 1)
      .map(divideTermwise)
      .map((p) =>
        hasFunctions ? p.flatMap((term) => withJoinedPowers(ring, term)) : p,
      ),
  );
  const fractions = addLikeFractions(
    parts.filter(({ bottom }) => bottom.length > 1),
  ).filter(({ top }) => top.length > 0);
  const size = fractions.reduce(
    (count, { top, bottom }) => count + top.length + bottom.length,
    terms.length,
  );
  if (size > MAX_TERMS) fail("tooLarge", { reason: "tooManyTerms" });
  return Expr.sum([
    ...writeTerms(ring, terms),
    ...fractions.map((f) => writeSigned(ring, f)),
  ]);
};

export const expand = (input, options) =>
  attemptBriefly(() => {
    const expr = readChecked(input, options);
    const exact = expandTree(expr, options);
    return { exact, mayBeWider: mayBeWider(expr, exact) };
  });
