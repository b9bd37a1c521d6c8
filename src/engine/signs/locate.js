import { guessesAt } from "../numbers/canonical/guesses.js";
import * as Rational from "../numbers/rational.js";
import { attempt, giveUp, spend, unlessStopped } from "../outcome.js";
import { bracketZero } from "../points/bracketZero.js";
import * as Interval from "../points/interval.js";
import { narrow } from "../points/narrow.js";
import * as Point from "../points/point.js";
import * as Real from "../points/real.js";

const GOOD_ENOUGH = 2 ** -37;
const EXACT_BITS = 52;
const NARROWING_STEPS = 50_000;
const GUESS_TOLERANCE = 1e-12;
const GUESSING_STEPS = 70;
const PROOF_STEPS = 20_000;

/** A height that underflows keeps its sign. */
const heightOf =
  ({ range }) =>
  (x) => {
    const height = range(Interval.exactly(x));
    return (
      height.sign * (Math.abs(Interval.middle(height)) || Number.MIN_VALUE)
    );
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
  const bracket = bracketZero(heightOf(factor), span, startSign);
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
