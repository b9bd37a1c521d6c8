import { compared, RADIANS } from "../../testing/answers.js";
import { compare } from "./compare.js";

test.each([
  ["a/b+c/d", "(a*d+b*c)/(b*d)"],
  ["(x^2+1)/(x^2+1)", "1"],
  ["√(x^2*y^2)", "|x*y|"],
  ["x√x", "√(x^3)"],
  ["x^(1/2)*x^(1/3)", "x^(5/6)"],
  ["2^x*3^x", "6^x"],
  ["log(x,2)", "ln(x)/ln(2)"],
  ["sin(x+y)", "sin(x)*cos(y)+cos(x)*sin(y)"],
  ["sin(2x)/(1+cos(2x))", "tan(x)"],
  ["√(1-cos(x)^2)", "|sin(x)|"],
  ["|x-1|+|x+1|", "|x|+1+abs(|x|-1)"],
  ["(2^x)^y", "2^(x*y)"],
  ["x^π*x", "x^(π+1)"],
  ["acos(-x)", "π-acos(x)"],
  ["cos(asin(x))", "√(1-x^2)"],
  ["tan(atan(x))", "x"],
  ["cos(atan(x)/2)^3", "cos(atan(x)/2)*(1+1/√(1+x^2))/2"],
  ["√8", "2√2"],
])("%s equals %s", (left, right) => {
  expect(compared(left, right)).toBe("equal");
});

test.each([
  ["(x+3)²", "x²+9", "x=1"],
  ["√(x²)", "x", "x=-1"],
  ["(x+y)^2", "x^2+y^2", "x=1,y=2"],
  ["√(x-1000)", "√(x-999)", "x=1000"],
  ["|x+y-1000|", "1000-x-y", "x=1000,y=1"],
  ["asin(sin(x))", "x", "x=2"],
  ["(a^m)^n", "a^(m*n)", "a=-5,m=-10,n=-1/2"],
  ["x^x", "|x|^x", "x=-1"],
  ["ln(x)", "ln(-x)", "x=1"],
  ["cos(atan(x)/2)^3", "cos(atan(x)/2)*(1+√(1+x^2))/2", "x=1"],
  [
    "2sin(asin(sin(x)^2)/2)*cos(asin(sin(x)^2)/2)^2",
    "sin(x)*cos(asin(sin(x)^2)/2)",
    "x=1",
  ],
  ["√2", "1.4142135623730951", ""],
])("%s differs from %s at %s", (left, right, point) => {
  expect(compared(left, right)).toBe(`different at ${point}`);
});

test.each([
  ["(x²−1)/(x−1)", "x+1", "but for 1"],
  ["ln(x^2)", "2ln(x)", "but for (..0)"],
  ["10^(log(x))", "x", "but for (..0]"],
  ["1/(√x+1)", "(√x-1)/(x-1)", "but for 1"],
  ["tan(x)*cos(x)", "sin(x)", "at x=π/2"],
  ["√(x*y)", "√x*√y", "at x=-1,y=-2"],
  ["a^m*a^n", "a^(m+n)", "at a=-10,m=-1/2,n=-13/2"],
  ["a^n*b^n", "(a*b)^n", "at a=-5,b=-10,n=-1/2"],
  ["x*x^n", "x^(n+1)", "at n=0,x=0"],
  ["ln(x^n)", "n*ln(x)", "at n=-2,x=-3"],
  ["sin(asin(x))", "x", "but for (..-1) (1..)"],
  ["tan(x+y)", "(tan(x)+tan(y))/(1-tan(x)*tan(y))", "at x=π/2,y=1"],
  ["x/(y/z)", "x*z/y", "at x=2,y=3,z=0"],
])("%s and %s agree where both exist, %s", (left, right, place) => {
  expect(compared(left, right)).toBe(`equalWhereDefined ${place}`);
});

test.each([
  ["x!", "x*(x-1)!"],
  ["x^x", "e^(x*ln(x))"],
  ["(x+y+z)^500", "(z+y+x)^500"],
])("agreeing samples do not make %s equal to %s", (left, right) => {
  expect(compared(left, right)).toBe("unknown");
});

test("an index that no float holds is not rounded", () => {
  expect(compared("(e^x)^(1/(10^20+1))", "e^(x/10^20)")).toMatch(/^different/);
});

test("a counterexample has both values", () => {
  expect(compare("(x+3)²", "x²+9", RADIANS).example).toMatchObject({
    left: { text: "16" },
    right: { text: "10" },
  });
});

test("the angle mode counts", () => {
  const sides = ["sin(x+90)", "cos(x)"];
  expect(compared(...sides, { ...RADIANS, angle: "deg" })).toBe("equal");
  expect(compared(...sides)).toBe("different at x=1");
});

test("an error tells which side it is on", () => {
  expect(compare("x", "x/0", RADIANS)).toEqual({
    error: "divisionByZero",
    index: 1,
  });
});
