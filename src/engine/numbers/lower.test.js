import {
  compare,
  derivativeAt,
  findFeatures,
  solve,
  toText,
} from "../index.js";
import { RADIANS } from "./testing/answer.js";

test.each([
  ["sec(x)", "0", "0"],
  ["max(x^2,1,x)", "3", "6"],
  ["mod(x^2,5)", "3", "6"],
  ["sum(x^k,k,1,4)", "1", "10"],
  ["binompdf(3,x,0)", "1/2", "-3/4"],
])("%s has at %s the slope %s", (input, at, wanted) =>
  expect(toText(derivativeAt(input, at, RADIANS).exact)).toBe(wanted),
);

test("a corner of max has no slope", () =>
  expect(derivativeAt("max(x,1)", "1", RADIANS).error).toBe("doesNotExist"));

test("the domain is kept", () => {
  expect(compare("cot(x)", "1/tan(x)", RADIANS).exact).toBe(
    "equalWhereDefined",
  );
  const { solutions } = solve(["binompdf(2,p,2)=0.(4)"], RADIANS).exact;
  expect(solutions.map(({ p }) => toText(p))).toEqual(["2/3"]);
  const window = { ...RADIANS, allowRestriction: true, from: -5, to: 5 };
  const { features } = findFeatures(["x^2-4 {x>0}"], window);
  expect(
    features.filter(({ type }) => type === "zero").map(({ x }) => x.value),
  ).toEqual([2]);
});

test("a sum that cannot be written out gets no answer", () =>
  expect(compare("sum(k,k,1,n)", "n", RADIANS)).toEqual({
    noExactAnswer: true,
  }));
