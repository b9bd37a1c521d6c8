import { parse, toText } from "../index.js";
import * as Value from "../numbers/value.js";
import { RADIANS } from "../testing/answers.js";
import { exactZeros } from "./exactZeros.js";

const read = (text) => parse(text, RADIANS).exact;
const print = (value) => toText(Value.toExpr(value), RADIANS);

const search = (text, from, to) =>
  exactZeros(read(text), "x", {
    from: Value.fromExpr(read(from)),
    to: Value.fromExpr(read(to)),
  });

test.each([
  ["sin(x)", "0", "2π", "0 π 2π"],
  ["sin(x)/x", "-π", "4", "-π π"],
  ["sin(2x)-tan(x)", "0", "2", "0 π/4"],
  ["cos(√x)", "-5", "30", "π^2/4 9π^2/4"],
  ["2x*e^(-x)-x^2*e^(-x)", "-9", "9", "0 2"],
  ["(x^3-x-1)*x", "-1", "1", "0"],
])("%s from %s to %s has the zeros %s", (text, from, to, wanted) => {
  const { zeros, isComplete } = search(text, from, to);
  expect(zeros.map(print).join(" ")).toBe(wanted);
  expect(isComplete).toBe(true);
});

test.each([
  ["x*(x-cos(x))", "0"],
  ["(x^3-x-1)*x", "0"],
  ["sin(1/x)", ""],
  ["sin(1000x)", ""],
])("%s gives what it can and admits to more", (text, wanted) => {
  const { zeros, isComplete } = search(text, "-10", "10");
  expect(zeros.map(print).join(" ")).toBe(wanted);
  expect(isComplete).toBe(false);
});

test("a stretch ends at the window's edge", () => {
  const { zeros, stretches } = search("(|x|+x)*(x-2)", "-3", "3");
  expect(zeros.map(print)).toEqual(["2"]);
  expect(stretches.map(({ from, to }) => [from, to].map(print))).toEqual([
    ["-3", "0"],
  ]);
});
