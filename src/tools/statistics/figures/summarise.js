import { bisector, greatest, rollups, sum } from "d3-array";
import { Rational } from "../../../engine/index.js";
import { sumsOver, toDecimals } from "./exactSums.js";
import { completeRows } from "./weights.js";

/** Each different `value` in order, with its `count` and how many lie `below` it. */
const tally = (values, weights) => {
  const countOf = (rows) =>
    weights ? sum(rows, (i) => weights[i]) : rows.length;
  const counts = new Map(rollups(values.keys(), countOf, (i) => values[i]));
  let total = 0;
  return Array.from(new Float64Array(counts.keys()).sort(), (value) => {
    const count = counts.get(value);
    total += count;
    return { value, count, below: total - count };
  });
};

/** The median of the values in order from place `from` up to `to`. */
const medianOf = (counts, from, to) => {
  if (from === to) return undefined;
  const [low, high] = [Math.floor, Math.ceil].map((round) => {
    const place = round((from + to - 1) / 2);
    const next = bisector(({ below }) => below).right(counts, place);
    return Rational.fromDecimal(counts[next - 1].value);
  });
  return Rational.multiply(Rational.add(low, high), Rational.HALF);
};

/** There is no mode when different values all occur equally often. */
const modesOf = (counts) => {
  const highest = greatest(counts, ({ count }) => count).count;
  const modes = counts.filter(({ count }) => count === highest);
  const standsOut = modes.length < counts.length || counts.length === 1;
  return standsOut ? modes.map(({ value }) => value) : [];
};

const orderFigures = (counts, count) => {
  const minimum = Rational.fromDecimal(counts[0].value);
  const maximum = Rational.fromDecimal(counts.at(-1).value);
  // School quartiles: the medians of the halves, without the middle value.
  const lowerQuartile = medianOf(counts, 0, Math.floor(count / 2));
  const upperQuartile = medianOf(counts, Math.ceil(count / 2), count);
  return {
    count,
    counts,
    modes: modesOf(counts),
    minimum,
    lowerQuartile,
    median: medianOf(counts, 0, count),
    upperQuartile,
    maximum,
    range: Rational.subtract(maximum, minimum),
    quartileRange:
      lowerQuartile && Rational.subtract(upperQuartile, lowerQuartile),
  };
};

/**
 * The figures of a column as Rationals, a failure, or undefined if it has no
 * values. One value has no quartiles and no sample variance. Weights that are
 * not whole give no `count`, and only the mean and the population variance.
 */
export const summarise = (cells, frequencies) => {
  const rows = completeRows([cells], frequencies);
  if (rows.error) return rows;
  const {
    lists: [values],
    weights,
    count,
  } = rows;
  if (values.length === 0) return undefined;

  const { total, meanOf, centredSum } = sumsOver(values.length, weights);
  const decimals = toDecimals(values);
  const squares = centredSum(decimals, decimals);
  return {
    prefersDecimal: !count || !values.every(Number.isInteger),
    mean: meanOf(decimals),
    populationVariance: Rational.divide(squares, total),
    sampleVariance:
      count > 1 ? Rational.divide(squares, Rational.of(count - 1)) : undefined,
    ...(count && orderFigures(tally(values, weights), count)),
  };
};
