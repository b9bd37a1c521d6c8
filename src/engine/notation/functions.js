import { E, node, number, power, root } from "../expr.js";

const TEN = number("10");
const THREE = number("3");

/** Each trigonometric function, with its inverse. */
export const INVERSES = { sin: "asin", cos: "acos", tan: "atan" };

export const isInverse = (type) =>
  type === "asin" || type === "acos" || type === "atan";

/** The fewest and most arguments of each function that can be typed. */
export const ARGUMENT_COUNTS = {
  sin: [1, 1],
  cos: [1, 1],
  tan: [1, 1],
  asin: [1, 1],
  acos: [1, 1],
  atan: [1, 1],
  sqrt: [1, 1],
  cbrt: [1, 1],
  root: [2, 2],
  abs: [1, 1],
  exp: [1, 1],
  ln: [1, 1],
  log: [1, 2],
  nCr: [2, 2],
  nPr: [2, 2],
  gcd: [2, Infinity],
  lcm: [2, Infinity],
  floor: [1, 1],
  ceil: [1, 1],
  round: [1, 2],
};

/** From each lower-case spelling to the function that it names. */
export const SPELLINGS = new Map([
  ...Object.keys(ARGUMENT_COUNTS).map((name) => [name.toLowerCase(), name]),
  ["arcsin", "asin"],
  ["arccos", "acos"],
  ["arctan", "atan"],
  ["wortel", "sqrt"],
  ["ggd", "gcd"],
  ["kgv", "lcm"],
]);

/** Known from other calculators. Read as a product of letters they would mislead. */
export const UNSUPPORTED =
  "sinh cosh tanh asinh acosh atanh sec csc cosec cot sgn sign min max mod".split(
    " ",
  );

export const buildCall = (name, args, angle) => {
  const [first] = args;
  switch (name) {
    case "sqrt":
      return root(first);
    case "cbrt":
      return root(first, THREE);
    case "exp":
      return power(E, first);
    case "log":
      return node("log", first, args[1] ?? TEN);
  }
  if (angle === "deg" && INVERSES[name])
    return node(name, node("degrees", first));
  if (angle === "deg" && isInverse(name))
    return node("inDegrees", node(name, first));
  return { type: name, args };
};
