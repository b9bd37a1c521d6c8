import { decimalForm } from "../../components/maths/formsOf.js";
import { toNeutral, toText } from "../../engine/index.js";
import { abridge } from "./forms.js";
import { lineOf, shown } from "./testing/lines.js";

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
  expect(shown({ ...lineOf(text), isMixed: true })).toBe(expected);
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
