// Records the engine's answers for corpus.test.js: of the calls named, or of all.
import { writeFileSync } from "node:fs";
import { corpusLine } from "../src/engine/testing/corpusAnswers.js";
import { CALLS, inputsFor } from "../src/engine/testing/corpusInputs.js";

const COUNTS = { evaluate: 400, solve: 520 };
const USUAL_COUNT = 200;

const named = process.argv.slice(2);
for (const call of named.length ? named : CALLS) {
  const lines = inputsFor(call, COUNTS[call] ?? USUAL_COUNT).map(
    (input) => `${corpusLine(call, input)}\n`,
  );
  const path = `../src/engine/testing/corpus/${call}.txt`;
  writeFileSync(new URL(path, import.meta.url), lines.join(""));
}
