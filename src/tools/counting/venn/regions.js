// A region is named by the sets that it lies in: "AB" is in A and B but not in
// C, and "" is outside them all. As a total, "AB" counts all that are in both,
// and "" counts everything.
import { sum } from "d3-array";
import {
  readFields,
  readNumber,
} from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import { Rational } from "../../../engine/index.js";

const MAX_COUNT = 999_999;

export const REGIONS = {
  2: ["A", "B", "AB", ""],
  3: ["A", "B", "C", "AB", "AC", "BC", "ABC", ""],
};

const check = (value) => {
  const count = Rational.toNumber(value);
  const isCount = Rational.isInteger(value) && count >= 0 && count <= MAX_COUNT;
  return !isCount && refuse("counting.problems.notACount");
};

export const readCount = (text) => readNumber(text, { check });

const liesWithin = (inner, outer) =>
  [...outer].every((set) => inner.includes(set));

const sumWithin = (counts, weigh) => {
  const names = Object.keys(counts);
  const within = (outer) =>
    sum(names, (inner) =>
      liesWithin(inner, outer)
        ? counts[inner] * weigh(inner.length - outer.length)
        : 0,
    );
  return Object.fromEntries(names.map((name) => [name, within(name)]));
};

const totalsFrom = (regions) => sumWithin(regions, () => 1);

/** Gives the `regions`, or the `conflict` that makes these totals impossible. */
const regionsFrom = (totals) => {
  // Inclusion and exclusion.
  const regions = sumWithin(totals, (extraSets) => (-1) ** extraSets);
  const region = Object.keys(regions)
    .sort((left, right) => right.length - left.length)
    .find((name) => regions[name] < 0);
  if (region === undefined) return { regions };
  const given = totals[region];
  return { conflict: { region, given, needed: given - regions[region] } };
};

/**
 * From the typed `texts` of the "totals" or the "regions", gives both, or a
 * `conflict`, or `isIncomplete`.
 */
export const solveVenn = (input, texts) => {
  const { values } = readFields(texts, readCount);
  if (!values) return { isIncomplete: true };
  const counts = Object.fromEntries(
    Object.keys(values).map((name) => [name, Rational.toNumber(values[name])]),
  );
  if (input === "regions")
    return { regions: counts, totals: totalsFrom(counts) };
  const { regions, conflict } = regionsFrom(counts);
  return conflict ? { conflict } : { regions, totals: counts };
};
