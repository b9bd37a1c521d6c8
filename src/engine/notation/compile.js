// A compiled part is a number where it is constant, else a function of x.
// Phones have no JIT, so each saved call counts: hence the special cases.
import {
  expandDerivatives,
  withoutStandstills,
} from "../trees/differentiate.js";
import { holdsDerivative } from "../trees/shapes.js";
import { contains, dependsOn, mapArgs } from "../expr.js";
import { unlessStopped } from "../outcome.js";
import { FLOATS, signOfNegativePower } from "./floats.js";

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
  const atZero = FLOATS.power(0, exponent);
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
  return combine(isSteady ? steadyPower() : FLOATS.power, base, exponent);
};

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
      return raise(
        a,
        combine(FLOATS.quotient, 1, b),
        !dependsOn(args[1], mainName),
      );
    case "mixed":
      return add(a, combine(FLOATS.quotient, b, c));
  }
  const operation = FLOATS[type];
  if (!operation) return NaN;
  if (parts.length === 1) return applyTo(operation, a);
  return joinAll((left, right) => combine(operation, left, right), parts);
};

const STEPS_PER_NODE = 20;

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
  const compileLeaf = ({ type, text, name }) => {
    if (type === "number") return Number(text);
    if (type !== "variable") return type === "pi" ? Math.PI : Math.E;
    const index = names.indexOf(name);
    if (index < 0) return NaN;
    return index === 0 ? X : () => values[index];
  };
  const compilePart = (part) =>
    part.args
      ? compileNode(part, mapArgs(part, compilePart).args, names[0])
      : compileLeaf(part);

  const compiled = asFunction(compilePart(plain));
  if (names.length <= 1) return (x) => compiled(x);
  return (...given) => {
    values = given;
    return compiled(given[0]);
  };
};
