// What is still said, and what no longer, at the edge of what can be proven.
import { toDecimal } from "../index.js";
import { search } from "../testing/features.js";

test("a touch that is not proven is neither true nor false", () => {
  const touches = (input) =>
    search(input, { from: 0, to: 1 }).features.find(
      ({ type }) => type === "zero",
    ).isTouching;
  expect(["x^2", "x^3", "x^30*(2+sin(x))"].map(touches)).toEqual([
    true,
    false,
    true,
  ]);
  // The series that would show the sign left of the window is too long.
  expect(touches("e^x-1-sum(x^k/k!,k,1,15)")).toBeUndefined();
});

test("a height too small for a float keeps its digits", () => {
  const { features } = search("e^(-x)*(cos(x)+x/1000)", { from: 800, to: 802 });
  const { y } = features.find(({ type }) => type === "minimum");
  expect(toDecimal(y.near, { digits: 3 }).text).toMatch(/^-\d\.\d\dE-349$/);
});

test("curves keep their own features among a thousand intersections", () => {
  const waves = Array.from({ length: 8 }, (_, i) => `sin(${i + 1}x)`);
  const result = search([...waves, "x^2-81"]);
  expect(result.isTooDetailed).toBe(true);
  const ofParabola = result.features.filter(
    ({ functions }) => `${functions}` === "8",
  );
  expect(ofParabola.map(({ x }) => x.value)).toEqual([-9, 0, 9]);
  expect(result.curves[8].isComplete).toBe(true);
});
