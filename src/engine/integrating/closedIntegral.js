import { isZeroThroughout } from "../algebra/comparing/zeroThroughout.js";
import { difference } from "../expr.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import { limitAt, valueAt } from "../points/atPoint.js";
import { prepare } from "../points/prepare.js";
import * as Real from "../points/real.js";
import { piecesOf } from "../signs/pieces.js";
import { X } from "../trees/build.js";
import { differentiate } from "../trees/differentiate.js";
import { suggestAntiderivative } from "./antiderivatives/antiderivative.js";
import { withoutRootsOfSquares } from "./rootsOfSquares.js";

const STEPS_TO_SUGGEST = 30_000;

const rememberedByTree = (work) => {
  const known = new Map();
  return (...trees) => {
    const key = JSON.stringify(trees);
    if (!known.has(key)) known.set(key, work(...trees));
    return known.get(key);
  };
};

/** How much a formula that is smooth on the span rises along it. */
const riseOf = ({ formula, from, to }) => {
  const reached = (point, side) => {
    const limit = valueAt(formula, point) ?? limitAt(formula, point, side);
    return (limit && Real.exactOf(limit)) ?? giveUp();
  };
  return Value.subtract(reached(to, -1), reached(from, 1));
};

/**
 * A generator function that cuts a piece into parts, each with an antiderivative
 * as its `formula`: one that is smooth there, and whose derivative is proven to
 * be the integrand. It gives undefined if it finds none.
 */
export const antiderivativeFinder = (search) => {
  const suggest = rememberedByTree((formula) =>
    unlessStopped(
      () => prepare(suggestAntiderivative(formula) ?? giveUp()),
      STEPS_TO_SUGGEST,
    ),
  );
  const isSlopeOf = rememberedByTree((slope, formula) =>
    isZeroThroughout(difference(differentiate(formula, X.name), slope)),
  );
  return function* partsOf(piece) {
    const suggested = yield* search.step(() => suggest(piece.formula));
    if (!suggested) return undefined;
    const parts = yield* piecesOf(suggested, search, piece);
    for (const { formula } of parts)
      if (!(
        formula && (yield* search.step(() => isSlopeOf(piece.formula, formula)))
      ))
        return undefined;
    return parts;
  };
};

/** The Value of the integral over these pieces, or undefined. */
export function* closedIntegral(pieces, search) {
  const partsOf = antiderivativeFinder(search);
  let total = Value.ZERO;
  for (const piece of yield* withoutRootsOfSquares(pieces, search)) {
    const parts = yield* partsOf(piece);
    total =
      parts &&
      (yield* search.step(() => parts.map(riseOf).reduce(Value.add, total)));
    if (!total) return undefined;
  }
  return total;
}
