import {
  compile,
  derivativeAt,
  derivativeOf,
  evaluate,
  resolve,
  toText,
} from "../index.js";
import { RADIANS, withF } from "../testing/features.js";

const shown = (outcome, options = RADIANS) =>
  outcome.exact
    ? toText(outcome.exact, options)
    : (outcome.error ?? "no exact answer");

const slope = (input, at, order) =>
  shown(derivativeAt(input, at, { ...RADIANS, order }));

describe("derivativeAt", () => {
  test.each([
    ["5", "1", 1, "0"],
    ["abs(x²−4)", "1", 1, "-2"],
    ["√x", "8", 1, "√2/8"],
    ["x^x", "1", 2, "2"],
    ["acos(x)", "1/2", 1, "-2√3/3"],
    ["∛x", "−27", 1, "1/27"],
    ["x^(2/2)", "0", 1, "1"],
    ["round(x)x", "2.25", 1, "2"],
  ])("%s at %s, order %i, is smooth", (input, at, order, expected) =>
    expect(slope(input, at, order)).toBe(expected),
  );

  test.each([
    ["(x−3)|x−3|+x", "3", 1, "1"],
    ["x²|x|", "0", 2, "0"],
    ["cos(|x|)", "0", 2, "-1"],
    ["∛x sin(x)", "0", 1, "0"],
    ["∛(x³+x⁴)", "0", 1, "1"],
    ["cos(∛(x³))", "0", 2, "-1"],
    ["√(x⁴)", "0", 2, "2"],
    ["asin(1−x⁴)", "0", 1, "0"],
    ["(x−1)²ceil(x)", "1", 1, "0"],
    ["floor(x²)", "0", 1, "0"],
  ])(
    "%s at %s, order %i, exists although a part has none",
    (input, at, order, expected) =>
      expect(slope(input, at, order)).toBe(expected),
  );

  test.each([
    ["abs(x²−4)", "2", 1],
    ["|cos(x)|", "π/2", 1],
    ["√(1−sin(x))", "π/2", 1],
    ["acos(cos(x))", "0", 1],
    ["∛(x−1)", "1", 1],
    ["x^(4/3)", "0", 2],
    ["x^(5/2)", "0", 1],
    ["floor(−x²)", "0", 1],
    ["x floor(x)", "0", 1],
    ["ln(x)", "−2", 1],
    ["sin(x)/x", "0", 1],
    ["x^x", "−1", 1],
    ["x+1/0", "1", 1],
  ])("%s at %s, order %i, does not exist", (input, at, order) =>
    expect(slope(input, at, order)).toBe("doesNotExist"),
  );

  test("says nothing where it has no proof", () =>
    expect(slope("x!", "2", 1)).toBe("no exact answer"));

  test("keeps the error of an undefined point", () =>
    expect(slope("x", "1/0", 1)).toBe("divisionByZero"));

  test("counts x in degrees in that mode", () => {
    const degrees = { ...RADIANS, angle: "deg" };
    expect(shown(derivativeAt("sin(x)", "60", degrees), degrees)).toBe("π/360");
  });

  test("is refused when derivatives are off", () =>
    expect(
      derivativeAt("x", "1", { ...RADIANS, allowDerivatives: false }),
    ).toEqual({ error: "notAllowed" }));
});

describe("a typed derivative", () => {
  test.each([
    ["x|x|", "f'(0)+1", "1"],
    ["x³", "f''(f'(1))", "18"],
    ["|x−2|", "f'(2)", "doesNotExist"],
  ])("with f(x) = %s, %s", (body, input, expected) =>
    expect(shown(evaluate(input, { ...RADIANS, ...withF(body) }))).toBe(
      expected,
    ),
  );

  test("is drawn only where the function is defined", () => {
    const curve = compile(
      resolve("f'(x)", { ...RADIANS, ...withF("ln(x)") }).exact,
    );
    expect([curve(-2), curve(2)]).toEqual([NaN, 0.5]);
  });

  test.each([
    ["root(x,0.5)", -4],
    ["root(x,-1/2)", 0.25],
    ["root(x,3/2)", -(2 / 3) / Math.cbrt(2)],
    ["root(x,6/2)", 1 / 3 / Math.cbrt(4)],
  ])("of %s is drawn with the right sign left of 0", (body, height) => {
    const { exact } = resolve("f'(x)", { ...RADIANS, ...withF(body) });
    expect(compile(exact)(-2)).toBeCloseTo(height, 12);
  });

  test("of a tangent does not exist where the tangent does not", () => {
    const scope = {
      ...withF("floor(x)").scope,
      g: { parameter: "x", body: "f'(2)(x−2)+f(2)" },
    };
    expect(shown(resolve("g'(x)", { ...RADIANS, scope }))).toBe("doesNotExist");
  });
});

test.each([
  ["x³−3x", 1, "3x^2-3"],
  ["x⁴−3x²", 2, "12x^2-6"],
  ["(2x+1)^5", 1, "10(2x+1)^4"],
  ["(2x+1)/(x−3)", 1, "-7/(x-3)^2"],
  ["x/(x²+1)", 1, "(1-x^2)/(x^2+1)^2"],
  ["√x", 1, "1/(2√x)"],
  ["x√(1−x²)", 1, "(1-2x^2)/√(1-x^2)"],
  ["x²e^x", 1, "x(x+2)e^x"],
  ["x ln(x)", 1, "ln(x)+1"],
  ["sin(2x)", 2, "-4sin(2x)"],
  ["x|x|", 1, "2|x|"],
])("derivativeOf %s, order %i, is %s", (input, order, expected) =>
  expect(shown(derivativeOf(input, { ...RADIANS, order }))).toBe(expected),
);

describe("derivativeOf", () => {
  test.each([
    ["x*f'(x)", "9x^2"],
    ["f'(x)^2", "36x^3"],
    ["f(f'(x))", "162x^5"],
    ["sin(f'(x))", "6x*cos(3x^2)"],
  ])("writes out the derivative in %s", (input, expected) =>
    expect(shown(derivativeOf(input, { ...RADIANS, ...withF("x³") }))).toBe(
      expected,
    ),
  );

  test.each([
    ["√(log(log(x,x),2x))", "0"],
    ["x+√(x−x)", "1"],
    ["asin(x/x)", "0"],
  ])("sees the constant in %s", (input, expected) =>
    expect(shown(derivativeOf(input, RADIANS))).toBe(expected),
  );

  test.each([
    ["asin(x)²", "360asin(x)/(π√(1-x^2))"],
    ["sin(2asin(x))", "2cos(2asin(x))/√(1-x^2)"],
    ["x sin(x)", "πx*cos(x)/180+sin(x)"],
  ])("keeps the angles of %s in degrees", (input, expected) => {
    const degrees = { ...RADIANS, angle: "deg" };
    expect(shown(derivativeOf(input, degrees), degrees)).toBe(expected);
  });
});
