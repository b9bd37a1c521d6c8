import * as fc from "fast-check";
import {
  evaluate,
  isExpr,
  parse,
  resolve,
  toNeutral,
  toText,
} from "../index.js";
import { DEGREES, RADIANS, answer } from "../numbers/testing/answer.js";

const DUTCH = { ...DEGREES, language: "nl" };

describe("text with one meaning", () => {
  test.each([
    ["2.(45)", "27/11"],
    ["0.(05", "5/99"],
    ["0.58̅3̅", "289/495"],
    ["0.1̇42857̇", "1/7"],
    ["1.5(2+2)", "6"],
    ["10°30'+1°0′36″", "1151/100"],
    ["20°36''", "2001/100"],
    ["$2,500,000.50*2", "5000001"],
    ["√(1,000,000)", "1000"],
    ["round(1,234.56, 1)", "6173/5"],
    ["max(1,500,2)", "500"],
    ["sum(k, k, 1,100)", "5050"],
    ["3x4x5", "60"],
    ["1\u200b2\u202c+３", "15"],
    ["2\u20623", "6"],
    ["𝐬𝐢𝐧(30)", "1/2"],
    ["4+\n5\n*2\n", "14"],
    ["mod(-7.5,2)+min(3,√8,π)", "1/2+2√2"],
    ["cosec(30)+cot(45)", "3"],
  ])("%j is %s", (input, wanted) => expect(answer(input)).toBe(wanted));

  test.each([
    ["€ 1.299,50*2", "2599"],
    ["€ 12,- + € 3,50", "31/2"],
    ["3×€1.250,-", "3750"],
    ["12,-3", "9"],
    ["0.(3)", "1/3"],
    ["17.000.000", "17000000"],
    ["1,5.10³", "1500"],
    ["0.10^2", "1/100"],
    ["bgtan(1)+som(k;k;1;3)", "51"],
  ])("Dutch %j is %s", (input, wanted) => {
    expect(answer(input, DUTCH)).toBe(wanted);
    expect(
      answer(toNeutral(input, "nl"), { ...DEGREES, language: "neutral" }),
    ).toBe(wanted);
  });

  test("parse and resolve agree on which letters there are", () => {
    const options = { scope: { a: "5" }, variables: [] };
    expect(toText(parse("2x3+a", options).exact)).toBe("2*3+a");
    expect(toText(resolve("2x3+a", options).exact)).toBe("2*3+5");
  });

  test("an angle is its seconds over 3600", () => {
    const part = fc.nat(59);
    fc.assert(
      fc.property(fc.nat(720), part, part, (d, m, s) => {
        expect(answer(`${d}°${m}′${s}″*3600`)).toBe(`${3600 * d + 60 * m + s}`);
      }),
      { seed: 12 },
    );
  });

  test("minutes are degrees in either mode", () =>
    expect(answer("22°30′", RADIANS)).toBe("π/8"));
});

describe("text that is asked about or refused", () => {
  test.each([
    ["0.8(3)", DEGREES, ["0.83̅", "0.8*(3)"]],
    ["45°30", DEGREES, ["45°30′", "45°*30"]],
    ["45°30′20", DEGREES, ["45°30′20″", "45°30′*20"]],
    ["gcd(1,200, 3,600)", DEGREES, ["gcd(1200, 3600)", "gcd(1, 200, 3, 600)"]],
    ["2.(3)", DUTCH, ["2*(3)", "2,(3)"]],
    ["2.-3", DUTCH, ["2*-3", "2,-3"]],
    ["€20,- - €3", DUTCH, ["€20,00 - €3", "€20- - €3"]],
    ["sin(30⁰)", DEGREES, ["sin(30°)", "sin(30^0)"]],
    ["4.10^5", DUTCH, ["4*10^5", "4,10^5"]],
    ["round(2.345,2)", DUTCH, ["round(2345,2)", "round(2,345; 2)"]],
    ["1/2π+1/3π", DEGREES, ["(1/2)π+(1/3)π", "1/(2π)+1/(3π)"]],
    ["1/2(3-3)", DEGREES, ["(1/2)(3-3)"]],
  ])("%s", (input, options, readings) =>
    expect(evaluate(input, options)).toMatchObject({
      error: "ambiguous",
      readings,
    }),
  );

  test.each([
    ["125\n250", "lineBreak"],
    ["125⏎250", "lineBreak"],
    ["2\r\n1/3", "lineBreak"],
    ["7\t-3", "lineBreak"],
    ["4\n(2)", "lineBreak"],
    ["€5 €300", "missingOperator"],
    ["£5+€3", "currencies"],
    ["(20+10)°15", "missingOperator"],
    ["1/2π+", "unfinished"],
    ["6/0(1+2)", "divisionByZero"],
    ["5C2", "unknownName"],
    ["2<3", "unexpected"],
  ])("%j: %s", (input, reason) => expect(answer(input)).toBe(reason));

  test("an error after a mended part keeps its place", () =>
    expect(evaluate("1,000,000+*2").position).toEqual({ start: 10, end: 11 }));

  test("no reading leads to an error", () => {
    const pieces = [
      ..."0123.,;/^+%()x°e√²π ",
      "000",
      "10",
      "sin",
      "log",
      "max(",
    ];
    const anyText = fc.array(fc.constantFrom(...pieces), {
      minLength: 3,
      maxLength: 9,
    });
    let asked = 0;
    fc.assert(
      fc.property(
        anyText,
        fc.constantFrom(DEGREES, DUTCH),
        (parts, options) => {
          const { readings = [] } = evaluate(parts.join(""), options);
          asked += readings.length;
          return readings.every((text) => !evaluate(text, options).error);
        },
      ),
      { seed: 12, numRuns: 20_000 },
    );
    expect(asked).toBeGreaterThan(300);
  });
});

describe("lines", () => {
  const options = {
    ...RADIANS,
    allowEquation: true,
    allowInequality: true,
    allowRestriction: true,
  };

  test.each([
    ["-1 <= 2x < 3", "-1≤2x<3"],
    ["h=20t-5t² {0⩽t<=4", "h=20t-5t^2 {0≤t≤4}"],
    ["Integraal(cot(t),t,0.(3),40°30')", "integral(cot(t),t,0.(3),40°30′)"],
  ])("%s prints as %s", (input, wanted) => {
    const { exact } = parse(input, options);
    expect(isExpr(exact)).toBe(true);
    expect(toText(exact, options)).toBe(wanted);
    expect(parse(wanted, options).exact).toEqual(exact);
  });

  test.each([
    ["1<x>0", "relationChain"],
    ["1<x<2<3", "relationChain"],
    ["x {x=1}", "needsInequality"],
  ])("%s: %s", (input, reason) =>
    expect(parse(input, options).reason).toBe(reason),
  );

  test("integrals are off with derivatives, also in a stored tree", () => {
    const input = "1+integral(x,x,0,1)";
    for (const given of [input, parse(input).exact])
      expect(evaluate(given, { allowDerivatives: false }).error).toBe(
        "notAllowed",
      );
  });
});
