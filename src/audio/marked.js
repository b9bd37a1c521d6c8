// What is `marked` on the graph besides its curves: `uprights` and `points`,
// each with a `name` and its coordinates, and `inequalities` with their `formula`
// and the `set` of intervals that solves it, where that is proven, perhaps only `isInView`.
import { saySet } from "./sentences.js";

const sayUpright = (line, voice) =>
  voice.t("marked.upright", {
    name: voice.name(line),
    place: voice.about(line).coordinate("x", line.x),
  });

export const saySolutionSet = (inequality, voice) => {
  const { set, isInView } = inequality;
  if (!set) return voice.t("marked.unsolved");
  const solutions =
    set.length > 0
      ? saySet("x", set, voice.about(inequality))
      : voice.t("marked.neverTrue");
  return isInView ? voice.t("marked.inView", { solutions }) : solutions;
};

export const saySolution = (inequality, voice) =>
  voice.t("marked.solved", {
    inequality: voice.tree(inequality.formula),
    solutions: saySolutionSet(inequality, voice),
  });

export const sayPoint = (point, voice) =>
  voice.t("marked.point", {
    name: voice.name(point),
    x: voice.about(point).coordinate("x", point.x),
    y: voice.about(point).coordinate("y", point.y),
  });

export const sayMarked = ({ marked = {} }, voice) => {
  const { uprights = [], inequalities = [], points = [] } = marked;
  return [
    ...uprights.map((line) => sayUpright(line, voice)),
    ...inequalities.map((inequality) => saySolution(inequality, voice)),
    ...points.map((point) => sayPoint(point, voice)),
  ];
};
