import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { evaluate } from "../engine/index.js";
import { maths } from "./en/maths.js";
import { explain } from "./explain.js";
import { translator } from "./i18n.js";

test.each([
  ["1/0", "Cannot divide by zero", "Delen door nul kan niet"],
  [
    "2k",
    "The letter k has no value here",
    "De letter k heeft hier geen waarde",
  ],
  ["1/2π", "Where does the denominator end?", "Waar eindigt de noemer?"],
])("%s names its cause", (input, en, nl) => {
  expect(explain(evaluate(input), translator("en"))).toBe(en);
  expect(explain(evaluate(input), translator("nl"))).toBe(nl);
});

test("not knowing is no error", () =>
  expect(explain({ noExactAnswer: true }, translator("en"))).toBe(
    "No exact answer",
  ));

test("every reason that the engine gives has a message", () => {
  const source = readdirSync("src/engine", { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .map((file) => readFileSync(join("src/engine", file), "utf8"))
    .join("");
  const given = source.matchAll(
    /(?:reason: |failSyntax\(|failAmbiguous\(|outsideDomain\()\s*"(\w+)"/g,
  );
  const reasons = [...given].map((match) => match[1]);
  expect(reasons).toContain("unknownName");
  expect(reasons.filter((reason) => !maths.reasons[reason])).toEqual([]);
});
