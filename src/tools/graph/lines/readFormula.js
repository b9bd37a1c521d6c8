import { refuse } from "../../../components/answers/refuse.js";
import { Expr, parse } from "../../../engine/index.js";
import { linearParts, rootOf } from "./linear.js";

const USUAL_FUNCTIONS = ["f", "g", "h"];
const X = Expr.variable("x");
const WHOLE_LINE = {
  allowEquation: true,
  allowInequality: true,
  allowRestriction: true,
};

export const applied = (name, order, letter = "x") => ({
  type: "apply",
  name,
  order,
  args: [Expr.variable(letter)],
});

/** Parses `text`. After f is deleted, f(x) must not quietly become a slider times x. */
export const readTree = (text, options) => {
  const outcome = parse(text, options);
  const letters = outcome.exact ? Expr.variablesOf(outcome.exact) : [];
  const name = USUAL_FUNCTIONS.find(
    (each) =>
      letters.includes(each) &&
      new RegExp(`${each}\\s*\\(`).test(text.replace(/log/gi, "")),
  );
  return name ? { error: "syntax", reason: "unknownFunction", name } : outcome;
};

const withHeading = (failure, heading) => ({
  ...failure,
  readings: failure.readings?.map(
    (reading) => heading + reading.slice(heading.length),
  ),
});

/** The x of the upright line `expr` = 0. */
const uprightOf = (expr) => {
  const parts = Expr.dependsOn(expr, "x") && linearParts(expr, "x");
  return parts ? rootOf(parts) : undefined;
};

/** 2x + 3y = 12 gives y. It is `upright` without a y, or while a slider makes `yFactor` 0. */
const solveForY = (equation) => {
  const difference = Expr.difference(...equation.args);
  const parts = linearParts(difference, "y");
  if (!parts) return undefined;
  const { factor, rest } = parts;
  if (!Expr.dependsOn(difference, "y"))
    return uprightOf(rest) && { upright: uprightOf(rest) };
  if (!Expr.dependsOn(factor, "x"))
    return {
      written: rootOf(parts),
      yFactor: factor,
      upright: uprightOf(rest),
    };
  // xy = 12 is all of y = 12/x, but xy = x also holds on an upright line.
  const constant = rest.type === "negate" ? rest.args[0] : rest;
  return Number(constant.text) > 0 ? { written: rootOf(parts) } : undefined;
};

const meaningOf = (tree, { heading }) => {
  if (tree.type === "equation") return heading ? undefined : solveForY(tree);
  if (Expr.dependsOn(tree, "y")) return undefined;
  if (tree.type !== "inequality") return { written: tree };
  return !heading && Expr.dependsOn(tree, "x")
    ? { inequality: tree }
    : undefined;
};

const restrictedMeaningOf = (tree, line) => {
  if (tree.type !== "restriction") return meaningOf(tree, line);
  const [formula, bounds] = tree.args;
  const { written } = meaningOf(formula, line) ?? {};
  return written && !Expr.dependsOn(bounds, "y")
    ? { written: Expr.node("restriction", written, bounds) }
    : undefined;
};

/** The line as it is read aloud: in its own letters, with a left side. */
const formulaOf = (tree, line) => {
  const { name, parameter, output, isQuantity } = line;
  if (tree.type === "restriction")
    return { ...tree, args: [formulaOf(tree.args[0], line), tree.args[1]] };
  if (["equation", "inequality"].includes(tree.type)) return tree;
  const left = isQuantity ? Expr.variable(output) : applied(name, 0, parameter);
  return Expr.node("equation", left, tree);
};

// A word without brackets or a prime after it. The E of 2E3 is passed over.
const BARE_WORD = /\dE[-−+]?\d|[a-zA-Z]+(?![a-zA-Z]|\s*[('’′″])/g;

/** Beside TO = 20q and TK = 5q + 90, the body TO − TK means TO(q) − TK(q). */
const withCalls = (line, lines) =>
  line.body.replace(BARE_WORD, (word) => {
    const used = lines.find(
      ({ name, output }) => name === word && output === word,
    );
    return used && word !== line.output ? `${word}(${used.parameter})` : word;
  });

/** In "cost = 5 × hours", the word is no product of five sliders. */
const spellsWord = (typed, { body, output }) =>
  output.length > 3 &&
  body
    .match(/[a-z]{3,}/gi)
    ?.some((word) =>
      [...word].every((it) => it === "e" || Expr.dependsOn(typed, it)),
    );

/** Why `typed` is nothing that can be drawn. */
const faultOf = (typed, { heading }) => {
  const hasY = Expr.dependsOn(typed, "y");
  if (heading) return "notAFunction";
  if (typed.type === "equation") return hasY ? "isolateY" : "twoSides";
  return typed.type === "inequality" && hasY ? "region" : "notAFunction";
};

/**
 * A line's `failure`, or its `formula` and what it stands for, with x across: a
 * function as `written`, an `upright` line or an `inequality`. `typed` is its
 * tree in its own letters, also where that means none of these.
 */
export const readFormula = (line, lines, options) => {
  const { body, heading, parameter, output, isQuantity, takenName } = line;
  if (takenName)
    return { failure: refuse("graph.errors.nameTaken", { name: takenName }) };
  const text = withCalls(line, lines);
  const outcome = readTree(text, { ...options, ...WHOLE_LINE });
  const typed = outcome.exact;
  if (!typed) {
    const position = text === body ? outcome.position : undefined;
    return { failure: { ...withHeading(outcome, heading), position } };
  }
  if (spellsWord(typed, line))
    return { failure: refuse("graph.errors.oneLetter") };
  const isMixed =
    (parameter !== "x" && Expr.dependsOn(typed, "x")) ||
    (isQuantity && Expr.dependsOn(typed, output));
  const meaning =
    !isMixed &&
    restrictedMeaningOf(Expr.substitute(typed, { [parameter]: X }), line);
  return meaning
    ? { ...meaning, typed, formula: formulaOf(typed, line) }
    : {
        typed,
        failure: refuse(`graph.errors.${faultOf(typed, line)}`, {
          name: parameter,
        }),
      };
};
