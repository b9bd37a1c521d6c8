import { TOOL_IDS } from "../../catalogue.js";
import { readRulesCode, rulesCodeOf } from "./rulesCode.js";

const EVERY_SET = Array.from({ length: 2 ** TOOL_IDS.length }, (_, bits) =>
  [false, true].map((derivativesAllowed) => ({
    derivativesAllowed,
    allowedToolIds: TOOL_IDS.filter((_, index) => bits & (1 << index)),
  })),
).flat();

const CHARACTERS = [..."0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ?"];

const slipsIn = (code) =>
  [0, 1, 2, 3].flatMap((at) => {
    const [before, after] = [code.slice(0, at), code.slice(at + 1)];
    return [
      ...CHARACTERS.map((character) => before + character + after),
      before + after,
      before + code[at] + code[at] + after,
      before + after.slice(0, 1) + code[at] + after.slice(1),
    ];
  });

test("every set of switches comes back from its code, however it is typed", () => {
  const codes = EVERY_SET.map(rulesCodeOf);
  expect(codes.map(readRulesCode)).toEqual(EVERY_SET);
  expect(readRulesCode(` ${codes[77].toLowerCase()} `)).toEqual(EVERY_SET[77]);
});

test("a wrong, missing, doubled or swapped character is refused", () => {
  const accepted = EVERY_SET.map(rulesCodeOf).flatMap((code) =>
    slipsIn(code).filter((slip) => slip !== code && readRulesCode(slip)),
  );
  expect(accepted).toEqual([]);
});

// Phones in one class can have different releases, so a new tool goes last.
test("codes keep their meaning", () => {
  const codeFor = (...allowedToolIds) =>
    rulesCodeOf({ derivativesAllowed: false, allowedToolIds });
  expect(
    [
      "calculator",
      "graph",
      "equations",
      "statistics",
      "matrices",
      "solids",
      "economics",
      "counting",
      "algebra",
      "formulas",
    ]
      .map((id) => codeFor(id))
      .join(" "),
  ).toBe("6339 933J J33Y Y33X X43Y T734 MH3C 4X3T 6T4T 9M7T");
});
