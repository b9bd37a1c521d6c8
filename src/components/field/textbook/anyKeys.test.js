import * as fc from "fast-check";
import { compile, parse } from "../../../engine/index.js";
import { translator } from "../../../language/i18n.js";
import { describeKey } from "../describeKey.js";
import { applyKey } from "../editing.js";
import { lineAt } from "../line.js";
import { keyOf, typeKeys, TYPESET } from "../testing/typeKeys.js";
import { valueOfDrawing } from "../testing/valueOfDrawing.js";
import { caretOf, stopNear } from "./geometry.js";
import { lineOutline } from "./lineOutline.js";
import { moveTo } from "./moving.js";
import { isEmpty, levelOf } from "./places.js";
import { setLine } from "./setLine.js";
import { stopAt, stopsOf } from "./stops.js";

const RUNS = {
  seed: Number(process.env.KEYS_SEED ?? 14),
  numRuns: Number(process.env.KEYS_RUNS ?? 400),
};
const MOVES = ["left", "right", "up", "down"];
const USUAL =
  "2 3 5 7 2 3 5 7 x x pi plus minus times divide fraction fraction power square sqrt open close right right";
const RARE =
  "0 point sign mixed timesTenTo abs root cbrt logBase atan ln exp max separator summation integral percent factorial degree equals backspace backspace";
const WORDING = { t: translator("en"), language: "en" };

const among = (ids) => fc.constantFrom(...ids.split(" "));

/** A key's id, or a number that picks the stop to tap. */
const STEPS = fc.array(
  fc.oneof(
    { arbitrary: among(USUAL), weight: 12 },
    { arbitrary: among(RARE), weight: 3 },
    { arbitrary: fc.constantFrom(...MOVES), weight: 4 },
    { arbitrary: fc.nat(99), weight: 1 },
  ),
  { maxLength: 24, size: "max" },
);

const tap = (line, pick) => {
  const outline = lineOutline(line.text);
  if (!outline) return undefined;
  const stops = stopsOf(outline);
  return moveTo(line, { outline }, stops[pick % stops.length]);
};

/** Checks each `{ before, step, done, line }` on the way through random steps. */
const forAnySteps = (check) =>
  fc.assert(
    fc.property(STEPS, (steps) => {
      let line = lineAt("");
      for (const step of steps) {
        const before = line;
        const done =
          typeof step === "number"
            ? tap(line, step)
            : applyKey(line, keyOf(step), TYPESET);
        line = done?.line ?? line;
        check({ before, step, done, line, isLast: step === steps.at(-1) });
      }
    }),
    RUNS,
  );

const valueOfText = (text) => {
  const { exact } = parse(text, { language: "neutral", angle: "rad" });
  return exact && compile(exact, ["x", "k"])(0.83, 1.7);
};

const drawingOf = (outline) =>
  setLine(outline, { size: 24, language: "en", labelOf: () => "" });

const digitsIn = (text) => text.match(/[\dπ]/g)?.sort();

const withoutBrackets = (text) => text.replace(/[()]/g, "");

/** The line with a digit in each empty place, so that more lines have a value. */
const filledIn = ({ text }) =>
  stopsOf(lineOutline(text) ?? { items: [] })
    .filter(({ place, owner }) => owner && isEmpty(place))
    .reduceRight(
      (now, { offset }) => `${now.slice(0, offset)}3${now.slice(offset)}`,
      text,
    )
    .replace(/(?<=[-−+×÷])(?=[);×÷]|$)|(?<=^|[(;])(?=[×÷²^])/g, "2");

test("the line has the value that its drawing shows, and is seldom left flat", () => {
  const counts = { compared: 0, flat: 0 };
  forAnySteps(({ line }) => {
    const text = filledIn(line);
    const outline = lineOutline(text);
    if (!outline) counts.flat++;
    const [value, shown] = [
      valueOfText(text),
      outline && valueOfDrawing(outline),
    ];
    if (
      !Number.isFinite(value) ||
      !Number.isFinite(shown) ||
      Math.abs(value) > 1e12
    )
      return;
    counts.compared++;
    if (Math.abs(value - shown) > 1e-6 * (1 + Math.abs(value)))
      throw new Error(`${text} is ${value}, but is drawn as ${shown}`);
  });
  expect(counts.compared).toBeGreaterThan(2 * RUNS.numRuns);
  expect(counts.flat).toBeLessThan(counts.compared / 50);
});

test("every digit is drawn, and the caret lies in the drawing", () =>
  forAnySteps(({ line }) => {
    const outline = lineOutline(line.text);
    if (!outline) return;
    const drawing = drawingOf(outline);
    const drawn = drawing.items
      .filter(({ item }) => !item.places)
      .map(({ item }) => item.text);
    expect(digitsIn(drawn.join(""))).toEqual(digitsIn(line.text));
    const { x, y } = caretOf(drawing, stopAt(outline, line));
    expect(
      x >= 0 && x <= drawing.width + 1e-9 && y > 0 && y < drawing.height,
    ).toBe(true);
  }));

test("what is raised or on top is drawn above its line, and the reverse", () =>
  forAnySteps(({ line, isLast }) => {
    const outline = isLast && lineOutline(line.text);
    if (!outline) return;
    const { places } = drawingOf(outline);
    for (const { place, outer } of stopsOf(outline))
      // An index rests on its root sign, which can hang below the line.
      if (levelOf(place) && place.name !== "index")
        expect([
          line.text,
          Math.sign(places.get(outer.place).y - places.get(place).y),
        ]).toEqual([line.text, levelOf(place)]);
  }));

test("a move ends in the place that it names, and changes no value", () =>
  forAnySteps(({ before, step, done, line }) => {
    if (typeof step === "string")
      expect(
        describeKey(
          { key: keyOf(step), line: before, done, field: TYPESET },
          WORDING,
        ),
      ).toMatch(/^(?!.*field\.)./);
    if (!done?.to) return;
    expect(withoutBrackets(line.text)).toBe(withoutBrackets(before.text));
    const value = valueOfText(before.text);
    if (value !== undefined)
      expect([line.text, valueOfText(line.text)]).toEqual([line.text, value]);
    const outline = lineOutline(line.text);
    if (!outline) return;
    const { place, index } = stopAt(outline, line);
    expect([before.text, line.text, place.name, index]).toEqual([
      before.text,
      line.text,
      done.to.place.name,
      done.to.index,
    ]);
  }));

test("the arrows and a tap reach every place", () =>
  forAnySteps(({ line, isLast }) => {
    // Brackets can settle a question, and so make new places on the way.
    const isAsked = [line.text, `π${line.text}`].some(
      (text) => parse(text, { language: "neutral" }).error === "ambiguous",
    );
    const outline = isLast && !isAsked && lineOutline(line.text);
    if (!outline) return;
    const stops = stopsOf(outline);
    const drawing = drawingOf(outline);
    for (const stop of stops.filter(
      ({ place, index }) => index === 0 && !place.items[0]?.places,
    )) {
      const { x, y } = caretOf(drawing, stop);
      if (stop.place.items.length || stop.owner)
        expect([
          line.text,
          stopNear(drawing, outline, { x: x + 2.5, y }).place === stop.place,
        ]).toEqual([line.text, true]);
    }
    let walked = moveTo(line, { outline }, stops.at(-1)).line;
    let visited = 0;
    while (walked && visited <= stops.length) {
      walked = applyKey(walked, keyOf("left"), TYPESET)?.line;
      visited++;
    }
    expect([line.text, visited]).toEqual([line.text, stops.length]);
  }));

test("backspace empties any line", () =>
  forAnySteps(({ line: { text }, isLast }) => {
    if (!isLast) return;
    const keys = "backspace ".repeat(2 * text.length + 1).trim();
    expect([text, typeKeys(keys, TYPESET, lineAt(text)).text]).toEqual([
      text,
      "",
    ]);
  }));

const PIECES = [
  ..."0123 x f e E . ;;+-*/÷^²³⁻₂_!%°′√∛(())[]||=<{}½€@\u0305😀",
  "log",
  "sin",
  "sum(",
  "root(",
  "Ans",
  "**",
  "sinh",
];

test("any text, as a keyboard or a paste leaves it, can be drawn and emptied", () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }),
      fc.boolean(),
      (pieces, isFormula) => {
        const text = pieces.join("");
        const outline = lineOutline(text, isFormula);
        if (!outline) return;
        const spelled = outline.items.map(({ start, end }) =>
          text.slice(start, end),
        );
        expect(spelled.join("")).toBe(text);
        const { width, height } = drawingOf(outline);
        expect(width + height).toBeGreaterThan(0);
        const keys = "backspace ".repeat(2 * text.length + 1).trim();
        expect(typeKeys(keys, { isFormula }, lineAt(text)).text).toBe("");
      },
    ),
    { ...RUNS, numRuns: 4 * RUNS.numRuns },
  ));
