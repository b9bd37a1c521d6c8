// A bracket { low, width, bits } holds a zero between the whole numbers `low`
// and `low + width`, each divided by 2^bits.
import * as Integer from "../numbers/integer.js";
import * as Rational from "../numbers/rational.js";

const { add, multiply } = Integer;
const FIRST_LEAP = 4;

/** `whole` / 2^`bits` as [numerator, denominator]. */
export const onGrid = (whole, bits) =>
  bits > 0
    ? [whole, Integer.power(2, bits)]
    : [multiply(whole, Integer.power(2, -bits)), 1];

export const endsOf = ({ low, width = 1, bits }) =>
  [low, add(low, width)].map((end) => Rational.of(...onGrid(end, bits)));

/**
 * Abbott's refinement: the secant picks one of 2^leap cells, and success doubles
 * the leap. `heightAt(whole, bits)` is a fraction in proportion to the function.
 */
export const refine = (bracket, heightAt) => {
  const { low, width = 1, leap = FIRST_LEAP } = bracket;
  const bits = bracket.bits + leap;
  const cells = Integer.power(2, leap);
  const edge = (cell) => add(multiply(low, cells), multiply(cell, width));
  const first = heightAt(edge(0), bits);
  const isLeftOfZero = (cell) =>
    heightAt(edge(cell), bits).numerator < 0 === first.numerator < 0;
  const taking = (cell) => ({ low: edge(cell), width, bits, leap: 2 * leap });
  if (leap === 1) return taking(isLeftOfZero(1) ? 1 : 0);

  const last = heightAt(edge(cells), bits);
  const start = multiply(first.numerator, last.denominator);
  const end = multiply(last.numerator, first.denominator);
  const drop = Integer.subtract(start, end);
  const guess = Integer.quotient(multiply(start, cells), drop);
  const isBefore = isLeftOfZero(guess);
  const neighbour = add(guess, isBefore ? 1 : -1);
  return isLeftOfZero(neighbour) === isBefore
    ? { ...bracket, leap: leap / 2 }
    : taking(isBefore ? guess : neighbour);
};
