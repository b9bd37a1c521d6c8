import { readFields, readNumber } from "../../components/answers/readNumber.js";
import { usesAngles } from "../../components/solutions/angles.js";
import { Expr, parse, takesAngle } from "../../engine/index.js";

const NOTATION = {
  language: "neutral",
  allowEquation: true,
  allowInequality: true,
  allowRestriction: true,
};

const treeOf = (text, angle) => parse(text, { ...NOTATION, angle }).exact;

const dependsOnUnit = (text) => {
  const [inDegrees, inRadians] = [treeOf(text, "deg"), treeOf(text, "rad")];
  return (
    Boolean(inDegrees && inRadians) && !Expr.isSameTree(inDegrees, inRadians)
  );
};

const hasWave = (tree) =>
  Expr.contains(
    tree,
    (part) => takesAngle(part.type) && Expr.variablesOf(part).length > 0,
  );

/** Whether `name` only ever stands alone in a sine, cosine or tangent, in degrees. */
const isAngleIn = (expr, name) => {
  if (expr.type === "variable") return expr.name !== name;
  if (expr.type === "degrees" && expr.args[0].type === "variable") return true;
  return (expr.args ?? []).every((arg) => isAngleIn(arg, name));
};

/**
 * What the typed work asks: its `lines` that are not blank, its `letters`, and
 * which of the further choices apply to it.
 */
export const readQuestion = ({ equations, angle, unknown, from, to }) => {
  const lines = equations.flatMap((text, line) => (text.trim() ? [line] : []));
  const texts = lines.map((line) => equations[line]);
  const trees = texts.flatMap((text) => treeOf(text, angle ?? "rad") ?? []);
  const letters = [...new Set(trees.flatMap(Expr.variablesOf))].sort();
  const isSingle = texts.length === 1;
  const offersLetters =
    isSingle && letters.length > 1 && trees[0].type === "equation";
  const hasAngles = usesAngles(texts);
  const bounds = readFields(
    { from, to },
    (text) => readNumber(text, { isReal: true, angle: "rad" }),
    ["from", "to"],
  );

  return {
    lines,
    texts,
    letters,
    hasAngles,
    hasUnit: hasAngles && texts.some(dependsOnUnit),
    angleLetters: letters.filter((name) =>
      trees.every((tree) => isAngleIn(tree, name)),
    ),
    offersLetters,
    unknown: offersLetters && letters.includes(unknown) ? unknown : undefined,
    // What was typed there stays in sight for as long as it counts.
    offersInterval:
      isSingle &&
      letters.length <= 1 &&
      (trees.some(hasWave) || Boolean(from || to)),
    bounds,
  };
};
