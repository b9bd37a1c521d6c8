import * as v from "valibot";
import { LANGUAGES, translator } from "../../language/i18n.js";
import "./tool.js";
import { brokenLimit, MAX_LABEL } from "./tree/editTree.js";
import { countOfRegion, COUNTS } from "./venn/regions.js";

export const TOPICS = ["tree", "venn"];

const branch = v.object({
  label: v.pipe(v.string(), v.maxLength(MAX_LABEL)),
  probability: v.string(),
  isChosen: v.optional(v.boolean()),
  branches: v.array(v.lazy(() => branch)),
});

const texts = v.record(v.string(), v.string());

/** Earlier work has totals and regions apart, and its `input` names those in use. */
const earlierDiagram = (sets) =>
  v.pipe(
    v.object({
      input: v.picklist(["totals", "regions"]),
      totals: texts,
      regions: texts,
    }),
    v.transform(({ input, ...sides }) => {
      const nameOf = (region) =>
        input === "regions"
          ? countOfRegion(region, sets)
          : region
            ? `in${region}`
            : "total";
      return Object.fromEntries(
        Object.entries(sides[input]).map(([region, text]) => [
          nameOf(region),
          text,
        ]),
      );
    }),
  );

const diagram = (sets) =>
  v.pipe(
    v.union([earlierDiagram(sets), texts]),
    v.record(v.picklist(COUNTS[sets]), v.string()),
  );

export const schema = v.object({
  topic: v.picklist(TOPICS),
  tree: v.pipe(
    v.object({ branches: v.array(branch) }),
    v.check((tree) => !brokenLimit(tree)),
  ),
  sets: v.picklist([2, 3]),
  diagrams: v.object({ 2: diagram(2), 3: diagram(3) }),
});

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
      2: { total: "30", inA: "18", inB: "15", inAB: "7" },
      3: {
        total: "60",
        inA: "30",
        inB: "25",
        inC: "20",
        inAB: "10",
        inAC: "8",
        inBC: "7",
        inABC: "3",
      },
    },
  };
};

export const EXAMPLES = Object.fromEntries(
  LANGUAGES.map((language) => [language, exampleWork(translator(language))]),
);
