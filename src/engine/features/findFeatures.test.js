import {
  countsOf,
  search,
  summary,
  withF,
  written,
} from "../testing/features.js";

const hasFeatures = (input, expected, options) =>
  expect(summary(search(input, options))).toBe(expected);

describe("polynomials and their quotients", () => {
  test.each([
    ["x²−4", "zero -2; minimum (0, -4); zero 2"],
    ["x³−3x", "zero -√3; maximum (-1, 2); zero 0; minimum (1, -2); zero √3"],
    ["(x−1.37)²", "touching zero 137/100; minimum (137/100, 0)"],
    ["x³", "zero 0"],
    ["(x²−2x+1)(x−1)", "zero 1"],
    ["(x²−2x+1)(x−1)(x+2000)", "zero 1"],
    ["x^3-3x^2-1", "maximum (0, -1); minimum (2, -5); zero ≈3.1038"],
    ["x^2-2√2x+2", "touching zero √2; minimum (√2, 0)"],
    ["1/(x−2)", "asymptote 2 down|up"],
    ["1/x²", "asymptote 0 up|up"],
    ["(x²−1)/(x−1)", "zero -1; hole (1, 2)"],
    ["(x^3+x-1)(x+1)/(x^3+x-1)", "zero -1; hole (≈0.682328, ≈1.68233)"],
    ["x^0", "hole (0, 1)"],
    ["3", ""],
    ["0", "zeroStretch -10 to 10"],
  ])("%s", (input, expected) => hasFeatures(input, expected));
});

describe("roots, absolute values and steps", () => {
  test.each([
    ["√x", "endpoint (0, 0) none|0; zero 0"],
    ["|x−2|", "touching zero 2; minimum (2, 0); corner (2, 0)"],
    ["x|x|", "zero 0"],
    ["|x²−2x+1|·|x−1|", "touching zero 1; minimum (1, 0)"],
    ["∛x", "zero 0; verticalTangent (0, 0)"],
    ["x^(2/3)+1", "minimum (0, 1); cusp (0, 1)"],
    ["√(x²−2x+1)+1", "minimum (1, 1); corner (1, 1)"],
    ["√(x²(x−1))+1", "isolatedPoint (0, 1); endpoint (1, 1) none|1"],
    ["|x|+x", "zeroStretch -10 to 0; corner (0, 0)"],
    ["x/|x|", "jump 0 -1|1"],
    ["|x−cos(x)|+1", "minimum (≈0.739085, 1); corner (≈0.739085, 1)"],
    [
      "|x(3x+2)|+∛(x²−4x+4)",
      "minimum (-2/3, 4∛3/3); corner (-2/3, 4∛3/3); maximum (≈-0.416137, ≈2.11335); minimum (0, ∛4); corner (0, ∛4); maximum (≈1.99989, ≈16.0008); minimum (2, 16); cusp (2, 16)",
    ],
  ])("%s", (input, expected) => hasFeatures(input, expected));

  test("a step has its value on one side and an open circle on the other", () => {
    const result = search("floor(x)", { from: -0.5, to: 1.5 });
    expect(summary(result)).toBe(
      "jump (0, 0) -1|0; zeroStretch 0 to 1; jump (1, 1) 0|1",
    );
    expect(result.features[0].isDefined).toBe(true);
    expect(result.features[0].openCircles.map(written)).toEqual(["-1"]);
  });

  test("round takes halves away from zero", () =>
    hasFeatures("round(x)+5", "jump (-1/2, 4) 4|5; jump (1/2, 6) 5|6", {
      from: -1,
      to: 1,
    }));
});

describe("exponentials, logarithms and waves", () => {
  test.each([
    ["x ln(x)", "endpoint (0, 0) none|0; minimum (1/e, -1/e); zero 1"],
    ["1/ln(x)", "endpoint (0, 0) none|0; asymptote 1 down|up"],
    ["ln(ln(x))", "asymptote 1 none|down; zero e"],
    ["e^(−1/x²)", "hole (0, 0)"],
    ["1/(1+2^(1/x))", "jump 0 1|0"],
    ["e^x−2x", "minimum (ln(2), 2-2ln(2))"],
    ["x*e^x−1", "minimum (-1, -1-1/e); zero ≈0.567143"],
    [
      "|ln(x³+x)|",
      "asymptote 0 none|up; touching zero ≈0.682328; minimum (≈0.682328, 0); corner (≈0.682328, 0)",
    ],
    ["x^x", "endpoint (0, 1) none|1; minimum (1/e, e^(-1/e)); …"],
    ["(−2)^x", "…"],
    ["0^x", "endpoint (0, 0) none|0; zeroStretch 0 to 10"],
    ["sin(x)−x+x³/6", "zero 0"],
    ["sin(x)²+cos(x)²", ""],
    ["1/(x−cos(x))", "asymptote ≈0.739085 down|up"],
    [
      "acos(x³−x+4)(x+9)",
      "endpoint (≈-1.90416, ≈22.2922) none|≈22.2922; endpoint (≈-1.6717, 0) 0|none; zero ≈-1.6717",
    ],
  ])("%s", (input, expected) => hasFeatures(input, expected));

  test.each([
    ["tan x", { zero: 7, asymptote: 6 }],
    ["sin(10x)", { zero: 63, maximum: 32, minimum: 32 }],
    ["sin(x)/x", { zero: 6, maximum: 2, minimum: 2, hole: 1 }],
    ["cos(x)ln(x)", { asymptote: 1, zero: 4, maximum: 2, minimum: 2 }],
  ])("%s has every feature", (input, counts) => {
    const result = search(input);
    expect(countsOf(result)).toEqual(counts);
    expect(result.isComplete).toBe(true);
  });

  test("degrees", () =>
    hasFeatures("2sin(x)−1", "zero 30; maximum (90, 1); zero 150", {
      angle: "deg",
      from: 0,
      to: 180,
    }));
});

describe("derivative curves", () => {
  test.each([
    ["|x−2|", "f'(x)", "jump 2 -1|1", 2],
    ["abs(x²−4)", "f'(x)", "jump -2 -4|4; zero 0; jump 2 -4|4", 4],
    ["x|x|", "f'(x)", "touching zero 0; minimum (0, 0); corner (0, 0)", 0],
    ["x|x|", "f''(x)", "jump 0 -2|2", 2],
    ["ln(x)", "f'(x)", "asymptote 0 none|up", 0],
    ["x√x", "f'(x)", "endpoint (0, 0) none|0", 1],
    ["x³/x", "f'(x)", "hole (0, 0)", 1],
    ["|x|", "x+f'(2x−2)", "jump 1 0|2", 2],
    ["x²", "f(1)+f'(1)(x−1)", "zero 1/2", 0],
  ])("f(x) = %s: %s", (body, input, expected, circles) => {
    const result = search(input, withF(body));
    expect(summary(result)).toBe(expected);
    expect(result.features.flatMap((it) => it.openCircles ?? [])).toHaveLength(
      circles,
    );
  });

  test.each([
    ["|x|+x", []],
    ["∛x", []],
    ["x|x|+x", ["1"]],
  ])(
    "f(x) = %s has the height of f′(0) where x−|x| stays 0",
    (body, heights) => {
      const { curves } = search("f'(x−|x|)", { ...withF(body), from: 1 });
      expect(curves[0].trends.map(({ y }) => written(y))).toEqual(heights);
    },
  );

  test("are refused when derivatives are off", () =>
    expect(
      search(["x", "f'(x)"], { ...withF("x"), allowDerivatives: false }),
    ).toMatchObject({ error: "notAllowed", index: 1 }));
});

describe("two curves", () => {
  const meetings = (inputs) => {
    const result = search(inputs);
    const features = result.features.filter((it) => it.functions.length === 2);
    return summary({ ...result, features });
  };

  test.each([
    [
      "x²",
      "x+1",
      "intersection ((1-√5)/2, (3-√5)/2); intersection ((1+√5)/2, (3+√5)/2)",
    ],
    ["e^x", "x^e", "touching intersection (e, e^e)"],
    ["cos(x)", "1−x²/2", "touching intersection (0, 1)"],
    ["2^x", "2x", "intersection (1, 2); intersection (2, 4)"],
    ["√x", "x²", "intersection (0, 0); intersection (1, 1)"],
    ["x²/x", "2x", ""],
    ["x²/x", "x", "coincidence -10 to 0; coincidence 0 to 10"],
    ["ln(x²)", "2ln(x)", "coincidence 0 to 10"],
    ["√(x²+2x+1)", "x+1", "coincidence -1 to 10"],
    ["sin(2x)", "2sin(x)cos(x)", "coincidence -10 to 10"],
  ])("%s and %s", (first, second, expected) =>
    expect(meetings([first, second])).toBe(expected),
  );

  test("features at one point share its coordinate, also without a closed form", () => {
    const { features } = search(["x−cos(x)", "2cos(x)−2x"]);
    expect(features.map(({ type }) => type)).toEqual([
      "zero",
      "zero",
      "intersection",
    ]);
    expect(new Set(features.map(({ x }) => x)).size).toBe(1);
  });

  test("different points never share a float", () => {
    const { features } = search("(x−1)(x−1−1E-20)");
    expect(new Set(features.map(({ x }) => x.value)).size).toBe(3);
  });
});

describe("the window", () => {
  test("a zero on the edge counts and an extremum does not", () =>
    hasFeatures("sin(x)", "zero 0; maximum (π/2, 1); zero π", {
      from: 0,
      to: "3π/2",
    }));

  test("an asymptote on the edge tells of both sides", () =>
    hasFeatures("1/x", "asymptote 0 down|up", { from: 0, to: 1 }));

  test("must not be empty", () =>
    expect(search("x", { from: 1, to: 1 })).toMatchObject({ error: "domain" }));
});

describe("sliders", () => {
  test.each([
    ["x²+a", "-1", "zero -1; minimum (0, -1); zero 1"],
    ["x²+a", "0", "touching zero 0; minimum (0, 0)"],
    ["x/a", "0", ""],
    ["a^x−1", "1", "zeroStretch -10 to 10"],
    ["x^(ax+1)+1", "0", "zero -1; …"],
    ["x^(ax−1)", "0", "asymptote 0 down|up; …"],
    ["x^(x/x+a)", "1", "hole (0, 0); …"],
    ["x^(ax+1/2)", "0", "endpoint (0, 0) none|0; zero 0; …"],
  ])("%s with a = %s", (input, a, expected) =>
    hasFeatures(input, expected, { scope: { a } }),
  );

  test("a letter without a value is an error", () =>
    expect(search("x+b")).toMatchObject({
      error: "syntax",
      name: "b",
      index: 0,
    }));
});
