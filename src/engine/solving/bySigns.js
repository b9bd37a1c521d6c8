// Solutions from the sign tables that also prove a graph's features.
import { guardsOf } from "../domains/guards.js";
import { negate, node, power } from "../expr.js";
import { signIfDefined } from "../points/holdsAt.js";
import * as Point from "../points/point.js";
import { hasAllSigns, pointsOf, zerosOf } from "../signs/findZeros.js";
import { partsOf } from "../trees/partsOf.js";
import { replaceTrees } from "../trees/replaceTrees.js";
import { isConstant } from "../trees/shapes.js";
import { joinCells } from "../zeros/cells.js";

/** The tree with ±|b|ᵉ for its one power bᵉ whose base may be negative. */
const withEitherSign = (expr) => {
  const powers = partsOf(expr).filter(
    (it) =>
      it.type === "power" && !isConstant(it) && guardsOf(it)[0]?.isPartial,
  );
  if (powers.length !== 1) return undefined;
  const [base, exponent] = powers[0].args;
  const size = power(node("abs", base), exponent);
  return [size, negate(size)].map((it) =>
    replaceTrees(expr, [[powers[0], it]]),
  );
};

/** All zeros on a piece where a tree is defined only at scattered points, or undefined. */
function* scatteredZeros(piece, expr, search) {
  const variants = yield* search.step(() => withEitherSign(expr));
  if (!variants) return undefined;
  const candidates = [];
  for (const variant of variants) {
    const { zeros, stretches, isComplete } = yield* zerosOf(
      variant,
      search,
      piece,
    );
    if (!isComplete || stretches.length > 0) return undefined;
    candidates.push(...zeros.map(({ point }) => point));
  }
  return yield* search.step(() =>
    candidates.filter((point) => signIfDefined(expr, point) === 0),
  );
}

const finite = (point) => (point.infinity ? undefined : point);

const cellsOf = ({ table, signAt }) =>
  pointsOf(table).flatMap(({ point, right }) => [
    ...(point.infinity ? [] : [{ point, sign: signAt.get(point) }]),
    ...(right
      ? [{ from: finite(point), to: finite(right.to), sign: right.sign }]
      : []),
  ]);

/**
 * { points, stretches, isComplete } for a prepared tree in the search's window:
 * where it has one of the `signs`. What is listed is proven.
 */
export function* searchSet({ expr, signs, isInequality }, search) {
  const found = yield* zerosOf(expr, search);
  const cells = cellsOf(found);
  const isSolution = ({ sign }) => signs.includes(sign);
  const set = {
    ...joinCells(cells, isSolution),
    isEverywhere: cells.every(isSolution),
  };
  const scattered = found.pieces.filter(({ isScattered }) => isScattered);
  if (isInequality || scattered.length === 0)
    return { ...set, isComplete: found.isComplete };

  let isComplete =
    hasAllSigns(found.table) && ![...found.signAt.values()].includes(undefined);
  const points = [...set.points];
  for (const piece of scattered) {
    const zeros = yield* scatteredZeros(piece, expr, search);
    isComplete &&= Boolean(zeros);
    points.push(...(zeros ?? []));
  }
  const ordered = yield* search.step(() => Point.inOrder(points));
  return ordered
    ? { ...set, points: ordered, isComplete }
    : { ...set, isComplete: false };
}
