import { parse } from "../../engine/index.js";
import { LANGUAGES, translator } from "../../language/i18n.js";
import { KEYS, nameOfKey } from "./keys.js";
import {
  formulaPad,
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

test("every row of a pad is equally wide, and fits a 360-wide phone", () => {
  for (const rows of GRIDS) {
    const widths = rows.map((row) => row.reduce((n, { span }) => n + span, 0));
    expect(new Set(widths).size).toBe(1);
    expect(widths[0]).toBeLessThanOrEqual(7);
  }
});

test("every key is on some pad", () => {
  expect(new Set(GRIDS.flatMap(keysOf))).toEqual(new Set(Object.values(KEYS)));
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
  for (const { text, after } of calls) {
    const { exact } = parse(`${text}8${after ? ";2" : ""})`, {
      language: "neutral",
    });
    expect([text, exact.type]).not.toEqual([text, "product"]);
  }
});

test("a function layer closes after one key, the letters stay", () => {
  expect(layerAfter("main", KEYS.second)).toBe("second");
  expect(layerAfter("second", KEYS.second)).toBe("main");
  expect(layerAfter("second", KEYS.asin)).toBe("main");
  expect(layerAfter("letters", KEYS.a)).toBe("letters");
  expect(layerAfter("capitals", KEYS.capitals)).toBe("letters");
  expect(layerAfter("capitals", KEYS.digits)).toBe("main");
});
