import { KEYS } from "./keys.js";

// A pad has one grid of key ids for each layer. An id that is repeated makes
// one wider key.

const grid = (text) =>
  text
    .trim()
    .split("\n")
    .map((line) => line.trim().split(/ +/));

const beside = (left, right) => left.map((ids, i) => [...ids, ...right[i]]);

const toRow = (ids) =>
  [...new Set(ids)].map((id) => ({
    key: KEYS[id],
    span: ids.lastIndexOf(id) - ids.indexOf(id) + 1,
  }));

const pad = (layers) =>
  Object.fromEntries(
    Object.entries(layers).map(([name, rows]) => [name, rows.map(toRow)]),
  );

// Both calculator pads have these keys, so that no digit changes its row.
const EDITING = grid("up down left right clear backspace")[0];

const ARITHMETIC = grid(`
  open  close  fraction  divide
  7     8      9         times
  4     5      6         minus
  1     2      3         plus
  0     point  sign      enter
`);

const ALPHABET = grid(`
  a     b     c      d       e       f         backspace
  g     h     i      j       k       l         m
  n     o     p      q       r       s         t
  u     v     w      x       y       z         equals
`);

const capitalise = (id) => (KEYS[id].isLiteral ? id.toUpperCase() : id);

const letterLayers = (rows) => ({
  letters: rows,
  capitals: rows.map((ids) => ids.map(capitalise)),
});

export const SIMPLE_PAD = pad({
  main: [
    ["answer", ...EDITING],
    ...beside(
      [["mixed"], ["sqrt"], ["square"], ["pi"], ["percent"]],
      ARITHMETIC,
    ),
  ],
});

const SCIENTIFIC = [
  ["second", ...EDITING],
  ...beside(
    grid(`
      list    letters     answer
      square  power       sqrt
      sin     cos         tan
      ln      log         separator
      pi      timesTenTo  mixed
    `),
    ARITHMETIC,
  ),
];

const SECOND = {
  square: "factorial",
  power: "root",
  sqrt: "cbrt",
  sin: "asin",
  cos: "acos",
  tan: "atan",
  ln: "exp",
  log: "logBase",
  separator: "equals",
  pi: "euler",
  timesTenTo: "percent",
  mixed: "degree",
  open: "abs",
  divide: "nCr",
  times: "nPr",
};

export const SCIENTIFIC_PAD = pad({
  main: SCIENTIFIC,
  second: SCIENTIFIC.map((ids) => ids.map((id) => SECOND[id] ?? id)),
  ...letterLayers([
    ...ALPHABET,
    ...grid(`
      open      close   fraction  divide  times  minus  plus
      capitals  digits  digits    left    right  clear  enter
    `),
  ]),
});

/** The key that 2nd puts in a place of the first layer, if that is another. */
export const secondKeyAt = ({ main, second }, row, column) => {
  const key = second?.[row][column].key;
  return key === main[row][column].key ? undefined : key;
};

/** What the list of functions offers, under its headings. */
export const FUNCTION_GROUPS = Object.fromEntries(
  Object.entries({
    chance: "nCr nPr binompdf binomcdf normalcdf invNorm",
    sums: "summation integral",
    numbers: "gcd lcm mod min max round roundTo floor ceil",
    angles: "sec csc cot",
  }).map(([group, ids]) => [group, ids.split(" ").map((id) => KEYS[id])]),
);

export const NUMBER_PAD = pad({
  main: grid(`
    open  close       fraction  7  8  9      backspace
    sqrt  power       times     4  5  6      minus
    pi    timesTenTo  percent   1  2  3      plus
    hide  left        right     0  0  point  enter
  `),
});

const FORMULA_DIGITS = grid(`
  open  close  fraction   backspace
  7     8      9          times
  4     5      6          minus
  1     2      3          plus
  0     point  separator  enter
`);

/**
 * `letters` are the one or two variables that get a key on the first layer.
 * `hasPrime` is for a formula that can name functions, as in f′(x).
 */
export const formulaPad = (letters, hasPrime) => {
  const [first, second = first === "x" ? "y" : "x"] = letters;
  return pad({
    main: beside(
      grid(`
        ${first}   ${second}  equals
        square     power      sqrt
        pi         euler      letters
        functions  up         hide
        left       down       right
      `),
      FORMULA_DIGITS,
    ),
    functions: grid(`
      sin        cos   tan      less       atMost      greater  atLeast
      asin       acos  atan     openBrace  closeBrace  abs      ${hasPrime ? "prime" : "percent"}
      ln         log   logBase  exp        cbrt        root     degree
      functions  up    hide     list       list        factorial  backspace
      left       down  right    digits     digits      digits   enter
    `),
    ...letterLayers([
      ...ALPHABET,
      ...grid("hide left right digits digits capitals enter"),
    ]),
  });
};

/** The layer that shows after `key` was pressed on `layer`. */
export const layerAfter = (layer, key) => {
  if (key.layer === layer) return layer === "capitals" ? "letters" : "main";
  if (key.layer) return key.layer;
  if (key.action)
    return ["list", "submit"].includes(key.action) ? "main" : layer;
  const isSpelling = layer === "letters" || layer === "capitals";
  return isSpelling && key.isLiteral ? layer : "main";
};
