import { toNeutral } from "../../../engine/index.js";
import { buildGraph } from "../lines/buildGraph.js";
import { readLines } from "../lines/readLines.js";
import { retype } from "../lines/retype.js";
import { slidersFor } from "../sliders/sliders.js";
import { blankFunction, initialWork } from "../work.js";

/** The graph of `lines` as typed: texts, or entries such as `{ expr, showD1 }`. */
export const graphOf = (
  lines,
  { language = "en", allowDerivatives = true, ...work } = {},
) => {
  let functions = [];
  for (const line of lines) {
    const { expr, ...rest } = typeof line === "string" ? { expr: line } : line;
    const blank = blankFunction(functions.map(({ name }) => name));
    const before = [...functions, { ...blank, ...rest }];
    functions = retype(
      { ...initialWork, ...work, functions: before },
      blank.name,
      toNeutral(expr, language),
    );
  }
  const read = readLines({
    ...initialWork,
    ...work,
    functions,
    allowDerivatives,
  });
  const sliders = slidersFor(read.letters, work.sliders ?? []);
  return { ...buildGraph(read, sliders), read, sliders, letters: read.letters };
};
