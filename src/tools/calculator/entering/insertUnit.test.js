import * as fc from "fast-check";
import { lineAt } from "../../../components/field/editing.js";
import { evaluate, Expr, signOf } from "../../../engine/index.js";
import { insertUnit } from "./insertUnit.js";
import { lineOf, shown } from "../testing/lines.js";

/** `frame` is the line before the tap, with ‸ for the caret. */
const tap = (tree, frame, { angle = "deg", values = {} } = {}) => {
  const line = lineAt(frame.replace("‸", ""), frame.indexOf("‸"));
  const inserted = insertUnit({ line, tree, angle, values });
  return { text: inserted.line.text, values: inserted.values };
};

test.each([
  ["-3", "‸²", "(-3)²"],
  ["2/3", "‸×3", "(2/3)×3"],
  ["5", "1+‸", "1+5"],
  ["5", "2‸", "2(5)"],
  ["5", "‸2", "(5)×2"],
  ["5", "1.‸", "1.(5)"],
  ["5", "2e-‸", "2e-(5)"],
  ["5", "‸³√8", "5×³√8"],
  ["-5", "‸²log(8)", "(-5)×²log(8)"],
  ["√8", "1÷‸", "1÷(2√2)"],
])("the result of %s at %s gives %s", (typed, frame, expected) => {
  expect(tap(lineOf(typed).exact, frame).text).toBe(expected);
});

test("a value keeps its meaning in every place and both angle modes", () => {
  const texts = [
    "-3",
    "2/3",
    "1+√2",
    "sin(40)",
    "asin(0.3)",
    "2E3",
    "20%",
    "2 1/3",
    "e",
    "7^200",
  ];
  const frames = {
    "‸²": (x) => Expr.power(x, Expr.TWO),
    "6÷‸": (x) => Expr.quotient(Expr.integer(6), x),
    "2‸": (x) => Expr.product([Expr.TWO, x]),
    "‸2": (x) => Expr.product([Expr.TWO, x]),
    "80−‸": (x) => Expr.difference(Expr.integer(80), x),
  };
  const angles = fc.constantFrom("deg", "rad");
  const cases = [texts, Object.keys(frames), ["exact", "expression"]].map(
    (list) => fc.constantFrom(...list),
  );
  fc.assert(
    fc.property(...cases, angles, angles, (typed, frame, part, then, angle) => {
      const tree = lineOf(typed, { angle: then })[part];
      const { text, values } = tap(tree, frame, { angle });
      const line = lineOf(text, { angle, values });
      const wanted = evaluate(frames[frame](tree)).exact;
      expect(signOf(Expr.difference(line.exact, wanted))).toEqual({ exact: 0 });
    }),
    { seed: 2, numRuns: 400 },
  );
});

test("degrees go in with their sign, so a later change of mode is harmless", () => {
  expect(tap(lineOf("sin(40)").exact, "‸").text).toBe("sin(40°)");
});

test("long values go in as names, each with its full value", () => {
  const first = tap(lineOf("201!").exact, "‸");
  const second = tap(lineOf("200!").exact, `${first.text}÷‸`, first);
  expect(second.text).toBe("R₁÷R₂");
  expect(shown(lineOf(second.text, second))).toBe("= 201");
});

test("a name that left the line is forgotten", () => {
  const { values } = tap(lineOf("201!").exact, "‸");
  const next = tap(lineOf("200!").exact, "‸", {
    values: { ...values, "R₂": Expr.ONE },
  });
  expect(next.values).toEqual({ "R₁": lineOf("200!").exact });
});
