import * as fc from "fast-check";
import { fromNeutral, isExpr, parse, toNeutral } from "./index.js";

/** A tree in prefix form, so that its shape can be read at a glance. */
const shapeOf = ({ type, text, name, order, args }) =>
  args
    ? `${name ? name + "'".repeat(order) : type}(${args.map(shapeOf).join(" ")})`
    : (text ?? name ?? type);

const shape = (input, options) => {
  const outcome = parse(input, options);
  return outcome.exact ? shapeOf(outcome.exact) : outcome;
};

const DUTCH = { language: "nl" };
const WITH_F = { scope: { f: { parameter: "x", body: "x^2" } } };

describe("reading", () => {
  test.each([
    ["7-4+1", "sum(7 negate(4) 1)"],
    ["-3^2", "negate(power(3 2))"],
    ["4^3^2", "power(4 power(3 2))"],
    ["5^-1*3", "product(power(5 negate(1)) 3)"],
    ["9^1/2", "quotient(power(9 1) 2)"],
    ["5√3/4", "quotient(product(5 root(3 2)) 4)"],
    ["√5x", "product(root(5 2) x)"],
    ["3/4÷5/6", "quotient(quotient(3 4) quotient(5 6))"],
    ["20:5×2", "product(quotient(20 5) 2)"],
    ["8/4/2", "quotient(quotient(8 4) 2)"],
    ["-4 2/5", "negate(mixed(4 2 5))"],
    ["6÷1 1/2", "quotient(6 mixed(1 1 2))"],
    ["2 9/4", "mixed(2 9 4)"],
    ["3¾x", "product(mixed(3 3 4) x)"],
    ["10⁻¹²", "power(10 negate(12))"],
    ["2**5", "power(2 5)"],
    ["⁵√32", "root(32 5)"],
    ["7²√3", "product(power(7 2) root(3 2))"],
    ["x²log(x)", "product(power(x 2) log(x 10))"],
    ["5 ³log(9)", "product(5 log(9 3))"],
    ["log₃9", "log(9 3)"],
    ["log_3(9)", "log(9 3)"],
    ["COS²(x)", "power(cos(x) 2)"],
    ["tan^-1(x)", "atan(x)"],
    ["sinx cosx", "product(sin(x) cos(x))"],
    ["ln 8/ln 2", "quotient(ln(8) ln(2))"],
    ["3x^2y", "product(3 power(x 2) y)"],
    ["(x+1)^2(x-1)", "product(power(sum(x 1) 2) sum(x negate(1)))"],
    ["e^x sin(x)", "product(power(e x) sin(x))"],
    ["exp(x)", "power(e x)"],
    ["|a||b|", "product(abs(a) abs(b))"],
    ["||x|-(2|x|)|", "abs(sum(abs(x) negate(product(2 abs(x)))))"],
    ["1+7%", "sum(1 percent(7))"],
    ["10%+5%", "sum(percent(10) percent(5))"],
    ["50/20%", "quotient(50 percent(20))"],
    ["(2/3)3", "product(quotient(2 3) 3)"],
    ["ggd(4,6,8)", "gcd(4 6 8)"],
    ["0042+.5+5.", "sum(42 0.5 5)"],
    ["3E–4", "3E-4"],
    ["[1+\u00a02]∙x₁", "product(sum(1 2) x₁)"],
    ["√(1+cos(2", "root(sum(1 cos(2)) 2)"],
  ])("%s", (input, wanted) => expect(shape(input)).toBe(wanted));

  test.each([
    ["2,75", "2.75"],
    ["2.75", "2.75"],
    ["0.125", "0.125"],
    ["1,250", "1.250"],
    ["6.022E23", "6.022E23"],
    ["log(9;3)", "log(9 3)"],
    ["log(9,3)", "log(9.3 10)"],
  ])("Dutch %s", (input, wanted) => expect(shape(input, DUTCH)).toBe(wanted));

  test("the angle mode is written into the tree", () => {
    const degrees = { angle: "deg" };
    expect(shape("sin(20)", degrees)).toBe("sin(degrees(20))");
    expect(shape("sin(20°+5)", degrees)).toBe("sin(degrees(sum(20 5)))");
    expect(shape("acos(0)", degrees)).toBe("inDegrees(acos(0))");
    expect(shape("sin 20°", { angle: "rad" })).toBe("sin(degrees(20))");
  });

  test.each(["'", "′", "’", "´"])("%s marks a derivative", (prime) => {
    expect(shape(`f${prime}(2)`, WITH_F)).toBe("f'(2)");
    expect(shape(`f${prime}${prime}(x)`, WITH_F)).toBe("f''(x)");
  });

  test("only a name in the scope is a function, or longer than a letter", () => {
    expect(shape("f″(x)+g(x)", WITH_F)).toBe("sum(f''(x) product(g x))");
    const scope = { Ans1: "1", Ans12: "2" };
    expect(shape("2Ans12+Ans1", { scope })).toBe("sum(product(2 Ans12) Ans1)");
    expect(parse("Ans13", { scope }).exact).toBeUndefined();
  });

  test("an equals sign is read only on request", () => {
    expect(shape("y=2x", { allowEquation: true })).toBe(
      "equation(y product(2 x))",
    );
    expect(parse("y=2x").reason).toBe("unexpectedEquals");
    expect(parse("y=x=1", { allowEquation: true }).reason).toBe("secondEquals");
  });
});

describe("digits in groups of three", () => {
  test.each([
    ["1 000", "1000"],
    ["12 500", "12500"],
    ["1 000 000", "1000000"],
    ["1\u202f234\u00a0567\u2009890", "1234567890"],
    ["12 050.75", "12050.75"],
    ["0.000 000 25", "0.00000025"],
    ["1 000E3", "1000E3"],
    ["12 500/4", "quotient(12500 4)"],
    ["1 050/2 000", "quotient(1050 2000)"],
    ["2^1 000", "power(2 1000)"],
    ["log 1 000", "log(1000 10)"],
    ["1 000 1/2", "mixed(1000 1 2)"],
    ["2 1/1 000", "mixed(2 1 1000)"],
    ["1234 125/128", "mixed(1234 125 128)"],
  ])("%s is one number", (input, wanted) => expect(shape(input)).toBe(wanted));

  test.each([
    ["12 500,75", "12500.75"],
    ["0,000 001", "0.000001"],
  ])("Dutch %s", (input, wanted) => expect(shape(input, DUTCH)).toBe(wanted));

  test.each([
    ["log_2 128", "log(128 2)"],
    ["log_1.035 2", "log(2 1.035)"],
    ["log_2 1 024", "log(1024 2)"],
    ["sin^2 120", "power(sin(120) 2)"],
    ["tan^-1 100", "atan(100)"],
    ["sin^+2 120", "power(sin(120) 2)"],
    ["log_√2 128+1", "sum(log(128 root(2 2)) 1)"],
    ["log_³√2 128", "log(128 root(2 3))"],
    ["log₂^2 128+3", "sum(power(log(128 2) 2) 3)"],
    ["log_(1/2)^2 128", "power(log(128 quotient(1 2)) 2)"],
  ])("the index in %s takes no group", (input, wanted) =>
    expect(shape(input)).toBe(wanted),
  );

  test.each(["1 0000", "1234 567", "0 500", "1 00+1", "0.5 500", "log2 128"])(
    "%j is two numbers",
    (input) => expect(parse(input).reason).toBe("missingOperator"),
  );

  test("a Dutch point among the groups", () =>
    expect(parse("1.000 000", DUTCH).readings).toEqual([
      "1000000",
      "1,000 000",
    ]));
});

describe("ambiguous input", () => {
  test.each([
    ["8/4(1+1)", "(8/4)(1+1)", "8/(4(1+1))"],
    ["5+1/3x-2", "5+(1/3)x-2", "5+1/(3x)-2"],
    ["9÷3π", "(9÷3)π", "9÷(3π)"],
    [
      "1.00000000000000000001+5%",
      "1.00000000000000000001*(1+5%)",
      "1.00000000000000000001+(5%)",
    ],
    ["60+1E-400%", "60*(1+1E-400%)", "60+(1E-400%)"],
    ["60+15%", "60*(1+15%)", "60+(15%)"],
    ["3/4%*800", "(3/4)%*800", "3/(4%)*800"],
    ["5+7-10%", "(5+7)*(1-10%)", "5+7-(10%)"],
    ["4e5", "4E5", "4*e*5"],
    ["4e-5", "4E-5", "4*e-5"],
    ["e^3x+1", "e^(3x)+1", "e^3*x+1"],
    ["a^2x", "a^(2x)", "a^2*x"],
    ["cos 3x", "cos(3x)", "cos(3)*x"],
    ["cos x²", "cos(x²)", "cos(x)²"],
    ["cos π/3", "cos(π/3)", "cos(π)/3"],
    ["√x^2", "√(x^2)", "(√x)^2"],
    ["2x3", "2*3", "2x^3"],
    ["x3", "x*3", "x^3"],
    ["log3(9)", "log₃(9)", "log(3)*(9)"],
    ["2³√27", "2*³√27", "2³*√27"],
    ["1 1/2^2", "(1 1/2)^2", "(1+1/2^2)"],
    ["25,000", "25000", "25.000"],
    ["1,000 000", "1000000", "1.000 000"],
    ["log(1,024)", "log(1024)", "log(1.024)"],
    ["√(2,500)", "√(2500)", "√(2.500)"],
    ["1 200/400", "1200/400", "(1+200/400)"],
    ["-1 000 125/1 000", "-1000125/1000", "-(1 000+125/1000)"],
  ])("%s is %s or %s", (input, ...readings) => {
    expect(parse(input)).toMatchObject({ error: "ambiguous", readings });
    for (const reading of readings) expect(parse(reading).exact).toBeDefined();
  });

  test("a Dutch point before three digits", () => {
    expect(parse("2+1.250", DUTCH)).toMatchObject({
      position: { start: 2, end: 7 },
      readings: ["2+1250", "2+1,250"],
    });
  });
});

describe("errors", () => {
  test.each([
    ["3*/4", "missingOperand", 2, 3],
    ["(3))", "unopenedBracket", 3, 4],
    ["3 4+1", "missingOperator", 0, 3],
    ["1/2 1/3", "missingOperator", 2, 5],
    ["10%3+1", "missingOperator", 2, 4],
    ["1.2.3", "decimalMark", 0, 5],
    ["2,5", "straySeparator", 1, 2],
    ["max(1,000,500,2)", "thousandsSeparator", 4, 13],
    ["1+😀", "unknownCharacter", 2, 4],
    ["2sinh(1)", "unknownFunction", 1, 5],
    ["g'(1)", "unknownFunction", 0, 2],
    ["root(8)", "tooFewArguments", 0, 7],
    ["ln(8,2)", "tooManyArguments", 0, 7],
    ["ln⁻¹(2)", "noInverse", 0, 4],
  ])("%s: %s", (input, reason, start, end) => {
    const outcome = parse(input);
    expect(outcome).toMatchObject({
      error: "syntax",
      reason,
      position: { start, end },
    });
    expect(outcome.isUnfinished).toBeFalsy();
  });

  test.each(["round(π,2)", "round(√(2),2)", "gcd(4, 6)"])(
    "a comma does not separate in Dutch: %s",
    (input) => expect(parse(input, DUTCH).reason).toBe("decimalMark"),
  );

  test.each([
    "",
    "3+",
    "2^",
    "√",
    "cos",
    "cos(",
    "nCr(5",
    "|x",
    "2 1",
    "2 1/",
    "1 0",
    "1 000 00",
    "1 000 1/",
    "2⁻",
    "³lo",
    ".",
  ])("more typing can mend %j", (input) =>
    expect(parse(input).isUnfinished).toBe(true),
  );

  test("derivatives can be forbidden", () => {
    const options = { ...WITH_F, allowDerivatives: false };
    expect(parse("f'(1)", options).error).toBe("notAllowed");
    expect(shape("f(1)", options)).toBe("f(1)");
  });
});

describe("limits", () => {
  const depthOf = ({ args = [] }) =>
    1 + args.reduce((deepest, arg) => Math.max(deepest, depthOf(arg)), 0);

  test.each(["(", "√(", "-(", "2^(", "sin(", "√", "2^"])(
    "100 levels of %s are read and more are not",
    (opening) => {
      expect(parse(`${opening.repeat(100)}1`).exact).toBeDefined();
      expect(parse(`${opening.repeat(102)}1`).error).toBe("tooLarge");
    },
  );

  test.each(["+1", "-1", "*2", "/2", "÷2", "*2/3", "x"])(
    "a long chain of %s stays flat",
    (link) =>
      expect(depthOf(parse(`1${link.repeat(2400)}`).exact)).toBeLessThan(5),
  );

  test("long input is refused", () => {
    expect(parse("1".repeat(10_000)).exact).toBeDefined();
    expect(parse("1".repeat(10_001)).error).toBe("tooLarge");
    expect(parse(`3${"!".repeat(500)}`).error).toBe("tooLarge");
  });
});

describe("any text", () => {
  const pieces = [
    ..."0123.,; +-*/÷^²³⁻!%°()|=√½'_₂xefEπ",
    "sin",
    "log",
    "nCr",
    "000",
  ];
  const anyText = fc
    .array(fc.constantFrom(...pieces), { maxLength: 10 })
    .map((parts) => parts.join(""));
  const settings = { seed: 7, numRuns: 20_000 };

  test("gives a sound tree, or an error with a place in the text", () =>
    fc.assert(
      fc.property(anyText, fc.constantFrom("en", "nl"), (text, language) => {
        const { exact, position } = parse(text, { ...WITH_F, language });
        if (exact) return isExpr(exact);
        return position.start <= position.end && position.end <= text.length;
      }),
      settings,
    ));

  test("means the same in neutral notation", () =>
    fc.assert(
      fc.property(anyText, fc.constantFrom("en", "nl"), (text, language) => {
        const neutral = toNeutral(text, language);
        const { readings, name, ...direct } = parse(text, { language });
        const stored = parse(neutral, { language: "neutral" });
        expect(stored).toMatchObject(direct);
        expect(stored.readings).toEqual(
          readings?.map((each) => toNeutral(each, language)),
        );
      }),
      settings,
    ));
});

test("stored text follows a change of language", () => {
  const stored = toNeutral("round(2,5;1)+3.14", "nl");
  expect(fromNeutral(stored, "en")).toBe("round(2.5,1)+3.14");
  expect(fromNeutral(stored, "nl")).toBe("round(2,5;1)+3.14");
});

test.each([
  null,
  "1",
  { type: "number", text: "-1" },
  { type: "number", text: 1 },
  { type: "variable" },
  { type: "sum", args: [] },
  { type: "log", args: [{ type: "pi" }] },
  { type: "constructor", args: [{ type: "pi" }] },
  { type: "negate", args: [null] },
])("%j is no tree", (json) => expect(isExpr(json)).toBe(false));
