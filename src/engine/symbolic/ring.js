// A ring turns trees into fractions of polynomials in its kernels: the letters,
// and the function values that arithmetic cannot take apart. Each kernel has a
// `type` and the `expr` that it stands for.
import { isSameTree, mapArgs, sizeOf, variable } from "../expr.js";
import * as Value from "../numbers/value.js";
import { fail, giveUp, spend } from "../outcome.js";
import { isConstant } from "../trees/shapes.js";
import * as Fraction from "./fraction.js";
import * as Sparse from "./sparse.js";

const MAX_KERNEL_NODES = 2000;
const SCALINGS = ["degrees", "inDegrees", "percent"];

/** The index of the kernel that passes `isSame`; `create` makes it if there is none. */
export const kernelIndex = ({ kernels }, isSame, create) => {
  spend(kernels.length);
  const index = kernels.findIndex(isSame);
  if (index >= 0) return index;
  const kernel = create();
  // Multiplying out can repeat an inner kernel, and so double the size at each level.
  if (sizeOf(kernel.expr) > MAX_KERNEL_NODES) giveUp();
  return kernels.push(kernel) - 1;
};

export const fromKernel = (index, power) =>
  Fraction.fromPolynomial(Sparse.fromKernel(index, power));

/** A kernel about which nothing is known. */
export const opaque = (ring, expr) =>
  fromKernel(
    kernelIndex(
      ring,
      (kernel) => isSameTree(kernel.expr, expr),
      () => ({ type: "opaque", expr }),
    ),
  );

/**
 * The letters become the first kernels, in the order given. `convert(ring,
 * expr)` gives the fraction for a node that is not arithmetic.
 */
export const createRing = (names, convert = opaque, settings) => ({
  kernels: names.map((name) => ({ type: "variable", expr: variable(name) })),
  convert,
  ...settings,
});

/** As `opaque`, with `change` applied to each argument. An angle in degrees stays in degrees. */
export const opaqueAround = (ring, expr, change) =>
  opaque(
    ring,
    mapArgs(expr, (arg) =>
      arg.type === "degrees" ? mapArgs(arg, change) : change(arg),
    ),
  );

export const kernelsOf = (ring, p) =>
  Sparse.kernelsIn(p).map((index) => ring.kernels[index]);

/** The kernel that `p` is, if it is just one to the first power. */
export const loneKernel = (ring, p) => {
  const [index] = Sparse.kernelsIn(p);
  return index !== undefined && Sparse.equals(p, Sparse.fromKernel(index))
    ? ring.kernels[index]
    : undefined;
};

const raise = (ring, expr) => {
  const [base, exponent] = expr.args;
  const times =
    isConstant(exponent) && Value.asRational(Value.fromExpr(exponent));
  if (times?.denominator !== 1) return ring.convert(ring, expr);
  const below = toFraction(ring, base);
  if (times.numerator === 0 && below.top.length === 0)
    fail("domain", { reason: "zeroToZero" });
  return Fraction.power(below, Number(times.numerator));
};

const ARITHMETIC = {
  sum: Fraction.sum,
  product: Fraction.product,
  negate: ([operand]) => Fraction.negate(operand),
  quotient: ([top, bottom]) => Fraction.divide(top, bottom),
};

/** The factor by which a node of one of the types in SCALINGS multiplies. */
const scaleOf = (expr) =>
  SCALINGS.includes(expr.type)
    ? Value.applyFunction(expr.type, [Value.ONE])
    : undefined;

/** With `ring.keepsIrrationals`, numbers such as π and √2 are kernels too. */
const fromConstant = (ring, expr) => {
  const value = Value.fromExpr(expr);
  if (!ring.keepsIrrationals || Value.asRational(value))
    return Fraction.constant(value);
  return ARITHMETIC[expr.type] || expr.type === "power"
    ? undefined
    : opaque(ring, expr);
};

/** Equal to `expr` wherever that is defined. */
export const toFraction = (ring, expr) => {
  spend(2);
  if (expr.type === "variable") return opaque(ring, expr);
  const known = isConstant(expr) && fromConstant(ring, expr);
  if (known) return known;
  if (expr.type === "power") return raise(ring, expr);
  if (ARITHMETIC[expr.type])
    return ARITHMETIC[expr.type](expr.args.map((arg) => toFraction(ring, arg)));
  // A ring that writes in degrees keeps asin(x) whole, as it was typed.
  const isKept = expr.type === "inDegrees" && ring.angle === "deg";
  const scale = !isKept && scaleOf(expr);
  if (!scale) return ring.convert(ring, expr);
  const factor = ring.keepsIrrationals
    ? toFraction(ring, Value.toExpr(scale))
    : Fraction.constant(scale);
  return Fraction.multiply(toFraction(ring, expr.args[0]), factor);
};

/** The Values, lowest degree first, if `expr` is a polynomial of this `degree` in `name`. */
export const asPolynomial = (expr, name, degree) => {
  const f = toFraction(createRing([name]), expr);
  const fits =
    Fraction.isPolynomial(f) &&
    f.top[0]?.powers[0] === degree &&
    f.top.every(({ powers }) => powers.length <= 1);
  return fits ? Sparse.coefficientsIn(f.top, 0) : undefined;
};

export const asLinear = (expr, name) => {
  const line = asPolynomial(expr, name, 1);
  return line && { slope: line[1], offset: line[0] };
};
