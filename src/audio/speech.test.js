import { parse } from "../engine/index.js";
import { respond } from "./commands.js";
import { countsOf } from "./summary.js";
import { WINDOW, situationOf, voiceFor } from "./testing/situationOf.js";

const said = (command, situation, language = "en", argument) => {
  const { report, isSweep } = respond(command, situation, argument);
  return report(voiceFor(situation, language, { isDetailed: !isSweep }));
};

const expectSweep = (situation, en, nl) => {
  expect(said("play", situation, "en")).toBe(en);
  expect(said("play", situation, "nl")).toBe(nl);
};

describe("after a sweep", () => {
  test.each([
    [
      "x²-4",
      "Zero at x equals negative 2. Minimum at x equals 0, y equals negative 4. Zero at x equals 2.",
      "Nulpunt bij x is min 2. Minimum bij x is 0, y is min 4. Nulpunt bij x is 2.",
    ],
    [
      "(x-1)²",
      "Zero and minimum at x equals 1, touches the x-axis.",
      "Nulpunt en minimum bij x is 1, raakt de x-as.",
    ],
    [
      "1/x",
      "Vertical asymptote at x equals 0, down on the left, up on the right.",
      "Verticale asymptoot bij x is 0, links omlaag, rechts omhoog.",
    ],
    [
      "|x-2|",
      "Zero, minimum and corner at x equals 2.",
      "Nulpunt, minimum en knik bij x is 2.",
    ],
    [
      "√x",
      "Endpoint and zero at x equals 0. Undefined to the left.",
      "Randpunt en nulpunt bij x is 0. Links daarvan niet gedefinieerd.",
    ],
    [
      "3",
      "No features in view. Constant at 3.",
      "Geen bijzondere punten in beeld. Constant met waarde 3.",
    ],
    ["0", "Zero for every x.", "Nul voor elke x."],
    [
      "x³-2",
      "Zero at x equals the cube root of 2.",
      "Nulpunt bij x is de derdemachtswortel van 2.",
    ],
    [
      "x-cos(x)",
      "Zero at x is approximately 0 point 7 4.",
      "Nulpunt bij x is ongeveer 0 komma 7 4.",
    ],
    [
      "x-1.37",
      "Zero at x equals 1 point 3 7.",
      "Nulpunt bij x is 1 komma 3 7.",
    ],
    [
      "(x²-1)/(x-1)",
      "Zero at x equals negative 1. Hole at x equals 1, y equals 2.",
      "Nulpunt bij x is min 1. Perforatie bij x is 1, y is 2.",
    ],
    [
      "ln(x)",
      "Vertical asymptote at x equals 0, down on the right. Undefined to the left. Zero at x equals 1.",
      "Verticale asymptoot bij x is 0, rechts omlaag. Links daarvan niet gedefinieerd. Nulpunt bij x is 1.",
    ],
    [
      "x+30",
      "No features in view. Increasing. Entirely above the view.",
      "Geen bijzondere punten in beeld. Stijgend. Helemaal boven het venster.",
    ],
    [
      "√(x-20)",
      "Undefined everywhere in view.",
      "Nergens in beeld gedefinieerd.",
    ],
  ])("%s", (formula, en, nl) =>
    expectSweep(situationOf({ f: formula }), `f. ${en}`, `f. ${nl}`),
  );

  test("a derivative", () =>
    expectSweep(
      situationOf({ f: "|x-2|", "f'": "" }, { index: 1 }),
      "f prime. Jump at x equals 2, from negative 1 to 1. The derivative does not exist there.",
      "f accent. Sprong bij x is 2, van min 1 naar 1. De afgeleide bestaat daar niet.",
    ));

  test("two curves", () =>
    expectSweep(
      situationOf({ f: "x²", g: "x+2" }),
      "f. Intersection with g at x equals negative 1, y equals 1. Zero and minimum at x equals 0, touches the x-axis. Intersection with g at x equals 2, y equals 4.",
      "f. Snijpunt met g bij x is min 1, y is 1. Nulpunt en minimum bij x is 0, raakt de x-as. Snijpunt met g bij x is 2, y is 4.",
    ));

  test("a tangent, and a curve that coincides", () => {
    expect(said("play", situationOf({ f: "2x-1", g: "x²" }))).toContain(
      "Touches g at x equals 1, y equals 1.",
    );
    expect(said("play", situationOf({ f: "e^x", g: "e^x" }))).toBe(
      "f. Coincides with g.",
    );
  });

  test("more than eight features begin with their counts", () => {
    const situation = situationOf({ f: "tan(x)" });
    expect(said("play", situation)).toMatch(
      /^f\. 7 zeros, 6 vertical asymptotes\. Zero at x equals negative 3 pi\. .* Zero at x equals 3 pi\.$/,
    );
    expect(said("play", situation, "nl")).toMatch(
      /^f\. 7 nulpunten, 6 verticale asymptoten\. Nulpunt bij x is min 3 pi\. /,
    );
  });

  test("of more than twenty, five are named", () => {
    const situation = situationOf({ f: "sin(10x)" });
    const en = said("play", situation);
    expect(en).toMatch(
      /^f\. 63 zeros, 32 maxima, 32 minima\. .* Use Next feature for the rest\.$/,
    );
    expect(en.match(/ at x /g)).toHaveLength(5);
    expect(said("play", situation, "nl")).toMatch(
      /^f\. 63 nulpunten, 32 maxima, 32 minima\. /,
    );
  });

  test("hundreds are too many", () =>
    expect(said("play", situationOf({ f: "sin(1000x)" }))).toBe(
      "f. Too detailed to play accurately; zoom in on x. There may be more.",
    ));

  test("what a slider changed comes first", () => {
    const [before, after] = ["-1", "0"].map((a) =>
      situationOf({ f: "x²+a" }, { sliders: { a } }),
    );
    expectSweep(
      { ...after, heardCounts: countsOf(before.survey.points) },
      "f. Now 1 zero, was 2. Zero and minimum at x equals 0, touches the x-axis.",
      "f. Nu 1 nulpunt, eerst 2. Nulpunt en minimum bij x is 0, raakt de x-as.",
    );
  });

  test("an unproven search never claims that there is nothing", () => {
    const situation = situationOf({ f: "e^x" });
    const survey = { ...situation.survey, isComplete: false };
    expect(said("play", { ...situation, survey })).toBe(
      "f. No features found. There may be more.",
    );
  });

  test("nothing is claimed beyond the window", () => {
    const window = { ...WINDOW, xMin: 1 };
    expect(said("play", situationOf({ f: "|x|-x" }, { window }))).toBe(
      "f. Zero for every x in view.",
    );
  });

  test("close zeros get the digits that tell them apart", () => {
    const text = said("play", situationOf({ f: "(x^5-x-1)(x^5-x-1.001)" }));
    expect(text).toContain("Zero at x is approximately 1 point 1 6 7 3");
    expect(text).toContain("Zero at x is approximately 1 point 1 6 7 4");
  });

  test("without a curve there is no tone, and the cause is named", () => {
    const empty = { curves: [], window: WINDOW };
    expect(respond("play", empty).plan).toBeUndefined();
    expect(respond("play", situationOf({ f: "√(x-20)" })).plan).toBeUndefined();
    expect(said("play", empty)).toBe("Type a function first.");
    expect(said("play", { ...empty, hasInvalidFormula: true })).toBe(
      "The formula has an error.",
    );
  });
});

/** What is said for each of `commands`, with the cursor carried along. */
const walk = (start, commands) => {
  let situation = start;
  return commands.map((command) => {
    const text = said(command, situation);
    situation = {
      ...situation,
      cursor: respond(command, situation).cursor ?? situation.cursor,
    };
    return text;
  });
};

describe("exploring", () => {
  const parabola = () => situationOf({ f: "x²-2" });

  test("from feature to feature", () =>
    expect(
      walk(parabola(), [
        "previousFeature",
        "nextFeature",
        "previousFeature",
        "stepLeft",
        "previousFeature",
      ]),
    ).toEqual([
      "Zero at x equals the square root of 2, approximately 1 point 4 1. Feature 3 of 3.",
      "No more features to the right.",
      "Minimum at x equals 0, y equals negative 2. Feature 2 of 3.",
      "x equals negative 1, y equals negative 1.",
      "Zero at x equals negative the square root of 2, approximately negative 1 point 4 1. Feature 1 of 3.",
    ]));

  test("the stretch up to a feature plays at the pace of the sweep", () => {
    const situation = situationOf({ f: "x²-16" });
    const { plan } = respond("nextFeature", {
      ...situation,
      cursor: { x: { value: -4 }, index: 0 },
    });
    expect(plan.duration).toBeCloseTo(1.1);
    expect(plan.cues.at(-1)).toEqual({ kind: "minimum", time: 1 });
  });

  test("steps are round, exact and stop at the edge", () => {
    const window = { xMin: -0.05, xMax: 1.95, yMin: 0, yMax: 6 };
    expect(
      walk(situationOf({ f: "1/x" }, { window }), [
        "stepRight",
        "stepLeft",
        "stepRight",
        "stepRight",
        "stepRight",
      ]),
    ).toEqual([
      "x equals 0, undefined. Vertical asymptote.",
      "Left edge of the view.",
      "x equals 0 point 1, y equals 10, above the view.",
      "x equals 0 point 2, y equals 5.",
      "x equals 0 point 3, y equals ten thirds.",
    ]);
  });

  test("going to an exact x", () => {
    const goTo = (formulas, x, options) =>
      said("goTo", situationOf(formulas, options), "en", parse(x).exact);
    expect(goTo({ f: "sin(x)" }, "π/2")).toBe(
      "x equals pi over 2, approximately 1 point 5 7, y equals 1. Maximum.",
    );
    expect(goTo({ f: "|x|", "f'": "" }, "0", { index: 1 })).toBe(
      "x equals 0, the derivative does not exist. Jump.",
    );
    expect(goTo({ f: "x/10" }, "50")).toBe(
      "x equals 50, y equals 5. Outside the view.",
    );
  });

  test("the next curve keeps x", () => {
    const situation = {
      ...situationOf({ f: "x", g: "2x" }),
      cursor: { x: { value: 3 }, index: 0 },
    };
    expect(respond("nextCurve", situation)).toMatchObject({
      selected: "g",
      cursor: { x: { value: 3 } },
    });
    expect(said("nextCurve", situation)).toBe("Graph of g. g of x equals 2 x.");
  });

  test("a change of pace carries on from the same x", () => {
    const response = respond("slower", { ...parabola(), sweepingAt: 6 });
    expect(response).toMatchObject({ seconds: 10, leadIn: 0, isSweep: true });
    expect(response.plan.track[0].share).toBe(0.8);
    expect(response.plan.duration).toBeCloseTo(2.1);
    expect(said("faster", parabola(), "nl")).toBe(
      "Afspelen duurt 2 komma 5 seconden",
    );
  });

  test("Fit y fills the height, and is not fooled by an asymptote", () => {
    expect(respond("fitY", situationOf({ f: "sin(x)" })).window).toEqual({
      ...WINDOW,
      yMin: -1.2,
      yMax: 1.2,
    });
    expect(respond("fitY", situationOf({ f: "1/x" })).window.yMax).toBeLessThan(
      3,
    );
    expect(said("fitY", situationOf({ f: "x+100" }))).toBe(
      "The window now shows y from 88 to 112.",
    );
  });

  test("Describe", () => {
    const situation = situationOf({ f: "√(4-x²)", g: "x+2" });
    expect(said("describe", situation)).toBe(
      "Graph of f. f of x equals the square root of 4 minus x squared, end root. Window: x from negative 10 to 10, y from negative 10 to 10. Domain in view: from negative 2 to 2, both included. Crosses the y-axis at y equals 2. Increasing from negative 2 to 0. Decreasing from 0 to 2. Above g from negative 2 to 0. Below g from 0 to 2. The curve uses little of the window's height; try Fit y.",
    );
    expect(said("describe", situationOf({ f: "10/x" }), "nl")).toContain(
      "Domein in beeld: van min 10 tot 0, min 10 wel en 0 niet inbegrepen, of van 0 tot 10, 0 niet en 10 wel inbegrepen. Dalend van min 10 tot 0.",
    );
  });

  test("the edges of a dragged window are rounded, and say so", () => {
    const window = { ...WINDOW, xMin: 0.123456789, xMax: 7.5 };
    expect(said("describe", situationOf({ f: "x" }, { window }))).toContain(
      "Increasing from approximately 0 point 1 2 3 to 7 point 5.",
    );
  });

  test("the same report can be written in signs", () => {
    const situation = parabola();
    const voice = voiceFor(situation, "nl", {
      isWritten: true,
      isDetailed: true,
    });
    expect(respond("nextFeature", situation).report(voice)).toBe(
      "Nulpunt bij x = −√2 ≈ −1,41. Punt 1 van 3.",
    );
  });
});
