import { respond } from "./commands.js";
import { countsOf } from "./summary.js";
import { WINDOW, said, situationOf } from "./testing/situationOf.js";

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
      "Zero at x equals the cube root of 2, approximately 1 point 2 6.",
      "Nulpunt bij x is de derdemachtswortel van 2, ongeveer 1 komma 2 6.",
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

  test("a curve that leaves the axis at an edge is not zero for every x", () => {
    const window = { ...WINDOW, xMin: 0, xMax: 1 };
    expect(said("play", situationOf({ f: "floor(x)" }, { window }))).toContain(
      "Zero between x equals 0 and x equals 1.",
    );
  });

  test.each([
    ["sin(x+e^x)/8", "0 point 1 2 5"],
    ["1.005sin(x+e^x)", "1 point 0 0 5"],
  ])("the top of %s lies on a half and is not rounded down", (f, height) => {
    const window = { ...WINDOW, xMin: 0.1, xMax: 0.5 };
    expect(said("play", situationOf({ f }, { window }))).toContain(
      `y is approximately ${height}.`,
    );
  });

  test("a flat valley in view is not said to lie above it", () => {
    const valley = situationOf({ f: "(abs(x)-1+abs(abs(x)-1))^2+1" });
    expect(said("play", valley)).toBe("f. No features in view.");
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
    const leftOut = [{ name: "f", reason: "hidden" }];
    expect(said("play", { ...empty, leftOut })).toBe("f is hidden.");
  });

  test("a line that is left out is named after the features", () => {
    const leftOut = [{ name: "g", reason: "faulty" }];
    const situation = { ...situationOf({ f: "3" }), leftOut };
    expect(said("play", situation)).toBe(
      "f. No features in view. Constant at 3. g is left out: its formula has an error.",
    );
    expect(said("describe", situation, "nl")).toMatch(/g doet niet mee/);
  });

  test.each([
    ["4x-33", "x equals 33 over 4, equals 8 point 2 5"],
    ["0.4x-3.3", "x equals 8 point 2 5"],
    ["0.3x-1", "x is approximately 3 point 3 3"],
  ])("the zero of %s is said as %s", (f, place) =>
    expect(said("play", situationOf({ f }))).toBe(`f. Zero at ${place}.`),
  );

  test("a model with decimals keeps them in its exact values", () =>
    expect(said("nextFeature", situationOf({ f: "1.11^x-2" }))).toMatch(
      /^Zero at x is approximately 6 point 6 4, exactly .*base 1 point 1 1 /,
    ));
});
