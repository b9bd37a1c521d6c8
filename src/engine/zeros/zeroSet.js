// Applies the domain to what the search found, and turns conditions into stretches.
import { domainConditions, valueIfDefined } from "../domains/domain.js";
import { dependsOn } from "../expr.js";
import { quickSign } from "../numbers/canonical/signs.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { holdsAt } from "../points/holdsAt.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { mayBeRough } from "../trees/shapes.js";
import { cellsAround, joinCells } from "./cells.js";
import { orUnknown, restrict, UNKNOWN } from "./pieces.js";
import { searchZeros } from "./search.js";

export const nearZero = () => ({ from: Real.of(-10), to: Real.of(10) });

const isInside = (point, { from, to }) =>
  Point.compare(from, point) <= 0 && Point.compare(point, to) <= 0;

/** Whether `expr` as typed is defined at `values`, and no interval shows it to be nonzero. */
export const passesCheck = (expr, values) => {
  const value = valueIfDefined(expr, values);
  return value !== undefined && !quickSign(value);
};

const withinDomain = (piece, expr, name) => {
  const value = piece.point && Real.exactOf(piece.point);
  if (value) return passesCheck(expr, { [name]: value }) ? [piece] : [];
  return domainConditions(expr).reduce(
    (pieces, condition) => restrict(pieces, condition, name),
    [piece],
  );
};

/**
 * Cuts the line, or the window, into cells on which each of `exprs` keeps its
 * sign or stays undefined. They must include each other's domain conditions.
 */
export const cellsOf = (exprs, name, window, extraPoints = []) => {
  const cuts = exprs
    .filter((expr) => dependsOn(expr, name))
    .flatMap((expr) => {
      const { points, families, stretches, isComplete } = zeroSet(
        expr,
        name,
        window,
      );
      if (!isComplete || families.length) giveUp();
      return [...points, ...stretches.flatMap(({ from, to }) => [from, to])];
    })
    .filter(Boolean);
  return cellsAround(
    Point.inOrder([
      ...cuts,
      ...extraPoints,
      ...(window ? [window.from, window.to] : []),
    ]),
    window,
  );
};

const resolveRegions = (regions, points, name, window) => {
  const conditions = regions.flatMap((region) => region.conditions);
  const exprs = [...new Set(conditions.map(({ expr }) => expr))];
  return joinCells(
    cellsOf(exprs, name, window, points),
    ({ point, sample }) =>
      (point && points.some((it) => Point.compare(it, point) === 0)) ||
      regions.some((region) =>
        region.conditions.every((it) => holdsAt(it, sample)),
      ),
  );
};

/**
 * Where `expr` as typed is zero: { points, families, stretches, isComplete }.
 * `isListed` tells that the points are all there is.
 * Inside a window there are no families, and stretches end at its edges.
 */
export const zeroSet = (expr, name, window) => {
  const isDefined =
    !mayBeRough(expr) ||
    unlessStopped(() => domainConditions(expr).length === 0);
  const keep = (candidate) => {
    const point = window && candidate.point && Point.enclosed(candidate.point);
    if (point && !isInside(point, window)) return [];
    const piece = point ? { point } : candidate;
    return isDefined ? [piece] : withinDomain(piece, expr, name);
  };
  const found = searchZeros(expr, name, window);
  const pieces =
    isDefined && !window
      ? found
      : found.flatMap((piece) => orUnknown(() => keep(piece)));
  const points = Point.inOrder(pieces.flatMap(({ point }) => point ?? []));
  const regions = pieces.filter(({ conditions }) => conditions);
  const resolved = regions.length
    ? unlessStopped(() => resolveRegions(regions, points, name, window))
    : { points, stretches: [] };
  const stretches = resolved?.stretches ?? [];
  const families = pieces.filter(({ period }) => period);
  const isComplete = Boolean(resolved) && !pieces.includes(UNKNOWN);
  return {
    points: resolved?.points ?? points,
    stretches,
    families,
    hasRegions: regions.length > 0,
    isComplete,
    isListed: isComplete && stretches.length + families.length === 0,
  };
};
