import { extent, sum } from "d3-array";
import { blocks } from "./blocks.js";
import { layOut } from "./layOut.js";
import { cubeModel } from "./models.js";
import { ball, frustum, revolved } from "./roundSolids.js";
import { VIEWS, lengthOf } from "./testing/measure.js";
import { distance, spread } from "./vectors.js";
import { START_VIEW } from "./view.js";

const frame = { width: 300, height: 300 };

const draw = (model, view = START_VIEW, highlight) =>
  layOut({
    model: { parts: [], ...model },
    view,
    highlight,
    frame,
    fontSize: 16,
  });

const linesOf = (picture, kind) =>
  picture.lines.filter((line) => line.kind === kind);

const inkOf = (picture, kind) =>
  sum(linesOf(picture, kind), ({ points }) => lengthOf(points));

test("a cube hides three edges from every slanting view", () => {
  const slanting = VIEWS.filter(({ turn, tilt }) => turn % 90 && tilt % 90);
  for (const view of slanting) {
    const picture = draw(cubeModel({ a: 2 }), view);
    expect([
      linesOf(picture, "edge").length,
      linesOf(picture, "hidden").length,
    ]).toEqual([9, 3]);
  }
});

test("a sphere's outline is a whole circle from every side", () => {
  for (const view of VIEWS.filter(
    ({ turn, tilt }) => turn < 30 && Math.abs(tilt) < 90,
  )) {
    const picture = draw({ body: ball(1) }, view);
    const radii = linesOf(picture, "edge").flatMap(({ points }) =>
      points.map((point) => distance(point, [150, 150])),
    );
    const [least, most] = extent(radii);
    expect(most - least).toBeLessThan(0.5);
    expect(inkOf(picture, "edge") / (2 * Math.PI * most)).toBeCloseTo(1, 1);
  }
});

test("a cylinder hides half of its bottom rim from above", () => {
  const picture = draw({ body: frustum(1, 1, 2) });
  const [top] = linesOf(picture, "edge").filter(
    ({ points }) => points.length === 73,
  );
  expect(inkOf(picture, "hidden") / lengthOf(top.points)).toBeCloseTo(0.5, 1);
});

test("a cone's outline touches its rim, and is gone when seen from above the slope", () => {
  const straightLines = (tilt) =>
    linesOf(draw({ body: frustum(1, 0, 1) }, { turn: 0, tilt }), "edge").filter(
      ({ points }) => points.length === 2,
    );
  const [[[rightX]], [[leftX]]] = straightLines(30).map(({ points }) => points);
  const [[[farRightX]]] = straightLines(0).map(({ points }) => points);
  // The tangents from the apex touch at cos φ = −tan(30°).
  expect((rightX - leftX) / 2 / (farRightX - 150)).toBeCloseTo(
    Math.sqrt(2 / 3),
    5,
  );
  expect(straightLines(50)).toEqual([]);
});

test("a waist is hidden behind the wide end of an hourglass", () => {
  const body = revolved(
    spread(-1, 1, 40).map((along) => [along, 0.1 + along * along]),
  );
  expect(body.hides([0, 0.1, 0], [0.6, 0, 0.8])).toBe(true);
  expect(body.hides([0, 0.1, 0], [1, 0, 0])).toBe(false);
});

test("blocks show only their bare faces, the nearest last", () => {
  const panels = blocks([
    [1, 0, 0],
    [0, 0, 0],
  ]).panels([0.8, 0.5, 0.3]);
  expect(panels.map(({ tone }) => tone)).toEqual([
    "side",
    "top",
    "front",
    "side",
    "top",
  ]);
});

test("a highlight thickens the part and marks its letter, and moves no label", () => {
  const [plain, lit] = [undefined, "a"].map((letter) =>
    draw(cubeModel({ a: 2 }), START_VIEW, letter),
  );
  expect(linesOf(plain, "lit")).toHaveLength(0);
  expect(linesOf(lit, "lit")).toHaveLength(3);
  expect(lit.labels).toEqual(
    plain.labels.map((label) => ({ ...label, isLit: true })),
  );
});

test("a solid stays inside the frame while it rotates", () => {
  const bodies = [
    ball(1, 0),
    frustum(9, 1, 1),
    cubeModel({ a: 2 }).body,
    blocks([
      [0, 0, 0],
      [4, 0, 3],
    ]),
  ];
  for (const body of bodies)
    for (const view of VIEWS) {
      const { lines, panels } = draw({ body }, view);
      const [least, most] = extent(
        [...lines, ...panels].flatMap(({ points }) => points.flat()),
      );
      expect(least > 0 && most < 300).toBe(true);
    }
});
