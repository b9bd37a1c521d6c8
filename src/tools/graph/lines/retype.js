// The letter across is chosen while a line is typed, and then stored with it.
// So no later line or slider, and no newer rule, changes what a line means.
import { Expr } from "../../../engine/index.js";
import { withItem } from "../work.js";
import { readLines, slidersOf, varies } from "./readLines.js";

const standsAlone = ({ type, args }) =>
  type === "variable" || (type === "negate" && standsAlone(args[0]));

const letterOf = ({ typed, isQuantity, output }, onAxis, hasSlider) => {
  const letters = Expr.variablesOf(typed).filter(
    (letter) => letter !== "y" && letter !== output,
  );
  if (letters.includes("x")) return undefined;
  const shared = letters.find((letter) => onAxis.includes(letter));
  if (shared) return shared;
  // y = a, f(a) and f′(a) follow a slider.
  if (
    standsAlone(typed) ||
    Expr.contains(typed, ({ type }) => type === "apply")
  )
    return undefined;
  const free = letters.filter((letter) => !hasSlider(letter));
  if (isQuantity && free.includes("t")) return "t";
  return free.length === 1 && (isQuantity || letters.length === 1)
    ? free[0]
    : undefined;
};

/** The work's functions after `expr` is typed into the line `name`. */
export const retype = (work, name, expr) => {
  const before = work.functions.find((entry) => entry.name === name);
  const { letter: earlier, ...entry } = before;
  const withLetter = (letter) =>
    withItem(work.functions, { ...entry, expr, ...(letter && { letter }) });
  const { lines, points } = readLines({ ...work, functions: withLetter() });
  const line = lines.find((each) => each.entry.name === name);
  if (line.isBlank || line.hasParameter) return withLetter();
  // Halfway through a formula the axes keep their letters.
  if (!line.typed) return withLetter(earlier);

  const others = lines.filter((each) => each !== line);
  const inUse = [...others, ...points.flatMap(({ x, y }) => [x, y])].flatMap(
    slidersOf,
  );
  const wasMovedForThisLine = (letter) =>
    letter !== earlier &&
    before.expr.includes(letter) &&
    work.sliders.some((slider) => slider.name === letter);
  return withLetter(
    letterOf(
      line,
      others.filter(varies).map(({ parameter }) => parameter),
      (letter) => inUse.includes(letter) || wasMovedForThisLine(letter),
    ),
  );
};
