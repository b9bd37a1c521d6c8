import { derivativeNode } from "../trees/differentiate.js";
import { settleDerivative } from "./settleDerivative.js";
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
import { isFunction } from "../notation/calls.js";
import { treeOf } from "../notation/parse.js";
import { noteCopy, positionOf } from "../notation/places.js";
import { beginsWord } from "../notation/words.js";

const MAX_NODES = 50_000;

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
export const inlineScope = (tree, input, options, places) => {
  const { scope = {}, variables, allowDerivatives } = options;
  const definitions = new Map();
  let hasDerivative = false;

  const settled = (expr) => (hasDerivative ? settleDerivatives(expr) : expr);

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
    // Once it is the body of a derivative, its own f′(2) is out of reach.
    const definition = settled(checkSize(inline(read.exact, entry.parameter)));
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
    const position = positionOf(places, expr);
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
    noteCopy(places, inlined, expr);
    return inlined;
  };

  const inlined = inline(tree);
  if (definitions.size) checkSize(inlined);
  return settled(inlined);
};

const settleDerivatives = (expr) =>
  expr.type === "derivative"
    ? settleDerivative(expr)
    : mapArgs(expr, settleDerivatives);
