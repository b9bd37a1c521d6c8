import { derivativeNode } from "../calculus/differentiate.js";
import { settleDerivative } from "../calculus/settleDerivative.js";
import {
  ZERO,
  contains,
  dependsOn,
  mapArgs,
  product,
  substitute,
  sum,
} from "../expr.js";
import { attempt, fail, spend } from "../outcome.js";
import { isFunction } from "./operands.js";
import { treeOf } from "./parse.js";
import { beginsWord } from "./words.js";

const MAX_NODES = 50_000;
// JSON on Hermes throws at a tree 256 deep. The rest is room for the result and its record.
const MAX_STORED_DEPTH = 230;

/** Functions that use each other twice over grow exponentially when written out. */
const checkSize = (expr) => {
  let count = 0;
  if (contains(expr, () => ++count > MAX_NODES))
    fail("tooLarge", { reason: "tooLong" });
  spend(count);
  return expr;
};

const applyBody = (body, parameter, order, argument) => {
  const value = order
    ? derivativeNode(body, parameter, order, argument)
    : substitute(body, { __proto__: null, [parameter]: argument });
  // A constant function of an undefined argument is still undefined.
  const isArgumentLost = !order && argument.args && !dependsOn(body, parameter);
  return isArgumentLost ? sum([value, product([ZERO, argument])]) : value;
};

/** Whether the letter at `position` may be the start of a function's name. */
const isWordInProgress = (input, position) => {
  const rest = position ? input.slice(position.start) : "";
  return rest.length > 0 && beginsWord(rest);
};

/** Writes out the names of `options.scope`, each of which is read once. */
const inlineScope = (tree, input, options, places) => {
  const { scope = {}, variables, allowDerivatives } = options;
  const definitions = new Map();
  let hasDerivative = false;

  const define = (name) => {
    if (definitions.get(name) === null) fail("circular", { name });
    if (definitions.has(name)) return definitions.get(name);
    definitions.set(name, null);
    const entry = scope[name];
    const source = isFunction(entry) ? entry.body : entry;
    const read = attempt(
      () => ({ exact: treeOf(source, { ...options, allowEquation: false }) }),
      Infinity,
    );
    if (!read.exact)
      fail(read.error === "ambiguous" ? "syntax" : read.error, {
        reason: "faultyDefinition",
        name,
      });
    const definition = checkSize(inline(read.exact, entry.parameter));
    definitions.set(name, definition);
    return definition;
  };

  const lookUp = (expr, parameter) => {
    const { name } = expr;
    if (name === parameter) return expr;
    if (isFunction(scope[name]))
      fail("syntax", { reason: "needsBrackets", name });
    if (scope[name] !== undefined) return define(name);
    if (!variables || variables.includes(name)) return expr;
    const position = places?.get(expr);
    const isUnfinished = isWordInProgress(input, position);
    return fail("syntax", {
      reason: "unknownName",
      name,
      position,
      isUnfinished,
    });
  };

  const apply = ({ name, order, args }, parameter) => {
    if (order && allowDerivatives === false) fail("notAllowed");
    if (!isFunction(scope[name]))
      fail("syntax", { reason: "unknownFunction", name });
    hasDerivative ||= order > 0;
    const argument = inline(args[0], parameter);
    return checkSize(
      applyBody(define(name), scope[name].parameter, order, argument),
    );
  };

  const inline = (expr, parameter) => {
    if (expr.type === "variable") return lookUp(expr, parameter);
    if (!expr.args) return expr;
    hasDerivative ||= expr.type === "derivative";
    const inlined =
      expr.type === "apply"
        ? apply(expr, parameter)
        : mapArgs(expr, (arg) => inline(arg, parameter));
    if (places?.has(expr)) places.set(inlined, places.get(expr));
    return inlined;
  };

  const inlined = inline(tree);
  if (definitions.size) checkSize(inlined);
  return hasDerivative ? settleDerivatives(inlined) : inlined;
};

const settleDerivatives = (expr) =>
  expr.type === "derivative"
    ? settleDerivative(expr)
    : mapArgs(expr, settleDerivatives);

const needsInlining = ({ type }) =>
  type === "variable" || type === "apply" || type === "derivative";

/**
 * The tree of `input` with the values and functions of `options.scope` written
 * out. If `options.variables` is given, any other letter is an error. `places`
 * is an optional map that receives the position of each node in the text.
 */
export const readInput = (input, options = {}, places) => {
  const tree = treeOf(input, options, places);
  const isPlain =
    (typeof input === "string" && !options.scope && !options.variables) ||
    !contains(tree, needsInlining);
  return isPlain ? tree : inlineScope(tree, input, options, places);
};

const isDeeperThan = (depth, { args }) => {
  if (!args) return false;
  for (const arg of args)
    if (depth === 0 || isDeeperThan(depth - 1, arg)) return true;
  return false;
};

/** As `readInput`, for a tree that the app keeps. */
export const resolve = (input, options) =>
  attempt(() => {
    const tree = readInput(input, options, options?.variables && new Map());
    if (isDeeperThan(MAX_STORED_DEPTH, tree))
      fail("tooLarge", { reason: "tooDeep" });
    return { exact: tree };
  });
