// The syntax tree is stored, so its shape is part of the storage format.
// docs/engine.md lists every type of node.
import { spend } from "./outcome.js";

export const node = (type, ...args) => ({ type, args });

/** `text` is an unsigned decimal with a point: "12", "0.50", "6.022E23". */
export const number = (text) => ({ type: "number", text });

export const variable = (name) => ({ type: "variable", name });

export const PI = { type: "pi" };
export const E = { type: "e" };
export const ZERO = number("0");
export const ONE = number("1");
export const TWO = number("2");

export const negate = (operand) => node("negate", operand);

export const integer = (value) =>
  value < 0 ? negate(number(`${-value}`)) : number(`${value}`);

export const sum = (terms) =>
  terms.length > 1 ? { type: "sum", args: terms } : (terms[0] ?? ZERO);

/** The operands that `trees` have once they are joined into one sum or product. */
export const flatten = (type, trees) => {
  const operands = [];
  for (const tree of trees)
    if (tree.type === type) operands.push(...tree.args);
    else operands.push(tree);
  return operands;
};

export const difference = (left, right) => sum([left, negate(right)]);

export const product = (factors) =>
  factors.length > 1 ? { type: "product", args: factors } : (factors[0] ?? ONE);

export const quotient = (numerator, denominator) =>
  node("quotient", numerator, denominator);

export const power = (base, exponent) => node("power", base, exponent);

export const root = (radicand, index = TWO) => node("root", radicand, index);

// The walks below use loops: Hermes allows only about 190 nested calls through
// a callback of map or some, which is less than the deepest input.
// They count their work, because shared parts can make a small tree a huge walk.
const NO_ARGS = [];
const STEPS_PER_ARG = 0.25;

export const mapArgs = (expr, change) => {
  if (!expr.args) return expr;
  spend(STEPS_PER_ARG * expr.args.length);
  const args = [];
  for (const arg of expr.args) args.push(change(arg));
  return { ...expr, args };
};

export const contains = (expr, test) => {
  if (test(expr)) return true;
  const { args } = expr;
  if (!args) return false;
  spend(STEPS_PER_ARG * args.length);
  for (let i = 0; i < args.length; i++)
    if (contains(args[i], test)) return true;
  return false;
};

export const sizeOf = ({ args }) => {
  if (!args) return 1;
  spend(STEPS_PER_ARG * args.length);
  let size = 1;
  for (const arg of args) size += sizeOf(arg);
  return size;
};

/** A sum or integral: [body, variable, from, to]. Its variable exists only in the body. */
export const isBinder = ({ type }) =>
  type === "summation" || type === "integral";

/** Whether any variable that is not bound passes `test(name)`. */
const hasFree = (expr, test) => {
  const { args } = expr;
  if (!args) return expr.type === "variable" && test(expr.name);
  spend(STEPS_PER_ARG * args.length);
  let first = 0;
  if (args.length === 4 && isBinder(expr)) {
    if (hasFree(args[0], (name) => name !== args[1].name && test(name)))
      return true;
    first = 2;
  }
  for (let i = first; i < args.length; i++)
    if (hasFree(args[i], test)) return true;
  return false;
};

export const dependsOn = (expr, name) => hasFree(expr, (it) => it === name);

/** The names of the free variables in `expr`, in order of first appearance. */
export const variablesOf = (expr) => {
  const names = new Set();
  hasFree(expr, (name) => {
    names.add(name);
    return false;
  });
  return [...names];
};

/** `name`, with subscripts added until it is none of `taken`. */
export const unusedName = (name, taken) =>
  taken.includes(name) ? unusedName(`${name}₁`, taken) : name;

const substituteInBinder = ({ type, args }, values) => {
  const [body, { name }, from, to] = args;
  const arriving = variablesOf(body)
    .filter((it) => it !== name)
    .flatMap((it) => (values[it] ? variablesOf(values[it]) : [it]));
  const bound = variable(unusedName(name, arriving));
  return node(
    type,
    substitute(body, { ...values, [name]: bound }),
    bound,
    substitute(from, values),
    substitute(to, values),
  );
};

/** Replaces each free variable that `values` names by that tree. */
export const substitute = (expr, values) => {
  if (!expr.args)
    return expr.type === "variable" ? (values[expr.name] ?? expr) : expr;
  return isBinder(expr)
    ? substituteInBinder(expr, values)
    : mapArgs(expr, (arg) => substitute(arg, values));
};

export const isSameTree = (left, right) => {
  if (left === right) return true;
  const { args = NO_ARGS } = left;
  const isSameNode =
    left.type === right.type &&
    left.text === right.text &&
    left.name === right.name &&
    left.order === right.order &&
    left.relations?.join() === right.relations?.join() &&
    args.length === (right.args?.length ?? 0);
  if (!isSameNode) return false;
  spend(STEPS_PER_ARG * args.length);
  for (let i = 0; i < args.length; i++)
    if (!isSameTree(args[i], right.args[i])) return false;
  return true;
};
