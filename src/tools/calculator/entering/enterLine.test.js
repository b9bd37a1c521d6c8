import * as v from "valibot";
import { toText } from "../../../engine/index.js";
import { enterLine } from "./enterLine.js";
import { fromEntry, lastResultOf } from "../roll/roll.js";
import { shown } from "../testing/lines.js";
import { initialWork, schema } from "../work.js";
import { workOut } from "./workOut.js";

const enter = (before, text) => {
  const work = { ...before, text };
  const line = text && workOut({ ...work, last: lastResultOf(work.roll) });
  const after = { ...work, ...enterLine({ work, line, id: "id" })?.changes };
  return v.parse(schema, JSON.parse(JSON.stringify(after)));
};

const workAfter = (texts, work = initialWork) => texts.reduce(enter, work);

const rollOf = ({ roll }) =>
  roll
    .map(fromEntry)
    .map((line) => `${toText(line.written, line)} ${shown(line)}`);

test("Enter on an empty line repeats a step that used Ans, as it was typed", () => {
  const work = workAfter(["1000", "Ans×1.04+100", ...Array(11).fill("")]);
  expect(work.roll).toHaveLength(13);
  expect(rollOf(work).at(-1)).toBe("Ans*1.04+100 ≈ 3103.612765");
});

test("and no other line", () =>
  expect(rollOf(workAfter(["2+3", ""]))).toEqual(["2+3 = 5"]));

test("a line that fails is on the roll once, and stays in the field", () => {
  const work = workAfter(["5/0", "5/0"]);
  expect(work.text).toBe("5/0");
  expect(rollOf(work)).toEqual(["5/0 divisionByZero"]);
});

test("a letter holds its exact value, and earlier lines keep theirs", () => {
  const work = workAfter(["v=72/3.6", "t=1/3", "3vt", "v=v+1", "v"]);
  expect(rollOf(work).slice(2)).toEqual(["3v*t = 20", "v+1 = 21", "v = 21"]);
  expect(Object.keys(work.letters)).toEqual(["v", "t"]);
});

test("stored letters do not break up Ans or a function's name", () =>
  expect(
    rollOf(workAfter(["a=1", "n=2", "s=3", "i=4", "Ans+sin(30)"])).at(-1),
  ).toBe("Ans+sin(30°) = 9/2"));

test("a line keeps the angle unit that it was entered in", () => {
  const inRadians = workAfter(["cos(2)"], { ...initialWork, angle: "rad" });
  const work = workAfter(["cos(2)"], { ...inRadians, angle: "deg" });
  expect(rollOf(work)).toEqual([
    "cos(2) ≈ -0.4161468365",
    "cos(2°) ≈ 0.9993908270",
  ]);
});

test("so does a stored line that does not name its unit", () => {
  const units = ["deg", "rad"].map((angle) => {
    const [entry] = workAfter(["asin(0.3)"], { ...initialWork, angle }).roll;
    return fromEntry({ ...entry, angle: undefined }).angle;
  });
  expect(units).toEqual(["deg", "rad"]);
});
