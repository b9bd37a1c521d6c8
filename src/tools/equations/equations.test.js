import { translator } from "../../language/i18n.js";
import { speak } from "../../language/speech/speak.js";
import { speakAnswer } from "./describeAnswer.js";
import { solveLines } from "./solveLines.js";

const answerTo = (...equations) => solveLines({ equations, angle: "rad" });

const spoken = (equations, language) =>
  speakAnswer(
    answerTo(...equations),
    (expr) => speak(expr, { language, angle: "rad" }),
    translator(language),
  );

test.each([
  [["√(x+2)=x"], "1 solution: x equals 2"],
  [["x²+4=0"], "No real solutions"],
  [["(x²−9)/(x−3)=6"], "No real solutions"],
  [["cos(x)=x"], "No exact solution found"],
  [["2(x+1)=2x+2"], "True for every number"],
  [["x+y=y+x"], "True for every number"],
  [["|x|=x"], "Infinitely many solutions: x is at least 0"],
  [["sin(x)/x=0"], "Infinitely many solutions"],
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
