import * as v from "valibot";
import { Rational, toText } from "../../engine/index.js";
import { translator } from "../../language/i18n.js";
import { speak } from "../../language/speech/speak.js";
import { readMatrix, withCell } from "./cells.js";
import { splitColumns } from "./columns.js";
import { describeStep } from "./describeStep.js";
import { OPERATIONS } from "./operations.js";
import { applyStep, applySteps } from "./rowOperations.js";
import { initialWork, schema } from "./work.js";
import "./tool.js";

const typed = (text) => {
  const cells = text.split("; ").map((row) => row.split(" "));
  return { rows: cells.length, cols: cells[0].length, cells };
};

const matrix = (text) => readMatrix(typed(text)).values;

const show = (value) =>
  Array.isArray(value)
    ? value.map((row) => row.map(show).join(" ")).join("; ")
    : toText(Rational.toExpr(value));

const run = (name, A, B = "0") =>
  OPERATIONS[name].run({ A: matrix(A), B: matrix(B) });

const TENTHS = "0.1 0.2 0.3; 0.4 0.5 0.6; 0.7 0.8 0.9";

test.each([
  ["determinant", "2 1; 5 4", undefined, "3"],
  ["inverse", "2 1; 5 4", undefined, "4/3 -1/3; -5/3 2/3"],
  ["multiply", "2 1; 5 4", "0 1; 1 0", "1 2; 4 5"],
  ["multiplyReversed", "2 1; 5 4", "0 1; 1 0", "5 4; 2 1"],
  ["multiply", "1 2 3", "1/2; 1/3; 1/4", "23/12"],
  ["add", "1/2 0.25", "1/3 -1", "5/6 -3/4"],
  ["determinant", TENTHS, undefined, "0"],
])("%s of %s and %s is %s", (name, A, B, expected) => {
  expect(show(run(name, A, B).exact)).toBe(expected);
});

test.each([
  ["inverse", TENTHS, undefined, "singular"],
  ["inverse", "1 2 3; 4 5 6", undefined, "notSquare"],
  ["determinant", "1; 2", undefined, "notSquare"],
  ["multiply", "1 2 3; 4 5 6", "1 2 3; 4 5 6", "unfitSizes"],
  ["add", "1 2", "1; 2", "unequalSizes"],
])("%s of %s and %s is refused: %s", (name, A, B, refusal) => {
  expect(run(name, A, B).key).toBe(`matrices.refusals.${refusal}`);
});

test("numbers past the limit are an error, not a crash", () => {
  expect(run("multiply", "10^3000", "10^3000").error).toBe("tooLarge");
  const step = { kind: "scale", row: 0, other: 0, factor: "10^3000" };
  expect(applyStep(matrix("10^3000"), step).error).toBe("tooLarge");
});

test("an empty cell is 0, and an irrational one leaves no matrix", () => {
  const A = withCell(initialWork.A, 0, 1, "√4");
  expect(show(readMatrix(A).values)).toBe("0 2; 0 0");
  const { values, outcomes } = readMatrix(withCell(A, 1, 0, "√2"));
  expect(values).toBeUndefined();
  expect(outcomes[1][0].reason).toBe("notRational");
  expect(v.is(schema, { ...initialWork, A })).toBe(true);
});

const STEPS = [
  { kind: "swap", row: 0, other: 1, factor: "" },
  { kind: "add", row: 1, other: 0, factor: "-2" },
  { kind: "scale", row: 1, other: 0, factor: "1/3" },
  { kind: "add", row: 0, other: 1, factor: "1" },
];

test("four row operations reduce a system and leave the original alone", () => {
  const A = matrix("2 1 5; 1 -1 1");
  expect(show(applySteps(A, STEPS).exact)).toBe("1 0 2; 0 1 1");
  expect(show(applySteps(A, []).exact)).toBe("2 1 5; 1 -1 1");
});

test.each([
  [{ kind: "scale", row: 0, other: 0, factor: "1-1" }, "scaleByZero"],
  [{ kind: "scale", row: 0, other: 0, factor: "" }, "noFactor"],
  [{ kind: "add", row: 1, other: 1, factor: "-1" }, "sameRow"],
  [{ kind: "add", row: 1, other: 0, factor: "0" }, "addNothing"],
  [{ kind: "swap", row: 0, other: 2, factor: "" }, "noSuchRow"],
])("the step %j is refused: %s", (step, refusal) => {
  expect(applyStep(matrix("1 2; 3 4"), step).key).toBe(
    `matrices.refusals.${refusal}`,
  );
});

test("a step that no longer fits a smaller matrix is named", () => {
  expect(applySteps(matrix("1 2"), STEPS)).toMatchObject({
    key: "matrices.refusals.noSuchRow",
    step: 1,
  });
});

test("steps are written as in a book, and spoken in words", () => {
  const maths = {
    print: toText,
    speak: (expr) => speak(expr, { language: "nl" }),
  };
  const described = STEPS.map((step) =>
    describeStep(step, translator("nl"), maths),
  );
  expect(described.map(({ written }) => written)).toEqual([
    "R₁ ↔\ufe0e R₂",
    "R₂ → R₂ − 2 · R₁",
    "R₂ → 1/3 · R₂",
    "R₁ → R₁ + R₂",
  ]);
  expect(described[1].spoken).toBe("Tel min 2 keer rij 1 op bij rij 2");
});

test("columns that do not fit the page go on in a next part", () => {
  const starts = (text) =>
    splitColumns(
      matrix(text).map((row) => row.map(Rational.toExpr)),
      { room: 308, size: 18 },
    ).map(({ from }) => from);
  expect(starts("1 -2 3 4/5 -5/6 6")).toEqual([0]);
  expect(starts("1/123456789 -123456789 10^40 1")).toEqual([0, 2, 3]);
});
