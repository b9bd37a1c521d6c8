// Finds where a tree has a given value. Every step is an equivalence on the
// tree's domain, so nothing is lost and nothing is gained.
import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import { spend } from "../outcome.js";
import * as Point from "../points/point.js";
import { degree } from "../polynomials/polynomial.js";
import { toRationalFunction } from "../polynomials/rationalFunction.js";
import { canonicalRing } from "../symbolic/canonical.js";
import { factorSparse } from "../symbolic/factorSparse.js";
import { fromPolynomial } from "../symbolic/fraction.js";
import {
  applyRules,
  indexesOfType,
  mergeExponentials,
  unifyRoots,
} from "../symbolic/relations.js";
import { kernelsOf, toFraction } from "../symbolic/ring.js";
import { isPlainlyNonZero } from "../symbolic/signs.js";
import * as Sparse from "../symbolic/sparse.js";
import { writePolynomial } from "../symbolic/write.js";
import { zerosWithBars } from "./bars.js";
import { zerosWithExponentials } from "./exponentials.js";
import { zerosWithIrrationals } from "./irrationals.js";
import { zerosByLogarithms, zerosWithLogarithms } from "./logarithms.js";
import { zerosInOneKernel, zerosOfPolynomial } from "./oneKernel.js";
import { peel } from "./peel.js";
import { EVERYWHERE, orUnknown, UNKNOWN } from "./pieces.js";
import { zerosWithRoots } from "./radicals.js";
import { zerosWithWaves } from "./waves.js";

// Past this degree it pays to look for a polynomial in a power of x first.
const MAX_DIRECT_DEGREE = 24;
const FACTOR_STEPS = 50_000;
const STEPS_PER_TREE = 30;
const STEPS_PER_NODE = 3;

/** x^x and 2^(ln x) are; eˣ beside x is not. */
const isUndoneByLogarithm = (ring, { type, argument }) =>
  type === "power" ||
  (type === "exponential" &&
    indexesOfType(ring, argument.top, "log").length > 0);

/** `p` is irreducible as far as is known, and has several kernels. */
const zerosByKind = (search, ring, p) => {
  const kernels = kernelsOf(ring, p);
  const types = kernels.map(({ type }) => type);
  const isLogOfExponential = ({ type, argument }) =>
    type === "log" &&
    indexesOfType(ring, argument.top, "exponential").length > 0;
  const areAll = (wanted) => types.every((type) => type === wanted);
  if (types.includes("abs")) return zerosOfPolynomial(search, ring, p);
  if (p.length === 2 && kernels.some((it) => isUndoneByLogarithm(ring, it))) {
    const [left, right] = p.map((term) => writePolynomial(ring, [term]));
    return zerosByLogarithms(search, left, Expr.negate(right));
  }
  if (types.includes("root")) return zerosWithRoots(search, ring, p);
  if (areAll("exponential")) return zerosWithExponentials(search, ring, p);
  if (areAll("log") || kernels.some(isLogOfExponential))
    return zerosWithLogarithms(search, ring, p);
  if (types.includes("sin") || types.includes("cos"))
    return zerosWithWaves(search, ring, p);
  return [UNKNOWN];
};

const zerosOfFactor = (search, ring, p) => {
  if (isPlainlyNonZero(ring, p)) return [];
  return Sparse.kernelsIn(p).length === 1
    ? zerosInOneKernel(search, ring, p)
    : zerosByKind(search, ring, p);
};

const zerosIn = (search, ring, polynomial) => {
  const rules = [unifyRoots, mergeExponentials];
  const p = Sparse.proven(
    applyRules(ring, fromPolynomial(polynomial), rules).top,
  );
  if (p.length === 0) return [EVERYWHERE];
  // A polynomial in one kernel is factored later, when its roots are found.
  const steps = Sparse.kernelsIn(p).length > 1 ? FACTOR_STEPS : 0;
  return factorSparse(p, steps).factors.flatMap((factor) =>
    orUnknown(() => zerosOfFactor(search, ring, factor.polynomial)),
  );
};

const zerosOfMixture = (search, expr) => {
  const { name } = search;
  const numerator = toRationalFunction(expr, name)?.numerator;
  if (numerator?.length === 0) return [EVERYWHERE];
  if (numerator && degree(numerator) <= MAX_DIRECT_DEGREE)
    return Point.rootsOf(numerator).map((point) => ({ point }));
  const bySign = zerosWithBars(search, expr);
  if (bySign) return bySign;
  const ring = canonicalRing([name]);
  const { top } = toFraction(ring, expr);
  const pieces = zerosIn(search, ring, top);
  const mayHaveIrrationalFactors =
    pieces.includes(UNKNOWN) &&
    top.some(({ coefficient }) => !Value.asRational(coefficient));
  return (
    (mayHaveIrrationalFactors && zerosWithIrrationals(search, ring, top)) ||
    pieces
  );
};

/**
 * The pieces (see pieces.js) where `expr` is zero. With a `window`, periodic
 * solutions are listed as the points inside it.
 */
export const searchZeros = (expr, name, window) => {
  const search = {
    name,
    window,
    zerosIn: (ring, p) => zerosIn(search, ring, p),
    preimage: (part, target) =>
      orUnknown(() => {
        spend(STEPS_PER_TREE + STEPS_PER_NODE * Expr.sizeOf(part));
        return (
          peel(search, part, target) ??
          zerosOfMixture(search, Expr.difference(part, Value.toExpr(target)))
        );
      }),
  };
  return search.preimage(expr, Value.ZERO);
};
