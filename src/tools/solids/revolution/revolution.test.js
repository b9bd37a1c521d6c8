import { sum } from "d3-array";
import * as fc from "fast-check";
import {
  VIEWS,
  labelFaults,
} from "../../../components/wireframe/testing/measure.js";
import { spread } from "../../../components/wireframe/vectors.js";
import { runToEnd, toDecimal, toFloat } from "../../../engine/index.js";
import { exact, shown } from "../testing/exprs.js";
import { readFormula, searchRevolution } from "./revolution.js";
import { revolutionModel } from "./revolutionModel.js";

const revolutionOf = (solid) => runToEnd(searchRevolution(solid));

const read = (formula, from, to) => ({
  formula: readFormula(formula).exact,
  from: exact(from),
  to: exact(to),
});

test.each([
  ["√x", 0, 4, "8π"],
  ["x", -1, 1, "2π/3"],
  ["√(9-x^2)", -3, 3, "36π"],
  ["√(2-x^2)", 0, "√2", "4π√2/3"],
  ["abs(x-1)", 0, 3, "3π"],
  ["1/x", 1, 2, "π/2"],
  ["sin(x)", 0, "π", "π^2/2"],
  ["ln(x)", 1, "e", "π(e-2)"],
  ["0", 0, 1, "0"],
])("%s from %s to %s", (formula, from, to, volume) => {
  const given = read(formula, from, to);
  expect(shown(revolutionOf(given).volume.exact)).toBe(shown(exact(volume)));
  expect(revolutionModel(given).body.points.flat().every(Number.isFinite)).toBe(
    true,
  );
});

test.each([
  ["1/x", -1, 1, "0"],
  ["1/x", 0, 1, "0"],
  ["x^2/x", -1, 2, "0"],
  ["tan(x)", 0, 2, "π/2"],
  ["√(sin(x))", 0, 7, "4"],
])("%s from %s to %s is undefined at %s", (formula, from, to, place) => {
  expect(shown(revolutionOf(read(formula, from, to)).undefinedAt.exact)).toBe(
    place,
  );
});

test("a root of a negative number is not squared away", () => {
  expect(revolutionOf(read("√x", -1, 4)).undefinedAt.value).toBeLessThan(0);
  expect(revolutionOf(read("√(-1-x^2)", 0, 1)).volume).toBeUndefined();
});

test("an integral without a closed form has a proven decimal", () => {
  const { volume } = revolutionOf(read("e^(x^2)", 0, 1));
  expect(toDecimal(volume.exact, { digits: 6 }).text).toBe("7.42815");
});

test("with derivatives off there is no volume", () =>
  expect(
    revolutionOf({ ...read("x", 0, 1), allowDerivatives: false }).volume.key,
  ).toBe("solids.problems.volumeOff"));

test("the interval must run upwards", () => {
  expect(revolutionOf(read("x", 2, 2))).toMatchObject({
    key: "solids.problems.emptyInterval",
  });
  expect(revolutionOf(read("x", 2, 1))).toMatchObject({
    key: "solids.problems.emptyInterval",
  });
});

test("a polynomial's volume is that of a stack of thin discs", () => {
  const small = fc.integer({ min: -5, max: 5 });
  fc.assert(
    fc.property(
      fc.array(small, { minLength: 1, maxLength: 4 }),
      small,
      fc.integer({ min: 1, max: 4 }),
      (coefficients, from, length) => {
        const formula = coefficients
          .map((c, n) => (n ? `(${c})*x^${n}` : c))
          .join("+");
        const thickness = length / 2000;
        const discs = spread(from, from + length, 2000)
          .slice(1)
          .map((x) =>
            sum(coefficients, (c, n) => c * (x - thickness / 2) ** n),
          );
        const expected = sum(
          discs,
          (radius) => Math.PI * radius ** 2 * thickness,
        );
        const volume = toFloat(
          revolutionOf(read(formula, from, from + length)).volume.exact,
        );
        expect(Math.abs(volume - expected)).toBeLessThanOrEqual(
          1e-4 * expected,
        );
      },
    ),
    { seed: 4 },
  );
});

test("the labels stay apart and in the frame while it rotates", () => {
  const model = revolutionModel(read("√x", 0, 4));
  expect(VIEWS.flatMap((view) => labelFaults(model, { view }))).toEqual([]);
});

test("a graph that the samples cannot follow is not drawn", () => {
  expect(revolutionModel(read("sin(90x)", 0, 7))).toBeUndefined();
  expect(revolutionModel(read("e^x", 0, 1000))).toBeUndefined();
  expect(revolutionModel(read("sin(3x)", 0, 7))).toBeDefined();
});
