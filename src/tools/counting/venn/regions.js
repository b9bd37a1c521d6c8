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

const countsOf = (sets) => {
  const all = REGIONS[sets];
  const inside = all.filter(Boolean);
  const within = (outer) => [
    `in${outer}`,
    all.filter((inner) => liesWithin(inner, outer)),
  ];
  const just = (region) => [countOfRegion(region, sets), [region]];
  return Object.fromEntries([
    ["total", all],
    just(""),
    ...inside.map(within),
    ["union", inside],
    ...inside.map(just),
  ]);
};

/** For two and three sets, the regions in each count, in the order of the form. */
export const COUNTS = { 2: countsOf(2), 3: countsOf(3) };

const check = (value) => {
  const count = Rational.toNumber(value);
  const isCount = Rational.isInteger(value) && count >= 0 && count <= MAX_COUNT;
  return !isCount && refuse("counting.problems.notACount");
};

export const readCount = (text) => readNumber(text, { check });
