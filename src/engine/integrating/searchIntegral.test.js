import * as fc from "fast-check";
import {
  evaluate,
  integratePolynomial,
  searchValue,
  toDecimal,
  toFloat,
  toText,
} from "../index.js";
import { RADIANS } from "../testing/answers.js";
import { withF, written } from "../testing/features.js";

const SEED = 20270113;

const integral = (body, from, to) =>
  evaluate(`integral(${body},x,${from},${to})`, RADIANS);

test.each([
  ["π*(√x)^2", "0", "4", "8π"],
  ["(2√(4-x^2))^2", "-2", "2", "128/3"],
  ["|x|^2", "-1", "√2", "(1+2√2)/3"],
  ["(1+√x)^2", "0", "1", "17/6"],
  ["(∛x)^2", "-1", "8", "99/5"],
  ["1/x", "-2", "-1", "-ln(2)"],
  ["(x/(x+1))^2", "0", "1", "3/2-2ln(2)"],
  ["(1/e^x)^2", "0", "ln(2)", "3/8"],
  ["sin(x)^2", "0", "π", "π/2"],
  ["9", "2", "0", "-18"],
  ["1/x", "3", "3", "0"],
  ["(2x+1)^20", "-1", "0", "1/21"],
  ["x^π", "0", "1", "1/(1+π)"],
  ["2^x*3^x", "0", "1", "5/ln(6)"],
  ["x*sin(x)", "0", "π", "π"],
  ["e^x*cos(x)", "0", "2π", "e^(2π)/2-1/2"],
  ["x*ln(x)", "1", "2", "2ln(2)-3/4"],
  ["x*atan(x)", "0", "1", "π/4-1/2"],
  ["x*√(x+1)", "0", "3", "116/15"],
  ["x^3*e^(x^2)", "0", "1", "1/2"],
  ["e^(√x)", "0", "4", "2+2e^2"],
  ["1/(√x+∛x)", "1", "64", "11+6ln(2/3)"],
  ["1/(x^3+1)", "0", "1", "π√3/9+ln(2)/3"],
  ["1/(x^2+1)^2", "0", "1", "1/4+π/8"],
  ["x^2*√(9-x^2)", "0", "3", "81π/16"],
  ["1/cos(x)^2", "0", "π/3", "√3"],
  ["x*|x^2-2|", "0", "2", "2"],
  ["x*floor(x)", "0", "3.5", "91/8"],
  ["max(x,1)", "0", "2", "5/2"],
  // The antiderivative of this one jumps at π.
  ["1/(2+cos(x))", "0", "2π", "2π√3/3"],
  ["sin(x^3)", "-2", "2", "0"],
  ["cos(x)*e^(sin(x)^2)", "0", "π", "0"],
  ["√(1+(x^2/4-1/x^2)^2)", "1", "2", "13/12"],
  ["√(1+((e^x-e^(-x))/2)^2)", "0", "ln(2)", "3/4"],
  ["√(x^2-2x+1)", "0", "3", "5/2"],
])("∫ %s from %s to %s is %s", (body, from, to, wanted) => {
  expect(toText(integral(body, from, to).exact, RADIANS)).toBe(wanted);
});

// From Γ(1/4), erf, li and the Fresnel integrals.
test.each([
  ["e^(-x^2)", "1000", "-1000", "-1.772453851"],
  ["√(sin(x))", "0", "π", "2.396280469"],
  ["√(1-x^4)", "-1", "1", "1.748038370"],
  ["1/ln(x)", "2", "1000000", "78626.50400"],
  ["sin(x^2)", "0", "10", "0.5836708999"],
  ["sin(x^3)+1E-6", "-1", "1", "0.000002000000000"],
  ["e^(-1E12*(x-0.3)^2)", "0", "1000", "0.000001772453851"],
])("∫ %s from %s to %s is kept, and is about %s", (body, from, to, wanted) => {
  const { exact } = integral(body, from, to);
  expect(toText(exact, RADIANS)).toMatch(/^integral\(/);
  expect(toDecimal(exact, { digits: 10 })).toEqual({
    text: wanted,
    isExact: false,
  });
});

test("a kept integral has its derivatives written out", () => {
  const options = { ...RADIANS, ...withF("sin(x)") };
  const { exact } = evaluate("2integral(√(1+f′(t)^2),t,0,π)", options);
  expect(toText(exact, RADIANS)).toBe("2integral(√(1+cos(t)^2),t,0,π)");
  expect(toDecimal(exact).text).toBe("7.640395578");
});

test("an integrand that only seems to vary has its value", () => {
  expect(toFloat(integral("√(x+3-x)", 0, 1).exact)).toBeCloseTo(
    Math.sqrt(3),
    10,
  );
});

test("more digits than a float has are worked out when they are asked for", () => {
  const { exact } = integral("e^(-x^2)", 0, 1);
  expect(toDecimal(exact, { digits: 17 }).text).toBe("0.74682413281242703");
  expect(toDecimal(exact, { digits: 40 })).toBeNull();
});

test.each([
  ["1/x^2", "-1", "1", "0"],
  ["tan(x)", "0", "π", "π/2"],
  ["√(sin(x))", "0", "7", "4"],
  ["√(x^2-0.0001)", "1", "-1", "0"],
  ["sin(x)/x", "0", "1", "0"],
  ["1/(x-cos(x))", "0", "1", "≈0.739085"],
  ["1/x", "0", "0", "0"],
  ["(x²−2)/(x²−2)", "0", "2", "√2"],
])("%s between %s and %s is undefined at %s", (body, from, to, wanted) => {
  const { error, at } = integral(body, from, to);
  expect([error, written(at)]).toEqual(["domain", wanted]);
});

test("nothing is claimed of an integrand that is beyond reach", () => {
  expect(integral("x!", 1, 2)).toEqual({ noExactAnswer: true });
});

test("integratePolynomial proves its own domain", () => {
  expect(integratePolynomial("1/x^2", "-1", "1").error).toBe("domain");
});

test("an integral in an integral is declined in one step", () => {
  const steps = searchValue("integral(integral(x*y,x,0,1),y,0,1)", RADIANS);
  expect(steps.next().value).toMatchObject({ reason: "nestedIntegral" });
});

test("a slow integral pauses often", () => {
  const steps = searchValue("integral(sin(x^2),x,0,12)", RADIANS);
  expect([...steps].length).toBeGreaterThan(20);
});

const small = fc.integer({ min: 1, max: 4 });

/** A formula as text, and as a function that does not use the engine. */
const { formula } = fc.letrec((tie) => {
  const applied = (write, apply) =>
    tie("formula").map(({ text, at }) => ({
      text: write(`(${text})`),
      at: (x) => apply(at(x)),
    }));
  const joined = (sign, join) =>
    fc.tuple(tie("formula"), tie("formula")).map(([a, b]) => ({
      text: `(${a.text})${sign}(${b.text})`,
      at: (x) => join(a.at(x), b.at(x)),
    }));
  return {
    formula: fc.oneof(
      { maxDepth: 2 },
      fc.tuple(small, small).map(([a, b]) => ({
        text: `${a}x/3+${b}-2`,
        at: (x) => (a * x) / 3 + b - 2,
      })),
      applied((u) => `sin${u}`, Math.sin),
      applied((u) => `e^${u}`, Math.exp),
      applied((u) => `atan${u}`, Math.atan),
      applied(
        (u) => `ln(2+${u}^2)`,
        (u) => Math.log(2 + u * u),
      ),
      applied(
        (u) => `√(1+${u}^2)`,
        (u) => Math.sqrt(1 + u * u),
      ),
      applied(
        (u) => `1/(3+${u}^2)`,
        (u) => 1 / (3 + u * u),
      ),
      joined("+", (a, b) => a + b),
      joined("*", (a, b) => a * b),
    ),
  };
});

const simpson = (at, from, to, strips = 20_000) => {
  const width = (to - from) / strips;
  let total = at(from) + at(to);
  for (let i = 1; i < strips; i++)
    total += (i % 2 ? 4 : 2) * at(from + i * width);
  return (total * width) / 3;
};

test("integrals of smooth formulas agree with Simpson's rule", () => {
  const bound = fc.integer({ min: -7, max: 7 }).map((n) => n / 5);
  const agrees = ({ text, at }, from, to) => {
    const got = toFloat(integral(text, from, to).exact);
    const wanted = simpson(at, from, to);
    expect(Math.abs(got - wanted)).toBeLessThan(1e-10 * (1 + Math.abs(wanted)));
  };
  fc.assert(fc.property(formula, bound, bound, agrees), {
    seed: SEED,
    numRuns: 80,
  });
});

test("no peak is too narrow to count", () => {
  const place = fc.integer({ min: 1, max: 9999 });
  const counts = (at, digits) => {
    const peak = `1E${digits}*e^(-((x-${at}/100)*1E${digits})^2)`;
    const { exact } = integral(`1+${peak}`, -1, 101);
    expect(toFloat(exact)).toBeCloseTo(102 + Math.sqrt(Math.PI), 8);
  };
  fc.assert(fc.property(place, fc.integer({ min: 1, max: 6 }), counts), {
    seed: SEED,
    numRuns: 10,
  });
});
