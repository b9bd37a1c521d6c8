import {
  contains,
  isBinder,
  mapArgs,
  node,
  product,
  root,
  sizeOf,
  substitute,
} from "../expr.js";
import { isInverse } from "../notation/functions.js";
import { lower } from "../numbers/lower.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { DEGREE, DEGREES_PER_RADIAN, prepare } from "../points/prepare.js";
import { collect, multiplyOut } from "../points/products/addProducts.js";
import { factorise } from "../points/products/factorise.js";
import { writeProduct, writeTerms } from "../points/products/write.js";
import * as Real from "../points/real.js";
import { X, plus, raised } from "../trees/build.js";
import {
  atParameter,
  differentiate,
  expandDerivatives,
} from "../trees/differentiate.js";
import { isConstant } from "../trees/shapes.js";

// More than anyone reads.
const MAX_FORMULA_NODES = 2000;
const EXPANDING_STEPS = 20_000;

/** The rules would divide by a part such as ln(x/x), which only seems to vary. */
const withPlainConstants = (expr) => {
  if (isConstant(expr)) return expr;
  const plain = mapArgs(expr, withPlainConstants);
  const { coefficient, powers } = factorise(plain);
  if (powers.length === 0) return Value.toExpr(coefficient);
  return plain.type === "sum" ? plus(...plain.args) : plain;
};

/** An angle in degrees becomes one part again, so that tidying keeps it whole. */
const withWholeAngles = (expr) => {
  if (isConstant(expr)) return expr;
  const written = mapArgs(expr, withWholeAngles);
  if (written.type !== "product") return written;
  const factors = [];
  for (const factor of written.args)
    if (
      isInverse(factor.type) &&
      factors[factors.length - 1] === DEGREES_PER_RADIAN
    )
      factors[factors.length - 1] = node("inDegrees", factor);
    else factors.push(factor);
  return product(factors);
};

/** The shortest of one product, a sum of products, and that sum multiplied out. */
const tidy = (expr) => {
  const terms = collect(
    (expr.type === "sum" ? expr.args : [expr]).map(factorise),
  );
  const expanded = unlessStopped(
    () => writeTerms(collect(terms.flatMap(multiplyOut))),
    EXPANDING_STEPS,
  );
  return [expanded, writeTerms(terms), writeProduct(factorise(expr))]
    .filter(Boolean)
    .reduce((best, form) => (sizeOf(form) < sizeOf(best) ? form : best));
};

/** Brings back the root signs and degrees that `prepare` took out. */
const asPupilsWrite = (expr) => {
  const written = mapArgs(expr, asPupilsWrite);
  if (
    expr.type === "product" &&
    expr.args[0] === DEGREE &&
    expr.args.length === 2
  )
    return node("degrees", written.args[1]);
  if (expr.type !== "power" || !isConstant(expr.args[1])) return written;
  const { rational } = Real.fromConstant(expr.args[1]);
  if (!rational || Rational.isInteger(rational) || rational.numerator < 0)
    return written;
  const [top, bottom] = [rational.numerator, rational.denominator].map(
    (whole) => Rational.toExpr(Rational.of(whole)),
  );
  return root(raised(written.args[0], top), bottom);
};

/** A formula for the derivative of a tree in x. It says nothing of corners, jumps or the domain. */
export const readableDerivative = (tree, order = 1) => {
  const body = expandDerivatives(tree);
  // An integral has no place in a prepared tree, but its derivative has.
  const early = contains(body, isBinder) ? 1 : 0;
  const start = early ? differentiate(body, X.name) : body;
  let formula = withPlainConstants(prepare(lower(start)));
  for (let taken = early; taken < order; taken++)
    formula = differentiate(formula, X.name);
  const tidied = tidy(withWholeAngles(formula));
  return sizeOf(tidied) > MAX_FORMULA_NODES ? giveUp() : asPupilsWrite(tidied);
};

/** A tree with such a formula for each `derivative` node, which cannot be printed. */
export const withReadableDerivatives = (tree) => {
  if (tree.type !== "derivative") return mapArgs(tree, withReadableDerivatives);
  const [body, at] = tree.args;
  return substitute(readableDerivative(atParameter(body, X)), {
    x: withReadableDerivatives(at),
  });
};
