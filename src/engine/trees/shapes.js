// Questions about the form of a tree.
import { contains } from "../expr.js";
import { spend } from "../outcome.js";
import { FUNCTIONS } from "./functions.js";

const isUnknown = ({ type }) =>
  type === "variable" || type === "parameter" || type === "derivative";

export const isConstant = (expr) => {
  spend();
  return expr.args ? !contains(expr, isUnknown) : !isUnknown(expr);
};

export const holdsDerivative = (expr) =>
  contains(expr, ({ type }) => type === "derivative");

export const isWave = ({ type }) => type === "sin" || type === "cos";

export const isCount = ({ text }) => /^[1-9]\d*$/.test(text);

const SMOOTH = [
  "sum",
  "product",
  "negate",
  ...Object.keys(FUNCTIONS).filter((type) => !FUNCTIONS[type].guards),
];

const isPlainlySmooth = ({ type, args }) =>
  !args ||
  SMOOTH.includes(type) ||
  (type === "power" && (args[0].type === "e" || isCount(args[1])));

/** Other trees are defined and smooth everywhere. */
export const mayBeRough = (expr) =>
  !isConstant(expr) && contains(expr, (part) => !isPlainlySmooth(part));
