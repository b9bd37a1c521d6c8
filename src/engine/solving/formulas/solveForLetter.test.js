import * as fc from "fast-check";
import { compile, parse, solve } from "../../index.js";
import { RADIANS, solved } from "../../testing/answers.js";

test.each([
  ["T=2π√(l/g)", "l", "l=T^2*g/(4π^2) if g≠0, T≥0"],
  ["A=π*r^2", "r", "r=-√(A/π) if A>0 or r=√(A/π) if A≥0"],
  ["y=(2x+1)/(x-3)", "x", "x=(3y+1)/(y-2) if y-2≠0"],
  ["1/f=1/u+1/v", "v", "v=f*u/(u-f) if f≠0, u≠0, f-u≠0"],
  ["F=9C/5+32", "C", "C=5(F-32)/9"],
  ["N=100*2^(t/3)", "t", "t=3log(N/100,2) if N>0"],
  [
    "x^2+2p*x+q=0",
    "x",
    "x=-(p+√(p^2-q)) if p^2-q>0 or x=√(p^2-q)-p if p^2-q≥0",
  ],
  ["x-8y^3=0", "y", "y=∛x/2"],
  ["y=2^x+2^(x+1)", "x", "x=log(y/3,2) if y>0"],
  ["y=tan(x)", "x", "x=πk+atan(y)"],
])("%s for %s is %s", (equation, unknown, wanted) => {
  expect(solved(equation, { ...RADIANS, unknown })).toBe(`many ${wanted}`);
});

test("an angle comes out in degrees", () => {
  expect(solved("y=asin(x)", { ...RADIANS, angle: "deg", unknown: "x" })).toBe(
    "many x=sin(y) if 90-y≥0, y+90≥0",
  );
});

test.each(["y=x+e^x", "x+a=x+b", "x^3+a*x=1"])(
  "%s has no formula for x",
  (equation) => {
    expect(solved(equation, { ...RADIANS, unknown: "x" })).toBe("unknown");
  },
);

const LAYERS = [
  ...[
    "a*@+b",
    "b-@",
    "a/@",
    "@/a",
    "@^2",
    "@^3",
    "@^(-2)",
    "@^(2/3)",
    "√@",
    "∛@",
    "abs@",
  ],
  ...[
    "e^@",
    "2^@",
    "ln@",
    "log(@,3)",
    "atan@",
    "asin@",
    "(@+a)/(2*@-b)",
    "@^2+a*@",
    "a*@^2+b*@",
  ],
];

test("a formula gives back the x that y was made from, and nothing but solutions", () => {
  const formula = fc
    .array(fc.constantFrom(...LAYERS), { minLength: 1, maxLength: 3 })
    .map((layers) =>
      layers.reduce((u, layer) => layer.replaceAll("@", `(${u})`), "x"),
    );
  const sample = fc.constantFrom(-2.31, -0.73, -0.41, 0.37, 0.83, 1.57, 3.19);
  let checked = 0;
  const isNear = (a, b) => Math.abs(a - b) < 1e-5 * (1 + Math.abs(b));
  fc.assert(
    fc.property(
      formula,
      fc.uniqueArray(sample, { minLength: 3, maxLength: 3 }),
      (text, [x, a, b]) => {
        const f = compile(parse(text, RADIANS).exact, ["x", "a", "b"]);
        const y = f(x, a, b);
        const { exact } = solve(`y=${text}`, { ...RADIANS, unknown: "x" });
        if (!exact || !(Math.abs(y) < 1e3 && Math.abs(y) > 1e-3)) return;
        const at = (tree) => compile(tree, ["y", "a", "b"])(y, a, b);
        const values = exact.families
          .filter(({ conditions }) =>
            conditions.every(({ expr, signs }) =>
              signs.includes(Math.sign(at(expr))),
            ),
          )
          .map((family) => at(family.values.x));
        checked++;
        expect(values.some((value) => isNear(value, x))).toBe(true);
        for (const value of values.filter((it) => Math.abs(it) < 1e6))
          expect(isNear(f(value, a, b), y)).toBe(true);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
  expect(checked).toBeGreaterThan(150);
});
