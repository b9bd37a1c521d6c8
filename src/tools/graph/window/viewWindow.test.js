import { equalScaled, moveOfFingers, MOVES, moveWindow } from "./moves.js";
import { edgesFor, readWindow, STANDARD_EDGES } from "./viewWindow.js";

const STANDARD = readWindow(STANDARD_EDGES).window;
const SIZE = { width: 200, height: 200 };

const after = (commands, start = STANDARD_EDGES) =>
  commands.reduce(
    (edges, command) =>
      edgesFor(moveWindow(readWindow(edges).window, MOVES[command]), edges),
    start,
  );

const fingers = (...places) => places.map(([x, y]) => ({ x, y }));

test.each([
  ["zoomIn", "-5 5 -5 5"],
  ["zoomOutX", "-20 20 -10 10"],
  ["zoomInY", "-10 10 -5 5"],
  ["panRight", "-8 12 -10 10"],
  ["panDown", "-10 10 -12 8"],
])("%s gives %s", (command, edges) => {
  expect(Object.values(after([command])).join(" ")).toBe(edges);
});

test("an axis that stays keeps its exact edge", () => {
  const edges = { ...STANDARD_EDGES, xMax: "2π" };
  expect(after(["zoomInY", "panUp"], edges).xMax).toBe("2π");
});

test.each(["zoomIn", "zoomOut"])(
  "%s stops at a window that can be drawn",
  (command) => {
    const edges = after(["panRight", ...Array(400).fill(command)]);
    const { xMin, xMax } = readWindow(edges).window;
    expect(xMin).toBeLessThan(2);
    expect(xMax).toBeGreaterThan(2);
  },
);

test("a typed window is checked", () => {
  const typed = (xMin, xMax) => readWindow({ ...STANDARD_EDGES, xMin, xMax });
  expect(typed("1", "1+1E-12").window.xMin).toBe(1);
  expect(typed("3", "3").outcomes.xMax.key).toBe("graph.errors.reversed");
  expect(typed("1", "1+1E-14").outcomes.xMax.key).toBe(
    "graph.errors.tooNarrow",
  );
  expect(typed("0", "1E400").outcomes.xMax.key).toBe("graph.errors.tooFar");
  expect(typed("1/0", "3").outcomes.xMin.error).toBe("divisionByZero");
});

test("the graph stays under a dragging finger", () => {
  const move = moveOfFingers(fingers([100, 100]), fingers([150, 125]), SIZE);
  expect(moveWindow(STANDARD, move)).toEqual({
    xMin: -15,
    xMax: 5,
    yMin: -7.5,
    yMax: 12.5,
  });
});

test("a pinch zooms both axes, or the one that it runs along", () => {
  const pinched = (before, now) =>
    Object.values(
      moveWindow(
        STANDARD,
        moveOfFingers(fingers(...before), fingers(...now), SIZE),
      ),
    );
  expect(
    pinched(
      [
        [75, 75],
        [125, 125],
      ],
      [
        [50, 50],
        [150, 150],
      ],
    ),
  ).toEqual([-5, 5, -5, 5]);
  expect(
    pinched(
      [
        [75, 100],
        [125, 100],
      ],
      [
        [50, 100],
        [150, 100],
      ],
    ),
  ).toEqual([-5, 5, -10, 10]);
});

test.each([
  [
    { width: 400, height: 200 },
    { xMin: -20, xMax: 20, yMin: -10, yMax: 10 },
  ],
  [
    { width: 200, height: 300 },
    { xMin: -10, xMax: 10, yMin: -15, yMax: 15 },
  ],
])("equal scales on %j widen one axis", (size, wanted) => {
  const { window } = readWindow(STANDARD_EDGES);
  expect(moveWindow(window, equalScaled(window, size))).toEqual(wanted);
});
