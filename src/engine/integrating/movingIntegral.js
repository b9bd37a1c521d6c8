// Writes an integral whose bounds move with x as a formula, piece by piece of
// its integrand, together with the domain that the integral has.
import { ZERO, difference, node, product, substitute, sum } from "../expr.js";
import { giveUp } from "../outcome.js";
import { valueAt } from "../points/atPoint.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { NOWHERE_DEFINED } from "../reading/readCurve.js";
import { piecesOf } from "../signs/pieces.js";
import { startSearch, WHOLE_LINE } from "../signs/search.js";
import { squareRoot } from "../trees/build.js";
import { isConstant } from "../trees/shapes.js";
import { antiderivativeFinder } from "./closedIntegral.js";
import { areaFunction } from "./quadrature/areaFunction.js";

const STEPS_TO_CUT = 40_000;
const STEPS_TO_WRITE = 100_000;
const MAX_PIECES = 8;

/** The pieces that can be reached from `start` without passing an undefined point. */
const piecesAround = (integrand, pieces, start) => {
  let first = pieces.findIndex(
    ({ formula, to }) => formula !== null && Point.compare(start, to) <= 0,
  );
  if (first < 0 || Point.compare(pieces[first].from, start) > 0) giveUp();
  let last = first;
  const canEnter = (piece, joint) =>
    piece !== undefined &&
    valueAt(integrand, joint) !== null &&
    (piece.formula !== null || (piece.isScattered && giveUp()));
  while (canEnter(pieces[first - 1], pieces[first].from)) first--;
  while (canEnter(pieces[last + 1], pieces[last].to)) last++;
  const run = pieces.slice(first, last + 1);
  const isProven = run.every(({ formula }) => formula);
  return isProven && run.length <= MAX_PIECES ? run : giveUp();
};

/** Terms that are 0 while `bound` stays within the run, and else undefined. */
const fencesOf = (integrand, run, bound) =>
  [
    [run[0].from, (end) => difference(bound, end)],
    [run[run.length - 1].to, (end) => difference(end, bound)],
  ]
    .filter(([end]) => !end.infinity)
    .map(([end, marginTo]) => {
      const margin = marginTo(Real.toExpr(end));
      const isClosed = valueAt(integrand, end);
      return product([
        ZERO,
        isClosed ? squareRoot(margin) : node("ln", margin),
      ]);
    });

/** `bound`, held back at the joints that a piece shares with its neighbours. */
const clamp = (bound, run, i) => {
  const raised = i > 0 ? node("max", bound, Real.toExpr(run[i].from)) : bound;
  return i < run.length - 1
    ? node("min", raised, Real.toExpr(run[i].to))
    : raised;
};

const nearestOn = ({ from, to }, point) => {
  if (Point.compare(point, from) < 0) return from;
  return Point.compare(point, to) > 0 ? to : point;
};

/** A function that writes the area on one piece, from where it is nearest `start`, up to a tree. */
const areaWriter = (integrand, piece, parts, start) => {
  const origin = nearestOn(piece, start);
  const closed = parts?.length === 1 && parts[0].formula;
  const reachesEnds =
    closed &&
    [piece.from, piece.to].every(
      (end) => valueAt(closed, end) || !valueAt(integrand, end),
    );
  if (reachesEnds) {
    const at = (x) => substitute(closed, { x });
    return (u) => difference(at(u), at(Real.toExpr(origin)));
  }
  const name = JSON.stringify([piece.formula, Real.toExpr(origin)]);
  const own = areaFunction(piece.formula, origin);
  return (u) => ({ type: "area", name, own, args: [u] });
};

/** Where to count from if both bounds move. */
const freeStart = (pieces) => {
  const { from, to } = pieces.find(({ formula }) => formula) ?? giveUp();
  return from.high < 0 && to.low > 0 ? Real.of(0) : Point.inside({ from, to });
};

/** The formula for ∫ of a prepared `integrand` between two trees, or undefined. */
export function* movingIntegral(integrand, bounds) {
  const search = startSearch(WHOLE_LINE);
  search.allow(STEPS_TO_CUT);
  const pieces = yield* piecesOf(integrand, search);
  search.allow(STEPS_TO_WRITE);
  const found = yield* search.step(() => {
    const fixed = bounds.find(isConstant);
    const start = fixed ? { ...Real.fromConstant(fixed) } : freeStart(pieces);
    if (!valueAt(integrand, start)) return fixed ? {} : giveUp();
    const run = piecesAround(integrand, pieces, start);
    const isAll = (piece) => run.includes(piece) || piece.formula === null;
    return fixed || pieces.every(isAll) ? { start, run } : giveUp();
  });
  if (!found) return undefined;
  const { start, run } = found;
  if (!run) return NOWHERE_DEFINED;

  const partsOf = antiderivativeFinder(search);
  const parts = [];
  for (const piece of run) parts.push(yield* partsOf(piece));
  search.allow(STEPS_TO_WRITE);
  return yield* search.step(() => {
    const writers = run.map((piece, i) =>
      areaWriter(integrand, piece, parts[i], start),
    );
    const [taken, added] = bounds.map((bound) =>
      isConstant(bound)
        ? ZERO
        : sum([
            ...fencesOf(integrand, run, bound),
            ...writers.map((write, i) => write(clamp(bound, run, i))),
          ]),
    );
    return difference(added, taken);
  });
}
