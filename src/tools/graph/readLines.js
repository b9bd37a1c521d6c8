import { Expr, parse } from "../../engine/index.js";

const HEADING = /^\s*(?:y|([a-df-wzA-DF-Z])\s*\(\s*([a-df-zA-DF-Z])\s*\))\s*=/;
const USUAL_FUNCTIONS = ["f", "g", "h"];
const X = Expr.variable("x");

/** Splits off "y =" or "f(x) =". Spaces replace it, so that positions hold. */
const splitHeading = (text) => {
  const [heading = "", name, parameter = "x"] = HEADING.exec(text) ?? [];
  const body = " ".repeat(heading.length) + text.slice(heading.length);
  return { heading, typedName: name, parameter, body };
};

/** A line takes the name in its heading, unless another line has that name. */
const nameLines = (functions) => {
  const taken = new Set(functions.map(({ name }) => name));
  return functions.map((entry) => {
    const { typedName = entry.name, ...parts } = splitHeading(entry.expr);
    const isNameFree = typedName === entry.name || !taken.has(typedName);
    taken.add(typedName);
    return {
      ...parts,
      entry,
      name: isNameFree ? typedName : entry.name,
      takenName: isNameFree ? undefined : typedName,
      isBlank: parts.body.trim() === "",
    };
  });
};

const refusal = (reason, name) => ({ error: "syntax", reason, name });

/** After f is deleted, f(x) must not quietly become a slider times x. */
const missingFunction = (text, letters) =>
  USUAL_FUNCTIONS.find(
    (name) =>
      letters.includes(name) &&
      new RegExp(`${name}\\s*\\(`).test(text.replace(/log/gi, "")),
  );

const withHeading = (failure, heading) => ({
  ...failure,
  readings: failure.readings?.map(
    (reading) => heading + reading.slice(heading.length),
  ),
});

/** The tree of a formula in x as it was written, or its failure. */
const readFormula = ({ body, heading, parameter, takenName }, options) => {
  if (takenName) return { failure: refusal("nameTaken", takenName) };
  const outcome = parse(body, { ...options, allowEquation: true });
  if (!outcome.exact) return { failure: withHeading(outcome, heading) };
  const letters = Expr.variablesOf(outcome.exact);
  const isForeign = (name) => name !== parameter && letters.includes(name);
  if (outcome.exact.type === "equation" || isForeign("y") || isForeign("x"))
    return { failure: refusal("notAFunction", parameter) };
  const missing = missingFunction(body, letters);
  if (missing) return { failure: refusal("unknownFunction", missing) };
  return { written: Expr.substitute(outcome.exact, { [parameter]: X }) };
};

const readCoordinate = (text, options) => {
  if (text.trim() === "") return {};
  const outcome = parse(text, options);
  if (!outcome.exact) return { failure: outcome };
  const missing = missingFunction(text, Expr.variablesOf(outcome.exact));
  if (missing) return { failure: refusal("unknownFunction", missing) };
  return { written: outcome.exact };
};

// A faulty line keeps its name, so that the lines that use it can say so.
const scopeOf = (lines) =>
  Object.fromEntries(
    lines
      .filter(({ isBlank }) => !isBlank)
      .map(({ name, written }) => [
        name,
        { parameter: "x", body: written ?? "" },
      ]),
  );

/**
 * Everything that does not depend on the sliders' values: the `lines` and
 * `points` as written, the `letters` that need a slider, and the engine's
 * `options` with the functions in scope.
 */
export const readLines = ({ functions, points, angle, allowDerivatives }) => {
  const named = nameLines(functions);
  const plain = { language: "neutral", angle, allowDerivatives };
  const naming = { ...plain, scope: scopeOf(named) };
  const lines = named.map((line) => ({
    entry: line.entry,
    name: line.name,
    parameter: line.parameter,
    hasHeading: line.heading !== "",
    isBlank: line.isBlank,
    ...(line.isBlank ? {} : readFormula(line, naming)),
  }));
  const readPoints = points.map((entry) => ({
    entry,
    x: readCoordinate(entry.x, naming),
    y: readCoordinate(entry.y, naming),
  }));
  const letters = [...lines, ...readPoints.flatMap(({ x, y }) => [x, y])]
    .flatMap(({ written }) => (written ? Expr.variablesOf(written) : []))
    .filter((letter) => letter !== "x" && letter !== "y");
  return {
    lines,
    points: readPoints,
    letters: [...new Set(letters)],
    options: { ...plain, scope: scopeOf(lines) },
  };
};
