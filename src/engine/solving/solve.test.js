import { RADIANS, solved } from "../testing/answers.js";
import { solve } from "./solve.js";

const table = (rows) =>
  test.each(rows)("%s gives %s", (text, wanted) => {
    expect(solved(text)).toBe(wanted);
  });

describe("polynomials", () =>
  table([
    ["2x²−4x−3=0", "x=1-√10/2 or x=1+√10/2"],
    ["x²+4=0", "none"],
    ["x^4+x+1=0", "none"],
    ["x^4-10x^2+1=0", "x=-√2-√3 or x=√2-√3 or x=√3-√2 or x=√2+√3"],
    ["x^3-3x^2+3x=3", "x=1+∛2"],
    ["x^2-(π+1)x+π=0", "x=1 or x=π"],
    ["x^3-√2*x^2-x+√2=0", "x=-1 or x=1 or x=√2"],
    ["x^3+x=3√2", "x=√2"],
    ["x^3-3x=√2", "x=-√2 or x=(√2-√6)/2 or x=(√2+√6)/2"],
    [
      "x^4-3x^3+x^2-3x+1=0",
      "x=3/4+√13/4-√(6+6√13)/4 or x=3/4+√13/4+√(6+6√13)/4",
    ],
    ["x^500+x^250=2", "x=-1 or x=1"],
    ["0x=0", "many (..)"],
  ]));

describe("quotients", () =>
  table([
    ["(x²−9)/(x−3)=6", "none"],
    ["1/(x-x)=1", "none"],
    ["x/x=1", "many (..0) or (0..)"],
    ["x^0=1", "many (..0) or (0..)"],
  ]));

describe("roots and absolute values", () =>
  table([
    ["√(x+2)=x", "x=2"],
    ["√(x+1)+√(x+6)=√(4x+13)", "x=3"],
    ["√(x+√x)=2", "x=(9-√17)/2"],
    ["√x=2-x^2", "x=1"],
    ["√x=x^3-62", "x=4"],
    ["√(x+1)+√(x+6)+√(x+13)=9", "x=3"],
    ["√x+∛x=2", "x=1"],
    ["∛(x+7)-∛x=1", "x=-8 or x=1"],
    ["x^1.5=-8", "none"],
    ["√x+√(-x)=√x+√(-x)", "x=0"],
    ["√(x^2)=x", "many [0..)"],
    ["√(x+3-4√(x-1))+√(x+8-6√(x-1))=1", "many [5..10]"],
    ["|x-1|+|x+1|=2", "many [-1..1]"],
    ["|x-1|+|x-2|+|x-3|=|x-10|", "x=-2 or x=4"],
    ["|x^2-2|+|x^3-x-1|=x^3+x^2-x-3", "many [√2..)"],
    ["|x|+|x-x|=1", "x=-1 or x=1"],
    ["|x-1|=|2x+3|", "x=-4 or x=-2/3"],
  ]));

describe("exponentials and logarithms", () =>
  table([
    ["3^x=20", "x=log(20,3)"],
    ["3^(2x-1)=5^x", "x=log(3,9/5)"],
    ["4^x-5*6^x+4*9^x=0", "x=-2log(2,3/2) or x=0"],
    ["e^x+e^(-x)=4", "x=ln(2-√3) or x=ln(2+√3)"],
    ["x^2*2^x=2^(x+2)", "x=-2 or x=2"],
    ["e^x=-x^2", "none"],
    ["log(x,2)+log(2,x)=5/2", "x=√2 or x=4"],
    ["log(x+2,x)=2", "x=2"],
    ["log(9-2^x,2)=3-x", "x=0 or x=3"],
    ["ln(x)=ln(-x)", "none"],
    ["ln(x^2)=2ln(x)", "many (0..)"],
  ]));

describe("half an inverse function, whose double brings its argument back", () =>
  table([
    [
      "2sin(asin(sin(x)^2)/2)*cos(asin(sin(x)^2)/2)=1.5cos(x)",
      "many x=π/3+2πk or x=5π/3+2πk",
    ],
    [
      "2sin(asin(sin(x)^2)/2)*cos(asin(sin(x)^2)/2)=cos(x)^2",
      "many x=π/4+πk/2",
    ],
  ]));

describe("the unknown in the base and the exponent", () =>
  table([
    ["x^(ln(x))=e^4", "x=1/e^2 or x=e^2"],
    ["x^(log(x))=100x", "x=1/10 or x=100"],
    ["2^(ln(x))=x^2", "x=1"],
    ["x^√2=x", "x=0 or x=1"],
    ["x^(√x)=(√x)^x", "x=1 or x=4"],
    ["x^x=x", "x=-1 or x=1"],
    ["x^x=-x", "none"],
    // x = −1 solves both, and lies outside the range of x^x for x > 0.
    ["sin(2atan(x^x))=-1", "unknown"],
    ["cos(4atan(x^x))=-1", "1 or …"],
    ["(x^2-5x+5)^(x^2-9x+20)=1", "x=1 or x=2 or x=3 or x=4 or x=5"],
  ]));

describe("waves", () => {
  table([
    ["sin(x)=1/2", "many x=π/6+2πk or x=5π/6+2πk"],
    ["sin(k)^2=1/2", "many k=π/4+πn/2"],
    ["sin(5x)=sin(2x)", "many x=2πk/3 or x=π/7+2πk/7"],
    ["√3*sin(x)+cos(x)=√2", "many x=π/12+2πk or x=7π/12+2πk"],
    ["sin(x)=2cos(x)", "many x=atan(2)+πk"],
    ["(x-1)*x*sin(x)=0", "many x=1 or x=πk"],
    ["tan(x)*cos(x)=1", "none"],
    ["sin(x)+cos(x)=2", "none"],
    ["atan(x)=2", "none"],
    ["asin(x)=acos(x)", "x=√2/2"],
    ["sin(cos(x))=0", "many x=π/2+πk"],
    ["cos(sin(x))=0", "none"],
    ["sin(x)/√(4-x^2)=0", "x=0"],
    ["√(x-1)*√(10-x)*sin(x)=0", "x=1 or x=π or x=2π or x=3π or x=10"],
    ["sin(x)/x=0", "many"],
    ["|sin(x)|=sin(x)", "many"],
  ]);

  test("are solved in degrees when asked", () => {
    expect(solved("sin(x)=1/2", { ...RADIANS, angle: "deg" })).toBe(
      "many x=30+360k or x=150+360k",
    );
  });
});

describe("systems", () =>
  table([
    ["x+y=3 & x−y=1", "x=2,y=1"],
    ["x+y=7 & x²+y²=25", "x=3,y=4 or x=4,y=3"],
    ["x+2y=3 & 2x+4y=6", "many x=3-2y"],
    ["x+2y=3 & 2x+4y=7", "none"],
    ["x+y+z=1 & x-y=0", "many x=1/2-z/2,y=1/2-z/2"],
    ["x^2+y^2=25 & (x-1)^2+(y-1)^2=13", "x=3,y=4 or x=4,y=3"],
    ["1/x+1/y=5 & 1/x-1/y=1", "x=1/3,y=1/2"],
    ["x*y=2 & y*z=6 & x*z=3", "x=-1,y=-2,z=-3 or x=1,y=2,z=3"],
    ["2^(x+y)=8 & 3^(x-y)=9", "x=5/2,y=1/2"],
    ["log(x)+log(y)=2 & x-y=15", "x=20,y=5"],
    ["y=√x & y=x-2", "x=4,y=2"],
    ["x/y=1 & x+y=0", "none"],
    ["x/y=2 & x=2y", "many"],
    ["x^2+y^2=4 & 2x^2+2y^2=8", "many"],
    ["x^2=4 & x^3=8", "x=2"],
  ]));

describe("a list that may be incomplete is not given", () =>
  table(
    [
      "x^5+y^4=3 & x^3*y+y^5=7",
      "x!=6",
      "(x/|x|)^x=1",
      "x^2+y^2=0",
      "x^3+y^3=4 & x^2+y^2=3",
    ].map((text) => [text, "unknown"]),
  ));

test("a sum of many absolute values is solved stretch by stretch", () => {
  const terms = Array.from({ length: 30 }, (_, i) => `abs(x-${i})`);
  expect(solved(`${terms.join("+")}=225`)).toBe("many [14..15]");
  expect(solved(`${terms.join("+")}=495`)).toBe("x=-2 or x=31");
});

test("one equation needs no list around it", () =>
  expect(solve("2x=6", RADIANS).exact.solutions).toEqual([
    { x: { type: "number", text: "3" } },
  ]));

describe("huge input ends", () =>
  table([
    ["x^1000000=2", "x=-2^(1/1000000) or x=2^(1/1000000)"],
    ["x^1000000=x", "x=0 or x=1"],
    ["x^1000000+x=3", "≈-1.000001386 or ≈1.000000693"],
    ["(x+y+z)^500=1 & x=y", "unknown"],
  ]));

test.each([
  [["x=1", "x/0=1"], { error: "divisionByZero", index: 1 }],
  [["x=√(-1)"], { error: "domain", index: 0 }],
  [["x=1", "y+"], { error: "syntax", index: 1 }],
  [["x+1"], { reason: "needsEquals", isUnfinished: true }],
  [["2=2"], { reason: "needsUnknown" }],
  [[], { reason: "needsUnknown" }],
])("%j is refused with its cause", (inputs, failure) => {
  expect(solve(inputs, RADIANS)).toMatchObject(failure);
});
