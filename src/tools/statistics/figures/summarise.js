import { greatest } from "d3-array";
import { Rational } from "../../../engine/index.js";
import { centredSum, meanOf, toDecimals } from "./exactSums.js";

export const isValue = (cell) => typeof cell === "number";

/** Each different value of a sorted list, with how often it occurs. */
const tally = (sorted) => {
  const counts = [];
  let last;
  for (let i = 0; i < sorted.length; i++) {
    if (last?.value === sorted[i]) last.count += 1;
    else counts.push((last = { value: sorted[i], count: 1 }));
  }
  return counts;
};

const medianOf = (sorted) => {
  if (sorted.length === 0) return undefined;
  const low = Rational.fromDecimal(sorted[Math.ceil(sorted.length / 2) - 1]);
  const high = Rational.fromDecimal(sorted[Math.floor(sorted.length / 2)]);
  return Rational.multiply(Rational.add(low, high), Rational.HALF);
};

/** There is no mode when different values all occur equally often. */
const modesOf = (counts, highestCount) => {
  const modes = counts.filter(({ count }) => count === highestCount);
  const standsOut = modes.length < counts.length || counts.length === 1;
  return standsOut ? modes.map(({ value }) => value) : [];
};

/**
 * The figures of a column as Rationals, or undefined if it has no values.
 * One value has no quartiles and no sample variance.
 */
export const summarise = (cells) => {
  const sorted = new Float64Array(cells.filter(isValue)).sort();
  const count = sorted.length;
  if (count === 0) return undefined;

  const counts = tally(sorted);
  const highestCount = greatest(counts, (entry) => entry.count).count;
  const decimals = toDecimals(sorted);
  const squares = centredSum(decimals, decimals);
  const minimum = Rational.fromDecimal(sorted[0]);
  const maximum = Rational.fromDecimal(sorted[count - 1]);
  // School quartiles: the medians of the halves, without the middle value.
  const lowerQuartile = medianOf(sorted.subarray(0, Math.floor(count / 2)));
  const upperQuartile = medianOf(sorted.subarray(Math.ceil(count / 2)));
  return {
    sorted,
    count,
    counts,
    modes: modesOf(counts, highestCount),
    mean: meanOf(decimals),
    minimum,
    lowerQuartile,
    median: medianOf(sorted),
    upperQuartile,
    maximum,
    range: Rational.subtract(maximum, minimum),
    quartileRange:
      lowerQuartile && Rational.subtract(upperQuartile, lowerQuartile),
    populationVariance: Rational.divide(squares, Rational.of(count)),
    sampleVariance:
      count > 1 ? Rational.divide(squares, Rational.of(count - 1)) : undefined,
  };
};
