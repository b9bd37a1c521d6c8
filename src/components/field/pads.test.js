import { parse } from "../../engine/index.js";
import { LANGUAGES, translator } from "../../language/i18n.js";
import { KEYS, nameOfKey, textOfKey } from "./keys.js";
import {
  formulaPad,
  FUNCTION_GROUPS,
  layerAfter,
  NUMBER_PAD,
  SCIENTIFIC_PAD,
  SIMPLE_PAD,
} from "./pads.js";

const PADS = [
  SIMPLE_PAD,
  SCIENTIFIC_PAD,
  NUMBER_PAD,
  formulaPad("xy"),
  formulaPad("xy", true),
];
const GRIDS = PADS.flatMap(Object.values);

const keysOf = (rows) => rows.flat().map(({ key }) => key);

test("every pad fits a phone of 360 × 640", () => {
  for (const rows of GRIDS) {
    const widths = rows.map((row) => row.reduce((n, { span }) => n + span, 0));
    expect(Math.max(...widths)).toBeLessThanOrEqual(7);
    expect(rows.length).toBeLessThanOrEqual(6);
  }
});

test("every key is on some pad or in the list", () => {
  const listed = Object.values(FUNCTION_GROUPS).flat();
  expect(new Set([...GRIDS.flatMap(keysOf), ...listed])).toEqual(
    new Set(Object.values(KEYS)),
  );
});

test.each(LANGUAGES)(
  "keys shown together have different names in %s",
  (language) => {
    for (const rows of GRIDS) {
      const names = keysOf(rows).map((key) =>
        nameOfKey(key, translator(language)),
      );
      expect(new Set(names).size).toBe(names.length);
      expect(names.filter((name) => name.startsWith("field."))).toEqual([]);
    }
  },
);

test("every function key types a function that the engine knows", () => {
  const calls = Object.values(KEYS).filter(({ text }) => /.\($/.test(text));
  for (const key of calls) {
    const text = textOfKey(key, "nl");
    const others = key.after?.replace(/;(?![a-z])/g, ";2") ?? "";
    const { exact } = parse(`${text}8${others})`, { language: "neutral" });
    expect([text, exact.type]).not.toEqual([text, "product"]);
  }
});

test("no key's face relies on a sign that a phone's fonts may lack", () => {
  const faces = Object.values(KEYS).flatMap(
    ({ icon, face, index, raised, lowered }) =>
      icon ? [] : [face, index, raised, lowered],
  );
  expect(faces.join("")).toMatch(/^[ -~°×÷½−√π≤≥′″…]+$/);
});

test("a function layer closes after one key, the letters stay", () => {
  expect(layerAfter("main", KEYS.second)).toBe("second");
  expect(layerAfter("second", KEYS.second)).toBe("main");
  expect(layerAfter("second", KEYS.asin)).toBe("main");
  expect(layerAfter("letters", KEYS.a)).toBe("letters");
  expect(layerAfter("capitals", KEYS.capitals)).toBe("letters");
  expect(layerAfter("capitals", KEYS.digits)).toBe("main");
});
