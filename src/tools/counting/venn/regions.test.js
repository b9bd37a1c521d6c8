import * as fc from "fast-check";
import { translator } from "../../../language/i18n.js";
import { explainConflict } from "./names.js";
import { readCount, REGIONS, solveVenn } from "./regions.js";

const typed = (counts) => {
  const names = REGIONS[counts.length === 4 ? 2 : 3];
  return Object.fromEntries(names.map((name, i) => [name, `${counts[i]}`]));
};
const fromTotals = (...counts) => solveVenn("totals", typed(counts));

test("finds the regions from the totals", () => {
  expect(fromTotals(18, 15, 7, 30).regions).toEqual({
    A: 11,
    B: 8,
    AB: 7,
    "": 4,
  });
  expect(fromTotals(30, 25, 20, 10, 8, 7, 3, 60).regions).toEqual({
    A: 15,
    B: 11,
    C: 8,
    AB: 7,
    AC: 5,
    BC: 4,
    ABC: 3,
    "": 7,
  });
});

test.each([
  [[20, 18, 5, 30], "the sets together hold 33, more than the total of 30"],
  [[4, 18, 5, 30], "there are 4 in A, but 5 of those"],
  [[30, 25, 20, 2, 8, 7, 3, 60], "there are 2 in A and B, but 3 of those"],
])("explains why %j is impossible", (counts, explanation) => {
  const { conflict, regions } = fromTotals(...counts);
  expect(regions).toBeUndefined();
  expect(explainConflict(conflict, translator("en"))).toContain(explanation);
});

test("takes only whole counts, and needs them all", () => {
  expect(["2.5", "-1", "1000000"].map(readCount)).toEqual(
    Array(3).fill({ error: "refused", key: "counting.problems.notACount" }),
  );
  expect(fromTotals(18, "", 7, 30)).toEqual({ isIncomplete: true });
});

test.each([2, 3])(
  "with %i sets the regions add up to the total and come back from the totals",
  (sets) => {
    const names = REGIONS[sets];
    const counts = fc.array(fc.nat(1000), {
      minLength: names.length,
      maxLength: names.length,
    });
    fc.assert(
      fc.property(counts, (given) => {
        const { regions, totals } = solveVenn("regions", typed(given));
        expect(totals[""]).toBe(given.reduce((sum, count) => sum + count));
        expect(
          fromTotals(...names.map((name) => totals[name])).regions,
        ).toEqual(regions);
      }),
      { seed: 1 },
    );
  },
);
