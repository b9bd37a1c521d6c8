// Questions about the form of a tree.
import { contains } from "../expr.js";
import { spend } from "../outcome.js";

const isUnknown = ({ type }) =>
  type === "variable" || type === "parameter" || type === "derivative";

export const isConstant = (expr) => {
  spend();
  return expr.args ? !contains(expr, isUnknown) : !isUnknown(expr);
};

export const isWave = ({ type }) => type === "sin" || type === "cos";

export const isCount = ({ text }) => /^[1-9]\d*$/.test(text);
