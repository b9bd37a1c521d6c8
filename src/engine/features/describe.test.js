import { search, written } from "../testing/features.js";

const curveOf = (input) => search(input).curves[0];
const ends = ({ from, to }) => `${written(from)}, ${written(to)}`;

test.each([
  ["x²", ["[-10, 10]"]],
  ["1/x", ["[-10, 0)", "(0, 10]"]],
  ["ln(x)√(2−x)", ["(0, 2]"]],
  ["|x|+floor(x)", ["[-10, 10]"]],
  ["√(x²(x−1))", ["[0, 0]", "[1, 10]"]],
  ["√(−1−x²)", []],
  ["x+1/0", []],
  ["x^x", undefined],
])("the domain of %s", (input, expected) => {
  const bracketed = (span) =>
    (span.includesFrom ? "[" : "(") +
    ends(span) +
    (span.includesTo ? "]" : ")");
  expect(curveOf(input).domain?.map(bracketed)).toEqual(expected);
});

test.each([
  ["x³", ["rising -10, 10"]],
  ["∛x", ["rising -10, 10"]],
  ["1/x", ["falling -10, 0", "falling 0, 10"]],
  ["|x|+|x−1|", ["falling -10, 0", "constant 0, 1", "rising 1, 10"]],
])("where %s rises and falls", (input, expected) =>
  expect(curveOf(input).trends.map((it) => `${it.trend} ${ends(it)}`)).toEqual(
    expected,
  ),
);

test("a constant stretch has its height", () =>
  expect(curveOf("3").trends.map(({ y }) => written(y))).toEqual(["3"]));

test("the y-intercept is given where it is defined and in view", () => {
  expect(written(curveOf("√(x+2)").yIntercept)).toBe("√2");
  expect(curveOf("x/x").yIntercept).toBeUndefined();
  expect(search("x+1", { from: 1 }).curves[0].yIntercept).toBeUndefined();
});

test("which curve is higher", () => {
  const [{ stretches }] = search(["√x", "x"]).comparisons;
  expect(stretches.map((it) => [ends(it), it.higher])).toEqual([
    ["0, 1", 0],
    ["1, 10", 1],
  ]);
});
