import * as v from "valibot";
import { blankFunction, initialWork, schema, withRestored } from "./work.js";

const [first] = initialWork.functions;

test("new work can be stored", () => {
  expect(v.is(schema, initialWork)).toBe(true);
});

test.each([
  { functions: [first, first] },
  { sliders: [{ name: "a", min: 0, max: 1, step: 0, value: 0 }] },
  { sliders: [{ name: "a", min: "0", max: 1, step: null, value: 0 }] },
  { edges: { ...initialWork.edges, xMax: "-10" } },
])("damaged work is refused: %j", (damage) => {
  expect(v.is(schema, { ...initialWork, ...damage })).toBe(false);
});

test("undoing a deletion keeps a newer line of the same name", () => {
  const newer = { ...blankFunction([]), expr: "2x" };
  const restored = withRestored(
    "functions",
    [newer],
    { ...first, expr: "x" },
    0,
  );
  expect(restored.map(({ name, expr }) => `${name}=${expr}`)).toEqual([
    "g=x",
    "f=2x",
  ]);
});
