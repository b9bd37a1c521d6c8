import { compile, resolve } from "../index.js";

const compiled = (input, names, options) =>
  compile(resolve(input, options).exact, names);

test.each([
  ["3x^2-x/4+1", 2, 12.5],
  ["x^(1/3)", -27, -3],
  ["x^(2/6)", -27, -3],
  ["x^(2/3)", -27, 9],
  ["x^-0.6", -32, -1 / 8],
  ["root(x,5)", -32, -2],
  ["2^x+e^x", 0, 2],
  ["log(x,3)+ln(x)", 1, 0],
  ["round(x)", -2.5, -3],
  ["x!+nCr(x,2)+nPr(x,2)", 4, 42],
  ["gcd(x,8,6)+lcm(x,6)", 4, 14],
  ["50%+sin(x°)+2 1/2", 30, 3.5],
])("%s at %d is %d", (input, x, y) =>
  expect(compiled(input)(x)).toBeCloseTo(y, 12),
);

test.each([
  ["1/x", 0],
  ["x^-2", 0],
  ["x^0", 0],
  ["x^x", 0],
  ["(√x)^0", -1],
  ["0*√x", -1],
  ["x^0.333", -8],
  ["x^π", -8],
  ["ln(x)", 0],
  ["log(2,x)", 1],
  ["root(8,x)", 0],
  ["x!", 2.5],
  ["x+a", 1],
])("%s is undefined at %d", (input, x) => expect(compiled(input)(x)).toBeNaN());

test("further names take further arguments", () => {
  const valueAt = compiled("a*x^(1/b)", ["x", "a", "b"]);
  expect(valueAt(-8, 5, 3)).toBeCloseTo(-10);
  expect(valueAt(-8, 5, 2)).toBeNaN();
});

test("a derivative is drawn only where its function is defined", () => {
  const scope = { f: { parameter: "x", body: "ln(x)" } };
  const slope = compiled("f'(x)", ["x"], { scope });
  expect([slope(4), slope(-4)]).toEqual([0.25, NaN]);
});

test("a long sum needs no deep stack", () =>
  expect(compiled(`x${"+x".repeat(4999)}`)(1)).toBe(5000));

test("a derivative that grows past the limit is refused", () => {
  const secondOf = (body) => {
    const scope = { f: { parameter: "x", body } };
    return compile(resolve("f''(x)", { scope }).exact, ["x"], 3000);
  };
  expect(secondOf("x^3")(2)).toBe(12);
  expect(secondOf(`${"sin(".repeat(60)}x`)).toBeUndefined();
});

test.each([
  ["mod(x,3)+max(x,0,-x)+min(x,2)", -1, 2],
  ["sec(x)^2-1/cot(x)^2", 1, 1],
  ["sum(x^k/k!,k,1,20)", 1, Math.E - 1],
  ["sum(k,k,1,x)", 4.5, NaN],
  ["sum(k,k,1,10^9)+x", 0, NaN],
  ["integral(x*e^(-t),t,0,x)", 2, 2 - 2 / Math.E ** 2],
  ["integral(floor(x),x,0,x)", 2.5, 2],
  ["integral(1/t,t,-1,x)", 2.1, NaN],
  ["integral(1/t^2,t,-1,x)", 1.000001, NaN],
  ["binompdf(4,0.5,x)", 2, 0.375],
  ["binomcdf(4,0.5,x)", 2.5, NaN],
  ["invNorm(normalcdf(-1E99,x,5,2),5,2)", 8, 8],
  ["x^2 {0<x≤2}", 2, 4],
  ["x^2 {0<x≤2}", 0, NaN],
  ["ln(1+e^x)", 1000, 1000],
  ["e^x/(1+e^x)", 1000, 1],
  ["2^x/√(x+2)", -3, NaN],
  ["(-2)^x", 0.2, NaN],
  ["2^x/(x-x)", 1, NaN],
  ["ln(-e^x)", 1000, NaN],
])("%s at %d is %d", (input, x, wanted) => {
  const value = compile(resolve(input, { allowRestriction: true }).exact)(x);
  expect(value.toFixed(6)).toBe(wanted.toFixed(6));
});
