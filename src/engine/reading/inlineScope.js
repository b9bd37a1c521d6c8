import { derivativeNode } from "../trees/differentiate.js";
import { settleDerivative } from "./settleDerivative.js";
import {
  ZERO,
  contains,
  dependsOn,
  isBinder,
  mapArgs,
  node,
  product,
  substitute,
  sum,
  unusedName,
  variable,
  variablesOf,
} from "../expr.js";
import { attempt, fail, spend } from "../outcome.js";
import { lowerAround, writeOut } from "../numbers/lower.js";
import { holdsDerivative } from "../trees/shapes.js";
import { failOnIntegral, isFunction } from "../notation/calls.js";
import { failSyntax } from "../notation/errors.js";
import { treeOf } from "../notation/parse.js";
import { noteCopy, positionOf } from "../notation/places.js";
import { beginsWord, wordAt } from "../notation/words.js";

const MAX_NODES = 50_000;
const NO_LOCALS = new Map();

/** Locals hide the scope: each maps a name to the leaf that stands for it. */
const localsOf = (entry) =>
  isFunction(entry)
    ? new Map([[entry.parameter, variable(entry.parameter)]])
    : NO_LOCALS;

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
    ? derivativeNode(lowerAround(body), parameter, order, lowerAround(argument))
    : substitute(body, { __proto__: null, [parameter]: argument });
  // A constant function of an undefined argument is still undefined.
  const isArgumentLost = !order && argument.args && !dependsOn(body, parameter);
  return isArgumentLost ? sum([value, product([ZERO, argument])]) : value;
};

/** Letters in a row that are all unknown, as in 15% of 80, are named together. */
const failOnUnknown = (name, position, input, isKnown) => {
  const rest = position ? input.slice(position.start) : "";
  const [word = ""] = /^[a-z]+/i.exec(rest) ?? [];
  const isUnfinished = rest.length > 0 && beginsWord(rest);
  const isUnknownAt = (letter, i) => !isKnown(letter) && !wordAt(word, i);
  if (isUnfinished || word.length < 2 || ![...word].every(isUnknownAt))
    fail("syntax", { reason: "unknownName", name, position, isUnfinished });
  const { start } = position;
  failSyntax(
    "unknownWord",
    { start, end: start + word.length },
    { name: word },
  );
};

/** Writes out the names of `options.scope`, each of which is read once. */
export const inlineScope = (tree, input, options, places) => {
  const { scope = {}, variables, allowDerivatives } = options;
  const definitions = new Map();
  let hasDerivative = false;
  let binderCount = 0;

  const settled = (expr) => (hasDerivative ? settleDerivatives(expr) : expr);

  const define = (name) => {
    if (definitions.get(name) === null) fail("circular", { name });
    if (definitions.has(name)) return definitions.get(name);
    definitions.set(name, null);
    const entry = scope[name];
    const source = isFunction(entry) ? entry.body : entry;
    const read = attempt(
      () => ({
        exact: treeOf(source, {
          ...options,
          allowEquation: false,
          allowInequality: false,
        }),
      }),
      Infinity,
    );
    if (!read.exact)
      fail(read.error === "ambiguous" ? "syntax" : read.error, {
        reason: "faultyDefinition",
        name,
      });
    // Once it is the body of a derivative, its own f′(2) is out of reach.
    const definition = settled(checkSize(inline(read.exact, localsOf(entry))));
    definitions.set(name, definition);
    return definition;
  };

  const lookUp = (expr, locals) => {
    const { name } = expr;
    if (locals.has(name)) return locals.get(name);
    if (isFunction(scope[name]))
      fail("syntax", { reason: "needsBrackets", name });
    if (scope[name] !== undefined) return define(name);
    if (!variables || variables.includes(name)) return expr;
    const isKnown = (it) => scope[it] !== undefined || variables.includes(it);
    return failOnUnknown(name, positionOf(places, expr), input, isKnown);
  };

  const apply = ({ name, order, args }, locals) => {
    if (order && allowDerivatives === false) fail("notAllowed");
    if (!isFunction(scope[name]))
      fail("syntax", { reason: "unknownFunction", name });
    hasDerivative ||= order > 0;
    const argument = inline(args[0], locals);
    return checkSize(
      applyBody(define(name), scope[name].parameter, order, argument),
    );
  };

  /** The variable gets its name last, so that it catches no letter that a definition brings in. */
  const bind = (expr, locals) => {
    const [body, { name }, ...bounds] = expr.args;
    if (expr.type === "integral" && allowDerivatives === false)
      failOnIntegral(positionOf(places, expr));
    const standIn = variable(`#${++binderCount}`);
    const inner = inline(body, new Map(locals).set(name, standIn));
    const taken = [...variablesOf(inner), ...locals.keys()];
    const bound = variable(unusedName(name, taken));
    return node(
      expr.type,
      substitute(inner, { [standIn.name]: bound }),
      bound,
      ...bounds.map((it) => inline(it, locals)),
    );
  };

  const inlineArgs = (expr, locals) => {
    if (expr.type === "apply") return apply(expr, locals);
    return isBinder(expr)
      ? bind(expr, locals)
      : mapArgs(expr, (arg) => inline(arg, locals));
  };

  const inline = (expr, locals) => {
    if (expr.type === "variable") return lookUp(expr, locals);
    if (!expr.args) return expr;
    hasDerivative ||= expr.type === "derivative";
    const inlined = inlineArgs(expr, locals);
    noteCopy(places, inlined, expr);
    return inlined;
  };

  const inlined = inline(tree, NO_LOCALS);
  if (definitions.size) checkSize(inlined);
  return settled(inlined);
};

const settleDerivatives = (expr) => {
  if (expr.type === "derivative") return settleDerivative(expr);
  const terms =
    expr.type === "summation" && holdsDerivative(expr) && writeOut(expr);
  return terms ? settleDerivatives(terms) : mapArgs(expr, settleDerivatives);
};
