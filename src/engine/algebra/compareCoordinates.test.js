import { compareCoordinates, parse, toFloat } from "../index.js";

const exactly = (text) => ({ value: toFloat(text), exact: parse(text).exact });

test.each([
  [exactly("√8"), exactly("2√2"), 0],
  [exactly("1"), exactly("1+1E-30"), -1],
  [{ value: 1.5 }, exactly("√2"), 1],
  [{ value: Math.SQRT2 }, exactly("√2"), undefined],
])("close floats decide nothing: case %#", (a, b, wanted) => {
  expect(compareCoordinates(a, b)).toBe(wanted);
});
