import { findType } from "../../audio/points.js";
import { surveyOf } from "../../audio/survey.js";
import {
  dotsFor,
  endMarks,
  placedFeatures,
  tracingHints,
} from "../../components/plot/featureDrawing.js";
import { findFeatures, fromNeutral, toText } from "../../engine/index.js";
import { LANGUAGES } from "../../language/i18n.js";
import { graphOf } from "./testing/graphOf.js";
import "./tool.js";

const featuresOf = ({ curves }) => {
  const inputs = curves.map(({ expr }) => expr);
  const { features, isComplete } = findFeatures(inputs, { from: -10, to: 10 });
  expect(isComplete).toBe(true);
  return features;
};

const describeFeature = ({ type, x, y }) =>
  [type, ...[x, y].filter(Boolean).map(({ exact }) => toText(exact))].join(" ");

const circlesOf = (graph, index) =>
  endMarks(featuresOf(graph), index)
    .filter(({ isOpen }) => isOpen)
    .map(({ x, y }) => [x, y]);

describe.each(LANGUAGES)("typed in %s", (language) => {
  const typed = (...lines) => graphOf(lines, { language });
  const found = (...lines) => featuresOf(typed(...lines)).map(describeFeature);

  test("a cubic has its zeros and extrema in order", () => {
    expect(found("x³−3x")).toEqual([
      "zero -√3 0",
      "maximum -1 2",
      "zero 0 0",
      "minimum 1 -2",
      "zero √3 0",
    ]);
  });

  test("a zero needs no change of sign", () => {
    expect(found(fromNeutral("(x−1.37)²", language))).toEqual([
      "zero 137/100 0",
      "minimum 137/100 0",
    ]);
  });

  test("a pole is a break and no zero", () => {
    expect(found("1/(x−2)")).toEqual(["asymptote 2"]);
    expect(tracingHints(featuresOf(typed("1/(x−2)")), 0).breaks).toEqual([2]);
  });

  test("a hole is an open circle", () => {
    expect(found("(x²−1)/(x−1)")).toEqual(["zero -1 0", "hole 1 2"]);
    expect(circlesOf(typed("(x²−1)/(x−1)"), 0)).toEqual([[1, 2]]);
  });

  test("the derivative of |x−2| has two open circles, that of x|x| none", () => {
    const circles = (expr) => circlesOf(typed({ expr, showD1: true }), 1);
    expect(circles("|x−2|")).toEqual([
      [2, -1],
      [2, 1],
    ]);
    expect(circles("x*|x|")).toEqual([]);
  });

  test("the derivative of abs(x²−4) has four, and values only between them", () => {
    const graph = typed({ expr: "abs(x²−4)", showD1: true }, "f′(2)", "f'(1)");
    expect(circlesOf(graph, 1)).toEqual(
      expect.arrayContaining([
        [-2, -4],
        [-2, 4],
        [2, -4],
        [2, 4],
      ]),
    );
    expect(circlesOf(graph, 1)).toHaveLength(4);
    expect(graph.rows[1].value.error).toBe("doesNotExist");
    expect(toText(graph.rows[2].value.exact)).toBe("-2");
  });

  test("intersections are exact", () => {
    expect(
      found("x²", "x+1").filter((text) => text.startsWith("inter")),
    ).toEqual([
      "intersection (1-√5)/2 (3-√5)/2",
      "intersection (1+√5)/2 (3+√5)/2",
    ]);
  });
});

test("only listed points get a dot, so none where f meets its derivative", () => {
  const graph = graphOf([{ expr: "x²−4", showD1: true }]);
  const dots = dotsFor(placedFeatures(featuresOf(graph), graph.curves, 0));
  expect(dots.map(({ x }) => x)).toEqual([-2, 0, 2]);
});

test("a derivative that is typed as a line has its intersections", () => {
  const { curves } = graphOf(["x²", "f′(x)"]);
  const analysis = { features: featuresOf({ curves }) };
  const { points } = surveyOf({ analysis, curves, curve: curves[0] });
  expect(
    points
      .filter((point) => findType(point, "intersection"))
      .map(({ x, y }) => [x.value, y.value]),
  ).toEqual([
    [0, 0],
    [2, 4],
  ]);
});
