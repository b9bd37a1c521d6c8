import { withoutPasting } from "./pasting.js";

const after = (value, text) => {
  let shown = value;
  withoutPasting({
    value,
    onChangeText: (next) => (shown = next),
  }).onChangeText(text);
  return shown;
};

test.each([
  ["", "1"],
  ["2", "2^3"],
  ["1+3+5", "1+23+5"],
  ["a long line", "x"],
  ["a long line", ""],
  ["a long line", "a line"],
])("typing changes '%s' into '%s'", (value, text) =>
  expect(after(value, text)).toBe(text),
);

test.each([
  ["", "a²+b²=c²"],
  ["1+5", "1+my notes+5"],
  ["a long line here", "my notes"],
])("pasting does not change '%s' into '%s'", (value, text) =>
  expect(after(value, text)).toBe(value),
);
