import { areaOf, tangentAt, toDecimal, toText } from "../index.js";
import { RADIANS, withF, written } from "../testing/features.js";

const text = (tree) => toText(tree, RADIANS);

test.each([
  ["x^2", 3, {}, "6x-9"],
  ["ln(x)", "e", {}, "x/e"],
  ["cos(x)", "π", {}, "-1"],
  ["20t-5t^2{0≤t≤4}", 0.5, { variable: "t" }, "15t+5/4"],
  ["f′(x)", 1, withF("x^3"), "6x-3"],
  ["integral(e^(-t^2),t,0,x)", 0, {}, "x"],
])("the tangent to %s at %s", (input, at, options, wanted) => {
  const { exact } = tangentAt(input, at, { ...RADIANS, ...options });
  expect(text(exact)).toBe(wanted);
});

test("a corner has no tangent", () => {
  expect(tangentAt("|x|", 0, RADIANS).error).toBe("doesNotExist");
});

test.each([
  [["x^2-1"], 0, 2, "2", "2/3"],
  [["sin(x)"], "2π", 0, "4", "0"],
  [["x^2", "2x"], 0, 2, "4/3", "-4/3"],
  [["x{x≥0}"], 0, 0.5, "1/8", "1/8"],
  [["x"], 1, 1, "0", "0"],
])("the area of %j from %s to %s", (inputs, from, to, area, signed) => {
  const result = areaOf(inputs, { ...RADIANS, from, to });
  expect([result.exact, result.signed].map(text)).toEqual([area, signed]);
});

test("an area without a closed form can be shown and rounded", () => {
  const options = { ...RADIANS, variable: "t", from: 0, to: 2 };
  const { exact } = areaOf(["t{t≥0}", "cos(t)"], options);
  expect(text(exact)).toBe("integral(|t-cos(t)|,t,0,2)");
  expect(toDecimal(exact).text).toBe("1.891679797");
});

test.each([
  ["1/x", "0"],
  ["x{x≤1}", "2"],
])("%s has no area where it is undefined", (input, place) => {
  const { error, at } = areaOf([input], { ...RADIANS, from: -1, to: 2 });
  expect([error, written(at)]).toEqual(["domain", place]);
});

test("without derivatives there are no tangents and no areas", () => {
  const options = { ...RADIANS, allowDerivatives: false, from: 0, to: 1 };
  expect(tangentAt("x", 1, options).error).toBe("notAllowed");
  expect(areaOf(["x"], options).error).toBe("notAllowed");
});
