// Chooses the part of the line on which a curve is examined.
import { domainConditions } from "../domains/domain.js";
import { sum } from "../expr.js";
import * as Rational from "../numbers/rational.js";
import * as Value from "../numbers/value.js";
import { giveUp, unlessStopped } from "../outcome.js";
import * as Real from "../points/real.js";
import { piecesOf } from "../signs/pieces.js";
import { startSearch, WHOLE_LINE } from "../signs/search.js";
import { ratioValue } from "../polynomials/values.js";
import { X, squareRoot } from "../trees/build.js";
import { expandDerivatives } from "../trees/differentiate.js";
import { partsOf } from "../trees/partsOf.js";
import { cycleOf, mayCycle, periodOf } from "../zeros/periods.js";

const STEPS_TO_CHOOSE = 15_000;
// Most waves never end, so the attempt on the whole line is kept short.
const STEPS_FOR_ENDLESS = 8000;
const CYCLES_EACH_WAY = 2.2;
const USUAL_REACH = 10;

const isFence = ({ expr, signs, isPartial }) =>
  !signs.includes(-1) && !isPartial && !mayCycle(expr);

/** A span outside which a tree is undefined, judged by its parts without waves. */
function* outerBounds(expr) {
  const search = startSearch(WHOLE_LINE);
  search.allow(STEPS_TO_CHOOSE);
  const fences = yield* search.step(() =>
    domainConditions(expr)
      .filter(isFence)
      .map((it) => squareRoot(it.expr)),
  );
  const pieces = fences ? yield* piecesOf(sum(fences), search) : [];
  const edgeOf = (piece, inner, outer) => {
    const value = piece?.formula === null && Real.exactOf(piece[inner]);
    return value ? Real.fromValue(value) : WHOLE_LINE[outer];
  };
  // With one joint, both ends may fall on it.
  if (pieces.length < 3 && pieces.every(({ formula }) => formula === null))
    return WHOLE_LINE;
  return {
    from: edgeOf(pieces[0], "to", "from"),
    to: edgeOf(pieces[pieces.length - 1], "from", "to"),
  };
}

/** A `period`, and a `window` a little longer, since an extremum on an edge does not count. */
const aroundPeriod = (expr) => {
  const period = periodOf(expandDerivatives(expr), X.name) ?? giveUp();
  const [from, to] = [ratioValue(-1, 17), ratioValue(18, 17)].map((share) =>
    Real.fromValue(Value.multiply(period, share)),
  );
  return { period, window: { from, to } };
};

/** A few cycles, from the end of the domain or else on both sides of 0. */
const nearStart = (expr, { from, to }) => {
  const cycles = partsOf(expandDerivatives(expr))
    .map((part) => cycleOf(part, X.name))
    .filter(Boolean)
    .map(Value.toNumber);
  const reach = cycles.length
    ? CYCLES_EACH_WAY * Math.max(...cycles)
    : USUAL_REACH;
  const shifted = (start, times) =>
    Real.fromRational(Rational.fromDecimal(start + times * reach));
  if (!from.infinity) return { from, to: shifted(from.high, 2) };
  return to.infinity
    ? { from: shifted(0, -1), to: shifted(0, 1) }
    : { from: shifted(to.low, -2), to };
};

/**
 * What the generator `examine(expr, search, steps)` finds of a prepared tree, with its
 * `search`. That covers all of the domain, or one `period`, or else `isPartial`
 * and has a first look at the `whole` domain.
 */
export function* explore(expr, examine, steps) {
  function* within(window, allowed) {
    const search = startSearch(window);
    return { ...(yield* examine(expr, search, allowed)), search };
  }
  const isCycling = unlessStopped(() => mayCycle(expr), STEPS_TO_CHOOSE);
  const cycle =
    isCycling && unlessStopped(() => aroundPeriod(expr), STEPS_TO_CHOOSE);
  if (cycle)
    return { ...(yield* within(cycle.window, steps)), period: cycle.period };

  const bounds = isCycling ? yield* outerBounds(expr) : WHOLE_LINE;
  const isBounded = !bounds.from.infinity && !bounds.to.infinity;
  const mayBeEndless = isCycling && !isBounded;
  const whole = yield* within(bounds, mayBeEndless ? STEPS_FOR_ENDLESS : steps);
  if (isBounded || whole.isComplete) return whole;
  const window = unlessStopped(() => nearStart(expr, bounds), STEPS_TO_CHOOSE);
  const near = window && (yield* within(window, steps));
  const isBetter =
    near && (mayBeEndless || near.findings.length > whole.findings.length);
  return isBetter ? { ...near, isPartial: true, mayBeEndless, whole } : whole;
}
