import {
  Expr,
  evaluate,
  evaluateRational,
  signOf,
  toDecimal,
  toFloat,
} from "../index.js";
import {
  DEGREES,
  RADIANS,
  answer,
  decimalOf,
} from "../numbers/testing/answer.js";

const DUTCH = { language: "nl", angle: "deg" };

describe("evaluate", () => {
  it.each([
    ["2500·1,035^4", "1836036801/640000"],
    ["²log(32)", "5"],
    ["2/3:4/9", "3/2"],
  ])("gives the Dutch %s as %s", (input, expected) => {
    expect(answer(input, DUTCH)).toBe(expected);
  });

  it.each([
    ["1/4", false],
    ["0.25", true],
    ["√(2E3)", true],
  ])("says whether %s asks for a decimal", (input, expected) => {
    expect(evaluate(input, DEGREES).prefersDecimal).toBe(expected);
  });

  it.each([
    ["3+√(2-7)*2", "√(2-7)"],
    ["1+5/(2-2)", "5/(2-2)"],
    ["2*tan(90)+1", "tan(90)"],
    ["7+1E5000000000000000", "1E5000000000000000"],
    ["2+3q", "q"],
    ["2*((1/0))", "1/0"],
    ["3+2 1/0", "2 1/0"],
  ])("marks the place where %s fails", (input, part) => {
    const { start, end } = evaluate(input, DEGREES).position;
    expect(input.slice(start, end)).toBe(part);
  });

  it.each([
    ["1+5/(a-2)", "5/(a-2)"],
    ["1+f(a)*3", "f(a)"],
  ])(
    "marks the place where %s fails once the scope is written out",
    (input, part) => {
      const scope = { a: "2", f: { parameter: "x", body: "1/(x-2)" } };
      const { start, end } = evaluate(input, { scope }).position;
      expect(input.slice(start, end)).toBe(part);
    },
  );

  it("uses the values and functions in scope", () => {
    const scope = { a: "√3", f: { parameter: "x", body: "x^2+a" } };
    expect(answer("f(a)", { ...RADIANS, scope })).toBe("3+√3");
  });

  it("gives a tree that means the same in the other angle mode", () => {
    const { exact } = evaluate("sin(40)+asin(0.3)", DEGREES);
    expect(decimalOf(exact, 20, RADIANS)).toEqual(decimalOf(exact, 20));
  });

  it("stops at its budget", () => {
    const input = Array(300).fill("3^8000/7^4500").join("-");
    expect(answer(input)).toBe("noExactAnswer");
  });
});

describe("toDecimal", () => {
  it.each([
    ["1/8", 10, "0.125", true],
    ["1/8", 2, "0.13", false],
    ["-1/8", 2, "-0.13", false],
    ["0", 10, "0", true],
    ["1200", 2, "1200", true],
    ["12345", 3, "1.23E4", false],
    ["9.9996", 4, "10.00", false],
    ["6.022*10^23", 30, "6.022E23", true],
    ["0.000001", 5, "0.000001", true],
    ["1/3E7", 3, "3.33E-8", false],
    ["sin(40)", 4, "0.6428", false],
    ["√(1/16+1E-80)", 1, "0.3", false],
    ["√(1/16-1E-80)", 1, "0.2", false],
    ["√(10^40+1)-10^20", 5, "5.0000E-21", false],
    ["(√2-1)^9000", 5, "1.0443E-3445", false],
    ["e^1000", 6, "1.97007E434", false],
  ])("rounds %s to %i digits as %s", (input, digits, text, isExact) => {
    expect(decimalOf(input, digits)).toEqual({ text, isExact });
  });

  it("writes a decimal comma in Dutch", () => {
    expect(decimalOf("2500·1,035^4", 6, DUTCH).text).toBe("2868,81");
  });

  it("reduces a huge angle without losing digits", () => {
    expect(decimalOf("sin(10^22)", 16, RADIANS).text).toBe(
      "-0.8522008497671888",
    );
  });

  it("gives null where there are no digits to certify", () => {
    expect(toDecimal("1/0")).toBeNull();
    expect(toDecimal("sin(e^100000)", RADIANS)).toBeNull();
    expect(toDecimal(Expr.PI, { digits: 0 })).toBeNull();
  });
});

it("evaluateRational accepts only fractions", () => {
  expect(evaluateRational("√8/√18", DEGREES).exact).toEqual({
    numerator: 2,
    denominator: 3,
  });
  expect(evaluateRational("√2", DEGREES).reason).toBe("notRational");
});

it("signOf gives the sign or the failure", () => {
  expect(signOf("π-355/113").exact).toBe(-1);
  expect(signOf("ln(-1)").error).toBe("domain");
});

it("toFloat survives cancellation, and is NaN where undefined", () => {
  expect(toFloat("√(10^40+1)-10^20") / 5e-21).toBeCloseTo(1, 14);
  expect(toFloat("10^400/(3*10^399+1)")).toBeCloseTo(10 / 3, 14);
  expect(toFloat("√(-1)")).toBeNaN();
});
