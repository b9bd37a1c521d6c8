// Formulas in several letters, written as a textbook would.
import * as Expr from "../../expr.js";
import { abs, signOrGiveUp } from "../../numbers/operations/arithmetic.js";
import * as Value from "../../numbers/value.js";
import { lettersOf } from "../../reading/readChecked.js";
import * as Fraction from "../../symbolic/fraction.js";
import { splitFraction } from "../../symbolic/functions.js";
import {
  createRing,
  opaque,
  opaqueAround,
  toFraction,
} from "../../symbolic/ring.js";
import * as Sparse from "../../symbolic/sparse.js";
import {
  positiveFirst,
  writeFactors,
  writePolynomial,
} from "../../symbolic/write.js";
import { isConstant, isCount } from "../../trees/shapes.js";

/** √(4p² − 4q) is 2√(p² − q), and ∛(x/8) is ∛x/2. */
const takeOutNumber = (ring, [radicand, index]) => {
  const f = toFraction(ring, radicand);
  if (!isCount(index) || f.top.length === 0) return undefined;
  const size = abs(splitFraction(f).constant);
  const root = Value.applyFunction("root", [size, Value.fromExpr(index)]);
  if (!Value.asRational(root)) return undefined;
  const rest = tidy(Expr.quotient(radicand, Value.toExpr(size)), ring);
  return Fraction.scale(opaque(ring, Expr.root(rest, index)), root);
};

const convert = (ring, expr) =>
  (expr.type === "root" && takeOutNumber(ring, expr.args)) ||
  opaqueAround(ring, expr, (arg) => tidy(arg, ring));

const withPlainNumbers = (expr, options) =>
  isConstant(expr)
    ? Value.toExpr(Value.fromExpr(expr), options)
    : Expr.mapArgs(expr, (arg) => withPlainNumbers(arg, options));

/** { ring, fraction }, with functions and irrational numbers taken for letters. */
export const asFraction = (expr, { angle, prefersDecimal }) => {
  const settings = { angle, prefersDecimal, keepsIrrationals: true };
  const ring = createRing(lettersOf([expr]).sort(), convert, settings);
  return { ring, fraction: toFraction(ring, withPlainNumbers(expr, settings)) };
};

const hasMinus = ({ polynomial, multiplicity }) =>
  multiplicity % 2 && polynomial.some((it) => signOrGiveUp(it.coefficient) < 0);

/** −(y − 1) is 1 − y. */
const withoutMinus = ({ constant, factors }) => {
  const turned = signOrGiveUp(constant) < 0 && factors.find(hasMinus);
  const turn = (it) =>
    it === turned ? { ...it, polynomial: Sparse.negate(it.polynomial) } : it;
  return [turned ? Value.negate(constant) : constant, factors.map(turn)];
};

export const plusFirst = (expr) => positiveFirst(Expr.mapArgs(expr, plusFirst));

/** The shorter of the factored and the multiplied-out form. It may be defined more widely. */
export const tidy = (expr, options) => {
  if (isConstant(expr)) return withPlainNumbers(expr, options);
  const { ring, fraction } = asFraction(expr, options);
  if (fraction.top.length === 0) return Expr.ZERO;
  const factored = writeFactors(ring, ...withoutMinus(splitFraction(fraction)));
  const expanded =
    Fraction.isPolynomial(fraction) && writePolynomial(ring, fraction.top);
  const isShorter = expanded && Expr.sizeOf(expanded) <= Expr.sizeOf(factored);
  return plusFirst(isShorter ? expanded : factored);
};
