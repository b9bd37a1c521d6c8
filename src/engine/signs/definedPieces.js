import { valueAt } from "../points/atPoint.js";
import { coordinateOf } from "../points/coordinates.js";
import * as Real from "../points/real.js";
import { rationalBetween } from "../zeros/cells.js";
import { piecesOf } from "./pieces.js";

const STEPS_TO_CUT = 300_000;
const STEPS_TO_CHECK = 100_000;

/**
 * The `pieces` of a prepared tree that is defined on all of the closed window;
 * else the error `domain` `at` a point, or no answer.
 */
export function* definedPieces(expr, search, options) {
  search.allow(STEPS_TO_CUT);
  const pieces = yield* piecesOf(expr, search);
  search.allow(STEPS_TO_CHECK);
  const places = [
    () => search.window.from,
    ...pieces.flatMap((piece) =>
      piece.formula
        ? [() => piece.to]
        : [
            () => piece.to,
            () => Real.fromRational(rationalBetween(piece.from, piece.to)),
          ],
    ),
  ];
  let isProven = pieces.every(({ formula }) => formula);
  for (const place of places) {
    const found = yield* search.step(() => {
      const point = place();
      return valueAt(expr, point) ? {} : { at: coordinateOf(point, options) };
    });
    if (found?.at) return { error: "domain", at: found.at };
    isProven &&= found !== undefined;
  }
  return isProven ? { pieces } : { noExactAnswer: true };
}
