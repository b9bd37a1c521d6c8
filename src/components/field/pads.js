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

// Both calculator pads end in this block, so that no digit changes its row.
const ARITHMETIC = grid(`
  left  right  clear     backspace
  open  close  fraction  divide
  7     8      9         times
  4     5      6         minus
  1     2      3         plus
  0     point  sign      enter
`);

export const SIMPLE_PAD = pad({
  main: beside(
    [["answer"], ["mixed"], ["sqrt"], ["square"], ["pi"], ["percent"]],
    ARITHMETIC,
  ),
});

export const SCIENTIFIC_PAD = pad({
  main: beside(
    grid(`
      second     separator   answer
      abs        factorial   mixed
      square     power       sqrt
      sin        cos         tan
      ln         log         euler
      pi         timesTenTo  percent
    `),
    ARITHMETIC,
  ),
  second: beside(
    grid(`
      second  separator  answer
      nCr     nPr        round
      degree  root       cbrt
      asin    acos       atan
      exp     logBase    floor
      gcd     lcm        ceil
    `),
    ARITHMETIC,
  ),
});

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

const ALPHABET = grid(`
  a     b     c      d       e       f         backspace
  g     h     i      j       k       l         m
  n     o     p      q       r       s         t
  u     v     w      x       y       z         equals
  hide  left  right  digits  digits  capitals  enter
`);

const capitalise = (id) => (KEYS[id].isLiteral ? id.toUpperCase() : id);

/**
 * `letters` are the one or two variables that get a key on the first layer.
 * `hasPrime` is for a formula that can name functions, as in f′(x).
 */
export const formulaPad = (letters, hasPrime) => {
  const [first, second = first === "x" ? "y" : "x"] = letters;
  const controls = [
    ["functions", "letters", hasPrime ? "prime" : "degree"],
    ["hide", "left", "right"],
  ];
  return pad({
    main: beside(
      [
        [first, second, "equals"],
        ["square", "power", "sqrt"],
        ["pi", "euler", "abs"],
        ...controls,
      ],
      FORMULA_DIGITS,
    ),
    functions: beside(
      [
        ["sin", "cos", "tan"],
        ["asin", "acos", "atan"],
        ["ln", "log", "cbrt"],
        ...controls,
      ],
      FORMULA_DIGITS,
    ),
    letters: ALPHABET,
    capitals: ALPHABET.map((ids) => ids.map(capitalise)),
  });
};

/** The layer that shows after `key` was pressed on `layer`. */
export const layerAfter = (layer, key) => {
  const isTyping = layer === "letters" || layer === "capitals";
  if (key.layer === layer) return layer === "capitals" ? "letters" : "main";
  if (key.layer) return key.layer;
  return isTyping || key.action ? layer : "main";
};
