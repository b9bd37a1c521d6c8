import * as fc from "fast-check";
import * as Rational from "../numbers/rational.js";
import {
  addRowMultiple,
  determinantOf,
  inverseOf,
  scaleRow,
  swapRows,
} from "./elimination.js";

const matrix = (text) =>
  text.split("; ").map((row) => row.split(" ").map(Rational.fromDecimal));

const times = (left, right) =>
  left.map((row) =>
    right[0].map((_, j) =>
      row
        .map((cell, k) => Rational.multiply(cell, right[k][j]))
        .reduce(Rational.add),
    ),
  );

test("a swap changes the sign of the determinant", () => {
  expect(determinantOf(matrix("0 2; 3 4")).exact).toEqual(Rational.of(-6));
});

test("a matrix of tenths is exactly singular", () => {
  const tenths = matrix("0.1 0.2 0.3; 0.4 0.5 0.6; 0.7 0.8 0.9");
  expect(determinantOf(tenths).exact).toEqual(Rational.ZERO);
  expect(inverseOf(tenths)).toEqual({ error: "domain", reason: "singular" });
});

test("the row operations reduce a system", () => {
  const swapped = swapRows(matrix("2 1 5; 1 -1 1"), 0, 1);
  const cleared = addRowMultiple(swapped, 1, 0, Rational.of(-2));
  const scaled = scaleRow(cleared, 1, Rational.of(1, 3));
  expect(addRowMultiple(scaled, 0, 1, Rational.ONE)).toEqual(
    matrix("1 0 2; 0 1 1"),
  );
});

test("determinants multiply, and an inverse undoes its matrix", () => {
  const cell = fc
    .tuple(fc.integer({ min: -4, max: 4 }), fc.integer({ min: 1, max: 5 }))
    .map(([top, bottom]) => Rational.of(top, bottom));
  const pairs = fc.integer({ min: 1, max: 6 }).chain((size) => {
    const sized = (item) =>
      fc.array(item, { minLength: size, maxLength: size });
    return fc.tuple(sized(sized(cell)), sized(sized(cell)));
  });
  fc.assert(
    fc.property(pairs, ([a, b]) => {
      const determinant = determinantOf(a).exact;
      expect(determinantOf(times(a, b)).exact).toEqual(
        Rational.multiply(determinant, determinantOf(b).exact),
      );
      const inverse = inverseOf(a).exact;
      expect(inverse && times(inverse, times(a, b))).toEqual(
        Rational.isZero(determinant) ? undefined : b,
      );
    }),
    { seed: 3 },
  );
});
