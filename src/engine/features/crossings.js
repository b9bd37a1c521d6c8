import { difference, sizeOf } from "../expr.js";
import { findZeros } from "../signs/findZeros.js";
import { overlay } from "../signs/spans.js";

const subtractPieces = (a, b) => {
  if (a.formula && b.formula)
    return { formula: difference(a.formula, b.formula) };
  const isEmpty = (piece) => piece.formula === null && !piece.isScattered;
  return isEmpty(a) || isEmpty(b) ? { formula: null } : {};
};

/** Where two examined curves meet, and the `signs` of the first minus the second. */
export function* examinePair(first, second, search) {
  const pieces = yield* search.step(() =>
    overlay(first.pieces, second.pieces, subtractPieces),
  );
  if (!pieces) return { findings: [], signs: [], isComplete: false };
  const gap = difference(first.expr, second.expr);
  const { zeros, stretches, signs, isComplete } = yield* findZeros(
    gap,
    pieces,
    search,
  );
  // The shorter tree gives the simpler height: 2 rather than tan(atan 2).
  const formulas = [first.expr, second.expr].sort(
    (a, b) => sizeOf(a) - sizeOf(b),
  );
  const findings = [
    ...zeros.map((zero) => ({ type: "intersection", formulas, ...zero })),
    ...stretches.map(({ from, ...stretch }) => ({
      type: "coincidence",
      point: from,
      ...stretch,
    })),
  ];
  return { findings, signs, isComplete };
}
