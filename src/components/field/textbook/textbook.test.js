import { parse } from "../../../engine/index.js";
import { translator } from "../../../language/i18n.js";
import { describeKey } from "../describeKey.js";
import { applyKey, isUnfinished } from "../editing.js";
import { lineAt } from "../line.js";
import { keyOf, typeKeys, TYPESET, withCaret } from "../testing/typeKeys.js";
import { framesOf } from "./geometry.js";
import { lineOutline } from "./lineOutline.js";
import { setLine } from "./setLine.js";

const rowsOf = (table) =>
  table
    .trim()
    .split("\n")
    .map((row) => row.split(" -> "));

test.each(
  rowsOf(`
1 fraction 3 plus 1 fraction 6 -> 1/3+1/6‸
2 power 3 plus 1 -> 2^3+1‸
1 fraction open x plus 1 close square -> 1/(x+1)²‸
2 mixed 1 fraction 3 -> 2 1/3‸
logBase 8 separator 2 -> log(8;2‸
fraction -> (‸)/()
fraction sign 5 plus sqrt 5 square minus 8 down 2 times 2 right -> (-5+√(5²−8))/(2×2)‸
fraction open 1 plus 2 close times 3 down 4 -> ((1+2)×3)/(4‸)
1 fraction fraction 2 down 3 -> 1/(2/(3‸))
x power up n plus 1 right plus 2 -> x^(n+1)+2‸
x power right n plus 1 right 2 -> x^(n+1)×2‸
x power n left right plus 1 -> x^(n+1‸)
1 fraction 3 down plus 1 -> 1/(3+1‸)
1 fraction 3 up plus 1 -> (1+1‸)/3
1 fraction 3 right x -> 1/3×x‸
1 fraction 3 right square -> (1/3)²‸
1 fraction 3 left left left left 2 plus -> 2+‸(1/3)
1 fraction 3 left left left left right right right right right -> 1/3‸
2 mixed 1 fraction 3 left left 1 -> 2 11‸/3
1 plus 2 left left fraction 3 -> 1/(3‸)+2
sqrt 8 right plus 1 -> √(8)+1‸
summation k square right right 1 right 9 right plus 1 -> sum(k²;k;1;9)+1‸
summation k separator separator 1 separator 9 close -> sum(k;k;1;9)‸
normalcdf 1 right 2 right 0 right 1 right -> normalcdf(1;2;0;1)‸
3 square square -> (3²)²‸
3 square power 2 -> (3²)^2‸
5 times timesTenTo 3 -> 5×10^3‸
timesTenTo 3 -> 10^3‸
pi timesTenTo 3 -> π×10^3‸
1 divide 2 timesTenTo 3 -> 1÷2E3‸
2 timesTenTo 3 timesTenTo 3 -> 2E3×10^3‸
4 0 degree 3 0 degree 1 5 degree -> 40°30′15″‸
fraction backspace -> ‸
summation backspace -> ‸
1 fraction backspace -> 1‸
1 fraction 2 left backspace -> 1‸(2)
sqrt 2 right left left backspace -> ‸2
`),
)("the keys %s give %s", (ids, expected) =>
  expect(withCaret(typeKeys(ids))).toBe(expected),
);

/** The items as text, with each place in braces after the kind of its owner. */
const sketch = ({ items }) =>
  items
    .map((item) =>
      item.places
        ? item.kind + item.places.map((place) => `{${sketch(place)}}`).join("")
        : item.text,
    )
    .join("");

test.each(
  rowsOf(`
-2x/3+1 -> -fraction{2x}{3}+1
(1+2)/(3) -> fraction{1+2}{3}
(1+2)^2/3 -> fraction{brackets{1+2}power{2}}{3}
1/2÷-3/4 -> fraction{1}{2}÷fraction{-3}{4}
2^3^4 -> 2power{3power{4}}
3x^2y -> 3xpower{2}y
√2/2 -> fraction{root{2}}{2}
|x-1|/2 -> fraction{bars{x-1}}{2}
sin 30/cos 30 -> fraction{sin 30}{cos 30}
log_2(8) -> loglowered{2}call{8}
2 1/3 -> 2mixed{1}{3}
6.02E23 -> 6.02tens{23}
1÷2E3 -> 1÷2E3
1/x {x>0} -> fraction{1}{x} {x>0}
()/(1+ -> fraction{}{1+}
6/2(1+2) -> 6/2brackets{1+2}
e^2x -> e^2x
3²^2 -> 3²^2
√f(x) -> √fbrackets{x}
/2/3 -> /2/3
`),
)("%s is drawn as %s", (text, expected) =>
  expect(sketch(lineOutline(text, true))).toBe(expected),
);

test("a line that the engine reads otherwise than its drawing is left flat", () => {
  expect(lineOutline("2^1 000", true)).toBeUndefined();
  expect(lineOutline("f′(2^1 000)", true)).toBeUndefined();
  expect(lineOutline("×2^1 000", false)).toBeUndefined();
  expect(lineOutline("1+".repeat(600), true)).toBeUndefined();
});

test("Ans is one name in the calculator, and 2E a product in a formula", () => {
  expect(sketch(lineOutline("√Ans+2E", false))).toBe("root{Ans}+2tens{}");
  expect(sketch(lineOutline("√Ans+2E", true))).toBe("root{A}ns+2E");
});

test.each(["()/()", "(1+)/(2)", "(1)/(.)", "sum(k;k;;)"])(
  "%s is unfinished, not wrong",
  (text) =>
    expect(isUnfinished(text, parse(text, { language: "neutral" }))).toBe(true),
);

test("a fault is marked where it is drawn", () => {
  const outline = lineOutline("1+(5)/(3-3)");
  const drawing = setLine(outline, {
    size: 20,
    language: "en",
    labelOf: () => "",
  });
  const [first, ...rest] = framesOf(drawing, { start: 7, end: 10 });
  expect(rest).toHaveLength(2);
  expect(first.y).toBeGreaterThan(drawing.height / 2);
});

const spokenBy = (ids, language) => {
  let line = lineAt("");
  return ids.split(" ").map((id) => {
    const key = keyOf(id);
    const done = applyKey(line, key, TYPESET);
    const said = describeKey(
      { key, line, done, field: TYPESET },
      { t: translator(language), language },
    );
    line = done?.line ?? line;
    return said;
  });
};

test("every place and move is spoken", () => {
  expect(
    spokenBy(
      "1 fraction 3 up down left right right right left up left left",
      "en",
    ),
  ).toEqual([
    "1",
    "fraction bar, denominator",
    "3",
    "numerator, 1",
    "denominator, 3",
    "3",
    "3",
    "end fraction",
    "End of line",
    "denominator, 3",
    "numerator, 1",
    "1",
    "before the fraction",
  ]);
  expect(spokenBy("x power 2 plus binompdf right", "nl")).toEqual([
    "x",
    "tot de macht, exponent",
    "2",
    "einde macht, plus",
    "binomiale kans op precies k, n, het aantal pogingen",
    "p, de kans op succes, leeg",
  ]);
});
