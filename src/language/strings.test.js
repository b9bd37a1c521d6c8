import * as en from "./en/index.js";
import { LANGUAGES, translator } from "./i18n.js";
import * as nl from "./nl/index.js";
import { sourceTexts } from "../../test/source.js";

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

test("both languages have the same keys, with the same placeholders", () =>
  expect(placeholdersByKey(nl)).toEqual(placeholdersByKey(en)));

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
      key.split(".")[0] in en && t(key, { count: 1 }) === key;
    expect(named.length).toBeGreaterThan(100);
    expect(named.filter(isMissing)).toEqual([]);
  },
);
