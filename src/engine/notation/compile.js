// A compiled part is a number where it is constant, else a function of x.
// Phones have no JIT, so each saved call counts: hence the special cases.
import {
  expandDerivatives,
  withoutStandstills,
} from "../trees/differentiate.js";
import { holdsDerivative } from "../trees/shapes.js";
import {
  contains,
  dependsOn,
  isBinder,
  mapArgs,
  sizeOf,
  variablesOf,
} from "../expr.js";
import { unlessStopped } from "../outcome.js";
import { nPr, power, quotient, signOfNegativePower } from "./floats.js";
import { FUNCTIONS } from "./functions.js";
import { marginsOf, meaningOf } from "./meanings.js";
import { compileWidely } from "./overflow.js";
import { OVER_RANGE } from "./ranges.js";

const { exp, sqrt, cbrt } = Math;

const X = (x) => x;
const isConstant = (part) => typeof part === "number";
const asFunction = (part) => (isConstant(part) ? () => part : part);

const applyTo = (operation, part) => {
  if (isConstant(part)) return operation(part);
  return part === X ? operation : (x) => operation(part(x));
};

const combine = (operation, a, b) => {
  if (isConstant(a))
    return isConstant(b) ? operation(a, b) : (x) => operation(a, b(x));
  return isConstant(b)
    ? (x) => operation(a(x), b)
    : (x) => operation(a(x), b(x));
};

const add = (a, b) => {
  if (isConstant(a)) return isConstant(b) ? a + b : add(b, a);
  if (!isConstant(b)) return (x) => a(x) + b(x);
  return a === X ? (x) => x + b : (x) => a(x) + b;
};

const multiply = (a, b) => {
  if (isConstant(a)) return isConstant(b) ? a * b : multiply(b, a);
  if (!isConstant(b)) return (x) => a(x) * b(x);
  return a === X ? (x) => x * b : (x) => a(x) * b;
};

/** Joins in halves, so that a long chain does not make deep calls. */
const joinAll = (join, parts) => {
  if (parts.length === 1) return parts[0];
  const half = Math.ceil(parts.length / 2);
  return join(
    joinAll(join, parts.slice(0, half)),
    joinAll(join, parts.slice(half)),
  );
};

const powerFunction = (exponent) => {
  if (exponent === 2) return (base) => base * base;
  if (exponent === 3) return (base) => base * base * base;
  if (exponent === 1 / 2) return sqrt;
  if (exponent === 1 / 3) return cbrt;
  const sign = signOfNegativePower(exponent);
  const atZero = power(0, exponent);
  return (base) => {
    if (base > 0) return base ** exponent;
    if (base < 0) return sign * (-base) ** exponent;
    return base === 0 ? atZero : NaN;
  };
};

/** For an exponent that changes only when a slider moves. */
const steadyPower = () => {
  let current, raise;
  return (base, exponent) => {
    if (!Object.is(exponent, current)) raise = powerFunction(exponent);
    current = exponent;
    return raise(base);
  };
};

/** A negative base has no curve to draw under an exponent that moves with x. */
const raise = (base, exponent, isSteady) => {
  if (base === Math.E) return applyTo(exp, exponent);
  if (isConstant(exponent)) return applyTo(powerFunction(exponent), base);
  return combine(isSteady ? steadyPower() : power, base, exponent);
};

/** For the nodes that are typed as a sign. */
const OF_SIGNS = {
  quotient,
  degrees: (x) => (x * Math.PI) / 180,
  inDegrees: (x) => (x * 180) / Math.PI,
  factorial: (n) => nPr(n, n),
  percent: (x) => x / 100,
};

const floatOf = (type) => OF_SIGNS[type] ?? FUNCTIONS[type]?.float;

const applyToAll = (operation, parts) => {
  if (parts.every(isConstant)) return operation(...parts);
  const functions = parts.map(asFunction);
  return (x) => operation(...functions.map((part) => part(x)));
};

const ifAbove = (part, margin) => (margin > 0 ? part : NaN);
const ifNotBelow = (part, margin) => (margin >= 0 ? part : NaN);

const compileNode = ({ type, args }, parts, mainName) => {
  const [a, b, c] = parts;
  switch (type) {
    case "sum":
      return joinAll(add, parts);
    case "product":
      return joinAll(multiply, parts);
    case "negate":
      return multiply(a, -1);
    case "power":
      return raise(a, b, !dependsOn(args[1], mainName));
    case "root":
      return raise(a, combine(quotient, 1, b), !dependsOn(args[1], mainName));
    case "mixed":
      return add(a, combine(quotient, b, c));
  }
  const operation = floatOf(type);
  if (!operation) return NaN;
  if (parts.length === 1) return applyTo(operation, a);
  const takesAny = FUNCTIONS[type]?.count?.[1] === Infinity;
  if (parts.length > 2 && !takesAny) return applyToAll(operation, parts);
  return joinAll((left, right) => combine(operation, left, right), parts);
};

const STEPS_PER_NODE = 20;
// For one value. A curve takes hundreds of them.
const MAX_NODES_IN_RANGES = 20_000;
const MAX_WIDE_NODES = 100;

const compileLeaf = ({ type, text, name }, variables) => {
  if (type === "number") return Number(text);
  if (type === "variable") return variables.get(name) ?? NaN;
  return type === "pi" ? Math.PI : Math.E;
};

const compileRange = (expr, setting) => {
  const [body, { name }, ...bounds] = expr.args;
  const { variables, work } = setting;
  let bound;
  const inner = {
    ...setting,
    variables: new Map(variables).set(name, () => bound),
  };
  const valueAt = asFunction(compilePart(body, inner));
  const [from, to] = bounds.map((it) => asFunction(compilePart(it, setting)));
  const cost = sizeOf(body);
  const total = (x) => {
    const bodyAt = (at) => {
      bound = at;
      return (work.left -= cost) < 0 ? NaN : valueAt(x);
    };
    if (work.depth++ === 0) work.left = MAX_NODES_IN_RANGES;
    const result = OVER_RANGE[expr.type](bodyAt, from(x), to(x));
    work.depth--;
    return result;
  };
  return variablesOf(expr).length > 0 ? total : total(0);
};

const compileRestriction = ({ args: [formula, inequality] }, setting) =>
  marginsOf(inequality).reduce(
    (part, { margin, mayBeZero }) =>
      combine(
        mayBeZero ? ifNotBelow : ifAbove,
        part,
        compilePart(margin, setting),
      ),
    compilePart(formula, setting),
  );

/** `setting` has the compiled `variables` by name, and the `work` left for sums and integrals. */
const compilePart = (part, setting) => {
  if (!part.args) return compileLeaf(part, setting.variables);
  if (isBinder(part)) return compileRange(part, setting);
  if (part.type === "restriction") return compileRestriction(part, setting);
  const meaning = !floatOf(part.type) && meaningOf(part);
  if (meaning) return compilePart(meaning, setting);
  const { args } = mapArgs(part, (arg) => compilePart(arg, setting));
  return compileNode(part, args, setting.mainName);
};

/** Falls back on a slower way where a part of an exponential formula overflows. */
const pastOverflow = (expr, setting) => {
  const plainly = (part) => asFunction(compilePart(part, setting));
  const quick = plainly(expr);
  const isGrowth = ({ type, args }) =>
    type === "power" && dependsOn(args[1], setting.mainName);
  if (!contains(expr, isGrowth) || sizeOf(expr) > MAX_WIDE_NODES) return quick;
  let slow;
  return (x) => {
    const value = quick(x);
    return value - value === 0
      ? value
      : (slow ??= compileWidely(expr, setting.mainName, plainly))(x);
  };
};

/** The tree with its derivatives written out, unless that fails or is too large. */
const withoutDerivatives = (expr, name, maxNodes) => {
  const steps = maxNodes === Infinity ? undefined : maxNodes * STEPS_PER_NODE;
  const plain = holdsDerivative(expr)
    ? unlessStopped(
        () => expandDerivatives(withoutStandstills(expr, name)),
        steps,
      )
    : expr;
  let count = 0;
  const isUsable = plain && !contains(plain, () => ++count > maxNodes);
  return isUsable ? plain : undefined;
};

/**
 * A floating-point function of the variables in `names`, in that order, for
 * drawing and sound. It gives NaN where the expression is undefined, and where
 * a derivative needs a proof (the `formulas` of `findFeatures`). With `maxNodes`,
 * a tree that is too costly to draw gives no function at all.
 */
export const compile = (expr, names = ["x"], maxNodes = Infinity) => {
  const plain = withoutDerivatives(expr, names[0], maxNodes);
  if (!plain) return maxNodes === Infinity ? () => NaN : undefined;
  let values = [];
  const compiled = pastOverflow(plain, {
    mainName: names[0],
    variables: new Map(names.map((name, i) => [name, i ? () => values[i] : X])),
    work: { left: 0, depth: 0 },
  });
  if (names.length <= 1) return (x) => compiled(x);
  return (...given) => {
    values = given;
    return compiled(given[0]);
  };
};
