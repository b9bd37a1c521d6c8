import { parse, toText } from "../index.js";
import * as Value from "../numbers/value.js";
import { enclosed } from "../points/point.js";
import * as Real from "../points/real.js";
import { RADIANS } from "../testing/answers.js";
import { zeroSet } from "./zeroSet.js";

const read = (text) => parse(text, RADIANS).exact;
const print = (point) => toText(Value.toExpr(Real.exactOf(point)), RADIANS);

const search = (text, from, to) =>
  zeroSet(read(text), "x", {
    from: Real.fromConstant(read(from)),
    to: Real.fromConstant(read(to)),
  });

test.each([
  ["sin(x)", "0", "2π", "0 π 2π"],
  ["sin(x)/x", "-π", "4", "-π π"],
  ["sin(2x)-tan(x)", "0", "2", "0 π/4"],
  ["cos(√x)", "-5", "30", "π^2/4 9π^2/4"],
  ["2x*e^(-x)-x^2*e^(-x)", "-9", "9", "0 2"],
  ["(x^3-x-1)*x", "-1", "1", "0"],
])("%s from %s to %s has the zeros %s", (text, from, to, wanted) => {
  const { points, isComplete } = search(text, from, to);
  expect(points.map(print).join(" ")).toBe(wanted);
  expect(isComplete).toBe(true);
});

test.each([
  ["x*(x-cos(x))", "0"],
  ["sin(1/x)", ""],
  ["sin(1000x)", ""],
])("%s gives what it can and admits to more", (text, wanted) => {
  const { points, isComplete } = search(text, "-10", "10");
  expect(points.map(print).join(" ")).toBe(wanted);
  expect(isComplete).toBe(false);
});

test("a root without a closed form is a point like any other", () => {
  const { points, isListed } = search("(x^3-x-1)*sin(x)", "1", "4");
  expect(points.map((it) => enclosed(it).low)).toEqual([
    expect.closeTo(1.3247179572, 9),
    expect.closeTo(Math.PI, 9),
  ]);
  expect(isListed).toBe(true);
});

test("a stretch ends at the window's edge", () => {
  const { points, stretches } = search("(|x|+x)*(x-2)", "-3", "3");
  expect(points.map(print)).toEqual(["2"]);
  expect(stretches.map(({ from, to }) => [from, to].map(print))).toEqual([
    ["-3", "0"],
  ]);
});
