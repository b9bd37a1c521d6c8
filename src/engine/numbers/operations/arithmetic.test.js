import { answer } from "../testing/answer.js";

describe("fractions", () => {
  it.each([
    ["0.1+0.2−0.3", "0"],
    ["−3²", "-9"],
    ["2/7+3/14", "1/2"],
    ["-3 1/4+1", "-9/4"],
    ["4.8E3/1.6E-2", "300000"],
    ["35%", "7/20"],
    ["(5/4)^-3", "64/125"],
    ["2^53+3", "9007199254740995"],
    ["(10^30+7)-10^30", "7"],
    ["(-1)^(10^40)", "1"],
    ["0E999999", "0"],
    ["67108865*67108867/67108869", "4503599895805955/67108869"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("roots", () => {
  it.each([
    ["√50+√18", "8√2"],
    ["6/(√5−√2)", "2√2+2√5"],
    ["8^(−2/3)", "1/4"],
    ["√(45/8)", "3√10/4"],
    ["∛(-250)", "-5∛2"],
    ["(-8)^(2/6)", "-2"],
    ["root(8,1.5)", "4"],
    ["root(-8,-3)", "-1/2"],
    ["root(9,4)", "√3"],
    ["1/root(2,5)", "root(16,5)/2"],
    ["√2*∛2", "root(32,6)"],
    ["(1+√5)/2", "(1+√5)/2"],
    ["(2+√10)/2", "1+√10/2"],
    ["1/(1+√2)", "√2-1"],
    ["1/(1+∛2)", "(1-∛2+∛4)/3"],
    ["1/(∛3-∛2)", "∛4+∛6+∛9"],
    ["1/(1+√2+√3)", "(2+√2-√6)/4"],
    ["√(7*10007^2)", "10007√7"],
    ["√(1009^2*1013)", "1009√1013"],
    ["√(1000003*1000033)-√1000003*√1000033", "0"],
    ["root(1000003^7,7)", "1000003"],
    ["√(3*π)*√(12*π)", "6π"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("nested roots", () => {
  it.each([
    ["√(11+6√2)", "3+√2"],
    ["√(12-6√3)", "3-√3"],
    ["√(4-√7)", "(√14-√2)/2"],
    ["√(6+2√2+2√3+2√6)", "1+√2+√3"],
    ["root(17+12√2,4)", "1+√2"],
    ["∛(26+15√3)", "2+√3"],
    ["∛(2-√5)", "(1-√5)/2"],
    ["(3+2√2)^(-1/2)", "√2-1"],
    ["√(5+√5)*√(5-√5)", "2√5"],
    ["√(3+√2)", "√(3+√2)"],
    ["√(3+√2)^2", "3+√2"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("logarithms and powers", () => {
  it.each([
    ["log(0.001)", "-3"],
    ["log(27,1/9)", "-3/2"],
    ["log(8/27,1.5)", "-3"],
    ["ln(20)/ln(3)", "log(20,3)"],
    ["log(2)+log(3)", "log(6)"],
    ["ln(12)-ln(5)", "ln(12/5)"],
    ["ln(8)", "3ln(2)"],
    ["log(0.5)", "-log(2)"],
    ["log(5,6)*log(6,7)*log(7,25)", "1/2"],
    ["1/log(6,2)+1/log(6,3)", "1"],
    ["3^log(20,3)", "20"],
    ["1.5^log(7,1.5)", "7"],
    ["10^(1+log(3))", "30"],
    ["e^(3ln(2))", "8"],
    ["e^(ln(5)/2)", "√5"],
    ["(2^√2)^√2", "4"],
    ["3^(1+π)", "3*3^π"],
    ["ln(3e)", "1+ln(3)"],
    ["log(π^3,π)", "3"],
    ["ln(1000003*1000033)-ln(1000003)", "ln(1000033)"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("sums in denominators", () => {
  it.each([
    ["(e^2-1)/(e-1)", "1+e"],
    ["(e-1)/(e^2-1)", "1/(1+e)"],
    ["1/(π+1)+π/(π+1)", "1"],
    ["(π+1)/(π+2)", "(1+π)/(2+π)"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("results that read best in their typed shape", () => {
  it.each([
    ["1.05^(1/12)", "1.05^(1/12)"],
    ["log(100!)", "log(100!)"],
    ["2*3*log(2)*log(3)+0", "6log(2)*log(3)"],
    ["(1+π)^(999+1)", "(1+π)^1000"],
    ["10^-7.4", "10^(-7.4)"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("undefined input", () => {
  it.each([
    ["0*(1/0)", "divisionByZero"],
    ["1/(√12-2√3)", "divisionByZero"],
    ["0^-2", "divisionByZero"],
    ["0^0", "zeroToZero"],
    ["(√-4)^2", "negativeRoot"],
    ["√(1.7320508075688772-√3)", "negativeRoot"],
    ["(-2)^√2", "negativeBase"],
    ["root(5,0)", "zeroIndex"],
    ["ln(0)", "logArgument"],
    ["log(5,1)", "logBase"],
    ["log(5,-2)", "logBase"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("input past the limits", () => {
  it.each([
    ["9^9^9^9", "tooLarge"],
    ["10^4000", "tooLarge"],
    ["1E-4001", "tooLarge"],
    ["1E99999999999", "tooLarge"],
    ["0.5^(10^20)", "tooLarge"],
    ["(1+√2)^100000", "tooLarge"],
    ["e^e^e^e^e", "tooLarge"],
    ["π^(10^20)", "tooLarge"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});
