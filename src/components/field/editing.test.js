import { translator } from "../../language/i18n.js";
import { mendDeadKeys } from "./deadKeys.js";
import { speakKeys } from "./keys.js";
import { showLineBreaks } from "./lineBreaks.js";
import { FLAT, typeKeys, withCaret as show } from "./testing/typeKeys.js";

const afterKeys = (ids, line) => show(typeKeys(ids, FLAT, line));

test.each([
  ["1 plus 2 left left 5", "15‸+2"],
  ["sin 3 backspace backspace", "‸"],
  ["2 asin backspace", "2‸"],
  ["2 cos left 3", "23‸cos("],
  ["cos left right 1", "cos(1‸"],
  ["left backspace 1 right", "1‸"],
  ["nCr 5", "nCr(5‸;"],
  ["nCr 5 separator 2", "nCr(5;2‸"],
  ["1 plus nCr backspace", "1+‸"],
  ["1 2 left clear", "‸"],
  ["summation k separator separator 1", "sum(k;k;1‸;"],
  ["summation backspace", "‸"],
  ["3 square square", "(3²)²‸"],
  ["5 times timesTenTo 3", "5×10^3‸"],
  ["fraction 2", "/2‸"],
])("on a flat line the keys %s give %s", (ids, expected) => {
  expect(afterKeys(ids)).toBe(expected);
});

test.each([
  ["7", "1+7‸+4"],
  ["backspace", "1+‸+4"],
  ["left", "1+‸23+4"],
  ["right", "1+23‸+4"],
])("%s on a selection gives %s", (id, expected) => {
  expect(afterKeys(id, { text: "1+23+4", start: 2, end: 4 })).toBe(expected);
});

test.each([
  ["2¹", "2¹0", "2^10‸"],
  ["2¹+1", "2¹0+1", "2^10‸+1"],
  ["10⁻", "10⁻3", "10^-3‸"],
  ["4⁰", "4⁰.", "4^0.‸"],
  ["2⁽", "2⁽1", "2^(1‸"],
  ["2", "2ê", "2^e‸"],
  ["2^", "2â", "2^a‸"],
  ["2ˆ", "2ˆx", "2^x‸"],
])("dead keys: %s, then %s, becomes %s", (before, after, expected) => {
  expect(show(mendDeadKeys(before, after))).toBe(expected);
});

test.each([
  ["x", "x²"],
  ["x²", "x²+"],
  ["10⁻", "10⁻³"],
  ["2", "2ˆ"],
  ["x²+3", "x²3"],
  ["²", "²l"],
])("%s, then %s, is left as typed", (before, after) => {
  expect(mendDeadKeys(before, after)).toBeUndefined();
});

test("a pasted line break stays as a sign, unless it only ends the text", () => {
  expect(showLineBreaks("125\r\n250")).toBe("125⏎250");
  expect(showLineBreaks("125\n")).toBe("125");
});

test("text is spoken as the keys that type it", () => {
  expect(speakKeys("asin(12.5)-2*x", translator("en"))).toBe(
    "inverse sine 12 point 5 close bracket minus 2 times x",
  );
  expect(speakKeys("1.5:3", translator("nl"))).toBe("1 komma 5 gedeeld door 3");
  expect(speakKeys("4,10", translator("nl"))).toBe("4 punt 10");
});
