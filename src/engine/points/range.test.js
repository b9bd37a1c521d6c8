import { Decimal } from "decimal.js";
import * as fc from "fast-check";
import { parse } from "../index.js";
import { RADIANS } from "../testing/features.js";
import * as Interval from "./interval.js";
import { prepare } from "./prepare.js";
import { compileRange } from "./range.js";

const Precise = Decimal.clone({ precision: 60 });

const rangeOf = (input) => compileRange(prepare(parse(input, RADIANS).exact));

// Sixty-fourths print exactly, so the reference sees the same numbers.
const float = fc.integer({ min: -1280, max: 1280 }).map((n) => n / 64);

test.each([
  [
    "x^3-0.3x^2+x/7-5",
    (x) => x.pow(3).sub(x.pow(2).mul("0.3")).add(x.div(7)).sub(5),
  ],
  ["x sin(3x)-cos(x^2)", (x) => x.mul(x.mul(3).sin()).sub(x.pow(2).cos())],
  ["e^(-x^2)+2^x", (x) => x.pow(2).neg().exp().add(Precise.pow(2, x))],
  [
    "ln(x^2-x+1)/(x^2+3)",
    (x) => x.pow(2).sub(x).add(1).ln().div(x.pow(2).add(3)),
  ],
  ["∛(x-1)+x^(2/3)", (x) => x.sub(1).cbrt().add(x.pow(2).cbrt())],
  ["atan(x)acos(x/21)", (x) => x.atan().mul(x.div(21).acos())],
])("the range of %s holds its true values", (input, reference) => {
  const range = rangeOf(input);
  const holds = (x, left, right) => {
    const cell = Interval.between(x - left / 4, x + right / 4);
    const { low, high } = range(left && right ? cell : Interval.exactly(x));
    const value = reference(new Precise(x));
    return value.gte(low) && value.lte(high);
  };
  fc.assert(fc.property(float, fc.nat(3), fc.nat(3), holds), {
    seed: 7,
    numRuns: 150,
  });
});

test("an exponent that only rounds to 1025/1024 is not taken as exact", () => {
  const [top, bottom] = ["10250000000001", "10240000000001"];
  const range = rangeOf(`x^(${top}/${bottom})`);
  const { low, high } = range(Interval.exactly(2 ** 900));
  const value = Precise.pow(2, new Precise(top).div(bottom).mul(900));
  expect([value.gte(low), value.lte(high)]).toEqual([true, true]);
});

test("a sign outlives underflow and overflow", () => {
  const far = Interval.between(100, 200);
  expect(rangeOf("x*e^(-x^2)")(far).sign).toBe(1);
  expect(rangeOf("1-x^1000")(far).sign).toBe(-1);
});
