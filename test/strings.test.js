import { ANY_LINE } from "../src/components/field/speakText.js";
import { parse } from "../src/engine/index.js";
import * as en from "../src/language/en/index.js";
import { LANGUAGES, translator } from "../src/language/i18n.js";
import * as nl from "../src/language/nl/index.js";
import { EVERY_TOOL } from "./everyTool.js";
import { sourceTexts } from "./source.js";

const AREAS = [...Object.keys(en), "tools", ...EVERY_TOOL.map(({ id }) => id)];

const flatten = (strings, prefix = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (strings) =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );

test.each([{ id: "the app", strings: { en, nl } }, ...EVERY_TOOL])(
  "$id has the same keys and placeholders in both languages",
  ({ strings }) =>
    expect(placeholdersByKey(strings.nl)).toEqual(
      placeholdersByKey(strings.en),
    ),
);

test.each(EVERY_TOOL)(
  "only $id uses its strings, which load with it",
  ({ id }) => {
    const usesIn = (folder) =>
      sourceTexts(folder)
        .join()
        .match(new RegExp(`["\`]${id}\\.[\\w$]+`, "g"));
    expect(usesIn("src").sort()).toEqual(usesIn(`src/tools/${id}`).sort());
  },
);

test.each(LANGUAGES)(
  "every key that the code names exists in %s",
  (language) => {
    const t = translator(language);
    const named = sourceTexts().flatMap((text) =>
      [...text.matchAll(/(?:\bt\(\s*|command=)"([\w.]+)"/g)].map(
        ([, key]) => key,
      ),
    );
    // A key outside every area is one that its caller prefixes.
    const isMissing = (key) =>
      AREAS.includes(key.split(".")[0]) && t(key, { count: 1 }) === key;
    expect(named.length).toBeGreaterThan(100);
    expect(named.filter(isMissing)).toEqual([]);
  },
);

describe.each(EVERY_TOOL)("the help of $id", ({ id, help }) => {
  test.each(LANGUAGES)("names only buttons that exist, in %s", (language) => {
    const lines = help.map((_, at) => translator(language)(`${id}.help.${at}`));
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.join(" ")).not.toMatch(/\$t|[a-z]\.[a-z]/);
  });

  test("has examples that can be read", () =>
    expect(
      help.filter(({ example }) => example && !parse(example, ANY_LINE).exact),
    ).toEqual([]));
});
