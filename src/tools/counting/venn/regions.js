// A region is named by the sets that it lies in: "AB" is in A and B but not in
// C, and "" is outside them all. A count is the sum of some regions.
import { readNumber } from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import { Rational } from "../../../engine/index.js";

const MAX_COUNT = 999_999;

export const REGIONS = {
  2: ["A", "B", "AB", ""],
  3: ["A", "B", "C", "AB", "AC", "BC", "ABC", ""],
};

const liesWithin = (inner, outer) =>
  [...outer].every((set) => inner.includes(set));

/** The name of the count that is just this region. */
export const countOfRegion = (region, sets) => {
  if (region === "") return "outside";
  return region.length < sets ? `only${region}` : `in${region}`;
};

/** The counts for two and three sets, in the rows of the form. */
// prettier-ignore
export const COUNTS = {
  2: ["total", "outside", "inA", "inB", "inAB", "union", "onlyA", "onlyB"],
  3: [
    "total", "outside", "union",
    "inA", "inB", "inC",
    "inAB", "inAC", "inBC",
    "onlyA", "onlyB", "onlyC",
    "onlyAB", "onlyAC", "onlyBC",
    "inABC",
  ],
};

/** For each region, whether it is part of this count. */
export const partsOf = (count, sets) =>
  REGIONS[sets].map(
    (region) =>
      count === "total" ||
      count === countOfRegion(region, sets) ||
      (count === "union" && region !== "") ||
      (count.startsWith("in") && liesWithin(region, count.slice(2))),
  );

const check = (value) => {
  const count = Rational.toNumber(value);
  const isCount = Rational.isInteger(value) && count >= 0 && count <= MAX_COUNT;
  return !isCount && refuse("counting.problems.notACount");
};

export const readCount = (text) => readNumber(text, { check });
