import { evaluate, parse, toText } from "../../engine/index.js";
import { skewOf } from "./boxes.js";
import { formsOf } from "./formsOf.js";
import { typeset } from "./typeset.js";

/** The boxes as text, with braces around what is stacked, raised or roofed. */
const outline = (box) => {
  if (box.kind === "text") return box.spans.map(({ value }) => value).join("");
  if (box.kind === "row") return box.items.map(outline).join("");
  if (box.kind === "fraction")
    return `{${outline(box.top)}}/{${outline(box.bottom)}}`;
  if (box.kind === "pair")
    return `[${outline(box.first)}${outline(box.second)}]`;
  if (box.kind === "overlined") return `bar{${box.spans[0].value}}`;
  if (box.sign?.path)
    return `${box.kind}{${outline(box.bottom)}}{${outline(box.top)}}`;
  if (box.kind === "fence") return `tall${box.sign}`;
  if (box.kind === "shifted") return `^{${outline(box.inner)}}`;
  return `${box.index ? outline(box.index) : ""}√{${outline(box.inner)}}`;
};

const boxOf = (input, language = "en") =>
  typeset(
    parse(input, { allowInequality: true, allowRestriction: true }).exact,
    { language, size: 20 },
  );
const set = (input, language) =>
  outline(boxOf(input, language)).replace(/\s/g, " ");

test.each([
  ["-3/4", "−{3}/{4}"],
  ["(1+√5)/2", "{1 + √{5}}/{2}"],
  ["2*x^2-(x-1)", "2x² − (x − 1)"],
  ["2*(1/3)", "2 × {1}/{3}"],
  ["2 1/3", "2{1}/{3}"],
  ["2*-3", "2 × (−3)"],
  ["2∛3", "2 × 3√{3}"],
  ["1-3√2", "1 − [3√{2}]"],
  ["2^3*√5", "2³ × √{5}"],
  ["-x^3*√5", "−x³ × √{5}"],
  ["(2/3)^2", "tall({2}/{3}tall)^{2}"],
  ["e^(2x)", "e^{2x}"],
  ["6.02E-23", "6.02 × 10⁻²³"],
  ["(2E3)^2", "(2 × 10³)²"],
  ["log(8,2)+asin(x)", "log₂(8) + sin⁻¹(x)"],
  ["3sin(x)^2", "3 sin²(x)"],
  ["2*0.(3)", "2 × 0.bar{3}"],
  ["sin(40°30′15″)", "sin(40°30′15″)"],
  ["sum(k^2,k,1,n)", "limits{k=1}{n}(k²)"],
  ["integral(x+1,x,0,2)", "limitsBeside{0}{2}(x + 1) dx"],
  ["5t {0≤t<4}", "5t {0 ≤ t < 4}"],
  ["ln(x)^2", "(ln(x))²"],
  ["1234567890123456", "1 234 567 890 123 456"],
])("%s is set as %s", (input, wanted) => expect(set(input)).toBe(wanted));

test("a node of a later version is set as a function", () =>
  expect(
    outline(
      typeset(
        { type: "gamma", args: [{ type: "pi" }] },
        { language: "en", size: 20 },
      ),
    ),
  ).toBe("gamma(π)"));

test("Dutch has its own comma, dot, logarithm and names", () => {
  expect(set("1.5*log(8,2)+gcd(4,6)", "nl")).toBe("1,5 · ²log(8) + ggd(4; 6)");
  expect(set("lcm(4,6)", "nl")).toBe("kgv(4; 6)");
});

test("an expression without stacked parts is one text", () =>
  expect(boxOf("3x^2-2(x+1)^3+sin(x)").kind).toBe("text"));

test("the main bar of a fraction of fractions is clearly the longest", () => {
  const plain = boxOf("2/3").overhang;
  for (const input of ["(2/3)/4", "2/(3/4)", "(-2/3)/(4/9)"])
    expect(boxOf(input).overhang).toBeGreaterThan(3 * plain);
});

test("only a lopsided expression leaves the middle of its line", () => {
  expect(skewOf(boxOf("(1/2)/3+2^x"), 20)).toBe(0);
  const deep = boxOf("1/(1+1/(2+1/(3+1/(4+1/5))))");
  expect(deep.above - deep.below - skewOf(deep, 20)).toBe(-30);
});

test("very deep input is set on one line", () =>
  expect(boxOf(`${"1/(1+".repeat(90)}1`).kind).toBe("text"));

test("a fraction bar lies on the axis, however tall the numerator", () => {
  const { above, below, top, bottom } = boxOf("(1/2+x)/3");
  expect(above - below).toBeCloseTo(
    top.above + top.below - bottom.above - bottom.below,
  );
  expect(above).toBeGreaterThan(1.5 * below);
});

test.each([
  ["6*7", "= 42"],
  ["1/8", "= 1/8 = 0.125"],
  ["0.25/2", "= 0.125 = 1/8"],
  ["0.2/3", "≈ 0.06666666667 exactly 1/15"],
  ["√8", "= 2√2 ≈ 2.828427125"],
  ["2^70", "= 1180591620717411303424 ≈ 1.180591621E21"],
])("the result of %s reads %s", (input, wanted) => {
  const forms = formsOf(evaluate(input), "exactly");
  expect(
    forms.map(({ prefix, expr }) => `${prefix} ${toText(expr)}`).join(" "),
  ).toBe(wanted);
});

test("the exact form can be left out", () =>
  expect(formsOf({ ...evaluate("√8"), decimalOnly: true })).toMatchObject([
    { prefix: "≈" },
  ]));
