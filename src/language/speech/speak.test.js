import { Expr, compile, parse } from "../../engine/index.js";
import { speak } from "./speak.js";

const OPTIONS = {
  allowInequality: true,
  allowRestriction: true,
  allowEquation: true,
  scope: { f: { parameter: "x", body: "x" } },
};

const TABLE = `
-3 | negative 3 | min 3
5-(-3) | 5 minus open bracket negative 3 close bracket | 5 min haakje openen min 3 haakje sluiten
0.25 | 0 point 2 5 | 0 komma 2 5
1.05 | 1 point 0 5 | 1 komma 0 5
12000 | 12000 | 12000
3*10^-4 | 3 times 10 to the power negative 4, end power | 3 keer 10 tot de macht min 4, einde macht
3E-4 | 3 times 10 to the power negative 4, end power | 3 keer 10 tot de macht min 4, einde macht
1/2 | one half | een half
2/3 | two thirds | twee derde
3/4 | three quarters | drie vierde
20/3 | 20 over 3 | 20 gedeeld door 3
7/12 | 7 over 12 | 7 gedeeld door 12
-1/2 | negative one half | min een half
2½ | 2 and one half | 2 en een half
1/x+1 | 1 over x, plus 1 | 1 gedeeld door x, plus 1
1/(x+1) | the fraction 1 over x plus 1, end fraction | de breuk 1 gedeeld door x plus 1, einde breuk
½x | one half times x | een half keer x
1/(2x) | the fraction 1 over 2 x, end fraction | de breuk 1 gedeeld door 2 x, einde breuk
(1/x)/(x+1) | the fraction with numerator 1 over x, and denominator x plus 1, end fraction | de breuk met teller 1 gedeeld door x, en noemer x plus 1, einde breuk
√2 | the square root of 2 | wortel 2
2√2 | 2 times the square root of 2 | 2 keer wortel 2
√x+1 | the square root of x, end root, plus 1 | wortel x, einde wortel, plus 1
√(x+1) | the square root of x plus 1, end root | wortel x plus 1, einde wortel
(1+√5)/2 | the fraction 1 plus the square root of 5, end root, over 2, end fraction | de breuk 1 plus wortel 5, einde wortel, gedeeld door 2, einde breuk
∛5 | the cube root of 5 | de derdemachtswortel van 5
⁴√x | the fourth root of x | de vierdemachtswortel van x
root(x,12) | the root with index 12 of x | de wortel met index 12 van x
x² | x squared | x kwadraat
x³ | x cubed | x tot de derde
-x² | negative x squared | min x kwadraat
(-x)² | open bracket negative x close bracket squared | haakje openen min x haakje sluiten kwadraat
(x-1)² | open bracket x minus 1 close bracket squared | haakje openen x min 1 haakje sluiten kwadraat
2ˣ+1 | 2 to the power x, end power, plus 1 | 2 tot de macht x, einde macht, plus 1
2^(x+1) | 2 to the power x plus 1, end power | 2 tot de macht x plus 1, einde macht
eˣ | e to the power x | e tot de macht x
-3π | negative 3 pi | min 3 pi
π/2 | pi over 2 | pi gedeeld door 2
3π/2 | the fraction 3 pi over 2, end fraction | de breuk 3 pi gedeeld door 2, einde breuk
½π | one half pi | een half pi
1½π | one and a half pi | anderhalf pi
tan x | tangent of x | tangens van x
sin(10x) | sine of open bracket 10 x close bracket | sinus van haakje openen 10 x haakje sluiten
sin²x | sine squared of x | sinus kwadraat van x
sin⁻¹x | inverse sine of x | arcsinus van x
cos(20°) | cosine of 20 degrees | cosinus van 20 graden
ln x | natural log of x | natuurlijke logaritme van x
log x | log base 10 of x | logaritme met grondtal 10 van x
log₂8 | log base 2 of 8 | logaritme met grondtal 2 van 8
abs(x-2) | the absolute value of x minus 2, end absolute value | de absolute waarde van x min 2, einde absolute waarde
f(2) | f of 2 | f van 2
f′(x) | f prime of x | f accent van x
f″(x) | f double prime of x | f dubbel accent van x
5!+3% *x₁ | 5 factorial plus 3 percent times x 1 | 5 faculteit plus 3 procent keer x 1
gcd(4,6) | greatest common divisor of 4 and 6 | grootste gemene deler van 4 en 6
round(π,2) | rounding of pi to 2 decimal places | afronding van pi op 2 decimalen
x=1 | x equals 1 | x is 1
a+1/3 | a, plus one third | a plus één derde
0.(3)+1 | 0 point followed by repeating 3, end repeating, plus 1 | 0 komma met repeterend 3, einde repeterend, plus 1
sin(40°1′) | sine of 40 degrees 1 minute | sinus van 40 graden 1 minuut
sum(k,k,1,n)+1 | the sum from k equals 1 to n, of k, end sum, plus 1 | de som van k is 1 tot en met n, van k, einde som, plus 1
integral(x^2,x,0,1) | the integral from 0 to 1, of x squared, d x, end integral | de integraal van 0 tot 1, van x kwadraat, d x, einde integraal
binomcdf(9,p,2) | binomial probability with n equals 9, p equals p, k at most 2 | binomiale kans met n is 9, p is p, k hoogstens 2
normalcdf(1,2,0,3) | normal probability from 1, to 2, mean 0, standard deviation 3 | normale kans van 1, tot 2, gemiddelde 0, standaardafwijking 3
5t {0≤t<4} | 5 t, where 0 is less than or equal to t is less than 4 | 5 t, waarbij 0 is kleiner dan of gelijk aan t is kleiner dan 4
`;

test.each(
  TABLE.trim()
    .split("\n")
    .map((line) => line.split(" | ")),
)("%s", (input, en, nl) => {
  const { exact } = parse(input, OPTIONS);
  expect(speak(exact, { language: "en" })).toBe(en);
  expect(speak(exact, { language: "nl" })).toBe(nl);
});

test("a rounded value says so", () =>
  expect(speak(Expr.number("1.41"), { language: "nl", prefix: "≈" })).toBe(
    "ongeveer 1 komma 4 1",
  ));

const UNARY = [
  Expr.negate,
  (expr) => Expr.root(expr),
  (expr) => Expr.node("abs", expr),
  (expr) => Expr.node("sin", expr),
];
const BINARY = [
  (left, right) => Expr.sum([left, right]),
  Expr.difference,
  (left, right) => Expr.product([left, right]),
  Expr.quotient,
  Expr.power,
];

const treesWith = (operations) => {
  if (operations === 0) return [Expr.variable("x"), Expr.TWO, Expr.number("3")];
  const trees = treesWith(operations - 1).flatMap((tree) =>
    UNARY.map((make) => make(tree)),
  );
  for (let inLeft = 0; inLeft < operations; inLeft++)
    for (const left of treesWith(inLeft))
      for (const right of treesWith(operations - 1 - inLeft))
        trees.push(...BINARY.map((make) => make(left, right)));
  return trees;
};

test.each(["en", "nl"])(
  "in %s, different values never sound the same",
  (language) => {
    const values = new Map();
    const clashes = [];
    for (const tree of [0, 1, 2, 3].flatMap(treesWith)) {
      const words = speak(tree, { language }).replace(/,/g, "");
      const value = compile(tree)(0.83);
      const earlier = values.get(words) ?? value;
      if (Math.abs(value - earlier) > 1e-9 * (1 + Math.abs(value)))
        clashes.push(words);
      values.set(words, value);
    }
    expect(values.size).toBeGreaterThan(50_000);
    expect(clashes).toEqual([]);
  },
);
