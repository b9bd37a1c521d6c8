import { toDecimal } from "../index.js";
import { attempt, costOfLastAttempt } from "../outcome.js";
import { RADIANS, solved } from "../testing/answers.js";
import { searchSolutions, solve } from "./solve.js";

const DEGREES = { ...RADIANS, angle: "deg" };

const table = (rows) =>
  test.each(
    rows.map(([text, wanted, options]) => [
      text,
      wanted,
      { ...RADIANS, ...options },
    ]),
  )("%s gives %s", (text, wanted, options) =>
    expect(solved(text, options)).toBe(wanted),
  );

describe("sign tables prove what algebra cannot", () =>
  table([
    ["x^x=4", "x=2"],
    ["x^x=1/4", "x=-2"],
    ["e^x=x+1", "x=0"],
    ["e^x=x", "none"],
    ["sin(x)+cos(3x)=1.9", "none"],
    ["cos(x)=x", "≈0.7390851332"],
    ["(x-1)(x^3-x-1)=0", "1 or ≈1.324717957"],
    ["2^x=x^2", "≈-0.766664696 or 2 or 4"],
    ["ln(x)=sin(x)", "≈2.219107149"],
    ["(x+1)^60=x+3", "-2 or ≈0.01858369605"],
    ["1.001^x=x", "≈1.001001002 or ≈9123.12635"],
    ["normalcdf(-1E99,x,178,8)=0.9", "≈188.2524125"],
    ["100((1+r)^40-1)/r=9000", "≈0.03768578606"],
    ["binomcdf(40,p,25)=0.1", "≈0.728602797"],
    ["binomcdf(50,p,48)=0.1", "≈0.9893131998"],
    ["integral(k*x*(2-x),x,0,2)=1", "k=3/4"],
    ["integral(a/x-x,x,1,e)=1/2", "a=e^2/2"],
    ["invNorm(p)=1", "≈0.8413447461"],
    ["integral(2x+1,x,0,p)=6", "p=-3 or p=2"],
    ["integral(1/t,t,1,x)=2", "x=e^2"],
    ["binomcdf(10,p,3)=0.5", "≈0.3550999679"],
    ["|x^3-x-1|=x^3-x-1", "[≈1.324717957..)"],
  ]));

describe("a system that comes down to one equation", () =>
  table([
    [
      "y=2^x & y=x+3",
      "≈-2.862500371,≈0.1374996288 or ≈2.444907555,≈5.444907555",
    ],
    ["y=ln(x) & x+y=3 & z=x*y", "≈2.207940032,≈0.7920599684,≈1.748820912"],
    ["y=2^x & y=2x", "x=1,y=2 or x=2,y=4"],
    ["y=e^x & y=x", "none"],
    ["x^3+y=5 & y=x+0√(-x)", "none"],
  ]));

describe("a list that may go on says so", () =>
  table([
    [
      "tan(x)=x",
      "≈-7.725251837 or ≈-4.493409458 or 0 or ≈4.493409458 or ≈7.725251837 or …",
    ],
    ["x^x=1.2", "≈1.168812941 or …"],
  ]));

describe("within an interval", () =>
  table([
    ["sin(x)=0", "x=0 or x=π or x=2π", { from: 0, to: "2π" }],
    ["x^2=5", "none", { from: -2, to: 2 }],
    ["tan(x)=x", "≈4.493409458", { from: 1, to: 5 }],
    ["floor(x)=2", "many [2..3)", { from: 0, to: 5 }],
    ["mod(x,3)=1", "x=1 or x=4 or x=7", { from: 0, to: 7 }],
    ["sin(x)=1/3 {0≤x≤2π}", "x=asin(1/3) or x=π-asin(1/3)"],
    ["sin(x)=0 {0<x≤2π}", "x=π or x=2π"],
    ["x=6 {0<x/2<4}", "x=6"],
    ["x^3=-8 {1<x^2<9}", "x=-2"],
  ]));

describe("inequalities", () =>
  table([
    ["1<2x+3≤7", "many (-1..2]"],
    ["(x-3)^2≤0", "x=3"],
    ["x^2<0", "none"],
    ["1/x<2", "many (..0) or (1/2..)"],
    ["√(x+2)>x", "many [-2..2)"],
    ["min(x,3)<2", "many (..2)"],
    ["x^3>x+1", "(≈1.324717957..)"],
    ["x^2*(x-cos(x))≥0", "[0..0] or [≈0.7390851332..)"],
    ["(x^3-x-1)/(x^2-5)≥0", "(-√5..≈1.324717957] or (√5..)"],
    ["sin(x)<2", "many (..)"],
    ["sin(x)>1/2", "many"],
    ["sin(x)≥1/2", "many [30..150]", { ...DEGREES, from: 0, to: 360 }],
    // It also holds at scattered points left of 0.
    ["x^x<4", "unknown"],
  ]));

test("an exact end of a rounded set has its float too", () => {
  const [{ from }] = solve("(x^3-x-1)/(x-∛7)>0 {x>ln(2)}", RADIANS).roundedSet;
  expect(from.value).toBeCloseTo(Math.LN2, 12);
});

test("waves that take many steps to describe are still listed", () => {
  const { families } = solve("sin(20x)=cos(7x)", RADIANS).exact;
  expect(families.length).toBeGreaterThan(0);
});

test("the cosine rule ends in an angle in degrees", () => {
  const digitsOf = (tree) => toDecimal(tree, { digits: 4 }).text;
  const rule = "49=25+36−60cos(a)";
  const { families } = solve(rule, DEGREES).exact;
  expect(families.map(({ offset }) => digitsOf(offset))).toEqual([
    "78.46",
    "281.5",
  ]);
  const { solutions } = solve(rule, { ...DEGREES, from: 0, to: 180 }).exact;
  expect(solutions.map(({ a }) => digitsOf(a))).toEqual(["78.46"]);
});

test.each([
  ["+", "1.3"],
  ["-", "1.2"],
])("a solution a hair %s from halfway rounds to %s", (sign, wanted) => {
  const [{ value }] = solve(`x+e^x=1.25+e^1.25${sign}1E-20`, RADIANS).rounded;
  expect(value.toPrecision(2)).toBe(wanted);
});

test.each(["tan(x)=x", "(x+1)^60=x+3", "1000(1-(1+r)^-360)/r=200000"])(
  "%s is solved in short steps",
  (text) => {
    const steps = searchSolutions(text, RADIANS);
    let step;
    do {
      step = attempt(() => steps.next());
      expect(costOfLastAttempt()).toBeLessThan(50_000);
    } while (!step.done);
    expect(step.value.rounded.length).toBeGreaterThan(0);
  },
);

test.each([
  [["x>1", "x<2"], {}, { reason: "needsOneLine" }],
  [["x+y>1"], {}, { reason: "needsOneUnknown" }],
  [["x+y=1"], { unknown: "z" }, { reason: "needsUnknown" }],
  [["x=1"], { from: 2, to: 1 }, { reason: "emptyWindow", isInInterval: true }],
  [["x=1"], { from: "1+", to: 1 }, { error: "syntax", isInInterval: true }],
])("%j with %j is refused with its cause", (inputs, options, failure) => {
  expect(solve(inputs, { ...RADIANS, ...options })).toMatchObject(failure);
});
