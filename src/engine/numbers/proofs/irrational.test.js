import {
  compare,
  derivativeAt,
  evaluate,
  findFeatures,
  solve,
} from "../../index.js";
import { answer, RADIANS } from "../testing/answer.js";

const NO_ANSWER = { noExactAnswer: true };

// This is 2, by an identity that the engine cannot prove.
const TWO = "(sin(atan(3)+2)-sin(atan(3))cos(2)-cos(atan(3))sin(2)+2)";

describe("a power of a negative number", () => {
  it.each([
    "√2+√3",
    "π^2+√2",
    "1/(1+π)",
    "e+e^√2",
    "π+ln(2)",
    "π/ln(2)",
    "ln(2)^2+ln(2)",
    "sin(1)^2",
    "1+cos(20°)",
  ])("is undefined for %s, which is known to be irrational", (exponent) =>
    expect(answer(`(-2)^(${exponent})`, RADIANS)).toBe("negativeBase"),
  );

  it.each([
    "π+e",
    "π*e",
    "1/(π+e)",
    "e+ln(2)",
    "ln(2)*ln(3)",
    "log(3,2)+log(5,3)",
    TWO,
  ])("has no answer for %s, which may be a fraction", (exponent) =>
    expect(answer(`(-2)^(${exponent})`, RADIANS)).toBe("noExactAnswer"),
  );
});

describe("x² with its exponent in disguise", () => {
  const square = `x^${TWO}`;

  it("does not lose the solution −1", () =>
    expect(solve(`${square}=1`, RADIANS)).toMatchObject(NO_ANSWER));

  it("is not called undefined left of 0", () => {
    expect(evaluate(`integral(${square},x,-2,-1)`, RADIANS)).toEqual(NO_ANSWER);
    expect(compare(square, `|x|^${TWO}`, RADIANS)).toEqual(NO_ANSWER);
  });

  it.each(["-1", "0"])("is not denied a derivative at %s", (at) =>
    expect(derivativeAt(square, at, RADIANS)).toEqual(NO_ANSWER),
  );

  it("has no end at 0, and keeps the features right of it", () => {
    const window = { ...RADIANS, from: -2, to: 2 };
    expect(findFeatures([`${square}-1`], window)).toMatchObject({
      features: [{ type: "zero", x: { value: 1 } }],
      isComplete: false,
    });
  });
});
