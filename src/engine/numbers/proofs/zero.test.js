import { signOf } from "../../index.js";
import { RADIANS, answer } from "../testing/answer.js";

const ZEROS = [
  "cos(20°)*cos(40°)*cos(80°)-1/8",
  "cos(2π/7)+cos(4π/7)+cos(6π/7)+1/2",
  "cos(18°)-√(10+2√5)/4",
  "2sin(12.345°)cos(12.345°)-sin(24.69°)",
  "∛(∛2-1)-∛(1/9)+∛(2/9)-∛(4/9)",
  "√(2+√2)+√(2-√2)-√(4+2√2)",
  "sin(3)-3sin(1)+4sin(1)^3",
  "sin(1+π/3)-sin(1)/2-√3cos(1)/2",
  "1+tan(2)^2-1/cos(2)^2",
  "4cos(acos(1/3)/3)^3-3cos(acos(1/3)/3)-1/3",
  "4atan(1/5)-atan(1/239)-π/4",
  "asin(0.3)+acos(0.3)-π/2",
  "ln(√5-2)+ln(√5+2)",
  "5^log(7)-7^log(5)",
  "1/(π+1)+1/(π+2)-(2π+3)/(π^2+3π+2)",
  "√(e^2+4*e+4)-e-2",
];

describe.each(ZEROS)("%s", (zero) => {
  it("is proven to be zero", () => {
    expect(answer(zero, RADIANS)).toBe("0");
    expect(answer(`1/(${zero})`, RADIANS)).toBe("divisionByZero");
  });

  it("is told apart from numbers next to zero", () => {
    expect(signOf(`${zero}+1E-90`, RADIANS).exact).toBe(1);
    expect(signOf(`${zero}-e^(-200)`, RADIANS).exact).toBe(-1);
  });
});

it.each([
  ["e^(π√163)-262537412640768744", -1],
  ["sin(20°+1E-60)^2+cos(20°)^2-1", 1],
  ["∛(2+√5+1E-80)+∛(2-√5)-1", 1],
  ["atan(1/2)+atan(1/3-1E-70)-π/4", -1],
  ["ln(√5-2)+ln(√5+2+1E-70)", 1],
])("does not take %s for zero", (input, sign) => {
  expect(signOf(input, RADIANS).exact).toBe(sign);
});

it("declines where a sign is neither proven nor seen", () => {
  const unknown = "sin(e^(-100000))-e^(-100000)";
  expect(signOf(unknown, RADIANS)).toEqual({ noExactAnswer: true });
  expect(answer(`√(${unknown})`, RADIANS)).toBe("noExactAnswer");
});

describe("hidden simple values", () => {
  it.each([
    ["tan(20)*tan(40)*tan(80)", "√3"],
    ["atan(2)+atan(3)", "135"],
    ["e*sin(2)^2+e*cos(2)^2", "e"],
    ["√(1-sin(20)^2)", "cos(20°)"],
    ["sin(12.345)^2+cos(12.345)^2", "1"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});
