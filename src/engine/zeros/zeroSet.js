// Applies the domain to what the search found, and turns conditions into stretches.
import { domainConditions } from "../domains/domain.js";
import { dependsOn } from "../expr.js";
import { quickSign } from "../numbers/canonical/signs.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { ratioValue } from "../polynomials/values.js";
import { cellsAround, joinCells } from "./cells.js";
import { orUnknown, restrict, UNKNOWN } from "./pieces.js";
import { comparePoints, holdsAt, inOrder, valueIfDefined } from "./points.js";
import { searchZeros } from "./search.js";

export const NEAR_ZERO = { from: ratioValue(-10), to: ratioValue(10) };

const endsOf = (window) =>
  window ? [{ value: window.from }, { value: window.to }] : [];

const isInside = (point, window) => {
  const [from, to] = endsOf(window);
  return (
    !window ||
    (comparePoints(from, point) <= 0 && comparePoints(point, to) <= 0)
  );
};

/** Whether `expr` as typed is defined at `values`, and no interval shows it to be nonzero. */
export const passesCheck = (expr, values) => {
  const value = valueIfDefined(expr, values);
  return value !== undefined && !quickSign(value);
};

const withinDomain = (piece, expr, name) => {
  if (piece.point?.value)
    return passesCheck(expr, { [name]: piece.point.value }) ? [piece] : [];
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
    inOrder([...cuts, ...extraPoints, ...endsOf(window)]),
    window,
  );
};

const resolveRegions = (regions, points, name, window) => {
  const conditions = regions.flatMap((region) => region.conditions);
  const exprs = [...new Set(conditions.map(({ expr }) => expr))];
  return joinCells(
    cellsOf(exprs, name, window, points),
    ({ point, sample }) =>
      (point && points.some((it) => comparePoints(it, point) === 0)) ||
      regions.some((region) =>
        region.conditions.every((it) => holdsAt(it, name, sample)),
      ),
  );
};

/**
 * Where `expr` as typed is zero: { points, families, stretches, isComplete }.
 * Inside a window there are no families, and stretches end at its edges.
 */
export const zeroSet = (expr, name, window) => {
  const pieces = searchZeros(expr, name, window).flatMap((piece) =>
    orUnknown(() =>
      piece.point && !isInside(piece.point, window)
        ? []
        : withinDomain(piece, expr, name),
    ),
  );
  const points = inOrder(pieces.flatMap(({ point }) => point ?? []));
  const regions = pieces.filter(({ conditions }) => conditions);
  const resolved = regions.length
    ? unlessStopped(() => resolveRegions(regions, points, name, window))
    : { points, stretches: [] };
  return {
    points: resolved?.points ?? points,
    stretches: resolved?.stretches ?? [],
    families: pieces.filter(({ period }) => period),
    hasRegions: regions.length > 0,
    isComplete: Boolean(resolved) && !pieces.includes(UNKNOWN),
  };
};
