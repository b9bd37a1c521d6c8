import {
  ARGUMENT_COUNTS,
  ONE_ARGUMENT,
  SEVERAL_ARGUMENTS,
  TWO_ARGUMENTS,
} from "./functions.js";

const MAX_DEPTH = 1000;
const NUMBER = /^\d+(\.\d+)?(E[+-]?\d+)?$/;

const { sqrt, cbrt, exp, ...FUNCTION_NODES } = ARGUMENT_COUNTS;

const COUNTS = new Map(
  Object.entries({
    ...FUNCTION_NODES,
    log: TWO_ARGUMENTS,
    sum: SEVERAL_ARGUMENTS,
    product: SEVERAL_ARGUMENTS,
    negate: ONE_ARGUMENT,
    quotient: TWO_ARGUMENTS,
    power: TWO_ARGUMENTS,
    degrees: ONE_ARGUMENT,
    inDegrees: ONE_ARGUMENT,
    factorial: ONE_ARGUMENT,
    percent: ONE_ARGUMENT,
    mixed: { fewest: 3, most: 3 },
    equation: TWO_ARGUMENTS,
    apply: ONE_ARGUMENT,
  }),
);

const isName = (name) => typeof name === "string" && name !== "";

const isLeaf = ({ type, text, name }) => {
  if (type === "number") return typeof text === "string" && NUMBER.test(text);
  return type === "variable" ? isName(name) : type === "pi" || type === "e";
};

const isNode = (json, depth) => {
  if (!json || depth > MAX_DEPTH) return false;
  const { type, args, name, order } = json;
  if (args === undefined) return isLeaf(json);
  if (!COUNTS.has(type) || !Array.isArray(args)) return false;
  if (type === "apply" && !(isName(name) && [0, 1, 2].includes(order)))
    return false;
  const { fewest, most } = COUNTS.get(type);
  for (const arg of args) if (!isNode(arg, depth + 1)) return false;
  return args.length >= fewest && args.length <= most;
};

/** Whether stored JSON is a tree that the engine can take. */
export const isExpr = (json) => isNode(json, 0);
