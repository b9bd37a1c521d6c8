import { answer } from "../testing/answer.js";

describe("counting", () => {
  it.each([
    ["0!", "1"],
    ["22!", "1124000727777607680000"],
    ["1400!/1398!", "1958600"],
    ["nCr(52,5)", "2598960"],
    ["nCr(100,50)", "100891344545564193334812497256"],
    ["nCr(3,8)", "0"],
    ["nCr(10^30,10^30-1)/10^30", "1"],
    ["nCr(13000,6500)/nCr(12999,6499)", "2"],
    ["nPr(9,4)", "3024"],
    ["gcd(-12,18,27)", "3"],
    ["lcm(0,5)", "0"],
    ["lcm(6,10,15)", "30"],
    ["nCr(0,0)+nPr(0,0)+nCr(7,7)", "3"],
    ["nCr(26000,13000)", "nCr(26000,13000)"],
    ["1464!", "1464!"],
    ["(10^100)!", "tooLarge"],
    ["nCr(10^19,10^18)", "tooLarge"],
    ["(-3)!", "factorialArgument"],
    ["e!", "factorialArgument"],
    ["nCr(-1,2)", "countArgument"],
    ["gcd(1.5,3)", "wholeArgument"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});

describe("rounding", () => {
  it.each([
    ["round(-2.5)", "-3"],
    ["round(0.285,2)", "29/100"],
    ["round(-1450,-2)", "-1500"],
    ["round(π,4)", "3927/1250"],
    ["round(1,0.5)", "roundPlaces"],
    ["floor(-√2)", "-2"],
    ["ceil(log(1001))", "4"],
    ["floor(√(10^60-1))", "999999999999999999999999999999"],
    ["floor(10^25*e)", "27182818284590452353602874"],
    ["floor(cos(1E-150))", "0"],
    ["floor(e^10000)", "floor(e^10000)"],
  ])("%s gives %s", (input, expected) => {
    expect(answer(input)).toBe(expected);
  });
});
