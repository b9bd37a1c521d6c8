import { graphOf } from "../testing/graphOf.js";
import { pick } from "./pick.js";

test("a tap prefers a round x that is near, and misses a curve that is far", () => {
  const graph = {
    ...graphOf(["5"]),
    window: { xMin: 0, xMax: 10, yMin: 0, yMax: 10 },
    features: [],
    investigations: [],
  };
  const xAt = (x, y) => pick({ x, y }, graph, { width: 500, height: 500 })?.x;
  expect(xAt(46, 253)).toBe(1);
  expect(xAt(62, 250)).toBeCloseTo(1.24);
  expect(xAt(50, 200)).toBeUndefined();
});
