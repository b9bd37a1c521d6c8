import { runToEnd } from "../budget.js";
import { contains, dependsOn } from "../expr.js";
import * as Long from "../numbers/intervals/interval.js";
import { lower } from "../numbers/lower.js";
import * as Value from "../numbers/value.js";
import { attempt, fail, unlessStopped } from "../outcome.js";
import { mayJump, valueAt } from "../points/atPoint.js";
import { coordinateOf } from "../points/coordinates.js";
import * as Real from "../points/real.js";
import { withReadableDerivatives } from "../reading/readableDerivative.js";
import { prepareCurve } from "../reading/readCurve.js";
import { definedPieces } from "../signs/definedPieces.js";
import { startSearch } from "../signs/search.js";
import { holdsDerivative } from "../trees/shapes.js";
import { closedIntegral } from "./closedIntegral.js";
import { isOddAroundMiddle } from "./oddAroundMiddle.js";
import { startQuadrature } from "./quadrature/quadrature.js";

const STEPS_FOR_CLOSED_FORM = 250_000;
const STEPS_FOR_DECIMAL = 2_500_000;
const STEPS_FOR_MORE_DIGITS = 300_000;
// Ten digits take 34 bits; the rest makes it rare that they cannot be rounded.
const LEAST_BITS = 38;
const USUAL_BITS = 44;
const MOST_BITS = 62;
// A caller starts below this, and asks for more only when that was too few.
const FIRST_REQUEST = 100;

const UNDEFINED_INSIDE = { error: "domain", reason: "undefinedInIntegral" };

const readIntegral = ({ args: [body, { name }, ...bounds] }) => {
  if (contains(body, (it) => it.type === "integral" && dependsOn(it, name)))
    fail("tooLarge", { reason: "nestedIntegral" });
  const ends = bounds.map((bound) => lower(bound));
  // Copies, because a search adds what it learns to its points.
  const [start, end] = ends.map((it) => ({ ...Real.fromConstant(it) }));
  if (!Number.isFinite(end.high - start.low)) fail("tooLarge");
  const direction = Real.compare(end, start);
  const [from, to] = direction < 0 ? [end, start] : [start, end];
  const expr = prepareCurve(lower(body));
  if (direction === 0 && !valueAt(expr, from))
    fail("domain", { ...UNDEFINED_INSIDE, at: coordinateOf(from) });
  return { expr, ends, direction, window: { from, to } };
};

/** A Value that stays written as `tree`, or undefined if ten digits are out of reach. */
function* heldIntegral(tree, pieces, direction, search) {
  const enclose = startQuadrature(pieces, search);
  search.allow(STEPS_FOR_DECIMAL);
  let best = yield* enclose(USUAL_BITS);
  if (!best || !Long.isNarrow(best, LEAST_BITS)) return undefined;
  search.allow(STEPS_FOR_MORE_DIGITS);
  return Value.held(tree, (bits) => {
    if (bits > FIRST_REQUEST && !Long.isNarrow(best, MOST_BITS - 2))
      best = runToEnd(enclose(MOST_BITS)) ?? best;
    return direction < 0 ? Long.negate(best) : best;
  });
}

/** The `value` of an `integral` node without free letters, or a failure; in short steps. */
export function* searchIntegral(tree) {
  const task = attempt(() => readIntegral(tree));
  if (!task.expr) return task;
  const { expr, window, direction } = task;
  if (direction === 0) return { value: Value.ZERO };

  const search = startSearch(window);
  const { pieces, ...failure } = yield* definedPieces(expr, search);
  if (!pieces)
    return failure.at ? { ...failure, ...UNDEFINED_INSIDE } : failure;

  search.allow(STEPS_FOR_CLOSED_FORM);
  const closed = yield* closedIntegral(pieces, search);
  if (closed) return { value: direction < 0 ? Value.negate(closed) : closed };
  search.allow(STEPS_FOR_CLOSED_FORM);
  if (!mayJump(expr) && (yield* search.step(() => isOddAroundMiddle(task))))
    return { value: Value.ZERO };
  if (holdsDerivative(tree)) {
    const readable = unlessStopped(() => withReadableDerivatives(tree));
    const { value } = readable ? yield* searchIntegral(readable) : {};
    return value ? { value } : { noExactAnswer: true };
  }
  const value = yield* heldIntegral(tree, pieces, direction, search);
  return value ? { value } : { noExactAnswer: true };
}
