import { guessesAt } from "../numbers/canonical/guesses.js";
import * as Rational from "../numbers/rational.js";
import { attempt, giveUp, spend, unlessStopped } from "../outcome.js";
import * as Interval from "../points/interval.js";
import { narrow } from "../points/narrow.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";

const MAX_ROUNDS = 250;
const GOOD_ENOUGH = 2 ** -37;
const EXACT_BITS = 52;
const NARROWING_STEPS = 50_000;
const GUESS_TOLERANCE = 1e-12;
const GUESSING_STEPS = 70;
const PROOF_STEPS = 20_000;

/** Halves the number of floats in between, so that a zero at 1E-200 is found as fast as any. */
const halfway = (low, high) => {
  if (low < 0 && high > 0) return 0;
  if (high <= 0) return -halfway(-high, -low);
  if (high === Infinity) return 4 * low + 1;
  return high > 1024 * low
    ? Math.sqrt(Math.max(low, high * 2 ** -40)) * Math.sqrt(high)
    : low / 2 + high / 2;
};

/** Narrows a bracket by secants and halving until rounding hides the sign. */
const bracketZero = (factor, { from, to }, startSign) => {
  const bounds = [from.low, to.high];
  const heights = [NaN, NaN];
  const isInside = (x) => x > bounds[0] && x < bounds[1];

  /** Moves one bound to x and says which, if x has a sign and is surely in the span. */
  const visit = (x) => {
    if (!(x > from.high && x < to.low)) return undefined;
    const height = factor.range(Interval.exactly(x));
    if (!height.sign) return undefined;
    const end = height.sign === startSign ? 0 : 1;
    bounds[end] = x;
    heights[end] = Interval.middle(height);
    return end;
  };

  const closeInOn = (x) => {
    for (const direction of [-1, 1]) {
      let reach = direction * (Math.abs(x) * 2 ** -52 || 2 ** -60);
      while (isInside(x + reach) && visit(x + reach) === undefined) reach *= 4;
    }
  };

  let lastEnd;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const [low, high] = bounds;
    const secant =
      low + (high - low) * (heights[0] / (heights[0] - heights[1]));
    const isSecantUseful = round % 4 < 3 && isInside(secant) && !isInside(0);
    const x = isSecantUseful ? secant : halfway(low, high);
    if (!isInside(x)) break;
    const end = visit(x);
    if (end === undefined) {
      closeInOn(x);
      // Rounding can hide the sign near an end where the factor also tends to 0.
      if (isInside(x)) break;
    }
    if (end === lastEnd) heights[1 - end] /= 2;
    lastEnd = end;
  }
  return Interval.between(...bounds);
};

const guessesIn = (bracket) => {
  spend(GUESSING_STEPS);
  const x =
    bracket.low <= 0 && bracket.high >= 0 ? 0 : Interval.middle(bracket);
  return guessesAt(x, GUESS_TOLERANCE * Math.abs(x)).map(Real.fromValue);
};

const findClosedForm = (factor, within, bracket) => {
  const isTheZero = (guess) =>
    guess.low <= bracket.high &&
    guess.high >= bracket.low &&
    attempt(
      () => Point.isZeroWithin(guess, factor.base.expr, within),
      PROOF_STEPS,
    ) === true;
  return (
    factor.closedForms()?.zeros.find(isTheZero) ??
    guessesIn(bracket).find(isTheZero)
  );
};

/** The one zero of a factor that starts a span with `startSign` and is monotone on it. */
export const locateZero = (factor, span, startSign) => {
  const within = [span.from, span.to];
  const asPoint = (real) => Point.fromZero(real, factor.base, within);
  const bracket = bracketZero(factor, span, startSign);
  if (bracket.high - bracket.low === Infinity) giveUp();
  const point = asPoint(
    findClosedForm(factor, within, bracket) ?? Real.fromInterval(bracket),
  );
  if (point.compute || Interval.isNarrow(bracket, GOOD_ENOUGH)) return point;

  const bounds = unlessStopped(
    () => narrow(point, EXACT_BITS),
    NARROWING_STEPS,
  );
  if (!bounds) return point;
  const closer = Interval.around(...bounds.map(Rational.toNumber));
  return asPoint(
    findClosedForm(factor, within, closer) ?? Real.fromInterval(closer),
  );
};
