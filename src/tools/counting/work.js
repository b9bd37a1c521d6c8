import * as v from "valibot";
import { LANGUAGES, translator } from "../../language/i18n.js";
import { brokenLimit, MAX_LABEL } from "./tree/editTree.js";
import { REGIONS } from "./venn/regions.js";

export const TOPICS = ["tree", "venn"];
export const VENN_INPUTS = ["totals", "regions"];

const branch = v.object({
  label: v.pipe(v.string(), v.maxLength(MAX_LABEL)),
  probability: v.string(),
  isChosen: v.optional(v.boolean()),
  branches: v.array(v.lazy(() => branch)),
});

const diagram = (names) => {
  const counts = v.object(
    Object.fromEntries(names.map((name) => [name, v.string()])),
  );
  return v.object({
    input: v.picklist(VENN_INPUTS),
    totals: counts,
    regions: counts,
  });
};

export const schema = v.object({
  topic: v.picklist(TOPICS),
  tree: v.pipe(
    v.object({ branches: v.array(branch) }),
    v.check((tree) => !brokenLimit(tree)),
  ),
  sets: v.picklist([2, 3]),
  diagrams: v.object({ 2: diagram(REGIONS[2]), 3: diagram(REGIONS[3]) }),
});

const exampleDiagram = (sets, totals, regions) => {
  const named = (counts) =>
    Object.fromEntries(REGIONS[sets].map((name, i) => [name, `${counts[i]}`]));
  return { input: "totals", totals: named(totals), regions: named(regions) };
};

/** Two draws without replacement from 3 red and 2 blue marbles. */
const exampleWork = (t) => {
  const draw = (red, blue, [afterRed = [], afterBlue = []] = []) => [
    { label: t("counting.red"), probability: red, branches: afterRed },
    { label: t("counting.blue"), probability: blue, branches: afterBlue },
  ];
  return {
    topic: "tree",
    tree: {
      branches: draw("3/5", "2/5", [draw("2/4", "2/4"), draw("3/4", "1/4")]),
    },
    sets: 2,
    diagrams: {
      2: exampleDiagram(2, [18, 15, 7, 30], [11, 8, 7, 4]),
      3: exampleDiagram(
        3,
        [30, 25, 20, 10, 8, 7, 3, 60],
        [15, 11, 8, 7, 5, 4, 3, 7],
      ),
    },
  };
};

export const EXAMPLES = Object.fromEntries(
  LANGUAGES.map((language) => [language, exampleWork(translator(language))]),
);
