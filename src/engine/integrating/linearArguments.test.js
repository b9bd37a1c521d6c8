import {
  coefficientsOf,
  integratePolynomial,
  Rational,
  toText,
} from "../index.js";
import { RADIANS } from "../testing/answers.js";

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
])("∫ %s from %s to %s is %s", (input, from, to, wanted) => {
  const { exact } = integratePolynomial(input, from, to, RADIANS);
  expect(toText(exact, RADIANS)).toBe(wanted);
});

test.each(["e^(x^2)", "x*sin(x)", "|x-1|", "1/(x^2+1)", "√x/(x+1)"])(
  "∫ %s has no answer",
  (input) => {
    expect(integratePolynomial(input, "0", "2", RADIANS)).toEqual({
      noExactAnswer: true,
    });
  },
);

test("coefficients are read only from a polynomial as typed", () => {
  const options = { ...RADIANS, variable: "q" };
  expect(coefficientsOf("(q-1)^2/2", options).exact).toEqual(
    ["0.5", "-1", "0.5"].map(Rational.fromDecimal),
  );
  for (const input of ["q^2/q", "√2*q", "q+x", "q/0"])
    expect(coefficientsOf(input, options)).toEqual({ noExactAnswer: true });
});
