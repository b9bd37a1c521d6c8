import { cross, range, sum } from "d3-array";
import * as fc from "fast-check";
import * as v from "valibot";
import { EXAMPLES, schema } from "../work.js";
import { COUNTS, partsOf, readCount } from "./regions.js";
import { solveVenn } from "./solveVenn.js";

const countsFrom = (sets, sizes) =>
  Object.fromEntries(
    COUNTS[sets].map((name) => [
      name,
      sum(partsOf(name, sets), (isPart, i) => isPart * sizes[i]),
    ]),
  );

test("30 pupils, 18 and 15, and 4 in neither leave 7 in both", () => {
  const { known } = solveVenn(2, { total: 30, inA: 18, inB: 15, outside: 4 });
  expect(known).toMatchObject({ inAB: 7, onlyA: 11, onlyB: 8, union: 26 });
});

test("finds the regions of three sets from their totals", () => {
  const totals = { inA: 30, inB: 25, inC: 20, inAB: 10, inAC: 8, inBC: 7 };
  expect(solveVenn(3, { ...totals, inABC: 3, total: 60 }).known).toMatchObject({
    onlyA: 15,
    onlyB: 11,
    onlyC: 8,
    onlyAB: 7,
    onlyAC: 5,
    onlyBC: 4,
    outside: 7,
  });
});

test.each([
  [{}, {}],
  [{ total: 30, inA: 18, inB: 15 }, {}],
  [{ inA: 18, inAB: 7 }, { onlyA: 11 }],
  [
    { total: 9, inA: 9 },
    { outside: 0, onlyB: 0, union: 9 },
  ],
])("from too few counts, %j, only %j follows", (given, rest) => {
  expect(solveVenn(2, given).known).toEqual({ ...given, ...rest });
});

test.each([
  [
    2,
    { total: 30, inA: 20, inB: 18, inAB: 5 },
    ["total", "inA", "inB", "inAB"],
  ],
  [2, { total: 30, inA: 4, inB: 18, inAB: 5 }, ["inA", "inAB"]],
  [2, { total: 30, inA: 40 }, ["total", "inA"]],
  [3, { inA: 30, inAB: 2, inABC: 3 }, ["inAB", "inABC"]],
])("with %i sets %j is impossible because of %j", (sets, given, conflict) => {
  expect(solveVenn(sets, given)).toEqual({ conflict });
});

test("counts that need half a pupil are impossible", () => {
  const nobodyElse = { onlyA: 0, onlyB: 0, onlyC: 0, inABC: 0 };
  expect(
    solveVenn(3, { inA: 1, inB: 1, inC: 1, ...nobodyElse }).known,
  ).toBeUndefined();
});

test("takes only whole counts", () => {
  expect(["2.5", "-1", "1000000"].map(readCount)).toEqual(
    Array(3).fill({ error: "refused", key: "counting.problems.notACount" }),
  );
});

test("with two sets it finds just what trying every diagram finds", () => {
  const diagrams = cross(...Array(4).fill(range(6))).map((sizes) =>
    countsFrom(2, sizes),
  );
  const names = COUNTS[2];
  const someCounts = fc.dictionary(fc.constantFrom(...names), fc.nat(4), {
    maxKeys: 5,
  });
  fc.assert(
    fc.property(someCounts, (given) => {
      const fits = diagrams.filter((it) =>
        Object.keys(given).every((name) => it[name] === given[name]),
      );
      const fixed = names.filter((name) =>
        fits.every((it) => it[name] === fits[0][name]),
      );
      expect(solveVenn(2, given).known).toEqual(
        fits[0] &&
          Object.fromEntries(fixed.map((name) => [name, fits[0][name]])),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("with three sets whatever follows from a diagram's counts is true of it", () => {
  const sizes = fc.array(fc.nat(120_000), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(sizes, fc.subarray(COUNTS[3]), (all, names) => {
      const counts = countsFrom(3, all);
      const given = Object.fromEntries(
        names.map((name) => [name, counts[name]]),
      );
      const { known } = solveVenn(3, given);
      expect(known).toMatchObject(given);
      expect(counts).toMatchObject(known);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("earlier work opens with the counts that were on its screen, blank ones too", () => {
  const totals = { A: "9", B: "", AB: "3/", "": "20" };
  const regions = { A: "1", B: "2", AB: "3", "": "4" };
  const open = (input) =>
    v.parse(schema, {
      ...EXAMPLES.en,
      diagrams: { 2: { input, totals, regions }, 3: {} },
    }).diagrams[2];
  expect(open("totals")).toEqual({
    inA: "9",
    inB: "",
    inAB: "3/",
    total: "20",
  });
  expect(open("regions")).toEqual({
    onlyA: "1",
    onlyB: "2",
    inAB: "3",
    outside: "4",
  });
});
