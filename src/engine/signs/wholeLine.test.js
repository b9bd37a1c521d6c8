import { runToEnd } from "../budget.js";
import * as Interval from "../points/interval.js";
import { readCurve } from "../reading/readCurve.js";
import { findZeros } from "./findZeros.js";
import { piecesOf } from "./pieces.js";
import { startSearch, WHOLE_LINE } from "./search.js";

const zerosOf = (input) => {
  const { expr } = readCurve(input, { language: "en", angle: "rad" });
  const search = startSearch(WHOLE_LINE);
  search.allow(500_000);
  const pieces = runToEnd(piecesOf(expr, search));
  const { zeros, isComplete } = runToEnd(findZeros(expr, pieces, search));
  const floats = zeros.map(({ point }) => Interval.middle(point));
  return { isComplete, zeros: floats.map((x) => Number(x.toPrecision(7))) };
};

test.each([
  ["x^3-x-1", [1.324718]],
  ["2^x-x^2", [-0.7666647, 2, 4]],
  ["x-cos(x)", [0.7390851]],
  ["e^x-x", []],
  ["1.001^x-x", [1.001001, 9123.126]],
  ["ln(x)-x/1000000", [1.000001, 16626510]],
  ["x*e^(-x)-0.1", [0.1118326, 3.577152]],
  ["√(x^2+4x)-x-1", [0.5]],
  ["sin(x)-x/3", [-2.278863, 0, 2.278863]],
])("%s has the zeros %j and no other", (input, zeros) => {
  expect(zerosOf(input)).toEqual({ isComplete: true, zeros });
});

test.each(["sin(x)", "ln(x)+1/x-1000"])(
  "the zeros of %s cannot all be listed",
  (input) => {
    expect(zerosOf(input).isComplete).toBe(false);
  },
);
