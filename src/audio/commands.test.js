import { parse } from "../engine/index.js";
import { respond } from "./commands.js";
import { WINDOW, said, situationOf, voiceFor } from "./testing/situationOf.js";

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
    expect(goTo({ f: "x²-2" }, "√2")).toMatch(/y equals 0. Zero.$/);
    expect(goTo({ f: "x-5+e^(-50)" }, "5")).toMatch(/negative 22, end power.$/);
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

  test("a tap lands on a feature, or on a round x of the tapped curve", () => {
    const situation = situationOf({ f: "x²-2", g: "x/4+200" });
    const tap = (key, x) => said("trace", situation, "en", { key, x });
    const feature = situation.survey.points[1].features[0];
    expect(said("trace", situation, "en", { key: "f", feature })).toMatch(
      /^Minimum at x equals 0/,
    );
    expect(tap("g", 2.0312)).toMatch(/^x equals 2, y equals 401 over 2/);
    const response = respond("trace", situation, { key: "g", x: 2.03 });
    expect([response.selected, response.plan]).toEqual(["g", undefined]);
  });

  test("Describe", () => {
    const situation = situationOf({ f: "√(4-x²)", g: "x+2" });
    expect(said("describe", situation)).toBe(
      "Graph of f. f of x equals the square root of 4 minus x squared, end root. Window: x from negative 10 to 10, y from negative 10 to 10. Domain in view: from negative 2 to 2, both included. Crosses the y-axis at y equals 2. Increasing from negative 2 to 0. Decreasing from 0 to 2. Above g in view: x is greater than negative 2 and less than 0. Below g in view: x is greater than 0 and less than 2.",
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
    const voice = voiceFor(situation, "nl", { isWritten: true });
    expect(respond("nextFeature", situation).report(voice)).toBe(
      "Nulpunt bij x = −√2 ≈ −1,41. Punt 1 van 3.",
    );
  });
});
