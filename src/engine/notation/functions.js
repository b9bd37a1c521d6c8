// Every function that can be typed, in one table. One that has a `meaning` needs
// nothing else to be worked out, drawn, solved and differentiated.
import {
  E,
  TWO,
  difference,
  node,
  number,
  power,
  product,
  quotient,
  root,
  sum,
  ONE,
} from "../expr.js";
import * as Chances from "./distributions.js";
import * as Floats from "./floats.js";

const TEN = number("10");
const THREE = number("3");

const ofAngle = (args, type, angle) =>
  angle === "deg" ? node(type, { type: "degrees", args }) : { type, args };

const toAngle = (args, type, angle) =>
  angle === "deg" ? node("inDegrees", { type, args }) : { type, args };

/** (a + b ± |a − b|) / 2. Halving the list keeps the tree small. */
const extreme = (join) => {
  const meaning = (...args) => {
    if (args.length === 1) return args[0];
    const half = args.length >> 1;
    const a = meaning(...args.slice(0, half));
    const b = meaning(...args.slice(half));
    return quotient(join(sum([a, b]), node("abs", difference(a, b))), TWO);
  };
  return meaning;
};

const SEVERAL = [2, Infinity];

/**
 * By the type of its node, or by its name where it `isShorthand` for other nodes.
 *   count    the fewest and the most arguments; one if left out
 *   written  how English and Dutch write it, if not by this name
 *   also     more spellings. Every language reads every spelling
 *   build    its tree, if that is not just its name with its arguments
 *   float    its floating-point version, NaN where undefined
 *   meaning  the same value and domain in other nodes
 */
export const FUNCTIONS = {
  __proto__: null,
  sin: { build: ofAngle, float: Math.sin, inverse: "asin" },
  cos: { build: ofAngle, float: Math.cos, inverse: "acos" },
  tan: { build: ofAngle, float: Math.tan, inverse: "atan" },
  asin: { build: toAngle, float: Math.asin, also: ["arcsin", "bgsin"] },
  acos: { build: toAngle, float: Math.acos, also: ["arccos", "bgcos"] },
  atan: { build: toAngle, float: Math.atan, also: ["arctan", "bgtan", "bgtg"] },
  sec: { build: ofAngle, meaning: (x) => quotient(ONE, node("cos", x)) },
  csc: {
    build: ofAngle,
    also: ["cosec"],
    meaning: (x) => quotient(ONE, node("sin", x)),
  },
  cot: {
    build: ofAngle,
    also: ["cotan", "cotg"],
    meaning: (x) => quotient(node("cos", x), node("sin", x)),
  },
  sqrt: { isShorthand: true, build: (args) => root(args[0]), also: ["wortel"] },
  cbrt: { isShorthand: true, build: (args) => root(args[0], THREE) },
  exp: { isShorthand: true, build: (args) => power(E, args[0]) },
  root: { count: [2, 2] },
  abs: { float: Math.abs },
  ln: { float: Floats.ln },
  log: {
    count: [1, 2],
    build: (args) => node("log", args[0], args[1] ?? TEN),
    float: Floats.log,
  },
  nCr: { count: [2, 2], float: Floats.nCr },
  nPr: { count: [2, 2], float: Floats.nPr },
  gcd: { count: SEVERAL, written: { nl: "ggd" }, float: Floats.gcd },
  lcm: { count: SEVERAL, written: { nl: "kgv" }, float: Floats.lcm },
  floor: { float: Math.floor },
  ceil: { float: Math.ceil },
  round: { count: [1, 2], float: Floats.round },
  mod: {
    count: [2, 2],
    float: Floats.mod,
    meaning: (a, b) =>
      difference(a, product([b, node("floor", quotient(a, b))])),
  },
  min: { count: SEVERAL, float: Math.min, meaning: extreme(difference) },
  max: {
    count: SEVERAL,
    float: Math.max,
    meaning: extreme((a, b) => sum([a, b])),
  },
  binompdf: { count: [3, 3], float: Chances.binompdf },
  binomcdf: { count: [3, 3], float: Chances.binomcdf },
  normalcdf: { count: [2, 4], float: Chances.normalcdf },
  invNorm: { count: [1, 3], float: Chances.invNorm },
  summation: { count: [4, 4], written: { en: "sum", nl: "som" } },
  integral: { count: [4, 4], written: { nl: "integraal" } },
};

export const ONE_ARGUMENT = [1, 1];

export const countOf = (name) => FUNCTIONS[name].count ?? ONE_ARGUMENT;

export const takesAngle = (type) => FUNCTIONS[type]?.build === ofAngle;

const INVERSES = new Set(
  Object.values(FUNCTIONS).flatMap(({ inverse }) => inverse ?? []),
);

export const isInverse = (type) => INVERSES.has(type);

/** How a language writes the function `name`. */
export const spellingOf = (name, language) => {
  const written = FUNCTIONS[name]?.written;
  return written?.[language] ?? written?.en ?? name;
};

/** From each lower-case spelling to the function that it names. */
export const SPELLINGS = new Map(
  Object.entries(FUNCTIONS).flatMap(([name, { also = [] }]) =>
    [spellingOf(name, "en"), spellingOf(name, "nl"), ...also].map(
      (spelling) => [spelling.toLowerCase(), name],
    ),
  ),
);

/** Known from other calculators. Read as a product of letters they would mislead. */
export const UNSUPPORTED = [
  ..."sinh cosh tanh coth sech csch asinh acosh atanh".split(" "),
  ..."asec acsc acot arcsec arccsc arccot bgcot sgn sign normalpdf".split(" "),
];

export const buildCall = (name, args, angle) =>
  FUNCTIONS[name].build?.(args, name, angle) ?? { type: name, args };
