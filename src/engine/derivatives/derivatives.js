import { attemptBriefly } from "../budget.js";
import { evaluate } from "../calculating/evaluate.js";
import {
  contains,
  isBinder,
  mapArgs,
  node,
  product,
  root,
  sizeOf,
  substitute,
  variable,
} from "../expr.js";
import { isInverse } from "../notation/functions.js";
import { lower, lowerAround } from "../numbers/lower.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { attempt, fail, giveUp, unlessStopped } from "../outcome.js";
import { DEGREE, DEGREES_PER_RADIAN, prepare } from "../points/prepare.js";
import { collect, multiplyOut } from "../points/products/addProducts.js";
import { factorise } from "../points/products/factorise.js";
import { writeProduct, writeTerms } from "../points/products/write.js";
import * as Real from "../points/real.js";
import { readFormula } from "../reading/readCurve.js";
import { readInput } from "../reading/readInput.js";
import { settleDerivative } from "../reading/settleDerivative.js";
import { X, plus, raised } from "../trees/build.js";
import {
  derivativeNode,
  differentiate,
  expandDerivatives,
} from "../trees/differentiate.js";
import { isConstant } from "../trees/shapes.js";

// More than anyone reads.
const MAX_FORMULA_NODES = 2000;
const EXPANDING_STEPS = 20_000;

export const readFunction = (input, options) => {
  if (options.allowDerivatives === false) fail("notAllowed");
  return lowerAround(readFormula(input, options));
};

export const derivativeAt = (input, atInput, { order = 1, ...options } = {}) =>
  attempt(() => {
    const body = readFunction(input, options);
    const at = readInput(atInput, { ...options, variables: [] });
    const slope = settleDerivative(derivativeNode(body, X.name, order, at));
    return evaluate(slope, options);
  });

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

/** A formula for the derivative. It is for reading: it says nothing of corners, jumps or the domain. */
export const derivativeOf = (input, { order = 1, ...options } = {}) =>
  attemptBriefly(() => {
    const body = expandDerivatives(readFunction(input, options));
    // An integral has no place in a prepared tree, but its derivative has.
    const early = contains(body, isBinder) ? 1 : 0;
    const start = early ? differentiate(body, X.name) : body;
    let formula = withPlainConstants(prepare(lower(start)));
    for (let taken = early; taken < order; taken++)
      formula = differentiate(formula, X.name);
    const tidied = tidy(withWholeAngles(formula));
    if (sizeOf(tidied) > MAX_FORMULA_NODES) giveUp();
    const letter = variable(options.variable ?? X.name);
    return { exact: substitute(asPupilsWrite(tidied), { x: letter }) };
  });
