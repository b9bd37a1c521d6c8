// The ways to make a system smaller. A step takes one polynomial `row` that is
// to be zero, and gives the cases that replace it, or nothing if it does not
// apply. A case is { name, value } for a solved unknown, or { equations }.
import * as Expr from "../expr.js";
import { unlessStopped } from "../outcome.js";
import { exactOf, toExpr } from "../points/real.js";
import { lettersOf } from "../reading/readChecked.js";
import { factorSparse } from "../symbolic/factorSparse.js";
import * as Fraction from "../symbolic/fraction.js";
import { kernelsOf } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writeFraction, writePolynomial } from "../symbolic/write.js";
import { replaceTrees } from "../trees/replaceTrees.js";
import { zeroSet } from "../zeros/zeroSet.js";

const STEPS_PER_TRY = 30_000;

const lettersIn = (ring, p) =>
  lettersOf(kernelsOf(ring, p).map(({ expr }) => expr));

const allZeros = (expr, name) => {
  const found = unlessStopped(() => zeroSet(expr, name), STEPS_PER_TRY);
  return found?.isListed && found.points.every(exactOf)
    ? found.points.map((point) => toExpr(point))
    : undefined;
};

export const solveLoneUnknown = (ring, row) => {
  const [name, ...others] = lettersIn(ring, row);
  if (others.length) return undefined;
  return allZeros(writePolynomial(ring, row), name)?.map((value) => ({
    name,
    value,
  }));
};

/** The ways to read `row` as a·name + b, where the unknown is in neither a nor b. */
const linearReadings = (ring, row) =>
  Sparse.kernelsIn(row).flatMap((index) => {
    const { type, expr } = ring.kernels[index];
    if (type !== "variable" || Sparse.degreeIn(row, index) > 1) return [];
    const [a, b = []] = Sparse.termsIn(row, index).map((it) => it.coefficient);
    if (lettersIn(ring, [...a, ...b]).includes(expr.name)) return [];
    const value = writeFraction(ring, Fraction.of(Sparse.negate(b), a));
    return [{ name: expr.name, value, a, b }];
  });

export const isolateUnknown = (ring, row) => {
  const reading = linearReadings(ring, row).find(({ a }) =>
    Sparse.asConstant(a),
  );
  return reading && [reading];
};

/** Dividing by a loses the solutions where a and b are both zero. That case is mostly empty, so it goes first. */
export const divideOutUnknown = (ring, row) => {
  const [reading] = linearReadings(ring, row);
  if (!reading) return undefined;
  const equations = [reading.a, reading.b].map((p) => writePolynomial(ring, p));
  return [{ equations }, reading];
};

export const splitFactors = (ring, row) => {
  const { factors } = factorSparse(row, STEPS_PER_TRY);
  if (factors.length === 1 && factors[0].multiplicity === 1) return undefined;
  return factors.map(({ polynomial }) => ({
    equations: [writePolynomial(ring, polynomial)],
  }));
};

/** 2^(x + y) = 8 becomes x + y = 3. */
export const undoFunction = (ring, row) => {
  const [{ argument, expr }, ...others] = kernelsOf(ring, row);
  if (!argument || others.length) return undefined;
  const inner = writeFraction(ring, argument);
  const [name] = lettersOf([expr]);
  const outer = replaceTrees(writePolynomial(ring, row), [
    [inner, Expr.variable(name)],
  ]);
  return allZeros(outer, name)?.map((zero) => ({
    equations: [Expr.difference(inner, zero)],
  }));
};
