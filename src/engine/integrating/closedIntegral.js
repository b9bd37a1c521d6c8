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

const STEPS_TO_SUGGEST = 40_000;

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
 * The Value of the integral over these pieces, or undefined. An antiderivative
 * counts only on spans where it is smooth and its derivative is the integrand.
 */
export function* closedIntegral(pieces, search) {
  const suggest = rememberedByTree((formula) =>
    unlessStopped(
      () => prepare(suggestAntiderivative(formula) ?? giveUp()),
      STEPS_TO_SUGGEST,
    ),
  );
  const isSlopeOf = rememberedByTree((slope, formula) =>
    isZeroThroughout(difference(differentiate(formula, X.name), slope)),
  );

  let total = Value.ZERO;
  for (const piece of pieces) {
    const suggested = yield* search.step(() => suggest(piece.formula));
    if (!suggested) return undefined;
    for (const part of yield* piecesOf(suggested, search, piece)) {
      const isProven =
        part.formula &&
        (yield* search.step(() => isSlopeOf(piece.formula, part.formula)));
      total =
        isProven && (yield* search.step(() => Value.add(total, riseOf(part))));
      if (!total) return undefined;
    }
  }
  return total;
}
