import { RADIANS, answer } from "../testing/answer.js";

describe("in degrees", () => {
  it.each([
    ["sin(22.5)^2", "(2-√2)/4"],
    ["8cos(18)^2", "5+√5"],
    ["1/cos(67.5)^2", "4+2√2"],
    ["tan(36)^2", "5-2√5"],
    ["tan(82.5)", "2+√2+√3+√6"],
    ["tan(7.5)*tan(82.5)*tan(37.5)*tan(127.5)", "-1"],
    ["tan(37.5)+2+√2", "√3+√6"],
    ["sin(60)", "√3/2"],
    ["cos(-240)", "-1/2"],
    ["sin(195)", "(√2-√6)/4"],
    ["cos(72)", "(√5-1)/4"],
    ["tan(112.5)", "-1-√2"],
    ["sin(360*10^30+30)", "1/2"],
    ["sin(40)", "sin(40°)"],
    ["sin(200)", "-sin(20°)"],
    ["cos(100)", "-cos(80°)"],
    ["cos(7.5)", "cos(7.5°)"],
    ["sin(25)/cos(65)", "1"],
    ["tan(90)", "tangentPole"],
    ["tan(-270)", "tangentPole"],
    ["acos(-√2/2)", "135"],
    ["atan(2-√3)", "15"],
    ["asin(sin(200))", "-20"],
    ["acos(sin(20))", "70"],
    ["atan(tan(100))", "-80"],
    ["asin(-1/3)", "-asin(1/3)"],
    ["√(atan(2))*√3", "√(3atan(2))"],
    ["√2*√(asin(3/10))", "√(2asin(3/10))"],
    ["asin(1+1E-40)", "inverseTrigRange"],
    ["sin(2asin(1/3))", "4√2/9"],
    ["cos(acos(7/25)/2)", "4/5"],
    ["sin(asin(3/5)+acos(5/13))", "63/65"],
    ["tan(atan(2)+atan(1/2))", "tangentPole"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("in radians", () => {
  it.each([
    ["asin(1/2)+acos(-1/2)", "5π/6"],
    ["tan(7π/12)", "-2-√3"],
    ["sin(45°)", "√2/2"],
    ["sin(8π/7)", "-sin(π/7)"],
    ["sin(4+2π)", "sin(4)"],
    ["cos(-3)", "cos(3)"],
    ["sin(π/2-1)", "cos(1)"],
    ["|sin(4)|", "-sin(4)"],
    ["sin(asin(1/3)+7π/2)", "-2√2/3"],
    ["atan(tan(2))", "2-π"],
    ["acos(cos(7))", "7-2π"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input, RADIANS)).toBe(expected);
  });
});
