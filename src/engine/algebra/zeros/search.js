// Finds where a tree has a given value. Every step is an equivalence on the
// tree's domain, so nothing is lost and nothing is gained.
import * as Expr from "../../expr.js";
import * as Value from "../../numbers/value.js";
import { spend } from "../../outcome.js";
import { degree } from "../integer/polynomial.js";
import { toRationalFunction } from "../rationalFunction.js";
import { canonicalRing } from "../symbolic/canonical.js";
import { factorSparse } from "../symbolic/factorSparse.js";
import { fromPolynomial } from "../symbolic/fraction.js";
import {
  applyRules,
  indexesOfType,
  mergeExponentials,
  unifyRoots,
} from "../symbolic/relations.js";
import { createRing, kernelsOf, opaque, toFraction } from "../symbolic/ring.js";
import { isPlainlyNonZero } from "../symbolic/signs.js";
import * as Sparse from "../symbolic/sparse.js";
import { writePolynomial } from "../symbolic/write.js";
import { zerosWithExponentials, zerosWithLogarithms } from "./exponentials.js";
import { zerosInOneKernel, zerosOfPolynomial } from "./oneKernel.js";
import { peel } from "./peel.js";
import { EVERYWHERE, orUnknown, restrict, UNKNOWN } from "./pieces.js";
import { rootPoints } from "./points.js";
import { zerosWithRoots } from "./radicals.js";
import { zerosWithWaves } from "./waves.js";

// Past this degree it pays to look for a polynomial in a power of x first.
const MAX_DIRECT_DEGREE = 24;
const FACTOR_STEPS = 100_000;
const STEPS_PER_TREE = 30;

const innermostAbs = (expr, name) => {
  for (const arg of expr.args ?? []) {
    const inner = innermostAbs(arg, name);
    if (inner) return inner;
  }
  return expr.type === "abs" && Expr.dependsOn(expr, name) ? expr : undefined;
};

export const replaceTree = (expr, part, replacement) =>
  Expr.isSameTree(expr, part)
    ? replacement
    : Expr.mapArgs(expr, (arg) => replaceTree(arg, part, replacement));

const zerosBySign = (search, expr, bars) =>
  [bars.args[0], Expr.negate(bars.args[0])].flatMap((size) =>
    restrict(
      search.preimage(replaceTree(expr, bars, size), Value.ZERO),
      { expr: size, relation: "nonNegative" },
      search.name,
    ),
  );

/** `p` is irreducible as far as is known, and has several kernels. */
const zerosByKind = (search, ring, p) => {
  const kernels = kernelsOf(ring, p);
  const types = kernels.map(({ type }) => type);
  const isLogOfExponential = ({ type, argument }) =>
    type === "log" &&
    indexesOfType(ring, argument.top, "exponential").length > 0;
  const areAll = (wanted) => types.every((type) => type === wanted);
  if (types.includes("abs")) return zerosOfPolynomial(search, ring, p);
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

/** x³ − √2x² − x + √2 factors once √2 is taken for a letter. */
const zerosByGrouping = (search, source, p) => {
  const ring = createRing([search.name], opaque, { keepsIrrationals: true });
  const { top } = toFraction(ring, writePolynomial(source, p));
  const factors = factorSparse(top, FACTOR_STEPS).factors.filter(
    ({ polynomial }) =>
      kernelsOf(ring, polynomial).some(({ expr }) =>
        Expr.dependsOn(expr, search.name),
      ),
  );
  return (
    factors.length > 1 &&
    factors.flatMap(({ polynomial }) =>
      zerosOfPolynomial(search, ring, polynomial),
    )
  );
};

const zerosOfMixture = (search, expr) => {
  const { name } = search;
  const numerator = toRationalFunction(expr, name)?.numerator;
  if (numerator?.length === 0) return [EVERYWHERE];
  if (numerator && degree(numerator) <= MAX_DIRECT_DEGREE)
    return rootPoints(numerator).map((point) => ({ point }));
  const bars = innermostAbs(expr, name);
  if (bars) return zerosBySign(search, expr, bars);
  const ring = canonicalRing([name]);
  const { top } = toFraction(ring, expr);
  const pieces = zerosIn(search, ring, top);
  const mayHideFactors =
    pieces.includes(UNKNOWN) &&
    top.some(({ coefficient }) => !Value.asRational(coefficient));
  return (mayHideFactors && zerosByGrouping(search, ring, top)) || pieces;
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
        spend(STEPS_PER_TREE);
        return (
          peel(search, part, target) ??
          zerosOfMixture(search, Expr.difference(part, Value.toExpr(target)))
        );
      }),
  };
  return search.preimage(expr, Value.ZERO);
};
