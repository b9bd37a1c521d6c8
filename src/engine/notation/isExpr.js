import { FUNCTIONS, ONE_ARGUMENT, countOf } from "./functions.js";

const MAX_DEPTH = 1000;
const NUMBER = /^\d+(\.\d+)?(E[+-]?\d+)?$/;

const TWO_ARGUMENTS = [2, 2];

const COUNTS = new Map([
  ...Object.keys(FUNCTIONS)
    .filter((name) => !FUNCTIONS[name].isShorthand)
    .map((name) => [name, countOf(name)]),
  ...Object.entries({
    log: TWO_ARGUMENTS,
    sum: [2, Infinity],
    product: [2, Infinity],
    negate: ONE_ARGUMENT,
    quotient: TWO_ARGUMENTS,
    power: TWO_ARGUMENTS,
    degrees: ONE_ARGUMENT,
    inDegrees: ONE_ARGUMENT,
    factorial: ONE_ARGUMENT,
    percent: ONE_ARGUMENT,
    mixed: [3, 3],
    recurring: TWO_ARGUMENTS,
    dms: [2, 3],
    equation: TWO_ARGUMENTS,
    inequality: [2, 3],
    restriction: TWO_ARGUMENTS,
    apply: ONE_ARGUMENT,
  }),
]);

const isName = (name) => typeof name === "string" && name !== "";

const isLeaf = ({ type, text, name }) => {
  if (type === "number") return typeof text === "string" && NUMBER.test(text);
  return type === "variable" ? isName(name) : type === "pi" || type === "e";
};

const isPlainNumber = ({ type, text }) =>
  type === "number" && !text.includes("E");

const bindsVariable = ({ args }) => args[1].type === "variable";

/** What some types of node ask beyond their number of arguments. */
const DEMANDS = {
  apply: ({ name, order }) => isName(name) && [0, 1, 2].includes(order),
  summation: bindsVariable,
  integral: bindsVariable,
  recurring: ({ args }) =>
    args.every(isPlainNumber) && !args[1].text.includes("."),
  dms: ({ args }) => args.every(isPlainNumber),
  inequality: ({ args, relations }) =>
    Array.isArray(relations) &&
    relations.length === args.length - 1 &&
    /^([<≤](,[<≤])?|[>≥](,[>≥])?)$/.test(relations.join()),
  restriction: ({ args }) => args[1].type === "inequality",
};

const isNode = (json, depth) => {
  if (!json || depth > MAX_DEPTH) return false;
  const { type, args } = json;
  if (args === undefined) return isLeaf(json);
  if (!COUNTS.has(type) || !Array.isArray(args)) return false;
  const [fewest, most] = COUNTS.get(type);
  if (args.length < fewest || args.length > most) return false;
  for (const arg of args) if (!isNode(arg, depth + 1)) return false;
  return DEMANDS[type]?.(json) ?? true;
};

/** Whether stored JSON is a tree that the engine can take. */
export const isExpr = (json) => isNode(json, 0);
