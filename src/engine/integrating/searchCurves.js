// Reads curves as `readCurve` does, and also those with integrals in them.
import {
  ZERO,
  contains,
  isBinder,
  node,
  product,
  sum,
  variablesOf,
} from "../expr.js";
import { holdsAny } from "../numbers/canonical/held.js";
import { lower, lowerAround } from "../numbers/lower.js";
import * as Value from "../numbers/value.js";
import { attempt, giveUp, unlessStopped } from "../outcome.js";
import {
  NOWHERE_DEFINED,
  prepareCurve,
  readFormula,
} from "../reading/readCurve.js";
import { X } from "../trees/build.js";
import { partsOf } from "../trees/partsOf.js";
import { replaceTrees } from "../trees/replaceTrees.js";
import { isConstant } from "../trees/shapes.js";
import { movingIntegral } from "./movingIntegral.js";
import { searchIntegral } from "./searchIntegral.js";
import { takeOutFactors } from "./takeOutFactors.js";

/** Stands in for a curve that could not be prepared; nothing about it can be proven. */
const BEYOND_REACH = node("factorial", X);
const MAX_INTEGRALS = 6;

const integralsIn = (tree) => {
  const found = partsOf(tree).filter(({ type }) => type === "integral");
  return found.length <= MAX_INTEGRALS ? found : giveUp();
};

const readIntegrand = ({ args: [body, { name }, ...bounds] }) => {
  const isForeign = (part) => isBinder(part) || part.type === "parameter";
  const isPlain =
    variablesOf(body).every((it) => it === name) &&
    !bounds.some((bound) => contains(bound, isBinder));
  return isPlain && !hasOutsideDerivatives(body, isForeign)
    ? prepareCurve(body)
    : giveUp();
};

/** The parameter in the body of a `derivative` node is that node's own. */
const hasOutsideDerivatives = (part, test) =>
  test(part) ||
  (part.args ?? [])
    .slice(part.type === "derivative" ? 1 : 0)
    .some((arg) => hasOutsideDerivatives(arg, test));

function* formulaOf(integral) {
  const integrand = unlessStopped(() => readIntegrand(integral));
  if (!integrand) return undefined;
  const [from, to] = integral.args.slice(2);
  if (!isConstant(from) || !isConstant(to))
    return yield* movingIntegral(integrand, [from, to]);
  const { value, error } = yield* searchIntegral(integral);
  if (!value) return error === "domain" ? NOWHERE_DEFINED : undefined;
  if (!holdsAny(value)) return unlessStopped(() => Value.toExpr(value));
  // A constant of a curve must have an exact value, so this one counts as moving.
  return yield* movingIntegral(integrand, [
    from,
    sum([to, product([ZERO, X])]),
  ]);
}

/** `{ expr }`, prepared, or a failure. */
export function* searchCurve(input, options) {
  const reading = attempt(() => {
    const typed = lowerAround(readFormula(input, options));
    if (!contains(typed, isBinder)) return { tree: typed };
    const tree = takeOutFactors(typed);
    return { tree, integrals: integralsIn(tree) };
  });
  if (reading.error) return reading;
  const formulas = [];
  for (const integral of reading.integrals ?? [])
    formulas.push([integral, (yield* formulaOf(integral)) ?? BEYOND_REACH]);
  const outcome = attempt(() => {
    const { tree = BEYOND_REACH } = reading;
    const plain = formulas.length > 0 ? replaceTrees(tree, formulas) : tree;
    return { expr: prepareCurve(lower(plain)) };
  });
  return outcome.noExactAnswer ? { expr: BEYOND_REACH } : outcome;
}

/** `{ exprs }`, or a failure with the `index` of its input. */
export function* searchCurves(inputs, options) {
  const exprs = [];
  for (const [index, input] of [inputs].flat().entries()) {
    const { expr, ...failure } = yield* searchCurve(input, options);
    if (!expr) return { ...failure, index };
    exprs.push(expr);
  }
  return { exprs };
}
