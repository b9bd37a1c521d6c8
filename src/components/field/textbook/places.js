// A place is a row of items that the caret can be in: `{ name, form, items,
// start, end }`. Its `form` says what holds it together in the text.

/** Nothing: the 3 of 1/3. An operator that is typed there ends it. */
export const BARE = "bare";
/** Brackets that are not drawn: the n+1 of x^(n+1). */
export const GROUPED = "grouped";
/** The signs of its owner: the argument of sin(x), the inside of |x|. */
export const ENCLOSED = "enclosed";
/** Nothing, and brackets would change its meaning: the parts of 2 1/3 and 2E3. */
export const DIGITS = "digits";

export const isEmpty = ({ items }) => items.length === 0;

export const isBracketed = ({ form }) => form === GROUPED || form === ENCLOSED;

const BINOMIAL = ["trials", "chance", "successes"];

/** The names of the arguments of each function that has more to say than "brackets". */
export const ARGUMENTS = {
  sqrt: ["radicand"],
  cbrt: ["radicand"],
  root: ["radicand", "index"],
  abs: ["bars"],
  log: [undefined, "base"],
  round: [undefined, "decimals"],
  nCr: ["total", "chosen"],
  nPr: ["total", "chosen"],
  binompdf: BINOMIAL,
  binomcdf: BINOMIAL,
  normalcdf: ["from", "to", "mean", "deviation"],
  invNorm: ["area", "mean", "deviation"],
  summation: ["term", "counter", "lower", "upper"],
  integral: ["integrand", "variable", "lower", "upper"],
};

/** The kind of item that a function is drawn as, once it has all those arguments. */
export const SHAPES = {
  sqrt: "root",
  cbrt: "root",
  root: "root",
  abs: "bars",
  log: "logarithm",
  summation: "summation",
  integral: "integral",
};

const SYMBOLS = {
  trials: "n",
  chance: "p",
  successes: "k",
  total: "n",
  chosen: "r",
  area: "p",
  mean: "μ",
  deviation: "σ",
};
const SHOWN_IN_WORDS = ["from", "to", "decimals"];

/** What the box of an empty place shows, if anything. */
export const labelOfPlace = (name, t) =>
  SHOWN_IN_WORDS.includes(name) ? t(`field.places.${name}`) : SYMBOLS[name];

const LEVELS = {
  numerator: 1,
  exponent: 1,
  index: 1,
  upper: 1,
  denominator: -1,
  base: -1,
  lower: -1,
};

/** 1 above the line, −1 below it, else 0. */
export const levelOf = ({ name }) => LEVELS[name] ?? 0;

/** A key fills these in, so they are not something that the pupil typed. */
export const isPrefilled = ({ name }) =>
  name === "counter" || name === "variable";

/** The closing brackets that the text leaves out at the end of `place`. */
export const missingClosers = ({ items }) => {
  const last = items.at(-1);
  if (!last?.places) return "";
  return missingClosers(last.places.at(-1)) + (last.missing ?? "");
};
