import { decimalForm } from "../../../components/maths/formsOf.js";
import { toNeutral, toText } from "../../../engine/index.js";
import { abridge } from "../results/forms.js";
import { formsShown, lineOf, shown } from "../testing/lines.js";

test.each([
  ["√50+√18", "= 8√2"],
  ["0.1+0.2−0.3", "= 0"],
  ["−3²", "= -9"],
  ["8^(−2/3)", "= 1/4"],
  ["sin(60)", "= √3/2"],
  ["tan(90)", "domain"],
  ["sin(40)", "≈ 0.6427876097"],
  ["0.1+0.2", "= 0.3"],
  ["√2", "≈ 1.414213562"],
  ["1/3", "= 1/3"],
  ["2^100", "= 1267650600228229401496703205376"],
  ["100!", "≈ 9.332621544E157"],
  ["1+2=", "= 3"],
  ["tansin(0)", "= 0"],
  ["1/0", "divisionByZero"],
])("%s shows %s", (text, expected) => {
  expect(shown(lineOf(text))).toBe(expected);
});

test.each([
  ["2500·1,035^4", "1836036801/640000"],
  ["²log(32)", "5"],
  ["2/3:4/9", "3/2"],
])("Dutch %s is exactly %s, also after another line", (text, expected) => {
  const { exact } = lineOf(toNeutral(text, "nl"), { last: lineOf("7") });
  expect(toText(exact)).toBe(expected);
});

test.each([
  ["2/3", "×3", "= 2"],
  ["-3", "²", "= 9"],
  ["2", "^10", "= 1024"],
  ["2", "¹⁰", "= 1024"],
  ["1+2", "!", "= 6"],
  ["10", "-3", "= -3"],
  ["10", "Ans−3", "= 7"],
  ["8", "¹⁰log(100)", "= 2"],
  ["5", "³√8", "= 2"],
  ["5", "⁴√(81)", "= 3"],
  ["5", "ANS+ans", "= 10"],
  ["1.5/7", "*2", "≈ 0.4285714286"],
  ["1.5/7", "*7", "= 1.5"],
])("after %s, %s shows %s", (before, text, expected) => {
  expect(shown(lineOf(text, { last: lineOf(before) }))).toBe(expected);
});

test("an error in a continued line is placed in the text as typed", () => {
  const { failure } = lineOf("+2#", { last: lineOf("5") });
  expect(failure.position).toEqual({ start: 2, end: 3 });
});

test("both readings of a continued line can be worked out", () => {
  const last = lineOf("6");
  const { readings } = lineOf("/2(1+2)", { last }).failure;
  const results = readings.map((text) => shown(lineOf(text, { last })));
  expect(results.sort()).toEqual(["= 1", "= 9"]);
});

test("Ans without an earlier result says so", () => {
  expect(lineOf("Ans+1").failure.reason).toBe("noAnswerYet");
  expect(lineOf("tans").failure.reason).toBe("unknownName");
});

test.each([
  ["7/2", "= 3 1/2"],
  ["-22/7", "= -3 1/7"],
  ["2/3", "= 2/3"],
  ["6/3", "= 2"],
  ["√75/2", "= 5√3/2"],
])("%s as a mixed number is %s", (text, expected) => {
  expect(shown(lineOf(text), { isMixed: true })).toBe(expected);
});

test("a decimal is rounded only while it has too few digits", () => {
  const { exact } = lineOf("1/2^30");
  expect(decimalForm(exact, 20).prefix).toBe("≈");
  expect(decimalForm(exact, 50).prefix).toBe("=");
});

test.each([
  ["1/7", undefined],
  [`${"12".repeat(40)}/${"34".repeat(40)}`, "121212…121212/343434…343434"],
  [`${"1+".repeat(60)}2`, "1+1+1+1+1+1+…+1+1+1+1+1+2"],
])("a long text is abridged without hiding its form (%#)", (text, expected) => {
  expect(abridge(text)).toBe(expected);
});

test.each([
  ["137÷12", "= 137/12 ≈ 11.41666667"],
  ["2000×(1+3%)^5", "≈ 2318.548149"],
  ["round(2/3;2)", "= 0.67"],
  ["round(2266.603;2)", "= 2266.60"],
  ["round(π;12)", "= 3.141592653590"],
  ["round(-0.001;2)", "= 0.00"],
  ["round(1250;-2)", "= 1300"],
  ["3.75×87.79", "= 329.2125"],
  ["0.5+0.25", "= 0.75 = 3/4"],
  ["ln(8)", "= 3ln(2) ≈ 2.079441542"],
  ["2sin(40)+3", "≈ 4.285575219"],
  ["6×7", "= 42"],
])("%s reads %s", (text, expected) =>
  expect(formsShown(lineOf(text)).join(" ")).toBe(expected),
);

test("with the Decimal switch on, the decimal leads", () =>
  expect(formsShown(lineOf("137÷12"), { isDecimalFirst: true })).toEqual([
    "≈ 11.41666667",
    "exactly 137/12",
  ]));

test.each([
  ["137÷12", "decimals", 2, "= 137/12 ≈ 11.42"],
  ["7×0.5", "decimals", 2, "= 3.50 = 7/2"],
  ["7", "decimals", 2, "= 7"],
  ["14×0.5", "decimals", 2, "= 7.00"],
  ["12345", "significant", 3, "= 12345 ≈ 1.23E4"],
  ["√2/100", "scientific", 3, "≈ 1.41E-2"],
])("%s with %s %d reads %s", (text, kind, count, expected) =>
  expect(formsShown(lineOf(text), { format: { kind, count } }).join(" ")).toBe(
    expected,
  ),
);

test("a line says which earlier result it uses", () => {
  const { used, written } = lineOf("×2", { last: lineOf("7") });
  expect(used).toMatchObject([{ name: "Ans", exact: { text: "7" } }]);
  expect(toText(written)).toBe("Ans*2");
});

test("a fault after a letter's equals sign is placed, and its readings keep the letter", () => {
  expect(lineOf("v=2#").failure.position).toEqual({ start: 3, end: 4 });
  expect(lineOf("v=6/2(1+2)").failure.readings).toEqual([
    expect.stringMatching(/^v=/),
    expect.stringMatching(/^v=/),
  ]);
});

test.each(["e=2", "E=2"])("%s is refused", (text) =>
  expect(lineOf(text).failure.reason).toBe("reservedLetter"),
);
