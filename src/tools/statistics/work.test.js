import * as v from "valibot";
import { chooseAxis, rolesOf } from "./charts/choices.js";
import { removeColumn } from "./table/editTable.js";
import { initialWork, schema } from "./work.js";

const columns = ["a", "b", "c"].map((name) => ({ name, values: [1, 2] }));

test("a damaged cell is emptied and counted, and the table opens", () => {
  const damaged = [{ name: "a", values: [1, "x", 1e200, 4] }];
  expect(v.parse(schema, { ...initialWork, columns: damaged })).toMatchObject({
    columns: [{ name: "a", values: [1, null, null, 4] }],
    lostCells: 2,
  });
});

test("earlier work keeps its classes, under the charted column", () => {
  const earlier = {
    columns,
    chart: "histogram",
    x: 1,
    y: 1,
    classStart: "0",
    classWidth: "5",
  };
  expect(v.parse(schema, earlier)).toMatchObject({
    classes: { 1: { start: "0", width: "5" } },
    frequency: null,
  });
});

test("a class width goes with its column", () => {
  const settings = { start: "", width: "5" };
  const work = {
    ...initialWork,
    columns,
    x: 1,
    frequency: 2,
    classes: { 1: settings },
  };
  expect(removeColumn(work, 0)).toMatchObject({
    x: 0,
    frequency: 1,
    classes: { 0: settings },
  });
  expect(removeColumn(work, 1).classes).toEqual({});
  expect(removeColumn(work, 2).frequency).toBeNull();
});

test("no column is plotted against itself, or is its own frequency", () => {
  const work = { ...initialWork, chart: "scatter", x: 1, y: 1, frequency: 1 };
  expect(rolesOf(work, 2)).toMatchObject({ x: 1, y: 0, frequency: null });
  expect(rolesOf(work, 1).y).toBeUndefined();
  expect(chooseAxis({ x: 0, y: 1 }, "x", 1)).toEqual({ x: 1, y: 0 });
});
