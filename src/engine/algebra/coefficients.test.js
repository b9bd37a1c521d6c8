import { coefficientsOf, Rational } from "../index.js";
import { RADIANS } from "../testing/answers.js";

test("coefficients are read only from a polynomial as typed", () => {
  const options = { ...RADIANS, variable: "q" };
  expect(coefficientsOf("(q-1)^2/2", options).exact).toEqual(
    ["0.5", "-1", "0.5"].map(Rational.fromDecimal),
  );
  for (const input of ["q^2/q", "√2*q", "q+x", "q/0"])
    expect(coefficientsOf(input, options)).toEqual({ noExactAnswer: true });
});
