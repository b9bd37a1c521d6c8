import { notesOn, workOut } from "./workOut.js";

const run = (operation, first, second = "") =>
  workOut({ operation, first, second, angle: "rad" });

test.each([
  ["factor", "x²+1", ["irreducible"]],
  ["factor", "x⁴+4", []],
  ["factor", "43", ["prime"]],
  ["factor", "sin(x)²−1", ["mayFactorFurther"]],
  ["factor", "(x²−1)/(x−1)", ["irreducible", "whereDefined"]],
  ["factor", "1/x+1/(x+6)", []],
  ["expand", "(2x−3)²", []],
  ["expand", "1/x+1/(x+6)", ["joinFractions"]],
  ["expand", "(x+1)/2", []],
  ["expand", "x(1/x+1)", ["whereDefined"]],
])("%s %s has the notes %j", (operation, input, notes) => {
  expect(notesOn(operation, run(operation, input).outcome)).toEqual(notes);
});

test("a blank field gives no answer and no error", () => {
  expect(run("expand", " ")).toEqual({});
  expect(run("compare", "x", "")).toEqual({});
});

test("an error belongs to its field, also while the other is blank", () => {
  expect(run("compare", "x", "1/2x")).toMatchObject({
    field: "second",
    failure: { error: "ambiguous" },
  });
  expect(run("compare", "x/0", "").field).toBe("first");
});

test("the second field counts only when comparing", () => {
  expect(run("expand", "x", "1/0").outcome.exact).toBeDefined();
});
