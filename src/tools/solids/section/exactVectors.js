import { Expr } from "../../../engine/index.js";
import { sign, simplest } from "../exactly.js";

// Vectors of three Exprs.

const { difference, product, sum } = Expr;

export const isZeroVector = (vector) =>
  vector.every((part) => sign(part) === 0);

export const fromTo = (from, to) =>
  to.map((part, i) => simplest(difference(part, from[i])));

export const dotProduct = (a, b) =>
  simplest(sum(a.map((part, i) => product([part, b[i]]))));

export const crossProduct = (a, b) =>
  [
    [1, 2],
    [2, 0],
    [0, 1],
  ].map(([i, j]) =>
    simplest(difference(product([a[i], b[j]]), product([a[j], b[i]]))),
  );

export const areEqual = (a, b) =>
  Expr.isSameTree(a, b) || sign(difference(a, b)) === 0;

export const isSamePoint = (a, b) => a.every((part, i) => areEqual(part, b[i]));
