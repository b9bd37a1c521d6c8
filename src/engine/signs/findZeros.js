import { giveUp } from "../outcome.js";
import { limitAt, mayJump, signBeside, valueAt } from "../points/atPoint.js";
import * as Real from "../points/real.js";
import { piecesOf } from "./pieces.js";
import { signTable } from "./signTable.js";
import { joinSpans, uniform } from "./spans.js";

/** The tables of all pieces in a row. Each span names its `piece`. */
export function* tabulatePieces(pieces, formulaOf, search) {
  const spans = [];
  for (const piece of pieces) {
    const formula =
      piece.formula && (yield* search.step(() => formulaOf(piece)));
    const table = formula
      ? yield* signTable(formula, piece, search)
      : uniform(piece);
    spans.push(...table.map((span) => ({ ...span, piece })));
  }
  return spans;
}

/** Every point of a row of spans, with the spans on its left and right. */
export const pointsOf = (spans) =>
  [undefined, ...spans].map((left, i) => ({
    point: left?.to ?? spans[0].from,
    left,
    right: spans[i],
    isJoint: left?.piece !== spans[i]?.piece,
  }));

export const hasAllSigns = (table) =>
  table.every(
    ({ sign, piece }) => sign !== undefined || piece.formula === null,
  );

const signAtJoint = (expr, point) => {
  const value = valueAt(expr, point);
  return value && (Real.signOf(value) ?? giveUp());
};

const isTouching = (expr, { point, left, right, isJoint }) => {
  const isReached = (side) => {
    if (!isJoint || !mayJump(expr)) return true;
    const limit = limitAt(expr, point, side);
    if (!limit || limit.infinity) return false;
    return (Real.signOf(limit) ?? giveUp()) === 0;
  };
  const signOn = (span, side) => {
    if (span?.piece.formula === null || !isReached(side)) return 0;
    return span?.sign ?? signBeside(expr, point, side);
  };
  return signOn(left, -1) * signOn(right, 1) > 0;
};

/**
 * Where a tree, cut into `pieces`, is zero: single `zeros` { point, isTouching }
 * and `stretches`; and the spans on which it has one sign, as `signs`.
 * `isTouching` is undefined where neither is proven. `signAt` has the sign at
 * each point of the `table`, and null where the tree is undefined.
 */
export function* findZeros(expr, pieces, search) {
  const table = yield* tabulatePieces(pieces, ({ formula }) => formula, search);
  const zeros = [];
  const signAt = new Map();
  let isComplete = hasAllSigns(table) && !pieces.some((it) => it.isScattered);

  for (const place of pointsOf(table)) {
    const { point, left, right, isJoint } = place;
    const sign = isJoint
      ? yield* search.step(() => signAtJoint(expr, point))
      : left.sign && right.sign && 0;
    signAt.set(point, sign);
    isComplete &&= sign !== undefined;
    if (sign === 0 && left?.sign !== 0 && right?.sign !== 0)
      zeros.push({
        point,
        isTouching: yield* search.step(() => isTouching(expr, place)),
      });
  }

  const spans = joinSpans(
    table,
    (left, right) =>
      left.sign === right.sign && signAt.get(left.to) === left.sign,
  );
  return {
    zeros,
    stretches: spans
      .filter(({ sign }) => sign === 0)
      .map(({ from, to }) => ({
        from,
        to,
        includesEnds: signAt.get(from) === 0 && signAt.get(to) === 0,
      })),
    signs: spans.filter(({ sign }) => sign),
    table,
    signAt,
    isComplete,
  };
}

/** `findZeros` of a tree that is not cut yet, with its `pieces`. */
export function* zerosOf(expr, search, span) {
  const pieces = yield* piecesOf(expr, search, span);
  return { pieces, ...(yield* findZeros(expr, pieces, search)) };
}
