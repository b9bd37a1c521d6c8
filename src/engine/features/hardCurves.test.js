import { searchFeatures } from "../index.js";
import { attempt, costOfLastAttempt } from "../outcome.js";
import { countsOf, RADIANS, search, summary } from "../testing/features.js";

test.each([
  ["x^1000", "touching zero 0; minimum (0, 0)"],
  ["x^1000−1", "zero -1; minimum (0, -1); zero 1"],
  ["e^(−1000000(x−3)²)", "maximum (3, 1)"],
  [
    "e^x−x−1−1E-20",
    "zero ≈-1.41421e-10; minimum (0, -1/100000000000000000000); zero ≈1.41421e-10",
  ],
  ["x+ln(x)+100", "asymptote 0 none|down; zero ≈3.72008e-44"],
  ["normalcdf(0,1/x)", "jump 0 -1/2|1/2"],
  ["x!", "…"],
])("%s", (input, expected) => expect(summary(search(input))).toBe(expected));

test.each([
  ["x²−2", 1.414213562373, 1.414213562374, "zero √2"],
  ["x²−2", 1.414213562374, 1.414213562375, ""],
  ["x−cos(x)", 0.739085133215, 0.739085133216, "zero ≈0.739085"],
  ["sin(x)", "π−1E-30", "π+1E-30", "zero π"],
  ["e^x−2", -1e300, 1e300, "zero ln(2)"],
])("%s from %s to %s", (input, from, to, expected) =>
  expect(summary(search(input, { from, to }))).toBe(expected),
);

test.each([
  ["sin(1/x)", 10],
  ["sin(1000x)", 10],
  ["floor(x)", 5000],
])(
  "%s up to %s is too detailed, and is given up on within the budget",
  (input, to) => {
    expect(attempt(() => search(input, { from: -to, to }))).toMatchObject({
      isComplete: false,
      isTooDetailed: true,
    });
    expect(costOfLastAttempt()).toBeLessThan(400_000);
  },
);

test("what is listed of sin(1/x) is true", () => {
  const heights = { zero: 0, maximum: 1, minimum: -1 };
  const { features } = search("sin(1/x)");
  expect(features.length).toBeGreaterThan(100);
  for (const { type, x } of features)
    expect(Math.sin(1 / x.value)).toBeCloseTo(heights[type], 9);
});

test("an intersection 1E-58 from an asymptote takes its height from the other curve", () => {
  const { features, isComplete } = search(["ln(1/(5−x))", "x³+x+4"], {
    from: 4.5,
  });
  expect(features.map(({ type }) => type)).toEqual([
    "intersection",
    "asymptote",
  ]);
  expect(features[0].y.value).toBeCloseTo(134, 9);
  expect(isComplete).toBe(true);
});

test("a power that no float holds ends the search without a throw", () => {
  const { features } = search("(2x)^(10^20+2)*(abs(x)*x)");
  expect(features[0]).toMatchObject({ type: "zero", x: { value: 0 } });
});

test("a tree too deep for a phone's stack is not cut", () => {
  const nested = (levels) => "abs(".repeat(levels) + "x" + "-1)".repeat(levels);
  expect(search(nested(10)).isComplete).toBe(true);
  expect(search(nested(30)).isComplete).toBe(false);
});

test.each([
  ["x²−1000001x+1", [9.99999000002e-7]],
  ["x³−3x+1", [-1.879385241571817, 0.3472963553338607, 1.532088886237956]],
  ["x²−2x+1−2E-14", [1 - Math.SQRT2 * 1e-7, 1 + Math.SQRT2 * 1e-7]],
])("the zeros of %s are good to eleven digits", (input, wanted) => {
  const zeros = search(input).features.filter(({ type }) => type === "zero");
  expect(zeros.map(({ x }, i) => x.value / wanted[i])).toEqual(
    wanted.map(() => expect.closeTo(1, 11)),
  );
});

test("a sum of 31 absolute values has 31 corners and its minimum at the median", () => {
  const terms = Array.from({ length: 31 }, (_, i) => `abs(x-${i}/5)`);
  const found = search(terms.join("+"));
  expect(countsOf(found)).toEqual({ corner: 31, minimum: 1 });
  expect(summary(found)).toContain("minimum (3, 48)");
  expect(found.isComplete).toBe(true);
});

test("one curve beyond reach leaves the others complete", () =>
  expect(search(["x!", "x−1"]).curves.map((it) => it.isComplete)).toEqual([
    false,
    true,
  ]));

test("searches pause often, and can take turns or be dropped", () => {
  const start = (input) =>
    searchFeatures([input], { ...RADIANS, from: -10, to: 10 });
  const [kept, dropped] = [start("sin(9x)+x/11"), start("sin(1/x)")];
  let pauses = 0;
  let step = kept.next();
  for (; !step.done; step = kept.next(), pauses++) dropped.next();
  expect(pauses).toBeGreaterThan(2);
  expect(step.value).toEqual(search("sin(9x)+x/11"));
});
