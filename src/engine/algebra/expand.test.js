import { toText } from "../index.js";
import { failureText, RADIANS } from "../testing/answers.js";
import { expand } from "./expand.js";

test.each([
  ["(2x−3)²", "4x^2-12x+9"],
  ["(0.5x+1.2)^2", "0.25x^2+1.2x+1.44"],
  ["(x+1+√2)^2", "x^2+2x+2√2*x+3+2√2"],
  ["(x+1/x)^2", "x^2+2+1/x^2"],
  ["(x+1)^2/(x-1)", "(x^2+2x+1)/(x-1)"],
  ["x(x+2)-1/(x+1)", "x^2+2x-1/(x+1)"],
  ["(√x+1)^2", "x+2√x+1"],
  ["(e^x+e^(-x))^2", "e^(2x)+e^(-2x)+2"],
  ["|x|*(|x|+1)", "x^2+|x|"],
  ["sin((x+1)^2)", "sin(x^2+2x+1)"],
  ["√(49p)", "7√p"],
  ["root(v^8,8)", "|v|"],
  ["√(50x^3)", "5x√(2x)"],
  ["∛(-8x^4)", "-2x∛x"],
  ["√(12x)+√(27x)", "5√(3x)"],
  ["√(x^2*y)", "√(x^2*y)"],
  ["x-x", "0"],
  ["x^1000000*x", "x^1000001"],
])("%s expands to %s", (input, wanted) => {
  const { exact, mayBeWider } = expand(input, RADIANS);
  expect(toText(exact, RADIANS)).toBe(wanted);
  expect(mayBeWider).toBe(false);
});

test.each([
  ["x^(2/3)/x^(1/6)", "√x"],
  ["x^(1/4)*x^(5/4)", "x√x"],
  ["√(x^3)/√x", "x"],
  ["(x^(1/2))^(2/3)", "∛x"],
  ["(x^3)^(1/3)", "x"],
  ["(x^2)^(1/2)", "|x|"],
  ["3√x*y^(2/3)/(x^(3/2)*y^(1/6))", "3√y/x"],
  ["a^m/a^n", "a^(m-n)"],
  ["2^x*2^(3x)", "2^(4x)"],
])("the powers in %s join to %s", (input, wanted) => {
  expect(toText(expand(input, RADIANS).exact, RADIANS)).toBe(wanted);
});

test.each(["x*(1/x+1)", "(√x)^2"])(
  "expanding %s widens its domain",
  (input) => {
    expect(expand(input, RADIANS).mayBeWider).toBe(true);
  },
);

test.each([
  ["(x+y+z)^500", "tooManyTerms"],
  ["(x+1)^1000000", "tooManyTerms"],
  ["(x+1)^300", "tooManyTerms"],
  ["((x^1000000)^1000000)^1000000", "tooLarge"],
  ["x^(1099511627775/2)*x^(1/499999999)", "tooLarge"],
  ["x/(x-x)", "divisionByZero"],
  ["(x-x)^0", "zeroToZero"],
])("%s is refused: %s", (input, cause) => {
  expect(failureText(expand(input, RADIANS))).toBe(cause);
});

test("a deep nest whose conditions double at each level is still expanded", () => {
  const nested = (level) => level.repeat(40) + "x" + ")".repeat(40);
  const options = { language: "en", angle: "deg" };
  const { exact } = expand(nested("1-2*3/cos("), options);
  expect(toText(exact, options)).toBe(nested("1-6/cos("));
});

test("an angle stays in degrees", () => {
  const options = { language: "en", angle: "deg" };
  const { exact } = expand("2(asin(x)+cos(2(x-15)))", options);
  expect(toText(exact, options)).toBe("2asin(x)+2cos(2x-30)");
});
