import { E, node, number, power, root } from "../expr.js";

const TEN = number("10");
const THREE = number("3");

/** Each trigonometric function, with its inverse. */
export const INVERSES = { sin: "asin", cos: "acos", tan: "atan" };

const INVERSE_TYPES = new Set(Object.values(INVERSES));

export const isInverse = (type) => INVERSE_TYPES.has(type);

export const ONE_ARGUMENT = { fewest: 1, most: 1 };
export const TWO_ARGUMENTS = { fewest: 2, most: 2 };
export const SEVERAL_ARGUMENTS = { fewest: 2, most: Infinity };

/** For each function that can be typed. */
export const ARGUMENT_COUNTS = {
  sin: ONE_ARGUMENT,
  cos: ONE_ARGUMENT,
  tan: ONE_ARGUMENT,
  asin: ONE_ARGUMENT,
  acos: ONE_ARGUMENT,
  atan: ONE_ARGUMENT,
  sqrt: ONE_ARGUMENT,
  cbrt: ONE_ARGUMENT,
  root: TWO_ARGUMENTS,
  abs: ONE_ARGUMENT,
  exp: ONE_ARGUMENT,
  ln: ONE_ARGUMENT,
  log: { fewest: 1, most: 2 },
  nCr: TWO_ARGUMENTS,
  nPr: TWO_ARGUMENTS,
  gcd: SEVERAL_ARGUMENTS,
  lcm: SEVERAL_ARGUMENTS,
  floor: ONE_ARGUMENT,
  ceil: ONE_ARGUMENT,
  round: { fewest: 1, most: 2 },
};

const DUTCH_NAMES = new Map([
  ["gcd", "ggd"],
  ["lcm", "kgv"],
]);

/** How a language writes the function `name`. Every language reads every spelling. */
export const spellingOf = (name, language) =>
  (language === "nl" && DUTCH_NAMES.get(name)) || name;

/** From each lower-case spelling to the function that it names. */
export const SPELLINGS = new Map([
  ...Object.keys(ARGUMENT_COUNTS).map((name) => [name.toLowerCase(), name]),
  ["arcsin", "asin"],
  ["arccos", "acos"],
  ["arctan", "atan"],
  ["wortel", "sqrt"],
  ...[...DUTCH_NAMES].map(([name, spelling]) => [spelling, name]),
]);

/** Known from other calculators. Read as a product of letters they would mislead. */
export const UNSUPPORTED =
  "sinh cosh tanh asinh acosh atanh sec csc cosec cot sgn sign min max mod".split(
    " ",
  );

const ofAngle = (name, args, angle) =>
  angle === "deg"
    ? node(name, { type: "degrees", args })
    : { type: name, args };

const toAngle = (name, args, angle) =>
  angle === "deg"
    ? node("inDegrees", { type: name, args })
    : { type: name, args };

/** The functions whose tree is not just their name with their arguments. */
const BUILDERS = {
  sin: ofAngle,
  cos: ofAngle,
  tan: ofAngle,
  asin: toAngle,
  acos: toAngle,
  atan: toAngle,
  log: (name, args) => node(name, args[0], args[1] ?? TEN),
  sqrt: (name, args) => root(args[0]),
  cbrt: (name, args) => root(args[0], THREE),
  exp: (name, args) => power(E, args[0]),
};

export const buildCall = (name, args, angle) =>
  BUILDERS[name]?.(name, args, angle) ?? { type: name, args };
