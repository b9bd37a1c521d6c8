import { KEYS, nameOfKey } from "../../src/components/field/keys.js";
import { parse } from "../../src/engine/index.js";
import { speak } from "../../src/language/speech/speak.js";
import { toEntry } from "../../src/tools/calculator/roll/roll.js";
import { lineOf } from "../../src/tools/calculator/testing/lines.js";
import { initialWork } from "../../src/tools/calculator/work.js";
import { button, field } from "./find.mjs";

export const rollOf = (count, textAt) =>
  Array.from({ length: count }, (_, i) =>
    toEntry({ ...lineOf(textAt(i)), id: `line${i}`, input: textAt(i) }),
  );

/** Options for openApp that start the calculator with `roll`. */
export const calculatorWith = (roll = []) => ({
  path: "/calculator",
  drafts: { calculator: { ...initialWork, roll } },
});

/** Presses the key pad's keys, given as ids with spaces between them. */
export const pressKeys = async (page, t, ids) => {
  const pad = page.getByRole("group", { name: t("field.pad") });
  for (const id of ids.split(" "))
    await button(pad, nameOfKey(KEYS[id], t)).click();
};

/** Opens the calculator in a test. Values are named in English notation. */
export const openCalculator = async (
  { open, t, language },
  { roll, ...options } = {},
) => {
  const page = await open({ ...calculatorWith(roll), ...options });
  const input = field(page, t("calculator.expression"));
  await input.waitFor();
  const spoken = (text, prefix) =>
    speak(parse(text, { angle: "rad" }).exact, {
      language,
      angle: "rad",
      prefix,
    });
  // A further form may follow, after a comma.
  const leadingWith = (words) =>
    page.getByRole("button", { name: new RegExp(`^${words}($|, )`) });

  return {
    page,
    input,
    spoken,
    type: (text) => page.keyboard.type(text),
    press: (ids) => pressKeys(page, t, ids),
    /** Waits until `text` is the main form of the result. */
    shows: (text, prefix = "=") =>
      leadingWith(
        t("calculator.result", { result: spoken(text, prefix) }),
      ).waitFor(),
    rollResult: (text, prefix = "=") => leadingWith(spoken(text, prefix)),
    /** Line 0 is the one being typed, and line 1 the newest on the roll. */
    openLine: async (line) => {
      const all = page.getByRole("button", {
        name: t("calculator.moreAbout", { line: "" }),
      });
      return all.nth(-1 - line + ((await input.inputValue()) ? 0 : 1)).click();
    },
  };
};
