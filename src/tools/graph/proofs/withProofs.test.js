import { findFeatures } from "../../../engine/index.js";
import { graphOf } from "../testing/graphOf.js";
import { withProofs } from "./withProofs.js";

/** The last curve of `lines`, as drawn before and after the proof. */
const drawingsOf = (...lines) => {
  const curves = graphOf(lines).curves.slice(-1);
  const proof = findFeatures([curves[0].expr], { from: -4, to: 4 });
  const [before, after] = [curves, withProofs(curves, proof.curves)];
  return { before: before[0].valueAt, after: after[0].valueAt };
};

test.each([
  ["floor(x)", "f'(floor(x))", 1.5],
  ["x^(3/2)", "f'(floor(x))", 0.5],
  ["x^(5/2)", "f''(x+|x|)", -1],
  ["ceil(x)", "f'(x/x)+1", 2],
])("with f(x)=%s, %s is never drawn at %d", (f, g, x) => {
  const { before, after } = drawingsOf(f, g);
  expect([before(x), after(x)]).toEqual([NaN, NaN]);
});

test.each([
  ["√(x+|x|)", "f'(x)", -2, 0],
  ["√(x+|x|)", "f'(x)", 2, 0.5],
  ["x*|x|", "f'(floor(x))", 0.5, 0],
  ["x*|x|", "f'(floor(x))", -1.5, 4],
  ["asin(|x|/x)+3x", "f'(x)", 1, 3],
])("with f(x)=%s, %s at %d is drawn as %d", (f, g, x, y) =>
  expect(drawingsOf(f, g).after(x)).toBeCloseTo(y, 12),
);

test("a smooth function's derivative needs no proof", () =>
  expect(drawingsOf("x^2", "f'(floor(x))").before(3.5)).toBe(6));

test("beyond the proven window the line goes on", () =>
  expect(drawingsOf("|x|", "f'(x)").after(-9)).toBe(-1));
