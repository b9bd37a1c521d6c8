import {
  compile,
  derivativeAt,
  derivativeOf,
  evaluate,
  resolve,
  toText,
} from "../index.js";
import { RADIANS, search, summary, withF } from "../testing/features.js";

const BELL = "integral(e^(-t^2),t,0,x)";

test.each([
  [
    "integral(t^2-1,t,0,x)",
    "zero -√3; maximum (-1, 2/3); zero 0; minimum (1, -2/3); zero √3",
  ],
  ["integral(1/t,t,1,x)", "asymptote 0 none|down; zero 1"],
  ["integral(1/t,t,0,x)", ""],
  ["integral(|t|,t,-2,x)-4", "zero 2"],
  ["integral(x,x,x,2x)", "touching zero 0; minimum (0, 0)"],
  [`${BELL}-0.5`, "zero ≈0.551039"],
  ["x-integral(e^(-t^2),t,0,1)", "zero ≈0.746824"],
  ["integral(x*t,t,0,1)", "zero 0"],
  ["integral(e^(x*t),t,0,1)", "…"],
  [
    "sec(x){0≤x≤2}",
    "endpoint (0, 1) none|1; asymptote π/2 up|down; endpoint (2, 1/cos(2)) 1/cos(2)|none",
  ],
  ["min(x,2-x)", "zero 0; maximum (1, 1); corner (1, 1); zero 2"],
  ["normalcdf(-1E99,x,1,2)-0.9", "zero ≈3.5631"],
])("%s has %j", (input, wanted) => {
  expect(summary(search(input))).toBe(wanted);
});

test("an integral without a closed form meets its own derivative", () => {
  expect(summary(search(["f(x)", "f′(x)"], withF(BELL)))).toBe(
    "zero 0; maximum (0, 1); intersection (≈0.70814, ≈0.605644)",
  );
});

test("the derivative of an integral is its integrand at the bounds", () => {
  const text = ({ exact }) => toText(exact, RADIANS);
  const options = { ...RADIANS, ...withF("integral(sin(x^2),x,x,2x)") };
  expect(text(derivativeOf(BELL, RADIANS))).toBe("e^(-x^2)");
  expect(text(derivativeAt(BELL, "2", { order: 2 }))).toBe("-4/e^4");
  expect(text(evaluate("f′(1)-2sin(4)+sin(1)", options))).toBe("0");
  expect(compile(resolve("f′(x)", options).exact)(1)).toBeCloseTo(
    2 * Math.sin(4) - Math.sin(1),
    12,
  );
});

test.each([
  ["integral(1/t,t,-1,x)", "2", { error: "domain" }],
  ["integral(floor(t),t,0,x)", "2", { noExactAnswer: true }],
  ["|integral(t,t,-2,x)|", "2", { noExactAnswer: true }],
])("the rules are not applied to %s at %s", (input, at, wanted) => {
  expect(derivativeAt(input, at, RADIANS)).toMatchObject(wanted);
});
