import * as v from "valibot";
import { formsOf } from "../../components/maths/formsOf.js";
import { runToEnd, toText } from "../../engine/index.js";
import { translator } from "../../language/i18n.js";
import { speak } from "../../language/speech/speak.js";
import { alternativesOf, headingOf, speakAnswer } from "./describeAnswer.js";
import { readQuestion } from "./readQuestion.js";
import { solveLines } from "./solveLines.js";
import { initialWork, schema, withLineBack } from "./work.js";
import "./tool.js";

const solved = (
  equations,
  { angle = "rad", allowDerivatives, ...choices } = {},
) => {
  const question = readQuestion({
    ...initialWork,
    ...choices,
    equations,
    angle,
  });
  return runToEnd(solveLines({ question, angle, allowDerivatives }));
};

const answerTo = (...equations) => solved(equations);

const mathsIn = (language, angle = "rad") => ({
  t: translator(language),
  print: (expr, unit = angle) => toText(expr, { language, angle: unit }),
  speak: (expr, prefix) => speak(expr, { language, angle, prefix }),
  formsOf: (outcome) => formsOf(outcome, "exactly"),
});

const spoken = (equations, language) =>
  speakAnswer(answerTo(...equations), mathsIn(language));

/** The heading, and then each value with its conditions. */
const written = (equation, choices) => {
  const answer = solved([equation], choices);
  const maths = mathsIn("en", choices?.angle);
  const lines = alternativesOf(answer, maths).map(
    ({ values, conditions = [] }) =>
      [
        values[0].name,
        ...values[0].forms.map(
          ({ prefix, expr, angle }) => `${prefix} ${maths.print(expr, angle)}`,
        ),
        ...conditions.map(
          ({ expr, sign }) => `if ${maths.print(expr)} ${sign} 0`,
        ),
      ].join(" "),
  );
  return [headingOf(answer, maths), ...lines];
};

test.each([
  [["√(x+2)=x"], "1 solution: x equals 2"],
  [["x²+4=0"], "No real solutions"],
  [["(x²−9)/(x−3)=6"], "No real solutions"],
  [
    ["x³=x+1"],
    "No exact solution found: x is approximately 1 point 3 2 4 7 2. These are all the solutions, rounded.",
  ],
  [["x²+6x+2<9"], "Solution: x is greater than negative 7 and less than 1"],
  [["x²+1<0"], "No real solutions"],
  [
    ["2^x>3x"],
    "No exact solution found: x is less than approximately 0 point 4 5 7 8 2 2, or x is greater than approximately 3 point 3 1 3 1 8. This is the whole solution, with rounded ends.",
  ],
  [["2(x+1)=2x+2"], "True for every number"],
  [["x+y=y+x"], "True for every number"],
  [["|x|=x"], "Infinitely many solutions: x is at least 0"],
  [["sin(x)/x=0"], "Infinitely many solutions (in radians)"],
  [
    ["x+y=7", " ", "x²+y²=25"],
    "2 solutions: x equals 3, y equals 4, or x equals 4, y equals 3",
  ],
  [
    ["x+2y=3", "2x+4y=6"],
    "Infinitely many solutions: x equals 3 minus 2 y, y can be any number",
  ],
  [["x+2y=3", "2x+4y=7"], "No real solutions"],
])("%j is answered with “%s”", (equations, wanted) => {
  expect(spoken(equations, "en")).toBe(wanted);
});

test("the answer is spoken in Dutch too", () => {
  expect(spoken(["x²=4"], "nl")).toBe("2 oplossingen: x is min 2, of x is 2");
});

test("blank lines give nothing, and do not shift an error to another line", () => {
  expect(answerTo("", " ")).toEqual({});
  expect(answerTo("", "x=1", "y=1/0")).toMatchObject({
    line: 2,
    failure: { error: "divisionByZero" },
  });
});

test("an angle unit is never guessed, and is named with the answer", () => {
  expect(solved(["sin(38)=12/x"], { angle: null })).toEqual({
    needsUnit: true,
  });
  expect(written("sin(38)=12/x", { angle: "deg" })).toEqual([
    "1 solution (in degrees)",
    "x = 12/sin(38°) ≈ 19.49123095",
  ]);
  expect(solved(["sin(30°)=12/x"], { angle: null }).verdict).toBe("some");
});

test("the cosine rule ends in an angle", () => {
  const rule = "49=25+36−60cos(a)";
  expect(written(rule, { angle: "deg" })[1]).toMatch(/≈ 78\.46304097°\+360°/);
  expect(written(rule, { angle: "deg", from: "0", to: "180" })).toEqual([
    "1 solution for a from 0 to 180 (in degrees)",
    "a = acos(1/5) ≈ 78.46304097°",
  ]);
});

test("a letter that is not itself the angle gets no degree sign", () =>
  expect(written("sin(30t)=1", { angle: "deg", from: "0", to: "12" })[1]).toBe(
    "t = 3",
  ));

test("a chosen letter comes with its conditions", () => {
  const [heading, formula] = written("T=2π√(l/g)", { unknown: "l" });
  expect(heading).toBe("Solved for l");
  expect(formula).toMatch(/^l = .* if T ≥ 0/);
});

test("a system without a closed form gets its roundings in pairs", () => {
  const words = spoken(["y=2^x", "y=x+3"], "en").replace(/(?<=\d) (?=\d)/g, "");
  expect(words.match(/(negative )?\d point \d{3}/g)).toEqual([
    "negative 2 point 862",
    "0 point 137",
    "2 point 444",
    "5 point 444",
  ]);
  expect(words).toMatch(/all the solutions, rounded/);
});

test("an interval must run upwards", () =>
  expect(solved(["sin(x)=0"], { from: "2", to: "1" }).failure.key).toBe(
    "equations.emptyInterval",
  ));

test("with derivatives off, an integral is not worked out", () =>
  expect(
    solved(["y=integral(x;x;0;1)"], { allowDerivatives: false }).failure.error,
  ).toBe("notAllowed"));

test("a removed line comes back over no typed line", () => {
  expect(withLineBack(["b", "c"], 0, "a")).toEqual(["a", "b", "c"]);
  expect(withLineBack(["b", "c", "", "d"], 0, "a")).toEqual([..."abcd"]);
  expect(withLineBack([..."bcde"], 0, "a")).toBeUndefined();
});

test("work with only equations and a unit opens", () =>
  expect(v.parse(schema, { equations: ["x=1"], angle: "rad" })).toEqual({
    ...initialWork,
    equations: ["x=1"],
    angle: "rad",
  }));
