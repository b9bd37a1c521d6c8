import { refuse } from "../../../components/answers/refuse.js";
import { Expr } from "../../../engine/index.js";
import { splitHeading } from "./heading.js";
import { readFormula, readTree } from "./readFormula.js";

/** A line takes the name in its heading, unless another line has that name. */
const nameLines = (functions) => {
  const taken = new Set(functions.map(({ name }) => name));
  return functions.map((entry) => {
    const { typedName = entry.name, ...parts } = splitHeading(entry);
    const isNameFree = typedName === entry.name || !taken.has(typedName);
    taken.add(typedName);
    return {
      ...parts,
      entry,
      name: isNameFree ? typedName : entry.name,
      // Two pieces of one graph can both begin with "h =".
      takenName: isNameFree || parts.isQuantity ? undefined : typedName,
      isBlank: parts.body.trim() === "",
    };
  });
};

const readCoordinate = (text, options) => {
  if (text.trim() === "") return {};
  const outcome = readTree(text, options);
  return outcome.exact ? { written: outcome.exact } : { failure: outcome };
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

/** Whether the line has a letter of its own across. */
export const varies = ({ typed, parameter }) =>
  Boolean(typed) && Expr.dependsOn(typed, parameter);

/** The letters of a line or coordinate that need a slider. */
export const slidersOf = ({ typed, written, failure, parameter }) =>
  (failure ? [] : Expr.variablesOf(typed ?? written ?? Expr.ZERO)).filter(
    (letter) => !["x", "y", parameter].includes(letter),
  );

const axesOf = ({ parameter = "x", output = "y" } = {}) => ({
  x: parameter,
  y: output,
});

/** A line without a letter across gets its sense from the others: t = 3 stands upright beside h = 5t. */
const placeLine = (line, axes, letters) => {
  const { written, output, isQuantity, hasParameter } = line;
  if (!written || varies(line) || hasParameter)
    return { ...line, axes: axesOf(line) };
  if (!isQuantity) return { ...line, axes };
  const flat = { ...line, written: undefined, axes };
  if (output === axes.x) return { ...flat, upright: written };
  if (letters.includes(output))
    return {
      ...flat,
      failure: refuse("graph.errors.isSlider", { name: output }),
    };
  return { ...line, axes: { ...axes, y: output } };
};

/**
 * Everything that does not depend on the sliders' values: the `lines` and
 * `points` as written, the `letters` that need a slider, the letters on the
 * `axes`, and the engine's `options` with the functions in scope.
 */
export const readLines = ({ functions, points, angle, allowDerivatives }) => {
  const named = nameLines(functions);
  const plain = { language: "neutral", angle, allowDerivatives };
  const naming = { ...plain, scope: scopeOf(named) };
  const formulas = named.map((line) =>
    line.isBlank ? line : { ...line, ...readFormula(line, named, naming) },
  );
  const readPoints = points.map((entry) => ({
    entry,
    x: readCoordinate(entry.x, naming),
    y: readCoordinate(entry.y, naming),
  }));
  const coordinates = readPoints.flatMap(({ x, y }) => [x, y]);
  const letters = [
    ...new Set([...formulas, ...coordinates].flatMap(slidersOf)),
  ];
  const axes = axesOf(formulas.find(varies));
  const lines = formulas.map((line) => placeLine(line, axes, letters));
  return {
    lines,
    points: readPoints,
    letters,
    axes,
    options: { ...plain, scope: scopeOf(lines) },
  };
};
