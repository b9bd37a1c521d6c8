import * as v from "valibot";
import {
  addEntries,
  fromEntry,
  lastResultOf,
  rollSchema,
  toEntry,
} from "./roll.js";
import { lineOf, shown } from "../testing/lines.js";

const entryOf = (input) => toEntry({ ...lineOf(input), id: input, input });

const rollOf = (count, textAt) =>
  Array.from({ length: count }, (_, i) => entryOf(textAt(i))).reduce(
    (roll, entry) => addEntries(roll, [entry]),
    [],
  );

const stored = (roll) => v.parse(rollSchema, JSON.parse(JSON.stringify(roll)));

test("an entry holds the input, the exact result and a decimal", () => {
  expect(entryOf("1/3+1/6")).toMatchObject({
    toolId: "calculator",
    input: "1/3+1/6",
    exactResult: lineOf("1/2").exact,
    decimalPreview: "0.5",
    error: null,
  });
});

test("an undefined line is kept with its cause, and is no last result", () => {
  const roll = stored([entryOf("2+3"), entryOf("√(-4)")]);
  expect(fromEntry(roll[1]).failure).toEqual({
    error: "domain",
    reason: "negativeRoot",
  });
  expect(shown(lastResultOf(roll))).toBe("= 5");
});

test("the last 1,000 lines are kept", () => {
  const roll = rollOf(1003, (i) => `(-${i}+√(${i}²+4×2×3))/(2×2)`);
  expect(roll).toHaveLength(1000);
  expect(roll[0].input).toMatch(/^\(-3\+/);
});

test("1,000 very long results take little room and lose no digit", () => {
  const roll = rollOf(1000, (i) => `7^4000+${i}`);
  expect(roll).toHaveLength(1000);
  expect(JSON.stringify(roll).length).toBeLessThan(500_000);
  expect(lastResultOf(stored(roll)).exact).toEqual(lineOf("7^4000+999").exact);
});

test("very long inputs push out the oldest lines before the store fills", () => {
  const roll = rollOf(300, (i) => `${"9".repeat(3900)}-${i}`);
  expect(JSON.stringify(roll).length).toBeLessThan(1_510_000);
  expect(roll.at(-1).input).toMatch(/-299$/);
});

test("a damaged line is dropped and the others stay", () => {
  const damaged = { ...entryOf("2"), expression: { type: "sum" } };
  const roll = stored([entryOf("1"), damaged, null, entryOf("3")]);
  expect(roll.map(({ input }) => input)).toEqual(["1", "3"]);
});

test("deleted lines go back where they were", () => {
  const roll = addEntries([entryOf("1"), entryOf("3")], [entryOf("2")], 1);
  expect(roll.map(({ input }) => input)).toEqual(["1", "2", "3"]);
});
