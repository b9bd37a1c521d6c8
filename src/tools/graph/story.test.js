// What a pupil hears of a model from class, through the engine's real answers.
import { respond } from "../../audio/commands.js";
import { areaInputs, likelyBounds } from "../../audio/measuring.js";
import { areComparable, inflectionsOf } from "../../audio/points.js";
import { surveyOf } from "../../audio/survey.js";
import { WINDOW, voiceFor } from "../../audio/testing/situationOf.js";
import {
  areaOf,
  findFeatures,
  investigate,
  parse,
  toNeutral,
} from "../../engine/index.js";
import { findCrossings } from "./proofs/searches.js";
import { tabulate } from "./table/tabulate.js";
import { graphOf } from "./testing/graphOf.js";

const outcomeOf = (search) => {
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
};

const situationOf = (
  lines,
  { window = WINDOW, allowDerivatives = true } = {},
) => {
  const { curves, uprights } = graphOf(lines, { allowDerivatives });
  const [curve] = curves;
  const others = curves.filter((other) => areComparable(curve, other));
  const outlooks = curves.map(({ expr }) =>
    investigate(expr, { allowDerivatives }),
  );
  const pairs = others.map(({ expr }) => [curve.expr, expr]);
  const crossings = outcomeOf(findCrossings({ pairs })).map((found, i) => ({
    ...found,
    key: curve.key,
    other: others[i],
  }));
  const graph = {
    ...{ curves, curve, window, allowDerivatives, outlooks, crossings },
    seconds: 5,
    marked: { uprights },
    outlook: outlooks[0],
    analysis: findFeatures(
      curves.map(({ expr }) => expr),
      { from: window.xMin, to: window.xMax },
    ),
  };
  return { ...graph, survey: surveyOf(graph) };
};

const told = (command, situation, argument, language = "en") => {
  const { report, isSweep } = respond(command, situation, argument);
  const manner = { isWritten: true, isBrief: isSweep };
  return report(voiceFor(situation, language, manner).about(situation.curve));
};

const tree = (text) => parse(text).exact;

test.each([
  [
    "(2x+1)/(x-3)",
    /x = 3, down.* Horizontal asymptote y = 2, on both sides\.$/,
  ],
  ["(x^2+1)/x", /Oblique asymptote y = x, on both sides\.$/],
  ["2^x-1", /Horizontal asymptote y = −1, on the left\.$/],
  ["|x-2|", /corner at x = 2\.$/],
  ["sin(x)", /Repeats every 2π\.$/],
  [
    "-0.5x^2+60x-800",
    /^f\. No features in view\..* Maximum to the right, at x = 60\./,
  ],
  ["(x-10)^2+1", /Minimum to the right, at x = 10\.$/],
  [
    "h=20t-5t^2 {0≤t≤4}",
    /^h\. Endpoint and zero at t = 0\..* Maximum at t = 2, h = 20\./,
  ],
  ["sum(x^k,k,1,2)", /Zero at x = −1\. Minimum at x = −1\/2, y = −1\/4\./],
  ["integral(t-2,t,0,x)", /Minimum at x = 2, y = −2\. Zero at x = 4\./],
  ["normalcdf(x-1,x+1)", /Maximum at x = 0, y .*≈ 0\.68/],
  ["binompdf(4,x,1)", /Maximum at x = 1\/4, y = 0\.421875/],
  ["binompdf(20,0.3,x)", /at x = 6, y ≈ 0\.19\.$/],
  ["(x^2+sin(x))*1E-349", /Minimum at x ≈ −0\.45, y ≈ −2\.3E−350\./],
  ["x(30-2x)(20-2x)", /Maximum at x = \(25−5√7\)\/3 ≈ 3\.92, y ≈ 1056\.31\./],
  ["binompdf(9,0.5,x)", /Highest in view at x = 4, .* at x = 5, /],
])("Play of %s", (line, speech) =>
  expect(told("play", situationOf([line]))).toMatch(speech),
);

test("a typed derivative meets its function, and one from the menu does not", () => {
  expect(told("play", situationOf(["x^2", "f'(x)"]))).toMatch(
    /intersection with f′ at x = 0.* Intersection with f′ at x = 2, y = 4\./,
  );
  expect(
    told("play", situationOf([{ expr: "x^2", showD1: true }])),
  ).not.toMatch(/intersection/i);
});

test("ten curves with their derivatives keep their easy features", () => {
  const lines =
    "x^2-4 sin(3x) e^x-x tan(x) ln(x^2+1) x*cos(x) 1/(x-1) √(x+5) x^3-x 2^x"
      .split(" ")
      .map((expr) => ({ expr, showD1: true, showD2: true }));
  const { curves } = graphOf(lines);
  const inputs = curves.map(({ expr }) => expr);
  const analysis = findFeatures(inputs, { from: -10, to: 10 });
  const { points } = surveyOf({ analysis, curves, curve: curves[0] });
  const own = points.filter(({ features }) =>
    features.some(({ other }) => !other),
  );
  expect(own.map(({ x }) => x.value)).toEqual([-2, 0, 2]);
});

describe("a graph in pieces", () => {
  const FIRST = "2t {0≤t≤2}";
  const tonesOf = (second) =>
    respond("play", situationOf([FIRST, second])).plan.strokes.map((stroke) =>
      [stroke[0], stroke.at(-1)].map(
        ({ height }) => Math.round(20 * height) - 10,
      ),
    );

  test("is one tone, which breaks only at a jump", () => {
    expect(tonesOf("t+2 {2<t≤6}")).toEqual([[0, 8]]);
    expect(tonesOf("t {2<t≤6}")).toEqual([
      [0, 4],
      [2, 6],
    ]);
  });

  test("is spoken whole", () =>
    expect(told("play", situationOf([FIRST, "t+2 {2<t≤6}"]))).toMatch(
      /t = 2, y = 4\. Continues as g\. g\. .* Continues from f\. Endpoint at t = 6, y = 8\./,
    ));

  test("has the asymptote of its last piece, and is described whole", () => {
    const situation = situationOf([FIRST, "8/t {t>2}"]);
    expect(told("play", situation)).toMatch(
      /Horizontal asymptote y = 0, on the right\.$/,
    );
    expect(told("describe", situation)).toMatch(
      /2 pieces in view\..* Domain: 0 ≤ t ≤ 2\..* Domain: t > 2\./,
    );
  });

  test("has a cursor that goes on to the next piece", () => {
    const situation = situationOf([FIRST, "t+2 {2<t≤6}"]);
    const { cursor } = respond("goTo", situation, tree("2"));
    const atJoint = { ...situation, cursor };
    expect(told("stepRight", atJoint)).toBe("t = 3, y = 5.");
    expect(respond("nextFeature", atJoint).selected).toBe("g");
    expect(told("tangent", atJoint, tree("4"))).toMatch(
      /^Tangent to g at t = 4: y = t\+2\./,
    );
  });

  test("is not said to lack a slope where its pieces join smoothly", () =>
    expect(
      told("tangent", situationOf([FIRST, "t^2/2+2 {t>2}"]), tree("2")),
    ).toBe("No exact tangent found at t = 2."));

  test.each([
    ["2", "Between g and the t-axis, from t = 2 to t = 6. Area = 24."],
    ["1", "These bounds do not lie in one piece."],
  ])("has areas by the piece, open ends or not: from %s", (start, report) => {
    const situation = situationOf([FIRST, "t+2 {2<t<6}"]);
    const bounds = [tree(start), tree("6")];
    const [from, to] = bounds;
    const outcome = areaOf(areaInputs(situation, bounds), { from, to });
    expect(told("area", situation, { bounds, outcome })).toContain(report);
  });

  test("has no lines that overlap", () =>
    expect(tonesOf("t {1<t≤6}")).toEqual([[0, 4]]));
});

test("an inflection point is a stop, and Play names it only for want of others", () => {
  expect(told("play", situationOf(["8/(1+e^(2-x))"]))).toMatch(
    /^f\. Inflection point at x = 2, y = 4\./,
  );
  const surge = situationOf(["x*e^(-x)"]);
  expect(told("play", surge)).not.toMatch(/inflection/i);
  expect(told("previousFeature", surge)).toMatch(
    /^Inflection point at x = 2, .* Feature 3 of 3\.$/,
  );
  expect(told("play", situationOf(["8/(1+e^(30-x))"]))).toContain(
    "Inflection point to the right, at x = 30.",
  );
});

test.each([
  [
    ["1/2", "sin(x)"],
    /Intersection with g to the right, at x = 25π\/6 ≈ 13\.09\. More features lie further right\.$/,
  ],
  [["sin(x)", "1/2"], /[^t]\. Repeats every 2π\.$/],
  [["x/20", "sin(x)"], /There may be more outside the view\.$/],
  [["sin(x)", "x/20"], /There may be more outside the view\.$/],
  [["x", "x=30"], /Intersection with g to the right, at x = 30\.$/],
  [
    ["sin(x/10)"],
    /Maximum to the right, at x = 5π\. Repeats every 20π ≈ 62\.83\.$/,
  ],
])("Play of %j does not stop at the window's edge", (lines, speech) =>
  expect(told("play", situationOf(lines))).toMatch(speech),
);

test("Next feature goes up to a top above the window, unless no window can be there", () => {
  expect(told("nextFeature", situationOf(["x^2+100"]))).toMatch(
    /y from 90 to 110\.$/,
  );
  expect(told("nextFeature", situationOf(["x^2+1E20"]))).not.toMatch(/window/);
});

test("Next feature brings a far intersection into view", () => {
  const situation = situationOf(["x^2+1", "x^2+x-29"], {
    window: { ...WINDOW, xMin: 1 },
  });
  expect(told("nextFeature", situation)).toMatch(
    /^Intersection with g at x = 30, y = 901\. .* y from 891 to 911\.$/,
  );
});

test("a stretch does not end where an unfinished search stopped", () => {
  expect(told("investigate", situationOf(["floor(x)"]))).not.toMatch(
    /\d[/.]\d/,
  );
  expect(inflectionsOf(situationOf(["x*sin(x)"]).outlook)).toEqual([]);
});

test("the tone has no blind spot", () => {
  const heightsOf = (line, window) =>
    respond("play", situationOf([line], { window }))
      .plan.strokes.flat()
      .map(({ height }) => height);
  const mains = heightsOf("325sin(100πx)", {
    ...WINDOW,
    yMin: -400,
    yMax: 400,
  });
  expect(Math.max(...mains) - Math.min(...mains)).toBeGreaterThan(0.5);
  const far = { xMin: 0, xMax: 1000, yMin: 0, yMax: 1000 };
  expect(heightsOf("ln(1+e^x)", far).at(-1)).toBeCloseTo(1);
});

test("an upright line has its intersections", () =>
  expect(told("play", situationOf(["x^2+1", "x=3"]))).toContain(
    "Intersection with g at x = 3, y = 10.",
  ));

test("a function of whole numbers is played as notes, and stepped by whole numbers", () => {
  const window = { xMin: -0.5, xMax: 4.5, yMin: 0, yMax: 8 };
  const situation = situationOf(["nCr(4,x)"], { window });
  const { strokes } = respond("play", situation).plan;
  expect(strokes.map(([{ height }]) => height * 8)).toEqual([1, 4, 6, 4, 1]);
  const cursor = { x: { value: 1 } };
  expect(told("stepRight", { ...situation, cursor })).toBe("x = 2, y = 6.");
});

test("Next feature leaves the window, also for a wave's next turn", () => {
  const far = respond("nextFeature", situationOf(["100-(x-60)^2"]));
  expect(far.window).toEqual({ ...WINDOW, xMin: 40, xMax: 60 });
  const window = { ...WINDOW, xMin: 100, xMax: 100.2 };
  expect(told("nextFeature", situationOf(["sin(x)"], { window }))).toMatch(
    /^Zero at x = 32π/,
  );
});

test.each([
  ["√(3-x)", "Domain: x ≤ 3. Range: y ≥ 0."],
  ["(2x+1)/(x-3)", "Domain: all x except 3. Range: all y except 2."],
  ["(2x+1)/(x-3)", "Decreasing: x < 3, and where x > 3."],
  ["x^3-3x", "Symmetric about the origin."],
  ["x^3-3x", "Concave down: x < 0. Concave up: x > 0."],
  ["e^x", "No zeros, turning points or inflection points."],
  [
    "6-2x {0≤x≤3}",
    "f. A straight line. Domain: 0 ≤ x ≤ 3. Range: 0 ≤ y ≤ 6. Crosses the y-axis at y = 6. Endpoint at x = 0, y = 6. Endpoint and zero at x = 3. Decreasing: 0 < x < 3.",
  ],
  ["tan(x)", "Period π"],
  ["x*sin(x)", "Not proven: that these are all the features"],
])("Investigate of %s has: %s", (line, finding) =>
  expect(told("investigate", situationOf([line]))).toContain(finding),
);

test("Describe suggests fitting only where that helps", () => {
  expect(told("describe", situationOf(["1/(x-2)"]))).not.toMatch(/Fit/);
  expect(told("describe", situationOf(["x/20"]))).toMatch(/Fit window/);
});

test.each([
  ["x^2", "3", "Tangent to f at x = 3: y = 6x−9. Slope = 6."],
  ["h=20t-5t^2", "2", "Tangent to h at t = 2: h = 20. Slope = 0."],
  ["1/x", "2", "Tangent to f at x = 2: y = −x/4+1. Slope = −1/4."],
  ["e^x", "1", "Tangent to f at x = 1: y = e·x ≈ 2.7183x. Slope = e ≈ 2.7183."],
  ["|x|", "0", "The curve has no slope at x = 0."],
])("the tangent to %s at %s", (line, x, report) =>
  expect(told("tangent", situationOf([line]), tree(x))).toBe(report),
);

test("an area runs between likely bounds, and differs from the integral below the axis", () => {
  const situation = situationOf(["x^2-1"]);
  const bounds = likelyBounds(situation).map(({ exact }) => exact);
  const [from, to] = bounds;
  const outcome = areaOf([situation.curve.expr], { from, to });
  expect(told("area", situation, { bounds, outcome })).toBe(
    "Between f and the x-axis, from x = −1 to x = 1. Area = 4/3. Integral = −4/3.",
  );
});

test("the likely bounds are those of the region that is asked for", () => {
  const situation = situationOf(["x^2-4", "x+2"]);
  const boundsUpTo = (other) =>
    likelyBounds(situation, other).map(({ value }) => value);
  expect(boundsUpTo()).toEqual([-2, 2]);
  expect(boundsUpTo(situation.curves[1])).toEqual([-2, 3]);
});

test("with derivatives off, nothing tells a slope or a bend", () => {
  const situation = situationOf(["∛x+x"], { allowDerivatives: false });
  const all = ["play", "describe", "investigate"].map((command) =>
    told(command, situation),
  );
  expect(all.join()).not.toMatch(/tangent|inflection|concav/i);
  expect(respond("tangent", situation, tree("1")).drawn).toBeUndefined();
  expect(
    inflectionsOf(situationOf(["x^3+1"], { allowDerivatives: false }).outlook),
  ).toEqual([]);
});

test("with derivatives off, no line, point or table gives an area", () => {
  const area = "integral(f(t),t,0,2)";
  const graph = graphOf(
    [
      "x^2",
      area,
      "integral(t,t,0,x)",
      `x=${area}`,
      `x<${area}`,
      `x {0<x<${area}}`,
    ],
    {
      allowDerivatives: false,
      points: [{ name: "A", x: "1", y: toNeutral(area, "en") }],
    },
  );
  const outcomes = [
    ...graph.rows.slice(1).map(({ failure }) => failure),
    graph.points[0].y,
    tabulate(graph, { start: toNeutral(area, "en"), step: "1" }, 0).start,
  ];
  expect(outcomes.map(({ error }) => error)).toEqual(
    Array(7).fill("notAllowed"),
  );
});
