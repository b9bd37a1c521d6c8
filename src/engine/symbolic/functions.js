// Rewrites roots, absolute values, logarithms and exponentials into few kernels,
// so that equal things look equal. Each rule holds wherever its input is defined.
import * as Expr from "../expr.js";
import * as Integer from "../numbers/integer.js";
import * as Arithmetic from "../numbers/operations/arithmetic.js";
import * as Value from "../numbers/value.js";
import { fail, giveUp } from "../outcome.js";
import { ratioValue, rationalRatio } from "../polynomials/values.js";
import { factorSparse, mergeFactors } from "./factorSparse.js";
import * as Fraction from "./fraction.js";
import { fromKernel, kernelIndex, loneKernel } from "./ring.js";
import { hasNoRealRoot, termwiseSign } from "./signs.js";
import * as Sparse from "./sparse.js";
import { writeFraction } from "./write.js";

const FACTOR_STEPS = 20_000;
const MAX_INDEX = 1e9;

const { fromPolynomial } = Fraction;

/** A kernel of one `argument`; `write` turns that argument's tree into the kernel's. */
export const functionKernel = (ring, kernel, write) =>
  kernelIndex(
    ring,
    ({ type, index, argument }) =>
      type === kernel.type &&
      index === kernel.index &&
      Fraction.equals(argument, kernel.argument),
    () => ({ ...kernel, expr: write(writeFraction(ring, kernel.argument)) }),
  );

/** A nonzero fraction as a constant times powers of polynomials. */
export const splitFraction = ({ top, bottom }) => {
  const [above, below] = [top, bottom].map((p) =>
    factorSparse(Sparse.proven(p), FACTOR_STEPS),
  );
  return {
    constant: Value.divide(above.constant, below.constant),
    factors: mergeFactors([
      ...above.factors,
      ...below.factors.map((it) => ({ ...it, multiplicity: -it.multiplicity })),
    ]),
  };
};

/** `ring.signs` lists what the domain tells: { polynomial, sign }. */
const knownSign = (ring, p) =>
  ring.signs.find(({ polynomial }) => Sparse.equals(polynomial, p))?.sign ??
  termwiseSign(ring, p) ??
  (hasNoRealRoot(p) ? 1 : undefined);

const signed = (p, sign) => fromPolynomial(sign < 0 ? Sparse.negate(p) : p);

export const absKernel = (ring, argument) =>
  fromKernel(
    functionKernel(ring, { type: "abs", argument }, (u) => Expr.node("abs", u)),
  );

const absOfFactor = (ring, p) => {
  const sign = knownSign(ring, p);
  return sign ? signed(p, sign) : absKernel(ring, fromPolynomial(p));
};

export const absOf = (ring, f) => {
  const { constant, factors } = splitFraction(f);
  const sizes = factors.map(({ polynomial, multiplicity }) =>
    Fraction.power(absOfFactor(ring, polynomial), multiplicity),
  );
  return Fraction.scale(Fraction.product(sizes), Arithmetic.abs(constant));
};

export const rootKernel = (ring, argument, index) => {
  if (index > MAX_INDEX) giveUp();
  return functionKernel(ring, { type: "root", argument, index }, (u) =>
    Expr.root(u, Expr.integer(index)),
  );
};

/** f^(times / index), where `f` is not negative if `index` is even. */
const rootOfFactor = (ring, f, times, index) => {
  if (!Number.isSafeInteger(times) || !Number.isSafeInteger(index)) giveUp();
  const common = Integer.gcd(times, index);
  if (common > 1) return rootOfFactor(ring, f, times / common, index / common);
  if (index === 1) return Fraction.power(f, times);
  const inner = Fraction.isPolynomial(f) && loneKernel(ring, f.top);
  if (inner?.type === "root")
    return rootOfFactor(ring, inner.argument, times, index * inner.index);
  if (inner?.type === "exponential")
    return exponentialOf(
      ring,
      Fraction.scale(inner.argument, ratioValue(times, index)),
    );
  return Fraction.power(fromKernel(rootKernel(ring, f, index)), times);
};

/** Without `ring.splitsRoots`, a root of several factors stays one kernel. */
export const rationalPowerOf = (ring, f, { numerator, denominator }) => {
  const [times, index] = [Number(numerator), Number(denominator)];
  if (Math.abs(times) > MAX_INDEX || index > MAX_INDEX) giveUp();
  if (index === 1) return Fraction.power(f, times);
  const { constant, factors } = splitFraction(f);
  const size = Arithmetic.abs(constant);
  const scale = (g, by) =>
    Fraction.scale(g, Value.power(by, ratioValue(times, index)));
  if (factors.length > 1 && !ring.splitsRoots) {
    const radicand = Fraction.scale(f, Value.divide(Value.ONE, size));
    return scale(rootOfFactor(ring, radicand, times, index), size);
  }
  const radicandOf = ({ polynomial, multiplicity }) => {
    if (index % 2) return fromPolynomial(polynomial);
    return factors.length === 1 && multiplicity % 2
      ? signed(polynomial, Arithmetic.signOrGiveUp(constant))
      : absOfFactor(ring, polynomial);
  };
  const roots = factors.map((it) =>
    rootOfFactor(ring, radicandOf(it), times * it.multiplicity, index),
  );
  return scale(Fraction.product(roots), index % 2 ? constant : size);
};

/** The kernels' logarithms share one base, a tree: that of the first one met. */
const logBaseOf = (ring) => (ring.logBase ??= Expr.E);

const lnOfBase = (ring) => Arithmetic.ln(Value.fromExpr(logBaseOf(ring)));

const lnOfFactor = (ring, p) => {
  const inner = loneKernel(ring, p);
  if (inner?.type === "exponential") return inner.argument;
  if (inner?.type === "power")
    return Fraction.multiply(inner.exponent, lnOfSize(ring, inner.base));
  if (inner?.type === "abs" || inner?.type === "root")
    return Fraction.scale(
      lnOfSize(ring, inner.argument),
      ratioValue(1, inner.index),
    );
  const kernel = { type: "log", argument: fromPolynomial(p) };
  const write = (u) => Expr.node("log", Expr.node("abs", u), logBaseOf(ring));
  return Fraction.scale(
    fromKernel(functionKernel(ring, kernel, write)),
    lnOfBase(ring),
  );
};

/** ln|f|, which unlike ln f splits over factors of any sign. */
export const lnOfSize = (ring, f) => {
  if (f.top.length === 0) fail("domain", { reason: "logArgument" });
  const { constant, factors } = splitFraction(f);
  return Fraction.sum([
    Fraction.constant(Arithmetic.ln(Arithmetic.abs(constant))),
    ...factors.map(({ polynomial, multiplicity }) =>
      Fraction.scale(lnOfFactor(ring, polynomial), ratioValue(multiplicity)),
    ),
  ]);
};

export const exponentialKernel = (ring, argument) =>
  functionKernel(ring, { type: "exponential", argument }, (u) =>
    Expr.power(Expr.E, u),
  );

/** e to one term of an exponent, if that needs no exponential kernel. */
const plainExponential = (ring, { powers, coefficient }) => {
  if (powers.length === 0)
    return Fraction.constant(Value.power(Value.fromExpr(Expr.E), coefficient));
  const inner = loneKernel(ring, Sparse.monomial(powers));
  const times =
    inner?.type === "log" && rationalRatio(coefficient, lnOfBase(ring));
  return times && rationalPowerOf(ring, absOf(ring, inner.argument), times);
};

export const exponentialOf = (ring, exponent) => {
  if (!Fraction.isPolynomial(exponent))
    return fromKernel(exponentialKernel(ring, exponent));
  const plain = exponent.top.map((term) => plainExponential(ring, term));
  const rest = exponent.top.filter((_, i) => !plain[i]);
  const kernel = rest.length
    ? fromKernel(exponentialKernel(ring, fromPolynomial(rest)))
    : Fraction.ONE;
  return Fraction.product([kernel, ...plain.filter(Boolean)]);
};
