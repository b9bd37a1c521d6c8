// The corpus records answers; it does not prove them. When one gets better,
// run `node scripts/corpus.mjs` and read the difference before committing it.
import { readFileSync } from "node:fs";
import { ARROW, corpusLine } from "./testing/corpusAnswers.js";
import { CALLS } from "./testing/corpusInputs.js";

test.each(CALLS)("%s gives the recorded answers", (call) => {
  const path = `src/engine/testing/corpus/${call}.txt`;
  const lines = readFileSync(path, "utf8").trimEnd().split("\n");
  const changes = lines
    .map((was) => ({ was, now: corpusLine(call, was.split(ARROW)[0]) }))
    .filter(({ was, now }) => was !== now);
  expect(lines.length).toBeGreaterThan(50);
  expect(changes).toEqual([]);
});
