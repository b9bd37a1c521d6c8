import * as Rational from "../numbers/rational.js";
import { valueAt } from "../points/atPoint.js";
import { coordinateOf } from "../points/coordinates.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";
import { piecesOf } from "./pieces.js";

const STEPS_TO_CUT = 300_000;
const STEPS_TO_CHECK = 100_000;
const MAX_DIGITS = 12;

/** The number with the fewest digits inside a span, for a pupil to read. */
const simplestInside = (span) => {
  const [low, high] = [span.from.high, span.to.low];
  if (low < 0 && high > 0) return Real.of(0);
  const size = Math.floor(Math.log10(Math.max(-low, high)));
  for (let place = size; place > size - MAX_DIGITS; place--) {
    const decimal = `${Math.floor(low / 10 ** place) + 1}E${place}`;
    const point = Real.fromRational(Rational.fromDecimal(decimal));
    if (point.low > low && point.high < high) return point;
  }
  return Point.inside(span);
};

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
        : [() => piece.to, () => simplestInside(piece)],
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
